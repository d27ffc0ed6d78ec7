import { randomInt } from 'node:crypto';
import { DAY, limits, linkPaths, type Invite, type Page } from '@pgc/shared';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import { requireAdmin } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { groups, invites } from '../../db/schema';
import { invalid, notFound } from '../../platform/errors';
import { changeGroup } from '../groups/change-group';
import type { BodyOf } from '../inputs';
import { groupLabelColumns, toGroupLabel } from '../people/person';

/** Leaves out 0 and O, 1, I and L, and the letters that pass for 2, 5, 8 or V. */
const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

export function newCode(): string {
  const randomCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: limits.inviteCode }, randomCharacter).join('');
}

function selectInvites(db: Db) {
  return db
    .select({ invite: invites, group: groupLabelColumns })
    .from(invites)
    .innerJoin(groups, eq(groups.id, invites.groupId));
}

type InviteRow = Awaited<ReturnType<typeof selectInvites>>[number];

function toInvite(ctx: Context, { invite, group }: InviteRow): Invite {
  return {
    id: invite.id,
    group: toGroupLabel(group),
    code: invite.code,
    link: `${ctx.settings.publicUrl}/${linkPaths.join}?code=${invite.code}`,
    expires_at: invite.expiresAt.toISOString(),
    max_uses: invite.maxUses,
    uses: invite.uses,
  };
}

async function insertWithFreeCode(
  tx: Db,
  invite: Omit<typeof invites.$inferInsert, 'code'>,
): Promise<void> {
  const [inserted] = await tx
    .insert(invites)
    .values({ ...invite, code: newCode() })
    .onConflictDoNothing()
    .returning({ id: invites.id });
  if (!inserted) await insertWithFreeCode(tx, invite);
}

export function createInvite(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'createInvite'>,
) {
  return changeGroup(ctx, groupId, async (change) => {
    const { tx, now } = change;
    await requireAdmin(tx, callerId, groupId);
    const inviteId = await createOnce(tx, 'invite', callerId, form, async (id) => {
      const expiresAt = new Date(form.expires_at ?? now.getTime() + limits.inviteDefaultDays * DAY);
      if (expiresAt <= now) throw invalid('Choose an expiry time in the future', 'expires_at');
      const maxUses = form.max_uses ?? limits.inviteDefaultUses;
      await insertWithFreeCode(tx, {
        id,
        groupId,
        createdBy: callerId,
        expiresAt,
        maxUses,
        createdAt: now,
      });
      change.invalidate(['invitations']);
    });
    const [row] = await selectInvites(tx).where(eq(invites.id, inviteId));
    if (!row) throw notFound('invite');
    return toInvite(ctx, row);
  });
}

async function pageOfUsable(ctx: Context, filter: SQL, cursor?: string): Promise<Page<Invite>> {
  const keys = keyset([invites.createdAt, invites.id], 'desc', cursor);
  const isUsable = and(gt(invites.expiresAt, ctx.clock.now()), lt(invites.uses, invites.maxUses));
  const rows = await selectInvites(ctx.db)
    .where(and(filter, isUsable, keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ invite }) => [invite.createdAt, invite.id]);
  return { ...page, items: page.items.map((row) => toInvite(ctx, row)) };
}

export async function listGroupInvites(
  ctx: Context,
  callerId: string,
  groupId: string,
  cursor?: string,
) {
  await requireAdmin(ctx.db, callerId, groupId);
  return pageOfUsable(ctx, eq(invites.groupId, groupId), cursor);
}

export const listMyInvites = (ctx: Context, callerId: string, cursor?: string) =>
  pageOfUsable(ctx, eq(invites.createdBy, callerId), cursor);

export async function revokeInvite(ctx: Context, callerId: string, inviteId: string) {
  const [invite] = await ctx.db.select().from(invites).where(eq(invites.id, inviteId));
  if (!invite) throw notFound('invite');
  await changeGroup(ctx, invite.groupId, async (change) => {
    await requireAdmin(change.tx, callerId, invite.groupId, 'invite');
    await change.tx.delete(invites).where(eq(invites.id, inviteId));
    change.invalidate(['invitations']);
  });
}
