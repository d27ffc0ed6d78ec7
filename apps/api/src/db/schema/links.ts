import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { fileReference } from './files';
import { messagePartColumns } from './messages';

/** Every link of a message. The one at position 0 carries the preview. */
export const messageLinks = pgTable(
  'message_links',
  {
    ...messagePartColumns(),
    url: text().notNull(),
    /** The message's job has yet to fetch it. */
    pending: boolean().notNull().default(false),
    title: text(),
    description: text(),
    imageId: fileReference(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.position] }),
    index().on(table.imageId),
    index().on(table.conversationId, table.seq, table.position),
  ],
);
