import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './disk';
import { tryLockFile } from './lock';

/**
 * Makes the data folder private and claims a part of it for this process alone, since servers that
 * share PostgreSQL may share a data folder too. A restart takes over what its predecessor left.
 */
export async function claimWorkFolder(dataDir: string) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await chmod(dataDir, 0o700);

  for (let slot = 1; ; slot++) {
    const workDir = join(dataDir, 'work', String(slot));
    await mkdir(workDir, { recursive: true });
    const release = tryLockFile(join(workDir, 'lock'));
    if (!release) continue;

    const scratchDir = join(workDir, 'scratch');
    await rm(scratchDir, { recursive: true, force: true });
    await mkdir(scratchDir);
    return { workDir, scratchDir, release };
  }
}

export async function listWorkFolders(dataDir: string): Promise<string[]> {
  const slots = await readdir(join(dataDir, 'work')).catch(nullIfMissing);
  return (slots ?? [])
    .filter((slot) => /^\d+$/.test(slot))
    .map((slot) => join(dataDir, 'work', slot));
}
