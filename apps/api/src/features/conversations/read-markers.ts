import { eq, lt, sql, type SQL } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { conversations, readMarkers } from '../../db/schema';
import { announce } from '../../platform/bus/announce';
import { ApiError } from '../../platform/errors';
import type { BodyOf } from '../inputs';
import { recordReturn } from '../notifications/unread-mail';
import { findEpoch } from './epochs';

/** Returns whether the marker moved; it never moves back. */
async function advanceMarker(db: Db, conversationId: string, userId: string, seq: number | SQL) {
  const proposed = sql`excluded.seq`;
  const moved = await db
    .insert(readMarkers)
    .values({ conversationId, userId, seq })
    .onConflictDoUpdate({
      target: [readMarkers.conversationId, readMarkers.userId],
      set: { seq: proposed },
      setWhere: lt(readMarkers.seq, proposed),
    })
    .returning({ seq: readMarkers.seq });
  return moved.length > 0;
}

/** A newcomer sees the history, but none of it counts as unread. */
export async function startReadingAtEnd(tx: Db, conversationId: string, userId: string) {
  const end = tx
    .select({ stamp: conversations.stamp })
    .from(conversations)
    .where(eq(conversations.id, conversationId));
  await advanceMarker(tx, conversationId, userId, sql`${end}`);
}

export async function markRead(
  ctx: Context,
  userId: string,
  conversationId: string,
  { seq, epoch }: BodyOf<'markRead'>,
) {
  const { stamp } = await requireParticipant(ctx.db, userId, conversationId);
  if (epoch && epoch !== (await findEpoch(ctx.db, epoch)).currentId)
    throw new ApiError(409, 'epoch_ended', 'The server has restarted. Catch up, then try again.');
  recordReturn(ctx, userId);
  // A marker beyond the end would hide messages that are yet to come.
  const readSeq = Math.min(seq, stamp);
  if (await advanceMarker(ctx.db, conversationId, userId, readSeq))
    announce(ctx.bus, [userId], {
      type: 'read.changed',
      conversation_id: conversationId,
      read_seq: readSeq,
    });
}
