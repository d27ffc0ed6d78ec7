import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { openFolderStore } from '../blobs/folder-store';
import { openS3Store } from '../blobs/s3-store';
import type { Closers } from '../closers';
import { openDatabase } from '../db/open-database';
import type { Settings } from '../settings/settings';
import { blame } from '../settings/setup-error';
import { claimWorkFolder } from './work-folder';

export type Storage = Awaited<ReturnType<typeof openStorage>>;

export async function openStorage(settings: Settings, log: FastifyBaseLogger, closers: Closers) {
  const { workDir, scratchDir, release } = await claimWorkFolder(settings.dataDir).catch(
    blame('DATA_DIR'),
  );
  closers.add(release);
  const db = await openDatabase(settings, log, closers);
  const blobs = settings.s3Url
    ? await openS3Store(settings.s3Url).catch(blame('S3_URL'))
    : await openFolderStore(join(settings.dataDir, 'files'));
  return { db, blobs, workDir, scratchDir };
}
