import * as fs from '@dr.pogodin/react-native-fs';
import { newId } from '../new-id';

const FILE_SCHEME = 'file://';

export const pathOfKey = (key: string) => `${fs.DocumentDirectoryPath}/files/${key}`;

export const uriOfPath = (path: string) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** The file library takes `content:` addresses as they are, but does not decode `file:` ones. */
export const pathOfUri = (uri: string) =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;

export async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

export async function makeFolderFor(key: string): Promise<string> {
  const path = pathOfKey(key);
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
  return path;
}

/** Makes the folder and clears the place, since iOS neither copies nor moves over a file. */
export async function makeRoomFor(key: string): Promise<string> {
  const path = await makeFolderFor(key);
  await removePath(path);
  return path;
}

export const scratchRoot = `${fs.CachesDirectoryPath}/scratch`;
const leftoversRemoved = removePath(scratchRoot).catch(console.warn);

/** An empty folder that lasts until it is removed or the app next starts. */
export async function newScratchFolder(): Promise<string> {
  await leftoversRemoved;
  const folder = `${scratchRoot}/${newId()}`;
  await fs.mkdir(folder);
  return folder;
}

export async function withScratchFile<Result>(
  work: (path: string) => Promise<Result>,
  name = 'part',
): Promise<Result> {
  const folder = await newScratchFolder();
  try {
    return await work(`${folder}/${name}`);
  } finally {
    await removePath(folder);
  }
}
