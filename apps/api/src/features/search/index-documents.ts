import { joinWrappedLines } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { inSpareTime } from '../../db/in-spare-time';
import { fixedLimit, preparedOnce } from '../../db/prepared';
import {
  conversations,
  filePassages,
  files,
  jobs,
  messageAttachments,
  messages,
  searchEntries,
} from '../../db/schema';
import { enqueue, type Job } from '../job';
import { extractText } from '../media/documents';
import { fillWrite, keysOfPassage } from './keys';
import { records } from './records';

/** Up to 2,000 characters. It ends at a space if it can, or else between words. */
const PASSAGE = /.{1,2000}$|.{1000,1999}\s|.{1000,1999}[^\p{L}\p{N}\p{M}]|.{2000}/gsu;

const listDocuments = (db: Db, messageId: string) =>
  db
    .select({
      file: { id: files.id, kind: files.kind, mime: files.mime },
      messageId: messages.id,
      conversationId: messages.conversationId,
      seq: messages.seq,
      position: messageAttachments.position,
      indexedPassages: db.$count(
        searchEntries,
        and(
          eq(searchEntries.conversationId, messages.conversationId),
          eq(searchEntries.createdAt, messages.createdAt),
          eq(searchEntries.seq, messages.seq),
          eq(searchEntries.position, messageAttachments.position),
        ),
      ),
    })
    .from(messages)
    .innerJoin(messageAttachments, eq(messageAttachments.messageId, messages.id))
    .innerJoin(files, eq(files.id, messageAttachments.fileId))
    .where(and(eq(messages.id, messageId), eq(files.kind, 'document')));

type AttachedDocument = Awaited<ReturnType<typeof listDocuments>>[number];

/** A file is read once, however often it is forwarded. */
async function passagesOf(ctx: Context, file: AttachedDocument['file']) {
  const stored = await ctx.db
    .select({ passage: filePassages.passage, text: filePassages.text })
    .from(filePassages)
    .where(eq(filePassages.fileId, file.id))
    .orderBy(filePassages.passage);
  if (stored.length > 0) return stored;

  const texts = joinWrappedLines(await extractText(ctx, file)).match(PASSAGE) ?? [''];
  const passages = texts.map((text, passage) => ({ passage, text }));
  await ctx.db.execute(sql`
    insert into ${filePassages} (file_id, passage, text)
    select id, passage, text
    from (select id from ${files} where id = ${file.id} for key share) file,
      ${records(passages)} as extracted(passage smallint, text text)
    on conflict do nothing`);
  return passages;
}

/**
 * The locks make a deletion wait, so that it finds these entries. The chat's comes first, as it does
 * when a group is deleted.
 */
async function storePassageEntries(
  db: Db,
  { messageId, conversationId, position }: AttachedDocument,
  entries: { passage: number; keys: string[] }[],
) {
  await db.execute(sql`
    with attachment as (
      select message_id, position from ${messageAttachments}
      where message_id = ${messageId} and position = ${position} and conversation_id = (
        select id from ${conversations} where id = ${conversationId} for key share)
      for key share)
    insert into ${searchEntries} (conversation_id, created_at, seq, sender_id, position, passage, keys)
    select conversation_id, created_at, seq, sender_id, position, passage, array_to_tsvector(keys)
    from attachment join ${messages} on id = message_id,
      ${records(entries)} as entry(passage smallint, keys text[])
    on conflict do nothing`);
}

/** Indexes the words inside a message's documents. Its key is the message's id. */
export const indexDocuments: Job<{ messageId: string; conversationId: string }> = {
  name: 'index-documents',
  async run(ctx, payload) {
    for (const document of await listDocuments(ctx.db, payload.messageId)) {
      const waiting = (await passagesOf(ctx, document.file)).slice(document.indexedPassages);
      if (waiting.length === 0) continue;
      const isUnfinished = await inSpareTime(ctx.db.$client, async () => {
        const entries = fillWrite(waiting, ({ passage, text }) => ({
          passage,
          keys: keysOfPassage(document, text),
        }));
        await storePassageEntries(ctx.db, document, entries);
        waiting.splice(0, entries.length);
        return waiting.length > 0;
      });
      if (isUnfinished) return enqueue(ctx, indexDocuments, payload, { key: payload.messageId });
    }
  },
};

const oneWaitingJob = preparedOnce((db) =>
  db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.name, indexDocuments.name),
        sql`${jobs.payload} ->> 'conversationId' = any(${sql.placeholder('chatIds')}::text[])`,
      ),
    )
    .limit(fixedLimit(1))
    .prepare('waiting_document'),
);

export const hasDocumentsWaiting = async (db: Db, chatIds: string[]) =>
  (await oneWaitingJob(db).execute({ chatIds })).length > 0;
