import type { Context } from '../context';
import type { Db } from '../db/database';
import { insertJob } from '../db/job-store';
import type { JobHandler } from '../platform/jobs/job-runner';

/** Work that follows a commit, or recurs. It may run twice, so it must be safe to repeat. */
export interface Job<Payload = void> extends Omit<JobHandler, 'run'> {
  run(ctx: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  /** Jobs with one key become one. If it is running, it runs once more. */
  key?: string;
  runAt?: Date;
  /** Commits the job together with its cause. Call `ctx.jobs.wake` afterwards to start it at once. */
  tx?: Db;
}

export async function enqueue<Payload>(
  ctx: Context,
  { name }: Job<Payload>,
  payload: Payload,
  { key, runAt, tx }: EnqueueOptions = {},
): Promise<void> {
  const createdAt = ctx.clock.now();
  await insertJob(tx ?? ctx.db, { name, key, payload, runAt: runAt ?? createdAt, createdAt });
  if (!tx && !runAt) ctx.jobs.wake(name);
}
