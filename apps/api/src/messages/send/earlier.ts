import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { cancelledSends, messages } from '../../db/schema';
import { ApiError } from '../../errors';
import type { Send, Verdict } from './send';

export const sendKey = (senderId: string, clientId: string) => `${senderId} ${clientId}`;

/** The verdicts on those of `sends` that were stored or cancelled before, by `sendKey`. */
export async function loadEarlierVerdicts(db: Db, sends: Send[]): Promise<Map<string, Verdict>> {
  const amongSends = (table: typeof messages | typeof cancelledSends) =>
    or(
      ...sends.map(({ senderId, frame }) =>
        and(eq(table.senderId, senderId), eq(table.clientId, frame.client_id)),
      ),
    );
  const { id, seq, senderId, clientId } = messages;
  const cancelled = await db.select().from(cancelledSends).where(amongSends(cancelledSends));
  const stored = await db
    .select({ id, seq, senderId, clientId })
    .from(messages)
    .where(amongSends(messages));

  const verdicts = new Map<string, Verdict>();
  for (const row of cancelled)
    verdicts.set(
      sendKey(row.senderId, row.clientId),
      new ApiError(409, 'cancelled', 'You cancelled this message'),
    );
  for (const row of stored) verdicts.set(sendKey(row.senderId, row.clientId), row);
  return verdicts;
}
