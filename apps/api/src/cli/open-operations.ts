import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@pgc/shared';
import { databaseFolder, DatabaseInUse } from '../db/embedded/database-folder';
import type { Closers } from '../platform/closers';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings/settings';
import { SetupError } from '../platform/settings/setup-error';
import { findRunningServer, type Answer } from './command-socket';
import type { Operations } from './operations';

const WAIT_FOR_DATABASE_SECONDS = 30;

type ArgsOf<Name extends keyof Operations> =
  Parameters<Operations[Name]> extends [unknown, ...infer Args] ? Args : never;

export type Call = <Name extends Exclude<keyof Operations, 'backUp'>>(
  name: Name,
  ...args: ArgsOf<Name>
) => Promise<Awaited<ReturnType<Operations[Name]>>>;

export const hasDatabase = ({ databaseUrl, dataDir }: Settings) =>
  Boolean(databaseUrl) || existsSync(databaseFolder(dataDir));

/** Files that root left in the folder would keep the server from starting. */
export function requireOwner({ dataDir }: Settings): void {
  const owner = statSync(join(dataDir, 'work'), { throwIfNoEntry: false })?.uid;
  if (owner && process.getuid?.() === 0)
    throw new SetupError(`Run this as the user who owns ${dataDir}, with: sudo -u '#${owner}'`);
}

/** A locked database means a server that is starting or stopping, or another command. So it waits. */
async function serverOr(
  settings: Settings,
  closers: Closers,
  openHere: () => Promise<Answer>,
  mayCreate = false,
): Promise<Answer> {
  for (let waited = 0; ; waited++) {
    const server = await findRunningServer(settings.dataDir);
    if (server) return (request) => server({ ...request, databaseUrl: settings.databaseUrl });
    if (!mayCreate && !hasDatabase(settings)) {
      throw new SetupError(
        `There is no database in ${settings.dataDir}. Give this command the server's settings, such as its DATA_DIR.`,
      );
    }
    requireOwner(settings);
    try {
      return await openHere();
    } catch (error) {
      if (!(error instanceof DatabaseInUse) || waited === WAIT_FOR_DATABASE_SECONDS) throw error;
      await closers.close();
      await sleep(SECOND);
    }
  }
}

/** Operations go to the running server. Where there is none, this process opens the data itself. */
export async function openOperations(
  settings: Settings,
  closers: Closers,
  { mayCreate = false } = {},
): Promise<Call> {
  async function openHere(): Promise<Answer> {
    const { openContext } = await import('../open-context');
    const { answerCommand } = await import('./operations');
    const { ctx } = await openContext({ settings: { ...settings, logLevel: 'silent' } }, closers);
    return (request) => answerCommand(ctx, request);
  }
  const answer = await serverOr(settings, closers, openHere, mayCreate);

  return async function call(name: string, ...args: unknown[]) {
    for await (const result of answer({ name, args })) return result;
  } as Call;
}

/** Unlike the other operations this migrates nothing, so a new release can save the old one's data. */
export async function openBackup(settings: Settings, closers: Closers, ...args: ArgsOf<'backUp'>) {
  const answer = await serverOr(settings, closers, async () => {
    const { openStorage } = await import('../db/open-storage');
    const { backUp } = await import('../features/backup/backup');
    const storage = await openStorage(settings, createLog('silent'), closers);
    return () => backUp(storage, ...args);
  });
  return answer({ name: 'backUp', args }) as ReturnType<Operations['backUp']>;
}
