import { gzipSync } from 'node:zlib';
import { HOUR, MB } from '@pgc/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { countTo } from '../../../test/chatting';
import { makePdf, makePhoto, startSite } from '../../../test/fixtures';
import { issueCertificate } from '../../../test/fixtures/certificate';
import { spawnServer, startServer } from '../../../test/harness';
import { statusOf } from '../../../test/stored';
import { temporary, temporaryFolder } from '../../../test/temporary';

const BLANK = { title: null, image_url: null };
const HTML = { 'content-type': 'text/html' };

let server, site, ann;
beforeAll(async () => {
  [server, site] = await Promise.all([
    startServer({ LINK_PREVIEW_ALLOW: '127.0.0.1' }),
    startSite(),
  ]);
  ann = await server.newUser();
});
afterAll(() => Promise.all([site.stop(), server.stop()]));

const preview = (url, user = ann) => user.call('previewLink', { body: { url } });
const refreshTo = (url) =>
  `<title>Redirecting</title><meta http-equiv="refresh" content="0; url=${url}">`;
const withImages = (...urls) =>
  `<title>Lake</title>${urls.map((url) => `<meta property="og:image" content="${url}">`).join('')}`;

test('a card has its words and domain, and an image that only those who asked may read', async () => {
  const card = await preview(site.redirect('/short', site.page('/lake')));
  expect(card).toMatchObject({
    url: `${site.url}/short`,
    domain: '127.0.0.1',
    title: 'A day at the lake',
    description: 'Bring a towel',
    image_url: expect.stringMatching(/^\/media\//),
    image_width: 720,
  });
  const ben = await server.newUser();
  expect([await statusOf(ann, card.image_url), await statusOf(ben, card.image_url)]).toEqual([
    200, 404,
  ]);
  expect(await statusOf(ben, (await preview(card.url, ben)).image_url)).toBe(200);
});

test.each(['image/png', 'application/octet-stream', 'text/html'])(
  'a link to a picture served as %s previews as that picture',
  async (type) => {
    const url = site.serve(`/${type}`, await makePhoto({ format: 'png' }), type);
    expect(await preview(url)).toMatchObject({ title: null, image_width: 640, image_height: 480 });
  },
);

test('simultaneous requests share a fetch, which is cached for a while', async () => {
  const url = site.page('/popular', { image: null });
  await Promise.all(countTo(10).map((n) => preview(`${url}#part-${n}`)));
  await preview(url);
  expect(site.hits('/popular')).toBe(1);
  server.clock.advance(HOUR);
  await preview(url);
  expect(site.hits('/popular')).toBe(2);
});

test('a site gets its own cookie back within one fetch, and nothing else of anyone', async () => {
  const seen = [];
  const elsewhere = site.page('/after-cookie').replace('127.0.0.1', '[::ffff:127.0.0.1]');
  const url = site.route('/cookie', ({ url, headers: { cookie } }, response) => {
    seen.push(cookie);
    response.writeHead(302, { location: cookie ? elsewhere : url, 'set-cookie': 'seen=1' }).end();
  });
  for (const visit of [1, 2])
    expect((await preview(`${url}?${visit}`)).title).toBe('A day at the lake');
  expect(seen).toEqual([undefined, 'seen=1', undefined, 'seen=1']);
  const { headers } = site.requests.find(({ path }) => path === '/after-cookie');
  expect(Object.keys(headers).sort().join()).toBe(
    'accept,accept-encoding,connection,host,user-agent',
  );
});

test("a card is in its asker's language, cached or not", async () => {
  const url = site.route('/hello', ({ headers }, response) =>
    response.writeHead(200, HTML).end(`<title>${headers['accept-language'].slice(0, 2)}</title>`),
  );
  const titles = [];
  for (const language of ['de-DE', 'fr', 'de-DE,de;q=0.9', 'fr']) {
    const headers = { 'accept-language': language };
    titles.push((await ann.request('POST', '/link-previews', { url }, headers)).body.title);
  }
  expect([titles, site.hits('/hello')]).toEqual([['de', 'fr', 'de', 'fr'], 2]);
});

test('a refresh is followed, and counts as a redirect', async () => {
  let url = site.page('/recipe', { title: 'Soup', image: null });
  const titles = [];
  for (const hop of countTo(6)) {
    url = hop % 2 ? site.serve(`/hop-${hop}`, refreshTo(url)) : site.redirect(`/hop-${hop}`, url);
    titles.push((await preview(url)).title);
  }
  expect(titles).toEqual([...Array(5).fill('Soup'), null]);

  const noscript = '<noscript><meta http-equiv="refresh" content="0;URL=/recipe"></noscript>';
  const cards = [
    site.serve('/by-header', '<title>Old</title>', 'text/html', { refresh: '0; url=/recipe' }),
    site.serve('/shortened', `${noscript}<title>${site.url}/recipe</title>`),
    site.serve('/scripted', `${noscript}<title>Timetable</title>`),
  ].map(async (address) => (await preview(address)).title);
  expect(await Promise.all(cards)).toEqual(['Soup', 'Soup', 'Timetable']);
});

test('a robot check makes no card, with or without a redirect', async () => {
  const check = site.page('/check', { title: 'Are you a robot?', description: null });
  for (const url of [check, site.redirect('/article', check)])
    expect(await preview(url)).toMatchObject(BLANK);
});

test('a page with 20 KB of headers has its card', async () => {
  const headers = { 'content-security-policy': 'a'.repeat(20_480) };
  const url = site.serve('/wordy', '<title>Wordy</title>', 'text/html', headers);
  expect((await preview(url)).title).toBe('Wordy');
});

test('an image that is an SVG or is gone gives way to the next', async () => {
  const svg = site.serve('/logo', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'image/svg+xml');
  const url = site.serve('/several', withImages(svg, '/gone.jpg', '/cover.jpg', '/spare.jpg'));
  expect([(await preview(url)).image_width, site.hits('/spare.jpg')]).toEqual([720, 0]);
});

test('a link to a PDF has its name and first page', async () => {
  const [pdf, type] = [makePdf(), 'application/pdf'];
  const named = { 'content-disposition': "attachment; filename*=UTF-8''%E6%97%85.pdf" };
  for (const [url, title] of [
    [site.serve('/files/Men%C3%BC%20100%.pdf', pdf, type), 'Menü 100%.pdf'],
    [site.serve('/get', pdf, 'application/octet-stream', named), '旅.pdf'],
    [site.redirect('/ticket.pdf', site.serve('/3f9a', pdf, type)), 'ticket.pdf'],
  ]) {
    expect(await preview(url)).toMatchObject({ title, image_height: 720 });
  }
  const large = site.serve('/atlas.pdf', makePdf({ size: 11 * MB }), type);
  expect(await preview(large)).toMatchObject({ title: 'atlas.pdf', image_url: null });
});

test('a card comes over HTTPS, but only from a site whose certificate is trusted', async () => {
  const { cert, key, certPath } = await issueCertificate(await temporaryFolder());
  const [secure, trusting] = await Promise.all([
    temporary(startSite('127.0.0.1', { cert, key })),
    temporary(spawnServer({ LINK_PREVIEW_ALLOW: '127.0.0.1', NODE_EXTRA_CA_CERTS: certPath })),
  ]);
  const url = site.redirect('/secure', secure.page('/lake'));
  expect(await preview(url)).toMatchObject(BLANK);
  expect(await preview(url, await trusting.newUser())).toMatchObject({
    title: 'A day at the lake',
    image_width: 720,
  });
});

test.each(
  [
    ['/login?next=/doc', 'Welcome'],
    ['/consent', 'We value your privacy'],
    ['/gate', 'Sign in to continue'],
    ['/anmelden?return_to=/doc-3', 'Bitte anmelden'],
  ].map((row, n) => [...row, n]),
)('a redirect to %s makes no card', async (gate, title, n) => {
  site.page(gate.split('?')[0], { title });
  expect(await preview(site.redirect(`/doc-${n}`, gate))).toMatchObject(BLANK);
});

describe('the guard', () => {
  test('refuses loopback by default, in every spelling', async () => {
    const [guarded, hidden] = await Promise.all([temporary(startServer()), temporary(startSite())]);
    const user = await guarded.newUser();
    const url = hidden.page('/');
    for (const host of ['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
      expect(await preview(url.replace('127.0.0.1', host), user)).toMatchObject(BLANK);
    }
    expect(hidden.requests).toEqual([]);
  });

  test('holds on a redirect, on a refresh and for every image', async () => {
    const hidden = await temporary(startSite(process.platform === 'linux' ? '127.0.0.2' : '::1'));
    expect(await preview(site.redirect('/inwards', hidden.page('/')))).toMatchObject(BLANK);
    const url = site.page('/inner-image', { image: `${hidden.url}/cover.jpg` });
    expect(await preview(url)).toMatchObject({ title: 'A day at the lake', image_url: null });
    const pdf = hidden.serve('/a.pdf', makePdf(), 'application/pdf');
    expect(await preview(site.serve('/refresh-inwards', refreshTo(pdf)))).toMatchObject(BLANK);
    const second = site.serve('/inner-second', withImages('/gone.jpg', `${hidden.url}/cover.jpg`));
    expect(await preview(second)).toMatchObject({ title: 'Lake', image_url: null });
    expect(hidden.requests).toEqual([]);
  });

  test('never fetches from this server', async () => {
    const paths = [];
    server.app.server.on('request', ({ url }) => paths.push(url));
    for (const url of [`${server.url}/docs`, site.redirect('/home', `${server.url}/docs`)]) {
      expect(await preview(url)).toMatchObject(BLANK);
    }
    expect(new Set(paths)).toEqual(new Set(['/link-previews']));
  });
});

describe('a hostile page does no harm', () => {
  test('when it hangs or trickles', async () => {
    const hangs = site.route('/hangs', () => {});
    const trickles = site.route('/trickles', (_, response) => {
      response.writeHead(200, HTML).write('<title>Slow</title>');
      const timer = setInterval(() => response.write(' '), 50);
      response.on('close', () => clearInterval(timer));
    });
    expect(await Promise.all([preview(hangs), preview(trickles)])).toMatchObject([
      BLANK,
      { title: 'Slow' },
    ]);
  });

  test('when it never ends', async () => {
    let isCut = false;
    const url = site.route('/endless', (_, response) => {
      const pour = () => response.write(Buffer.alloc(MB, ' '));
      response.writeHead(200, HTML).write('<title>Endless</title>');
      response.on('drain', pour).on('close', () => (isCut = true));
      pour();
    });
    expect((await preview(url)).title).toBe('Endless');
    await expect.poll(() => isCut).toBe(true);
  });

  test('when it is far larger once decompressed', async () => {
    const page = `<title>Early</title>${' '.repeat(100 * MB)}<meta property="og:title" content="Late">`;
    const url = site.serve('/packed', gzipSync(page), 'text/html', { 'content-encoding': 'gzip' });
    expect((await preview(url)).title).toBe('Early');
  });

  test('when it loops', async () => {
    expect(await preview(site.redirect('/loop', '/loop'))).toMatchObject(BLANK);
    expect(site.hits('/loop')).toBe(6);
  });

  test('when it is no page, or its image is no photo', async () => {
    const svg = site.serve(
      '/a.svg',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      'image/svg+xml',
    );
    const broken = site.serve('/half.jpg', (await makePhoto()).subarray(0, 300), 'image/jpeg');
    for (const url of [
      svg,
      broken,
      `${site.url}/missing`,
      site.redirect('/local', 'file:///notes.txt'),
      'not a link',
    ]) {
      expect(await preview(url)).toMatchObject(BLANK);
    }
  });
});

test('only sixteen pages are fetched at once', async () => {
  const held = [];
  let [open, most] = [0, 0];
  const url = site.route('/busy', (_, response) => {
    most = Math.max(most, ++open);
    held.push(() => response.writeHead(200, HTML).end('<title>Busy</title>', () => open--));
  });
  const cards = Promise.all(countTo(32).map((n) => preview(`${url}?${n}`)));
  for (let wave = 0; wave < 2; wave++) {
    await expect.poll(() => held.length).toBeGreaterThanOrEqual(16);
    await ann.call('getMe');
    held.splice(0).forEach((answer) => answer());
  }
  expect(new Set((await cards).map(({ title }) => title))).toEqual(new Set(['Busy']));
  expect(most).toBe(16);
});

test('each person has an allowance of previews', async () => {
  const strict = await temporary(startServer({ RATE_LIMIT_FACTOR: '0.05' }));
  const [eager, other] = await Promise.all([strict.newUser(), strict.newUser()]);
  const ask = async (user) =>
    (await user.attempt('previewLink', { body: { url: site.url } })).status;
  const answers = [];
  for (const user of [...Array(7).fill(eager), other]) answers.push(await ask(user));
  expect(answers).toEqual([...Array(6).fill(200), 429, 200]);
});
