// The part of each command that needs the data. It runs in the server, or else in the command.
import type { Context } from '../context';
import {
  createResetLink,
  deleteAccountNow,
  describeAccount,
  listAccounts,
  setDisabled,
} from '../features/accounts/administration';
import { createProbeAccount, deleteProbeAccount } from '../features/accounts/probe-account';
import { createSignUpLink } from '../features/accounts/sign-up-invites';
import { backUp } from '../features/backup/backup';
import { verifyFiles } from '../features/backup/verify-files';
import { reasonOf, SetupError } from '../platform/settings/setup-error';
import type { CommandRequest } from './command-socket';
import { plainWordsFor } from './plain-words';

const operations = {
  createSignUpLink,
  listAccounts,
  describeAccount,
  setDisabled,
  deleteAccountNow,
  createResetLink,
  verifyFiles,
  createProbeAccount,
  deleteProbeAccount,
  backUp,
};
export type Operations = typeof operations;

type Operation = (ctx: Context, ...args: unknown[]) => Promise<unknown> | AsyncGenerator<unknown>;

export async function* answerCommand(
  ctx: Context,
  { name, args, databaseUrl }: CommandRequest,
): AsyncGenerator<unknown> {
  const operation = (operations as Record<string, unknown>)[name] as Operation | undefined;
  if (!operation)
    throw new SetupError('The running server is of another release. Restart it first.');
  if (databaseUrl && databaseUrl !== ctx.settings.databaseUrl) {
    throw new SetupError(
      `The server that runs in ${ctx.settings.dataDir} has another DATABASE_URL. Give this command that server's settings, or another DATA_DIR.`,
    );
  }

  try {
    const result = operation(ctx, ...args);
    if (result instanceof Promise) yield await result;
    else yield* result;
  } catch (err) {
    if (!(err instanceof SetupError)) ctx.log.error({ err }, 'A command failed');
    // Drizzle's own message lists the query's parameters.
    throw new SetupError(
      plainWordsFor(err) ?? `That failed: ${reasonOf((err as Error).cause ?? err)}`,
    );
  }
}
