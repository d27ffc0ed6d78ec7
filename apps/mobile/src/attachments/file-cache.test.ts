import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { startSite } from '../../../api/test/fixtures';
import { temporary } from '../../../api/test/temporary';
import { newHardware } from '../../test/node-device';
import { createFileCache } from './file-cache';
import { accountFolder, toSegment } from './file-context';
import { referrerOf } from './referrers';

const referrer = referrerOf.person({ id: 'ben' });

async function newCache(options = {}) {
  const [site, hardware] = await Promise.all([temporary(startSite()), newHardware()]);
  onTestFinished(hardware.remove);
  const context = {
    device: hardware.boot().device,
    serverUrl: site.url,
    userId: 'ann',
    token: 'secret',
  };
  const reopen = () => createFileCache({ ...context, device: hardware.boot().device }, options);
  const stored = async () => (await hardware.files.list('.')).length;
  return { site, hardware, context, reopen, stored, cache: reopen() };
}

test('the cache stays within its bound, and what was used least recently goes first', async () => {
  const { site, cache } = await newCache({ maxBytes: 5000 });
  for (const n of countTo(12)) {
    site.serve(`/${n}`, Buffer.alloc(1000));
    for (const url of [`/${n}`, '/1']) await cache.load({ url, referrer }).then(() => pause(2));
    expect(await cache.size()).toBeLessThanOrEqual(5000);
  }
  await cache.load({ url: '/2', referrer });
  expect([site.hits('/1'), site.hits('/2')]).toEqual([1, 2]);
});

test.each([
  ['is cut off', (response) => response.destroy()],
  ['never settles', () => {}],
])('a download that %s fails, keeps no part, and can be repeated', async (_, stop) => {
  const { site, cache } = await newCache({ stallMs: 1500 });
  site.route('/scan', (_request, response) =>
    response.writeHead(200, { 'content-length': 9 }).write('half', () => stop(response)),
  );
  expect(await cache.load({ url: '/scan', referrer })).toMatchObject({
    status: 'failed',
    reason: 'interrupted',
  });
  expect(await cache.size()).toBe(0);

  site.serve('/scan', 'all of it');
  expect(await cache.load({ url: '/scan', referrer })).toMatchObject({ status: 'ready' });
  expect(await cache.size()).toBe(9);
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
