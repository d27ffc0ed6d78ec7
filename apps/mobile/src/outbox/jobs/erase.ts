import { z } from 'zod';
import { BaseJob, type JobHandler } from '../job';

/** Erases from the server the files that were taken out of a draft or a job. */
export const EraseJob = BaseJob.extend({ kind: z.literal('erase') });
export type EraseJob = z.infer<typeof EraseJob>;

export const eraseHandler: JobHandler<EraseJob> = {
  lane: () => 'erase',
  capacity: () => Infinity,
  async send({ work, uploader, fileCache }, { files }) {
    for (const { local, attachment } of files) {
      // Undo may have put it back.
      if (local.unprepared || work.wantedFiles().some(({ id }) => id === local.id)) continue;
      if (attachment) await fileCache.releaseUploads([attachment]);
      await uploader.discard(local);
    }
  },
};
