import { retryableSendCodes } from '@pgc/shared';
import { describeError, RequestError, serverAnswered } from '../api/request-error';
import type { OutboxContext } from './context';
import { releaseFiles } from './files';
import { isPending, localFilesOf, toJobFile } from './job';
import { handlerOf, isUnsent, type Job } from './jobs';
import { afterFailure, failureOf, type Failure } from './retry-policy';
import type { JobRef } from './unsent-work';

export function markSent({ work }: OutboxContext, ref: JobRef, seq: number) {
  return work.update(
    ref,
    (job) => job.kind === 'message' && isUnsent(job) && { ...job, state: 'sent', error: null, seq },
  );
}

/** Takes out of the queue, with their files, those of the jobs that still match. */
export async function removeJobs(
  context: OutboxContext,
  refs: JobRef[],
  matches: (job: Job) => boolean,
) {
  let remove: Job[] = [];
  await context.work.commit(refs, (stored) => {
    remove = stored.filter(matches);
    return { remove };
  });
  await releaseFiles(context, remove.flatMap(localFilesOf));
}

function afterError({ timings }: OutboxContext, job: Job, error: unknown): Job {
  const lacksFiles =
    error instanceof RequestError && error.code === retryableSendCodes.attachmentMissing;
  // Outside a chat, a photo that was swept is just one more thing that is not found.
  const mayLackFiles = job.kind !== 'message' && job.attempts === 0 && serverAnswered(error, 404);
  if ((lacksFiles || mayLackFiles) && job.files.length > 0) {
    // The server keeps what it still holds, so only the files that were swept travel again.
    const files = job.files.map(({ local }) => toJobFile(local));
    const failure = {
      status: 'interrupted',
      message: describeError(error),
      advanced: false,
    } as const;
    return afterFailure({ ...job, files, transmitted: false }, failure, timings);
  }
  const failure: Failure = lacksFiles
    ? { status: 'refused', code: error.code, message: "Its files aren't available any more" }
    : failureOf(error, timings);
  return afterFailure({ ...job, transmitted: failure.status !== 'refused' }, failure, timings);
}

/** One try at the request of a job whose files are all uploaded. */
export async function sendStep(context: OutboxContext, job: Job, signal: AbortSignal) {
  const { work } = context;
  if (!job.transmitted) {
    await work.update(job, (now) => isPending(now) && { ...now, transmitted: true });
    if (signal.aborted) return true;
  }
  const outcome = await handlerOf(job)
    .send(context, job, signal)
    .catch((error: unknown) => ({ error }));

  if (!outcome) await removeJobs(context, [job], isPending);
  else if ('seq' in outcome) await markSent(context, job, outcome.seq);
  else if (!signal.aborted) {
    await work.update(job, (now) => isPending(now) && afterError(context, now, outcome.error));
    // Nobody would see that an erasure has failed. The server sweeps unused files within a day.
    if (job.kind === 'erase') await removeJobs(context, [job], ({ state }) => state === 'failed');
    return false;
  }
  return true;
}

export async function withdrawStep(context: OutboxContext, job: Job) {
  try {
    if (job.transmitted) await handlerOf(job).withdraw?.(context, job);
  } catch (error) {
    if (!serverAnswered(error, 404)) throw error;
  }
  await removeJobs(context, [job], () => true);
  return true;
}
