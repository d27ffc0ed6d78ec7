import { limits, type Activity, type Page, type Target } from '@pgc/shared';
import { and, eq, isNull, lte, not, or, sql } from 'drizzle-orm';
import { isUnexpired } from '../../access/content';
import { isActive, membershipOf } from '../../access/groups';
import { hasNotBlocked } from '../../access/people';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import {
  activity,
  groups,
  memberships,
  messages,
  plans,
  polls,
  postReplies,
  posts,
  users,
} from '../../db/schema';
import { announceToUsers } from '../changes/record';
import { groupLabelColumns, personColumns, toGroupLabel, toPerson } from '../people/person';
import { excerpt } from './excerpt';

function selectActivity(db: Db, callerId: string) {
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
    })
    .from(activity)
    .innerJoin(users, eq(users.id, activity.actorId))
    .leftJoin(groups, eq(groups.id, activity.groupId))
    .leftJoin(memberships, membershipOf(callerId, activity.groupId))
    .leftJoin(messages, eq(messages.id, activity.messageId))
    .leftJoin(posts, eq(posts.id, activity.postId));
}

type ActivityRow = Awaited<ReturnType<typeof selectActivity>>[number];

function targetOf({ entry, place }: ActivityRow): Target {
  const { groupId: group_id, postId, planId, pollId } = entry;
  if (place) return { kind: 'message', group_id, ...place };
  if (!group_id) throw new Error('An Activity entry names neither a message nor a group');
  if (postId) return { kind: 'post', group_id, id: postId };
  if (planId) return { kind: 'plan', group_id, id: planId };
  if (pollId) return { kind: 'poll', group_id, id: pollId };
  return { kind: entry.kind === 'join_request' ? 'join_requests' : 'group', group_id };
}

function toActivity(row: ActivityRow): Activity {
  return {
    id: row.entry.id,
    kind: row.entry.kind,
    actor: toPerson(row.actor),
    group:
      row.group &&
      toGroupLabel(
        row.entry.kind === 'request_denied' ? { ...row.group, photoId: null } : row.group,
      ),
    excerpt: excerpt(row.text),
    target: targetOf(row),
    seen: row.entry.seen,
    created_at: row.entry.createdAt.toISOString(),
  };
}

const isShownTo = (callerId: string, now: Date) =>
  and(
    eq(activity.userId, callerId),
    or(isNull(activity.groupId), isActive, eq(activity.kind, 'request_denied')),
    hasNotBlocked(callerId, activity.actorId),
    sql`${messages.deleted} is not true`,
    isUnexpired(now),
  );

export async function countUnseenActivity({ db, clock }: Context, callerId: string) {
  const unseen = await selectActivity(db, callerId)
    .where(and(isShownTo(callerId, clock.now()), not(activity.seen)))
    .limit(limits.unreadCount);
  return { count: unseen.length };
}

export function markActivitySeen(ctx: Context, callerId: string, through: string) {
  const isShown = and(eq(activity.userId, callerId), lte(activity.createdAt, new Date(through)));
  return announceToUsers(ctx, [callerId], { topics: ['activity'] }, (tx) =>
    tx
      .update(activity)
      .set({ seen: true })
      .where(and(isShown, not(activity.seen))),
  );
}

export async function listActivity(
  ctx: Context,
  callerId: string,
  cursor?: string,
): Promise<Page<Activity>> {
  const keys = keyset([activity.createdAt, activity.id], 'desc', cursor);
  const rows = await selectActivity(ctx.db, callerId)
    .where(and(isShownTo(callerId, ctx.clock.now()), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ entry }) => [entry.createdAt, entry.id]);
  return { ...page, items: page.items.map(toActivity) };
}
