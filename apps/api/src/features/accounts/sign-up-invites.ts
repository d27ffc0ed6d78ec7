import { DAY, inviteCode, limits, linkPaths } from '@pgc/shared';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { accounts, invites, signUpInvites } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import { newCode } from '../invitations/invites';

const inviteRequired = (message: string) =>
  new ApiError(403, 'invite_required', message, { field: 'invite_code' });

/** Someone who signs up with a code goes on to join with it, and that is one use, not two. */
const placesTaken = sql`greatest(${invites.uses}, ${invites.signUps})`;

const isOpenGroupInvite = (code: string, at: Date) =>
  and(eq(invites.code, code), gt(invites.expiresAt, at), lt(placesTaken, invites.maxUses));

const isOpenHostInvite = (code: string, at: Date) =>
  and(eq(signUpInvites.code, code), gt(signUpInvites.expiresAt, at));

/** Resolves to the code as it is stored, or to null where signing up is open. Uses nothing up. */
export async function requireInvite(ctx: Context, typed?: string | null): Promise<string | null> {
  if (ctx.settings.signUp === 'open') return null;
  if (!typed) throw inviteRequired('Signing up here needs an invite. Ask a member for a code');
  const { data: code } = inviteCode.safeParse(typed);
  const now = ctx.clock.now();
  if (code && (await ctx.db.$count(invites, isOpenGroupInvite(code, now)))) return code;
  if (code && (await ctx.db.$count(signUpInvites, isOpenHostInvite(code, now)))) return code;
  throw inviteRequired('This code is mistyped, expired or used up. Ask for a new one');
}

/** Counted when the account is made, so that a mistyped address costs the code nothing. */
export async function redeemInvite(tx: Db, code: string, signedUpAt: Date): Promise<void> {
  const ofGroup = await tx
    .update(invites)
    .set({ signUps: sql`${placesTaken} + 1` })
    .where(isOpenGroupInvite(code, signedUpAt));
  if (ofGroup.rowCount) return;
  const ofHost = await tx.delete(signUpInvites).where(isOpenHostInvite(code, signedUpAt));
  if (!ofHost.rowCount)
    throw inviteRequired('Your invite was used up or withdrawn. Sign up again with a new one');
}

/** A link with which one person can sign up. */
export async function createSignUpLink({ db, clock, settings }: Context): Promise<string> {
  const code = newCode();
  const expiresAt = new Date(clock.now().getTime() + limits.inviteDefaultDays * DAY);
  await db.insert(signUpInvites).values({ code, expiresAt });
  return `${settings.publicUrl}/${linkPaths.invite}?code=${code}`;
}

/** With no account yet, there is nobody who could invite the first. */
export async function needsFirstInvite({ db, settings }: Context): Promise<boolean> {
  return settings.signUp === 'invite' && (await db.$count(accounts)) === 0;
}
