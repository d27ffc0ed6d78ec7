import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { newFolder, newPlace, removeFolder, runCommand, startServer } from '../../../test/harness';
import { moveIn } from '../../../test/household';
import { temporary, temporaryFolder } from '../../../test/temporary';

const folder = await newFolder();
const archive = join(folder, 'family chat.tar.gz');
const source = await startServer();
afterAll(() => source.stop().then(() => removeFolder(folder)));

const expectSameAt = await moveIn(source);
await source.restart(() => runCommand(['backup', archive], source.env).ended);

async function emptyPlace() {
  const place = await newPlace();
  onTestFinished(() => place.remove());
  return place.env;
}

const refusal = (text: string) => ({ code: 1, output: expect.stringContaining(text) });

test('rows and files come back, also after damaged backups were refused', async () => {
  const env = await emptyPlace();
  const bytes = await readFile(archive);
  const edited = (from, to) =>
    gzipSync(Buffer.from(gunzipSync(bytes).toString('latin1').replace(from, to), 'latin1'));
  const wrong = join(folder, 'wrong');
  for (const [content, message] of [
    [bytes.subarray(0, -2000), 'damaged'],
    [bytes.subarray(0, -4), 'damaged'],
    ['A shopping list', 'not a backup'],
    [edited('private-group-chat', 'some-other-program'), 'not a backup'],
    [edited('"format":1', '"format":2'), 'or later'],
  ]) {
    await writeFile(wrong, content);
    expect(await runCommand(['restore', wrong], env).ended).toEqual(refusal(message));
  }

  expect(await runCommand(['restore', archive], env).ended).toEqual({
    code: 0,
    output: expect.stringContaining('4 files'),
  });
  await expectSameAt(await temporary(startServer(env)));
});

test('a backup is private, and neither command overwrites anything', async () => {
  expect((await stat(archive)).mode & 0o777).toBe(0o600);
  await source.restart(async () => {
    expect(await runCommand(['backup', archive], source.env).ended).toEqual(
      refusal('exists already'),
    );
    expect(await runCommand(['restore', archive], source.env).ended).toEqual(
      refusal('holds data already'),
    );
    expect(await runCommand(['backup', join(folder, 'no/such')], source.env).ended).toEqual(
      refusal('Nothing was backed up: ENOENT'),
    );
  });
});

test('a mistyped data folder does not pass for an empty backup', async () => {
  const target = await temporaryFolder();
  expect(await runCommand(['backup', join(target, 'b')], await emptyPlace()).ended).toEqual(
    refusal('nothing to back up'),
  );
  expect(await readdir(target)).toEqual([]);
});
