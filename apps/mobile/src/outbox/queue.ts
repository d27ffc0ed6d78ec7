import { limits } from '@pgc/shared';
import type { LocalFile } from '../attachments/local-file';
import type { MessageWindow } from '../sync/message-window';
import { parseDraftId, type Draft } from './draft';
import { isPending, isUploaded } from './job';
import { isUnsent, laneOf, scopeOf, type Job } from './jobs';
import type { MessageJob } from './jobs/message';
import type { UploadsById } from './uploads';

/** Enough that the uploader, which sends a lane's files in order, always has the next at hand. */
const UPLOADS_PER_LANE = 4;

export interface UploadStep {
  kind: 'upload';
  file: LocalFile;
  lane: string;
  /** The conversation or group that the file is for. */
  scope: string;
  /** A draft's file has none. */
  job?: Job;
}

export type Step = { kind: 'send' | 'withdraw'; job: Job } | UploadStep;

const skipsQueue = (job: Job) => job.kind === 'message' && job.skips_queue;
const isReady = (job: Job) => job.kind === 'erase' || isUploaded(job);

function firstOfEachLane<Item>(items: Item[], lane: (item: Item) => string, count = 1): Item[] {
  const seen = new Map<string, number>();
  return items.filter((item) => {
    const ahead = seen.get(lane(item)) ?? 0;
    seen.set(lane(item), ahead + 1);
    return ahead < count;
  });
}

function uploadSteps(jobs: Job[], drafts: Record<string, Draft>, uploads: UploadsById) {
  const ofJobs = jobs.filter(isUnsent).flatMap((job) => {
    const step = { kind: 'upload', job, lane: laneOf(job), scope: scopeOf(job) } as const;
    const waiting = job.files.filter((file) => !file.attachment && !file.error);
    return waiting.map(({ local }): UploadStep => ({ ...step, file: local }));
  });
  const ofDrafts = Object.entries(drafts).flatMap(([id, { files }]) => {
    const { scope } = parseDraftId(id);
    const waiting = files.filter((file) => !uploads[file.id]?.attachment);
    return waiting.map((file): UploadStep => ({ kind: 'upload', file, lane: scope, scope }));
  });
  const prepared = [...ofJobs, ...ofDrafts].filter(({ file }) => !file.unprepared);
  return firstOfEachLane(prepared, ({ lane }) => lane, UPLOADS_PER_LANE);
}

/** What comes next, given the jobs in sending order. A draft's files go up after those sent. */
export function nextSteps(jobs: Job[], drafts: Record<string, Draft>, uploads: UploadsById) {
  const pending = jobs.filter(isPending);
  const heads = firstOfEachLane([...pending.filter(skipsQueue), ...pending], laneOf);
  const cancelled = jobs.filter((job) => job.state === 'cancelled');
  return [
    ...firstOfEachLane(cancelled, laneOf).map((job): Step => ({ kind: 'withdraw', job })),
    ...heads.filter(isReady).map((job): Step => ({ kind: 'send', job })),
    ...uploadSteps(pending, drafts, uploads),
  ];
}

/** Whether the message is text that waits behind an upload. */
export function canSendNow(jobs: Job[], job: Job): boolean {
  if (job.kind !== 'message' || !isPending(job) || job.skips_queue || job.files.length > 0) {
    return false;
  }
  return jobs.some(
    (other) =>
      laneOf(other) === laneOf(job) &&
      other.position < job.position &&
      isPending(other) &&
      !isUploaded(other),
  );
}

/** Counts the files of the first selection under way that became several messages. */
export function overallProgress(jobs: Job[], conversationId: string) {
  const batch = jobs.find(
    (job) =>
      laneOf(job) === conversationId &&
      isPending(job) &&
      job.batch.file_count > limits.attachmentsPerMessage,
  )?.batch;
  if (!batch) return null;
  const { length: waiting } = jobs
    .filter((job) => job.batch.id === batch.id)
    .flatMap((job) => job.files.filter((file) => !file.attachment));
  // A tall screenshot may have become several photos since they were counted.
  const total = Math.max(batch.file_count, waiting);
  return { done: total - waiting, total };
}

/** One conversation's messages that still need a bubble of their own below `window`. */
export function bubblesBelow(window: MessageWindow | null, jobs: MessageJob[], userId: string) {
  if (jobs.length === 0 || window?.hasNewer) return [];
  const own = window?.messages.filter((message) => message.sender_id === userId);
  const arrived = new Set(own?.map((message) => message.client_id));
  const isShown = ({ state, seq }: MessageJob) =>
    state === 'sent' ? (seq ?? 0) > (window?.stamp ?? 0) : state !== 'cancelled';
  return jobs.filter((job) => isShown(job) && !arrived.has(job.client_id));
}
