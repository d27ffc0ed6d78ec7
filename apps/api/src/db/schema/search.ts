import {
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cascade, counter, instant } from './columns';
import { files } from './files';
import { conversationReference } from './messages';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The text inside a document. One without any has a single empty passage. */
export const filePassages = pgTable(
  'file_passages',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, cascade),
    passage: smallint().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.passage] })],
);

/** The stamp up to which a conversation is indexed. */
export const searchCursors = pgTable('search_cursors', {
  conversationId: conversationReference().primaryKey(),
  stamp: counter().notNull(),
});

/** A run of a conversation's places, and the time that its messages span. */
export const searchSegments = pgTable(
  'search_segments',
  {
    conversationId: conversationReference(),
    segment: integer().notNull(),
    oldestAt: instant().notNull(),
    newestAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.segment] })],
);

/** The words of a message itself, or of one passage of a document attached to it. */
export const searchEntries = pgTable(
  'search_entries',
  {
    conversationId: conversationReference(),
    createdAt: instant().notNull(),
    seq: counter().notNull(),
    /** The document's among the attachments; -1 for the message itself. */
    position: smallint().notNull().default(-1),
    passage: smallint().notNull().default(0),
    senderId: uuid().notNull(),
    keys: tsvector().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'search_entries_place',
      columns: [table.conversationId, table.createdAt, table.seq, table.position, table.passage],
    }),
    // A search makes many small look-ups, and each would read through a list of pending updates.
    index('search_entries_keys').using('gin', table.keys).with({ fastupdate: false }),
  ],
);
