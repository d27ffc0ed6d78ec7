// What whoever runs the server can do to an account, through the commands.
import { linkPaths, standardEmail } from '@pgc/shared';
import { desc, eq, isNull, not, sum } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts, files, passwordResets, pendingSignUps, users } from '../../db/schema';
import { SetupError } from '../../platform/settings/setup-error';
import { findAccount, type Account } from './account';
import { graceCutoff } from './deletion';
import { lockThrottle } from './email-throttle';
import { eraseAccounts } from './erasure';
import { createResetToken } from './passwords';
import { isProbe } from './probe-account';
import { hashPassword, newToken } from './secrets';
import { endSessions } from './sessions';
import { createAccount } from './sign-up';

export interface AccountSummary {
  email: string;
  name: string;
  state: 'active' | 'disabled' | 'deleting' | 'unverified';
  lastActiveAt: Date | null;
  bytes: number;
}

const noAccount = (email: string) =>
  new SetupError(`There is no account for ${email}. "accounts" lists them.`);

function stateOf({ deletionRequestedAt, disabledAt }: Account): AccountSummary['state'] {
  if (deletionRequestedAt) return 'deleting';
  return disabledAt ? 'disabled' : 'active';
}

/** Sign-ups that are not verified yet come last. */
export async function listAccounts({ db }: Context): Promise<AccountSummary[]> {
  const stored = db
    .select({ userId: files.uploaderId, bytes: sum(files.size).as('bytes') })
    .from(files)
    .groupBy(files.uploaderId)
    .as('stored');
  const verified = await db
    .select({ account: accounts, name: users.displayName, bytes: stored.bytes })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.userId))
    .leftJoin(stored, eq(stored.userId, accounts.userId))
    .where(not(isProbe))
    .orderBy(accounts.email);
  const unverified = await db
    .selectDistinctOn([pendingSignUps.email], {
      email: pendingSignUps.email,
      name: pendingSignUps.displayName,
    })
    .from(pendingSignUps)
    .leftJoin(accounts, eq(accounts.email, pendingSignUps.email))
    .where(isNull(accounts.userId))
    .orderBy(pendingSignUps.email, desc(pendingSignUps.createdAt));

  return [
    ...verified.map(({ account, name, bytes }) => ({
      email: account.email,
      name,
      state: stateOf(account),
      lastActiveAt: account.lastActiveAt,
      bytes: Number(bytes),
    })),
    ...unverified.map((signUp) => ({
      ...signUp,
      state: 'unverified' as const,
      lastActiveAt: null,
      bytes: 0,
    })),
  ];
}

export async function describeAccount(ctx: Context, typed: string): Promise<AccountSummary> {
  const summary = (await listAccounts(ctx)).find(({ email }) => email === standardEmail(typed));
  if (!summary) throw noAccount(typed);
  return summary;
}

function lockOut(ctx: Context, { userId, email }: Account, changes: Partial<Account> = {}) {
  const now = ctx.clock.now();
  return endSessions(ctx, userId, {
    async cause(tx) {
      // A sign-in holds this too, so none can slip in between.
      await lockThrottle(tx, email, now);
      await tx
        .update(accounts)
        .set({ ...changes, disabledAt: now })
        .where(eq(accounts.userId, userId));
      await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
    },
  });
}

export async function setDisabled(ctx: Context, typed: string, isDisabled: boolean): Promise<void> {
  const { email } = await describeAccount(ctx, typed);
  const account = await findAccount(ctx.db, email);
  if (!account)
    throw new SetupError(
      `${email} is only an unverified sign-up. "delete" removes it, and "reset-link" lets it in.`,
    );
  if (isDisabled) await lockOut(ctx, account);
  else
    await ctx.db
      .update(accounts)
      .set({ disabledAt: null })
      .where(eq(accounts.userId, account.userId));
}

/** It ends the grace period, so the recurring job finishes an erasure that is cut short. */
export async function deleteAccountNow(ctx: Context, email: string): Promise<void> {
  await ctx.db.delete(pendingSignUps).where(eq(pendingSignUps.email, email));
  const account = await findAccount(ctx.db, email);
  if (!account) return;
  await lockOut(ctx, account, { deletionRequestedAt: graceCutoff(ctx.clock.now()) });
  await eraseAccounts.run(ctx);
}

/** The host vouches for the address. Anyone could have chosen the password, so that is not kept. */
async function verifyByHost(ctx: Context, email: string): Promise<string> {
  const [signUp] = await ctx.db
    .select()
    .from(pendingSignUps)
    .where(eq(pendingSignUps.email, email))
    .orderBy(desc(pendingSignUps.createdAt))
    .limit(1);
  if (!signUp) throw noAccount(email);
  const details = { ...signUp, passwordHash: await hashPassword(newToken().token) };
  // The invite is used up if it still can be, and the host's word stands in for it if not.
  return createAccount(ctx, details).catch(() =>
    createAccount(ctx, { ...details, inviteCode: null }),
  );
}

export async function createResetLink(ctx: Context, typed: string): Promise<string> {
  const email = standardEmail(typed);
  const account = await findAccount(ctx.db, email);
  if (account?.disabledAt) throw new SetupError(`${email} is disabled. Run "enable" first.`);
  const token = await createResetToken(ctx, account?.userId ?? (await verifyByHost(ctx, email)));
  return `${ctx.settings.publicUrl}/${linkPaths.reset}?token=${token}`;
}
