#!/usr/bin/env node
import { describeError } from '../platform/log';
import { readSettings } from '../platform/settings/settings';
import { SetupError } from '../platform/settings/setup-error';
import { version } from '../platform/version';
import { runArchiveCommand, serve } from './commands';

const HELP = `Usage:
  private-group-chat               Serve the app until stopped
  private-group-chat backup FILE   Save all rows and files as FILE, a .tar.gz
  private-group-chat restore FILE  Load FILE into an empty database
  private-group-chat --version
  private-group-chat --help

Settings come from the environment. The main ones:
  HOST, PORT            Where to listen (127.0.0.1, 8080)
  DATA_DIR              Where the database, files and mail are kept
  PUBLIC_URL            The address that people use
  TLS_CERT, TLS_KEY     Certificate and key files for HTTPS
  TLS_PROXY             Or the IP address of your TLS proxy
  SMTP_URL, MAIL_FROM   The mail server and sender
  DATABASE_URL          PostgreSQL in place of the embedded database
  REDIS_URL, S3_URL     What several servers share

docs/hosting.md, in this package, describes them all.`;

async function main(args: string[]): Promise<void> {
  const [command, path] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (args.includes('--version') || args.includes('-v')) return console.log(version);
  if (command === undefined) return serve(readSettings(process.env));
  if (command !== 'backup' && command !== 'restore') {
    throw new SetupError(`"${command}" is not a command or an option.\n\n${HELP}`);
  }
  if (!path || path.startsWith('-') || args.length > 2)
    throw new SetupError(`Usage: private-group-chat ${command} FILE`);
  return runArchiveCommand(command, readSettings(process.env), path);
}

process.on('uncaughtException', (error) => {
  console.error(
    error instanceof SetupError ? error.message : JSON.stringify(describeError(error), null, 2),
  );
  process.exit(1);
});
// Whatever this process creates is for its owner alone.
process.umask(0o077);
await main(process.argv.slice(2));
