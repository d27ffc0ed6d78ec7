import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  colourAt,
  decodeHeicWhole,
  makePhoto,
  pngChunk,
  readFixture,
} from '../../../test/fixtures';
import { renderHeic } from './worker/heic';
import { renderPhoto } from './worker/photo';

async function convertHeic(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'heic-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'photo'), bytes);
  return renderHeic(join(folder, 'photo'));
}

async function expectColour({ content, width, height }, [x, y], wanted, margin = 6) {
  const colour = await colourAt(content, x / width, y / height);
  const isNear = wanted.every((value, channel) => Math.abs(colour[channel] - value) <= margin);
  expect(isNear, `${colour} is not near ${wanted}`).toBe(true);
}

describe('a HEIC', () => {
  it('gives its primary image, not its first', async () => {
    const photo = await convertHeic(await readFixture('second-is-primary.heic'));
    await expectColour(photo, [160, 120], [0, 128, 0]);
  });

  it.each(['turned-grid.heic', 'turned-crop.heic'])(
    'is cropped, turned and mirrored as libheif itself would: %s',
    async (name) => {
      const bytes = await readFixture(name);
      for (let way = 0; way < 8; way++) {
        bytes[bytes.indexOf('irot') + 4] = way % 4;
        bytes[bytes.indexOf('imir') + 4] = way >> 2;
        const { data: wanted, ...size } = await decodeHeicWhole(bytes);
        const photo = await convertHeic(bytes);
        expect(photo).toMatchObject(size);
        const pixels = await sharp(photo.content).ensureAlpha().raw().toBuffer();
        const error = pixels.reduce((sum, value, at) => sum + Math.abs(value - wanted[at]), 0);
        expect(error / pixels.length).toBeLessThan(3);
      }
    },
  );

  it('fails when its last tiles are missing', async () => {
    const bytes = await readFixture('turned-grid.heic');
    await expect(convertHeic(bytes.subarray(0, -100))).rejects.toThrow();
  });
});

describe('HDR', () => {
  it('keeps its white and its colours in a PQ HEIC', async () => {
    const photo = await convertHeic(await readFixture('hdr-pq.heic'));
    await expectColour(photo, [300, 20], [248, 248, 248], 7);
    await expectColour(photo, [40, 200], [220, 40, 40]);
  });

  // The signals for a grey card and for white paper are those of ITU-R BT.2408.
  it.each([
    ['PQ', 16, [0.38, 0.58, 0.75]],
    ['HLG', 18, [0.38, 0.75, 1]],
  ])('tells grey, white and a highlight apart in a %s PNG', async (_, transfer, signals) => {
    const samples = Uint16Array.from(signals.flatMap((signal) => Array(3).fill(65_535 * signal)));
    const png = await sharp(samples, { raw: { width: 3, height: 1, channels: 3 } })
      .toColourspace('rgb16')
      .png()
      .toBuffer();
    const colour = pngChunk('cICP', Buffer.from([9, transfer, 0, 1]));
    const hdr = Buffer.concat([png.subarray(0, 33), colour, png.subarray(33)]);
    const photo = await renderPhoto(hdr, true);
    for (const [x, value] of [100, 243, 254].entries())
      await expectColour(photo, [x + 0.5, 0], [value, value, value], 2);
  });
});

describe.each([false, true])('a JPEG (progressive: %s)', async (progressive) => {
  const source = await makePhoto({ width: 200, height: 150, grain: 30 });
  const whole = await sharp(source).jpeg({ progressive }).toBuffer();
  const [body, end] = [whole.subarray(0, -2), whole.subarray(-2)];
  const scan = whole.indexOf('ffda', 0, 'hex');
  const untidy = (jpeg) => [jpeg.subarray(0, scan), Buffer.alloc(3), jpeg.subarray(scan)];
  const convert = (parts) => renderPhoto(Buffer.concat(parts), false);

  it.each([
    ['no end marker', [body]],
    ['half an end marker', [whole.subarray(0, -1)]],
    ['padding in place of its end marker', [body, Buffer.alloc(100)]],
    ['padding before its end marker', [body, Buffer.alloc(100), end]],
    ['stray bytes between its parts', untidy(whole)],
    ...(progressive ? [] : [['stray bytes and no end marker', untidy(body)]]),
  ])('is the same picture with %s', async (_, parts) => {
    expect(await convert(parts)).toEqual(await convert([whole]));
  });

  it('fails when it is cut short, even if an end marker was added', async () => {
    const cuts = fc.integer({ min: scan + 20, max: whole.length - 40 });
    const property = fc.asyncProperty(
      cuts,
      fc.boolean(),
      fc.boolean(),
      async (at, ends, strays) => {
        // In a progressive JPEG, the warning about stray bytes hides the one about missing data.
        fc.pre(!(progressive && strays && ends));
        const start = whole.subarray(0, at);
        const parts = [...(strays ? untidy(start) : [start]), ...(ends ? [end] : [])];
        await expect(convert(parts).then(() => 'accepted')).rejects.toThrow();
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

it('takes a JPEG from another encoder that has no end marker', async () => {
  const photo = await renderPhoto(await readFixture('no-end-marker.jpg'), false);
  expect(photo).toMatchObject({ width: 320, height: 240 });
});
