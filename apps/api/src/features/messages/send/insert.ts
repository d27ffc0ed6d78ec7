import { limits } from '@pgc/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { prepareSql } from '../../../db/prepared';
import {
  accounts,
  cancelledSends,
  conversations,
  jobs,
  messageAttachments,
  messageLinks,
  messages,
} from '../../../db/schema';
import { groupBy } from '../../../platform/group-by';
import { insertActivity } from '../../activity/record';
import { fetchLinkCards } from '../link-cards';
import type { Accepted } from './send';

const chatIds = sql`${sql.placeholder('chatIds')}::uuid[]`;
const runLength = sql`(${sql.placeholder('runLengths')}::int[])[array_position(${chatIds}, id)]`;

const lockTimeoutIsSet = sql`(
  select set_config('lock_timeout', ${sql.placeholder('lockTimeoutMs')}, true)) is not null`;

// A row lock yields the row as last committed, even when that is newer than the statement's
// snapshot. So this sees every removal, block, cancellation or deletion that came first.
const rostersAreCurrent = sql`${sql.placeholder('rosterVersions')}::bigint[] = array(
  select roster_version from ${conversations}
  where ${lockTimeoutIsSet} and id = any(${chatIds}) order by id for no key update)`;

const storeTexts = sql`
  with sends as (
    select * from json_to_recordset(${sql.placeholder('sends')}::text::json) as send(
      id uuid, conversation_id uuid, place int, sender_id uuid, client_id uuid, body text,
      mention_ids uuid[], reply_to uuid, forwarded boolean, created_at timestamptz,
      file_ids uuid[], links text[], card_languages text)
  ), advanced as (
    update ${conversations} set stamp = stamp + ${runLength}
    where id = any(${chatIds}) and ${rostersAreCurrent}
      and not exists (select from sends join ${cancelledSends} using (sender_id, client_id))
    returning id as conversation_id, stamp - ${runLength} as start
  ), placed as (
    select sends.*, start + place as seq from sends join advanced using (conversation_id)
  ), new_messages as (
    insert into ${messages} (id, conversation_id, seq, stamp, sender_id, client_id, body,
      mention_ids, reply_to, forwarded, created_at)
    select id, conversation_id, seq, seq, sender_id, client_id, body,
      mention_ids, reply_to, forwarded is true, created_at
    from placed
  )`;

const storeParts = sql`
  new_attachments as (
    insert into ${messageAttachments} (message_id, conversation_id, seq, position, file_id)
    select id, conversation_id, seq, ordinality - 1, file_id
    from placed, unnest(file_ids) with ordinality as file_id where file_ids is not null
  ), previewed as (
    select * from placed where card_languages is not null
      and exists (select from ${accounts} where user_id = sender_id and link_previews)
  ), new_links as (
    insert into ${messageLinks} (message_id, conversation_id, seq, position, url, pending)
    select id, conversation_id, seq, ordinality - 1, url,
      ordinality <= ${limits.fetchedLinksPerMessage} and id in (select id from previewed)
    from placed, unnest(links) with ordinality as url where links is not null
  ), new_jobs as (
    insert into ${jobs} (name, key, payload, run_at, created_at)
    select ${fetchLinkCards.name}, id,
      jsonb_build_object('messageId', id, 'languages', card_languages), created_at, created_at
    from previewed
  ), new_activity as (${insertActivity(sql.placeholder('activity'), sql`exists (table advanced)`)})`;

const hasParts = ({ message, links, activity }: Accepted) =>
  message.attachments.length + links.length + activity.length > 0;

const unlessEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

const toRow = ({ message, links, cardLanguages }: Accepted) => ({
  id: message.id,
  conversation_id: message.conversation_id,
  place: message.seq,
  sender_id: message.sender_id,
  client_id: message.client_id,
  body: message.body,
  mention_ids: unlessEmpty(message.mention_ids),
  reply_to: message.reply_to ?? undefined,
  forwarded: message.forwarded || undefined,
  created_at: message.created_at,
  file_ids: unlessEmpty(message.attachments.map(({ id }) => id)),
  links: unlessEmpty(links),
  card_languages: cardLanguages,
});

const prepare = (name: string, writes: SQL) =>
  prepareSql<{ conversation_id: string; start: string }>(name, sql`${writes} table advanced`);
// An insert costs time even with no rows, and most batches are bare text.
const textsOnly = prepare('store_texts', storeTexts);
const withParts = prepare('store_texts_and_parts', sql`${storeTexts}, ${storeParts}`);

/**
 * Stores and numbers all the messages in one statement. It stores none, and resolves to false, if
 * a roster they were validated by is out of date or one of them was cancelled. A repeat makes it throw,
 * and so does waiting longer than `lockTimeoutMs` for a lock, unless that is 0.
 */
export async function insertMessages(db: Db, accepted: Accepted[], lockTimeoutMs: number) {
  if (accepted.length === 0) return true;
  const runs = [...groupBy(accepted, ({ roster }) => roster)];
  runs.sort(([a], [b]) => (a.conversationId < b.conversationId ? -1 : 1));
  for (const [, run] of runs) run.forEach(({ message }, index) => (message.seq = index + 1));
  const advanced = await (accepted.some(hasParts) ? withParts : textsOnly)(db, {
    lockTimeoutMs,
    chatIds: runs.map(([roster]) => roster.conversationId),
    rosterVersions: runs.map(([roster]) => roster.version),
    runLengths: runs.map(([, run]) => run.length),
    sends: JSON.stringify(accepted.map(toRow)),
    activity: JSON.stringify(accepted.flatMap(({ activity }) => activity)),
  });
  if (advanced.length === 0) return false;
  const starts = new Map(advanced.map((row) => [row.conversation_id, row.start]));
  for (const { message } of accepted) {
    message.seq += Number(starts.get(message.conversation_id));
    message.stamp = message.seq;
  }
  return true;
}
