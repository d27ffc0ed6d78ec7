import type { NotificationPrefs } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { isActive, membershipOf, requireMember } from '../../access/groups';
import type { Caller, Context } from '../../context';
import { devices, memberships, notificationPrefs, sessions } from '../../db/schema';
import { single } from '../../db/single';
import { announceToUsers } from '../changes/record';
import type { BodyOf } from '../inputs';

export async function getPreferences(
  { db, settings }: Context,
  callerId: string,
): Promise<NotificationPrefs> {
  const { userId, unreadMail, ...switches } = single(
    await db.select().from(notificationPrefs).where(eq(notificationPrefs.userId, callerId)),
  );
  const muted = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isActive, memberships.muted));
  return {
    ...switches,
    unread_mail: unreadMail,
    unread_mail_offered: settings.unreadMailMs > 0 && settings.smtpUrl !== undefined,
    muted_group_ids: muted.map(({ groupId }) => groupId),
  };
}

async function publishPreferences(ctx: Context, callerId: string) {
  await announceToUsers(ctx, [callerId], { topics: ['me'] });
  return getPreferences(ctx, callerId);
}

export async function updatePreferences(
  ctx: Context,
  callerId: string,
  form: BodyOf<'updateNotificationPrefs'>,
) {
  const { unread_mail: unreadMail, ...switches } = form;
  if (Object.keys(form).length > 0)
    await ctx.db
      .update(notificationPrefs)
      .set({ ...switches, unreadMail })
      .where(eq(notificationPrefs.userId, callerId));
  return publishPreferences(ctx, callerId);
}

export async function muteGroup(ctx: Context, callerId: string, groupId: string, muted: boolean) {
  await requireMember(ctx.db, callerId, groupId);
  await ctx.db.update(memberships).set({ muted }).where(membershipOf(callerId, groupId));
  return publishPreferences(ctx, callerId);
}

export function registerDevice(ctx: Context, caller: Caller, form: BodyOf<'registerDevice'>) {
  const device = {
    pushToken: form.push_token,
    platform: form.platform,
    sendsReceipts: form.sends_receipts ?? false,
  };
  return ctx.db.transaction(async (tx) => {
    // A sign-out may overtake the registration that the app repeats at each launch.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, caller.sessionId))
      .for('key share');
    if (!session) return;
    await tx
      .insert(devices)
      .values({ ...caller, ...device })
      .onConflictDoUpdate({ target: devices.sessionId, set: device });
  });
}

export async function unregisterDevice({ db }: Context, { sessionId }: Caller): Promise<void> {
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
}
