import { DAY, NOTIFICATION_DAYS, type NotificationType } from '@pgc/shared';
import { and, gt, ne, sql, type Column, type SQLWrapper } from 'drizzle-orm';
import { hasNotBlocked } from '../../access/people';
import { activity, memberships, messages, notificationPrefs as prefs } from '../../db/schema';

/** Null for a kind that has no switch of its own. */
const typeOfEntry: Record<typeof activity.$inferSelect.kind, NotificationType | null> = {
  mention: 'mentions',
  message_reply: 'messages',
  post: 'moments',
  post_reply: 'moments',
  like: 'moments',
  plan: 'plans',
  plan_changed: 'plans',
  poll: 'polls',
  join_request: null,
  request_approved: null,
  request_denied: null,
};

/** For a query that joins the recipient's `notificationPrefs` and, in a group, `memberships`. */
const mayNotify = (isSwitchedOn: SQLWrapper, actorId: Column) =>
  and(
    prefs.enabled,
    isSwitchedOn,
    sql`${memberships.muted} is not true`,
    hasNotBlocked(prefs.userId, actorId),
  );

export const mentionsRecipient = sql`(${prefs.userId} = any(${messages.mentionIds})) is true`;

export const messageNotifies = and(
  ne(messages.senderId, prefs.userId),
  sql`not ${messages.deleted}`,
  mayNotify(
    sql`case when ${mentionsRecipient} then ${prefs.mentions} else ${prefs.messages} end`,
    messages.senderId,
  ),
);

const switchCases = Object.entries(typeOfEntry).flatMap(([kind, type]) =>
  type ? sql` when ${kind} then ${prefs[type]}` : [],
);

export const entryNotifies = and(
  gt(activity.createdAt, sql.placeholder('oldest')),
  mayNotify(sql`case ${activity.kind}${sql.join(switchCases)} else true end`, activity.actorId),
);

/** Fills the placeholders that depend on the time. */
export const asOf = (now: Date) => ({
  now: now.toISOString(),
  oldest: new Date(now.getTime() - NOTIFICATION_DAYS * DAY).toISOString(),
});
