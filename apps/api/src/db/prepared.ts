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
