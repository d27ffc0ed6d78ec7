import { limits, type Message } from '@pgc/shared';
import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { requireParticipant } from '../access/conversations';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { messages } from '../db/schema';
import { invalid } from '../errors';
import { messageJson, toMessage } from './message-json';

const CHANGES_PER_PAGE = 200;

async function readPage(db: Db, conversationId: string, range: SQL, order: SQL, size: number) {
  const rows = await db
    .select({ json: messageJson })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), range))
    .orderBy(order)
    .limit(size + 1);
  return {
    page: rows.slice(0, size).map(({ json }) => toMessage(json)),
    hasMore: rows.length > size,
  };
}

/** Access was checked as of `stamp`; the caller may have been removed before anything later. */
const sentBy = (stamp: number, page: Message[]) => page.filter(({ seq }) => seq <= stamp);

export async function listMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { before, after }: { before?: number; after?: number },
) {
  if (before !== undefined && after !== undefined)
    throw invalid('Give `before` or `after`, not both', 'after');
  const { stamp } = await requireParticipant(db, userId, conversationId);
  const [range, order] =
    after === undefined
      ? [lt(messages.seq, Math.min(before ?? Infinity, stamp + 1)), desc(messages.seq)]
      : [gt(messages.seq, after), asc(messages.seq)];
  const { page, hasMore } = await readPage(db, conversationId, range, order, limits.pageSize);
  return { messages: sentBy(stamp, page).sort((a, b) => a.seq - b.seq), has_more: hasMore, stamp };
}

export async function listChanges(
  { db }: Context,
  userId: string,
  conversationId: string,
  after: number,
) {
  const { stamp } = await requireParticipant(db, userId, conversationId);
  const { page, hasMore } = await readPage(
    db,
    conversationId,
    gt(messages.stamp, after),
    asc(messages.stamp),
    CHANGES_PER_PAGE,
  );
  const last = page.at(-1);
  return {
    messages: sentBy(stamp, page),
    has_more: hasMore,
    cursor: hasMore && last ? Math.min(last.stamp, stamp) : stamp,
  };
}
