import * as fs from '@dr.pogodin/react-native-fs';
import type { IncomingShare } from '../shared-content';
import { removePath, uriOfPath } from './paths';

/** iOS copies a file here for "Open in", and leaves it until the app removes it. */
const INBOX = `${fs.DocumentDirectoryPath}/Inbox`;

export async function readInbox(): Promise<IncomingShare[]> {
  if (!(await fs.exists(INBOX))) return [];
  const files = (await fs.readDir(INBOX)).filter((entry) => entry.isFile());
  return files.map(({ path, name, size }) => ({
    text: '',
    files: [{ uri: uriOfPath(path), name, size }],
    remove: () => removePath(path),
  }));
}
