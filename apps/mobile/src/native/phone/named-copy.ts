import { copyFile } from '@dr.pogodin/react-native-fs';
import { safeFileName } from '@pgc/shared';
import type { DeviceFile } from '../outcomes';
import { newScratchFolder, pathOfUri, removePath } from './paths';

let lastFolder: string | null = null;

/** Only the latest copies are kept, so that deleted files do not linger here. */
async function nextFolder(): Promise<string> {
  if (lastFolder) await removePath(lastFolder);
  return (lastFolder = await newScratchFolder());
}

async function copyInto(folder: string, file: DeviceFile): Promise<string> {
  const path = `${folder}/${safeFileName(file.name)}`;
  await copyFile(pathOfUri(file.uri), path);
  return path;
}

/** Copies a file for another app, which takes both title and type from the file's name. */
export const namedCopy = async (file: DeviceFile) => copyInto(await nextFolder(), file);

/** The same for several files, whose names must differ. */
export async function namedCopies(files: DeviceFile[]): Promise<string[]> {
  const folder = await nextFolder();
  const paths = [];
  for (const file of files) paths.push(await copyInto(folder, file));
  return paths;
}
