import { and, eq } from 'drizzle-orm';
import { findMembership, membershipOf, requireAdmin, type Membership } from '../../access/groups';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { groups, memberships } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { changeGroup, type GroupChange } from '../groups/change-group';
import { pageOfMembers, type MemberPath } from '../groups/members';
import { addMembership, forgetRequest } from '../groups/membership';
import { addUses } from './code-uses';
import { standingOf } from './join';
import { tellApplicant } from './tell-applicant';

const isRequest = eq(memberships.state, 'requested');

export async function listJoinRequests(
  ctx: Context,
  callerId: string,
  groupId: string,
  cursor?: string,
) {
  await requireAdmin(ctx.db, callerId, groupId);
  const page = await pageOfMembers(ctx.db, groupId, isRequest, cursor);
  return { ...page, items: page.items.map((one) => ({ ...one, requested_at: one.joined_at })) };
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

export async function getStanding(ctx: Context, callerId: string, groupId: string) {
  return { state: standingOf(await findMembership(ctx.db, callerId, groupId)) };
}

async function dropRequest(change: GroupChange, request: Membership) {
  const { userId, groupId, formerState, wasDenied } = request;
  const row = membershipOf(userId, groupId);
  const state = formerState ?? (wasDenied ? 'denied' : null);
  if (state)
    await change.tx.update(memberships).set({ state, wasDenied, inviteId: null }).where(row);
  else await change.tx.delete(memberships).where(row);
  await addUses(change, request.inviteId, -1);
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
    if (standingOf(request) === (approve ? 'active' : 'denied')) return;
    if (request?.state !== 'requested') throw notFound('request');
    if (approve) await addMembership(change, request.userId, 'active');
    else await dropRequest(change, { ...request, wasDenied: true });
    await tellApplicant(
      ctx,
      change,
      request.userId,
      approve ? 'request_approved' : 'request_denied',
    );
  });
}

export function withdrawRequest(ctx: Context, callerId: string, groupId: string) {
  return changeGroup(ctx, groupId, async (change) => {
    const request = await findMembership(change.tx, callerId, groupId);
    if (request?.state !== 'requested') throw notFound('group');
    await dropRequest(change, request);
  });
}
