import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PoolClient } from 'pg';
import { migrateDatabase, withConnection } from '../../db/migrate';
import type { Storage } from '../../db/open-storage';
import { listTables } from '../../db/snapshot';
import { isBlobKey } from '../../platform/blobs/blob-store';
import { readArchive, type ArchiveEntries } from '../../platform/disk/archive';
import { migrationsDir } from '../../platform/paths';
import { SetupError } from '../../platform/settings/setup-error';
import { ExpectedFiles, filesAreMissing } from './expected-files';
import {
  FORMAT,
  Manifest,
  MANIFEST_NAME,
  type ArchiveOptions,
  type Outcome,
  type Progress,
} from './format';
import { dropOurTables, holdsData, insertRows, withoutForeignKeys } from './tables';

interface RestoreOptions extends ArchiveOptions {
  onProgress?: (progress: Progress) => void;
}

const notABackup = () => new SetupError('That file is not a backup made by this program.');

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
  await dropOurTables(db.$client);
  await migrateDatabase(db.$client, folder);
}

/** One transaction, so that a damaged backup leaves the database empty. */
async function load(
  entries: ArchiveEntries,
  client: PoolClient,
  { blobs, scratchDir }: Storage,
  options: RestoreOptions,
): Promise<Outcome> {
  const progress: Progress = { rows: 0, files: 0, bytes: 0 };
  const expected = new ExpectedFiles();
  const tables = await listTables(client);
  const scratchPath = join(scratchDir, 'restored');

  await client.query('begin; set local idle_in_transaction_session_timeout = 0');
  await withoutForeignKeys(client, async () => {
    for await (const { name, size = 0, content } of entries) {
      const [kind, key = ''] = name.split('/');
      if (kind === 'rows' && tables.includes(key)) {
        const json = await text(content);
        expected.addRows(key, json);
        progress.rows += await insertRows(client, key, json);
      } else if (kind === 'files' && isBlobKey(key)) {
        await writeFile(scratchPath, content);
        await blobs.put(key, scratchPath);
        progress.files++;
        progress.bytes += size;
        // No row gives a thumbnail's size.
        if (key.includes('.')) expected.bytes += size;
        progress.totalBytes = expected.bytes;
      } else {
        throw notABackup();
      }
      options.onProgress?.(progress);
    }
  });

  const missing = (await expected.compareWith(blobs)).missing.map(({ line }) => line);
  if (missing.length > 0 && !options.allowMissing) {
    const remedy = 'Use another backup, or add --allow-missing to restore what this one holds.';
    throw filesAreMissing('Nothing was restored', remedy, missing);
  }
  await client.query('commit');
  return { ...progress, missing };
}

export async function restore(
  storage: Storage,
  path: string,
  options: RestoreOptions = {},
): Promise<Outcome> {
  const pool = storage.db.$client;
  if (await holdsData(pool)) {
    throw new SetupError(
      'This database holds data already. Restore into a new DATA_DIR or a new PostgreSQL database.',
    );
  }

  const entries = readArchive(path, createGunzip());
  const { value: first } = await entries.next();
  const manifest =
    first?.name === MANIFEST_NAME && Manifest.safeParse(JSON.parse(await text(first.content))).data;
  if (!manifest) throw notABackup();

  await migrateAsFarAs(manifest, storage);
  const outcome = await withConnection(pool, (client) => load(entries, client, storage, options));
  await migrateDatabase(pool);
  await pool.query('analyze');
  return outcome;
}
