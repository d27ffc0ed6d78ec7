import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import {
  makeFolderFor,
  makeRoomFor,
  pathOfKey,
  pathOfUri,
  removePath,
  uriOfPath,
} from './phone/paths';
import { withPieceAsFile } from './phone/piece-file';
import { clearTemporary, discardPicked } from './phone/temporary-copies';
import type { FileStorage } from './ports';
import { postFile } from './post-file';

const sizeAt = async (path: string) => (await fs.stat(path)).size;

export const files: FileStorage = {
  async keep(sourceUri, key) {
    const path = await makeRoomFor(key);
    await fs.copyFile(pathOfUri(sourceUri), path);
    return sizeAt(path);
  },
  discardPicked,
  clearTemporary,
  async move(fromKey, toKey) {
    await fs.moveFile(pathOfKey(fromKey), await makeRoomFor(toKey));
  },
  async copy(fromKey, toKey) {
    const unfinished = `${fromKey}.copy`;
    await fs.copyFile(pathOfKey(fromKey), await makeRoomFor(unfinished));
    await files.move(unfinished, toKey);
  },
  async sizeOf(key) {
    const path = pathOfKey(key);
    return (await fs.exists(path)) ? sizeAt(path) : null;
  },
  async readStart(key, length) {
    const binary = atob(await fs.read(pathOfKey(key), length, 0, 'base64'));
    return Uint8Array.from(binary, (character) => character.charCodeAt(0));
  },
  uriOf: (key) => Promise.resolve(uriOfPath(pathOfKey(key))),
  readyUriOf: (key) => uriOfPath(pathOfKey(key)),
  async list(folder) {
    if (!(await fs.exists(pathOfKey(folder)))) return [];
    const found = [];
    for (const entry of await fs.readDir(pathOfKey(folder))) {
      const key = `${folder}/${entry.name}`;
      found.push(...(entry.isDirectory() ? await files.list(key) : [{ key, size: entry.size }]));
    }
    return found;
  },
  remove: (key) => removePath(pathOfKey(key)),
  upload: (key, piece, transfer) =>
    withPieceAsFile(key, piece, (uri) =>
      postFile({ uri, name: 'file', type: 'application/octet-stream' }, piece.fields, transfer),
    ),
  async append(key, offset, bytes) {
    if (((await files.sizeOf(key)) ?? 0) !== offset)
      throw new Error(`${key} does not end at ${offset}`);
    const write = offset === 0 ? fs.writeFile : fs.appendFile;
    await write(await makeFolderFor(key), fromByteArray(bytes), 'base64');
  },
  storePdfReader: () => Promise.resolve(),
};
