import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata, type SharpOptions } from 'sharp';
import { DECODER_MEMORY_BYTES, tooLargeToConvert, type Refused } from '../tasks';
import { colourInPng, colourInProfile, isHdr, srgbConverter, type CodedColour } from './colour';
import { checkPixels, toPixels, within, type Pixels } from './pixels';

/** A file's path, or its bytes. */
export type Picture = string | Uint8Array;

const PNG_HEAD_BYTES = 65_536;
const JPEG_END = Buffer.from('ffd9', 'hex');
/** The decoder reads this far ahead of the last pixel. No picture can be made of these bits. */
const JPEG_FILLER = Buffer.from('ff00'.repeat(8), 'hex');

const open = (picture: Picture, options?: SharpOptions) =>
  sharp(picture, { limitInputPixels: false, failOn: 'truncated', autoOrient: true, ...options });

/** A progressive JPEG or an interlaced PNG is held whole before its first row can be shrunk. */
function bytesHeld({ width, height, channels, ...header }: Metadata): number {
  if (!header.isProgressive) return 0;
  const samples = width * height * (header.chromaSubsampling === '4:2:0' ? 1.5 : channels);
  return header.format === 'jpeg' || header.depth === 'ushort' ? 2 * samples : samples;
}

async function hdrColourOf(picture: Picture, header: Metadata): Promise<CodedColour | null> {
  let colour = colourInProfile(header.icc);
  if (header.format === 'png')
    colour ??= colourInPng(
      typeof picture === 'string'
        ? await buffer(createReadStream(picture, { end: PNG_HEAD_BYTES - 1 }))
        : Buffer.from(picture.subarray(0, PNG_HEAD_BYTES)),
    );
  return colour && isHdr(colour) ? colour : null;
}

async function decodeHdr(picture: Picture, colour: CodedColour, edge: number): Promise<Pixels> {
  const { data, info } = await open(picture, { ignoreIcc: true })
    .resize(within(edge))
    .toColourspace('rgb16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });
  const samples = new Uint16Array(data.buffer, data.byteOffset, data.length / 2);
  const converted = new Uint8Array(samples.length);
  srgbConverter(colour, 16, info.channels)(samples, converted);
  return { data: converted, info };
}

/**
 * Cameras write JPEGs with harmless irregularities, and some leave off the end marker, so only a
 * lack of picture data is an error. libjpeg warns of them all alike, and reports just the first.
 */
async function decodeJpeg(picture: Picture, header: Metadata, edge: number): Promise<Pixels> {
  const bytes = typeof picture === 'string' ? await readFile(picture) : picture;
  const attempt = (parts: Uint8Array[], failOn: SharpOptions['failOn']) =>
    toPixels(open(Buffer.concat(parts), { failOn }).resize(within(edge)));
  try {
    return await attempt([bytes, JPEG_END], 'warning');
  } catch (warning) {
    if (/premature end|instead of RST/i.test(String(warning))) throw warning;
    if (String(warning).includes('before marker 0xd9'))
      return attempt([bytes, JPEG_END], 'truncated');
    if (header.isProgressive) return attempt([bytes], 'truncated');
    // Without the marker, running out of data is an error rather than one more warning.
    const body = JPEG_END.equals(bytes.subarray(-2)) ? bytes.subarray(0, -2) : bytes;
    return attempt([body, JPEG_FILLER], 'truncated');
  }
}

/** Upright sRGB pixels. Only pixels go on from here, which is what rids a photo of its metadata. */
export async function decode(
  picture: Picture,
  edge: number,
  limit?: 'preview',
): Promise<Pixels | Refused> {
  const image = open(picture);
  const header = await image.metadata();
  const refusal = checkPixels(header, limit ?? (header.format === 'jpeg' ? 'jpeg' : 'other'));
  if (refusal) return { refusal };
  if (bytesHeld(header) > DECODER_MEMORY_BYTES) return { refusal: tooLargeToConvert };

  const hdr = await hdrColourOf(picture, header);
  if (hdr) return decodeHdr(picture, hdr, edge);
  if (header.format === 'jpeg') return decodeJpeg(picture, header, edge);
  // sharp converts 8-bit pictures to sRGB unasked, but leaves 16-bit ones in Display P3.
  if (header.space === 'rgb16' && header.hasProfile) image.pipelineColourspace('srgb');
  return toPixels(image.resize(within(edge)));
}
