import type { JoinMode } from '@pgc/shared';
import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { memberships } from '../db/schema';
import { forbidden, notFound } from '../platform/errors';

export type Membership = typeof memberships.$inferSelect;

export const isActive = eq(memberships.state, 'active');

export const membershipOf = (userId: string, groupId: string | SQLWrapper): SQL | undefined =>
  and(eq(memberships.userId, userId), eq(memberships.groupId, groupId));

export const isAdmin = ({ role }: Pick<Membership, 'role'>) => role !== 'member';

export async function findMembership(db: Db, userId: string, groupId: string) {
  const [membership] = await db.select().from(memberships).where(membershipOf(userId, groupId));
  return membership;
}

/** To anyone but an active member, the group and each `thing` in it do not exist. */
export async function requireMember(db: Db, userId: string, groupId: string, thing = 'group') {
  const membership = await findMembership(db, userId, groupId);
  if (membership?.state !== 'active') throw notFound(thing);
  return membership;
}

export async function requireAdmin(db: Db, userId: string, groupId: string, thing = 'group') {
  const membership = await requireMember(db, userId, groupId, thing);
  if (!isAdmin(membership)) throw forbidden("Only the group's admins can do that");
  return membership;
}

export async function requireOwner(db: Db, userId: string, groupId: string) {
  const membership = await requireMember(db, userId, groupId);
  if (membership.role !== 'owner') throw forbidden("Only the group's owner can do that");
  return membership;
}

export function requireAuthorOrAdmin(member: Membership, authorId: string, verb = 'delete'): void {
  if (member.userId !== authorId && !isAdmin(member))
    throw forbidden(`Only an admin can ${verb} what someone else added`);
}

export function requireRankOver(admin: Membership, target: Membership): void {
  if (target.role === 'owner') throw forbidden("The owner can't be removed");
  if (target.role === admin.role) throw forbidden('Only the owner can remove an admin');
}

export const needsApproval = (joinMode: JoinMode, membership: Membership | undefined) =>
  joinMode === 'request' || membership?.formerState === 'removed' || membership?.wasDenied === true;
