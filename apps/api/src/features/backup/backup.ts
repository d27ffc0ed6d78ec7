import { pipeline } from 'node:stream/promises';
import { pack, type Pack } from 'tar-stream';
import { countAppliedMigrations } from '../../db/migrate';
import type { Storage } from '../../db/open-storage';
import { listTables, openEmbeddedSnapshot, openServerSnapshot } from '../../db/snapshot';
import { withClosers, type Closers } from '../../platform/closers';
import { SetupError } from '../../platform/settings/setup-error';
import { version } from '../../platform/version';
import { ExpectedFiles, filesAreMissing } from './expected-files';
import {
  FORMAT,
  MANIFEST_NAME,
  type ArchiveOptions,
  type Manifest,
  type Outcome,
  type Progress,
} from './format';
import { holdsData } from './tables';

export type BackupPart = { chunk: Uint8Array; progress: Progress } | { outcome: Outcome };

const refuse = (missing: string[]) =>
  filesAreMissing(
    'Nothing was backed up',
    'Check DATA_DIR and S3_URL. If the files are lost, add --allow-missing to save what remains.',
    missing,
  );

function addText(archive: Pack, name: string, text: string): Promise<void> {
  const bytes = Buffer.from(text);
  return pipeline([bytes], archive.entry({ name, size: bytes.length }));
}

class Backup {
  readonly archive = pack();
  readonly progress: Progress = { rows: 0, files: 0, bytes: 0 };
  private readonly expected = new ExpectedFiles();

  constructor(
    private readonly storage: Storage,
    private readonly options: ArchiveOptions,
  ) {}

  /** The snapshot stays open to the end, since that keeps its rows' files from being erased. */
  write(): Promise<Outcome> {
    return withClosers(async (closers) => {
      await this.addRows(closers);
      const missing = await this.addFiles();
      this.archive.finalize();
      return { ...this.progress, missing };
    });
  }

  private async addRows(closers: Closers): Promise<void> {
    const { archive, progress, storage } = this;
    const pool = storage.db.$client;
    if (!(await holdsData(pool)))
      throw new SetupError('There is nothing to back up here. Check DATA_DIR and DATABASE_URL.');

    const openSnapshot = storage.settings.databaseUrl ? openServerSnapshot : openEmbeddedSnapshot;
    const readRows = await openSnapshot(pool, closers);
    const manifest: Manifest = {
      product: 'private-group-chat',
      format: FORMAT,
      release: version,
      migrations: await countAppliedMigrations(pool),
    };
    await addText(archive, MANIFEST_NAME, JSON.stringify(manifest));

    for (const table of await listTables(pool)) {
      for await (const rows of readRows(table)) {
        const json = `[${rows.join(',\n')}]`;
        this.expected.addRows(table, json);
        await addText(archive, `rows/${table}/${progress.rows}.json`, json);
        progress.rows += rows.length;
      }
    }
  }

  /** Returns what is missing. */
  private async addFiles(): Promise<string[]> {
    const { archive, progress, storage } = this;
    const { present, missing } = await this.expected.compareWith(storage.blobs);
    const lines = missing.map(({ line }) => line);
    if (lines.length > 0 && !this.options.allowMissing) throw refuse(lines);

    progress.totalBytes = present.reduce((bytes, { size }) => bytes + size, 0);
    for (const { key, size } of present) {
      const content = await storage.blobs.read(key);
      if (!content) throw refuse([`${key} vanished during the backup`]);
      await pipeline(content, archive.entry({ name: `files/${key}`, size }));
      progress.files++;
      progress.bytes += size;
    }
    return lines;
  }
}

/** Yields the tar of one moment's rows and files, as fast as it is taken, while the server goes on. */
export async function* backUp(
  storage: Storage,
  options: ArchiveOptions = {},
): AsyncGenerator<BackupPart> {
  const backup = new Backup(storage, options);
  const written = backup.write();
  const ended = written.catch((error: Error) => backup.archive.destroy(error));
  try {
    for await (const chunk of backup.archive as AsyncIterable<Uint8Array>)
      yield { chunk, progress: backup.progress };
    yield { outcome: await written };
  } finally {
    await ended;
  }
}
