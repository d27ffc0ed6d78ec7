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
import { userReference, users } from './accounts';
import { cascade, instant, primaryId } from './columns';
import { fileReference } from './files';
import { groupReference } from './groups';

const authoredInGroup = () => ({
  id: primaryId(),
  groupId: groupReference().notNull(),
  authorId: userReference(),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...authoredInGroup(),
    kind: text({ enum: ['update', 'story'] }).notNull(),
    text: text().notNull(),
    expiresAt: instant(),
    clientId: uuid(),
  },
  (table) => [
    index().on(table.groupId, table.kind, table.createdAt, table.id),
    index().on(table.expiresAt),
  ],
);

export const postReference = () => uuid().references(() => posts.id, cascade);

export const postPhotos = pgTable(
  'post_photos',
  {
    postId: postReference().notNull(),
    position: integer().notNull(),
    fileId: fileReference().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.fileId)],
);

export const likes = pgTable(
  'likes',
  { postId: postReference().notNull(), userId: userReference() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] })],
);

export const postReplies = pgTable(
  'post_replies',
  {
    id: primaryId(),
    postId: postReference().notNull(),
    authorId: userReference(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    clientId: uuid(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id)],
);

export const plans = pgTable(
  'plans',
  {
    ...authoredInGroup(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant(),
    location: text(),
    note: text(),
    timeZone: text(),
    revision: integer().notNull().default(0),
  },
  (table) => [index().on(table.groupId, table.startsAt, table.id)],
);

export const planReference = () => uuid().references(() => plans.id, cascade);

export const rsvps = pgTable(
  'rsvps',
  {
    planId: planReference().notNull(),
    userId: userReference(),
    answer: text({ enum: ['going', 'maybe', 'no'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.planId, table.userId] })],
);

export const polls = pgTable(
  'polls',
  {
    ...authoredInGroup(),
    question: text().notNull(),
    multiple: boolean().notNull(),
    closesAt: instant(),
  },
  (table) => [index().on(table.groupId, table.createdAt, table.id)],
);

export const pollReference = () => uuid().references(() => polls.id, cascade);

export const pollOptions = pgTable(
  'poll_options',
  {
    id: primaryId(),
    pollId: pollReference().notNull(),
    label: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [index().on(table.pollId)],
);

export const votes = pgTable(
  'votes',
  {
    pollId: pollReference().notNull(),
    optionId: uuid()
      .notNull()
      .references(() => pollOptions.id, cascade),
    userId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.userId, table.optionId] }),
    index().on(table.optionId),
  ],
);

export const albums = pgTable(
  'albums',
  { ...authoredInGroup(), title: text().notNull() },
  (table) => [index().on(table.groupId, table.createdAt, table.id)],
);

export const albumPhotos = pgTable(
  'album_photos',
  {
    id: primaryId(),
    albumId: uuid()
      .notNull()
      .references(() => albums.id, cascade),
    fileId: fileReference().notNull(),
    /** Rises as photos are added, so that those added together keep their order. */
    position: integer().notNull(),
    uploaderId: userReference(),
    /** For a photo from the chat, who first sent it there. */
    senderId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('album_photos_once').on(table.fileId, table.albumId),
    index().on(table.albumId, table.position),
  ],
);
