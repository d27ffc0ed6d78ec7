import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { limits, MB } from '@pgc/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { contentKey } from '../../src/features/media/loose-blobs';
import { openS3Store } from '../../src/platform/blobs/s3-store';
import { refusal, success } from '../commands';
import { makePdf } from '../fixtures';
import { newDatabase, runCommand, runSql, spawnServer } from '../harness';
import { moveIn } from '../household';
import { blobKeys } from '../stored';
import { temporary, temporaryFolder } from '../temporary';
import { at, chatAcross, startPair } from './cluster';
import { startPostgres, startRedis, startS3 } from './services';

let postgres, redis, s3;
beforeAll(async () => {
  postgres = await startPostgres();
  redis = await startRedis();
  s3 = await startS3();
});
afterAll(() => Promise.all([postgres?.stop(), redis?.stop(), s3?.stop()]));

test('a backup moves the embedded default into PostgreSQL and S3, and back', async () => {
  const folder = await temporaryFolder();
  async function move(from, to) {
    const archive = join(folder, randomUUID());
    expect((await runCommand(['backup', archive], from).ended).output).toContain('Backed up');
    expect((await runCommand(['restore', archive], to).ended).output).toContain('Restored');
  }
  const small = await temporary(spawnServer({ DATABASE_URL: undefined }));
  const expectSameAt = await moveIn(small);
  await small.kill('SIGTERM');

  const large = {
    DATA_DIR: join(folder, 'large'),
    DATABASE_URL: (await newDatabase(postgres.url)).url,
    S3_URL: `${s3.url}-moved`,
  };
  const smallAgain = { DATA_DIR: join(folder, 'small'), DATABASE_URL: undefined };
  await move(small.env, large);
  const running = await temporary(spawnServer(large));
  await move(large, smallAgain);
  await expectSameAt(running);
  await expectSameAt(await temporary(spawnServer(smallAgain)));
}, 300_000);

test('the pieces of one upload may go to different servers, and deleting it empties the store', async () => {
  const servers = await startPair(postgres, redis, { S3_URL: s3.url });
  const { ann, ben } = await chatAcross(...servers);
  const pdf = Buffer.from(makePdf({ pages: 2, size: 7 * MB }));
  const upload = { upload_id: randomUUID(), total_size: pdf.length };
  let answer;
  for (let offset = 0; offset < pdf.length; offset += limits.uploadPieceBytes) {
    const piece = pdf.subarray(offset, offset + limits.uploadPieceBytes);
    answer = await at(servers.reverse()[0], ann).upload(piece, 'plan.pdf', { ...upload, offset });
  }
  const ack = await ann.say('', { attachment_ids: [answer.id] });

  const [file] = (await ben.socket.next('message.new')).message.attachments;
  expect(file.page_count).toBe(2);
  expect(pdf.equals((await ben.request('GET', file.url)).body)).toBe(true);
  for (const [start, end] of [
    [0, 0],
    [5, 20],
  ]) {
    const { body } = await ben.request('GET', file.url, undefined, {
      range: `bytes=${start}-${end}`,
    });
    expect(body).toEqual(pdf.subarray(start, end + 1));
  }

  await ann.erase(ack);
  const store = await openS3Store(s3.url);
  await expect.poll(async () => (await store.read(contentKey(file.id)))?.destroy()).toBeUndefined();
});

test('a command erases an account from PostgreSQL and S3, and ends its socket on any server', async () => {
  const S3_URL = `${s3.url}-erasure`;
  const [first, second] = await startPair(postgres, redis, { S3_URL });
  const { ann, ben } = await chatAcross(first, second);
  await ben.say('Tickets', { attachment_ids: [(await ben.upload(makePdf(), 'a.pdf')).id] });
  const stored = async () => blobKeys({ ctx: { blobs: await openS3Store(S3_URL) } });
  expect(await stored()).toHaveLength(2);

  const elsewhere = { ...first.env, DATA_DIR: await temporaryFolder() };
  const withoutFiles = runCommand(['backup', join(elsewhere.DATA_DIR, 'b')], {
    ...elsewhere,
    S3_URL: '',
  });
  expect(await withoutFiles.ended).toEqual(refusal('"a.pdf") is missing'));
  expect(await runCommand(['delete', ben.email, '--yes'], elsewhere).ended).toEqual(
    success('is erased'),
  );
  await ben.socket.closed;
  expect(await stored()).toEqual([]);
  expect(await ann.history()).toMatchObject([{ body: 'Tickets', attachments: [] }]);
  const { rows } = await runSql(first.env.DATABASE_URL, 'select email from accounts');
  expect(rows).toEqual([{ email: ann.email }]);
});

test('a wrong secret for the store is explained', async () => {
  await expect(openS3Store(s3.url.replace('cret', 'wrong'))).rejects.toThrow(
    'Check the key and secret',
  );
});

test('while the store is down, uploads are told to retry and text still flows', async () => {
  const { ann } = await chatAcross(...(await startPair(postgres, redis, { S3_URL: s3.url })));
  await s3.kill();
  expect((await ann.tryUpload(Buffer.from('Milk'), 'list.txt')).status).toBe(503);
  expect(await ann.say()).toMatchObject({ type: 'message.ack' });
});
