import { and, eq, ne, type SQL } from 'drizzle-orm';
import { isActive } from '../../access/groups';
import type { Context } from '../../context';
import { memberships } from '../../db/schema';
import { announceActivity, insertActivity, type ActivityEntry } from '../activity/record';
import { notifySoon } from '../notifications/notify';
import type { GroupChange } from './change-group';

/** Tells the group's other members, or those that `audience` picks, by Activity and notification. */
export async function recordGroupActivity(
  ctx: Context,
  change: GroupChange,
  entry: Omit<ActivityEntry, 'userId' | 'groupId' | 'createdAt'>,
  audience?: SQL,
): Promise<void> {
  const { tx, groupId, now } = change;
  const isOther = ne(memberships.userId, entry.actorId);
  const members = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), isActive, isOther, audience));
  const entries = members.map(({ userId }) => ({ ...entry, userId, groupId, createdAt: now }));
  const { rows } = await tx.execute<{ user_id: string }>(insertActivity(JSON.stringify(entries)));
  const userIds = rows.map((row) => row.user_id);
  if (userIds.length === 0) return;
  if (entry.kind !== 'post') change.afterCommit(() => announceActivity(ctx, userIds));
  change.afterCommit(() => notifySoon(ctx));
}
