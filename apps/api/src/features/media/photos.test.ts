import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { limits, MB, MINUTE } from '@pgc/shared';
import jsQR from 'jsqr';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  colourAt,
  makeDeepPng,
  makePhoto,
  QUARTERS,
  readFixture,
  readHeicPhoto,
} from '../../../test/fixtures';
import { startServer } from '../../../test/harness';
import { download, refusalOf } from '../../../test/stored';
import { DecoderProcess } from './decoder-process';
import { checkPixels } from './worker/pixels';
import { warmUpDecoders } from './workers';

let server, ann;
beforeAll(async () => {
  server = await startServer();
  ann = await server.newUser();
});
afterAll(() => server.stop());

const roundTrip = async (bytes, name = 'a.jpg') =>
  download(ann, (await ann.upload(bytes, name)).url);

async function expectQuarters(picture) {
  for (const [quarter, wanted] of QUARTERS.entries()) {
    const colour = await colourAt(picture, quarter % 2 ? 0.75 : 0.25, quarter > 1 ? 0.75 : 0.25);
    wanted.forEach((value, channel) => expect(Math.abs(colour[channel] - value)).toBeLessThan(7));
  }
}

it('shrinks a camera photo of more than 10 MB, with a thumbnail and a placeholder', async () => {
  const noisy = await makePhoto({ width: 4000, height: 3000, grain: 60 });
  const camera = await sharp(noisy).jpeg({ quality: 100 }).toBuffer();
  expect(camera.length).toBeGreaterThan(limits.photoBytes);
  const photo = await ann.upload(camera, 'IMG_1.JPG');
  expect(photo).toMatchObject({ name: 'IMG_1.JPG', width: 2048, height: 1536, backdrop: null });
  expect(photo.size).toBeLessThan(3 * MB);
  const thumbnail = await sharp(await download(ann, photo.thumbnail_url)).metadata();
  expect(thumbnail).toMatchObject({ format: 'jpeg', width: 720, height: 540 });
  expect(thumbHashToApproximateAspectRatio(Buffer.from(photo.thumbhash, 'base64'))).toBeGreaterThan(
    1,
  );
});

it('turns a HEIC, even one named .jpg, into a JPEG of the same colours', async () => {
  const stored = await roundTrip(await readHeicPhoto(), 'IMG_2.jpg');
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
  await expectQuarters(stored);
});

it.each([
  [2048, 2048],
  [2049, 2048],
  [30_000, 2048],
  [1, 1],
])('stores a strip %i px long at %i', async (width, stored) => {
  const photo = await ann.upload(await makePhoto({ width, height: 1, format: 'png' }), 'a.png');
  expect(photo).toMatchObject({ width: stored, height: 1 });
});

it.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 270, true],
  [6, 270, false],
  [7, 90, true],
  [8, 90, false],
])('turns EXIF orientation %i upright', async (orientation, angle, mirrored) => {
  const flipped = await sharp(await makePhoto())
    .flop(mirrored)
    .png()
    .toBuffer();
  const turned = await sharp(flipped).rotate(angle).toBuffer();
  const stored = await roundTrip(
    await sharp(turned).withMetadata({ orientation }).jpeg().toBuffer(),
  );
  expect(await sharp(stored).metadata()).toMatchObject({ width: 640, height: 480 });
  await expectQuarters(stored);
});

