import { randomBytes } from 'node:crypto';
import { limits, MB } from '@pgc/shared';
import { rgbaToThumbHash } from 'thumbhash';
import type { Refused, Rendition } from '../tasks';
import { decode, type Picture } from './decode';
import { fromPixels, toPixels, within, type Pixels } from './pixels';

export const THUMBNAIL_EDGE = 720;
const PLACEHOLDER_EDGE = 32;
/** A screenshot is smaller than this; a larger opaque PNG is a photograph, better off as a JPEG. */
const LOSSLESS_BYTES = 1.5 * MB;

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
  const { width, height, channels } = pixels.info;
  const small =
    channels === 3 && Math.max(width, height) <= THUMBNAIL_EDGE
      ? pixels
      : await toPixels(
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
  picture: Picture,
  lossless: boolean,
): Promise<Rendition | Refused> {
  const pixels = await decode(picture, limits.photoEdge);
  if ('refusal' in pixels) return pixels;
  const backdrop = backdropOf(pixels);
  const [small, full] = await Promise.all([
    makeThumbnail(pixels, backdrop),
    encode(pixels, { transparent: backdrop !== undefined, lossless }),
  ]);
  return { ...small, ...full, backdrop, width: pixels.info.width, height: pixels.info.height };
}

export async function renderThumbnail(bytes: Uint8Array) {
  const pixels = await decode(bytes, THUMBNAIL_EDGE, 'preview');
  return 'refusal' in pixels ? pixels : makeThumbnail(pixels, backdropOf(pixels));
}

export async function renderLinkImage(bytes: Uint8Array): Promise<Rendition | Refused> {
  const result = await renderThumbnail(bytes);
  if ('refusal' in result) return result;
  const { thumbnail, ...facts } = result;
  return { mime: 'image/jpeg', content: thumbnail, ...facts };
}

export async function warmUpPhotos() {
  // Enlarged noise makes a file of a real photo's size.
  const info = { width: 400, height: 300, channels: 4 } as const;
  const noise = fromPixels({ data: randomBytes(info.width * info.height * info.channels), info });
  await renderPhoto(await noise.clone().png().toBuffer(), true);
  return {
    photo: await noise.clone().removeAlpha().resize(limits.photoEdge).jpeg().toBuffer(),
    smallPhoto: await noise.jpeg().toBuffer(),
  };
}
