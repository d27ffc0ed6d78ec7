import { limits, type Conversation, type Page } from '@pgc/shared';
import { and, desc, eq, gt, ne, not, sql, type SQL } from 'drizzle-orm';
import { hasNotBlocked } from '../../access/people';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { fixedLimit, preparedOnce } from '../../db/prepared';
import {
  conversations,
  groups,
  memberships,
  messages,
  participants,
  readMarkers,
  users,
} from '../../db/schema';
import { notFound } from '../../platform/errors';
import { messageJson, toMessage, type MessageJson } from '../messages/message-json';
import { groupLabelColumns, personColumns, toGroupLabel, toPerson } from '../people/person';

/** One statement, so that each count and last message agrees with its conversation's stamp. */
function selectConversations(db: Db, which: SQL | undefined, limit: number) {
  const userId = sql.placeholder('userId');
  const mine = db
    .select({ id: participants.conversationId })
    .from(participants)
    .where(and(eq(participants.userId, userId), which))
    .orderBy(participants.conversationId)
    .limit(fixedLimit(limit))
    .as('mine');
  const readSeq = sql`coalesce(${readMarkers.seq}, 0)`;
  const newest = (value: SQL, count: number, condition?: SQL) =>
    db
      .select({ value })
      .from(messages)
      .where(and(eq(messages.conversationId, conversations.id), condition))
      .orderBy(desc(messages.seq))
      .limit(fixedLimit(count));
  const isUnread = and(
    gt(messages.seq, readSeq),
    not(messages.deleted),
    ne(messages.senderId, userId),
    hasNotBlocked(userId, messages.senderId),
  );
  const unread = newest(sql`1`, limits.unreadCount, isUnread);
  const peerId = sql`coalesce(nullif(${conversations.userA}, ${userId}), ${conversations.userB})`;

  return db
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
}

type ConversationRow = Awaited<ReturnType<typeof selectConversations>>[number];

const toConversation = ({ group, role, peer, last, ...row }: ConversationRow): Conversation => ({
  id: row.id,
  kind: group ? 'group' : 'direct',
  group: group && role && { ...toGroupLabel(group), role },
  peer: peer && toPerson(peer),
  stamp: row.stamp,
  read_seq: row.readSeq,
  unread_count: row.unreadCount,
  last_message: last && toMessage(last),
  created_at: row.createdAt.toISOString(),
});

const pageAfter = (cursor?: string) => keyset([participants.conversationId], 'asc', cursor);

const firstPage = preparedOnce((db) =>
  selectConversations(db, undefined, pageAfter().limit).prepare('first_conversations'),
);
const conversationById = preparedOnce((db) => {
  const which = eq(participants.conversationId, sql.placeholder('conversationId'));
  return selectConversations(db, which, 1).prepare('conversation_by_id');
});

export async function listConversations(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const paging = pageAfter(cursor);
  const query = cursor ? selectConversations(db, paging.where, paging.limit) : firstPage(db);
  const rows = await query.execute({ userId });
  return paging.page(rows.map(toConversation), ({ id }) => [id]);
}

export async function getConversation({ db }: Context, userId: string, conversationId: string) {
  const [row] = await conversationById(db).execute({ userId, conversationId });
  if (!row) throw notFound('chat');
  return toConversation(row);
}
