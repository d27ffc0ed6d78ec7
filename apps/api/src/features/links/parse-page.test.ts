import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSamples, readSample } from '../../../test/fixtures';
import { isGate } from './gate-pages';
import { languagesOf } from './languages';
import { parsePage } from './parse-page';

async function parse(html, contentType = 'text/html', url = 'https://example.org/a/b') {
  const page = await parsePage({ url: new URL(url), contentType, body: Buffer.from(html) });
  return { ...page, image: page.imageUrls[0] ?? null };
}

const og = '<meta property="og:title" content="Open Graph">';
const twitter = '<meta name="twitter:title" content="Twitter">';
const PRIVET_IN_1251 = '\xcf\xf0\xe8\xe2\xe5\xf2';

test.each([
  [`<title>Plain</title>${twitter}${og}`, 'Open Graph'],
  [`<title>Plain</title>${twitter}`, 'Twitter'],
  [
    '<meta property="og:title" content=" "><TITLE>\n  Fish &amp;\r\n chips </TITLE>',
    'Fish & chips',
  ],
  ['<svg><title>Icon</title></svg><title>Page</title>', 'Page'],
  [`<!-- ${og} --><script>'${twitter}'</script><title>Page</title>`, 'Page'],
  [`</head><body>${'<div>'.repeat(150_000)}${og}`, 'Open Graph'],
  ['<title><img src=x onerror=alert(1)></title>', '<img src=x onerror=alert(1)>'],
  ['<title>photo\u202egpj.exe</title>', 'photogpj.exe'],
  ['<title>Größe 旅程</title>', 'Größe 旅程'],
  [Buffer.from('\ufeff<title>Größe</title>', 'utf16le'), 'Größe'],
  [Buffer.from(`<meta charset=windows-1251><title>${PRIVET_IN_1251}</title>`, 'latin1'), 'Привет'],
  ...[5000, 200_000].map((size) => [
    Buffer.from(
      `<script>${'if(a<b)c("x");'.repeat(size / 14)}</script><meta charset="windows-1251"><title>${PRIVET_IN_1251}</title>`,
      'latin1',
    ),
    'Привет',
  ]),
  ['<meta property="og:title" content="Mac &amp;amp; cheese">', 'Mac & cheese'],
  ['<title>Ann&amp;#8217;s &amp;amp;quot;caf&amp;eacute;&amp;quot;</title>', 'Ann’s "café"'],
  ['<title>R&amp;D&amp;copy &amp;#x202e;</title>', 'R&D&copy'],
  ['<p>Nothing here', null],
])('finds the title of page %#', async (html, title) => {
  expect((await parse(html)).title).toBe(title);
});

test("the header's charset wins over the page's", async () => {
  const page = '<meta charset=windows-1251><title>Привет</title>';
  expect((await parse(page, 'text/html; charset="UTF-8"')).title).toBe('Привет');
});

test.each([
  ['<meta property="og:image" content="c.jpg?x=1&amp;y=2">', 'https://example.org/a/c.jpg?x=1&y=2'],
  ['<meta name="twitter:image" content="//cdn.example.org/c">', 'https://cdn.example.org/c'],
  ['<base href="/static/"><meta property="og:image" content="c">', 'https://example.org/static/c'],
  ['<meta property="og:image" content="http://">', null],
])('resolves the image of %s', async (html, image) => {
  expect((await parse(html)).image).toBe(image);
});

test('any title becomes one short line that the database can hold', async () => {
  const titles = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  await fc.assert(
    fc.asyncProperty(titles, async (written) => {
      expect((await parse(`<title>a${written}&#0;&#xd800;</title>`)).title).toMatch(
        /^[^\p{Cc}\p{Cs}]{1,200}$/u,
      );
    }),
    { seed: 5 },
  );
});

test.each(listSamples('pages/'))(
  'reads $file',
  async ({ file, note, expect: { url, title, image } }) => {
    const contentType = note.endsWith('no charset') ? 'text/html' : 'text/html; charset=utf-8';
    const page = await parse(readSample(file), contentType, url);
    expect([page.title, page.image, page.refreshUrl]).toEqual([title, image, null]);
    expect(await isGate(page.url, page)).toBe(false);
  },
);

