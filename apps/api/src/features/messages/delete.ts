import { and, eq } from 'drizzle-orm';
import { requireMayDeleteMessage, requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import type { Db } from '../../db/database';
import {
  activity,
  cancelledSends,
  messageAttachments,
  messageLinks,
  messages,
  reactions,
} from '../../db/schema';
import { notFound } from '../../platform/errors';
import { announceToUsers } from '../changes/record';
import { releaseFiles } from '../media/sweep';
import { restamp } from './restamp';

/** The row stays, empty, to hold its place and to answer a repeat of its send. */
export async function emptyMessage(tx: Db, messageId: string) {
  await tx
    .update(messages)
    .set({
      deleted: true,
      body: '',
      mentionIds: null,
      replyTo: null,
      forwarded: false,
      editedAt: null,
    })
    .where(eq(messages.id, messageId));
  await tx.delete(reactions).where(eq(reactions.messageId, messageId));
  const attached = await tx
    .delete(messageAttachments)
    .where(eq(messageAttachments.messageId, messageId))
    .returning({ fileId: messageAttachments.fileId });
  const previews = await tx
    .delete(messageLinks)
    .where(eq(messageLinks.messageId, messageId))
    .returning({ fileId: messageLinks.imageId });
  const noticed = await tx
    .delete(activity)
    .where(eq(activity.messageId, messageId))
    .returning({ userId: activity.userId });
  return {
    fileIds: [...attached, ...previews].flatMap(({ fileId }) => fileId ?? []),
    noticedBy: noticed.map(({ userId }) => userId),
  };
}

export async function deleteMessage(ctx: Context, userId: string, messageId: string) {
  let removed: Awaited<ReturnType<typeof emptyMessage>> | undefined;
  const found = await restamp(ctx, messageId, {
    async apply(tx, { message, roster }) {
      await requireMayDeleteMessage(tx, roster, userId, message.sender_id);
      if (message.deleted) return false;
      // A reply on its way may have read this text for its quote, and must read it again.
      await lockConversation(tx, roster.conversationId);
      removed = await emptyMessage(tx, messageId);
      return true;
    },
    describe: ({ stamp, conversation_id, id, seq }) => ({
      type: 'message.deleted',
      stamp,
      conversation_id,
      message_id: id,
      seq,
    }),
  });
  if (!found) throw notFound('message');
  if (!removed) return;
  await announceToUsers(ctx, removed.noticedBy, { topics: ['activity'] });
  await releaseFiles(ctx, removed.fileIds);
}

export async function cancelSend(
  ctx: Context,
  senderId: string,
  conversationId: string,
  clientId: string,
) {
  await requireParticipant(ctx.db, senderId, conversationId);
  const stored = await ctx.db.transaction(async (tx) => {
    await lockConversation(tx, conversationId);
    const [message] = await tx
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
    if (!message)
      await tx.insert(cancelledSends).values({ senderId, clientId }).onConflictDoNothing();
    return message;
  });
  if (stored) await deleteMessage(ctx, senderId, stored.id);
}
