import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSamples, readSample } from '../../../test/fixtures';
import { parsePage } from './parse-page';

async function parse(html, contentType = 'text/html', url = 'https://example.org/a/b') {
  const { imageUrl, ...words } = await parsePage({
    url: new URL(url),
    contentType,
    body: Buffer.from(html),
  });
  return { ...words, image: imageUrl?.href ?? null };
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
    expect(await parse(readSample(file), contentType, url)).toMatchObject({ title, image });
  },
);
