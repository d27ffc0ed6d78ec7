import { PRODUCT_NAME } from '@pgc/shared';
import { openStorage } from '../db/open-storage';
import { backUp } from '../features/backup/backup';
import { restore } from '../features/backup/restore';
import { jobs } from '../jobs';
import { Closers } from '../platform/closers';
import { errorCode } from '../platform/disk/disk';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings/settings';
import { SetupError } from '../platform/settings/setup-error';
import { buildServer } from '../server';

export async function serve(settings: Settings): Promise<void> {
  const stopRequested = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const server = await buildServer({ settings, jobs });
  await server.listen();

  console.log(`${PRODUCT_NAME} is ready at ${settings.publicUrl}`);
  console.log(`Its data folder is ${settings.dataDir}`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so links from mail are printed here.');
  if (settings.insecureDevNetwork)
    console.log('INSECURE_DEV_NETWORK is on: do not use real accounts.');

  await stopRequested;
  await server.close();
}

const archiveCommands = {
  backup: { run: backUp, done: 'Backed up', failed: 'Nothing was backed up' },
  restore: { run: restore, done: 'Restored', failed: 'The restore failed' },
};

export async function runArchiveCommand(
  name: keyof typeof archiveCommands,
  settings: Settings,
  path: string,
): Promise<void> {
  const { run, done, failed } = archiveCommands[name];
  const closers = new Closers();
  try {
    const storage = await openStorage(settings, createLog('silent'), closers);
    const { rows, files } = await run(storage, path);
    console.log(`${done} ${rows} rows and ${files} files: ${path}`);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const isDamaged = errorCode(error)?.startsWith('Z_');
    throw new SetupError(
      `${failed}: ${isDamaged ? `${path} is damaged, or is not a backup` : (error as Error).message}`,
    );
  } finally {
    await closers.close();
  }
}
