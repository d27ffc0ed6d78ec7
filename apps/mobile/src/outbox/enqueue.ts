import { inChunks } from '@pgc/shared';
import type { LocalFile } from '../attachments/local-file';
import type { OutboxContext } from './context';
import { isPending, isUploaded, toJobFile, type ContentOf, type JobFile } from './job';
import { handlerOf, laneOf, withoutText, type Job } from './jobs';
import { UNTRIED } from './retry-policy';

/** A job with more files than its kind can hold becomes several. The first keeps the text. */
export function splitToFit({ device, work }: OutboxContext, job: Job): Job[] {
  const capacity = handlerOf(job).capacity(job);
  if (job.files.length <= capacity) return [job];
  const chunks = inChunks(job.files, capacity);
  const next = work.jobs().find(({ position }) => position > job.position);
  const step = next ? (next.position - job.position) / chunks.length : 1;
  return chunks.map((files, index) => ({
    ...(index === 0 ? job : { ...withoutText(job), client_id: device.newId() }),
    position: job.position + index * step,
    files,
  }));
}

/** The jobs that carry `content` and `files`, at the end of the queue. */
export function newJobs(
  context: OutboxContext,
  content: ContentOf<Job>,
  files: LocalFile[] = [],
  clientId = context.device.newId(),
): Job[] {
  const { work, uploads, socket } = context;
  const { jobs, staged } = work.queue.getState();
  const lastPosition = Math.max(jobs.at(-1)?.position ?? 0, staged.at(-1)?.position ?? 0);
  const job: Job = {
    ...content,
    ...UNTRIED,
    version: 2,
    client_id: clientId,
    position: Math.max(Date.now(), lastPosition + 1),
    batch: { id: clientId, file_count: files.length },
    created_at: new Date().toISOString(),
    files: files.map((file) => toJobFile(file, uploads.attachmentOf(file.id))),
    transmitted: false,
  };
  // Noting now that it is about to go saves a write between the press of Send and the request.
  const goesAtOnce =
    socket.isOnline() &&
    isUploaded(job) &&
    !jobs.some((other) => isPending(other) && laneOf(other) === laneOf(job));
  return splitToFit(context, { ...job, transmitted: goesAtOnce });
}

/** The job, if one is needed, that erases `files` from the server and from this device. */
export function erasureOf(context: OutboxContext, files: JobFile[], delayMs = 0): Job[] {
  if (files.length === 0) return [];
  const content = {
    kind: 'erase',
    chat_name: '',
    body: '',
    attachments: [],
  } satisfies ContentOf<Job>;
  return newJobs(context, content).map((job) => ({
    ...job,
    files,
    not_before: Date.now() + delayMs,
  }));
}
