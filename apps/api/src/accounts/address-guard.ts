import { limits, MINUTE, SECOND } from '@pgc/shared';
import { eq, lt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { addressGuards } from '../db/schema';
import { single } from '../db/single';
import { ApiError } from '../errors';
import { digest } from './secrets';

const FAILURES_TO_LOCK = 5;
/** Both how long a failure counts and how long a lock lasts. */
const LOCKOUT_MS = 15 * MINUTE;

type Guard = typeof addressGuards.$inferSelect;

/** Holds the address's row until the transaction ends, so parallel attempts take turns. */
export async function holdAddress(tx: Db, email: string, now: Date): Promise<Guard> {
  return single(
    await tx
      .insert(addressGuards)
      .values({ emailHash: digest(email), touchedAt: now })
      .onConflictDoUpdate({ target: addressGuards.emailHash, set: { touchedAt: now } })
      .returning(),
  );
}

async function update(tx: Db, guard: Guard, change: Partial<Guard>) {
  await tx.update(addressGuards).set(change).where(eq(addressGuards.emailHash, guard.emailHash));
}

export function refuseWhileLocked(guard: Guard, now: Date): void {
  const waitMs = (guard.lockedUntil?.getTime() ?? 0) - now.getTime();
  if (waitMs <= 0) return;
  const message = `Too many failed sign-ins. Try again in ${Math.ceil(waitMs / MINUTE)} min, or reset your password`;
  throw new ApiError(423, 'locked', message, { retry_after_ms: waitMs });
}

export function countFailure(tx: Db, guard: Guard, now: Date) {
  const time = now.getTime();
  const failures = [...guard.failures.filter((failedAt) => failedAt > time - LOCKOUT_MS), time];
  const lockedUntil = failures.length >= FAILURES_TO_LOCK ? new Date(time + LOCKOUT_MS) : null;
  return update(tx, guard, { failures, lockedUntil });
}

export const forgetFailures = (tx: Db, guard: Guard) =>
  update(tx, guard, { failures: [], lockedUntil: null });

export const startCooldown = (tx: Db, guard: Guard, now: Date) =>
  update(tx, guard, { verificationSentAt: now });

export function refuseDuringCooldown(guard: Guard, now: Date): void {
  const sentAt = guard.verificationSentAt?.getTime() ?? 0;
  const waitMs = sentAt + limits.resendCooldownMs - now.getTime();
  if (waitMs <= 0) return;
  const message = `Wait ${Math.ceil(waitMs / SECOND)} s before asking for another link`;
  throw new ApiError(429, 'cooldown', message, { retry_after_ms: waitMs });
}

export async function deleteIdleGuards(db: Db, now: Date) {
  const idleSince = new Date(now.getTime() - LOCKOUT_MS);
  await db.delete(addressGuards).where(lt(addressGuards.touchedAt, idleSince));
}
