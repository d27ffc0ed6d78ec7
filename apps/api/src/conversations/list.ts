import { limits, type Conversation, type Page } from '@pgc/shared';
import { and, desc, eq, gt, ne, not, sql, type SQL } from 'drizzle-orm';
import { hasNotBlocked } from '../access/people';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { keyset } from '../db/paging';
import {
  conversations,
  groups,
  memberships,
  messages,
  participants,
  readMarkers,
  users,
} from '../db/schema';
import { notFound } from '../errors';
import { messageJson, toMessage, type MessageJson } from '../messages/message-json';
import { groupLabelColumns, personColumns, toGroupLabel, toPerson } from '../people/person';

/** One statement, so that each count and last message agrees with its conversation's stamp. */
async function readConversations(
  db: Db,
  userId: string,
  which: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const mine = db
    .select({ id: participants.conversationId })
    .from(participants)
    .where(and(eq(participants.userId, userId), which))
    .orderBy(participants.conversationId)
    .limit(limit)
    .as('mine');
  const readSeq = sql`coalesce(${readMarkers.seq}, 0)`;
  const newest = (value: SQL, count: number, condition?: SQL) =>
    db
      .select({ value })
      .from(messages)
      .where(and(eq(messages.conversationId, conversations.id), condition))
      .orderBy(desc(messages.seq))
      .limit(count);
  const isUnread = and(
    gt(messages.seq, readSeq),
    not(messages.deleted),
    ne(messages.senderId, userId),
    hasNotBlocked(userId, messages.senderId),
  );
  const unread = newest(sql`1`, limits.unreadCount, isUnread);
  const peerId = sql`coalesce(nullif(${conversations.userA}, ${userId}), ${conversations.userB})`;

  const rows = await db
    .select({
      id: conversations.id,
      stamp: conversations.stamp,
      createdAt: conversations.createdAt,
      group: groupLabelColumns,
      role: memberships.role,
      peer: personColumns,
      readSeq: readSeq.mapWith(Number),
      unreadCount: sql`(select count(*) from ${unread} unread)`.mapWith(Number),
      last: sql<MessageJson | null>`${newest(sql`${messageJson}`, 1)}`,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.id))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, userId)))
    .leftJoin(users, eq(users.id, peerId))
    .leftJoin(
      readMarkers,
      and(eq(readMarkers.conversationId, conversations.id), eq(readMarkers.userId, userId)),
    )
    .orderBy(conversations.id);

  return rows.map(({ group, role, peer, last, ...row }) => ({
    id: row.id,
    kind: group ? 'group' : 'direct',
    group: group && role && { ...toGroupLabel(group), role },
    peer: peer && toPerson(peer),
    stamp: row.stamp,
    read_seq: row.readSeq,
    unread_count: row.unreadCount,
    last_message: last && toMessage(last),
    created_at: row.createdAt.toISOString(),
  }));
}

export async function listConversations(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const paging = keyset([participants.conversationId], 'asc', cursor);
  const found = await readConversations(db, userId, paging.where, paging.limit);
  return paging.page(found, ({ id }) => [id]);
}

export async function getConversation({ db }: Context, userId: string, conversationId: string) {
  const which = eq(participants.conversationId, conversationId);
  const [conversation] = await readConversations(db, userId, which, 1);
  if (!conversation) throw notFound('chat');
  return conversation;
}
