import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    /** Null for the image on a message's link card. */
    uploaderId: uuid(),
    uploadId: uuid(),
    kind: text({ enum: ['photo', 'document'] }).notNull(),
    mime: text().notNull(),
    size: integer().notNull(),
    name: text().notNull(),
    width: integer(),
    height: integer(),
    pageCount: integer(),
    hasThumbnail: boolean().notNull(),
    thumbhash: text(),
    backdrop: text(),
    excerpt: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('files_upload').on(table.uploaderId, table.uploadId),
    index().on(table.createdAt),
  ],
);

/** No cascade: the foreign key is what stops the sweep from erasing a file being attached. */
export const fileReference = () => uuid().references(() => files.id);

export const uploadPieces = pgTable(
  'upload_pieces',
  {
    uploaderId: uuid().notNull(),
    uploadId: uuid().notNull(),
    start: integer().notNull(),
    size: integer().notNull(),
    totalSize: integer().notNull(),
    blobKey: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploaderId, table.uploadId, table.start] })],
);

/** Blobs that no row owns: about to be stored, or about to be erased. */
export const looseBlobs = pgTable('loose_blobs', {
  key: text().primaryKey(),
  createdAt: instant().notNull(),
});
