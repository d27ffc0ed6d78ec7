import type { Member, Page, Role } from '@pgc/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import {
  isActive,
  requireAdmin,
  requireMember,
  requireOwner,
  requireRankOver,
} from '../access/groups';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { keyset } from '../db/paging';
import { memberships, users } from '../db/schema';
import { containsText } from '../db/search';
import { ApiError, invalid } from '../errors';
import { personColumns, toPerson } from '../people/person';
import { changeGroup } from './change-group';
import { assignRole, endMembership, MEMBERSHIP_TOPICS } from './membership';

/** A person's place in a group, as named in a path. */
export interface Seat {
  id: string;
  user_id: string;
}

/** Longest-standing first. */
export async function pageOfMembers(
  db: Db,
  groupId: string,
  filter: SQL | undefined,
  cursor?: string,
): Promise<Page<Member>> {
  const keys = keyset([memberships.joinedAt, memberships.userId], 'asc', cursor);
  const rows = await db
    .select({ ...personColumns, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.groupId, groupId), filter, keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, (row) => [row.joinedAt, row.id]);
  const items = page.items.map((row) => ({
    ...toPerson(row),
    role: row.role,
    joined_at: row.joinedAt.toISOString(),
  }));
  return { ...page, items };
}

export async function listMembers(
  ctx: Context,
  callerId: string,
  groupId: string,
  { q, cursor }: { q?: string; cursor?: string },
) {
  await requireMember(ctx.db, callerId, groupId);
  const matchesName = q ? containsText(users.displayName, q) : undefined;
  return pageOfMembers(ctx.db, groupId, and(isActive, matchesName), cursor);
}

const ownerMustTransfer = () =>
  new ApiError(
    409,
    'owner_must_transfer',
    'Make someone else the owner first, or delete the group',
  );

export function leaveGroup(ctx: Context, callerId: string, groupId: string) {
  return changeGroup(ctx, groupId, async (change) => {
    const { role } = await requireMember(change.tx, callerId, groupId);
    if (role === 'owner') throw ownerMustTransfer();
    await endMembership(change, callerId, 'left');
  });
}

export function removeMember(ctx: Context, callerId: string, seat: Seat) {
  if (seat.user_id === callerId) return leaveGroup(ctx, callerId, seat.id);
  return changeGroup(ctx, seat.id, async (change) => {
    const admin = await requireAdmin(change.tx, callerId, seat.id);
    requireRankOver(admin, await requireMember(change.tx, seat.user_id, seat.id, 'member'));
    await endMembership(change, seat.user_id, 'removed');
  });
}

export function setMemberRole(
  ctx: Context,
  callerId: string,
  seat: Seat,
  role: Exclude<Role, 'owner'>,
) {
  return changeGroup(ctx, seat.id, async (change) => {
    await requireOwner(change.tx, callerId, seat.id);
    if (seat.user_id === callerId) throw ownerMustTransfer();
    await requireMember(change.tx, seat.user_id, seat.id, 'member');
    await assignRole(change, seat.user_id, role);
    change.outdate(MEMBERSHIP_TOPICS);
  });
}

export function transferGroup(ctx: Context, callerId: string, groupId: string, heirId: string) {
  return changeGroup(ctx, groupId, async (change) => {
    await requireOwner(change.tx, callerId, groupId);
    if (heirId === callerId) throw invalid('You already own this group', 'user_id');
    await requireMember(change.tx, heirId, groupId, 'member');
    await assignRole(change, callerId, 'admin');
    await assignRole(change, heirId, 'owner');
    change.outdate(MEMBERSHIP_TOPICS);
  });
}
