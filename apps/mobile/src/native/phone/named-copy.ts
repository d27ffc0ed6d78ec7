import { copyFile } from '@dr.pogodin/react-native-fs';
import { safeFileName } from '@pgc/shared';
import type { DeviceFile } from '../outcomes';
import { newScratchFolder, pathOfUri, removePath } from './paths';

let lastFolder: string | null = null;

/**
 * Copies a file for another app, which takes both title and type from the file's name. Only the
 * latest copy is kept, so that deleted files do not linger here.
 */
export async function namedCopy(file: DeviceFile): Promise<string> {
  if (lastFolder) await removePath(lastFolder);
  lastFolder = await newScratchFolder();
  const path = `${lastFolder}/${safeFileName(file.name)}`;
  await copyFile(pathOfUri(file.uri), path);
  return path;
}
