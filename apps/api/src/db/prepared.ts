import { sql, type Column, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

/** For a query so frequent that writing and planning it would cost more than running it. */
export function preparedOnce<Query>(prepare: (db: Db) => Query): (db: Db) => Query {
  const made = new WeakMap<Db, Query>();
  return (db) => {
    const query = made.get(db) ?? prepare(db);
    made.set(db, query);
    return query;
  };
}

/** Drizzle's builders can be prepared, but they cannot express a chain of writes. */
export function prepareSql<Row>(db: Db, name: string, statement: SQL) {
  const prepared = db._.session.prepareQuery<{
    execute: { rows: Row[] };
    all: unknown;
    values: unknown;
  }>(new PgDialect().sqlToQuery(statement), undefined, name, false);
  return async (values: Record<string, unknown>) => (await prepared.execute(values)).rows;
}

/**
 * Unlike `inArray`, it reads the same for any number of values, and so can be prepared. The subquery
 * hides how many there are, or PostgreSQL would plan a short list afresh each time.
 */
export function isAmong(column: Column, placeholder: string) {
  const list = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(placeholder)}::${list})::${list})`;
}

/** Drizzle sends a number as a parameter, and PostgreSQL keeps no plan with an unknown limit. */
export const fixedLimit = (rows: number) => sql.raw(String(rows)) as unknown as number;
