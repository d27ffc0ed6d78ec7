import { createInterface } from 'node:readline';
import { formatSize } from '@pgc/shared';
import type { AccountSummary } from '../features/accounts/administration';
import { withClosers } from '../platform/closers';
import type { Settings } from '../platform/settings/settings';
import { SetupError } from '../platform/settings/setup-error';
import { hasDatabase, openOperations, type Call } from './open-operations';
import { counted, printable } from './plain-words';

const withOperations = <Result>(settings: Settings, use: (call: Call) => Promise<Result>) =>
  withClosers(async (closers) => use(await openOperations(settings, closers)));

export async function invite(settings: Settings): Promise<void> {
  const isNew = !hasDatabase(settings);
  await withClosers(async (closers) => {
    const call = await openOperations(settings, closers, { mayCreate: true });
    console.log(await call('createSignUpLink'));
  });
  if (isNew && hasDatabase(settings))
    console.error(`This link is for a new, empty database in ${settings.dataDir}.`);
}

/** The name goes last, since its width on screen is not its length. */
function tableOf(accounts: readonly AccountSummary[]): string {
  const heading = ['EMAIL', 'STATE', 'LAST ACTIVE (UTC)', 'STORAGE', 'NAME'];
  const rows = [
    heading,
    ...accounts.map(({ email, state, lastActiveAt, bytes, name }) => [
      email,
      state,
      lastActiveAt?.toISOString().slice(0, 16).replace('T', ' ') ?? 'never',
      formatSize(bytes),
      printable(name),
    ]),
  ];
  const widths = heading.map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  return rows
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export async function list(settings: Settings): Promise<void> {
  const listed = await withOperations(settings, (call) => call('listAccounts'));
  const countOf = (wanted: AccountSummary['state']) =>
    listed.filter(({ state }) => state === wanted).length;
  const bytes = listed.reduce((total, account) => total + account.bytes, 0);
  const unverified = countOf('unverified');

  if (listed.length > 0) console.log(`${tableOf(listed)}\n`);
  const totals = [
    counted(listed.length - unverified, 'account'),
    countOf('disabled') > 0 && `${countOf('disabled')} of them disabled`,
    unverified > 0 && counted(unverified, 'unverified sign-up'),
    `${formatSize(bytes)} stored`,
  ];
  console.log(`Total: ${totals.filter(Boolean).join(', ')}`);
}

export async function disable(settings: Settings, email: string): Promise<void> {
  await withOperations(settings, (call) => call('setDisabled', email, true));
  console.log(`${email} is disabled, and signed out everywhere. "enable" undoes this.`);
}

export async function enable(settings: Settings, email: string): Promise<void> {
  await withOperations(settings, (call) => call('setDisabled', email, false));
  console.log(`${email} can sign in again.`);
}

async function readLine(question: string): Promise<string> {
  process.stdout.write(question);
  const lines = createInterface({ input: process.stdin });
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return first.done ? '' : first.value.trim().toLowerCase();
}

export function erase(settings: Settings, typed: string, { yes = false }): Promise<void> {
  return withOperations(settings, async (call) => {
    const { email, name, bytes } = await call('describeAccount', typed);
    const question = `Erase ${printable(name)} <${email}> and ${formatSize(bytes)} of their files? This cannot be undone. Type yes to go on: `;
    if (!yes && !['yes', 'y', email].includes(await readLine(question)))
      throw new SetupError('Nothing was erased. Answer yes, or add --yes.');
    await call('deleteAccountNow', email);
    console.log(`${email} is erased.`);
  });
}

export async function resetLink(settings: Settings, email: string): Promise<void> {
  console.log(await withOperations(settings, (call) => call('createResetLink', email)));
  console.error(
    'It works once, within an hour. Whoever has it can take the account, so give it only to its owner.',
  );
}
