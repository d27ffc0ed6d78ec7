import type { Activity, Page, Target } from '@pgc/shared';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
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
  return { kind: 'join_requests', group_id };
}

function toActivity(row: ActivityRow): Activity {
  return {
    id: row.entry.id,
    kind: row.entry.kind,
    actor: toPerson(row.actor),
    group: row.group && toGroupLabel(row.group),
    excerpt: excerpt(row.text),
    target: targetOf(row),
    created_at: row.entry.createdAt.toISOString(),
  };
}

export async function listActivity(
  ctx: Context,
  callerId: string,
  cursor?: string,
): Promise<Page<Activity>> {
  const keys = keyset([activity.createdAt, activity.id], 'desc', cursor);
  const isStillVisible = and(
    or(isNull(activity.groupId), isActive),
    hasNotBlocked(callerId, activity.actorId),
    sql`${messages.deleted} is not true`,
    isUnexpired(ctx.clock.now()),
  );
  const rows = await selectActivity(ctx.db, callerId)
    .where(and(eq(activity.userId, callerId), isStillVisible, keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ entry }) => [entry.createdAt, entry.id]);
  return { ...page, items: page.items.map(toActivity) };
}
