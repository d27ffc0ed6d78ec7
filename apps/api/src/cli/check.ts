import { formatSize, limits } from '@pgc/shared';
import { withClosers } from '../platform/closers';
import { diskSpace } from '../platform/disk/space';
import type { Settings } from '../platform/settings/settings';
import { failSetup, reasonOf, SetupError } from '../platform/settings/setup-error';
import { unsafeSettings } from '../platform/settings/unsafe-settings';
import { checkAddress, checkCertificate, checkSocket, checkUpload } from './check-address';
import { checkMail } from './check-mail';
import { openOperations, type Call } from './open-operations';
import { counted, plainWordsFor } from './plain-words';

function print(result: 'ok' | 'FAILED' | 'skipped', subject: string, words: string): void {
  console.log(`${result.padEnd(8)}${subject}: ${words}`);
  if (result === 'FAILED') process.exitCode = 1;
}

/** A test resolves with what it found, or rejects with the fault and its remedy. */
async function passes(subject: string, test: Promise<string>): Promise<boolean> {
  try {
    print('ok', subject, await test);
    return true;
  } catch (error) {
    print('FAILED', subject, plainWordsFor(error) ?? reasonOf(error));
    return false;
  }
}

async function checkDatabase(call: Call): Promise<string> {
  const verified = (await call('listAccounts')).filter(({ state }) => state !== 'unverified');
  return `It answers, and holds ${counted(verified.length, 'account')}.`;
}

async function checkFiles(call: Call): Promise<string> {
  const { count, missing } = await call('verifyFiles');
  if (missing.length === 0)
    return `The store takes new files, and holds the ${count} that it should.`;
  throw new SetupError(
    `${missing.length} missing or damaged; for one, ${missing[0]}. Check DATA_DIR and S3_URL, or copy them back from a backup.`,
  );
}

async function checkDisk(settings: Settings): Promise<string> {
  const { free, reserve, forFiles } = await diskSpace(settings).catch(failSetup('DATA_DIR'));
  const fact = `${formatSize(free)} is free, and uploads stop at ${formatSize(reserve)}.`;
  if (forFiles >= limits.uploadBytes) return fact;
  throw new SetupError(`${fact} Free some space, or enlarge the disk.`);
}

async function checkAsMember(settings: Settings, call: Call): Promise<void> {
  const { userId, token } = await call('createProbeAccount');
  await passes('Socket', checkSocket(settings, token));
  await passes('Upload', checkUpload(settings, token));
  await call('deleteProbeAccount', userId);
}

export function check(settings: Settings): Promise<void> {
  return withClosers(async (closers) => {
    for (const fault of unsafeSettings(settings)) print('FAILED', 'Settings', fault);

    const opening = openOperations(settings, closers);
    const call = (await passes('Database', opening.then(checkDatabase))) && (await opening);
    if (call) await passes('Files', checkFiles(call));
    else print('skipped', 'Files', 'This needs the database.');
    await passes('Disk', checkDisk(settings));
    await passes('Mail', checkMail(settings));
    await passes('Certificate', checkCertificate(settings));

    if ((await passes('Address', checkAddress(settings))) && call)
      return checkAsMember(settings, call);
    for (const subject of ['Socket', 'Upload'])
      print('skipped', subject, `This needs the ${call ? 'address' : 'database'}.`);
  });
}
