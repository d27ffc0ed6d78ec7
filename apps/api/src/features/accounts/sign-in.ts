import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import type { BodyOf } from '../inputs';
import { getMe } from '../people/me';
import { findAccount } from './account';
import { awaitsErasure } from './deletion';
import { countFailure, forgetFailures, lockThrottle, lockoutOf } from './email-throttle';
import { findByPassword } from './secrets';
import { startSession } from './sessions';
import { findSignUp } from './sign-up';

export async function signIn(ctx: Context, credentials: BodyOf<'signIn'>) {
  const known = await findAccount(ctx.db, credentials.email);
  const match = await (known
    ? findByPassword([known], credentials.password)
    : findSignUp(ctx.db, credentials));

  // Guesses are hashed in parallel but validated one at a time, so none gets past the fifth failure.
  const session = await ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const throttle = await lockThrottle(tx, credentials.email, now);
    const lockout = lockoutOf(throttle, now);
    if (lockout) throw lockout;
    // Read again: the password may have been changed while this one was being hashed.
    const account = await findAccount(tx, credentials.email);
    if (match && !account)
      throw new ApiError(403, 'unverified', 'Verify your email first, with the link we sent you');
    if (!account || account.passwordHash !== match?.passwordHash || awaitsErasure(account, now)) {
      // Returned and not thrown, so that the count is committed.
      return (
        (await countFailure(tx, throttle, now)) ??
        new ApiError(401, 'wrong_credentials', 'Wrong email or password')
      );
    }
    if (account.disabledAt)
      throw new ApiError(
        403,
        'disabled',
        'This account has been disabled. Ask whoever runs this server',
      );
    await forgetFailures(tx, throttle);
    await tx
      .update(accounts)
      .set({ deletionRequestedAt: null })
      .where(eq(accounts.userId, account.userId));
    return { account, token: await startSession(tx, account.userId, now) };
  });
  if (session instanceof ApiError) throw session;

  return {
    token: session.token,
    user: await getMe(ctx, session.account.userId),
    deletion_cancelled: session.account.deletionRequestedAt !== null,
  };
}
