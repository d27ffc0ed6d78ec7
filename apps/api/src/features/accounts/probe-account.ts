// `check` opens a socket and uploads as a member would, so the server needs no route for it. This
// account lasts those few seconds. It has no password, and belongs to no group.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts, files, users } from '../../db/schema';
import { enqueue, type Job } from '../job';
import { releaseFiles } from '../media/sweep';
import { startSession } from './sessions';

const LIFETIME_MS = 10 * MINUTE;

export const isProbe = eq(accounts.passwordHash, '');

export function createProbeAccount(ctx: Context) {
  const userId = randomUUID();
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    await tx.insert(users).values({ id: userId, displayName: 'Server check', createdAt: now });
    // Not an email address, so no form can name it.
    await tx
      .insert(accounts)
      .values({ userId, email: userId, passwordHash: '', birthDate: '1970-01-01' });
    const runAt = new Date(now.getTime() + LIFETIME_MS);
    await enqueue(ctx, expireProbeAccount, { userId }, { runAt, tx });
    return { userId, token: await startSession(tx, userId, now) };
  });
}

export async function deleteProbeAccount(ctx: Context, userId: string): Promise<void> {
  const uploads = await ctx.db
    .select({ id: files.id })
    .from(files)
    .where(eq(files.uploaderId, userId));
  await releaseFiles(
    ctx,
    uploads.map(({ id }) => id),
  );
  await ctx.db.transaction(async (tx) => {
    await tx.delete(accounts).where(and(eq(accounts.userId, userId), isProbe));
    await tx.delete(users).where(eq(users.id, userId));
  });
}

/** In case the check is interrupted. */
export const expireProbeAccount: Job<{ userId: string }> = {
  name: 'expire-probe-account',
  run: (ctx, { userId }) => deleteProbeAccount(ctx, userId),
};
