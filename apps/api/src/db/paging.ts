import { fromCursor, id, limits, toCursor, type Page } from '@pgc/shared';
import { asc, desc, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invalid } from '../platform/errors';

type KeyKind = 'time' | 'number' | 'id';
type KeyValue = Date | number | string;

/** A timestamp, integer or uuid column that is never null, or an expression with its kind. */
type Key = Column | { expression: SQLWrapper; kind: KeyKind };

const LAST_TIME = Date.UTC(9999, 0);
const isInteger = (text: string) => /^-?\d{1,15}$/.test(text);

const readers: Record<KeyKind, (text: string) => SQL | false> = {
  time: (text) =>
    /^(-\d{1,13}|\d{1,15})$/.test(text) &&
    Number(text) < LAST_TIME &&
    sql`${new Date(Number(text)).toISOString()}::timestamptz`,
  number: (text) => isInteger(text) && sql`${text}::bigint`,
  id: (text) => id.safeParse(text).success && sql`${text}::uuid`,
};

function describe(key: Key): { expression: SQLWrapper; kind: KeyKind } {
  if ('kind' in key) return key;
  if (key.dataType === 'date') return { expression: key, kind: 'time' };
  return { expression: key, kind: key.dataType === 'number' ? 'number' : 'id' };
}

/** One page of a list ordered by `by`, whose last key must make the order unique. */
export function keyset(by: readonly Key[], direction: 'asc' | 'desc', cursor: string | undefined) {
  const keys = by.map(describe);
  const expressions = keys.map(({ expression }) => expression);

  function after(texts: string[]): SQL {
    const values = keys.map(({ kind }, index) => {
      const value = texts.length === keys.length && readers[kind](texts[index] ?? '');
      if (!value) throw invalid('That cursor is not valid', 'cursor');
      return value;
    });
    return sql`${expressions} ${sql.raw(direction === 'asc' ? '>' : '<')} ${values}`;
  }

  return {
    where: cursor ? after(fromCursor(cursor)) : undefined,
    orderBy: expressions.map((expression) => (direction === 'asc' ? asc : desc)(expression)),
    /** The extra row tells whether another page follows. */
    limit: limits.pageSize + 1,
    page<Row>(rows: Row[], keyOf: (row: Row) => KeyValue[]): Page<Row> {
      const items = rows.slice(0, limits.pageSize);
      const last = rows.length > items.length ? items.at(-1) : undefined;
      const key = last && keyOf(last).map((value) => value.valueOf());
      return { items, next_cursor: key ? toCursor(key) : null };
    },
  };
}
