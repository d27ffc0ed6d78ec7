import {
  constants,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { FileStorage, PhotoResizer } from '../src/native/ports';
import { postFile } from '../src/native/post-file';

/** The app's files in a real folder. A URI is a plain path. */
export function nodeFiles(folder: string): { files: FileStorage; photos: PhotoResizer } {
  const pathOf = (key) => join(folder, key);

  async function roomFor(key) {
    await mkdir(dirname(pathOf(key)), { recursive: true });
    return pathOf(key);
  }

  async function sizeOf(key) {
    const facts = await stat(pathOf(key)).catch(() => null);
    return facts?.isFile() ? facts.size : null;
  }

  const files: FileStorage = {
    sizeOf,
    uriOf: async (key) => pathOf(key),
    move: async (from, to) => rename(pathOf(from), await roomFor(to)),
    remove: (key) => rm(pathOf(key), { recursive: true, force: true, maxRetries: 3 }),
    readStart: async (key, length) => (await readFile(pathOf(key))).subarray(0, length),
    async keep(source, key) {
      await copyFile(source, await roomFor(key));
      return sizeOf(key);
    },
    async copy(from, to) {
      await files.keep(pathOf(from), `${from}.copy`);
      await files.move(`${from}.copy`, to);
    },
    async list(start) {
      const names = await readdir(pathOf(start), { recursive: true }).catch(() => []);
      const keys = names.map((name) => `${start}/${name}`);
      const found = await Promise.all(keys.map(async (key) => ({ key, size: await sizeOf(key) })));
      return found.filter(({ size }) => size !== null);
    },
    async upload(key, { start, end, fields }, transfer) {
      const piece = (await readFile(pathOf(key))).subarray(start, end);
      return postFile(new Blob([piece]), fields, transfer);
    },
    readyUriOf: pathOf,
    discardPicked: async () => {},
    clearTemporary: async () => {},
    storePdfReader: async () => {},
    async append(key, offset, bytes) {
      const path = offset === 0 ? await roomFor(key) : pathOf(key);
      const file = await open(path, constants.O_WRONLY | (offset === 0 ? constants.O_CREAT : 0));
      await file.write(bytes, 0, bytes.length, offset).finally(() => file.close());
    },
  };

  const upright = (key) => sharp(pathOf(key), { autoOrient: true });

  async function save(image, key, { edge, format }) {
    const { width, height } = await image
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toFile(await roomFor(key));
    return { width, height };
  }

  const photos: PhotoResizer = {
    resize: (source, target, request) => save(upright(source), target, request).catch(() => null),
    async open(source) {
      const { width, height } = (await upright(source).metadata()).autoOrient;
      const saveBand = (band, target, request) =>
        save(upright(source).extract({ ...band, left: 0, width }), target, request);
      return { width, height, saveBand, close() {} };
    },
  };

  return { files, photos };
}
