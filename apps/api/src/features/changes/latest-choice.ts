import { lt } from 'drizzle-orm';
import type { Caller } from '../../context';
import type { Db } from '../../db/database';
import { latestChoices } from '../../db/schema';

/** Someone who likes, votes, answers or reacts, with the number that their app gave the request. */
export interface Chooser extends Caller {
  sequence?: number;
}

/** False for a repeat, and for a request that a later one from the same session has overtaken. */
export async function claimLatestChoice(
  tx: Db,
  { sessionId, sequence }: Chooser,
  subject: string,
  madeAt: Date,
): Promise<boolean> {
  if (sequence === undefined) return true;
  const claimed = await tx
    .insert(latestChoices)
    .values({ sessionId, subject, sequence, madeAt })
    .onConflictDoUpdate({
      target: [latestChoices.sessionId, latestChoices.subject],
      set: { sequence, madeAt },
      setWhere: lt(latestChoices.sequence, sequence),
    })
    .returning({ sequence: latestChoices.sequence });
  return claimed.length > 0;
}
