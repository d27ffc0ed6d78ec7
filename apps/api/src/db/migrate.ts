import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool, PoolClient } from 'pg';
import { migrationsDir } from '../platform/paths';
import { SetupError } from '../platform/settings/setup-error';

/** Ends the connection afterwards, and with it any transaction or lock that `work` left. */
export async function withConnection<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  return work(client).finally(() => client.release(true));
}

export async function countAppliedMigrations(client: PoolClient): Promise<number> {
  const table = 'drizzle.__drizzle_migrations';
  const exists = await client.query('select where to_regclass($1) is not null', [table]);
  return exists.rowCount ? (await client.query(`select from ${table}`)).rows.length : 0;
}

/** Servers that start together take turns, so that each migration runs once. */
export function migrateDatabase(pool: Pool, migrationsFolder = migrationsDir): Promise<void> {
  return withConnection(pool, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    if ((await countAppliedMigrations(client)) > readMigrationFiles({ migrationsFolder }).length) {
      throw new SetupError(
        'This database was set up by a newer release. Use that release, or a new database.',
      );
    }
    await migrate(drizzle({ client }), { migrationsFolder });
  });
}
