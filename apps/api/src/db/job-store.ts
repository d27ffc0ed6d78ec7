import { and, eq, gt, inArray, isNull, lte, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { JobStore } from '../platform/jobs/job-store';
import type { Db } from './database';
import { jobs } from './schema';

const RECURRING_KEY = '';

const isDue = (now: Date) =>
  and(lte(jobs.runAt, now), or(isNull(jobs.lockedUntil), lte(jobs.lockedUntil, now)));

/** A job with the name and key of one that waits replaces it, and runs at the earlier time. */
export async function insertJob(db: Db, job: typeof jobs.$inferInsert): Promise<void> {
  const { payload = null, createdAt } = job;
  // The time of a job that is running has been used up.
  const runAt = sql`least(excluded.run_at, case when ${isNull(jobs.lockedUntil)} then ${jobs.runAt} end)`;
  await db
    .insert(jobs)
    .values(job)
    .onConflictDoUpdate({
      target: [jobs.name, jobs.key],
      set: { payload, createdAt, runAt, attempts: 0 },
    });
}

/**
 * Makes sure that a job waits for each of the `keys`, a query of one column, with its key as its
 * payload. One that waits already keeps its time and is not written again.
 */
export async function insertMissingJobs(
  db: Db,
  keys: SQLWrapper,
  { name, runAt, createdAt }: Pick<typeof jobs.$inferInsert, 'name' | 'runAt' | 'createdAt'>,
): Promise<void> {
  await db.execute(sql`
    insert into ${jobs} (name, key, payload, run_at, created_at)
    select ${name}, key, to_jsonb(key), ${runAt.toISOString()}, ${createdAt.toISOString()}
    from (
      select key::text from ${keys} as wanted(key)
      except select key from ${jobs} where name = ${name} and locked_until is null) as missing
    on conflict (name, key) do update
    set run_at = least(excluded.run_at, case when jobs.attempts = 0 then jobs.run_at end),
      created_at = excluded.created_at, attempts = 0`);
}

export const createJobStore = (db: Db): JobStore => ({
  async keepScheduled(name, now, latest) {
    await db
      .insert(jobs)
      .values({ name, key: RECURRING_KEY, runAt: now, createdAt: now })
      .onConflictDoUpdate({
        target: [jobs.name, jobs.key],
        set: { runAt: now },
        setWhere: gt(jobs.runAt, latest),
      });
  },

  async dueNames(now) {
    const due = await db.selectDistinct({ name: jobs.name }).from(jobs).where(isDue(now));
    return due.map(({ name }) => name);
  },

  claim(name, count, now, until) {
    const next = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(eq(jobs.name, name), isDue(now)))
      .orderBy(jobs.runAt)
      .limit(count)
      .for('update', { skipLocked: true });
    return db
      .update(jobs)
      .set({ lockedUntil: until, attempts: sql`${jobs.attempts} + 1` })
      .where(sql`${jobs.id} = any(array${next})`)
      .returning();
  },

  async extendLocks(ids, until) {
    const isStillLocked = and(inArray(jobs.id, ids), lte(jobs.lockedUntil, until));
    await db.update(jobs).set({ lockedUntil: until }).where(isStillLocked);
  },

  async finish(id, runAgainAt) {
    const isAsClaimed = gt(jobs.attempts, 0);
    if (!runAgainAt) {
      const { rowCount } = await db.delete(jobs).where(and(eq(jobs.id, id), isAsClaimed));
      if (rowCount) return;
    }
    const runAt =
      runAgainAt &&
      sql`case when ${isAsClaimed} then ${runAgainAt.toISOString()} else ${jobs.runAt} end`;
    await db.update(jobs).set({ lockedUntil: null, runAt }).where(eq(jobs.id, id));
  },
});
