import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { BlobStore } from '../platform/blobs/blob-store';
import { openFolderStore } from '../platform/blobs/folder-store';
import { openS3Store } from '../platform/blobs/s3-store';
import type { Closers } from '../platform/closers';
import { claimWorkFolder } from '../platform/disk/work-folder';
import type { Settings } from '../platform/settings/settings';
import { failSetup } from '../platform/settings/setup-error';
import type { Db } from './database';
import { openDatabase } from './open-database';

export interface Storage {
  settings: Settings;
  db: Db & { $client: Pool };
  blobs: BlobStore;
  /** This process's own part of the data folder. */
  workDir: string;
  /** For files on their way into `blobs`; emptied at start. */
  scratchDir: string;
}

export async function openStorage(
  settings: Settings,
  log: FastifyBaseLogger,
  closers: Closers,
): Promise<Storage> {
  const { workDir, scratchDir, release } = await claimWorkFolder(settings.dataDir).catch(
    failSetup('DATA_DIR'),
  );
  closers.add(release);
  const db = await openDatabase(settings, log, closers);
  const blobs = settings.s3Url
    ? await openS3Store(settings.s3Url).catch(failSetup('S3_URL'))
    : await openFolderStore(join(settings.dataDir, 'files'));
  return { settings, db, blobs, workDir, scratchDir };
}
