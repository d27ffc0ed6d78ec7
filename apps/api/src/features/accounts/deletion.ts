import { DAY, limits } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts } from '../../db/schema';
import { confirmPassword, type Account } from './account';
import { endSessions } from './sessions';

/** A deletion requested at or before this time can no longer be cancelled. */
export const graceCutoff = (now: Date) => new Date(now.getTime() - limits.deletionGraceDays * DAY);

export const awaitsErasure = ({ deletionRequestedAt }: Account, now: Date) =>
  deletionRequestedAt !== null && deletionRequestedAt <= graceCutoff(now);

export async function requestDeletion(ctx: Context, userId: string, password: string) {
  await confirmPassword(ctx.db, userId, password, 'password');
  await endSessions(ctx, userId, {
    cause: (tx) =>
      tx
        .update(accounts)
        .set({ deletionRequestedAt: ctx.clock.now() })
        .where(eq(accounts.userId, userId)),
  });
}
