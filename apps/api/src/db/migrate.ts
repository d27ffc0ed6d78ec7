import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { migrationsDir } from '../paths';

/** Servers that start together take turns, so that each migration runs once. */
export async function migrateDatabase(pool: Pool, migrationsFolder = migrationsDir): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder });
    await client.query('select pg_advisory_unlock_all()');
  } finally {
    client.release();
  }
}
