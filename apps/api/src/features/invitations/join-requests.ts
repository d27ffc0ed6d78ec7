import { and, eq } from 'drizzle-orm';
import { findMembership, membershipOf, requireAdmin, type Membership } from '../../access/groups';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { groups, memberships } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { changeGroup, type GroupChange } from '../groups/change-group';
import { pageOfMembers, type MemberPath } from '../groups/members';
import { addMembership, forgetRequest } from '../groups/membership';

const isRequest = eq(memberships.state, 'requested');

export async function listJoinRequests(
  ctx: Context,
  callerId: string,
  groupId: string,
  cursor?: string,
) {
  await requireAdmin(ctx.db, callerId, groupId);
  return pageOfMembers(ctx.db, groupId, isRequest, cursor);
}

export async function listMyRequests(ctx: Context, callerId: string, cursor?: string) {
  const keys = keyset([memberships.joinedAt, groups.id], 'desc', cursor);
  const rows = await ctx.db
    .select({ id: groups.id, name: groups.name, requestedAt: memberships.joinedAt })
    .from(groups)
    .innerJoin(memberships, and(membershipOf(callerId, groups.id), isRequest))
    .where(keys.where)
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, (row) => [row.requestedAt, row.id]);
  const items = page.items.map(({ requestedAt, ...group }) => ({
    ...group,
    requested_at: requestedAt.toISOString(),
  }));
  return { ...page, items };
}

async function dropRequest(change: GroupChange, { userId, groupId, formerState }: Membership) {
  const row = membershipOf(userId, groupId);
  if (formerState) await change.tx.update(memberships).set({ state: formerState }).where(row);
  else await change.tx.delete(memberships).where(row);
  await forgetRequest(change, userId);
  change.invalidate(['members', 'invitations'], [userId]);
}

export function answerJoinRequest(
  ctx: Context,
  callerId: string,
  target: MemberPath,
  approve: boolean,
) {
  return changeGroup(ctx, target.id, async (change) => {
    await requireAdmin(change.tx, callerId, target.id);
    const request = await findMembership(change.tx, target.user_id, target.id);
    if (request?.state !== 'requested') throw notFound('request');
    await (approve
      ? addMembership(change, request.userId, 'active')
      : dropRequest(change, request));
  });
}

export function withdrawRequest(ctx: Context, callerId: string, groupId: string) {
  return changeGroup(ctx, groupId, async (change) => {
    const request = await findMembership(change.tx, callerId, groupId);
    if (request?.state !== 'requested') throw notFound('group');
    await dropRequest(change, request);
  });
}
