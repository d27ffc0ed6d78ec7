import { createHash, randomInt, randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrate';
import { openDatabase } from '../src/db/open-database';
import { Closers } from '../src/platform/closers';
import { createLog } from '../src/platform/log';
import { emptyDatabasePath, migrationsDir } from '../src/platform/paths';
import { readSettings } from '../src/platform/settings/settings';

export type Env = Record<string, string | undefined>;

export const newFolder = () => mkdtemp(join(tmpdir(), 'pgc-test-'));
export const removeFolder = (path: string) =>
  rm(path, { recursive: true, force: true, maxRetries: 3 });

const [FIRST_PORT, PORTS] = [21_000, 11_000];

/**
 * Below the range given to outgoing connections, so that it is still free after a restart. Each has
 * a UDP port further down, held until this process ends, so that no other test process chooses it.
 */
export async function freePort(): Promise<number> {
  const port = FIRST_PORT + randomInt(PORTS);
  const reservation = createSocket('udp4').unref();
  const probe = createServer();
  try {
    await once(reservation.bind(port - PORTS, '127.0.0.1'), 'listening');
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch {
    reservation.close();
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** Migrating an embedded database takes seconds, and copying one does not. */
async function migratedTemplate() {
  const hash = createHash('sha256').update(readFileSync(emptyDatabasePath));
  for (const name of readdirSync(migrationsDir, { recursive: true, encoding: 'utf8' }).sort()) {
    if (/\.(sql|json)$/.test(name)) hash.update(readFileSync(join(migrationsDir, name)));
  }
  const cache = fileURLToPath(new URL('../../../node_modules/.cache/pgc', import.meta.url));
  const template = join(cache, hash.digest('hex').slice(0, 16));
  if (existsSync(template)) return template;

  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(`${template}-`);
  const closers = new Closers();
  const db = await openDatabase(readSettings({ DATA_DIR: draft }), createLog('error'), closers);
  await migrateDatabase(db.$client).finally(() => closers.close());
  await rename(draft, template).catch(() => removeFolder(draft));
  return template;
}

export async function runSql(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function newDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => runSql(serverUrl, `drop database if exists ${name} with (force)`),
  };
}

/** A port, a data folder and a database for one server. What `given` names is left to its owner. */
export async function newPlace(given: Env = {}) {
  const folder = given.DATA_DIR ? undefined : await newFolder();
  const postgres = 'DATABASE_URL' in given ? undefined : process.env.TEST_DATABASE_URL;
  const database = postgres ? await newDatabase(postgres) : undefined;
  const env: Env = {
    PORT: String(await freePort()),
    DATA_DIR: folder,
    DATABASE_URL: database?.url,
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...given,
  };
  if (folder && !env.DATABASE_URL) await cp(await migratedTemplate(), folder, { recursive: true });

  return {
    env,
    url: `http://127.0.0.1:${env.PORT}`,
    dataDir: env.DATA_DIR as string,
    async remove() {
      await database?.drop();
      if (folder) await removeFolder(folder);
    },
  };
}
