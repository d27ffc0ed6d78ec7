import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool, PoolClient } from 'pg';
import { errorCode } from '../platform/disk/disk';
import { migrationsDir } from '../platform/paths';
import { SetupError } from '../platform/settings/setup-error';

const NO_PRIVILEGE = '42501';

/** Ends the connection afterwards, and with it any transaction or lock that `work` left. */
export async function withConnection<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  return work(client).finally(() => client.release(true));
}

export async function countAppliedMigrations(client: Pool | PoolClient): Promise<number> {
  const table = 'drizzle.__drizzle_migrations';
  const exists = await client.query('select where to_regclass($1) is not null', [table]);
  return exists.rowCount ? (await client.query(`select from ${table}`)).rows.length : 0;
}

/** Not checked on connecting, so that a backup can still take the data out of such a database. */
async function requireUtf8(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new SetupError(
    `The database in DATABASE_URL has the encoding ${encoding}, and needs UTF8. Make one with: CREATE DATABASE name OWNER role ENCODING 'UTF8' TEMPLATE template0. "backup" and "restore" move your data there.`,
  );
}

function explainRefusal(error: Error): never {
  if (errorCode(error.cause ?? error) !== NO_PRIVILEGE) throw error;
  throw new SetupError(
    'The role in DATABASE_URL may not create or change tables there. It must own the database and its tables: ALTER DATABASE name OWNER TO role.',
  );
}

/** Servers that start together take turns, so that each migration runs once. */
export function migrateDatabase(pool: Pool, migrationsFolder = migrationsDir): Promise<void> {
  return withConnection(pool, async (client) => {
    await requireUtf8(client);
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    if ((await countAppliedMigrations(client)) > readMigrationFiles({ migrationsFolder }).length) {
      throw new SetupError(
        'This database was set up by a newer release. Use that release, or a new database.',
      );
    }
    await migrate(drizzle({ client }), { migrationsFolder });
  }).catch(explainRefusal);
}
