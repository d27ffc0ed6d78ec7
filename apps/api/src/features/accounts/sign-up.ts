import { randomUUID } from 'node:crypto';
import { HOUR, isAdult, UNDER_AGE_MESSAGE } from '@pgc/shared';
import { and, desc, eq, gt, max } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { accounts, notificationPrefs, pendingSignUps, users } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import type { BodyOf } from '../inputs';
import { mailJob, queueMail } from '../mail/send-mail';
import { findAccount } from './account';
import { lockThrottle, refuseDuringCooldown, startCooldown } from './email-throttle';
import { alreadyRegisteredMail, verificationMail } from './mails';
import { digest, findByPassword, hashPassword, newToken } from './secrets';
import { redeemInvite, requireInvite } from './sign-up-invites';

const LINK_LIFETIME_MS = 24 * HOUR;
/** Each costs a password hash, so repeated sign-ups must not make a sign-in ever slower. */
const SIGN_UPS_CHECKED = 3;

type Details = Omit<typeof pendingSignUps.$inferSelect, 'tokenHash' | 'createdAt'>;

/** Resolves to the token that verifies these details. */
async function storeSignUp(ctx: Context, details: Details): Promise<string> {
  const { token, tokenHash } = newToken();
  await ctx.db.insert(pendingSignUps).values({ ...details, tokenHash, createdAt: ctx.clock.now() });
  return token;
}

export const mailVerificationLink = mailJob<Details>('verification-mail', async (ctx, details) => {
  // The row is written for a taken address too, for equal work; its token is never sent.
  const token = await storeSignUp(ctx, details);
  const { publicUrl } = ctx.settings;
  return (await findAccount(ctx.db, details.email))
    ? alreadyRegisteredMail(publicUrl, details.email)
    : verificationMail(publicUrl, details.email, token);
});

export async function signUp(ctx: Context, form: BodyOf<'signUp'>): Promise<void> {
  const { email, display_name: displayName, birth_date: birthDate } = form;
  const now = ctx.clock.now();
  if (!isAdult(birthDate, now, form.utc_offset_minutes))
    throw new ApiError(400, 'under_age', UNDER_AGE_MESSAGE, { field: 'birth_date' });
  const inviteCode = await requireInvite(ctx, form.invite_code);
  await ctx.limiter.take('mail', digest(email));
  const passwordHash = await hashPassword(form.password);
  await startCooldown(ctx.db, await lockThrottle(ctx.db, email, now), now);
  const details = { email, passwordHash, displayName, birthDate, inviteCode };
  // So that signing in says "unverified" while the mail still waits.
  await storeSignUp(ctx, details);
  await queueMail(ctx, mailVerificationLink, details);
}

/** The unverified sign-up that was made with this password, even if its link has expired. */
export async function findSignUp(db: Db, credentials: BodyOf<'signIn'>): Promise<Details | null> {
  const { email, passwordHash, displayName, birthDate, inviteCode, createdAt } = pendingSignUps;
  const latest = await db
    .select({ email, passwordHash, displayName, birthDate, inviteCode })
    .from(pendingSignUps)
    .where(eq(email, credentials.email))
    .groupBy(email, passwordHash, displayName, birthDate, inviteCode)
    .orderBy(desc(max(createdAt)))
    .limit(SIGN_UPS_CHECKED);
  return findByPassword(latest, credentials.password);
}

export async function resendVerification(ctx: Context, credentials: BodyOf<'signIn'>) {
  const now = ctx.clock.now();
  await ctx.db.transaction(async (tx) => {
    const throttle = await lockThrottle(tx, credentials.email, now);
    refuseDuringCooldown(throttle, now);
    await startCooldown(tx, throttle, now);
  });
  const details = await findSignUp(ctx.db, credentials);
  if (!details) return;
  const inviteCode = await requireInvite(ctx, details.inviteCode);
  await queueMail(ctx, mailVerificationLink, { ...details, inviteCode });
}

const deadLink = () =>
  new ApiError(
    400,
    'invalid_link',
    'This link has expired or was already used. Sign in to continue or to get a new one',
  );

export async function verifyEmail(ctx: Context, token: string): Promise<void> {
  const now = ctx.clock.now();
  const isFresh = gt(pendingSignUps.createdAt, new Date(now.getTime() - LINK_LIFETIME_MS));
  const [details] = await ctx.db
    .select()
    .from(pendingSignUps)
    .where(and(eq(pendingSignUps.tokenHash, digest(token)), isFresh));
  if (!details) throw deadLink();
  await createAccount(ctx, details);
}

/** Resolves to the new account's id. */
export function createAccount(ctx: Context, details: typeof pendingSignUps.$inferSelect) {
  const now = ctx.clock.now();
  const { email, passwordHash, displayName, birthDate } = details;
  return ctx.db.transaction(async (tx) => {
    await lockThrottle(tx, email, now);
    if (await findAccount(tx, email)) throw deadLink();
    if (details.inviteCode) await redeemInvite(tx, details.inviteCode, details.createdAt);
    const userId = randomUUID();
    await tx.delete(pendingSignUps).where(eq(pendingSignUps.email, email));
    await tx.insert(users).values({ id: userId, displayName, createdAt: now });
    await tx.insert(accounts).values({ userId, email, passwordHash, birthDate });
    await tx.insert(notificationPrefs).values({ userId });
    return userId;
  });
}
