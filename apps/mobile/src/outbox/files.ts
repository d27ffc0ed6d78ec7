import type { LocalFile } from '../attachments/local-file';
import type { OutboxContext } from './context';
import type { Draft } from './draft';
import { splitToFit } from './enqueue';
import { localFilesOf, toJobFile, withFile } from './job';
import { failedIfRefused } from './retry-policy';

/** Puts `parts` in the place of a file, in whichever draft or job holds it now. */
export function replaceFile(context: OutboxContext, fileId: string, parts: LocalFile[]) {
  return context.work.commitToHolder(fileId, ({ job, draftId }) => {
    if (job) {
      const files = job.files.flatMap((file) =>
        file.local.id === fileId ? parts.map((part) => toJobFile(part)) : file,
      );
      return { save: splitToFit(context, { ...job, files }).map(failedIfRefused) };
    }
    const edit = (draft: Draft) => ({
      ...draft,
      files: draft.files.flatMap((file) => (file.id === fileId ? parts : file)),
    });
    return draftId ? { draft: { id: draftId, edit } } : undefined;
  });
}

/** A job keeps a refused file for Retry. A draft keeps only the reason. */
export async function refuseFile(context: OutboxContext, file: LocalFile, message: string) {
  await context.work.commitToHolder(file.id, ({ job, draftId }) => {
    if (job) return { save: [failedIfRefused(withFile(job, file.id, { error: message }))] };
    const edit = (draft: Draft) => ({
      ...draft,
      files: draft.files.filter(({ id }) => id !== file.id),
      refusals: [...draft.refusals, { name: file.name, message }],
    });
    return draftId ? { draft: { id: draftId, edit } } : undefined;
  });
  await releaseFiles(context, [file]);
}

const filesInUse = ({ work }: OutboxContext) => [
  ...work.wantedFiles(),
  ...work.jobs().flatMap(localFilesOf),
];

/** Removes those of `files` that no draft or job holds. A failure is left to the sweep. */
export async function releaseFiles(context: OutboxContext, files: LocalFile[]) {
  if (files.length === 0) return;
  const inUse = new Set(filesInUse(context).map((file) => file.key));
  const unused = files.filter((file) => !inUse.has(file.key));
  context.uploads.forget(unused.flatMap(({ id, unprepared }) => (unprepared ? [] : id)));
  await context.localFiles.remove(unused).catch(() => undefined);
  const uncopied = new Set(filesInUse(context).map((file) => file.unprepared?.uri));
  await context.localFiles.discardPicked(
    files.filter((file) => !uncopied.has(file.unprepared?.uri)),
  );
}

/** Removes what a crash left behind, unless a job that cannot be read might own it. */
export async function sweepFiles(context: OutboxContext) {
  if (context.work.holdsUnreadable()) return;
  await context.localFiles.sweep(filesInUse(context)).catch(() => undefined);
}
