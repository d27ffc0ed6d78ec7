import { fromCursor, limits, type Page } from '@pgc/shared';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { isNotBlocked } from '../../access/search';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { fixedLimit, isAmong, preparedOnce } from '../../db/prepared';
import { searchEntries, searchSegments } from '../../db/schema';
import { single } from '../../db/single';
import { lookUpsIn, maskOfAll, queryFor, SEGMENT_SIZE, type WantedKey } from './keys';
import { records } from './records';

/** A common word fills its page from the first segment, so the statements start small and double. */
const MOST_SEGMENTS_AT_ONCE = 16;
/** When no more of a segment than this can reach the page, reading that part beats the index. */
const SHARE_WORTH_READING = 1 / 12;
const COMMON_IN_A_SEGMENT = SEGMENT_SIZE / 16;

type Segment = typeof searchSegments.$inferSelect;

/** A message that had all the wanted keys when it was indexed. */
export interface Candidate {
  conversationId: string;
  seq: number;
  createdAt: Date;
  /** Which of the keys are in which passage of which document. */
  passages: [position: number, passage: number, mask: number][] | null;
}

interface CandidateQuery {
  userId: string;
  chatIds: string[];
  wanted: WantedKey[];
  cursor: string | undefined;
}

const sortColumns = [searchEntries.createdAt, searchEntries.seq, searchEntries.conversationId];

export const sortKeyOf = ({ createdAt, seq, conversationId }: Candidate) => [
  createdAt.getTime(),
  seq,
  conversationId,
];

const newestFirst = (a: Candidate, b: Candidate) =>
  b.createdAt.getTime() - a.createdAt.getTime() ||
  b.seq - a.seq ||
  (a.conversationId < b.conversationId ? 1 : -1);

const cursorTime = sql`coalesce(${sql.placeholder('cursorTime')}::timestamptz, 'infinity')`;
const isRecent = sql`created_at >= coalesce(${sql.placeholder('since')}::timestamptz, '-infinity')`;
const followsCursor = sql`(created_at, seq, conversation_id)
  < (${cursorTime}, ${sql.placeholder('cursorSeq')}::bigint, ${sql.placeholder('cursorId')}::uuid)`;

const segmentsOfChats = preparedOnce((db) =>
  db
    .select()
    .from(searchSegments)
    .where(
      and(
        isAmong(searchSegments.conversationId, 'chatIds'),
        sql`${searchSegments.oldestAt} <= ${cursorTime}`,
      ),
    )
    .orderBy(desc(searchSegments.newestAt))
    .prepare('search_segments'),
);

/** `offset 0` keeps the planner to the index that `reach` is written for. */
const entriesBy = (lookUps: string, reach: SQL, check: SQL) => sql`
  select conversation_id, created_at, seq, position, passage, sender_id, mask
  from ${records(sql.placeholder(lookUps))}
      as look_up(query tsquery, rest tsquery, mask int, chat_id uuid, newest_at timestamptz),
    lateral (select * from ${searchEntries} where ${reach} offset 0) entry
  where ${check} and (rest is null or keys @@ rest)`;

const hasKeys = sql`keys @@ query`;
const isInSpan = sql`conversation_id = chat_id and ${isRecent} and created_at <= newest_at`;

const candidatesInSegments = preparedOnce((db) =>
  db
    .select({
      conversationId: sql<string>`conversation_id`,
      seq: sql`seq`.mapWith(Number),
      createdAt: sql`created_at`.mapWith(searchEntries.createdAt),
      passages: sql<Candidate['passages']>`
        json_agg(array[position, passage, mask]) filter (where position >= 0)`,
    })
    .from(
      sql`(${entriesBy('byKeys', hasKeys, isInSpan)}
        union all ${entriesBy('byTime', isInSpan, hasKeys)}) entry`,
    )
    .where(and(followsCursor, isNotBlocked(sql`sender_id`)))
    .groupBy(sql`created_at, seq, conversation_id`)
    .having(sql`bit_or(mask) = ${sql.placeholder('mask')}`)
    .orderBy(sql`created_at desc, seq desc, conversation_id desc`)
    .limit(fixedLimit(limits.pageSize + 1))
    .prepare('search_candidates'),
);

/** Materialized, because the limit would tempt the planner to read the table instead. */
const countUpToCommon = preparedOnce((db) =>
  db
    .select({ count: sql<number>`count(*)::int` })
    .from(
      sql`(with matches as materialized (
          select from ${searchEntries} where keys @@ ${sql.placeholder('query')}::tsquery)
        select from matches limit ${fixedLimit(COMMON_IN_A_SEGMENT)}) counted`,
    )
    .prepare('search_key_count'),
);

/**
 * The index gathers every match of a prefix, however rare the other words are. So a prefix that is
 * common in one full segment is checked only in the entries that those words find.
 */
async function findCommonPrefix(db: Db, segments: Segment[], wanted: WantedKey[]) {
  const prefix = wanted.findLast(({ isPrefix }) => isPrefix);
  const later = segments.find(({ segment }) => segment > 0);
  if (!prefix || !later || wanted.length === 1) return undefined;
  const query = queryFor({ ...later, segment: later.segment - 1 }, prefix);
  const { count } = single(await countUpToCommon(db).execute({ query }));
  return count >= COMMON_IN_A_SEGMENT ? prefix : undefined;
}

/** Goes through the chats' segments, newest first, until the rest are too old to reach the page. */
export async function findCandidates(
  db: Db,
  { userId, chatIds, wanted, cursor }: CandidateQuery,
): Promise<Page<Candidate>> {
  const paging = keyset(sortColumns, 'desc', cursor);
  const [time, cursorSeq, cursorId] = cursor ? fromCursor(cursor) : [];
  const place = { cursorTime: time && new Date(Number(time)).toISOString(), cursorSeq, cursorId };
  let segments = await segmentsOfChats(db).execute({ chatIds, ...place });
  const commonPrefix = await findCommonPrefix(db, segments, wanted);
  const lookUps = (chosen: Segment[]) =>
    JSON.stringify(
      chosen.flatMap((segment) => {
        const span = { chat_id: segment.conversationId, newest_at: segment.newestAt.toISOString() };
        return lookUpsIn(segment, wanted, commonPrefix).map((lookUp) => ({ ...lookUp, ...span }));
      }),
    );

  let found: Candidate[] = [];
  const oldestOnFullPage = () => found[paging.limit - 1]?.createdAt;
  for (let count = 1; segments.length > 0; count = Math.min(2 * count, MOST_SEGMENTS_AT_ONCE)) {
    const next = segments.splice(0, count);
    const since = oldestOnFullPage();
    const isWorthReading = ({ oldestAt, newestAt }: Segment) =>
      since !== undefined && +newestAt - +since < (+newestAt - +oldestAt) * SHARE_WORTH_READING;
    const more = await candidatesInSegments(db).execute({
      ...place,
      userId,
      since: since?.toISOString(),
      mask: maskOfAll(wanted),
      byKeys: lookUps(next.filter((segment) => !isWorthReading(segment))),
      byTime: lookUps(next.filter(isWorthReading)),
    });
    found = [...found, ...more].sort(newestFirst).slice(0, paging.limit);
    const oldest = oldestOnFullPage();
    if (oldest) segments = segments.filter(({ newestAt }) => newestAt >= oldest);
  }
  return paging.page(found, sortKeyOf);
}
