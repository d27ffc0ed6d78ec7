import { limits, MINUTE, SECOND } from '@pgc/shared';
import { eq, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { emailThrottles } from '../../db/schema';
import { single } from '../../db/single';
import { ApiError } from '../../platform/errors';
import { digest } from './secrets';

const FAILURES_TO_LOCK = 5;
/** Both how long a failure counts and how long a lock lasts. */
const LOCKOUT_MS = 15 * MINUTE;

type Throttle = typeof emailThrottles.$inferSelect;

/** Holds the address's row until the transaction ends, so parallel attempts take turns. */
export async function lockThrottle(tx: Db, email: string, now: Date): Promise<Throttle> {
  return single(
    await tx
      .insert(emailThrottles)
      .values({ emailHash: digest(email), touchedAt: now })
      .onConflictDoUpdate({ target: emailThrottles.emailHash, set: { touchedAt: now } })
      .returning(),
  );
}

async function update(tx: Db, throttle: Throttle, change: Partial<Throttle>) {
  await tx
    .update(emailThrottles)
    .set(change)
    .where(eq(emailThrottles.emailHash, throttle.emailHash));
}

/** The refusal to give while the address is locked. */
export function lockoutOf(throttle: Throttle, now: Date): ApiError | null {
  const waitMs = (throttle.lockedUntil?.getTime() ?? 0) - now.getTime();
  if (waitMs <= 0) return null;
  const message = `Too many failed sign-ins, so this account is locked. Try again in ${Math.ceil(waitMs / MINUTE)} min, or reset your password`;
  return new ApiError(423, 'locked', message, { retry_after_ms: waitMs });
}

/** Resolves to the lockout, if this failure brings one about. */
export async function countFailure(tx: Db, throttle: Throttle, now: Date) {
  const time = now.getTime();
  const failures = [...throttle.failures.filter((failedAt) => failedAt > time - LOCKOUT_MS), time];
  const lockedUntil = failures.length >= FAILURES_TO_LOCK ? new Date(time + LOCKOUT_MS) : null;
  await update(tx, throttle, { failures, lockedUntil });
  return lockoutOf({ ...throttle, lockedUntil }, now);
}

export const forgetFailures = (tx: Db, throttle: Throttle) =>
  update(tx, throttle, { failures: [], lockedUntil: null });

export const startCooldown = (tx: Db, throttle: Throttle, now: Date) =>
  update(tx, throttle, { verificationSentAt: now });

export function refuseDuringCooldown(throttle: Throttle, now: Date): void {
  const sentAt = throttle.verificationSentAt?.getTime() ?? 0;
  const waitMs = sentAt + limits.resendCooldownMs - now.getTime();
  if (waitMs <= 0) return;
  const message = `Wait ${Math.ceil(waitMs / SECOND)} s before asking for another link`;
  throw new ApiError(429, 'cooldown', message, { retry_after_ms: waitMs });
}

export async function deleteIdleThrottles(db: Db, now: Date) {
  const idleSince = new Date(now.getTime() - LOCKOUT_MS);
  await db.delete(emailThrottles).where(lt(emailThrottles.touchedAt, idleSince));
}
