import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { startSite } from '../../../api/test/fixtures';
import { temporary } from '../../../api/test/temporary';
import { newHardware } from '../../test/node-device';
import { createFileCache } from './file-cache';

async function newCache(options = {}) {
  const [site, hardware] = await Promise.all([temporary(startSite()), newHardware()]);
  onTestFinished(hardware.remove);
  const context = {
    device: hardware.boot().device,
    serverUrl: site.url,
    userId: 'ann',
    token: 'secret',
  };
  return { site, cache: createFileCache(context, options) };
}

test('the cache stays within its bound, and what was used least recently goes first', async () => {
  const { site, cache } = await newCache({ maxBytes: 5000 });
  for (const n of countTo(12)) {
    site.serve(`/${n}`, Buffer.alloc(1000));
    for (const url of [`/${n}`, '/1']) await cache.load({ url }).then(() => pause(2));
    expect(await cache.size()).toBeLessThanOrEqual(5000);
  }
  await cache.load({ url: '/2' });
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
  expect(await cache.load({ url: '/scan' })).toMatchObject({
    status: 'failed',
    reason: 'interrupted',
  });
  expect(await cache.size()).toBe(0);

  site.serve('/scan', 'all of it');
  expect(await cache.load({ url: '/scan' })).toMatchObject({ status: 'ready' });
  expect(await cache.size()).toBe(9);
});

test('two readers share a download, which goes on when one of them leaves', async () => {
  const { site, cache } = await newCache();
  const leaving = new AbortController();
  const loads = [{ signal: leaving.signal }, {}].map((watcher) =>
    cache.load({ url: '/cover.jpg' }, watcher),
  );
  leaving.abort();
  expect(await Promise.all(loads)).toMatchObject([{ status: 'cancelled' }, { status: 'ready' }]);
  expect(site.hits('/cover.jpg')).toBe(1);
});

test("the token goes to no server but the account's own", async () => {
  const [{ cache }, other] = await Promise.all([newCache(), temporary(startSite())]);
  const { host } = new URL(other.url);
  for (const url of [`${other.url}/cover.jpg`, `//${host}/cover.jpg`, `@${host}/cover.jpg`]) {
    expect(await cache.load({ url })).toMatchObject({ status: 'failed' });
  }
  expect(other.requests).toEqual([]);
});
