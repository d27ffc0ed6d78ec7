import { and, eq, ne, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isActive } from '../access/groups';
import { hasNotBlocked } from '../access/people';
import { announce } from '../bus/announce';
import type { Context } from '../context';
import { accounts, activity, memberships } from '../db/schema';
import type { GroupChange } from '../groups/change-group';

export type ActivityEntry = Omit<typeof activity.$inferInsert, 'id'>;

/**
 * Inserts a JSON list of entries, if `condition` holds. Those from a blocked person, or about
 * someone who has since been erased, are left out.
 */
export const insertActivity = (entries: string | Placeholder, condition = sql`true`) => sql`
  insert into ${activity} (user_id, actor_id, kind, group_id, message_id, post_id, reply_id,
    plan_id, poll_id, created_at)
  select entry.* from jsonb_to_recordset(${entries}::text::jsonb) as entry(
    "userId" uuid, "actorId" uuid, kind text, "groupId" uuid, "messageId" uuid, "postId" uuid,
    "replyId" uuid, "planId" uuid, "pollId" uuid, "createdAt" timestamptz)
  join ${accounts} recipient on recipient.user_id = "userId"
  join ${accounts} actor on actor.user_id = "actorId"
  where ${hasNotBlocked(sql`"userId"`, sql`"actorId"`)} and ${condition}
  returning user_id`;

export const announceActivity = (ctx: Context, userIds: string[]) =>
  announce(ctx.bus, userIds, { type: 'changed', topics: ['activity'] });

/** Adds to the Activity of the group's other members, or of those that `audience` picks. */
export async function recordGroupActivity(
  ctx: Context,
  change: GroupChange,
  entry: Omit<ActivityEntry, 'userId' | 'groupId' | 'createdAt'>,
  audience?: SQL,
): Promise<string[]> {
  const { tx, groupId, now } = change;
  const isOther = ne(memberships.userId, entry.actorId);
  const members = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), isActive, isOther, audience));
  const entries = members.map(({ userId }) => ({ ...entry, userId, groupId, createdAt: now }));
  const { rows } = await tx.execute<{ user_id: string }>(insertActivity(JSON.stringify(entries)));
  const userIds = rows.map((row) => row.user_id);
  change.afterCommit(() => announceActivity(ctx, userIds));
  return userIds;
}
