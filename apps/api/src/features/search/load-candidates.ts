import type { Attachment, LinkPreview, Message } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import { selectReadableChats } from '../../access/search';
import type { Db } from '../../db/database';
import { preparedOnce } from '../../db/prepared';
import { filePassages, messageAttachments, messages } from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import { messageJson, toMessage } from '../messages/message-json';
import type { Candidate } from './candidates';
import { loadLinks } from './load-links';
import { records } from './records';

/** A candidate's message as it is now, with the passages of its files that may match. */
export interface Loaded {
  candidate: Candidate;
  message: Message;
  files: { attachment: Attachment; name: string; passages: string[] }[];
  links: LinkPreview[];
}

const countBits = (mask: number) => mask.toString(2).replaceAll('0', '').length;

/** Of each document, a few passages that between them have all the keys that it has. */
function choosePassages({ conversationId, seq, passages }: Candidate) {
  return [...groupBy(passages ?? [], ([position]) => position)].flatMap(([position, matches]) => {
    const masks = new Map<number, number>();
    for (const [, passage, mask] of matches) masks.set(passage, (masks.get(passage) ?? 0) | mask);
    let covered = 0;
    return [...masks]
      .sort(([a, maskOfA], [b, maskOfB]) => countBits(maskOfB) - countBits(maskOfA) || a - b)
      .flatMap(([passage, mask]) => {
        if ((covered | mask) === covered) return [];
        covered |= mask;
        return { conversation_id: conversationId, seq, position, passage };
      });
  });
}

async function loadPassages(db: Db, candidates: Candidate[]) {
  const chosen = candidates.flatMap(choosePassages);
  if (chosen.length === 0) return [];
  const { rows } = await db.execute<{ file_id: string; text: string }>(sql`
    select distinct on (file_id, passage) file_id, text
    from ${records(chosen)} as chosen(conversation_id uuid, seq bigint, position int, passage int)
      join ${messageAttachments} using (conversation_id, seq, position)
      join ${filePassages} using (file_id, passage)
    order by file_id, passage`);
  return rows;
}

const messagesAt = preparedOnce((db) =>
  db
    .select({ rank: sql<number>`place.rank`, json: messageJson })
    .from(messages)
    .innerJoin(
      sql`${records(sql.placeholder('places'))} as place(chat_id uuid, seq bigint, rank int)`,
      and(eq(messages.conversationId, sql`place.chat_id`), eq(messages.seq, sql`place.seq`)),
    )
    .where(sql`place.chat_id = any(array${selectReadableChats(db)})`)
    .prepare('searched_messages'),
);

/** Access is checked again, since the user may have been removed from a chat meanwhile. */
export async function loadCandidates(
  db: Db,
  userId: string,
  candidates: Candidate[],
): Promise<Loaded[]> {
  if (candidates.length === 0) return [];
  const places = candidates.map(({ conversationId, seq }, rank) => ({
    chat_id: conversationId,
    seq,
    rank,
  }));
  const rows = await messagesAt(db).execute({ userId, places: JSON.stringify(places) });
  const byRank = new Map(rows.map(({ rank, json }) => [rank, toMessage(json)]));
  const messageIds = rows.map(({ json }) => json.id);
  const linksOf = await loadLinks(db, messageIds);
  const passagesOf = groupBy(await loadPassages(db, candidates), (row) => row.file_id);

  return candidates.flatMap((candidate, rank) => {
    const message = byRank.get(rank);
    if (!message) return [];
    const files = message.attachments.map((attachment) => ({
      attachment,
      name: attachment.name,
      passages: passagesOf.get(attachment.id)?.map(({ text }) => text) ?? [],
    }));
    return { candidate, message, files, links: linksOf(message.id) };
  });
}
