import { and, eq, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { JobStore } from '../platform/jobs/job-store';
import type { Db } from './database';
import { preparedOnce } from './prepared';
import { jobs } from './schema';

const RECURRING_KEY = '';

const { placeholder } = sql;
const isDue = and(
  lte(jobs.runAt, placeholder('now')),
  or(isNull(jobs.lockedUntil), lte(jobs.lockedUntil, placeholder('now'))),
);
const isAsClaimed = gt(jobs.attempts, 0);
const hasId = eq(jobs.id, placeholder('id'));

const upsertJob = preparedOnce((db) =>
  db
    .insert(jobs)
    .values({
      name: placeholder('name'),
      key: placeholder('key'),
      payload: placeholder('payload'),
      runAt: placeholder('runAt'),
      createdAt: placeholder('createdAt'),
    })
    .onConflictDoUpdate({
      target: [jobs.name, jobs.key],
      set: {
        payload: sql`excluded.payload`,
        createdAt: sql`excluded.created_at`,
        // The time of a job that is running has been used up.
        runAt: sql`least(excluded.run_at, case when ${isNull(jobs.lockedUntil)} then ${jobs.runAt} end)`,
        attempts: 0,
      },
    })
    .prepare('upsert_job'),
);

/** A job with the name and key of one that waits replaces it, and runs at the earlier time. */
export async function insertJob(db: Db, job: typeof jobs.$inferInsert): Promise<void> {
  await upsertJob(db).execute({ key: null, payload: null, ...job });
}

/**
 * Makes sure that a job waits for each of the `keys`, a query of one column, with its key as its
 * payload. One that waits already keeps its time and is not written again. The statement has the
 * placeholders `runAt` and `createdAt`.
 */
export const insertMissingJobs = (name: string, keys: SQL) => sql`
  insert into ${jobs} (name, key, payload, run_at, created_at)
  select ${name}, key, to_jsonb(key), ${placeholder('runAt')}, ${placeholder('createdAt')}
  from (
    select key::text from (${keys}) as wanted(key)
    except select key from ${jobs} where name = ${name} and locked_until is null) as missing
  on conflict (name, key) do update
  set run_at = least(excluded.run_at, case when jobs.attempts = 0 then jobs.run_at end),
    created_at = excluded.created_at, attempts = 0`;

const dueNames = preparedOnce((db) =>
  db.selectDistinct({ name: jobs.name }).from(jobs).where(isDue).prepare('due_job_names'),
);

const claimJobs = preparedOnce((db) => {
  const next = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.name, placeholder('name')), isDue))
    .orderBy(jobs.runAt)
    .limit(placeholder('count'))
    .for('update', { skipLocked: true });
  return db
    .update(jobs)
    .set({ lockedUntil: sql`${placeholder('until')}`, attempts: sql`${jobs.attempts} + 1` })
    .where(sql`${jobs.id} = any(array${next})`)
    .returning()
    .prepare('claim_jobs');
});

const deleteJob = preparedOnce((db) =>
  db.delete(jobs).where(and(hasId, isAsClaimed)).prepare('delete_job'),
);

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

  dueNames: async (now) => (await dueNames(db).execute({ now })).map(({ name }) => name),

  claim: (name, count, now, until) => claimJobs(db).execute({ name, count, now, until }),

  async extendLocks(ids, until) {
    const isStillLocked = and(inArray(jobs.id, ids), lte(jobs.lockedUntil, until));
    await db.update(jobs).set({ lockedUntil: until }).where(isStillLocked);
  },

  async finish(id, runAgainAt) {
    if (!runAgainAt) {
      const { rowCount } = await deleteJob(db).execute({ id });
      if (rowCount) return;
    }
    const runAt =
      runAgainAt &&
      sql`case when ${isAsClaimed} then ${runAgainAt.toISOString()} else ${jobs.runAt} end`;
    await db.update(jobs).set({ lockedUntil: null, runAt }).where(eq(jobs.id, id));
  },
});
