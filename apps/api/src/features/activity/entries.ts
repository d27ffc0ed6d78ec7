import type { Target } from '@pgc/shared';
import { and, eq, isNull, ne, not, or, sql, type Placeholder } from 'drizzle-orm';
import { isUnexpired } from '../../access/content';
import { isActive } from '../../access/groups';
import { hasNotBlocked } from '../../access/people';
import type { Db } from '../../db/database';
import {
  activity,
  groups,
  likes,
  memberships,
  messages,
  plans,
  polls,
  postPhotos,
  postReplies,
  posts,
  users,
} from '../../db/schema';
import { groupLabelColumns, personColumns } from '../people/person';

export function selectActivity(db: Db) {
  return db
    .select({
      entry: activity,
      actor: personColumns,
      group: groupLabelColumns,
      place: { conversation_id: messages.conversationId, seq: messages.seq },
      text: sql<string>`coalesce(
        ${messages.body},
        (select text from ${postReplies} where id = ${activity.replyId}),
        ${posts.text},
        (select title from ${plans} where id = ${activity.planId}),
        (select question from ${polls} where id = ${activity.pollId}),
        '')`,
      postKind: posts.kind,
      photoCount: sql<number>`(
        select count(*)::int from ${postPhotos} where post_id = ${activity.postId})`,
    })
    .from(activity)
    .innerJoin(users, eq(users.id, activity.actorId))
    .leftJoin(groups, eq(groups.id, activity.groupId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, activity.groupId), eq(memberships.userId, activity.userId)),
    )
    .leftJoin(messages, eq(messages.id, activity.messageId))
    .leftJoin(posts, eq(posts.id, activity.postId));
}

export type ActivityRow = Awaited<ReturnType<typeof selectActivity>>[number];

export const isUnseen = not(activity.seen);

export const isListed = ne(activity.kind, 'post');

/** The entry of a withdrawn like is kept, so that liking again is not news. */
export const isNotWithdrawn = sql`(${activity.kind} <> 'like' or exists (
  select from ${likes} where post_id = ${activity.postId} and user_id = ${activity.actorId}))`;

/** Of a row of `selectActivity`: what it is about still exists, and its recipient may see it. */
export const isVisible = (now: Date | Placeholder) =>
  and(
    or(isNull(activity.groupId), isActive, eq(activity.kind, 'request_denied')),
    hasNotBlocked(activity.userId, activity.actorId),
    sql`${messages.deleted} is not true`,
    isUnexpired(now),
    isNotWithdrawn,
  );

export function targetOf({ entry, place }: ActivityRow): Target {
  const { groupId: group_id, postId, planId, pollId } = entry;
  if (place) return { kind: 'message', group_id, ...place };
  if (!group_id) throw new Error('An Activity entry names neither a message nor a group');
  if (postId) return { kind: 'post', group_id, id: postId };
  if (planId) return { kind: 'plan', group_id, id: planId };
  if (pollId) return { kind: 'poll', group_id, id: pollId };
  return { kind: entry.kind === 'join_request' ? 'join_requests' : 'group', group_id };
}
