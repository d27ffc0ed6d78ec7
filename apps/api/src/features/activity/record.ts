import { sql, type Placeholder } from 'drizzle-orm';
import { hasNotBlocked } from '../../access/people';
import type { Context } from '../../context';
import { accounts, activity } from '../../db/schema';
import { announce } from '../../platform/bus/announce';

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
