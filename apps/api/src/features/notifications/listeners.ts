import type { NotificationPayload, NotificationType, ServerFrame } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { isAmong, preparedOnce } from '../../db/prepared';
import {
  blocks,
  conversations,
  devices,
  groups,
  memberships,
  notificationPrefs,
  participants,
} from '../../db/schema';

export type Listener = Awaited<ReturnType<typeof findListeners>>[number];

const listenersIn = preparedOnce((db) =>
  db
    .select({
      conversationId: conversations.id,
      groupName: groups.name,
      userId: devices.userId,
      sessionId: devices.sessionId,
      prefs: notificationPrefs,
      blockedIds: sql<string[] | null>`(
        select json_agg(blocked_id) from ${blocks} where blocker_id = ${devices.userId})`,
    })
    .from(participants)
    .innerJoin(devices, eq(devices.userId, participants.userId))
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, devices.userId))
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, groups.id), eq(memberships.userId, devices.userId)),
    )
    .where(
      and(
        isAmong(participants.conversationId, 'conversationIds'),
        notificationPrefs.enabled,
        sql`${memberships.muted} is not true`,
      ),
    )
    .prepare('listeners_in'),
);

/** Registered devices of the people in these chats who have neither muted them nor opted out. */
export const findListeners = (db: Db, conversationIds: string[]) =>
  listenersIn(db).execute({ conversationIds });

/** For news that belongs to no chat of theirs. */
export const findDevicesOf = (db: Db, userId: string) =>
  db
    .select({ sessionId: devices.sessionId })
    .from(devices)
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, devices.userId))
    .where(and(eq(devices.userId, userId), notificationPrefs.enabled));

/** A null `type` has no switch of its own. */
export function wants(listener: Listener, type: NotificationType | null, actorId: string): boolean {
  if (listener.userId === actorId || listener.blockedIds?.includes(actorId)) return false;
  return type === null || listener.prefs[type];
}

export function deliver(
  ctx: Context,
  listeners: Pick<Listener, 'sessionId'>[],
  notification: NotificationPayload,
) {
  const frame: ServerFrame = { type: 'notification', notification };
  const sessionIds = listeners.map((listener) => listener.sessionId);
  ctx.bus.publish({ kind: 'to-sessions', sessionIds, frames: [JSON.stringify(frame)] });
}
