import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { preparedOnce } from '../../db/prepared';
import { accounts, messageLinks, messages } from '../../db/schema';
import type { Job } from '../job';
import { cardFor, isBlank, storeCardImage } from '../links/cards';
import { releaseFiles } from '../media/sweep';
import { changeMessage } from './restamp';

type Link = typeof messageLinks.$inferSelect;

const pendingLinksOf = preparedOnce((db) =>
  db
    .select({ link: messageLinks, senderId: messages.senderId, allowed: accounts.linkPreviews })
    .from(messageLinks)
    .innerJoin(messages, eq(messages.id, messageLinks.messageId))
    .leftJoin(accounts, eq(accounts.userId, messages.senderId))
    .where(and(eq(messageLinks.messageId, sql.placeholder('messageId')), messageLinks.pending))
    .orderBy(messageLinks.position)
    .prepare('pending_links'),
);

/** Resolves to false if an edit has changed or moved the link meanwhile. */
async function settle(db: Db, { messageId, position, url }: Link, found: Partial<Link> = {}) {
  const { rowCount } = await db
    .update(messageLinks)
    .set({ ...found, pending: false })
    .where(
      and(
        eq(messageLinks.messageId, messageId),
        eq(messageLinks.position, position),
        eq(messageLinks.url, url),
        messageLinks.pending,
      ),
    );
  return rowCount === 1;
}

async function attachCard(ctx: Context, link: Link, senderId: string, languages: string) {
  await ctx.limiter.take('preview', senderId);
  const card = await cardFor(ctx, link.url, { languages, withImage: link.position === 0 });
  if (isBlank(card)) return void (await settle(ctx.db, link));

  const { title, description } = card;
  const image = await storeCardImage(ctx, card, null);
  let attached = false;
  await changeMessage(ctx, link.messageId, async (tx) => {
    attached = await settle(tx, link, { title, description, imageId: image?.id });
    return attached;
  });
  if (image && !attached) await releaseFiles(ctx, [image.id]);
}

/**
 * Fetches a message's pending links: the first for its card, then the others for their titles. Its
 * key is the message's id.
 */
export const fetchLinkCards: Job<{ messageId: string; languages?: string }> = {
  name: 'link-cards',
  concurrency: 100,
  async run(ctx, { messageId, languages = '' }) {
    const pending = await pendingLinksOf(ctx.db).execute({ messageId });
    // One at a time, so that a message takes one of the server's fetches and no more.
    for (const { link, senderId, allowed } of pending)
      await (allowed ? attachCard(ctx, link, senderId, languages) : settle(ctx.db, link));
  },
};
