import type { ActivityKind } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accountReference } from './accounts';
import { cascade, instant, primaryId } from './columns';
import { planReference, pollReference, postReference, postReplies } from './content';
import { groupReference } from './groups';
import { messageReference } from './messages';

/** Holds references only, so that deleted text cannot live on here. */
export const activity = pgTable(
  'activity',
  {
    id: primaryId(),
    userId: accountReference(),
    actorId: accountReference(),
    /** A `post` is notified, but not listed in Activity. */
    kind: text().$type<ActivityKind | 'post'>().notNull(),
    groupId: groupReference(),
    messageId: messageReference(),
    postId: postReference(),
    replyId: uuid().references(() => postReplies.id, cascade),
    planId: planReference(),
    pollId: pollReference(),
    seen: boolean().notNull().default(false),
    /** Whether the `notify` job has dealt with it. */
    dispatched: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('activity_unseen')
      .on(table.userId)
      .where(sql`not seen`),
    index('activity_undispatched')
      .on(table.createdAt)
      .where(sql`not seen and not dispatched`),
    ...[
      table.groupId,
      table.messageId,
      table.postId,
      table.replyId,
      table.planId,
      table.pollId,
    ].map((reference) => index().on(reference)),
  ],
);
