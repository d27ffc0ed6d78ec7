import { crc32, deflateSync } from 'node:zlib';
import { limits } from '@pgc/shared';
import sharp from 'sharp';
import type { TaskResult } from '../tasks';
import { checkPixels, fromPixels, renderPhoto, within } from './photo';

const PNG_HEADER_BYTES = 33;
/** A colour box that names Display P3 by its number in place of carrying a profile. */
const NAMED_DISPLAY_P3 = 'colrnclx\x00\x0c';

/** sharp can convert from a profile that a file carries, but cannot assign one to bare pixels. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPprofile\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

async function displayP3Profile() {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp reads a HEIC's header and profile; the decoder gives its pixels, already upright. */
export async function renderHeic(buffer: Buffer): Promise<TaskResult> {
  // `unlimited` lifts a cap on the number of tiles, which large phone photos pass.
  const header = await sharp(buffer, { limitInputPixels: false, unlimited: true }).metadata();
  const refusal = checkPixels(header, 'other');
  if (refusal) return { refusal };

  const { default: decoder } = await import('heic-decode');
  const images = await decoder.all({ buffer });
  try {
    const main = images.find(
      ({ width, height }) => width * height === header.width * header.height,
    );
    if (!main) return { failure: 'No image has the size that the header gives' };
    const { data, width, height } = await main.decode();
    const image = fromPixels({
      data: new Uint8Array(data.buffer),
      info: { width, height, channels: 4 },
    });
    // Flattening comes before the resize, which then has no alpha to work through.
    if (!header.hasAlpha) image.flatten();
    const png = await image
      .resize(within(limits.photoEdge))
      .png({ compressionLevel: 0 })
      .toBuffer();
    const profile = header.icc ?? (buffer.includes(NAMED_DISPLAY_P3) && (await displayP3Profile()));
    return await renderPhoto(profile ? withProfile(png, profile) : png, false);
  } finally {
    images.dispose();
  }
}
