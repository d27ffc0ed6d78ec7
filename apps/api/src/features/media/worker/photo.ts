import { limits, MB, type FileRefusal } from '@pgc/shared';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { TaskResult } from '../tasks';

export const THUMBNAIL_EDGE = 720;
const PLACEHOLDER_EDGE = 32;
const DECODE_SECONDS = 40;
/** A JPEG shrinks while it is decoded, so it can be far larger in the same memory. */
const MAX_MEGAPIXELS = { jpeg: 260, other: 70, linkImage: 50 };
/** A screenshot is smaller than this; a larger opaque PNG is a photograph, better off as a JPEG. */
const LOSSLESS_BYTES = 1.5 * MB;

interface Pixels {
  data: Uint8Array;
  info: Pick<OutputInfo, 'width' | 'height' | 'channels'>;
}

export const fromPixels = ({ data, info: { width, height, channels } }: Pixels) =>
  sharp(data, { raw: { width, height, channels } });

const toPixels = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });

export const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

export function checkPixels(
  { width, height }: { width: number; height: number },
  kind: keyof typeof MAX_MEGAPIXELS,
): FileRefusal | null {
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels <= MAX_MEGAPIXELS[kind]) return null;
  return {
    code: 'too_many_pixels',
    message: `This photo has ${megapixels} megapixels; the limit is ${MAX_MEGAPIXELS[kind]}`,
  };
}

/** Upright sRGB pixels. Only pixels go on from here, which is what rids a photo of its metadata. */
async function decode(input: string | Uint8Array, edge: number, limit?: 'linkImage') {
  // Cameras write JPEGs with harmless irregularities, so only missing data is an error.
  const image = sharp(input, { limitInputPixels: false, failOn: 'truncated', autoOrient: true });
  const header = await image.metadata();
  const refusal = checkPixels(header, limit ?? (header.format === 'jpeg' ? 'jpeg' : 'other'));
  if (refusal) return { refusal };
  // sharp converts 8-bit pictures to sRGB unasked, but leaves 16-bit ones in Display P3.
  if (header.space === 'rgb16' && header.hasProfile) image.pipelineColourspace('srgb');
  return toPixels(image.resize(within(edge)).timeout({ seconds: DECODE_SECONDS }));
}

/** White behind dark lines and near-black behind pale ones; nothing for an opaque picture. */
function backdropOf({ data, info }: Pixels): string | undefined {
  if (info.channels < 4) return undefined;
  let cover = 0;
  let paleCover = 0;
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3] ?? 0;
    const lightness = 0.3 * (data[at] ?? 0) + 0.6 * (data[at + 1] ?? 0) + 0.1 * (data[at + 2] ?? 0);
    cover += alpha;
    if (lightness > 200) paleCover += alpha;
  }
  if (cover === 255 * info.width * info.height) return undefined;
  return paleCover > 0.8 * cover ? '#222222' : '#ffffff';
}

export async function makeThumbnail(pixels: Pixels, backdrop = '#ffffff') {
  const small = await toPixels(
    fromPixels(pixels).flatten({ background: backdrop }).resize(within(THUMBNAIL_EDGE)),
  );
  const [tiny, thumbnail] = await Promise.all([
    toPixels(fromPixels(small).resize(within(PLACEHOLDER_EDGE)).ensureAlpha()),
    fromPixels(small).jpeg({ quality: 78 }).toBuffer(),
  ]);
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return {
    thumbnail,
    thumbhash: Buffer.from(hash).toString('base64'),
    width: small.info.width,
    height: small.info.height,
  };
}

/** Always within `limits.photoBytes`: at 2048 px no JPEG or palette PNG comes near it. */
async function encode(pixels: Pixels, options: { transparent: boolean; lossless: boolean }) {
  const image = () => fromPixels(pixels);
  if (options.transparent || options.lossless) {
    const content = await image().png().toBuffer();
    if (content.length <= (options.transparent ? limits.photoBytes : LOSSLESS_BYTES))
      return { mime: 'image/png', content };
  }
  return options.transparent
    ? { mime: 'image/png', content: await image().png({ palette: true, effort: 1 }).toBuffer() }
    : { mime: 'image/jpeg', content: await image().jpeg({ quality: 88 }).toBuffer() };
}

export async function renderPhoto(
  input: string | Uint8Array,
  lossless: boolean,
): Promise<TaskResult> {
  const pixels = await decode(input, limits.photoEdge);
  if ('refusal' in pixels) return pixels;
  const backdrop = backdropOf(pixels);
  const [small, full] = await Promise.all([
    makeThumbnail(pixels, backdrop),
    encode(pixels, { transparent: backdrop !== undefined, lossless }),
  ]);
  return { ...small, ...full, backdrop, width: pixels.info.width, height: pixels.info.height };
}

export async function renderLinkImage(bytes: Uint8Array): Promise<TaskResult> {
  const pixels = await decode(bytes, THUMBNAIL_EDGE, 'linkImage');
  if ('refusal' in pixels) return pixels;
  const { thumbnail, ...facts } = await makeThumbnail(pixels, backdropOf(pixels));
  return { mime: 'image/jpeg', content: thumbnail, ...facts };
}
