import { SECOND } from '@pgc/shared';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Closers } from '../platform/closers';
import { repeat } from '../platform/repeat';
import type { Settings } from '../platform/settings/settings';
import { connectToServer } from './connect-to-server';
import { endCopyOnWrite } from './embedded/copy-on-write';
import { startEmbedded } from './embedded/start-embedded';
import { runMaintenance } from './embedded/upkeep';

const UPKEEP_EVERY_MS = 2 * SECOND;

/** Drizzle never gives back a connection on which `begin` failed, so outages would drain the pool. */
function dropBrokenConnections(pool: pg.Pool): void {
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (!lent.has(client)) return;
      client.release(error);
      client.release = () => {};
    }),
  );
}

export async function openDatabase(settings: Settings, log: FastifyBaseLogger, closers: Closers) {
  const { databaseUrl } = settings;
  const pool = new pg.Pool({
    ...(databaseUrl ? await connectToServer(databaseUrl) : await startEmbedded(settings, closers)),
    // Connections are kept, because they hold the prepared statements.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30 * SECOND,
  });
  closers.add(() => pool.end());
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  dropBrokenConnections(pool);

  if (!databaseUrl) {
    // A backup may have been killed.
    await endCopyOnWrite(pool);
    const report = (err: unknown) => log.error({ err }, 'Database upkeep failed');
    closers.add(repeat(UPKEEP_EVERY_MS, () => runMaintenance(pool), report));
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}