it.each(['jpeg', 'png', 'webp'])('drops the camera and place from a %s', async (format) => {
  const tagged = await sharp(await makePhoto())
    .withExif({
      IFD0: { Make: 'SecretCam' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>')
    .toFormat(format)
    .toBuffer();
  expect(tagged.includes('SecretCam')).toBe(true);
  const stored = await roundTrip(tagged);
  const { exif, xmp } = await sharp(stored).metadata();
  expect([exif, xmp, stored.includes('Secret')]).toEqual([undefined, undefined, false]);
});

it.each(['srgb', 'rgb16'])(
  'keeps the colours of a Display P3 picture held as %s',
  async (space) => {
    const wide = await sharp(await makePhoto())
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const source = await sharp(wide).keepIccProfile().toColourspace(space).toBuffer();
    expect(await sharp(source).metadata()).toMatchObject({ space, hasProfile: true });
    await expectQuarters(await roundTrip(source));
  },
);

it.each([
  ['black', '#ffffff'],
  ['white', '#222222'],
])('sets %s lines on transparency against %s', async (ink, backdrop) => {
  const drawing = await sharp({ create: { width: 200, height: 20, channels: 4, background: ink } })
    .extend({ top: 90, bottom: 90, background: '#0000' })
    .png()
    .toBuffer();
  const photo = await ann.upload(drawing, 'signature.png');
  expect(photo).toMatchObject({ mime: 'image/png', backdrop });
  const thumbnail = await download(ann, photo.thumbnail_url);
  const [[line], [ground]] = [
    await colourAt(thumbnail, 0.5, 0.5),
    await colourAt(thumbnail, 0.5, 0.1),
  ];
  expect(Math.abs(line - ground)).toBeGreaterThan(200);
});

it('keeps the alpha channel of an opaque PNG, and gives it no backdrop', async () => {
  const opaque = await sharp(await makePhoto())
    .ensureAlpha()
    .png()
    .toBuffer();
  const photo = await ann.upload(opaque, 'screenshot.png');
  expect(photo).toMatchObject({ mime: 'image/png', backdrop: null });
  expect(await sharp(await download(ann, photo.url)).metadata()).toMatchObject({ hasAlpha: true });
});

it.each(['png', 'jpeg'])('leaves the QR code in a %s screenshot scanning', async (format) => {
  const ticket = 'M1DOE/JANE EABC123 LHRLYSBA 0362 140Y014C0042 '.repeat(4);
  const screenshot = await sharp({
    create: { width: 1290, height: 2796, channels: 3, background: '#eef' },
  })
    .composite([{ input: await QRCode.toBuffer(ticket, { scale: 6 }) }])
    .toFormat(format)
    .toBuffer();
  const { data, info } = await sharp(await roundTrip(screenshot))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(data, info.width, info.height)?.data).toBe(ticket);
});

it('takes grey pictures, with and without transparency', async () => {
  const grey = sharp(await makePhoto()).toColourspace('b-w');
  expect(await ann.upload(await grey.clone().jpeg().toBuffer(), 'a.jpg')).toMatchObject({
    backdrop: null,
  });
  expect(await ann.upload(await grey.ensureAlpha(0.5).png().toBuffer(), 'a.png')).toMatchObject({
    backdrop: '#ffffff',
  });
});

it.each([3, 4])('holds pure noise in %i channels to the photo limit', async (channels) => {
  const raw = { width: 2048, height: 2048, channels };
  const noise = await sharp(randomBytes(2048 * 2048 * channels), { raw })
    .png()
    .toBuffer();
  expect(noise.length).toBeGreaterThan(limits.photoBytes);
  expect((await ann.upload(noise, 'noise.png')).size).toBeLessThanOrEqual(limits.photoBytes);
});

it('refuses too many pixels from the header alone', async () => {
  const png = await makePhoto({ format: 'png' });
  png.writeUInt32BE(10_000, 16);
  png.writeUInt32BE(7001, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  const jpeg = await makePhoto();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(20_000, frame + 5);
  jpeg.writeUInt16BE(13_001, frame + 7);

  const answers = [await ann.tryUpload(png, 'a.png'), await ann.tryUpload(jpeg, 'a.jpg')];
  expect(answers.map(refusalOf)).toEqual(Array(2).fill([413, 'too_many_pixels']));
  expect(answers[1].body.error.message).toBe('This photo has 261 megapixels; the limit is 260');
  expect(checkPixels({ width: 10_000, height: 7000 }, 'other')).toBeNull();
  expect(checkPixels({ width: 20_000, height: 13_000 }, 'jpeg')).toBeNull();
});

it.each(['jpeg', 'png', 'webp'])('says that half a %s is damaged, and goes on', async (format) => {
  const whole = await makePhoto({ format, grain: 30 });
  const { status, body } = await ann.tryUpload(whole.subarray(0, whole.length / 2), 'a.jpg');
  expect([status, body.error.message]).toEqual([415, 'This photo is damaged or incomplete']);
  expect((await ann.tryUpload(whole, 'a.jpg')).status).toBe(200);
});

it('says that a HEIC with nothing after its first box is damaged', async () => {
  const start = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  expect(refusalOf(await ann.tryUpload(start, 'a.heic'))).toEqual([415, 'damaged_file']);
});

it('takes a JPEG with stray bytes inside and a video after its end, as phones write them', async () => {
  const jpeg = await makePhoto();
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const untidy = Buffer.concat([
    jpeg.subarray(0, scan),
    Buffer.alloc(3),
    jpeg.subarray(scan),
    Buffer.from('ftypmp42'),
  ]);
  await expectQuarters(await roundTrip(untidy));
});

it.each(['quarters-48mp-tiles.heic', 'quarters-48mp.heic'])(
  'converts %s within the memory limit',
  async (name) => expectQuarters(await roundTrip(await readFixture(name), name)),
);

it('refuses what cannot fit in memory, and converts the photos that came with it', async () => {
  // The larger is refused by its header. The smaller is tried, and ends the decoder.
  const heavy = [7300, 8300].map((edge) => makeDeepPng(edge, { interlaced: true }));
  const sent = [await readHeicPhoto(), ...heavy, await makePhoto()];
  const answers = await Promise.all(sent.map((bytes) => ann.tryUpload(bytes, 'a.png')));
  expect(answers.map(({ status }) => status)).toEqual([200, 413, 413, 200]);
  for (const { body } of answers.slice(1, 3))
    expect(body.error.message).toMatch(/^This photo is too large for the server to convert/);
});

it('ends the decoder when a task runs out of time, and blames no other task', async () => {
  const decoder = new DecoderProcess();
  const task = { type: 'warm-up' };
  const [other, late] = await Promise.all([decoder.run(task, MINUTE), decoder.run(task, 1)]);
  expect(late).toEqual({ result: { failure: 'Out of time' }, wasCutShort: false });
  expect([other.wasCutShort, decoder.isUsable]).toEqual([true, false]);
  await expect(warmUpDecoders()).resolves.toHaveProperty('photo');
});
