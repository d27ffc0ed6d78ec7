import { DAY, safeFileName, typeOfName } from '@pgc/shared';
import type { PickedFile } from '../native/ports';
import { accountFolder, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { prepareFile, SOURCE_PHOTO_BYTES, UNREADABLE, type Refusal } from './prepare-file';

export type { Refusal };

export type LocalFiles = ReturnType<typeof createLocalFiles>;

const NEVER_COPIED = 'The app closed before it had saved this file. Pick it again';

const folderOf = (key: string) => key.slice(0, key.lastIndexOf('/'));

/** The files that wait in drafts and in the Outbox. Unlike the cache, they are never evicted. */
export function createLocalFiles(context: FileContext) {
  const { device } = context;
  const root = `${accountFolder(context)}/outgoing`;
  const pickedInThisRun = new Set<string>();
  // `sweep` reads the age from the folder's name.
  const newFolder = () => `${root}/${Date.now()}-${device.newId()}`;

  /** Takes a file out of the picker's temporary storage, unless it is too large to be sent. */
  async function copyIn(file: LocalFile): Promise<LocalFile> {
    const { unprepared } = file;
    if (!unprepared?.uri || file.size > SOURCE_PHOTO_BYTES) return file;
    const size = await device.files.keep(unprepared.uri, file.key);
    return { ...file, size, unprepared: { ...unprepared, uri: null } };
  }

  return {
    /** Stands for a picked file until it is prepared. Nothing is read or copied yet. */
    describe({ uri, name, size }: PickedFile, photosOnly = false): LocalFile {
      const safeName = safeFileName(name ?? '');
      const type = typeOfName(safeName);
      const id = device.newId();
      pickedInThisRun.add(id);
      return {
        id,
        key: `${newFolder()}/picked.dat`,
        kind: photosOnly ? 'photo' : (type?.kind ?? 'document'),
        name: safeName,
        mime: 'application/octet-stream',
        size: size ?? 0,
        width: null,
        height: null,
        thumbnailKey: null,
        unprepared: { uri, photosOnly },
      };
    },

    copyIn,

    /** The files to send in its place, which may be its own copy. The first has its id. */
    async prepare(file: LocalFile): Promise<LocalFile[] | Refusal> {
      const { id, name, unprepared } = file;
      if (!unprepared) return [file];
      const copy = await copyIn(file).catch(() => null);
      if (!copy) return { name, message: pickedInThisRun.has(id) ? UNREADABLE : NEVER_COPIED };
      const folder = newFolder();
      const result = await prepareFile(copy, { device, id, folder }, unprepared.photosOnly);
      if (!Array.isArray(result)) await device.files.remove(folder).catch(console.warn);
      return result;
    },

    uri: (file: LocalFile) => device.files.uriOf(file.key),

    async thumbnailUri({ thumbnailKey }: LocalFile): Promise<string | null> {
      return thumbnailKey && device.files.uriOf(thumbnailKey).catch(() => null);
    },

    async remove(files: LocalFile[]): Promise<void> {
      await Promise.all(files.map(({ key }) => device.files.remove(folderOf(key))));
    },

    /** Deletes the picker's own copies of these. A failure is left to the sweep. */
    async discardPicked(files: LocalFile[]): Promise<void> {
      const uris = files.flatMap(({ unprepared }) => unprepared?.uri ?? []);
      await Promise.allSettled(uris.map((uri) => device.files.discardPicked(uri)));
    },

    /** Removes what a crash left behind. Recent files are spared: another tab may be using them. */
    async sweep(inUse: LocalFile[]): Promise<void> {
      const strays = new Set((await device.files.list(root)).map(({ key }) => folderOf(key)));
      for (const { key } of inUse) strays.delete(folderOf(key));
      for (const folder of strays) {
        const madeAt = parseInt(folder.slice(root.length + 1), 10);
        if (madeAt < Date.now() - DAY) await device.files.remove(folder);
      }
      await device.files.clearTemporary(Date.now() - DAY);
    },

    clear: () => Promise.all([device.files.remove(root), device.files.clearTemporary(Infinity)]),
  };
}
