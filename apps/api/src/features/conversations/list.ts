import {
  inChunks,
  limits,
  type Conversation,
  type ConversationState,
  type Page,
} from '@pgc/shared';
import { and, desc, eq, gt, ne, not, sql, type SQL } from 'drizzle-orm';
import { hasNotBlocked } from '../../access/people';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { fixedLimit, isAmong, preparedOnce } from '../../db/prepared';
import {
  accounts,
  blocks,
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
import { stampAtEndOf } from './epochs';

const reader = sql.placeholder('userId');
const readSeq = sql`coalesce(${readMarkers.seq}, 0)`;
const peerId = sql`coalesce(nullif(${conversations.userA}, ${reader}), ${conversations.userB})`;

const isListed = sql`not exists (
  select from ${conversations} thread
  where thread.id = ${participants.conversationId} and thread.hidden_from = ${reader} and thread.stamp = 0)`;
const peerErased = sql<boolean>`${users.id} is not null
  and not exists (select from ${accounts} account where account.user_id = ${users.id})`;
const blocksChecksum = sql`(
  select coalesce(sum(hashtext(block.blocked_id::text)), 0)
  from ${blocks} block where block.blocker_id = ${reader})`.mapWith(Number);

const mineAmong = (db: Db, which?: SQL) =>
  db
    .select({ id: participants.conversationId })
    .from(participants)
    .where(and(eq(participants.userId, reader), isListed, which))
    .$dynamic();

/** Each conversation's state as its reader sees it, with one `detail` that the caller works out. */
function selectStates<Detail>(db: Db, ids: ReturnType<typeof mineAmong>, detail: SQL<Detail>) {
  const mine = ids.as('mine');
  return db
    .select({
      id: conversations.id,
      stamp: conversations.stamp,
      createdAt: conversations.createdAt,
      group: groupLabelColumns,
      role: memberships.role,
      peer: personColumns,
      peerErased,
      readSeq: readSeq.mapWith(Number),
      blocksChecksum,
      detail,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.id))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, reader)))
    .leftJoin(users, eq(users.id, peerId))
    .leftJoin(
      readMarkers,
      and(eq(readMarkers.conversationId, conversations.id), eq(readMarkers.userId, reader)),
    )
    .orderBy(conversations.id);
}

/** One statement, so that each count and last message agrees with its conversation's stamp. */
function selectConversations(db: Db, which: SQL | undefined, limit: number) {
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
    ne(messages.senderId, reader),
    hasNotBlocked(reader, messages.senderId),
  );
  return selectStates(
    db,
    mineAmong(db, which).orderBy(participants.conversationId).limit(fixedLimit(limit)),
    sql<{ unreadCount: number; last: MessageJson | null }>`json_build_object(
      'unreadCount', (select count(*) from ${newest(sql`1`, limits.unreadCount, isUnread)} unread),
      'last', ${newest(sql`${messageJson}`, 1)})`,
  );
}

type ConversationRow = Awaited<ReturnType<typeof selectConversations>>[number];

function toState({
  group,
  role,
  peer,
  ...row
}: Omit<ConversationRow, 'detail'>): ConversationState {
  return {
    id: row.id,
    group: group && role && { ...toGroupLabel(group), role },
    peer: peer && toPerson(peer),
    peer_erased: row.peerErased,
    stamp: row.stamp,
    read_seq: row.readSeq,
    blocks_checksum: row.blocksChecksum,
  };
}

const toConversation = ({ detail, ...row }: ConversationRow): Conversation => ({
  ...toState(row),
  kind: row.group ? 'group' : 'direct',
  unread_count: detail.unreadCount,
  last_message: detail.last && toMessage(detail.last),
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

const conversationsByIds = preparedOnce((db) => {
  const which = isAmong(participants.conversationId, 'ids');
  return selectConversations(db, which, limits.pageSize).prepare('conversations_by_ids');
});

/** A page at a time, so that no query is long. */
export async function readConversations(db: Db, userId: string, conversationIds: string[]) {
  const found: Conversation[] = [];
  for (const ids of inChunks(conversationIds, limits.pageSize))
    found.push(...(await conversationsByIds(db).execute({ userId, ids })).map(toConversation));
  return found;
}

const allStates = preparedOnce((db) =>
  selectStates(db, mineAmong(db), stampAtEndOf(sql.placeholder('epoch'))).prepare(
    'conversation_states',
  ),
);

/** Every conversation of the user's. It reads no message, and so is cheap however many there are. */
export async function readStates(db: Db, userId: string, epoch: number | null) {
  const rows = await allStates(db).execute({ userId, epoch });
  return rows.map((row) => ({ ...toState(row), stampAtEndOfEpoch: row.detail }));
}
