import { readMigrationFiles } from 'drizzle-orm/migrator';
import { escapeIdentifier, type Pool, type PoolClient } from 'pg';
import { listTables } from '../../db/snapshot';
import { migrationsDir } from '../../platform/paths';

/** Until someone has signed up, a database holds only what a server writes for itself. */
export async function holdsData(pool: Pool): Promise<boolean> {
  if (!(await listTables(pool)).includes('users')) return false;
  return Boolean((await pool.query('select from users limit 1')).rowCount);
}

/** Undoes the migrations of a database that holds no data. Other programs' tables stay. */
export async function dropOurTables(pool: Pool): Promise<void> {
  const wasMigrated = (await listTables(pool)).includes('loose_blobs');
  if (!wasMigrated) return;
  const names = readMigrationFiles({ migrationsFolder: migrationsDir })
    .flatMap(({ sql }) => sql)
    .flatMap((statement) => /CREATE TABLE ("\w+")/.exec(statement)?.[1] ?? []);
  await pool.query(`drop table if exists ${names.join()}, drizzle.__drizzle_migrations cascade`);
}

export async function insertRows(client: PoolClient, table: string, json: string): Promise<number> {
  const name = escapeIdentifier(table);
  const { rowCount } = await client.query(
    `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
    [json],
  );
  return rowCount ?? 0;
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
