import { limits, type Message } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { refusalToWrite, requireSeesMessage } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { reactions } from '../../db/schema';
import { ApiError, invalid, notFound } from '../../platform/errors';
import { claimLatestChoice, type Chooser } from '../changes/latest-choice';
import { restamp, type LockedMessage } from './restamp';

interface ReactionInput {
  id: string;
  emoji: string;
}

const SINGLE_EMOJI = new RegExp('^\\p{RGI_Emoji}$', 'v');
const VARIATION_SELECTOR = '\uFE0F';
const NEEDS_SELECTOR = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Keyboards differ on variation selectors, and two spellings of a heart are one reaction. */
function standardEmoji(typed: string): string {
  const emoji = typed
    .replaceAll(VARIATION_SELECTOR, '')
    .replace(NEEDS_SELECTOR, `$&${VARIATION_SELECTOR}`);
  if (!SINGLE_EMOJI.test(emoji)) throw invalid('A reaction is a single emoji', 'emoji');
  return emoji;
}

const chosenBy = (userId: string, message: Message) =>
  message.reactions.filter(({ user_ids }) => user_ids.includes(userId)).map(({ emoji }) => emoji);

async function changeReactions(
  ctx: Context,
  chooser: Chooser,
  { id, emoji }: ReactionInput,
  apply: (tx: Db, locked: LockedMessage) => Promise<boolean>,
): Promise<Message> {
  const message = await restamp(ctx, id, {
    async apply(tx, locked) {
      requireSeesMessage(locked.roster, chooser.userId);
      const isLatest = await claimLatestChoice(tx, chooser, `${id}/${emoji}`, ctx.clock.now());
      return isLatest && apply(tx, locked);
    },
    describe: (changed) => ({
      type: 'reaction.changed',
      stamp: changed.stamp,
      conversation_id: changed.conversation_id,
      message_id: changed.id,
      reactions: changed.reactions,
    }),
  });
  if (!message) throw notFound('message');
  return message;
}

export async function addReaction(ctx: Context, chooser: Chooser, input: ReactionInput) {
  const { userId } = chooser;
  const emoji = standardEmoji(input.emoji);
  return changeReactions(
    ctx,
    chooser,
    { ...input, emoji },
    async (tx, { message, roster, stamp }) => {
      const refusal = message.deleted ? notFound('message') : refusalToWrite(roster, userId);
      if (refusal) throw refusal;
      const chosen = chosenBy(userId, message);
      if (chosen.includes(emoji)) return false;
      if (chosen.length >= limits.reactionsPerPerson)
        throw new ApiError(
          409,
          'too_many_reactions',
          `You can add up to ${limits.reactionsPerPerson} reactions to a message`,
        );
      await tx.insert(reactions).values({ messageId: message.id, userId, emoji, stamp });
      return true;
    },
  );
}

export async function removeReaction(ctx: Context, chooser: Chooser, input: ReactionInput) {
  const { userId } = chooser;
  const emoji = standardEmoji(input.emoji);
  return changeReactions(ctx, chooser, { ...input, emoji }, async (tx, { message }) => {
    if (!chosenBy(userId, message).includes(emoji)) return false;
    await tx
      .delete(reactions)
      .where(
        and(
          eq(reactions.messageId, message.id),
          eq(reactions.userId, userId),
          eq(reactions.emoji, emoji),
        ),
      );
    return true;
  });
}
