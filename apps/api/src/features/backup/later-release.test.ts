import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withStorage } from '../../../test/commands';
import { firstRelease } from '../../../test/first-release';
import { newPlace } from '../../../test/harness';
import { temporaryFolder } from '../../../test/temporary';
import * as paths from '../../platform/paths';
import { restore } from './restore';

test('a later release restores a backup and then migrates its rows', async () => {
  const place = await newPlace();
  onTestFinished(place.remove);
  const folder = await temporaryFolder();

  await cp(paths.migrationsDir, folder, { recursive: true });
  const journal = join(folder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  entries.push({ tag: 'later', when: entries.at(-1).when + 1 });
  await writeFile(journal, JSON.stringify({ entries }));
  await writeFile(join(folder, 'later.sql'), 'alter table users rename display_name to nickname');
  vi.spyOn(paths, 'migrationsDir', 'get').mockReturnValue(folder);

  await withStorage(place.env, async (storage) => {
    await restore(storage, firstRelease.backupPath);
    expect(
      (await storage.db.execute('select nickname from users order by 1 limit 1')).rows,
    ).toEqual([{ nickname: 'Ann' }]);
  });
});
