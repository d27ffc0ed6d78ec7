import { z } from 'zod';
import { isPending, type ContentOf, type JobHandler } from '../job';
import { AlbumPhotosJob, albumPhotosHandler } from './album-photos';
import { editHandler, EditJob } from './edit';
import { eraseHandler, EraseJob } from './erase';
import { messageHandler, MessageJob } from './message';
import { postHandler, PostJob } from './post';
import { replyHandler, ReplyJob } from './reply';

/** The stored format. Every later release must go on reading it. */
export const Job = z.union([MessageJob, EditJob, PostJob, ReplyJob, AlbumPhotosJob, EraseJob]);
export type Job = z.infer<typeof Job>;

export type JobOf<Kind extends Job['kind']> = Extract<Job, { kind: Kind }>;

/** A job that holds someone's work, and so is shown to them. */
export type UserJob = Exclude<Job, EraseJob>;

const handlers: { [Kind in Job['kind']]: JobHandler<JobOf<Kind>> } = {
  message: messageHandler,
  edit: editHandler,
  post: postHandler,
  reply: replyHandler,
  'album-photos': albumPhotosHandler,
  erase: eraseHandler,
};

export const handlerOf = ({ kind }: Pick<Job, 'kind'>): JobHandler<Job> => handlers[kind];

export const laneOf = (job: Job) => handlerOf(job).lane(job);

/** The conversation or the group that it is for. */
export const scopeOf = (job: UserJob) => ('group_id' in job ? job.group_id : job.conversation_id);

export const isUnsent = (job: Job): job is UserJob =>
  job.kind !== 'erase' && (isPending(job) || job.state === 'failed');

export function withoutText<Kind extends ContentOf<Job>>(job: Kind): Kind {
  return { ...job, ...handlerOf(job).blank, body: '', attachments: [] };
}
