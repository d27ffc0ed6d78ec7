import { randomBytes, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { HOUR, limits, MB } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makePdf, makePhoto } from '../../../test/fixtures';
import { newGroup, startServer } from '../../../test/harness';
import { blobKeys, download, refusalOf, scratchFiles } from '../../../test/stored';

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

it('with any_order, also when the pieces overlap and all come at once', async () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: pdf.length - 1 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(cuts, fc.nat(9000), async (points, overlap) => {
      keysBefore = await blobKeys(server);
      const upload = newUpload();
      const endAfter = (start) => Math.min(...points.filter((at) => at > start), pdf.length);
      const answers = await Promise.all(
        [...points, 0].map((at) => upload.send(at, endAfter(at) + overlap, { any_order: true })),
      );
      const { body } = answers.find(({ status }) => status === 200);
      expect(pdf.equals(await download(ann, body.url))).toBe(true);
      expect((await newKeys()).filter((key) => !key.startsWith(body.id))).toEqual([]);
    }),
    { seed: 2, numRuns: 10 },
  );
  const { body } = await newUpload().send(5000, 6000, { any_order: true });
  expect(body).toEqual({ received: 0, ahead: [[5000, 6000]], attachment: null });
});

describe('a piece that is cut off', () => {
  /** Resolves with the way to cut it, once the server has read 12,000 of its 20,000 bytes. */
  async function beginPiece({ id }) {
    const fields = Object.entries({ upload_id: id, offset: 0, total_size: pdf.length });
    const part = (name) => `--edge\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
    const head =
      fields.map(([name, value]) => `${part(`"${name}"`)}${value}\r\n`).join('') +
      part('"file"; filename="a.pdf"');
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    socket.write(
      `POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${ann.token}\r\n` +
        'Content-Type: multipart/form-data; boundary=edge\r\n' +
        `Content-Length: ${head.length + 20_012}\r\n\r\n${head}`,
    );
    socket.write(pdf.subarray(0, 12_000));
    const written = async () => {
      const [folder] = await scratchFiles(server);
      return (await stat(join(server.ctx.scratchDir, folder, 'upload'))).size;
    };
    await expect.poll(written).toBe(12_000);
    return async () => {
      socket.destroy();
      await expect.poll(() => scratchFiles(server)).toEqual([]);
    };
  }

  it('is kept as far as it came, and may still be repeated whole', async () => {
    const upload = newUpload();
    const cut = await beginPiece(upload);
    await cut();
    expect((await upload.status()).received).toBe(12_000);
    expect((await upload.send(0, 20_000)).body.received).toBe(20_000);
    expect(pdf.equals(await download(ann, (await upload.send(20_000)).body.url))).toBe(true);
  });

  it('is not kept when its upload was discarded meanwhile', async () => {
    const upload = newUpload();
    const cut = await beginPiece(upload);
    await ann.call('discardUpload', { params: { id: upload.id } });
    await cut();
    expect(await newKeys()).toEqual([]);
  });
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
