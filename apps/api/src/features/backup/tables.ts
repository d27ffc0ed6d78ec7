import { getTableName } from 'drizzle-orm';
import { escapeIdentifier, type PoolClient } from 'pg';
import { jobTurns } from '../../db/schema';

const ROWS_AT_ONCE = 1000;

/** Read from the database and not from the schema, which may be of a later release. */
export async function listTables(client: PoolClient): Promise<string[]> {
  const { rows } = await client.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> $1 order by 1`,
    [getTableName(jobTurns)],
  );
  return rows.map(({ tablename }) => tablename);
}

/** Yields batches of rows, each row as JSON. Needs a transaction. */
export async function* readRows(client: PoolClient, table: string): AsyncGenerator<string[]> {
  await client.query(
    `declare batches cursor for select to_json(t.*)::text as json from ${escapeIdentifier(table)} t`,
  );
  for (;;) {
    const { rows } = await client.query<{ json: string }>(`fetch ${ROWS_AT_ONCE} from batches`);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await client.query('close batches');
}

export async function insertRows(client: PoolClient, table: string, json: string): Promise<number> {
  const name = escapeIdentifier(table);
  const { rowCount } = await client.query(
    `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
    [json],
  );
  return rowCount ?? 0;
}

export async function holdsRows(client: PoolClient): Promise<boolean> {
  for (const table of await listTables(client)) {
    const { rowCount } = await client.query(`select from ${escapeIdentifier(table)} limit 1`);
    if (rowCount) return true;
  }
  return false;
}

/** Tables refer to each other in circles, so no order of loading suits the foreign keys. */
export async function withoutForeignKeys(client: PoolClient, load: () => Promise<void>) {
  const { rows: keys } = await client.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`,
  );
  for (const { drop } of keys) await client.query(drop);
  await load();
  for (const { add } of keys) await client.query(add);
}
