import type { Standing } from '@pgc/shared';
import { eq, ne } from 'drizzle-orm';
import { findMembership, needsApproval, type Membership } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { groups, invites, memberships } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import { changeGroup, type GroupChange } from '../groups/change-group';
import { headCount } from '../groups/groups';
import { addMembership } from '../groups/membership';
import { recordGroupActivity } from '../groups/record-activity';
import { addUses } from './code-uses';
import { photoDataUrl } from './photo-data-url';

const badCode = (status: number, code: string, problem: string) =>
  new ApiError(status, code, `This code ${problem}. Ask for a new one`, { field: 'code' });

async function findInvite(db: Db, code: string) {
  const [found] = await db
    .select({ invite: invites, group: groups, memberCount: headCount('active') })
    .from(invites)
    .innerJoin(groups, eq(groups.id, invites.groupId))
    .where(eq(invites.code, code));
  if (!found) throw badCode(404, 'not_found', 'is mistyped or was withdrawn');
  return found;
}

function requireUsable(invite: typeof invites.$inferSelect, now: Date, holdsAUse = false) {
  if (invite.expiresAt <= now) throw badCode(410, 'invite_expired', 'has expired');
  if (invite.uses >= invite.maxUses && !holdsAUse)
    throw badCode(410, 'invite_used_up', 'has been used up');
}

export function standingOf(membership: Membership | undefined): Standing {
  if (membership?.state === 'active' || membership?.state === 'requested') return membership.state;
  return membership?.wasDenied ? 'denied' : null;
}

/** Where the caller stands with the code's group, and where the code would take them. */
async function resolveCode(db: Db, callerId: string, code: string, now: Date) {
  const found = await findInvite(db, code);
  const { invite, group } = found;
  const membership = await findMembership(db, callerId, group.id);
  const current = standingOf(membership);
  const heldInviteId = membership?.inviteId ?? null;
  const mustWait = current !== 'active' && needsApproval(group.joinMode, membership);
  const next = mustWait ? ('requested' as const) : ('active' as const);
  // Whoever took a code's last use may repeat the request, having lost its answer.
  if (next !== current) requireUsable(invite, now, heldInviteId === invite.id);
  return { ...found, current, next, heldInviteId };
}

/** All that someone without an account learns from a code. */
export async function inspectInvite(ctx: Context, code: string) {
  const { invite, group } = await findInvite(ctx.db, code);
  requireUsable(invite, ctx.clock.now());
  return { group_name: group.name };
}

export async function previewInvite(ctx: Context, callerId: string, code: string) {
  const { group, memberCount, current, next } = await resolveCode(
    ctx.db,
    callerId,
    code,
    ctx.clock.now(),
  );
  return {
    group_id: group.id,
    name: group.name,
    photo_data_url: await photoDataUrl(ctx, group.photoId),
    member_count: memberCount,
    needs_approval: next === 'requested',
    state: current,
  };
}

async function alertAdmins(ctx: Context, change: GroupChange, actorId: string) {
  const admins = ne(memberships.role, 'member');
  await recordGroupActivity(ctx, change, { kind: 'join_request', actorId }, admins);
}

export async function joinGroup(ctx: Context, callerId: string, code: string) {
  const { group } = await findInvite(ctx.db, code);
  return changeGroup(ctx, group.id, async (change) => {
    const { tx, now } = change;
    const { invite, current, next, heldInviteId } = await resolveCode(tx, callerId, code, now);
    if (next !== current) {
      await addUses(change, heldInviteId, -1);
      await addUses(change, invite.id, 1);
      await addMembership(change, callerId, next, next === 'requested' ? invite.id : null);
      if (next === 'requested') await alertAdmins(ctx, change, callerId);
    }
    return { group_id: group.id, state: next };
  });
}
