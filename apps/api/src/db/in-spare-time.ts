import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@pgc/shared';
import type { Pool } from 'pg';

const QUIET_MS = 20;
/** Beside other work, steps get at most one part of the time in this many. */
const BUSY_SHARE = 25;
/** With its event loop busier than this, the server takes only one step a turn. */
const FULL_LOAD = 0.75;
/** Shutdown waits for a turn to end. */
const TURN_MS = 3 * SECOND;

/** Resolves to whether the database fell quiet in time. */
async function waitForQuiet(pool: Pool, until: number): Promise<boolean> {
  let wasUsed: boolean;
  const noteUse = () => (wasUsed = true);
  pool.on('release', noteUse);
  do {
    wasUsed = false;
    await sleep(QUIET_MS);
    wasUsed ||= pool.idleCount < pool.totalCount;
  } while (wasUsed && performance.now() < until);
  pool.off('release', noteUse);
  return !wasUsed;
}

/**
 * Repeats a short `step` for a few seconds, or until it resolves to false, giving way to every other
 * use of the database. Resolves to whether work is left.
 */
export async function inSpareTime(
  pool: Pool,
  step: (isQuiet: boolean) => Promise<boolean>,
): Promise<boolean> {
  const end = performance.now() + TURN_MS;
  let isQuiet = await waitForQuiet(pool, 0);
  while (performance.now() < end) {
    const start = performance.now();
    if (!(await step(isQuiet))) return false;
    const nextShare = start + (performance.now() - start) * BUSY_SHARE;
    const before = performance.eventLoopUtilization();
    isQuiet = await waitForQuiet(pool, Math.min(end, nextShare));
    if (performance.eventLoopUtilization(before).utilization > FULL_LOAD)
      isQuiet ||= await waitForQuiet(pool, end);
  }
  return true;
}
