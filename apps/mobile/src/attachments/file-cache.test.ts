import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { startSite } from '../../../api/test/fixtures';
import { temporary } from '../../../api/test/temporary';
import { documentAt, newCache, referrer } from '../../test/test-cache';
import { accountFolder, toSegment } from './file-context';
import { referrerOf } from './referrers';

test('the cache stays within its bound, and what was used least recently goes first', async () => {
  const { site, cache } = await newCache({ maxBytes: 5000 });
  for (const n of countTo(12)) {
    site.serve(`/${n}`, Buffer.alloc(1000), 'image/jpeg');
    for (const url of [`/${n}`, '/1']) await cache.load({ url, referrer }).then(() => pause(2));
    expect(await cache.size()).toBeLessThanOrEqual(5000);
  }
  await cache.load({ url: '/2', referrer });
  expect([site.hits('/1'), site.hits('/2')]).toEqual([1, 2]);
});

test('two readers share a download, which goes on when one of them leaves', async () => {
  const { site, cache } = await newCache();
  const leaving = new AbortController();
  const loads = [{ signal: leaving.signal }, {}].map((watcher) =>
    cache.load({ url: '/cover.jpg', referrer }, watcher),
  );
  leaving.abort();
  expect(await Promise.all(loads)).toMatchObject([{ status: 'cancelled' }, { status: 'ready' }]);
  expect(site.hits('/cover.jpg')).toBe(1);
});

test("the token goes to no server but the account's own", async () => {
  const [{ cache }, other] = await Promise.all([newCache(), temporary(startSite())]);
  const { host } = new URL(other.url);
  for (const url of [`${other.url}/cover.jpg`, `//${host}/cover.jpg`, `@${host}/cover.jpg`]) {
    expect(await cache.load({ url, referrer })).toMatchObject({ status: 'failed' });
  }
  expect(other.requests).toEqual([]);
});

test('a file goes with the last content that refers to it, whichever tab or run saw that', async () => {
  const { cache, reopen, stored, hardware } = await newCache();
  const url = '/cover.jpg';
  const album = { id: 'album', group_id: 'group' };
  await cache.load({ url, referrer: referrerOf.albumPhoto({ id: 'photo' }, album) });
  await reopen().load({ url, referrer: referrerOf.post({ id: 'post', group_id: 'group' }) });
  await cache.retain(referrer, [url]);

  const later = reopen();
  expect((await later.referrers()).map(({ id }) => id)).toEqual(['photo', 'post', 'ben']);
  await later.release(['album', 'post']);
  expect(await stored()).toBe(1);
  await cache.retain(referrer, ['/new-avatar']);
  expect([await stored(), hardware.values.size]).toEqual([0, 0]);
});

test('a file that 0.1.0 cached has no referrers, and is removed at the start', async () => {
  const { hardware, context, reopen, stored } = await newCache();
  const key = `${accountFolder(context)}/cache/${toSegment('/media/1')}.dat`;
  await hardware.files.keep((await hardware.pick(Buffer.from('old'), 'a.txt')).uri, key);
  hardware.values.set(key, JSON.stringify({ scope: 'chat', expiresAt: null, usedAt: 1 }));
  reopen();
  await expect.poll(async () => [await stored(), hardware.values.size]).toEqual([0, 0]);
});

test('a kept document outlasts eviction and clearing, but not its deletion', async () => {
  const { site, cache, stored } = await newCache({ maxBytes: 3000 });
  for (const n of countTo(7)) site.serve(`/${n}`, Buffer.alloc(1000), 'image/jpeg');
  await cache.documents.keep(documentAt('/7', 1000), referrer, true);
  await expect.poll(() => cache.has('/7')).toBe(true);
  for (const n of countTo(6)) await cache.load({ url: `/${n}`, referrer });
  await cache.size();
  expect([cache.has('/1'), cache.has('/7')]).toEqual([false, true]);

  await cache.evictAll();
  await cache.documents.verifyKept();
  expect(await stored()).toBe(1);
  site.route('/7', (_request, response) => response.writeHead(404).end());
  await cache.documents.verifyKept();
  expect(await stored()).toBe(0);
});