test.each([
  ['0; url=/recipe', '/recipe'],
  ["3;URL='recipe?a=1&amp;b=2'", '/a/recipe?a=1&b=2'],
  [' 0.5 , /recipe', '/recipe'],
  ['1800; url=/signed-out', undefined],
  ['5', undefined],
  ['5; url=/a/b#top', undefined],
  ['0; url=someapp://open', undefined],
])('a refresh of "%s" leads to %s', async (content, path) => {
  const { refreshUrl } = await parse(`<body><META HTTP-EQUIV=Refresh content="${content}">`);
  expect(refreshUrl?.href).toBe(path && `https://example.org${path}`);
});

async function looksLikeGate(html, landed = 'https://example.org/a/b') {
  return isGate(new URL('https://example.org/a/b'), await parse(html, undefined, landed));
}
const titled = (title) => `<title>${title}</title>`;
const described = (title, description) =>
  `<meta property="og:title" content="${title}"><meta name="description" content="${description}">`;
const ESSAY = '<p>Sites ask you to prove you are not a robot, and this is why.</p>'.repeat(40);

test.each([
  ...[
    'Are you a robot?',
    'Daily News - Are you a robot?',
    'Shop: Robot Check',
    'Just a moment...',
    'One moment, please…',
    'Attention Required! | Shield',
    'Forum - Please wait for verification',
    'Making sure you’re not a bot!',
    'Redirecting',
    'Error - Cookies Turned Off',
    'Cookies are turned off',
    'Waiting Room',
    'Before you continue to Videos',
    'Nur einen Moment…',
    'Bitte warten',
    'Êtes-vous un robot ?',
    'Veuillez patienter',
    '¿Eres un robot?',
    'Even geduld...',
    'Вы не робот?',
    'Подтвердите, что вы не робот',
    '请稍候…',
    'しばらくお待ちください...',
  ].map(titled),
  `${titled('Shop.example')}<p>We just need to make sure you're <b>not a robot</b>.</p>`,
  `${titled('Tickets')}<h1>Sie befinden sich in der Warteschlange</h1>`,
  `${titled('Odota hetki')}<script>window._cf_chl_opt = {}</script>`,
  `${titled('Tarkistus')}<form><div class="h-captcha"></div></form>`,
  described('Cookies are turned off', 'The best journal') + ESSAY,
  described('Security check', 'Confirm you are human to go on'),
])('%s stands in for a page', async (html) => {
  expect(await looksLikeGate(html)).toBe(true);
});

test.each([
  ...[
    'Are you a robot? How CAPTCHAs work',
    'Robot check: why sites keep asking',
    'Just a moment with Grandma',
    'Chocolate chip cookies',
    'Cookies',
    'What to do when cookies are turned off',
    'Redirecting a river',
    'The Waiting Room',
    'Roboter im Alltag',
  ].map(titled),
  titled('Are you a robot?') + ESSAY,
  titled('CAPTCHA - Encyclopedia') + ESSAY,
  described('Just a Moment', 'A song of 1984'),
  `${titled('Robot Check')}<meta property="og:type" content="video.movie">`,
  `${titled('Trip planner')}<noscript>Please enable cookies and JavaScript</noscript>`,
  `${titled('Bakery')}<p>Open daily.</p><p>We use cookies.</p>`,
  `${titled('Contact us')}<form><input name="name"><div class="g-recaptcha"></div></form>`,
])('real page %# keeps its card', async (html) => {
  expect(await looksLikeGate(html)).toBe(false);
});

test('a redirect to a check is one in any language, unless it leads to an article', async () => {
  expect(await looksLikeGate(titled('Hetkinen'), 'https://example.org/captcha?id=1')).toBe(true);
  expect(await looksLikeGate(titled('Hetkinen') + ESSAY, 'https://example.org/wiki/Captcha')).toBe(
    false,
  );
});

test.each([
  [undefined, ''],
  ['*', ''],
  ['de-CH', 'de-CH,de;q=0.9'],
  ['en;q=0.5, de-CH, de;q=0.9, fr;q=0', 'de-CH,de;q=0.9,en;q=0.8'],
  ['zh-Hant-TW-u-nu-latn,<b>', 'zh-Hant-TW,zh;q=0.9'],
])('the languages %s are passed on as "%s"', (header, passed) => {
  expect(languagesOf(header)).toBe(passed);
});
