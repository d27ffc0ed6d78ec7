import { Attachment } from '@pgc/shared';
import { z } from 'zod';
import { LocalFile } from '../attachments/local-file';
import type { OutboxContext } from './context';

/** Version 2 added only fields that have defaults, so version 1 is read as it is. */
export const storedVersion = z.literal([1, 2]).transform((): 2 => 2);

const JobFile = z.object({
  local: LocalFile,
  /** Set once the file is uploaded. */
  attachment: Attachment.nullable().catch(null),
  /** How much of it had gone when its upload last broke off, from 0 to 1. */
  progress: z.number().default(0),
  /** Why it cannot be sent. */
  error: z.string().nullable(),
});
export type JobFile = z.infer<typeof JobFile>;

/** What the queue keeps about a job of any kind. */
const Bookkeeping = z.object({
  version: storedVersion,
  client_id: z.string(),
  /** The sending order. Unlike `created_at`, it rises even when the clock is set back. */
  position: z.number(),
  /** Shared by the jobs that one selection of files became. */
  batch: z.object({ id: z.string(), file_count: z.int() }),
  created_at: z.string(),
  files: z.array(JobFile),
  /**
   * A `sent` message stays until the stored cache holds it, so that its bubble never disappears.
   * A `cancelled` job stays until the server has agreed never to show it.
   */
  state: z.enum(['pending', 'failed', 'sent', 'cancelled']),
  attempts: z.int(),
  /** The time of its next try. */
  not_before: z.number().default(0),
  /** Whether the server may have it already. Version 1 did not keep track. */
  transmitted: z.boolean().default(true),
  error: z.string().nullable(),
});
export type Bookkeeping = z.infer<typeof Bookkeeping>;

export const BaseJob = Bookkeeping.extend({
  /** Kept here so that the job can still be listed after its chat or group is gone. */
  chat_name: z.string(),
  body: z.string(),
  /** Files that were on the server before this job. */
  attachments: z.array(Attachment).default([]),
});
export type BaseJob = z.infer<typeof BaseJob>;

/** What the person asked for, before the queue has added its bookkeeping. */
export type ContentOf<Kind> = Kind extends BaseJob ? Omit<Kind, keyof Bookkeeping> : never;

/** All that differs between the kinds of job. Each request is safe to repeat. */
export interface JobHandler<Kind extends BaseJob> {
  /** Jobs of one lane go one at a time, in order. */
  lane(job: ContentOf<Kind>): string;
  /** More files than this spill into further jobs. */
  capacity(job: ContentOf<Kind>): number;
  /** The empty values of the fields, other than `body`, that hold what the person wrote. */
  blank?: Partial<Kind>;
  /** Resolves to what the job keeps while `sent`, or to nothing if it is finished. */
  send(context: OutboxContext, job: Kind, signal: AbortSignal): Promise<{ seq: number } | void>;
  /** Deletes it if it was stored, and has the server refuse it if it arrives late. */
  withdraw?(context: OutboxContext, job: Kind): Promise<void>;
}

export const isPending = (job: BaseJob) => job.state === 'pending';
export const isUploaded = (job: Bookkeeping) => job.files.every((file) => file.attachment);
export const localFilesOf = (job: BaseJob) => job.files.map((file) => file.local);
export const refusedFilesOf = (job: BaseJob) => job.files.filter((file) => file.error !== null);

/** The files to draw for it. */
export const shownFilesOf = (job: BaseJob) => [...job.attachments, ...localFilesOf(job)];

export const attachmentIdsOf = ({ attachments, files }: BaseJob) =>
  [...attachments, ...files.flatMap((file) => file.attachment ?? [])].map(({ id }) => id);

/** Whether something would be left of a failed job without its refused files. */
export function canSendTheRest(job: BaseJob): boolean {
  const refused = refusedFilesOf(job).length;
  return job.state === 'failed' && refused > 0 && refused < job.files.length;
}

export function inSendingOrder(a: BaseJob, b: BaseJob): number {
  return a.position - b.position || (a.client_id < b.client_id ? -1 : 1);
}

export function toJobFile(local: LocalFile, attachment: Attachment | null = null): JobFile {
  return { local, attachment, progress: 0, error: null };
}

export function withFile<Kind extends BaseJob>(job: Kind, id: string, changes: Partial<JobFile>) {
  const files = job.files.map((file) => (file.local.id === id ? { ...file, ...changes } : file));
  return { ...job, files };
}
