import { sql } from 'drizzle-orm';
import { escapeIdentifier, type Pool, type PoolClient } from 'pg';
import type { Closers } from '../platform/closers';
import type { Db } from './database';
import { beginCopyOnWrite, endCopyOnWrite } from './embedded/copy-on-write';

const ROWS_AT_ONCE = 1000;
/** An advisory lock, because it ends with its process however that dies. */
const SNAPSHOT_LOCK = 0x70676362;

/** Yields batches of a table's rows, each row as JSON. */
type Snapshot = (table: string) => AsyncGenerator<string[]>;

/** Read from the database and not from the schema, which may be of a later release. */
export async function listTables(client: Pool | PoolClient): Promise<string[]> {
  const { rows } = await client.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ tablename }) => tablename);
}

export async function openServerSnapshot(pool: Pool, closers: Closers): Promise<Snapshot> {
  const client = await pool.connect();
  closers.add(() => client.release(true));
  await client.query('select pg_advisory_lock_shared($1)', [SNAPSHOT_LOCK]);
  await client.query(
    'begin isolation level repeatable read read only; set local idle_in_transaction_session_timeout = 0; select',
  );

  return async function* readRows(table) {
    await client.query(
      `declare batches cursor for select to_json(t.*)::text as json from ${escapeIdentifier(table)} t`,
    );
    for (;;) {
      const { rows } = await client.query<{ json: string }>(`fetch ${ROWS_AT_ONCE} from batches`);
      if (rows.length === 0) break;
      yield rows.map(({ json }) => json);
    }
    await client.query('close batches');
  };
}

export async function openEmbeddedSnapshot(pool: Pool, closers: Closers): Promise<Snapshot> {
  await pool.query('select pg_advisory_lock_shared($1)', [SNAPSHOT_LOCK]);
  closers.add(() => pool.query('select pg_advisory_unlock_shared($1)', [SNAPSHOT_LOCK]));
  const snapshot = await beginCopyOnWrite(pool, await listTables(pool));
  closers.add(() => endCopyOnWrite(pool));
  return snapshot;
}

/** While this holds, a backup may still need the files of rows that have been deleted. */
export async function isSnapshotOpen(db: Db): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and locktype = 'advisory' and classid = 0 and objid = ${SNAPSHOT_LOCK}`);
  return rows.length > 0;
}
