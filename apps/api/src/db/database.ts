import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** The database or one of its transactions, embedded or on a PostgreSQL server alike. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
