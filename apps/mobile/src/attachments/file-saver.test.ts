import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { extensionOf, safeFileName } from '@pgc/shared';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { documentAt, newCache, referrer } from '../../test/test-cache';
import { zipOf } from '../native/browser/zip-stream';
import { createNamer } from './distinct-names';

const SIZE = 1000;

async function newSaver(count, options = {}) {
  const { site, cache, stored } = await newCache(options);
  const files = Array.from({ length: count }, (_, n) => {
    const bytes = randomBytes(SIZE);
    site.serve(`/${n}`, bytes, 'image/jpeg');
    const sent = { referrer, senderId: 'ben', sentAt: '2026-07-01T10:00:00Z' };
    return { ...documentAt(`/${n}`, SIZE), ...sent, name: n % 2 ? 'img.JPG' : 'IMG.jpg', bytes };
  });
  const chunks = [];
  const seen = { mostStored: 0, zips: 0 };
  async function toZip(first, rest) {
    seen.zips++;
    async function next() {
      seen.mostStored = Math.max(seen.mostStored, await stored());
      return rest.next();
    }
    const zip = zipOf(first, { ...rest, next }, (uri) => new Blob([readFileSync(uri)]));
    for await (const chunk of zip) chunks.push(chunk);
    return { status: 'saved' };
  }
  return {
    site,
    cache,
    files,
    seen,
    save: (purpose = 'save') => cache.saver.run({ purpose, files, title: 'Trip' }, toZip),
    progress: () => cache.saver.underWay.getState()[0],
    unzip: () => Object.values(unzipSync(Buffer.concat(chunks))).map((one) => Buffer.from(one)),
  };
}

test('500 photos of one name pass through a cache that holds ten, and evict nothing', async () => {
  const { site, cache, files, seen, save, unzip } = await newSaver(500, { maxBytes: 10 * SIZE });
  site.serve('/ticket', randomBytes(SIZE), 'application/pdf');
  await cache.load({ url: '/ticket', referrer });
  const percents = [];
  cache.saver.underWay.subscribe(([saving]) => saving && percents.push(saving.percent));

  expect(await save()).toEqual({ outcome: { status: 'saved' }, count: 500, gone: [], refused: [] });
  expect(Buffer.concat(unzip()).equals(Buffer.concat(files.map(({ bytes }) => bytes)))).toBe(true);
  expect(seen.mostStored).toBeLessThanOrEqual(3);
  expect(site.requests).toHaveLength(501);
  expect(cache.has('/ticket')).toBe(true);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(percents.at(-1)).toBeGreaterThanOrEqual(99);
}, 300_000);

test('files larger than the whole cache are still saved', async () => {
  const { files, save, unzip } = await newSaver(6, { maxBytes: SIZE / 2 });
  await save();
  expect(unzip()).toEqual(files.map(({ bytes }) => bytes));
});

test('a save outlasts a drop, reports what is gone, and ignores repeated taps', async () => {
  const { site, files, seen, save, progress, unzip } = await newSaver(4);
  const { bytes } = files[2];
  const half = SIZE / 2;
  let linkIsUp = false;
  site.route('/1', (_, response) => response.writeHead(404).end());
  site.route('/2', ({ headers }, response) => {
    const start = parseInt(headers.range.slice('bytes='.length));
    if (start > 0 && !linkIsUp) return response.destroy();
    response.writeHead(206, { 'content-range': `bytes ${start}-${SIZE - 1}/${SIZE}` });
    response.end(bytes.subarray(start, start + half));
  });

  const saving = save();
  await expect.poll(progress).toMatchObject({ position: 3, count: 4, setback: 'interrupted' });
  expect(await save()).toBeNull();
  linkIsUp = true;
  expect(await saving).toMatchObject({ outcome: { status: 'saved' }, gone: ['img.JPG'] });
  expect(await save()).toBeNull();
  expect(unzip()).toEqual([0, 2, 3].map((n) => files[n].bytes));
  expect([seen.zips, progress()]).toEqual([1, undefined]);
});

test.each(['cancelling', 'signing out'])('after %s, the ZIP does not open', async (ending) => {
  const { site, cache, save, progress, unzip } = await newSaver(6);
  site.route('/2', () => {});
  const saving = save();
  await expect.poll(progress).toMatchObject({ position: 3 });
  if (ending === 'cancelling') progress().cancel();
  else cache.stop();
  expect(await saving).toMatchObject({ outcome: { status: 'cancelled' }, gone: [] });
  expect(unzip).toThrow('invalid zip');
  expect(site.hits('/4')).toBe(0);
});

test('no ZIP is begun for files that are all gone, and a share does not wait for the link', async () => {
  const { site, seen, save } = await newSaver(2);
  const answer = (status) =>
    ['/0', '/1'].map((url) => site.route(url, (_, response) => response.writeHead(status).end()));
  answer(502);
  expect((await save('share')).outcome.message).toBe("This file couldn't be downloaded");
  answer(404);
  expect((await save()).outcome.message).toBe("These files aren't available any more");
  expect(seen.zips).toBe(0);
});

test('names differ in any letter case, are safe, and keep their extensions', () => {
  const stems = [
    'a',
    'A',
    'a (2)',
    '(2) a',
    '../a',
    'é',
    'E\u0301',
    'ΟΔΟΣ',
    'οδοσ',
    '旅'.repeat(90),
  ];
  const name = fc
    .tuple(fc.constantFrom(...stems), fc.constantFrom('.jpg', '.JPG', ''))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 60, size: 'max' }), (wanted) => {
      const nameFor = createNamer();
      const names = wanted.map((one) => nameFor(one));
      expect(new Set(names.map((one) => one.toUpperCase())).size).toBe(wanted.length);
      expect(names.map(safeFileName)).toEqual(names);
      expect(names.map(extensionOf)).toEqual(wanted.map(extensionOf));
    }),
    { seed: 14 },
  );
});
