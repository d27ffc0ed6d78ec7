import { SECOND } from '@pgc/shared';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Closers } from '../closers';
import type { Settings } from '../settings/settings';
import { startEmbedded } from './embedded/start-embedded';

export async function openDatabase(settings: Settings, log: FastifyBaseLogger, closers: Closers) {
  const connection = settings.databaseUrl
    ? { connectionString: settings.databaseUrl, max: 10, keepAlive: true }
    : (await startEmbedded(settings.dataDir, closers)).connection;

  const pool = new pg.Pool({
    ...connection,
    // Connections are kept, because they hold the prepared statements.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30 * SECOND,
  });
  closers.add(() => pool.end());
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  // The query in progress reports this error; with no listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  return drizzle({ client: pool, casing: 'snake_case' });
}
