import type { Message, ServerFrame } from '@pgc/shared';
import { eq, sql } from 'drizzle-orm';
import { loadRosters, type Roster } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { preparedOnce, prepareSql } from '../../db/prepared';
import { conversations, messages } from '../../db/schema';
import { announce } from '../../platform/bus/announce';
import { messageJson, toMessage, type MessageJson } from './message-json';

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

const { placeholder } = sql;
const isTheMessage = eq(messages.id, placeholder('messageId'));

const messageById = prepareSql<{ json: MessageJson }>(
  'message_by_id',
  sql`select ${messageJson} as json from ${messages} where ${isTheMessage}`,
);

const lockConversationOf = preparedOnce((db) =>
  db
    .select({ id: conversations.id, stamp: conversations.stamp })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(isTheMessage)
    .for('no key update', { of: conversations })
    .prepare('lock_conversation_of_message'),
);

const setStamps = prepareSql(
  'restamp_message',
  sql`
    with changed as (
      update ${messages} set stamp = ${placeholder('stamp')} where ${isTheMessage}
      returning conversation_id, stamp)
    update ${conversations} set stamp = changed.stamp from changed where id = conversation_id`,
);

async function readMessage(db: Db, messageId: string) {
  const [row] = await messageById(db, { messageId });
  return row && toMessage(row.json);
}

async function lockMessage(tx: Db, messageId: string): Promise<LockedMessage | undefined> {
  const [conversation] = await lockConversationOf(tx).execute({ messageId });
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
    await setStamps(tx, { messageId, stamp });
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
