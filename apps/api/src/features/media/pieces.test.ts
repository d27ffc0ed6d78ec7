import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR, limits, MB } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makePdf, makePhoto } from '../../../test/fixtures';
import { newGroup, startServer } from '../../../test/harness';
import { blobKeys, download, refusalOf } from '../../../test/stored';

const QUOTA = 30 * MB;
const pdf = makePdf({ size: 30_000 });

let server, ann, keysBefore;
beforeAll(async () => {
  server = await startServer({ ACCOUNT_QUOTA_MB: String(QUOTA / MB) });
});
beforeEach(async () => {
  ann = await server.newUser();
  keysBefore = await blobKeys(server);
});
afterAll(() => server.stop());

const newKeys = async () => (await blobKeys(server)).filter((key) => !keysBefore.includes(key));

function newUpload(bytes = pdf, name = 'a.pdf') {
  const id = randomUUID();
  return {
    id,
    status: (user = ann) => user.call('getUploadStatus', { params: { id } }),
    send: (start, end?, fields?) =>
      ann.tryUpload(bytes.subarray(start, end), name, {
        upload_id: id,
        offset: start,
        total_size: bytes.length,
        ...fields,
      }),
  };
}

it('resumes after a restart, and keeps only the finished file', async () => {
  const upload = newUpload();
  expect(await upload.send(0, 10_000)).toMatchObject({ status: 202, body: { received: 10_000 } });
  await server.restart();
  expect(await upload.status()).toEqual({ received: 10_000, attachment: null });
  await upload.send(10_000, 20_000);
  const { status, body } = await upload.send(20_000);
  expect([status, body.page_count]).toEqual([200, 1]);
  expect(pdf.equals(await download(ann, body.url))).toBe(true);
  expect((await upload.status()).attachment).toEqual(body);
  expect(await newKeys()).toEqual([body.id, `${body.id}.thumbnail`]);
});

it('puts the file together however it is cut and whichever pieces come twice at once', async () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: pdf.length - 1 }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      cuts,
      fc.infiniteStream(fc.integer({ min: 1, max: 3 })),
      async (points, copies) => {
        keysBefore = await blobKeys(server);
        const upload = newUpload();
        const starts = [0, ...points.sort((a, b) => a - b)];
        let answers;
        for (const [index, start] of starts.entries()) {
          const repeats = Array.from({ length: copies.next().value });
          answers = await Promise.all(repeats.map(() => upload.send(start, starts[index + 1])));
        }
        for (const answer of answers)
          expect(answer).toMatchObject({ status: 200, body: answers[0].body });
        expect(pdf.equals(await download(ann, answers[0].body.url))).toBe(true);
        expect(await newKeys()).toHaveLength(2);
      },
    ),
    { seed: 4, numRuns: 15 },
  );
});

it('refuses a gap, an overlap and figures that contradict each other, losing nothing', async () => {
  const upload = newUpload();
  await upload.send(0, 10_000);
  expect(refusalOf(await upload.send(10_001))).toEqual([409, 'wrong_offset']);
  expect(refusalOf(await upload.send(9999))).toEqual([409, 'wrong_offset']);
  for (const fields of [
    { total_size: 40_000 },
    { total_size: 5 },
    { offset: -1 },
    { upload_id: 'x' },
  ])
    expect(refusalOf(await upload.send(10_000, 20_000, fields))).toEqual([400, 'invalid']);
  expect(refusalOf(await ann.tryUpload(pdf, 'a.pdf', { offset: 0 }))).toEqual([400, 'invalid']);
  expect((await upload.send(10_000)).status).toBe(200);
});

it('refuses an oversize or unsupported file at its first piece', async () => {
  const sendFirst = (size) => newUpload().send(0, 10_000, { total_size: size });
  expect(refusalOf(await sendFirst(limits.uploadBytes + 1))).toEqual([413, 'too_large']);
  expect((await newUpload(randomBytes(30_000), 'a.mp4').send(0, 10_000)).status).toBe(415);
  expect(await newKeys()).toEqual([]);
  expect((await sendFirst(limits.uploadBytes)).status).toBe(202);
});

it("stores a repeated whole upload once, and keeps each person's upload ids apart", async () => {
  const upload = newUpload();
  const fields = { upload_id: upload.id };
  const answers = await Promise.all([1, 2, 3].map(() => ann.upload(pdf, 'a.pdf', fields)));
  expect(answers).toEqual(Array(3).fill(await ann.upload(pdf, 'a.pdf', fields)));
  expect(await newKeys()).toHaveLength(2);

  const ben = await server.newUser();
  expect(await upload.status(ben)).toEqual({ received: 0, attachment: null });
  expect((await ben.upload(pdf, 'a.pdf', fields)).id).not.toBe(answers[0].id);
});

it('sweeps an upload a day after its latest piece, and takes it again', async () => {
  const upload = newUpload();
  const sweepAfter = (hours) => {
    server.clock.advance(hours * HOUR);
    return server.runJob('sweep-files');
  };
  await upload.send(0, 10_000);
  await sweepAfter(20);
  await upload.send(10_000, 20_000);
  await sweepAfter(20);
  expect((await upload.status()).received).toBe(20_000);
  await sweepAfter(5);
  expect([(await upload.status()).received, await newKeys()]).toEqual([0, []]);
  expect(refusalOf(await upload.send(20_000))).toEqual([409, 'wrong_offset']);
  expect((await upload.send(0)).status).toBe(200);
});

it('starts over when a stored piece has gone missing', async () => {
  const upload = newUpload();
  await upload.send(0, 10_000);
  await server.ctx.blobs.remove(await newKeys());
  expect(refusalOf(await upload.send(10_000))).toEqual([409, 'wrong_offset']);
  expect((await upload.status()).received).toBe(0);
});

it("discards the caller's own pieces and unsent files, but none that is in use", async () => {
  const discard = (id, user = ann) => user.call('discardUpload', { params: { id } });
  const [partial, whole] = [newUpload(), newUpload()];
  await partial.send(0, 10_000);
  await whole.send(0);
  const ben = await server.newUser();
  for (const { id } of [partial, whole]) await discard(id, ben);
  expect((await partial.status()).received).toBe(10_000);
  expect((await whole.status()).attachment).not.toBeNull();
  for (const { id } of [partial, whole, whole]) await discard(id);
  expect(await newKeys()).toEqual([]);

  const id = randomUUID();
  const photo = await ann.upload(await makePhoto(), 'a.jpg', { upload_id: id });
  const group = await newGroup(ann);
  await ann.call('updateGroup', { params: { id: group.id }, body: { photo_id: photo.id } });
  await discard(id);
  expect(await download(ann, photo.url)).toHaveLength(photo.size);
});

describe('the quota', () => {
  const text = (size) => Buffer.alloc(size, 'a');

  it('is met exactly, counting a file sent in pieces once', async () => {
    await ann.upload(text(20 * MB), 'a.txt');
    const rest = newUpload(text(10 * MB), 'b.txt');
    await rest.send(0, 9 * MB);
    expect((await rest.send(9 * MB)).status).toBe(200);
    const over = await ann.tryUpload(text(1), 'c.txt');
    expect(refusalOf(over)).toEqual([413, 'quota_exceeded']);
    expect(over.body.error.message).toContain('30 MB');
    expect(refusalOf(await newUpload().send(0, 10))).toEqual([413, 'quota_exceeded']);
    expect(await newKeys()).toHaveLength(2);
  });

  it('holds against simultaneous uploads', async () => {
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => ann.tryUpload(text(11 * MB), 'a.txt')),
    );
    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 200, 413, 413]);
  });
});
