import { limits, type Message } from '@pgc/shared';
import { and, asc, desc, eq, gt, lt, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { requireParticipant } from '../../access/conversations';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { fixedLimit, opaque, preparedOnce } from '../../db/prepared';
import { messages } from '../../db/schema';
import { invalid } from '../../platform/errors';
import { messageJson, toMessage } from './message-json';

const CHANGES_PER_PAGE = 200;
/** Revisions may be few and far between, and one request must not walk a whole history for them. */
const STAMPS_PER_SEARCH = 10_000;

const start = opaque('from', 'bigint');

/** Gives a reader of the `size` messages that follow a given value of `counter`, up or down. */
function pageReader(counter: Column, direction: 'asc' | 'desc', size: number, filter?: SQL) {
  const [isBeyond, inOrder] = direction === 'asc' ? [gt, asc] : [lt, desc];
  const query = preparedOnce((db) =>
    db
      .select({ json: messageJson })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, opaque('conversationId', 'uuid')),
          isBeyond(counter, start),
          filter,
        ),
      )
      .orderBy(inOrder(counter))
      .limit(fixedLimit(size + 1))
      .prepare(`messages_by_${counter.name}_${direction}${filter ? '_filtered' : ''}`),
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
const readRevised = pageReader(
  messages.stamp,
  'asc',
  CHANGES_PER_PAGE,
  and(gt(messages.stamp, messages.seq), lte(messages.stamp, sql`${start} + ${STAMPS_PER_SEARCH}`)),
);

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

/** `read` looks no further than `reach` stamps beyond the cursor. */
function changeFeed(read: typeof readChanged, reach: number) {
  return async ({ db }: Context, userId: string, conversationId: string, after: number) => {
    const { stamp } = await requireParticipant(db, userId, conversationId);
    const { page, hasMore } = await read(db, conversationId, after);
    const last = page.at(-1);
    const cursor = Math.min(hasMore && last ? last.stamp : after + reach, stamp);
    return { messages: sentBy(stamp, page), has_more: hasMore || cursor < stamp, cursor };
  };
}

export const listChanges = changeFeed(readChanged, Infinity);
export const listRevisions = changeFeed(readRevised, STAMPS_PER_SEARCH);
