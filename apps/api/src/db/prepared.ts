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

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * For what Drizzle's builders cannot express, such as a chain of writes. Unlike theirs, its text is
 * not written again for each transaction.
 */
export function prepareSql<Row>(name: string, statement: SQL) {
  const query = dialect.sqlToQuery(statement);
  type Config = { execute: { rows: Row[] }; all: unknown; values: unknown };
  return async (db: Db, values: Record<string, unknown>) =>
    (await db._.session.prepareQuery<Config>(query, undefined, name, false).execute(values)).rows;
}

/** A placeholder whose value PostgreSQL cannot see while planning, so that it keeps one plan. */
export const opaque = (placeholder: string, type: string) =>
  sql`(select ${sql.placeholder(placeholder)}::${sql.raw(type)})::${sql.raw(type)}`;

/** Unlike `inArray`, it reads the same for any number of values, and so can be prepared. */
export const isAmong = (column: Column, placeholder: string) =>
  sql`${column} = any(${opaque(placeholder, `${column.getSQLType()}[]`)})`;

/** Drizzle sends a number as a parameter, and PostgreSQL keeps no plan with an unknown limit. */
export const fixedLimit = (rows: number) => sql.raw(String(rows)) as unknown as number;
