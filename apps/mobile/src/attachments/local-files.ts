import { DAY } from '@pgc/shared';
import type { PickedFile } from '../native/ports';
import { accountFolder, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { prepareFile, type Refusal } from './prepare-file';
import { createSlots } from './slots';

export type { Refusal };

export interface PrepareOptions {
  signal?: AbortSignal;
  photosOnly?: boolean;
  onFile?: (file: LocalFile) => void;
  onProgress?: (done: number, total: number) => void;
}

export type LocalFiles = ReturnType<typeof createLocalFiles>;

const folderOf = (key: string) => key.slice(0, key.lastIndexOf('/'));

/** The files that wait in drafts and in the Outbox. Unlike the cache, they are never evicted. */
export function createLocalFiles(context: FileContext) {
  const { device } = context;
  const root = `${accountFolder(context)}/outgoing`;
  // One decoded photo at a time bounds the memory, however many selections are under way.
  const oneAtATime = createSlots(1);

  return {
    /** After an abort, the files that were finished before it are returned. */
    async prepareFiles(
      picked: PickedFile[],
      { signal, photosOnly = false, onFile, onProgress }: PrepareOptions = {},
    ) {
      const files: LocalFile[] = [];
      const refusals: Refusal[] = [];
      for (const [index, source] of picked.entries()) {
        const id = device.newId();
        // `sweep` reads the age from the folder's name.
        const folder = `${root}/${Date.now()}-${id}`;
        const result = await oneAtATime({ signal }, () =>
          prepareFile(source, { device, id, folder }, photosOnly),
        ).catch(() => null);
        if (result && 'id' in result && !signal?.aborted) {
          files.push(result);
          onFile?.(result);
        } else {
          await device.files.remove(folder).catch(console.warn);
          if (result && 'message' in result) refusals.push(result);
        }
        if (signal?.aborted) break;
        onProgress?.(index + 1, picked.length);
      }
      return { files, refusals };
    },

    uri: (file: LocalFile) => device.files.uriOf(file.key),

    async thumbnailUri({ thumbnailKey }: LocalFile): Promise<string | null> {
      return thumbnailKey && device.files.uriOf(thumbnailKey).catch(() => null);
    },

    async remove(files: LocalFile[]): Promise<void> {
      await Promise.all(files.map(({ key }) => device.files.remove(folderOf(key))));
    },

    /** Removes what a crash left behind. Recent files are spared: another tab may be using them. */
    async sweep(inUse: LocalFile[]): Promise<void> {
      const strays = new Set((await device.files.list(root)).map(({ key }) => folderOf(key)));
      for (const { key } of inUse) strays.delete(folderOf(key));
      for (const folder of strays) {
        const madeAt = parseInt(folder.slice(root.length + 1), 10);
        if (madeAt < Date.now() - DAY) await device.files.remove(folder);
      }
    },

    clear: () => device.files.remove(root),
  };
}
