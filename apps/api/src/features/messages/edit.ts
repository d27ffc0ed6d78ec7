import { EMPTY_MESSAGE, limits, type Message } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { requireMayEditMessage } from '../../access/conversations';
import type { Caller, Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import type { Db } from '../../db/database';
import { activity, messageLinks, messages } from '../../db/schema';
import { invalid, notFound } from '../../platform/errors';
import { announceActivity } from '../activity/record';
import type { BodyOf } from '../inputs';
import { enqueue } from '../job';
import { languagesOf } from '../links/languages';
import { linksOf } from '../links/message-links';
import { allowsPreviews } from '../links/preview-setting';
import { releaseFiles } from '../media/sweep';
import { fetchLinkCards } from './link-cards';
import { restamp } from './restamp';

/**
 * A link that stays keeps its card, or its lack of one: what the sender turned down must not come
 * back with the mending of a typo.
 */
function needsFetch(position: number, old?: typeof messageLinks.$inferSelect): boolean {
  if (position >= limits.fetchedLinksPerMessage) return false;
  if (!old || old.position >= limits.fetchedLinksPerMessage) return true;
  return position === 0 && old.position > 0 && !old.imageId;
}

async function replaceLinks(tx: Db, message: Message, urls: string[], mayFetch: boolean) {
  const { id: messageId, conversation_id: conversationId, seq } = message;
  const oldLinks = await tx
    .delete(messageLinks)
    .where(eq(messageLinks.messageId, messageId))
    .returning();
  const oldByUrl = new Map(oldLinks.map((link) => [link.url, link]));
  const links = urls.map((url, position) => {
    const old = oldByUrl.get(url);
    const pending = old?.pending || (mayFetch && needsFetch(position, old));
    return { ...old, messageId, conversationId, seq, position, url, pending };
  });
  if (links.length > 0) await tx.insert(messageLinks).values(links);
  return { oldLinks, links };
}

export async function editMessage(
  ctx: Context,
  { userId, acceptLanguage }: Caller,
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
      const mayFetch = wantsPreview && (await allowsPreviews(tx, userId));
      const { oldLinks, links } = await replaceLinks(tx, message, linksOf(body), mayFetch);
      oldImageIds = oldLinks.map(({ imageId }) => imageId);
      if (links.some(({ pending }) => pending)) {
        const languages = languagesOf(acceptLanguage);
        await enqueue(ctx, fetchLinkCards, { messageId, languages }, { key: messageId, tx });
      }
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
