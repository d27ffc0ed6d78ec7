import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { moveFileDurably, nullIfMissing } from '../disk/disk';
import { isBlobKey, type BlobStore } from './blob-store';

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
      return file && file.createReadStream(range);
    },
    async remove(keys) {
      for (const key of keys) await rm(pathOf(key), { force: true });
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
