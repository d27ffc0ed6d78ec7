import { expect } from 'vitest';
import { serveCommands } from '../src/cli/command-socket';
import { answerCommand } from '../src/cli/operations';
import { openStorage, type Storage } from '../src/db/open-storage';
import { withClosers } from '../src/platform/closers';
import { createLog } from '../src/platform/log';
import { readSettings } from '../src/platform/settings/settings';
import type { Env, TestServer } from './harness';

const ending = (code: number) => (text: string | RegExp) => ({
  code,
  output: typeof text === 'string' ? expect.stringContaining(text) : expect.stringMatching(text),
});
export const success = ending(0);
export const refusal = ending(1);

/** Lets commands reach a server in this process, as they reach a spawned one. */
export async function takeCommands(starting: Promise<TestServer>) {
  const server = await starting;
  const { ctx, stop } = server;
  const commands = await serveCommands(ctx.workDir, (request) => answerCommand(ctx, request));
  return Object.assign(server, { stop: () => commands.close().then(stop) });
}

/** Opens the data as a command does where no server is running. */
export const withStorage = (env: Env, use: (storage: Storage) => Promise<void>) =>
  withClosers(async (closers) =>
    use(await openStorage(readSettings(env), createLog('error'), closers)),
  );
