import { eq, ne } from 'drizzle-orm';
import { findMembership, needsApproval } from '../access/groups';
import { recordGroupActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { groups, invites, memberships } from '../db/schema';
import { ApiError } from '../errors';
import { notifyGroup } from '../notifications/group-notices';
import { changeGroup, type GroupChange } from './change-group';
import { headCount } from './groups';
import { enrol } from './membership';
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

/** Where the caller stands with the code's group, and where the code would take them. */
async function weighCode(db: Db, callerId: string, code: string, now: Date) {
  const found = await findInvite(db, code);
  const { invite, group } = found;
  const standing = await findMembership(db, callerId, group.id);
  const current =
    standing?.state === 'active' || standing?.state === 'requested' ? standing.state : null;
  const mustWait = current !== 'active' && needsApproval(group.joinMode, standing);
  const next = mustWait ? ('requested' as const) : ('active' as const);
  // Whoever took a code's last use may repeat the request, having lost its answer.
  if (next !== current) {
    if (invite.expiresAt <= now) throw badCode(410, 'invite_expired', 'has expired');
    if (invite.uses >= invite.maxUses) throw badCode(410, 'invite_used_up', 'has been used up');
  }
  return { ...found, current, next };
}

export async function previewInvite(ctx: Context, callerId: string, code: string) {
  const { group, memberCount, current, next } = await weighCode(
    ctx.db,
    callerId,
    code,
    ctx.clock.now(),
  );
  return {
    name: group.name,
    photo_data_url: await photoDataUrl(ctx, group.photoId),
    member_count: memberCount,
    needs_approval: next === 'requested',
    state: current,
  };
}

async function alertAdmins(ctx: Context, change: GroupChange, actorId: string) {
  const admins = ne(memberships.role, 'member');
  notifyGroup(ctx, change, {
    id: `${change.groupId}:${actorId}`,
    type: null,
    actorId,
    deed: 'asked to join',
    target: { kind: 'join_requests', group_id: change.groupId },
    userIds: await recordGroupActivity(ctx, change, { kind: 'join_request', actorId }, admins),
  });
}

export async function joinGroup(ctx: Context, callerId: string, code: string) {
  const { group } = await findInvite(ctx.db, code);
  return changeGroup(ctx, group.id, async (change) => {
    const { tx, now } = change;
    const { invite, current, next } = await weighCode(tx, callerId, code, now);
    if (next !== current) {
      await tx
        .update(invites)
        .set({ uses: invite.uses + 1 })
        .where(eq(invites.id, invite.id));
      await enrol(change, callerId, next);
      if (next === 'requested') await alertAdmins(ctx, change, callerId);
    }
    return { group_id: group.id, state: next };
  });
}
