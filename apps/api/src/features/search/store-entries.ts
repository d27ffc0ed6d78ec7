import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepareSql } from '../../db/prepared';
import {
  conversations,
  jobs,
  messageAttachments,
  searchCursors,
  searchEntries,
  searchSegments,
} from '../../db/schema';
import { indexDocuments } from './index-documents';
import { SEGMENT_SIZE } from './keys';
import { records } from './records';

export interface MessageEntry {
  id: string;
  conversation_id: string;
  seq: number;
  stamp: number;
  sender_id: string;
  created_at: string;
  keys: string[];
  has_documents: boolean;
}

const time = sql`${sql.placeholder('now')}::timestamptz`;

const statement = sql`
  with offered as (
    select * from ${records(sql.placeholder('entries'))} as message(
      id uuid, conversation_id uuid, seq bigint, stamp bigint, sender_id uuid,
      created_at timestamptz, keys text[], has_documents boolean)
  ), living as (
    select id from ${conversations} where id = any(array(select conversation_id from offered))
    for key share skip locked
  ), advanced as (
    insert into ${searchCursors} as stored (conversation_id, stamp)
    select conversation_id, max(stamp) from offered where conversation_id in (table living)
    group by 1 order by 1
    on conflict (conversation_id) do update set stamp = excluded.stamp
      where stored.stamp < excluded.stamp
    returning conversation_id
  ), taken as (
    select * from offered join advanced using (conversation_id)
  ), widened as (
    insert into ${searchSegments} as stored (conversation_id, segment, oldest_at, newest_at)
    select conversation_id, seq / ${SEGMENT_SIZE}, min(created_at), max(created_at)
    from taken group by 1, 2
    on conflict (conversation_id, segment) do update set
      oldest_at = least(stored.oldest_at, excluded.oldest_at),
      newest_at = greatest(stored.newest_at, excluded.newest_at)
  ), detached as (
    delete from ${searchEntries} entry using taken
    where taken.stamp > taken.seq and entry.conversation_id = taken.conversation_id
      and entry.created_at = taken.created_at and entry.seq = taken.seq and entry.position >= 0
      and entry.position <> all(array(
        select position from ${messageAttachments} where message_id = taken.id))
  ), queued as (
    insert into ${jobs} (name, key, payload, run_at, created_at)
    select ${indexDocuments.name}, id,
      jsonb_build_object('messageId', id, 'conversationId', conversation_id), ${time}, ${time}
    from taken where has_documents
    on conflict do nothing
  )
  insert into ${searchEntries} as stored (conversation_id, created_at, seq, sender_id, keys)
  select conversation_id, created_at, seq, sender_id, array_to_tsvector(keys) from taken
  on conflict on constraint search_entries_place do update set keys = excluded.keys
    where stored.keys <> excluded.keys`;

const store = prepareSql('store_search_entries', statement);

/**
 * Takes the messages that directly follow their chats' cursors, and moves the cursors, in one
 * statement. A chat in which another server has got further meanwhile is left alone.
 *
 * A deleted message's entry is emptied, because deleting it could miss one that is being written.
 */
export async function storeEntries(db: Db, entries: MessageEntry[], now: Date): Promise<void> {
  await store(db, { entries: JSON.stringify(entries), now });
}
