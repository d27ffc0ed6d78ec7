import { existsSync } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { formatSize, SECOND } from '@pgc/shared';
import {
  shortened,
  type ArchiveOptions,
  type Outcome,
  type Progress,
} from '../features/backup/format';
import { withClosers, type Closers } from '../platform/closers';
import { errorCode, moveFileDurably } from '../platform/disk/disk';
import { diskSpace } from '../platform/disk/space';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings/settings';
import { reasonOf, SetupError } from '../platform/settings/setup-error';
import { findRunningServer } from './command-socket';
import { openBackup, requireOwner } from './open-operations';
import { counted, plainWordsFor } from './plain-words';

function describe({ rows, files, bytes, totalBytes }: Progress): string {
  if (!totalBytes) return `Copying rows: ${rows}`;
  return `Copying files: ${files}, ${formatSize(bytes)} of ${formatSize(totalBytes)} (${Math.floor((100 * bytes) / totalBytes)}%)`;
}

/** Rewrites one line on a terminal, and adds a line now and then to a log. */
function showProgress(closers: Closers): (progress: Progress) => void {
  const { stderr } = process;
  const CLEAR_LINE = '\r\x1b[K';
  const pauseMs = stderr.isTTY ? SECOND / 10 : 5 * SECOND;
  const dueAt = { rows: 0, files: 0 };
  if (stderr.isTTY) closers.add(() => stderr.write(CLEAR_LINE));

  return (progress) => {
    const stage = progress.totalBytes ? 'files' : 'rows';
    if (Date.now() < dueAt[stage]) return;
    dueAt[stage] = Date.now() + pauseMs;
    stderr.write(stderr.isTTY ? CLEAR_LINE + describe(progress) : `${describe(progress)}\n`);
  };
}

function report(done: string, path: string, { rows, files, missing }: Outcome): void {
  console.log(`${done} ${counted(rows, 'row')} and ${counted(files, 'file')}: ${path}`);
  if (missing.length > 0)
    console.error(['It is not complete:', ...shortened(missing)].join('\n  - '));
}

function explain(failure: string, path: string) {
  return (error: unknown): never => {
    if (error instanceof SetupError) throw error;
    const isDamaged = errorCode(error)?.startsWith('Z_');
    const reason = isDamaged
      ? `${path} is damaged, or is not a backup`
      : (plainWordsFor(error) ?? reasonOf(error));
    throw new SetupError(`${failure}: ${reason}`);
  };
}

/** A backup that filled the server's own disk would stop its database. */
async function requireRoomFor(bytes: number, path: string, settings: Settings): Promise<void> {
  const [target, data] = await Promise.all([stat(path), stat(settings.dataDir)]);
  const { forFiles } = await diskSpace(settings);
  if (target.dev !== data.dev || bytes <= forFiles) return;
  throw new SetupError(
    `Nothing was backed up: it would use up the reserve on the server's own disk. Save it to another disk, or remove older backups.`,
  );
}

export async function backUpTo(
  settings: Settings,
  path: string,
  options: ArchiveOptions,
): Promise<void> {
  if (existsSync(path)) throw new SetupError(`${path} exists already. Choose another name.`);
  const draft = `${path}.${process.pid}.partial`;
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopping.abort());

  let outcome: Outcome | undefined;
  await withClosers(async (closers) => {
    const parts = await openBackup(settings, closers, options);
    const file = await open(draft, 'w', 0o600);
    closers.add(() => rm(draft, { force: true }));
    const show = showProgress(closers);

    async function* chunks() {
      let roomFor: number | undefined;
      for await (const part of parts) {
        if ('outcome' in part) return void (outcome = part.outcome);
        const { totalBytes = 0 } = part.progress;
        if (totalBytes !== roomFor) await requireRoomFor((roomFor = totalBytes), draft, settings);
        show(part.progress);
        yield part.chunk;
      }
    }
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(chunks, gzip, file.createWriteStream(), { signal: stopping.signal });
    await moveFileDurably(draft, path);
  }).catch(explain('Nothing was backed up', path));
  if (outcome) report('Backed up', path, outcome);
}

export async function restoreFrom(
  settings: Settings,
  path: string,
  options: ArchiveOptions,
): Promise<void> {
  if (await findRunningServer(settings.dataDir))
    throw new SetupError(
      `A server is running in ${settings.dataDir}. Stop it first, or choose another DATA_DIR.`,
    );
  requireOwner(settings);

  const outcome = await withClosers(async (closers) => {
    const { openStorage } = await import('../db/open-storage');
    const { restore } = await import('../features/backup/restore');
    const storage = await openStorage(settings, createLog('silent'), closers);
    return restore(storage, path, { ...options, onProgress: showProgress(closers) });
  }).catch(explain('The restore failed', path));
  report('Restored', path, outcome);
}
