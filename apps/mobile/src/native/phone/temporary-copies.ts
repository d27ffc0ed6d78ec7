import * as fs from '@dr.pogodin/react-native-fs';
import { pathOfUri, removePath, scratchRoot } from './paths';

/** How the image picker names its copies, on Android and on iOS. */
export const MADE_UP_NAME =
  /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\./i;

/** iOS puts the document picker's copies in a folder named after the app. */
const isPickers = (name: string) => MADE_UP_NAME.test(name) || name.endsWith('-Inbox');

/** iOS names one folder both with and without `/private`. */
const plain = (path: string) => path.replace(/^\/private\//, '/').replace(/\/$/, '');

const temporaryRoot = plain(fs.TemporaryDirectoryPath);
/** expo-file-system leaves a request's body here if the app is killed while it uploads. */
const uploadBodies = `${fs.CachesDirectoryPath}/uploads`;

export async function discardPicked(uri: string): Promise<void> {
  const path = plain(pathOfUri(uri));
  if (!path.startsWith(`${temporaryRoot}/`)) return;
  const [name = ''] = path.slice(temporaryRoot.length + 1).split('/');
  if (isPickers(name)) await removePath(path);
}

const entriesOf = async (folder: string) => ((await fs.exists(folder)) ? fs.readDir(folder) : []);

export async function clearTemporary(before: number): Promise<void> {
  const copies = [
    ...(await entriesOf(temporaryRoot)).filter(({ name }) => isPickers(name)),
    ...(await entriesOf(uploadBodies)),
    ...(await entriesOf(scratchRoot)),
  ];
  for (const { path, mtime } of copies) {
    if ((mtime?.getTime() ?? 0) < before) await removePath(path);
  }
}
