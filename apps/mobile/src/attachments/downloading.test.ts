import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { MB } from '@pgc/shared';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { countTo } from '../../../api/test/chatting';
import { makePdf } from '../../../api/test/fixtures';
import { scenesOnOneServer, until } from '../../test/test-app';
import { documentAt, newCache, referrer } from '../../test/test-cache';

const startOf = ({ headers }) => parseInt(headers.range.slice('bytes='.length));
const patiently = { onSetback() {} };

test('whatever goes wrong on the way, only the whole file is ever handed out', async () => {
  const { site, cache } = await newCache({ stallMs: 150 });
  const bytes = randomBytes(600_000);
  const rest = (response, start) =>
    response.writeHead(206, {
      'content-range': `bytes ${start}-${bytes.length - 1}/${bytes.length}`,
    });
  const some = (start) => bytes.subarray(start, (start + bytes.length) >> 1);
  const faults = {
    cut: (response, start) => rest(response, start).write(some(start), () => response.destroy()),
    endsEarly: (response, start) => rest(response, start).end(some(start)),
    stalls: (response, start) => rest(response, start).write(some(start)),
    badGateway: (response) => response.writeHead(502).end('<h1>502</h1>'),
    signInPage: (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('Wi-Fi'),
    wrongRange: (response, start) => rest(response, start + 1).end(bytes.subarray(start + 1)),
    ignoresRange: (response) =>
      response
        .writeHead(200, { 'content-length': bytes.length })
        .write(some(0), () => response.destroy()),
  };
  let files = 0;
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(Object.keys(faults), { minLength: 3 }), async (names) => {
      const [url, script] = [`/${++files}`, [...names]];
      site.route(url, (request, response) => {
        const [start, fault] = [startOf(request), faults[script.shift()]];
        if (fault) fault(response, start);
        else rest(response, start).end(bytes.subarray(start));
      });
      const { uri } = await cache.load({ url, referrer }, patiently);
      expect((await readFile(uri)).equals(bytes)).toBe(true);
      expect(script).toEqual([]);
    }),
    { seed: 13, numRuns: 8 },
  );
  expect(await cache.size()).toBe(files * bytes.length);
});

test('a download that gets nowhere fails, unless its caller waits for the server', async () => {
  const { site, cache } = await newCache();
  site.route('/tile', (_request, response) => response.writeHead(502).end());
  const file = { url: '/tile', referrer };
  expect(await cache.load(file)).toMatchObject({ status: 'failed', reason: 'interrupted' });

  const shown = cache.load(file, patiently);
  await until(() => site.hits('/tile') > 6);
  await cache.evictAll();
  site.serve('/tile', 'picture', 'image/webp');
  expect(await shown).toMatchObject({ status: 'ready' });
});

test('a file deleted while it downloads leaves nothing behind', async () => {
  const { site, cache, stored, hardware } = await newCache();
  site.route('/scan', (_request, response) =>
    response.writeHead(200, { 'content-length': MB }).write(Buffer.alloc(MB / 8)),
  );
  const outcome = cache.documents.download(documentAt('/scan', MB), referrer);
  await until(() => cache.documents.progress.getState()['/scan']);
  await cache.release([referrer.id]);
  expect(await outcome).toEqual({ status: 'cancelled' });
  await expect.poll(async () => [await stored(), hardware.values.size]).toEqual([0, 0]);
});

