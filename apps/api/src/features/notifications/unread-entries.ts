import { limits, requestAnswers, type NotificationPayload } from '@pgc/shared';
import { and, desc, eq, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { fixedLimit, isAmong, preparedOnce } from '../../db/prepared';
import { activity, messages, notificationPrefs, readMarkers } from '../../db/schema';
import {
  isUnseen,
  isVisible,
  selectActivity,
  targetOf,
  type ActivityRow,
} from '../activity/entries';
import { excerpt } from '../activity/excerpt';
import { announceToUsers } from '../changes/record';
import type { BodyOf } from '../inputs';
import { entryNotifies } from './rule';

/** A reply to a message is notified as the message that it is. */
const isUnreadMention = and(
  eq(activity.kind, 'mention'),
  gt(messages.seq, sql`coalesce(${readMarkers.seq}, 0)`),
);

const selectUnread = (db: Db, which: SQL | undefined) =>
  selectActivity(db)
    .innerJoin(notificationPrefs, eq(notificationPrefs.userId, activity.userId))
    .leftJoin(
      readMarkers,
      and(
        eq(readMarkers.conversationId, messages.conversationId),
        eq(readMarkers.userId, activity.userId),
      ),
    )
    .where(
      and(
        which,
        isUnseen,
        or(isNull(activity.messageId), isUnreadMention),
        isVisible(sql.placeholder('now')),
        entryNotifies,
      ),
    );

/** One person's Activity entries that notify, made up to the time `until`. */
export const unreadEntriesOf = preparedOnce((db) =>
  selectUnread(
    db,
    and(
      eq(activity.userId, sql.placeholder('userId')),
      lte(activity.createdAt, sql.placeholder('until')),
    ),
  )
    .orderBy(desc(activity.createdAt))
    .limit(fixedLimit(limits.pageSize))
    .prepare('unread_entries_of'),
);

export const unreadEntriesAmong = preparedOnce((db) =>
  selectUnread(db, isAmong(activity.id, 'ids'))
    .orderBy(activity.createdAt, messages.seq)
    .prepare('unread_entries_among'),
);

function describePost({ postKind, text, photoCount }: ActivityRow): string {
  // A notification can outlast a story, so it does not quote one.
  if (postKind === 'story') return 'added a story';
  if (text) return `posted: ${excerpt(text)}`;
  return photoCount === 1 ? 'posted a photo' : `posted ${photoCount} photos`;
}

/** Empty for an entry about a message. A notification about a new item bears that item's id. */
export function describeEntry(row: ActivityRow): NotificationPayload[] {
  const { entry, actor, group } = row;
  const text = excerpt(row.text);
  const saying = (body: string, id?: string | null) => [
    {
      id: id ?? entry.id,
      title: group?.name ?? '',
      body,
      target: targetOf(row),
      created_at: entry.createdAt.toISOString(),
    },
  ];
  const name = actor.displayName;

  switch (entry.kind) {
    case 'post':
      return saying(`${name} ${describePost(row)}`, entry.postId);
    case 'post_reply':
      return saying(`${name} replied to your moment: ${text}`, entry.replyId);
    case 'like':
      return saying(`${name} liked your moment`);
    case 'plan':
      return saying(`${name} added a plan: ${text}`, entry.planId);
    case 'plan_changed':
      return saying(`${name} changed a plan: ${text}`, entry.planId);
    case 'poll':
      return saying(`${name} added a poll: ${text}`, entry.pollId);
    case 'join_request':
      return saying(`${name} asked to join`);
    case 'request_approved':
    case 'request_denied':
      return saying(requestAnswers[entry.kind]);
    case 'mention':
    case 'message_reply':
      return [];
  }
}

type Subject = BodyOf<'markNotificationsRead'>;

/** A group's feed shows its posts, but not who liked or answered them. */
function isShownBy({ kind, id }: Subject) {
  const inGroup = (...kinds: ActivityRow['entry']['kind'][]) =>
    and(eq(activity.groupId, id), inArray(activity.kind, kinds));
  return {
    post: or(eq(activity.postId, id), inGroup('post')),
    plan: or(eq(activity.planId, id), inGroup('plan', 'plan_changed')),
    poll: or(eq(activity.pollId, id), inGroup('poll')),
    join_requests: inGroup('join_request'),
    group: inGroup('request_approved', 'request_denied'),
  }[kind];
}

export async function markEntriesRead(ctx: Context, userId: string, subject: Subject) {
  const unread = and(eq(activity.userId, userId), isUnseen, isShownBy(subject));
  // Most visits to a screen find nothing new, and should write nothing.
  if ((await ctx.db.$count(activity, unread)) === 0) return;
  await announceToUsers(ctx, [userId], { topics: ['activity'] }, (tx) =>
    tx.update(activity).set({ seen: true }).where(unread),
  );
}
