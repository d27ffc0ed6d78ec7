import { SECOND } from '@pgc/shared';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { messageLinks, messages } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import type { Job } from '../job';
import { cardFor, isBlank, storeCardImage } from '../links/cards';
import { releaseFiles } from '../media/sweep';
import { changeMessage } from './restamp';

const LINKS_AT_ONCE = 100;

interface PendingLink {
  messageId: string;
  senderId: string;
  url: string;
}

async function attachCard(ctx: Context, { messageId, senderId, url }: PendingLink): Promise<void> {
  await ctx.limiter.take('preview', senderId);
  const card = await cardFor(ctx, url);
  const stillPending = and(eq(messageLinks.messageId, messageId), messageLinks.pending);
  if (isBlank(card)) {
    await ctx.db.update(messageLinks).set({ pending: false }).where(stillPending);
    return;
  }

  const { title, description } = card;
  const image = await storeCardImage(ctx, card, null);
  let attached = false;
  await changeMessage(ctx, messageId, async (tx) => {
    const { rowCount } = await tx
      .update(messageLinks)
      .set({ pending: false, title, description, imageId: image?.id })
      .where(stillPending);
    attached = rowCount === 1;
    return attached;
  });
  if (image && !attached) await releaseFiles(ctx, [image.id]);
}

async function attachCards(ctx: Context, condition?: SQL): Promise<void> {
  const links = await ctx.db
    .select({ messageId: messages.id, senderId: messages.senderId, url: messageLinks.url })
    .from(messageLinks)
    .innerJoin(messages, eq(messages.id, messageLinks.messageId))
    .where(and(messageLinks.pending, condition))
    // Senders take turns, so that one person's backlog delays nobody else's card.
    .orderBy(
      sql`row_number() over (partition by ${messages.senderId} order by ${messages.createdAt} desc)`,
    )
    .limit(LINKS_AT_ONCE);

  const outcomes = await Promise.allSettled(links.map((link) => attachCard(ctx, link)));
  for (const outcome of outcomes) {
    if (outcome.status === 'fulfilled') continue;
    // A link that has to wait stays pending, and the job comes back to it.
    const mustWait = outcome.reason instanceof ApiError && outcome.reason.status === 429;
    if (!mustWait) throw outcome.reason;
  }
}

/** Fetches the cards of messages that have just been stored. */
export const previewPending = (ctx: Context, messageIds: readonly string[]): Promise<void> =>
  attachCards(ctx, inArray(messageLinks.messageId, [...messageIds]));

/** Takes up what a restart or a rate limit left unfinished. */
export const finishPreviews: Job = {
  name: 'finish-previews',
  everyMs: 15 * SECOND,
  run: (ctx) => attachCards(ctx),
};
