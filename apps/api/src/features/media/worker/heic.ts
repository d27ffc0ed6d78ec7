import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import { limits } from '@pgc/shared';
import sharp from 'sharp';
import type { Refused, Rendition } from '../tasks';
import { colourInProfile, isHdr } from './colour';
import { decodeNarrowed, layoutOf } from './heic-pixels';
import { HeifImage, type Tile } from './libheif';
import { collectIfHalfFull } from './memory';
import { renderPhoto } from './photo';
import { checkPixels, fromPixels, toPixels } from './pixels';

const PNG_HEADER_BYTES = 33;

/** sharp can convert from a profile that a file carries, but cannot assign one to bare pixels. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPprofile\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

/** `profile` is the one that the pixels still have to be converted from. */
async function decodePrimary(path: string, icc: Buffer | undefined) {
  const image = await HeifImage.open(await readFile(path));
  const named = image.codedColour();
  const hdr = [named, colourInProfile(icc)].find((colour) => colour && isHdr(colour));
  const profile = hdr ? undefined : icc;
  const colourOf = (tile: Tile) => (profile ? null : (hdr ?? named ?? tile.colour));

  const layout = layoutOf(image.size, image.transformations());
  const scale = Math.min(1, limits.photoEdge / Math.max(layout.width, layout.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const narrowed = await decodeNarrowed(image, layout, scaled(layout.width), colourOf);
  return { narrowed, layout, height: scaled(layout.height), profile };
}

/** sharp reads a HEIC's header and profile, but not its pixels. */
export async function renderHeic(path: string): Promise<Rendition | Refused> {
  // `unlimited` lifts a cap on the number of tiles, which large phone photos pass.
  const header = await sharp(path, { limitInputPixels: false, unlimited: true }).metadata();
  const refusal = checkPixels(header, 'other');
  if (refusal) return { refusal };

  const { narrowed, layout, height, profile } = await decodePrimary(path, header.icc);
  // Frees libheif's memory before the next steps take theirs.
  collectIfHalfFull();
  const shrunk = fromPixels(narrowed).resize(narrowed.info.width, height, { fit: 'fill' });
  const png = await fromPixels(await toPixels(shrunk.flop(layout.mirrored)))
    .rotate(layout.clockwiseDegrees)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return renderPhoto(profile ? withProfile(png, profile) : png, false);
}
