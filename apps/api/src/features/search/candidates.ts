import { fromCursor, type Page } from '@pgc/shared';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { hasNotBlocked } from '../../access/people';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { conversations, searchEntries, searchSegments } from '../../db/schema';
import { lookUpsIn, maskOfAll, type WantedKey } from './keys';
import { records } from './records';

/** A common word fills its page from the first segment, so the statements start small and grow. */
const GROWTH = 3;
const MOST_SEGMENTS_AT_ONCE = 48;
/** When no more of a segment than this can reach the page, reading that part beats the index. */
const SHARE_WORTH_READING = 1 / 32;

type Segment = typeof searchSegments.$inferSelect;

/** A message that had all the wanted keys when it was indexed. */
export interface Candidate {
  conversationId: string;
  seq: number;
  createdAt: Date;
  /** Which of the keys are in which passage of which document. */
  passages: [position: number, passage: number, mask: number][] | null;
}

export interface CandidateQuery {
  userId: string;
  /** A condition on `conversations`. */
  chats: SQL;
  wanted: WantedKey[];
  cursor: string | undefined;
}

export const sortKeyOf = ({ createdAt, seq, conversationId }: Candidate) => [
  createdAt.getTime(),
  seq,
  conversationId,
];

const newestFirst = (a: Candidate, b: Candidate) =>
  b.createdAt.getTime() - a.createdAt.getTime() ||
  b.seq - a.seq ||
  (a.conversationId < b.conversationId ? 1 : -1);

const pageAfter = (cursor: string | undefined) =>
  keyset(
    [
      { expression: sql`created_at`, kind: 'time' },
      { expression: sql`seq`, kind: 'number' },
      { expression: sql`conversation_id`, kind: 'id' },
    ],
    'desc',
    cursor,
  );

async function listSegments(db: Db, { chats, cursor }: CandidateQuery): Promise<Segment[]> {
  const start = cursor ? new Date(Number(fromCursor(cursor)[0])) : undefined;
  const rows = await db
    .select({ segment: searchSegments })
    .from(searchSegments)
    .innerJoin(conversations, eq(conversations.id, searchSegments.conversationId))
    .where(and(chats, start && lte(searchSegments.oldestAt, start)))
    .orderBy(desc(searchSegments.newestAt));
  return rows.map(({ segment }) => segment);
}

/** The matching entries of `segments` from `since` on. `offset 0` pins each half to its index. */
function entriesIn(segments: Segment[], wanted: WantedKey[], since: Date | undefined): SQL {
  const isWorthReading = ({ oldestAt, newestAt }: Segment) =>
    since !== undefined && +newestAt - +since < (+newestAt - +oldestAt) * SHARE_WORTH_READING;
  function lookUps(chosen: Segment[]) {
    const rows = chosen.flatMap((segment) =>
      lookUpsIn(segment, wanted).map((lookUp) => ({
        ...lookUp,
        chat_id: segment.conversationId,
        newest_at: segment.newestAt,
      })),
    );
    return sql`${records(rows)} as look_up(query tsquery, mask int, chat_id uuid, newest_at timestamptz)`;
  }
  const columns = sql`conversation_id, created_at, seq, position, passage, sender_id, mask`;
  const isRecent = sql`created_at >= ${since?.toISOString() ?? '-infinity'}::timestamptz`;
  return sql`(
    select ${columns} from ${lookUps(segments.filter((one) => !isWorthReading(one)))},
      lateral (select * from ${searchEntries} where keys @@ query offset 0) entry
    where conversation_id = chat_id and ${isRecent}
    union all
    select ${columns} from ${lookUps(segments.filter(isWorthReading))},
      lateral (
        select * from ${searchEntries}
        where conversation_id = chat_id and ${isRecent} and created_at <= newest_at offset 0) entry
    where keys @@ query) entry`;
}

/** Goes through the chats' segments, newest first, until the rest are too old to reach the page. */
export async function findCandidates(db: Db, query: CandidateQuery): Promise<Page<Candidate>> {
  const { userId, wanted, cursor } = query;
  const paging = pageAfter(cursor);
  let segments = await listSegments(db, query);
  let found: Candidate[] = [];
  let since: Date | undefined;

  for (
    let count = 1;
    segments.length > 0;
    count = Math.min(count * GROWTH, MOST_SEGMENTS_AT_ONCE)
  ) {
    const more: Candidate[] = await db
      .select({
        conversationId: sql<string>`conversation_id`,
        seq: sql`seq`.mapWith(Number),
        createdAt: sql`created_at`.mapWith(searchEntries.createdAt),
        passages: sql<Candidate['passages']>`
          json_agg(array[position, passage, mask]) filter (where position >= 0)`,
      })
      .from(entriesIn(segments.splice(0, count), wanted, since))
      .where(and(paging.where, hasNotBlocked(userId, sql`sender_id`)))
      .groupBy(sql`created_at, seq, conversation_id`)
      .having(sql`bit_or(mask) = ${maskOfAll(wanted)}`)
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    found = [...found, ...more].sort(newestFirst).slice(0, paging.limit);
    const oldest = (since = found[paging.limit - 1]?.createdAt);
    if (oldest) segments = segments.filter(({ newestAt }) => newestAt >= oldest);
  }
  return paging.page(found, sortKeyOf);
}
