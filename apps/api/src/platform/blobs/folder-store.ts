import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { moveFileDurably, nullIfMissing } from '../disk/disk';
import { isBlobKey, type BlobStore } from './blob-store';

/** Each read is a trip to the thread pool, and Node's usual 64 KB makes 400 of a large file. */
const READ_BYTES = 256 * 1024;

export async function openFolderStore(folder: string): Promise<BlobStore> {
  await mkdir(folder, { recursive: true });

  function pathOf(key: string): string {
    if (!isBlobKey(key)) throw new Error('Not a blob key');
    return join(folder, key);
  }

  return {
    put: async (key, scratchPath) => moveFileDurably(scratchPath, pathOf(key)),
    async read(key, range) {
      const file = await open(pathOf(key)).catch(nullIfMissing);
      return file && file.createReadStream({ ...range, highWaterMark: READ_BYTES });
    },
    async remove(keys) {
      await Promise.all(keys.map((key) => rm(pathOf(key), { force: true })));
    },
    async *list() {
      for await (const { name } of await opendir(folder)) {
        // A file manager may leave hidden files of its own here.
        if (!isBlobKey(name)) continue;
        const file = await stat(join(folder, name)).catch(nullIfMissing);
        if (file?.isFile()) yield { key: name, size: file.size };
      }
    },
  };
}
