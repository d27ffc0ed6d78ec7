import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  pgView,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from './accounts';
import { cascade, counter, instant, primaryId } from './columns';
import { fileReference } from './files';
import { groupReference } from './groups';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    groupId: groupReference().unique('conversations_group'),
    /** A direct thread's two people, the lower id first. */
    userA: uuid().references(() => users.id),
    userB: uuid().references(() => users.id),
    /** Whoever of the two has not opened the thread. It is listed for them from its first message. */
    hiddenFrom: uuid(),
    stamp: counter().notNull().default(0),
    /** Rises with every change that could alter the result of a send; see `lockConversation`. */
    rosterVersion: counter().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [unique('conversations_pair').on(table.userA, table.userB), index().on(table.userB)],
);

export const conversationReference = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, cascade);

/** Who may read each conversation now. */
export const participants = pgView('participants', {
  conversationId: uuid('conversation_id').notNull(),
  userId: uuid('user_id').notNull(),
}).as(sql`
  select c.id as conversation_id, m.user_id from conversations c
    join memberships m on m.group_id = c.group_id and m.state = 'active'
  union all select id, user_a from conversations where user_a is not null
  union all select id, user_b from conversations where user_b is not null`);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: conversationReference(),
    seq: counter().notNull(),
    stamp: counter().notNull(),
    senderId: uuid().notNull(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    mentionIds: uuid().array(),
    replyTo: uuid(),
    deleted: boolean().notNull().default(false),
    forwarded: boolean().notNull().default(false),
    editedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('messages_place').on(table.conversationId, table.seq),
    unique('messages_send').on(table.senderId, table.clientId),
    index().on(table.conversationId, table.stamp),
  ],
);

export const messageReference = () => uuid().references(() => messages.id, cascade);

/** The conversation and place are repeated from the message so that Shared pages by index. */
export const messagePartColumns = () => ({
  messageId: messageReference().notNull(),
  position: integer().notNull(),
  conversationId: uuid().notNull(),
  seq: counter().notNull(),
});

export const messageAttachments = pgTable(
  'message_attachments',
  { ...messagePartColumns(), fileId: fileReference().notNull() },
  (table) => [
    primaryKey({ columns: [table.messageId, table.position] }),
    index().on(table.fileId),
    index().on(table.conversationId, table.seq, table.position),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: messageReference().notNull(),
    userId: userReference(),
    emoji: text().notNull(),
    /** Orders a message's reactions by when they were added. */
    stamp: counter().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId, table.emoji] })],
);

export const readMarkers = pgTable(
  'read_markers',
  { conversationId: conversationReference(), userId: userReference(), seq: counter().notNull() },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] })],
);

/** Sends taken back before they arrived. */
export const cancelledSends = pgTable(
  'cancelled_sends',
  { senderId: userReference(), clientId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.senderId, table.clientId] })],
);
