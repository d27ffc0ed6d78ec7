import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { counter, primaryId } from './columns';
import { conversationReference } from './messages';

/** Each start of a server begins an epoch. The highest number is the current one. */
export const epochs = pgTable('epochs', {
  id: primaryId(),
  number: integer().notNull().unique(),
});

/** A conversation's stamp at the end of each epoch in which it changed. */
export const epochStamps = pgTable(
  'epoch_stamps',
  {
    conversationId: conversationReference(),
    epoch: integer().notNull(),
    stamp: counter().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.epoch] })],
);
