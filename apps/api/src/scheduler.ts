import { SECOND } from '@pgc/shared';
import { gt, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from './context';
import { jobTurns } from './db/schema';
import type { Job } from './features/job';
import { repeat } from './platform/repeat';

const CHECK_EVERY_MS = 30 * SECOND;

async function moveTurn(ctx: Context, job: Job, onlyIf?: SQL): Promise<boolean> {
  const dueAt = new Date(ctx.clock.now().getTime() + job.everyMs);
  const moved = await ctx.db
    .insert(jobTurns)
    .values({ name: job.name, dueAt })
    .onConflictDoUpdate({ target: jobTurns.name, set: { dueAt }, setWhere: onlyIf })
    .returning();
  return moved.length > 0;
}

export async function runIfDue(ctx: Context, job: Job): Promise<void> {
  const now = ctx.clock.now();
  // A turn too far ahead was set by a wrong clock, and would otherwise stop the job until then.
  const tooFar = new Date(now.getTime() + 2 * job.everyMs);
  if (!(await moveTurn(ctx, job, or(lte(jobTurns.dueAt, now), gt(jobTurns.dueAt, tooFar))))) return;

  const keepTurn = setInterval(() => ctx.inBackground(moveTurn(ctx, job)), job.everyMs / 2);
  await job.run(ctx).finally(() => clearInterval(keepTurn));
}

/** Returns the way to stop, which waits for the jobs in progress. */
export function scheduleJobs(ctx: Context, jobs: readonly Job[]): () => Promise<unknown> {
  const stops = jobs.map((job) =>
    repeat(
      Math.min(job.everyMs, CHECK_EVERY_MS),
      () => runIfDue(ctx, job),
      (err) => ctx.log.error({ err, job: job.name }, 'A job failed'),
    ),
  );
  return () => Promise.all(stops.map((stop) => stop()));
}
