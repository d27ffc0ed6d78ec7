import { EMPTY_MESSAGE, type Message } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { requireMayEditMessage } from '../../access/conversations';
import type { Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import type { Db } from '../../db/database';
import { activity, messageLinks, messages } from '../../db/schema';
import { invalid, notFound } from '../../platform/errors';
import { announceActivity } from '../activity/record';
import type { BodyOf } from '../inputs';
import { enqueue } from '../job';
import { linksOf } from '../links/message-links';
import { releaseFiles } from '../media/sweep';
import { fetchLinkCards } from './link-cards';
import { restamp } from './restamp';

/** A link that stays keeps its card. Resolves to the rows as they were. */
async function replaceLinks(tx: Db, message: Message, urls: string[]) {
  const { id: messageId, conversation_id: conversationId, seq } = message;
  const old = await tx
    .delete(messageLinks)
    .where(eq(messageLinks.messageId, messageId))
    .returning();
  const oldByUrl = new Map(old.map((link) => [link.url, link]));
  const rows = urls.map((url, position) => ({
    ...oldByUrl.get(url),
    messageId,
    conversationId,
    seq,
    position,
    url,
  }));
  if (rows.length > 0) await tx.insert(messageLinks).values(rows);
  return old;
}

export async function editMessage(
  ctx: Context,
  userId: string,
  messageId: string,
  { body, link_preview: wantsPreview = true }: BodyOf<'editMessage'>,
): Promise<Message> {
  let oldImageIds: (string | null)[] | undefined;
  const edited = await restamp(ctx, messageId, {
    async apply(tx, { message, roster }) {
      requireMayEditMessage(roster, userId, message.sender_id);
      if (message.deleted) throw notFound('message');
      if (!body.trim() && message.attachments.length === 0) throw invalid(EMPTY_MESSAGE, 'body');
      if (body === message.body) return false;

      // A reply on its way may have read this text for its quote, and must read it again.
      await lockConversation(tx, roster.conversationId);
      await tx
        .update(messages)
        .set({ body, editedAt: ctx.clock.now() })
        .where(eq(messages.id, messageId));
      const urls = linksOf(body);
      const oldLinks = await replaceLinks(tx, message, urls);
      oldImageIds = oldLinks.map(({ imageId }) => imageId);
      // A card that the sender turned down must not come back with the mending of a typo.
      const leadsAnew = urls[0] && urls[0] !== oldLinks.find(({ position }) => position === 0)?.url;
      if (wantsPreview && leadsAnew)
        await enqueue(ctx, fetchLinkCards, { messageId }, { key: messageId, tx });
      return true;
    },
    describe: (message) => ({ type: 'message.updated', stamp: message.stamp, message }),
  });
  if (!edited) throw notFound('message');
  if (!oldImageIds) return edited;

  ctx.jobs.wake(fetchLinkCards.name);
  const entries = await ctx.db.select().from(activity).where(eq(activity.messageId, messageId));
  announceActivity(
    ctx,
    entries.map((entry) => entry.userId),
  );
  await releaseFiles(ctx, oldImageIds);
  return edited;
}
