import type { Message, ServerFrame } from '@pgc/shared';
import { eq, sql } from 'drizzle-orm';
import { loadRosters, type Roster } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { preparedOnce } from '../../db/prepared';
import { conversations, messages } from '../../db/schema';
import { announce } from '../../platform/bus/announce';
import { messageJson, toMessage } from './message-json';

export interface LockedMessage {
  message: Message;
  roster: Roster;
  /** The stamp that the change will carry. */
  stamp: number;
}

interface Change {
  /** Resolves to false when there was nothing to change. */
  apply(tx: Db, locked: LockedMessage): Promise<boolean>;
  describe(changed: Message): ServerFrame;
}

const messageById = preparedOnce((db) =>
  db
    .select({ json: messageJson })
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('message_by_id'),
);

async function readMessage(db: Db, messageId: string) {
  const [row] = await messageById(db).execute({ messageId });
  return row && toMessage(row.json);
}

async function lockMessage(tx: Db, messageId: string): Promise<LockedMessage | undefined> {
  const [conversation] = await tx
    .select({ id: conversations.id, stamp: conversations.stamp })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(eq(messages.id, messageId))
    .for('no key update', { of: conversations });
  if (!conversation) return undefined;
  const [roster] = await loadRosters(tx, [conversation.id]);
  const message = await readMessage(tx, messageId);
  return roster && message && { message, roster, stamp: conversation.stamp + 1 };
}

/** Changes a message under its conversation's lock. Resolves to the message, if it exists. */
export async function restamp(ctx: Context, messageId: string, change: Change) {
  const outcome = await ctx.db.transaction(async (tx) => {
    const locked = await lockMessage(tx, messageId);
    if (!locked || !(await change.apply(tx, locked))) return { message: locked?.message };
    const { stamp, roster } = locked;
    await tx
      .update(conversations)
      .set({ stamp })
      .where(eq(conversations.id, roster.conversationId));
    await tx.update(messages).set({ stamp }).where(eq(messages.id, messageId));
    return { message: await readMessage(tx, messageId), recipientIds: roster.userIds };
  });
  if (outcome.message && outcome.recipientIds)
    announce(ctx.bus, outcome.recipientIds, change.describe(outcome.message));
  return outcome.message;
}

/**
 * Applies `change` and publishes `message.updated`, unless the message has been deleted or
 * `change` resolves to false.
 */
export async function changeMessage(
  ctx: Context,
  messageId: string,
  change: (tx: Db) => Promise<unknown>,
): Promise<void> {
  await restamp(ctx, messageId, {
    apply: async (tx, { message }) => !message.deleted && (await change(tx)) !== false,
    describe: (message) => ({ type: 'message.updated', stamp: message.stamp, message }),
  });
}
