import { fileTypes, limits, nameForType, type FileFormat } from '@pgc/shared';
import type { Device, PhotoSize, ResizeRequest } from '../native/ports';
import type { LocalFile } from './local-file';
import { mayBeScrollingScreenshot, screenshotBands } from './screenshot-bands';

/** A lower quality smears small text, and the server compresses once more. */
const PHOTO = { edge: limits.photoEdge, quality: 0.9 };
const THUMBNAIL = { edge: 640, quality: 0.8 };
const HEIC_ALPHA_PLANE = /hevc:2015:auxid:1|auxiliary:alpha/;

export interface Destination {
  device: Device;
  id: string;
  folder: string;
}

type Output = Destination & Pick<ResizeRequest, 'format'>;

const photoKey = ({ folder, format }: Output) => `${folder}/photo.${format}`;

/** Whatever may be transparent, or was saved without loss as screenshots are, stays lossless. */
export function staysLossless(source: FileFormat, head: Uint8Array): boolean {
  const start = String.fromCharCode(...head);
  if (source === 'heic') return HEIC_ALPHA_PLANE.test(start);
  if (source !== 'webp') return source === 'png';
  const hasAlphaFlag = start.startsWith('VP8X', 12) && (start.charCodeAt(20) & 0x10) !== 0;
  return hasAlphaFlag || start.includes('VP8L');
}

/** Describes the photo just saved to `output`, and makes its thumbnail. */
async function toLocalFile(name: string, shape: PhotoSize, output: Output): Promise<LocalFile> {
  const { device, id, folder, format } = output;
  const key = photoKey(output);
  const thumbnailKey = `${folder}/thumbnail.${format}`;
  const thumbnail = await device.photos.resize(key, thumbnailKey, { ...THUMBNAIL, format });
  const { kind, mime } = fileTypes[format];
  return {
    ...shape,
    id,
    key,
    kind,
    mime,
    size: (await device.files.sizeOf(key)) ?? 0,
    name: nameForType(name, mime),
    thumbnailKey: thumbnail && thumbnailKey,
  };
}

/** The first part replaces the shrunk copy in `output`; the others get folders beside it. */
async function cutScreenshot({ key, name }: LocalFile, output: Output): Promise<LocalFile[]> {
  const { device, folder, format } = output;
  const picture = await device.photos.open(key);
  if (!picture) return [];
  try {
    const bands = screenshotBands(picture);
    const parts = [];
    for (const [index, band] of bands.entries()) {
      const number = index + 1;
      const own = index ? { ...output, id: device.newId(), folder: `${folder}-${number}` } : output;
      const shape = await picture.saveBand(band, photoKey(own), { ...PHOTO, format });
      const numbered = name.replace(/\.\w+$/, ` (${number} of ${bands.length})$&`);
      parts.push(await toLocalFile(numbered, shape, own));
    }
    return parts;
  } finally {
    picture.close();
  }
}

/**
 * A scrolling screenshot becomes several photos, since one would be too narrow to read. A photo
 * that the device cannot decode is left whole, for the server to convert.
 */
export async function compressPhoto(original: LocalFile, output: Output): Promise<LocalFile[]> {
  const { device, format } = output;
  const shape = await device.photos.resize(original.key, photoKey(output), { ...PHOTO, format });
  if (!shape) return [original];
  const parts = mayBeScrollingScreenshot(shape) ? await cutScreenshot(original, output) : [];
  const photos = parts.length > 0 ? parts : [await toLocalFile(original.name, shape, output)];
  return photos.some(({ size }) => size === 0) ? [original] : photos;
}
