import type { LocalFile } from '../attachments/local-file';
import type { OutboxContext } from './context';
import { localFilesOf } from './entry';
import type { UnsentWork } from './unsent-work';

function filesInUse({ queue, drafts }: UnsentWork): LocalFile[] {
  const { entries, staged } = queue.getState();
  return [
    ...[...entries, ...staged].flatMap(localFilesOf),
    ...Object.values(drafts.getState()).flatMap((draft) => draft.files),
  ];
}

/** Removes those of `files` that no draft or entry holds. A failure is left to the sweep. */
export async function releaseFiles({ work, localFiles }: OutboxContext, files: LocalFile[]) {
  if (files.length === 0) return;
  const inUse = new Set(filesInUse(work).map((file) => file.key));
  await localFiles.remove(files.filter((file) => !inUse.has(file.key))).catch(() => undefined);
}

/** Removes what a crash left behind, unless an entry that cannot be read might own it. */
export async function sweepFiles({ work, localFiles }: OutboxContext) {
  if (!work.holdsUnreadable()) await localFiles.sweep(filesInUse(work)).catch(() => undefined);
}
