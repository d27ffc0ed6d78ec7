import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accountReference } from './accounts';

/** What each `client_id` made. It outlasts the item, so that a late repeat cannot bring one back. */
export const clientIds = pgTable(
  'client_ids',
  {
    userId: accountReference(),
    kind: text({ enum: ['group', 'invite', 'post', 'reply', 'plan', 'poll', 'album'] }).notNull(),
    clientId: uuid().notNull(),
    itemId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.clientId] })],
);
