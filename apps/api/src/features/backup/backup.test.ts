import { readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { MB, MINUTE } from '@pgc/shared';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { inChat, newChat } from '../../../test/chatting';
import { refusal, success, takeCommands, withStorage } from '../../../test/commands';
import { isErased } from '../../../test/family';
import { makePdf } from '../../../test/fixtures';
import {
  clientOf,
  newFolder,
  newPlace,
  removeFolder,
  runCommand,
  startServer,
} from '../../../test/harness';
import { moveIn } from '../../../test/household';
import { blobKeys, download, statusOf } from '../../../test/stored';
import { temporary, temporaryFolder } from '../../../test/temporary';
import { isSnapshotOpen } from '../../db/snapshot';
import { backUp } from './backup';
import { restore } from './restore';

const folder = await newFolder();
const archive = join(folder, 'family chat.tar.gz');
const source = await takeCommands(startServer());
afterAll(() => source.stop().then(() => removeFolder(folder)));

const expectSameAt = await moveIn(source);
const backedUp = await runCommand(['backup', archive], source.env).ended;

async function emptyPlace() {
  const place = await newPlace();
  onTestFinished(() => place.remove());
  return place.env;
}

test('a running server is backed up, with progress', () => {
  expect(backedUp).toEqual(
    success(/Copying rows.*Copying files.*%.*Backed up \d+ rows and 4 files/s),
  );
});

test('rows and files come back, also after damaged backups were refused', async () => {
  const env = await emptyPlace();
  const bytes = await readFile(archive);
  const edited = (from, to) =>
    gzipSync(Buffer.from(gunzipSync(bytes).toString('latin1').replace(from, to), 'latin1'));
  const wrong = join(folder, 'wrong');
  await withStorage(env, async (storage) => {
    for (const [content, message] of [
      [bytes.subarray(0, -2000), 'unexpected end'],
      [bytes.subarray(0, -4), 'unexpected end'],
      [edited('private-group-chat', 'some-other-program'), 'not a backup'],
      [edited('"format":1', '"format":2'), 'or later'],
    ]) {
      await writeFile(wrong, content);
      await expect(restore(storage, wrong)).rejects.toThrow(message);
    }
  });
  await writeFile(wrong, 'A shopping list');
  expect(await runCommand(['restore', wrong], env).ended).toEqual(
    refusal('is damaged, or is not a backup'),
  );

  expect(await runCommand(['restore', archive], env).ended).toEqual({
    code: 0,
    output: expect.stringContaining('4 files'),
  });
  await expectSameAt(await temporary(startServer(env)));
});

test('a backup is private, and neither command overwrites anything', async () => {
  expect((await stat(archive)).mode & 0o777).toBe(0o600);
  const run = (args, env = {}) => runCommand(args, { ...source.env, ...env }).ended;
  expect(await run(['backup', archive])).toEqual(refusal('exists already'));
  expect(await run(['restore', archive])).toEqual(refusal('Stop it first'));
  expect(await run(['backup', join(folder, 'no/such')])).toEqual(
    refusal('Nothing was backed up: ENOENT'),
  );
  expect(await run(['backup', join(folder, 'large')], { DISK_RESERVE_MB: '1e9' })).toEqual(
    refusal("reserve on the server's own disk"),
  );
  await expect.poll(() => isSnapshotOpen(source.ctx.db)).toBe(false);
});

test('a backup holds the moment of its start, whatever is sent and deleted meanwhile', async () => {
  const { ann, chatId } = await newChat(source);
  const pdf = makePdf({ size: MB });
  const file = await ann.upload(pdf, 'tickets.pdf');
  const sent = await ann.say('Tickets', { attachment_ids: [file.id] });
  const hitsOf = async (user) => (await download(user, '/search?q=tickets')).items;
  await expect.poll(() => hitsOf(ann)).toHaveLength(1);
  const before = { history: await ann.history(), keys: await blobKeys(source) };

  const parts = backUp(source.ctx);
  const chunks = [(await parts.next()).value.chunk];
  await ann.erase(sent);
  await ann.say('Later', { attachment_ids: [(await ann.upload(makePdf(), 'later.pdf')).id] });
  expect(await statusOf(ann, file.url)).toBe(404);
  for await (const { chunk } of parts) if (chunk) chunks.push(chunk);
  source.clock.advance(MINUTE);
  await expect.poll(() => isErased(source, file)).toBe(true);

  const [path, env] = [join(folder, 'busy'), await emptyPlace()];
  await writeFile(path, gzipSync(Buffer.concat(chunks)));
  expect(await runCommand(['restore', path], env).ended).toEqual(success('Restored'));
  const restored = await temporary(startServer(env));
  const returned = await inChat(clientOf(restored.url, ann.token), chatId);
  expect({ history: await returned.history(), keys: await blobKeys(restored) }).toEqual(before);
  expect(pdf.equals(await download(returned, file.url))).toBe(true);
  expect(await hitsOf(returned)).toHaveLength(1);
});

test('missing and cut files fail a backup and a restore by name, unless they are allowed', async () => {
  const ann = await source.newUser();
  const lost = await ann.upload(makePdf(), 'lost.pdf');
  const cut = await ann.upload(makePdf(), 'cut.pdf');
  await rm(join(source.dataDir, 'files', lost.id));
  await truncate(join(source.dataDir, 'files', cut.id), 10);
  const target = await temporaryFolder();
  const path = join(target, 'partial');
  const named = new RegExp(
    `^(?=.*${lost.id} ."lost.pdf". is missing)(?=.*cut.pdf". has 10 bytes)`,
    's',
  );

  expect(await runCommand(['backup', path], source.env).ended).toEqual(refusal(named));
  expect(await readdir(target)).toEqual([]);
  expect(await runCommand(['backup', path, '--allow-missing'], source.env).ended).toEqual(
    success(named),
  );

  await withStorage(await emptyPlace(), async (storage) => {
    await expect(restore(storage, path)).rejects.toThrow(named);
    expect((await restore(storage, path, { allowMissing: true })).missing.join()).toMatch(named);
    await expect(restore(storage, archive)).rejects.toThrow('holds data already');
  });
});

test('a mistyped data folder does not pass for an empty backup', async () => {
  const target = await temporaryFolder();
  expect(await runCommand(['backup', join(target, 'b')], await emptyPlace()).ended).toEqual(
    refusal('nothing to back up'),
  );
  expect(await readdir(target)).toEqual([]);
});
