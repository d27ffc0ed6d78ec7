#!/usr/bin/env node
import { Command, Option } from 'commander';
import { describeError } from '../platform/log';
import { readSettings } from '../platform/settings/settings';
import { withSettingsFile } from '../platform/settings/settings-file';
import { version } from '../platform/version';
import * as accounts from './account-commands';
import { backUpTo, restoreFrom } from './backup-commands';
import { check } from './check';
import { plainWordsFor } from './plain-words';

const SETTINGS_HELP = `
Settings come from the environment, or from a file. The main ones:
  HOST, PORT            Where to listen (127.0.0.1, 8080)
  DATA_DIR              Where the database and files are kept
  PUBLIC_URL            The address that people use
  TLS_CERT, TLS_KEY     Certificate and key files for HTTPS
  TLS_PROXY             Or the IP address of your TLS proxy
  SMTP_URL, MAIL_FROM   The mail server and sender
  SIGN_UP               "invite" or "open"
  DATABASE_URL          PostgreSQL in place of the embedded database
  REDIS_URL, S3_URL     What several servers share

Give a command the server's settings. All but restore work while the server runs.
docs/hosting.md, in this package, has the rest.`;

const program = new Command('private-group-chat')
  .description('With no command, serves the app until it is stopped.')
  .version(version, '-v, --version', 'Print the version')
  .helpOption('-h, --help', 'Print this help')
  .addOption(new Option('-s, --settings <file>', 'A file of NAME=value lines').env('SETTINGS_FILE'))
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

const settings = () =>
  readSettings(withSettingsFile(process.env, program.opts<{ settings?: string }>().settings));
const command = (usage: string, description: string) =>
  program.command(usage).description(description);

command('invite', 'Print a link with which one person can sign up').action(() =>
  accounts.invite(settings()),
);
command('accounts', 'List the accounts, with their state, last activity and storage').action(() =>
  accounts.list(settings()),
);
command('disable <email>', 'Sign an account out everywhere, and keep it out').action(
  (email: string) => accounts.disable(settings(), email),
);
command('enable <email>', 'Let a disabled account sign in again').action((email: string) =>
  accounts.enable(settings(), email),
);
command('delete <email>', 'Erase an account and its files for good')
  .option('-y, --yes', 'Do not ask first')
  .action((email: string, options: object) => accounts.erase(settings(), email, options));
command(
  'reset-link <email>',
  'Print a link that sets a new password, for someone who gets no mail',
).action((email: string) => accounts.resetLink(settings(), email));
command('check', 'Test the database, files, disk, mail and public address').action(() =>
  check(settings()),
);
command('backup <file>', 'Save all rows and files as a .tar.gz')
  .option('--allow-missing', 'Save what remains, even if files are missing')
  .action((path: string, options: object) => backUpTo(settings(), path, options));
command('restore <file>', 'Load a backup into an empty database')
  .option('--allow-missing', 'Restore what the backup holds, even if files are missing')
  .action((path: string, options: object) => restoreFrom(settings(), path, options));

program.allowExcessArguments().action(async () => {
  if (program.args.length > 0) program.error(`"${program.args[0]}" is not a command.`);
  const given = settings();
  const { serve } = await import('./serve');
  await serve(given);
});

process.on('uncaughtException', (error) => {
  console.error(plainWordsFor(error) ?? JSON.stringify(describeError(error), null, 2));
  process.exit(1);
});
// Whatever this process creates is for its owner alone.
process.umask(0o077);
await program.parseAsync();
