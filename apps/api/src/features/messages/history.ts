import { limits, type Message } from '@pgc/shared';
import { and, asc, desc, eq, gt, lt, sql, type Column } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { fixedLimit, preparedOnce } from '../../db/prepared';
import { messages } from '../../db/schema';
import { invalid } from '../../platform/errors';
import { messageJson, toMessage } from './message-json';

const CHANGES_PER_PAGE = 200;

/** Gives a reader of the `size` messages that follow a given value of `counter`, up or down. */
function pageReader(counter: Column, direction: 'asc' | 'desc', size: number) {
  const [isBeyond, inOrder] = direction === 'asc' ? [gt, asc] : [lt, desc];
  const query = preparedOnce((db) =>
    db
      .select({ json: messageJson })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, sql.placeholder('conversationId')),
          isBeyond(counter, sql.placeholder('from')),
        ),
      )
      .orderBy(inOrder(counter))
      .limit(fixedLimit(size + 1))
      .prepare(`messages_by_${counter.name}_${direction}`),
  );
  return async (db: Db, conversationId: string, from: number) => {
    const rows = await query(db).execute({ conversationId, from });
    return {
      page: rows.slice(0, size).map(({ json }) => toMessage(json)),
      hasMore: rows.length > size,
    };
  };
}

const readOlder = pageReader(messages.seq, 'desc', limits.pageSize);
const readNewer = pageReader(messages.seq, 'asc', limits.pageSize);
const readChanged = pageReader(messages.stamp, 'asc', CHANGES_PER_PAGE);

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
  const { page, hasMore } = await (after === undefined
    ? readOlder(db, conversationId, Math.min(before ?? Infinity, stamp + 1))
    : readNewer(db, conversationId, after));
  return { messages: sentBy(stamp, page).sort((a, b) => a.seq - b.seq), has_more: hasMore, stamp };
}

export async function listChanges(
  { db }: Context,
  userId: string,
  conversationId: string,
  after: number,
) {
  const { stamp } = await requireParticipant(db, userId, conversationId);
  const { page, hasMore } = await readChanged(db, conversationId, after);
  const last = page.at(-1);
  return {
    messages: sentBy(stamp, page),
    has_more: hasMore,
    cursor: hasMore && last ? Math.min(last.stamp, stamp) : stamp,
  };
}
