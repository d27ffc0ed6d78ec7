import { createWriteStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import type { PoolClient } from 'pg';
import { pack, type Pack } from 'tar-stream';
import { countAppliedMigrations, withConnection } from '../../db/migrate';
import type { Storage } from '../../db/open-storage';
import type { BlobStore } from '../../platform/blobs/blob-store';
import { moveFileDurably } from '../../platform/disk/disk';
import { SetupError } from '../../platform/settings/setup-error';
import { version } from '../../platform/version';
import { FORMAT, MANIFEST_NAME, type Manifest, type Totals } from './format';
import { holdsRows, listTables, readRows } from './tables';

function addText(archive: Pack, name: string, text: string): Promise<void> {
  const bytes = Buffer.from(text);
  return pipeline([bytes], archive.entry({ name, size: bytes.length }));
}

async function addRows(archive: Pack, client: PoolClient): Promise<number> {
  await client.query('begin isolation level repeatable read read only');
  const migrations = await countAppliedMigrations(client);
  if (!(await holdsRows(client))) {
    throw new SetupError('There is nothing to back up here. Check DATA_DIR and DATABASE_URL.');
  }
  const manifest: Manifest = {
    product: 'private-group-chat',
    format: FORMAT,
    release: version,
    migrations,
  };
  await addText(archive, MANIFEST_NAME, JSON.stringify(manifest));

  let count = 0;
  for (const table of await listTables(client)) {
    for await (const rows of readRows(client, table)) {
      await addText(archive, `rows/${table}/${count}.json`, `[${rows.join(',\n')}]`);
      count += rows.length;
    }
  }
  return count;
}

async function addFiles(archive: Pack, blobs: BlobStore): Promise<number> {
  let count = 0;
  for await (const { key, size } of blobs.list()) {
    const content = await blobs.read(key);
    if (!content) continue;
    await pipeline(content, archive.entry({ name: `files/${key}`, size }));
    count++;
  }
  return count;
}

/** Rows go first: a file is stored before any row refers to it. */
async function fill(archive: Pack, { db, blobs }: Storage): Promise<Totals> {
  const rows = await withConnection(db.$client, (client) => addRows(archive, client));
  const files = await addFiles(archive, blobs);
  archive.finalize();
  return { rows, files };
}

export async function backUp(storage: Storage, path: string): Promise<Totals> {
  if (existsSync(path)) throw new SetupError(`${path} exists already. Choose another name.`);
  const draft = `${path}.partial`;
  const archive = pack();
  const written = pipeline(
    archive,
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(draft, { mode: 0o600 }),
  );

  try {
    const [, totals] = await Promise.all([written, fill(archive, storage)]);
    await moveFileDurably(draft, path);
    return totals;
  } catch (error) {
    archive.destroy();
    await written.catch(() => {});
    await rm(draft, { force: true });
    throw error;
  }
}
