import type { Attachment } from '@pgc/shared';
import type { OutboxContext } from './context';
import { refuseFile } from './files';
import { isPending, withFile } from './job';
import type { UploadStep } from './queue';
import { afterFailure, failedIfRefused, type Failure } from './retry-policy';

async function recordSuccess(context: OutboxContext, step: UploadStep, attachment: Attachment) {
  const { work, uploads, fileCache } = context;
  const { file } = step;
  // Hearing of the same attachment again is no progress.
  const isNew = uploads.attachmentOf(file.id)?.id !== attachment.id;
  let isWanted = false;
  await fileCache.adopt(file, attachment, step.scope);
  // A draft stores no attachments. The server may sweep them while it lies, so each launch asks.
  uploads.finished(file.id, attachment);
  await work.commitToHolder(file.id, ({ job, draftId }) => {
    isWanted = Boolean(job ?? draftId);
    if (!job) return undefined;
    const attempts = isNew && isPending(job) ? 0 : job.attempts;
    return { save: [failedIfRefused(withFile({ ...job, attempts }, file.id, { attachment }))] };
  });
  if (!isWanted) await fileCache.releaseUploads([attachment]);
}

function recordFailure(context: OutboxContext, step: UploadStep, failure: Failure) {
  const { work, uploads, timings } = context;
  const { id } = step.file;
  return work.commitToHolder(id, ({ job }) => {
    if (!job || !isPending(job)) return undefined;
    const paused = withFile(job, id, { progress: uploads.state.getState()[id]?.fraction ?? 0 });
    const isAttempt = failure.status === 'interrupted' && !failure.advanced;
    // Files that fail side by side are one attempt of their job.
    if (isAttempt && job.attempts > (step.job?.attempts ?? 0)) return { save: [paused] };
    const tried = afterFailure(paused, failure, timings);
    return { save: [failedIfRefused(withFile(tried, id, { error: tried.error }))] };
  });
}

/** One try at uploading a file. */
export async function uploadStep(context: OutboxContext, step: UploadStep, signal: AbortSignal) {
  const { file, lane } = step;
  const onProgress = (sent: number) => context.uploads.progressed(file.id, sent / file.size);
  const outcome = await context.uploader.upload(file, { lane, signal, onProgress });
  if (outcome.status === 'done') await recordSuccess(context, step, outcome.attachment);
  else if (outcome.status === 'refused') await refuseFile(context, file, outcome.message);
  else if (outcome.status !== 'cancelled') {
    await recordFailure(context, step, outcome);
    return outcome.status === 'interrupted' && outcome.advanced;
  }
  return true;
}
