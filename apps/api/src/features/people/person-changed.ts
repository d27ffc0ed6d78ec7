import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import { isActive } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { conversations, memberships, users } from '../../db/schema';
import { single } from '../../db/single';
import { announceChange, changeWithUpdate, logChanges, type Change } from '../changes/record';
import { personColumns, toPerson } from './person';

/** What past members wrote stays in a group, so their name is shown there too. */
async function findAudience(tx: Db, userId: string) {
  const { state, formerState, groupId } = memberships;
  const places = await tx
    .select({ groupId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), or(ne(state, 'requested'), isNotNull(formerState))));
  const groupIds = places.map((place) => place.groupId);
  const members = await tx
    .selectDistinct({ id: memberships.userId })
    .from(memberships)
    .where(and(inArray(groupId, groupIds), isActive));
  const threads = await tx
    .select()
    .from(conversations)
    .where(or(eq(conversations.userA, userId), eq(conversations.userB, userId)));
  return {
    groupIds,
    memberIds: members.map(({ id }) => id),
    peerIds: threads.flatMap(({ userA, userB }) => (userA === userId ? userB : userA) ?? []),
  };
}

/** Logs a change to a profile, as the last step of `tx`. Call the result after the commit. */
export async function logPersonChanged(ctx: Context, tx: Db, userId: string): Promise<() => void> {
  const { groupIds, memberIds, peerIds } = await findAudience(tx, userId);
  const row = single(await tx.select(personColumns).from(users).where(eq(users.id, userId)));
  const change = {
    ...changeWithUpdate({ kind: 'person', id: userId, parent_id: null, value: toPerson(row) }),
    user_id: userId,
  };
  const own: Change = { topics: ['me'], user_id: userId };
  const stamp = await logChanges(tx, ctx.clock.now(), [
    { audienceIds: [userId, ...groupIds, ...peerIds], change },
    { audienceIds: [userId], change: own },
  ]);
  return () => {
    const everyone = [...new Set([userId, ...memberIds, ...peerIds])];
    announceChange(ctx, everyone, change, stamp);
    announceChange(ctx, [userId], own, stamp);
  };
}
