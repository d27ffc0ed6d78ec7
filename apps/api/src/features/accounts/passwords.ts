import { setTimeout as delay } from 'node:timers/promises';
import { HOUR, passwordProblem } from '@pgc/shared';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import { accounts, passwordResets, pendingSignUps } from '../../db/schema';
import { ApiError, invalid } from '../../platform/errors';
import type { BodyOf } from '../inputs';
import { mailJob, queueMail } from '../mail/send-mail';
import { confirmPassword, findAccount, wrongPassword, type Account } from './account';
import { forgetFailures, lockThrottle } from './email-throttle';
import { neverVerifiedMail, resetMail } from './mails';
import { digest, hashPassword, newToken } from './secrets';
import { endSessions } from './sessions';

export const RESET_LIFETIME_MS = HOUR;
/** Longer than storing and queueing a mail takes, so an unknown address answers no sooner. */
const RESET_ANSWER_MS = 200;

export async function createResetToken(ctx: Context, userId: string): Promise<string> {
  const { token, tokenHash } = newToken();
  await ctx.db.insert(passwordResets).values({ tokenHash, userId, createdAt: ctx.clock.now() });
  return token;
}

export const mailResetLink = mailJob<{ email: string }>('reset-mail', async (ctx, { email }) => {
  const { publicUrl } = ctx.settings;
  const account = await findAccount(ctx.db, email);
  if (account?.disabledAt) return null;
  if (account) return resetMail(publicUrl, email, await createResetToken(ctx, account.userId));
  const isUnverified = await ctx.db.$count(pendingSignUps, eq(pendingSignUps.email, email));
  return isUnverified ? neverVerifiedMail(publicUrl, email) : null;
});

export async function requestReset(ctx: Context, email: string): Promise<void> {
  await ctx.limiter.take('mail', digest(email));
  await Promise.all([queueMail(ctx, mailResetLink, { email }), delay(RESET_ANSWER_MS)]);
}

const deadLink = () =>
  new ApiError(400, 'invalid_link', 'This link has expired or was already used. Ask for a new one');

async function accountToReset(ctx: Context, token: string): Promise<Account> {
  const oldest = new Date(ctx.clock.now().getTime() - RESET_LIFETIME_MS);
  const [account] = await ctx.db
    .select(getTableColumns(accounts))
    .from(passwordResets)
    .innerJoin(accounts, eq(accounts.userId, passwordResets.userId))
    .where(and(eq(passwordResets.tokenHash, digest(token)), gt(passwordResets.createdAt, oldest)));
  if (!account || account.disabledAt) throw deadLink();
  return account;
}

export async function inspectReset(ctx: Context, token: string) {
  const { email } = await accountToReset(ctx, token);
  return { email };
}

interface Replacement {
  password: string;
  exceptSessionId?: string;
  /** Thrown when another change of password came first, which voids this one's proof. */
  ifOvertaken: ApiError;
}

async function replacePassword(ctx: Context, account: Account, replacement: Replacement) {
  const problem = passwordProblem(replacement.password, account.email);
  if (problem) throw invalid(problem, 'password');
  const passwordHash = await hashPassword(replacement.password);
  const { userId } = account;

  await endSessions(ctx, userId, {
    exceptSessionId: replacement.exceptSessionId,
    cause: async (tx) => {
      await forgetFailures(tx, await lockThrottle(tx, account.email, ctx.clock.now()));
      const replaced = await tx
        .update(accounts)
        .set({ passwordHash })
        .where(and(eq(accounts.userId, userId), eq(accounts.passwordHash, account.passwordHash)))
        .returning({ userId: accounts.userId });
      if (replaced.length === 0) throw replacement.ifOvertaken;
      await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
    },
  });
}

export async function confirmReset(ctx: Context, { token, password }: BodyOf<'confirmReset'>) {
  const account = await accountToReset(ctx, token);
  await replacePassword(ctx, account, { password, ifOvertaken: deadLink() });
}

export async function changePassword(ctx: Context, caller: Caller, form: BodyOf<'changePassword'>) {
  const field = 'current_password';
  const account = await confirmPassword(ctx.db, caller.userId, form[field], field);
  await replacePassword(ctx, account, {
    password: form.password,
    exceptSessionId: caller.sessionId,
    ifOvertaken: wrongPassword(field),
  });
}
