import { SECOND } from '@pgc/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { inSpareTime } from '../../db/in-spare-time';
import { fixedLimit, isAmong, preparedOnce, prepareSql } from '../../db/prepared';
import { conversations, files, messageAttachments, messages, searchCursors } from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import type { Job } from '../job';
import { hasDocumentsWaiting, indexDocuments } from './index-documents';
import { fillWrite, keysOfMessage, type Holding } from './keys';
import { loadLinks } from './load-links';
import { records } from './records';
import { storeEntries, type MessageEntry } from './store-entries';

const MESSAGES_PER_STEP = 50;
/** Beside other work, so that no send waits long for a step. */
const MESSAGES_PER_BUSY_STEP = 10;

const indexedStamp = sql`coalesce(${searchCursors.stamp}, 0)`;
const lag = sql`${conversations.stamp} - ${indexedStamp}`;

const selectProgress = (db: Db, which: SQL) =>
  db
    .select({ id: conversations.id, stamp: indexedStamp.mapWith(Number), lag: lag.mapWith(Number) })
    .from(conversations)
    .leftJoin(searchCursors, eq(searchCursors.conversationId, conversations.id))
    .where(which)
    // A long history that is being indexed holds up no other chat.
    .orderBy(lag);

const progressOfChats = preparedOnce((db) =>
  selectProgress(db, isAmong(conversations.id, 'chatIds')).prepare('search_progress'),
);
const chatsBehind = preparedOnce((db) =>
  selectProgress(db, sql`${lag} > 0`)
    .limit(fixedLimit(MESSAGES_PER_STEP))
    .prepare('search_backlog'),
);

type Progress = Awaited<ReturnType<typeof selectProgress>>[number];
type ChangedMessage = Omit<MessageEntry, 'keys' | 'has_documents'> & { body: string };

const changedInChats = prepareSql<{ message: ChangedMessage }>(
  'messages_to_index',
  sql`
    select to_json(message) as message
    from ${records(sql.placeholder('shares'))} as chat(chat_id uuid, indexed bigint, wanted int),
      lateral (
        select id, conversation_id, seq, stamp, sender_id, created_at, body from ${messages}
        where conversation_id = chat_id and stamp > indexed order by stamp limit wanted) message
    order by stamp - indexed`,
);

const filesOfMessages = preparedOnce((db) =>
  db
    .select({ messageId: messageAttachments.messageId, name: files.name, kind: files.kind })
    .from(messageAttachments)
    .innerJoin(files, eq(files.id, messageAttachments.fileId))
    .where(isAmong(messageAttachments.messageId, 'ids'))
    .prepare('files_to_index'),
);

/** Whatever changes a message stamps it anew, so this also brings edits, deletions and link cards. */
async function readChanged(db: Db, chats: Progress[], most: number) {
  let room = most;
  const shares = chats.flatMap((chat) => {
    const wanted = Math.min(chat.lag, room);
    room -= wanted;
    return wanted > 0 ? { chat_id: chat.id, indexed: chat.stamp, wanted } : [];
  });
  const rows = await changedInChats(db, { shares: JSON.stringify(shares) });
  return rows.map(({ message }) => message);
}

/** Resolves to how many messages it took. */
async function indexSome(
  ctx: Context,
  chats: Progress[],
  most = MESSAGES_PER_STEP,
): Promise<number> {
  const { db } = ctx;
  const changed = chats.length > 0 ? await readChanged(db, chats, most) : [];
  if (changed.length === 0) return 0;
  const ids = changed.map(({ id }) => id);
  const attached = await filesOfMessages(db).execute({ ids });
  const filesOf = groupBy(attached, ({ messageId }) => messageId);
  const linksOf = await loadLinks(db, ids);

  const entries = fillWrite(changed, ({ body, ...message }) => {
    const content = { body, files: filesOf.get(message.id) ?? [], links: linksOf(message.id) };
    const holdings: Holding[] = content.files.map(({ kind }) => kind);
    if (content.links.length > 0) holdings.push('link');
    const place = { conversationId: message.conversation_id, seq: message.seq };
    return {
      ...message,
      keys: keysOfMessage(place, content, holdings),
      has_documents: holdings.includes('document'),
    };
  });
  await storeEntries(db, entries, ctx.clock.now());
  if (entries.some((entry) => entry.has_documents)) ctx.jobs.wake(indexDocuments.name);
  return entries.length;
}

/** Follows each conversation's stamp, so that sending writes nothing for the index. */
export const indexMessages: Job = {
  name: 'index-messages',
  everyMs: SECOND,
  unqueued: true,
  async run(ctx) {
    await inSpareTime(ctx.db.$client, async (isQuiet) => {
      const behind = await chatsBehind(ctx.db).execute();
      const taken = await indexSome(
        ctx,
        behind,
        isQuiet ? MESSAGES_PER_STEP : MESSAGES_PER_BUSY_STEP,
      );
      return taken > 0 && taken < behind.reduce((sum, chat) => sum + chat.lag, 0);
    });
  },
};

/**
 * Before a search: takes one step in the chats that are nearly indexed, so that what was just sent
 * is found. Resolves to whether anything in these chats still waits.
 */
export async function catchUpIndex(ctx: Context, chatIds: string[]): Promise<boolean> {
  let chats = await progressOfChats(ctx.db).execute({ chatIds });
  const near = chats.filter((chat) => chat.lag > 0 && chat.lag <= MESSAGES_PER_STEP);
  if ((await indexSome(ctx, near)) > 0) chats = await progressOfChats(ctx.db).execute({ chatIds });
  return chats.some((chat) => chat.lag > 0) || hasDocumentsWaiting(ctx.db, chatIds);
}
