import { DAY, limits, PRODUCT_NAME, type NotificationPayload } from '@pgc/shared';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { insertMissingJobs } from '../../db/job-store';
import { preparedOnce, prepareSql } from '../../db/prepared';
import { accounts, notificationPrefs, unreadMailStates as states } from '../../db/schema';
import { single } from '../../db/single';
import type { Mail } from '../../platform/mail/mailer';
import { batched } from '../batched';
import { enqueue, type Job } from '../job';
import { findUnread } from './unread';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** How many times within its wait a notification that is not yet due is looked at again. */
const CHECKS_PER_WAIT = 10;
const RETURNS_PAUSE_MS = 100;

function composeMail(publicUrl: string, to: string, count: number, token: string): Mail {
  const amount = count < limits.unreadCount ? count : `${limits.unreadCount} or more`;
  const news = `You have ${amount} unread ${count === 1 ? 'notification' : 'notifications'}`;
  const link = `${publicUrl}/`;
  const unsubscribeUrl = `${publicUrl}${UNSUBSCRIBE_PATH}?token=${token}`;
  const paragraphs = [
    `${news} in ${PRODUCT_NAME}. Open the app, or go to:`,
    link,
    'While you are away, you get at most one of these a day. To unsubscribe:',
    unsubscribeUrl,
  ];
  return {
    to,
    subject: `${news} - ${PRODUCT_NAME}`,
    text: `${paragraphs.join('\n\n')}\n`,
    link,
    unsubscribeUrl,
  };
}

const recipientById = preparedOnce((db) =>
  db
    .select({
      email: accounts.email,
      reachedThrough: states.reachedThrough,
      mailedAt: states.mailedAt,
    })
    .from(accounts)
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, accounts.userId))
    .leftJoin(states, eq(states.userId, accounts.userId))
    .where(
      and(
        eq(accounts.userId, sql.placeholder('userId')),
        notificationPrefs.unreadMail,
        isNull(accounts.disabledAt),
        isNull(accounts.deletionRequestedAt),
      ),
    )
    .prepare('unread_mail_recipient'),
);

async function unsubscribeTokenOf(db: Db, userId: string): Promise<string> {
  await db.insert(states).values({ userId }).onConflictDoNothing();
  return single(await db.select().from(states).where(eq(states.userId, userId))).unsubscribeToken;
}

export async function findSubscriber(db: Db, token: string): Promise<string | undefined> {
  const [state] = await db.select().from(states).where(eq(states.unsubscribeToken, token));
  return state?.userId;
}

/** Decides from how things stand when it runs. Its key and its payload are the person's id. */
export const mailUnread: Job<string> = {
  name: 'unread-mail',
  concurrency: 2,
  async run(ctx, userId) {
    const { db, settings } = ctx;
    const now = ctx.clock.now();
    const [recipient] = await recipientById(db).execute({ userId });
    if (!recipient || settings.unreadMailMs === 0) return;

    const { email, reachedThrough, mailedAt } = recipient;
    const isUnreached = ({ created_at }: NotificationPayload) =>
      !reachedThrough || new Date(created_at) > reachedThrough;
    const checkAgainAt = (time: number) =>
      enqueue(ctx, mailUnread, userId, { key: userId, runAt: new Date(time) });

    const unread = await findUnread(ctx, userId, now);
    if (!unread.items.some(isUnreached)) return;
    const heldUntil = mailedAt ? mailedAt.getTime() + DAY : 0;
    if (now.getTime() < heldUntil) return checkAgainAt(heldUntil);
    const overdue = await findUnread(ctx, userId, new Date(now.getTime() - settings.unreadMailMs));
    if (!overdue.items.some(isUnreached))
      return checkAgainAt(now.getTime() + settings.unreadMailMs / CHECKS_PER_WAIT);

    const token = await unsubscribeTokenOf(db, userId);
    await ctx.mailer.send(composeMail(settings.publicUrl, email, unread.count, token));
    await db
      .update(states)
      .set({
        mailedAt: now,
        reachedThrough: sql`greatest(${states.reachedThrough}, ${now.toISOString()})`,
      })
      .where(eq(states.userId, userId));
  },
};

/**
 * `people` is a query of those who may have something new to read, given the placeholder `ids`. The
 * function that this returns has their mail checked after the wait.
 */
export function unreadMailScheduler(name: string, people: SQL) {
  const insert = prepareSql(name, insertMissingJobs(mailUnread.name, people));
  return async ({ db, clock, settings }: Context, ids: string[]) => {
    if (settings.unreadMailMs === 0) return;
    const createdAt = clock.now();
    const runAt = new Date(createdAt.getTime() + settings.unreadMailMs);
    await insert(db, { ids, runAt, createdAt });
  };
}

const recordReturns = batched<{ userId: string; at: Date }>(
  RETURNS_PAUSE_MS,
  async (ctx, visits) => {
    const { rows } = await ctx.db.execute<{ user_id: string }>(sql`
    update ${states} set mailed_at = null, reached_through = greatest(reached_through, visit.at)
    from jsonb_to_recordset(${JSON.stringify(visits)}::text::jsonb) as visit("userId" uuid, at timestamptz)
    where user_id = "userId" and mailed_at <= visit.at
    returning user_id`);
    // Their job may be waiting for the day to pass.
    for (const { user_id } of rows) await enqueue(ctx, mailUnread, user_id, { key: user_id });
  },
);

/** The person has opened the app or read a chat, so what they miss from now on may be mailed. */
export const recordReturn = (ctx: Context, userId: string) =>
  recordReturns(ctx, { userId, at: ctx.clock.now() });
