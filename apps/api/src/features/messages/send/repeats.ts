import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { cancelledSends, messages } from '../../../db/schema';
import { ApiError } from '../../../platform/errors';
import type { Send, SendResult } from './send';

export const sendKey = (senderId: string, clientId: string) => `${senderId} ${clientId}`;

/** The results of those of `sends` that were stored or cancelled before, by `sendKey`. */
export async function loadEarlierResults(db: Db, sends: Send[]): Promise<Map<string, SendResult>> {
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

  const results = new Map<string, SendResult>();
  for (const row of cancelled)
    results.set(
      sendKey(row.senderId, row.clientId),
      new ApiError(409, 'cancelled', 'You cancelled this message'),
    );
  for (const row of stored) results.set(sendKey(row.senderId, row.clientId), row);
  return results;
}
