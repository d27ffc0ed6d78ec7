import { and, eq, isNull } from 'drizzle-orm';
import { messageLinks, messages } from '../../db/schema';
import type { Job } from '../job';
import { cardFor, isBlank, storeCardImage } from '../links/cards';
import { releaseFiles } from '../media/sweep';
import { changeMessage } from './restamp';

const lacksCard = and(isNull(messageLinks.title), isNull(messageLinks.imageId));

/** Gives a message the card of its first link. Its key is the message's id. */
export const fetchLinkCards: Job<{ messageId: string }> = {
  name: 'link-cards',
  concurrency: 100,
  async run(ctx, { messageId }) {
    const isFirst = and(eq(messageLinks.messageId, messageId), eq(messageLinks.position, 0));
    const [link] = await ctx.db
      .select({ url: messageLinks.url, senderId: messages.senderId })
      .from(messageLinks)
      .innerJoin(messages, eq(messages.id, messageLinks.messageId))
      .where(and(isFirst, lacksCard));
    if (!link) return;

    await ctx.limiter.take('preview', link.senderId);
    const card = await cardFor(ctx, link.url);
    if (isBlank(card)) return;

    const { title, description } = card;
    const image = await storeCardImage(ctx, card, null);
    let attached = false;
    await changeMessage(ctx, messageId, async (tx) => {
      // An edit may have changed the link during the fetch.
      const { rowCount } = await tx
        .update(messageLinks)
        .set({ title, description, imageId: image?.id })
        .where(and(isFirst, lacksCard, eq(messageLinks.url, link.url)));
      attached = rowCount === 1;
      return attached;
    });
    if (image && !attached) await releaseFiles(ctx, [image.id]);
  },
};
