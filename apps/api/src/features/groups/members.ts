import type { Member, Page, Role } from '@pgc/shared';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import {
  isActive,
  requireAdmin,
  requireMember,
  requireOwner,
  requireRankOver,
} from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { accounts, memberships, users } from '../../db/schema';
import { ApiError, invalid } from '../../platform/errors';
import { namedLike } from '../people/named-like';
import { personColumns, toPerson } from '../people/person';
import { changeGroup } from './change-group';
import { assignRole, endMembership, MEMBERSHIP_TOPICS } from './membership';

/** A person's place in a group, as named in a path. */
export interface MemberPath {
  id: string;
  user_id: string;
}

/** Longest-standing first. */
export async function pageOfMembers(
  db: Db,
  groupId: string,
  filter: SQL | undefined,
  cursor?: string,
): Promise<Page<Member & { bio: string }>> {
  const keys = keyset([memberships.joinedAt, memberships.userId], 'asc', cursor);
  const rows = await db
    .select({
      ...personColumns,
      bio: users.bio,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.groupId, groupId), filter, keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, (row) => [row.joinedAt, row.id]);
  const items = page.items.map((row) => ({
    ...toPerson(row),
    bio: row.bio,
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
  const memberIds = ctx.db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  const matchesName = q ? await namedLike(ctx.db, inArray(users.id, memberIds), q) : undefined;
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

export function removeMember(ctx: Context, callerId: string, target: MemberPath) {
  if (target.user_id === callerId) return leaveGroup(ctx, callerId, target.id);
  return changeGroup(ctx, target.id, async (change) => {
    const admin = await requireAdmin(change.tx, callerId, target.id);
    requireRankOver(admin, await requireMember(change.tx, target.user_id, target.id, 'member'));
    await endMembership(change, target.user_id, 'removed');
  });
}

export function setMemberRole(
  ctx: Context,
  callerId: string,
  target: MemberPath,
  role: Exclude<Role, 'owner'>,
) {
  return changeGroup(ctx, target.id, async (change) => {
    await requireOwner(change.tx, callerId, target.id);
    if (target.user_id === callerId) throw ownerMustTransfer();
    await requireMember(change.tx, target.user_id, target.id, 'member');
    await assignRole(change, target.user_id, role);
    change.invalidate(MEMBERSHIP_TOPICS);
  });
}

export function transferGroup(
  ctx: Context,
  callerId: string,
  groupId: string,
  successorId: string,
) {
  return changeGroup(ctx, groupId, async (change) => {
    await requireOwner(change.tx, callerId, groupId);
    if (successorId === callerId) throw invalid('You already own this group', 'user_id');
    await requireMember(change.tx, successorId, groupId, 'member');
    const [heir] = await change.tx.select().from(accounts).where(eq(accounts.userId, successorId));
    // The reason stays unsaid: nobody else may learn that an account awaits deletion.
    if (heir?.deletionRequestedAt !== null)
      throw new ApiError(
        409,
        'cannot_own',
        "This person can't take the group over. Choose someone else",
      );
    await assignRole(change, callerId, 'admin');
    await assignRole(change, successorId, 'owner');
    change.invalidate(MEMBERSHIP_TOPICS);
  });
}
