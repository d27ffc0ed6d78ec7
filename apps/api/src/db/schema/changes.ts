import type { ItemKind, Topic } from '@pgc/shared';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { counter, instant } from './columns';

/** Names what changed, never its content. It has no foreign keys, since it outlives what it names. */
export const changeLog = pgTable(
  'change_log',
  {
    /** Shared by the rows of one commit, and higher for each later commit. */
    stamp: counter().notNull(),
    /** A person, or a group standing for its active members. */
    audienceId: uuid().notNull(),
    /** A row names either a topic, or an item by its kind and id. */
    topic: text().$type<Topic>(),
    kind: text().$type<ItemKind>(),
    itemId: uuid(),
    /** What holds the item, or the group that the topic is about. */
    parentId: uuid(),
  },
  (table) => [index().on(table.stamp), index().on(table.audienceId, table.stamp)],
);

/** The latest like, vote, answer or reaction that each session has made about each thing. */
export const latestChoices = pgTable(
  'latest_choices',
  {
    sessionId: uuid().notNull(),
    subject: text().notNull(),
    sequence: counter().notNull(),
    madeAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.subject] })],
);