test('what is on screen comes first, what scrolled away gives way, and small documents come last', async () => {
  const { site, cache } = await newCache();
  const open = new Map();
  const inFlight = () => expect.poll(() => [...open.keys()].sort());
  const answerAll = () => open.forEach((response) => response.end('bytes'));
  const tiles = countTo(9).map((n) => `/${n}`);
  for (const url of [...tiles, '/ticket', '/tapped']) {
    site.route(url, (_request, response) => {
      open.set(url, response);
      response.on('close', () => open.get(url) === response && open.delete(url));
    });
  }

  await cache.documents.prefetch(documentAt('/ticket', 5), referrer);
  await inFlight().toEqual(['/ticket']);
  let onScreen = ['/1', '/2', '/3'];
  for (const url of tiles) {
    void cache.load(
      { url, referrer },
      { priority: () => (onScreen.includes(url) ? 'visible' : 'offscreen') },
    );
  }
  await inFlight().toEqual(['/1', '/2', '/3']);

  onScreen = ['/7', '/8', '/9'];
  await inFlight().toEqual(['/7', '/8', '/9']);
  void cache.documents.download(documentAt('/tapped', 5), referrer);
  await inFlight().toEqual(['/7', '/8', '/9', '/tapped']);

  const arrivals = new Set();
  cache.subscribe((url) => cache.has(url) && arrivals.add(url));
  answerAll();
  await expect.poll(() => [...arrivals].sort()).toEqual(['/7', '/8', '/9', '/tapped']);
  await until(() => (answerAll(), arrivals.size === 11));
  expect([...arrivals].at(-1)).toBe('/ticket');
});

describe('from the real server', () => {
  const newScene = scenesOnOneServer();

  /** Counts what it carries, and lets little more be under way than a real link would. */
  async function meteredLink(serverUrl, cuts) {
    const link = { carried: 0, stored: 0, url: '' };
    const listener = createServer(async (app) => {
      const server = connect(new URL(serverUrl).port, '127.0.0.1');
      app.on('error', () => {}).pipe(server);
      let lost;
      try {
        for await (const chunk of server) {
          lost ??= link.carried - link.stored;
          while (!app.destroyed && link.carried - link.stored - lost > 300_000) await pause(1);
          if (app.destroyed || (link.carried > cuts[0] && cuts.shift())) break;
          link.carried += chunk.length;
          app.write(chunk);
          await pause(1);
        }
        app.end();
      } catch {
        app.destroy();
      }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void listener.close());
    return Object.assign(link, { url: `http://127.0.0.1:${listener.address().port}` });
  }

  test('25 MB finish by themselves through cuts and a restart, for at most 1.05 times the bytes', async () => {
    const { server, ben } = await newScene();
    const pdf = makePdf({ size: 25 * MB });
    const file = await ben.upload(pdf, 'scan.pdf');
    const cuts = [4.1 * MB, 20.2 * MB];
    const link = await meteredLink(server.url, cuts);
    const { cache, reopen, hardware } = await newCache(
      {},
      { serverUrl: link.url, token: ben.token },
    );
    hardware.intercept = async (name, call, [, , bytes]) => {
      const result = await call();
      if (name === 'append') link.stored += bytes.length;
      return result;
    };

    void cache.documents.download(file, referrer);
    await new Promise((killed) =>
      cache.documents.progress.subscribe(
        (all) => all[file.url]?.fraction >= 0.5 && killed(cache.kill()),
      ),
    );
    const restarted = reopen();
    await restarted.referrers();
    expect(restarted.has(file.url)).toBe(false);
    await until(() => restarted.has(file.url));

    const { uri } = await restarted.load({ url: file.url, referrer });
    expect((await readFile(uri)).equals(pdf)).toBe(true);
    expect(cuts).toEqual([]);
    expect(link.carried / file.size).toBeLessThan(1.05);
  });

  test('small documents arrive by themselves, and stay listed however old their message', async () => {
    const { app, ben, chatId } = await newScene();
    const ticket = await ben.upload(makePdf({ size: 2 * MB }), 'ticket.pdf');
    const scan = await ben.upload(makePdf({ size: 2 * MB + 1 }), 'scan.pdf');
    const sent = await ben.say('', { attachment_ids: [scan.id, ticket.id] });
    await until(() => app.account.fileCache.has(ticket.url));
    await Promise.all(countTo(170).map((n) => ben.say(`m${n}`)));
    expect(app.proxy.requests).not.toContain(`GET ${scan.url}`);

    app.goOffline();
    await app.restart();
    expect(await app.account.fileCache.held()).toMatchObject([
      {
        conversation_id: chatId,
        seq: sent.seq,
        sender_id: ben.id,
        attachment: { name: 'ticket.pdf' },
      },
    ]);

    await ben.erase(sent);
    app.goOnline();
    await expect.poll(app.storedFiles).toEqual([]);
  });
});
