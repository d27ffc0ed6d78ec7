import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { openFolderStore } from '../platform/blobs/folder-store';
import { openS3Store } from '../platform/blobs/s3-store';
import type { Closers } from '../platform/closers';
import { claimWorkFolder } from '../platform/disk/work-folder';
import type { Settings } from '../platform/settings/settings';
import { failSetup } from '../platform/settings/setup-error';
import { openDatabase } from './open-database';

export type Storage = Awaited<ReturnType<typeof openStorage>>;

export async function openStorage(settings: Settings, log: FastifyBaseLogger, closers: Closers) {
  const { workDir, scratchDir, release } = await claimWorkFolder(settings.dataDir).catch(
    failSetup('DATA_DIR'),
  );
  closers.add(release);
  const db = await openDatabase(settings, log, closers);
  const blobs = settings.s3Url
    ? await openS3Store(settings.s3Url).catch(failSetup('S3_URL'))
    : await openFolderStore(join(settings.dataDir, 'files'));
  return { db, blobs, workDir, scratchDir };
}
