import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { accountReference } from './accounts';
import { counter, instant } from './columns';
import { conversationReference } from './messages';

export const notificationCursors = pgTable('notification_cursors', {
  conversationId: conversationReference().primaryKey(),
  /** How far the `notify` job has got. */
  stamp: counter().notNull(),
  /** Messages up to here are older than this table, and are never notified. */
  startSeq: counter().notNull().default(0),
});

export const unreadMailStates = pgTable('unread_mail_states', {
  userId: accountReference().primaryKey(),
  /** What was made up to this time has reached the person, on a device or by mail. */
  reachedThrough: instant(),
  /** Cleared when the person comes back. */
  mailedAt: instant(),
  /** Stored as it is, so that the link in every mail works. All it can do is turn the mail off. */
  unsubscribeToken: uuid().notNull().defaultRandom().unique('unread_mail_token'),
});
