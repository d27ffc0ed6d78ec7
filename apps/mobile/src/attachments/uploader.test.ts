import { randomUUID } from 'node:crypto';
import { MB } from '@pgc/shared';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { quickUser } from '../../../api/test/family';
import { makePdf } from '../../../api/test/fixtures';
import { startServer } from '../../../api/test/harness';
import { download } from '../../../api/test/stored';
import { startProxy } from '../../test/faulty-proxy';
import { forever, newHardware } from '../../test/node-device';
import { startShapedLink } from '../../test/shaped-link';
import { defaultTimings } from '../ws/timings';
import { createUploader } from './uploader';

const UPLOAD = 'POST /media';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function uploaderBehind(link, timings = {}) {
  const [user, hardware] = await Promise.all([quickUser(server), newHardware()]);
  onTestFinished(async () => {
    link.stop();
    await hardware.remove();
  });
  const { device } = hardware.boot();
  const uploader = createUploader(
    { device, serverUrl: link.url, userId: user.id, token: user.token },
    { ...defaultTimings, firstRetryMs: 200, ...timings },
  );
  async function newPdf(size, name = 'a.pdf') {
    const [id, bytes] = [randomUUID(), makePdf({ size })];
    await device.files.keep((await hardware.pick(bytes, name)).uri, id);
    return { id, key: id, name, size, bytes };
  }
  async function expectWhole(outcome, { bytes }) {
    expect(outcome).toMatchObject({ status: 'done' });
    expect(bytes.equals(await download(user, outcome.attachment.url))).toBe(true);
  }
  return { uploader, user, newPdf, expectWhole };
}

test('three files get through a link that is cut again and again, and few bytes go twice', async () => {
  const link = await startShapedLink(server.url, { upKbit: 8000, cutEveryBytesUp: 0.7 * MB });
  const { uploader, newPdf, expectWhole } = await uploaderBehind(link);
  const files = await Promise.all([0.5 * MB, 2.5 * MB, MB].map((size) => newPdf(size)));
  const seen = [];
  const outcomes = await Promise.all(
    files.map((file, at) =>
      uploader.upload(file, { onProgress: (bytes) => at === 1 && seen.push(bytes) }),
    ),
  );
  for (const [at, file] of files.entries()) await expectWhole(outcomes[at], file);
  expect(link.cuts).toBeGreaterThan(4);
  expect(link.bytes.up).toBeLessThan(1.25 * 4 * MB);
  expect(seen).toEqual(seen.toSorted((a, b) => a - b));
  expect(seen.at(-1)).toBe(2.5 * MB);
});

test('25 MB passes a proxy that takes 1 MB a request, and a stored piece is never repeated', async () => {
  const proxy = await startProxy(server.url);
  const { uploader, newPdf, expectWhole } = await uploaderBehind(proxy);
  let sent = 0;
  proxy.onRequest = (line, body) => {
    sent += body.length;
    return body.length >= 1e6
      ? 413
      : line === UPLOAD && proxy.count(UPLOAD) % 5 === 0 && 'lose the answer';
  };
  const file = await newPdf(25 * MB);
  await expectWhole(await uploader.upload(file), file);
  expect(sent).toBeLessThan(1.01 * file.size);
});

test('a piece that hangs is sent again, and an upload that gets nowhere says so', async () => {
  const proxy = await startProxy(server.url);
  const { uploader, newPdf, expectWhole } = await uploaderBehind(proxy, { uploadStallMs: 1500 });
  const file = await newPdf(200_000);
  proxy.onRequest = (line) => line === UPLOAD && proxy.cut();
  expect(await uploader.upload(file)).toMatchObject({ status: 'interrupted', advanced: false });

  proxy.requests.length = 0;
  proxy.onRequest = (line) => line === UPLOAD && proxy.count(UPLOAD) > 1 && 502;
  expect(await uploader.upload(file)).toMatchObject({ status: 'interrupted', advanced: true });
  expect(await uploader.upload(file)).toMatchObject({ status: 'interrupted', advanced: false });

  proxy.requests.length = 0;
  proxy.onRequest = (line) => line === UPLOAD && proxy.count(UPLOAD) === 1 && forever();
  await expectWhole(await uploader.upload(file), file);
});

test('discarding stops an upload, erases its pieces and lets the next file go', async () => {
  const proxy = await startProxy(server.url);
  const { uploader, user, newPdf, expectWhole } = await uploaderBehind(proxy);
  const [wrong, right] = await Promise.all([newPdf(4 * MB, 'wrong.pdf'), newPdf(10_000)]);
  proxy.onRequest = (_line, body) =>
    body.includes('wrong.pdf') && proxy.count(UPLOAD) > 1 && forever();
  const outcomes = [uploader.upload(wrong), uploader.upload(right)];
  const received = async () =>
    (await user.call('getUploadStatus', { params: { id: wrong.id } })).received;
  await expect.poll(received).toBeGreaterThan(0);
  await uploader.discard(wrong);
  expect([await outcomes[0], await received()]).toEqual([{ status: 'cancelled' }, 0]);
  await expectWhole(await outcomes[1], right);
});
