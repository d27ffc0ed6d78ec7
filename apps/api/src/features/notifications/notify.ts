import { inChunks, type NotificationPayload, type ServerFrame } from '@pgc/shared';
import { and, eq, gt, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { fixedLimit, isAmong, preparedOnce, prepareSql } from '../../db/prepared';
import {
  activity,
  conversations,
  devices,
  notificationCursors as cursors,
  participants,
} from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import { isNotWithdrawn, isUnseen } from '../activity/entries';
import { batched } from '../batched';
import { enqueue, type Job } from '../job';
import { asOf } from './rule';
import { describeEntry, unreadEntriesAmong } from './unread-entries';
import { unreadMailScheduler } from './unread-mail';
import { asMention, describeMessages, undispatchedMessages } from './unread-messages';

/** Bounds the job to a few runs a second, at any rate of messages. */
const PAUSE_MS = 250;
const CHATS_PER_QUERY = 50;
/** This query visits each reader, and on the embedded database every send waits for it. */
const EMBEDDED_CHATS_PER_READERS_QUERY = 2;
const ENTRIES_PER_QUERY = 200;

interface Delivery {
  notification: NotificationPayload;
  userIds: string[];
}

const devicesOf = preparedOnce((db) =>
  db
    .select({
      userId: devices.userId,
      sessionId: devices.sessionId,
      sendsReceipts: devices.sendsReceipts,
    })
    .from(devices)
    .where(isAmong(devices.userId, 'userIds'))
    .prepare('devices_of'),
);

async function deliver({ db, bus, settings }: Context, deliveries: Delivery[]) {
  if (deliveries.length === 0) return;
  const everyone = [...new Set(deliveries.flatMap(({ userIds }) => userIds))];
  const byUser = groupBy(
    await devicesOf(db).execute({ userIds: everyone }),
    ({ userId }) => userId,
  );

  for (const { notification, userIds } of deliveries) {
    const audience = userIds.flatMap((userId) => byUser.get(userId) ?? []);
    const frames = [JSON.stringify({ type: 'notification', notification } satisfies ServerFrame)];
    bus.publish({
      kind: 'to-sessions',
      sessionIds: audience.map(({ sessionId }) => sessionId),
      frames,
    });
    const sessionIds = audience.flatMap((device) => (device.sendsReceipts ? [] : device.sessionId));
    if (settings.unreadMailMs > 0 && sessionIds.length > 0)
      bus.publish({
        kind: 'receipts-wanted',
        sessionIds,
        through: Date.parse(notification.created_at),
      });
  }
}

const chatsPastCursor = preparedOnce((db) =>
  db
    .select({ id: conversations.id, stamp: conversations.stamp })
    .from(conversations)
    .leftJoin(cursors, eq(cursors.conversationId, conversations.id))
    .where(gt(conversations.stamp, sql`coalesce(${cursors.stamp}, 0)`))
    .prepare('chats_to_notify'),
);

const advanceCursors = prepareSql(
  'advance_notification_cursors',
  sql`
    insert into ${cursors} (conversation_id, stamp)
    select id, reached.stamp
    from unnest(${sql.placeholder('chatIds')}::uuid[], ${sql.placeholder('stamps')}::bigint[])
      as reached(id, stamp)
    join ${conversations} using (id)
    on conflict (conversation_id) do update set stamp = excluded.stamp`,
);

const scheduleMailOfChats = unreadMailScheduler(
  'schedule_mail_of_chats',
  sql`select user_id from ${participants} where ${isAmong(participants.conversationId, 'ids')}`,
);

type StampedChats = { id: string; stamp: number }[];

const columnsOf = (chats: StampedChats) => ({
  chatIds: chats.map(({ id }) => id),
  stamps: chats.map(({ stamp }) => stamp),
});

async function dispatchMessages(ctx: Context, chats: StampedChats) {
  const { db, clock, settings } = ctx;
  const { chatIds, stamps } = columnsOf(chats);
  const atOnce = settings.databaseUrl ? CHATS_PER_QUERY : EMBEDDED_CHATS_PER_READERS_QUERY;
  const rows = [];
  for (const some of inChunks(chats, atOnce).map(columnsOf))
    rows.push(...(await undispatchedMessages(db).execute({ ...some, ...asOf(clock.now()) })));
  const readers = groupBy(rows, ({ messageId }) => messageId);
  const described = await describeMessages(db, [...readers.keys()]);
  await deliver(
    ctx,
    described.map((notification) => ({
      notification,
      userIds: readers.get(notification.id)?.map(({ userId }) => userId) ?? [],
    })),
  );

  await scheduleMailOfChats(ctx, chatIds);
  await advanceCursors(db, { chatIds, stamps });
}

const undispatchedEntries = preparedOnce((db) =>
  db
    .select({ id: activity.id })
    .from(activity)
    .where(and(isUnseen, not(activity.dispatched), isNotWithdrawn))
    .orderBy(activity.createdAt)
    .limit(fixedLimit(ENTRIES_PER_QUERY))
    .prepare('undispatched_entries'),
);

const scheduleMailOfEntries = unreadMailScheduler(
  'schedule_mail_of_entries',
  sql`select user_id from ${activity} where ${isAmong(activity.id, 'ids')}`,
);

/** In one snapshot, or a like that is withdrawn between the two reads would count as told. */
const readEntries = ({ db, clock }: Context) =>
  db.transaction(
    async (tx) => {
      const ids = (await undispatchedEntries(tx).execute()).map(({ id }) => id);
      return { ids, rows: await unreadEntriesAmong(tx).execute({ ids, ...asOf(clock.now()) }) };
    },
    { isolationLevel: 'repeatable read' },
  );

async function dispatchEntries(ctx: Context) {
  const { db } = ctx;
  const { ids, rows } = await readEntries(ctx);
  const mentions = await describeMessages(
    db,
    rows.flatMap(({ entry }) => entry.messageId ?? []),
  );
  await deliver(
    ctx,
    rows.flatMap((row) => {
      const mention = mentions.find(({ id }) => id === row.entry.messageId);
      const notifications = mention ? [asMention(mention)] : describeEntry(row);
      return notifications.map((notification) => ({ notification, userIds: [row.entry.userId] }));
    }),
  );

  await scheduleMailOfEntries(ctx, ids);
  await db.update(activity).set({ dispatched: true }).where(inArray(activity.id, ids));
  if (ids.length === ENTRIES_PER_QUERY) await queueNotify(ctx);
}

/**
 * Tells devices of whatever has been stored since its last run. It works from each chat's cursor and
 * from Activity, so a send writes nothing for it, and one run makes up for any that was lost.
 */
export const notify: Job = {
  name: 'notify',
  async run(ctx) {
    const chats = await chatsPastCursor(ctx.db).execute();
    // Most runs find no entry, and are spared the transaction.
    if ((await undispatchedEntries(ctx.db).execute()).length > 0) await dispatchEntries(ctx);
    while (chats.length > 0) await dispatchMessages(ctx, chats.splice(0, CHATS_PER_QUERY));
  },
};

export const queueNotify = (ctx: Context): Promise<void> =>
  enqueue(ctx, notify, undefined, { key: 'all' });

/** Call it after committing a message or an Activity entry. */
export const notifySoon = batched(PAUSE_MS, queueNotify);
