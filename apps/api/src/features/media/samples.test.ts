import { basename, extname } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newChat } from '../../../test/chatting';
import { decodeHeicWhole, listSamples, readSample } from '../../../test/fixtures';
import { startServer } from '../../../test/harness';
import { searchIndexed } from '../../../test/searching';
import { download, refusalOf } from '../../../test/stored';

const samples = ['photos/', 'documents/', 'unsupported/'].flatMap(listSamples);
const accepted = (prefix) =>
  samples.filter((sample) => sample.expect.accept && sample.file.startsWith(prefix));
const averageColour = async (picture) =>
  (await sharp(picture).stats()).channels.slice(0, 3).map((channel) => channel.mean);

describe.skipIf(samples.length === 0)('real files from SAMPLES_DIR', () => {
  let server, ann;
  beforeAll(async () => {
    server = await startServer();
    ({ ann } = await newChat(server));
  });
  afterAll(() => server.stop());

  it.each(accepted('photos/'))(
    'stores $file upright and bare',
    async ({ file, expect: source }) => {
      const photo = await ann.upload(readSample(file), basename(file));
      const bytes = await download(ann, photo.url);
      const stored = await sharp(bytes).metadata();
      const scale = Math.min(1, 2048 / Math.max(source.width, source.height));
      expect(Math.abs(stored.width - source.width * scale)).toBeLessThan(1);
      expect(Math.abs(stored.height - source.height * scale)).toBeLessThan(1);
      const { width, height, format } = stored;
      expect(photo).toMatchObject({
        kind: 'photo',
        width,
        height,
        mime: `image/${format}`,
        size: bytes.length,
      });
      expect(['jpeg', 'png']).toContain(format);
      expect(stored.hasAlpha).toBe(source.alpha);
      expect([stored.exif, stored.xmp, stored.iptc].filter(Boolean)).toEqual([]);
    },
  );

  it.each(accepted('documents/'))('returns $file unchanged', async ({ file, expect: wanted }) => {
    const document = await ann.upload(readSample(file), basename(file));
    expect(document).toMatchObject({
      name: basename(file),
      mime: wanted.mime,
      page_count: wanted.pages ?? (/(?:xlsx|pptx)$/.test(file) ? 1 : null),
    });
    expect(readSample(file).equals(await download(ann, document.url))).toBe(true);
    if (!wanted.pages) return expect(document.thumbnail_url).toBeNull();
    const firstPage = await sharp(await download(ann, document.thumbnail_url)).stats();
    expect(firstPage.channels[1].min).toBeLessThan(150);
  });

  it.each([
    ['arabic-rotated.pdf', 'habibi'],
    ['booking-standard-fonts.pdf', 'BOOKING'],
    ['google-docs.pdf', 'Beautiful'],
    ['latex.pdf', 'meaning'],
    ['google-sheets.xlsx', 'setosa'],
    ['office365.xlsx', 'Test'],
    ['other-writer.xlsx', 'Test'],
    ['office365.docx', 'Silicon'],
    ['other-writer.docx', 'Vestibulum'],
    ['office365.pptx', 'simpler'],
    ['shift-jis.txt', 'プロジェクト'],
    ['utf-16le-bom.txt', 'months'],
    ['utf-8.txt', 'γλώσσα'],
    ['windows-1252.txt', 'gehört'],
  ])('finds in %s the word %s', async (name, word) => {
    const document = await ann.upload(readSample(`documents/${name}`), `a${extname(name)}`);
    await ann.say('', { attachment_ids: [document.id] });
    const [newest] = (await searchIndexed(server, ann, word)).items;
    expect(newest.message.attachments).toEqual([document]);
    expect(newest.snippets).toMatchObject([{ source: 'file_text' }]);
    if (!name.endsWith('.pdf')) expect(document.excerpt).toContain(word);
  });

  it.each(samples.filter((sample) => !sample.expect.accept))('refuses $file', async (sample) => {
    const answer = await ann.tryUpload(readSample(sample.file), basename(sample.file));
    const { code } = sample.expect;
    expect(refusalOf(answer)).toEqual(code ? [413, code] : [415, 'unsupported_type']);
    if (!code)
      expect((await ann.tryUpload(readSample(sample.file), 'renamed.docx')).status).toBe(415);
  });

  it('converts a Display P3 HEIC, named .jpg, into the same colours in sRGB', async () => {
    const buffer = readSample('photos/iphone11-p3-flower.HEIC');
    const photo = await ann.upload(buffer, 'flower.jpg');
    expect(photo).toMatchObject({ name: 'flower.jpg', mime: 'image/jpeg' });

    const { data } = await decodeHeicWhole(buffer);
    const P3_TO_SRGB = [
      [1.2249, -0.2249, 0],
      [-0.0421, 1.0421, 0],
      [-0.0196, -0.0786, 1.0982],
    ];
    const toLight = (value) =>
      value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
    const toValue = (light) => (light <= 0.0031 ? light * 3294.6 : 269 * light ** (1 / 2.4) - 14);
    const converted = [];
    for (let at = 0; at < data.length; at += 4 * 101) {
      const [r, g, b] = [...data.subarray(at, at + 3)].map(toLight);
      converted.push(...P3_TO_SRGB.map((row) => toValue(row[0] * r + row[1] * g + row[2] * b)));
    }
    const raw = { width: converted.length / 3, height: 1, channels: 3 };
    const wanted = await averageColour(
      await sharp(Uint8ClampedArray.from(converted), { raw }).png().toBuffer(),
    );
    const actual = await averageColour(await download(ann, photo.url));
    wanted.forEach((mean, channel) => expect(Math.abs(actual[channel] - mean)).toBeLessThan(1.5));
  });
});
