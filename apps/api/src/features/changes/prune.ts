import { changeLimits, DAY, HOUR } from '@pgc/shared';
import { lt, max } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { changeLog, latestChoices } from '../../db/schema';
import { stampAt } from './record';

export const oldestKeptStamp = (now: Date) =>
  stampAt(new Date(now.getTime() - changeLimits.keptDays * DAY));

/** The last commit that is too old stays, for the devices that have seen everything up to it. */
export async function pruneChanges(db: Db, now: Date): Promise<void> {
  const lastTooOld = db
    .select({ stamp: max(changeLog.stamp) })
    .from(changeLog)
    .where(lt(changeLog.stamp, oldestKeptStamp(now)));
  await db.delete(changeLog).where(lt(changeLog.stamp, lastTooOld));
  await db.delete(latestChoices).where(lt(latestChoices.madeAt, new Date(now.getTime() - HOUR)));
}
