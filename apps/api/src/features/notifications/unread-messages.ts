import { describeFiles, limits, type Attachment, type NotificationPayload } from '@pgc/shared';
import { and, desc, eq, gt, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { fixedLimit, isAmong, opaque, preparedOnce } from '../../db/prepared';
import {
  conversations,
  devices,
  files,
  groups,
  memberships,
  messageAttachments,
  messages,
  notificationCursors as cursors,
  notificationPrefs as prefs,
  participants,
  readMarkers,
  users,
} from '../../db/schema';
import { excerpt } from '../activity/excerpt';
import { mentionsRecipient, messageNotifies } from './rule';

interface Scope {
  readers: SQL | undefined;
  /** Messages up to this place are left out, like those that were read. */
  after: typeof cursors.stamp | typeof cursors.startSeq;
  which: SQL | undefined;
  countLimit: number;
}

/** For each reader and chat, the latest unread message that notifies, and how many do. */
function selectUnread(db: Db, { readers, after, which, countLimit }: Scope) {
  const start = sql`greatest(${readMarkers.seq}, ${after}, 0)`;
  const newest = db
    .select({ id: messages.id, seq: messages.seq, createdAt: messages.createdAt })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversations.id),
        gt(messages.seq, start),
        messageNotifies,
        which,
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(fixedLimit(countLimit))
    .as('newest');
  const unread = db
    .select({
      messageId: sql<string>`(array_agg(newest.id order by newest.seq desc))[1]`.as('latest_id'),
      latestAt: sql`max(newest.created_at)`.as('latest_at'),
      count: sql<number>`count(*)::int`.as('unread_count'),
    })
    .from(newest)
    .as('unread');

  return (
    db
      .select({ userId: prefs.userId, messageId: unread.messageId, count: unread.count })
      .from(participants)
      .innerJoin(conversations, eq(conversations.id, participants.conversationId))
      .innerJoin(prefs, eq(prefs.userId, participants.userId))
      .leftJoin(
        memberships,
        and(eq(memberships.groupId, conversations.groupId), eq(memberships.userId, prefs.userId)),
      )
      .leftJoin(
        readMarkers,
        and(eq(readMarkers.conversationId, conversations.id), eq(readMarkers.userId, prefs.userId)),
      )
      .leftJoin(cursors, eq(cursors.conversationId, conversations.id))
      .innerJoinLateral(unread, gt(unread.latestAt, sql.placeholder('oldest')))
      // With Messages off, Activity finds the mentions, and no chat need be searched for them.
      .where(and(readers, prefs.messages, gt(conversations.stamp, start)))
      .orderBy(desc(unread.latestAt))
  );
}

/** One person's chats, as they stood at the time `until`. */
export const unreadChatsOf = preparedOnce((db) =>
  selectUnread(db, {
    readers: eq(participants.userId, sql.placeholder('userId')),
    after: cursors.startSeq,
    which: lte(messages.createdAt, sql.placeholder('until')),
    countLimit: limits.unreadCount,
  })
    .limit(fixedLimit(limits.pageSize))
    .prepare('unread_chats_of'),
);

// Given both ends of a range, PostgreSQL expects a row or two, and would sort the whole burst for
// each reader. `+ 0` hides this end, so that it reads from the newest message and stops.
const isWithinStamp = sql`${messages.seq} + 0 <= (${opaque('stamps', 'bigint[]')})[
  array_position(${opaque('chatIds', 'uuid[]')}, ${conversations.id})]`;

/**
 * What lies between these chats' cursors and their `stamps`, for the people who have a device.
 * Mentions are left to their Activity entries, so that a burst cannot hide one.
 */
export const undispatchedMessages = preparedOnce((db) =>
  selectUnread(db, {
    readers: and(
      isAmong(participants.conversationId, 'chatIds'),
      sql`exists (select from ${devices} where ${devices.userId} = ${participants.userId})`,
    ),
    after: cursors.stamp,
    which: and(isWithinStamp, not(mentionsRecipient)),
    countLimit: 1,
  }).prepare('undispatched_messages'),
);

const messagesByIds = preparedOnce((db) =>
  db
    .select({
      message: messages,
      senderName: users.displayName,
      group: { id: groups.id, name: groups.name },
      attachments: sql<Pick<Attachment, 'kind' | 'name'>[] | null>`(
        select json_agg(json_build_object('kind', file.kind, 'name', file.name))
        from ${messageAttachments} part join ${files} file on file.id = part.file_id
        where part.message_id = ${messages.id})`,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .where(and(isAmong(messages.id, 'ids'), not(messages.deleted)))
    .orderBy(messages.seq)
    .prepare('messages_to_notify'),
);

/** In the order of their chats. One that has just been deleted is left out. */
export async function describeMessages(db: Db, ids: string[]) {
  const rows = ids.length > 0 ? await messagesByIds(db).execute({ ids: [...new Set(ids)] }) : [];
  return rows.map(({ message, senderName, group, attachments }) => {
    const summary = excerpt(message.body) || describeFiles(attachments ?? []);
    return {
      id: message.id,
      title: group?.name ?? senderName,
      body: group ? `${senderName}: ${summary}` : summary,
      target: {
        kind: 'message' as const,
        conversation_id: message.conversationId,
        group_id: group?.id ?? null,
        seq: message.seq,
      },
      created_at: message.createdAt.toISOString(),
    } satisfies NotificationPayload;
  });
}

type MessageNotification = Awaited<ReturnType<typeof describeMessages>>[number];

export const asMention = (notification: MessageNotification) => ({
  ...notification,
  target: { ...notification.target, mention: true },
});
