import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../../test/harness';
import { temporary, temporaryFolder } from '../../../test/temporary';
import * as paths from '../../platform/paths';
import { backUp } from './backup';
import { restore } from './restore';

test('a later release restores a backup and then migrates its rows', async () => {
  const [old, fresh] = [await temporary(startServer()), await temporary(startServer())];
  const folder = await temporaryFolder();
  await old.newUser('Ann');
  await backUp(old.ctx, join(folder, 'backup'));

  await cp(paths.migrationsDir, folder, { recursive: true });
  const journal = join(folder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  entries.push({ tag: 'later', when: entries.at(-1).when + 1 });
  await writeFile(journal, JSON.stringify({ entries }));
  await writeFile(join(folder, 'later.sql'), 'alter table users rename display_name to nickname');
  vi.spyOn(paths, 'migrationsDir', 'get').mockReturnValue(folder);

  await restore(fresh.ctx, join(folder, 'backup'));
  expect((await fresh.ctx.db.execute('select nickname from users')).rows).toEqual([
    { nickname: 'Ann' },
  ]);
});
