import { createReadStream } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PoolClient } from 'pg';
import { extract } from 'tar-stream';
import { migrateDatabase, withConnection } from '../../db/migrate';
import type { Storage } from '../../db/open-storage';
import { isBlobKey } from '../../platform/blobs/blob-store';
import { migrationsDir } from '../../platform/paths';
import { SetupError } from '../../platform/settings/setup-error';
import { FORMAT, Manifest, MANIFEST_NAME, type Totals } from './format';
import { holdsRows, insertRows, listTables, withoutForeignKeys } from './tables';

type Entries = AsyncGenerator<{ name: string; content: AsyncIterable<Uint8Array> }, undefined>;

const notABackup = () => new SetupError('That file is not a backup made by this program.');

async function* readEntries(path: string): Entries {
  const archive = extract();
  // A failure anywhere in the pipeline also ends the loop below, with its error.
  pipeline(createReadStream(path), createGunzip(), archive, () => {});
  for await (const entry of archive)
    yield { name: entry.header.name, content: entry as AsyncIterable<Uint8Array> };
}

/** Gives the database the shape that it had when the backup was made. */
async function migrateAsFarAs(manifest: Manifest, { db, scratchDir }: Storage): Promise<void> {
  const folder = join(scratchDir, 'migrations');
  await cp(migrationsDir, folder, { recursive: true });
  const journalPath = join(folder, 'meta', '_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8')) as { entries: unknown[] };
  if (manifest.format > FORMAT || manifest.migrations > entries.length) {
    throw new SetupError(`This backup needs release ${manifest.release} or later.`);
  }
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, manifest.migrations) }));
  await migrateDatabase(db.$client, folder);
}

/** One transaction, so that a damaged backup leaves the database empty. */
async function load(entries: Entries, client: PoolClient, storage: Storage): Promise<Totals> {
  const totals = { rows: 0, files: 0 };
  const tables = await listTables(client);
  const scratchPath = join(storage.scratchDir, 'restored');

  await client.query('begin; set local idle_in_transaction_session_timeout = 0');
  await withoutForeignKeys(client, async () => {
    for await (const { name, content } of entries) {
      const [kind, key = ''] = name.split('/');
      if (kind === 'rows' && tables.includes(key)) {
        totals.rows += await insertRows(client, key, await text(content));
      } else if (kind === 'files' && isBlobKey(key)) {
        await writeFile(scratchPath, content);
        await storage.blobs.put(key, scratchPath);
        totals.files++;
      } else {
        throw notABackup();
      }
    }
  });
  await client.query('commit');
  return totals;
}

export async function restore(storage: Storage, path: string): Promise<Totals> {
  const pool = storage.db.$client;
  if (await withConnection(pool, holdsRows)) {
    throw new SetupError(
      'This database holds data already. Restore into a new DATA_DIR or a new PostgreSQL database.',
    );
  }

  const entries = readEntries(path);
  const { value: first } = await entries.next();
  const manifest =
    first?.name === MANIFEST_NAME && Manifest.safeParse(JSON.parse(await text(first.content))).data;
  if (!manifest) throw notABackup();

  await migrateAsFarAs(manifest, storage);
  const totals = await withConnection(pool, (client) => load(entries, client, storage));
  await migrateDatabase(pool);
  await pool.query('analyze');
  return totals;
}
