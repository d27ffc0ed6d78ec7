import { DOCUMENT_TEXT_LENGTH, MB } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import { unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { firstRelease, startOnFirstRelease } from '../../../test/first-release';
import {
  colourAt,
  makeBarePdf,
  makeLetter,
  makePdf,
  makePhoto,
  makeSlides,
  makeSwellingPdf,
  makeWorkbook,
  readFixture,
} from '../../../test/fixtures';
import { download } from '../../../test/stored';
import { files } from '../../db/schema';
import { addPreview, extractText } from './documents';
import { thumbnailKey } from './loose-blobs';
import { releaseFiles } from './sweep';

let server, ann;
beforeAll(async () => {
  server = await startOnFirstRelease();
  ({ ann } = server);
});
afterAll(() => server.stop());

const textOf = (file) => extractText(server.ctx, file);
const rowOf = async ({ id }) =>
  (await server.ctx.db.select().from(files).where(eq(files.id, id)))[0];
const paragraph = (text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

describe('an Office file', () => {
  it("gives a letter's words as they read, and its footer's too", async () => {
    const body = `<w:p/><w:p><w:r><w:t>Sun</w:t></w:r><w:r><w:t>screen &amp; hats</w:t></w:r>
      <w:del><w:r><w:delText>coats</w:delText></w:r></w:del><w:r><w:br/><w:t>旅程</w:t></w:r></w:p>
      <mc:Choice>${paragraph('Boxed')}</mc:Choice><mc:Fallback>${paragraph('Boxed')}</mc:Fallback>`;
    const letter = await ann.upload(makeLetter(body, paragraph('Gate 4')), 'a.docx');
    const words = 'Sunscreen & hats\n旅程\nBoxed\nGate 4';
    expect(letter).toMatchObject({ excerpt: words, page_count: null, thumbnail_url: null });
    expect(await textOf(letter)).toBe(words);
  });

  it("gives a workbook's visible sheets, with dates and amounts as they are shown", async () => {
    const rows = `<row><c t="s"><v>1</v></c><c/><c t="inlineStr"><is><t>Paid</t></is></c></row>
      <row><c s="1"><v>46403</v></c><c s="2"><f>SUM(A1)</f><v>12.5</v></c><c t="s"><v>0</v></c></row>`;
    const strings = ['<t>東京</t><rPh><t>トウキョウ</t></rPh>', '<r><t>Da</t></r><r><t>y</t></r>'];
    const workbook = await ann.upload(makeWorkbook(rows, strings), 'a.xlsx');
    const words = 'Day\tPaid\n2027-01-16\t12.50 €\t東京\nTotals';
    expect(workbook).toMatchObject({ excerpt: words, page_count: 2 });
    expect(await textOf(workbook)).toBe(words);
  });

  it('shows its own thumbnail, or its first lines if that is unusable', async () => {
    const [titles, cover] = [['Lisbon', 'Porto', 'Faro'], await makePhoto()];
    const slides = await ann.upload(makeSlides(titles, cover), 'a.pptx');
    expect(slides).toMatchObject({ excerpt: null, page_count: 3 });
    expect((await colourAt(await download(ann, slides.tile_url), 0.2, 0.2))[0]).toBeGreaterThan(
      200,
    );
    expect(await textOf(slides)).toBe('Lisbon\nPorto\nFaro');

    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const unusable of [cover.subarray(0, 900), svg]) {
      const other = await ann.upload(makeSlides(titles, unusable), 'a.pptx');
      expect(other).toMatchObject({ excerpt: 'Lisbon\nPorto\nFaro', thumbnail_url: null });
    }
  });

  it('is read when a download left stray bytes at its end', async () => {
    const untidy = Buffer.concat([makeLetter(paragraph('Dear all')), Buffer.from('\r\n')]);
    expect((await ann.upload(untidy, 'a.docx')).excerpt).toBe('Dear all');
  });

  it('is read only so far when it inflates hugely', async () => {
    const letter = makeLetter(paragraph('First') + ' '.repeat(20 * MB) + paragraph('Last'));
    const file = await ann.upload(Buffer.from(zipSync(unzipSync(letter), { level: 1 })), 'a.docx');
    expect([file.excerpt, await textOf(file)]).toEqual(['First', 'First']);
  });
});

describe('a text file', () => {
  const words = 'Le café à côté de l’hôtel est fermé le dimanche, et le déjeuner coûte 12 €.';
  const windows1252 = words.replace('’', '\x92').replace('€', '\x80');

  it.each([
    ['UTF-8', Buffer.from(words), words],
    ['UTF-8 with a mark', Buffer.from(`\ufeff${words}`), words],
    ['UTF-16', Buffer.from(`\ufeff${words}`, 'utf16le'), words],
    ['big-endian UTF-16', Buffer.from(`\ufeff${words}`, 'utf16le').swap16(), words],
    ['Windows-1252', Buffer.from(windows1252, 'latin1'), words],
    ['Shift JIS', Buffer.from('82b182f182c982bf82cd'.repeat(5), 'hex'), 'こんにちは'.repeat(5)],
    ["a terminal's coloured output", Buffer.from('\x1b[32mDone\x1b[0m'), 'Done'],
    ['one word of UTF-8', Buffer.from('Łódź'), 'Łódź'],
    ['UTF-8 that names another', Buffer.from('<meta charset=koi8-r> é'), '<meta charset=koi8-r> é'],
  ])('is read from %s', async (_, bytes, wanted) => {
    const file = await ann.upload(bytes, 'a.txt');
    expect([file.excerpt, await textOf(file)]).toEqual([wanted, wanted]);
  });

  it('is sent unchanged with a stray NUL', async () => {
    const bytes = await readFixture('stray-nul.txt');
    const file = await ann.upload(bytes, 'a.txt');
    expect(file.excerpt).toBe('Lunch is on Sunday.\nBring two chairs.');
    expect(await download(ann, file.url)).toEqual(bytes);
  });

  it('is cut at the limits, between characters', async () => {
    expect((await ann.upload(Buffer.from('a\r\n\r\n'.repeat(20)), 'a.txt')).excerpt).toHaveLength(
      15,
    );
    const long = await ann.upload(Buffer.from(`aa${'b😀 '.repeat(DOCUMENT_TEXT_LENGTH)}`), 'a.txt');
    expect([...long.excerpt]).toHaveLength(400);
    const text = await textOf(long);
    expect([text.length, text.isWellFormed()]).toEqual([DOCUMENT_TEXT_LENGTH - 1, true]);
  });
});

describe('a PDF', () => {
  const previewOf = async (pdf) => download(ann, (await ann.upload(pdf, 'a.pdf')).thumbnail_url);
  const annotated = (annotation, catalog = '') =>
    makeBarePdf({
      catalog,
      page: '/Annots[4 0 R]',
      objects: [`<</Type/Annot/F 4/Rect[80 140 330 170] ${annotation}>>`],
    });

  it('shows the answers in a form, whether or not they were saved as drawings', async () => {
    const undrawn = annotated(
      '/Subtype/Widget/FT/Tx/T(name)/V(Robin Example)/DA(/Helv 18 Tf 0 g)',
      '/AcroForm<</Fields[4 0 R]/NeedAppearances true>>',
    );
    for (const form of [await readFixture('filled-form.pdf'), undrawn]) {
      const insideField = { left: 155, top: 62, width: 200, height: 38 };
      const pixels = await sharp(await previewOf(form))
        .extract(insideField)
        .greyscale()
        .raw()
        .toBuffer();
      expect(pixels.filter((value) => value < 90).length).toBeGreaterThan(300);
    }
  });

  it('shows a highlight', async () => {
    const marked = annotated(
      '/Subtype/Highlight/C[1 1 0]/QuadPoints[80 170 330 170 80 140 330 140]',
    );
    const [red, , blue] = await colourAt(await previewOf(marked), 0.5, 0.22);
    expect(red - blue).toBeGreaterThan(200);
  });

  it("gives every page's words, and none once it is erased", async () => {
    const file = await ann.upload(makePdf({ pages: 2, text: 'Seat 14C' }), 'a.pdf');
    expect(await textOf(file)).toBe('Seat 14C\nSeat 14C');
    await releaseFiles(server.ctx, [file.id]);
    expect(await textOf(file)).toBe('');
  });

  it('is sent without a preview when it exhausts the memory, and the next one has its own', async () => {
    const [heavy, light] = await Promise.all(
      [makeSwellingPdf(900), makePdf({ size: 2 * MB })].map((pdf) => ann.upload(pdf, 'a.pdf')),
    );
    expect([heavy.page_count, light.page_count]).toEqual([null, 1]);
  });
});

describe('a document stored before its type had previews', () => {
  it('gets its first lines after the upgrade from 0.1.0', async () => {
    const { docx, pdf } = firstRelease.files;
    await expect.poll(() => rowOf(docx)).toMatchObject({ excerpt: 'Pack sunscreen and towels' });
    expect(await textOf(await rowOf(pdf))).toContain('Ferry tickets');
  });

  it('gets its thumbnail', async () => {
    const { ctx } = server;
    const slides = await ann.upload(makeSlides(['Lisbon'], await makePhoto()), 'a.pptx');
    const [row, thumbnail] = [await rowOf(slides), await download(ann, slides.thumbnail_url)];
    const bare = { hasThumbnail: false, thumbhash: null, pageCount: null };
    await ctx.db.update(files).set(bare).where(eq(files.id, slides.id));
    await ctx.blobs.remove([thumbnailKey(slides.id)]);

    await addPreview.run(ctx, { fileId: slides.id });
    expect(await rowOf(slides)).toEqual(row);
    expect(await download(ann, slides.thumbnail_url)).toEqual(thumbnail);
  });
});
