import {
  checkFile,
  FILE_HEAD_BYTES,
  fileTypes,
  limits,
  MB,
  nameForType,
  safeFileName,
  tooLarge,
  typeOfName,
  type FileFormat,
} from '@pgc/shared';
import type { Device, PickedFile, ResizeRequest } from '../native/ports';
import type { LocalFile } from './local-file';

/** The size of a photo before compression. The largest phone cameras reach half of this. */
const SOURCE_PHOTO_BYTES = 100 * MB;
const THUMBNAIL_EDGE = 640;
/** Lower than this smears small text, and the server compresses once more. */
const PHOTO_QUALITY = 0.9;
const THUMBNAIL_QUALITY = 0.8;
const HEIC_ALPHA_PLANE = /hevc:2015:auxid:1|auxiliary:alpha/;

export interface Refusal {
  name: string;
  /** The cause, without the name. */
  message: string;
}

interface Destination {
  device: Device;
  id: string;
  folder: string;
}

/** Whatever may be transparent, or was saved without loss as screenshots are, stays lossless. */
function staysLossless(source: FileFormat, head: Uint8Array): boolean {
  const start = String.fromCharCode(...head);
  if (source === 'heic') return HEIC_ALPHA_PLANE.test(start);
  if (source !== 'webp') return source === 'png';
  const hasAlphaFlag = start.startsWith('VP8X', 12) && (start.charCodeAt(20) & 0x10) !== 0;
  return hasAlphaFlag || start.includes('VP8L');
}

/** A photo that the device cannot decode is left whole, for the server to convert. */
async function compress(
  original: LocalFile,
  format: ResizeRequest['format'],
  { device, folder }: Destination,
): Promise<LocalFile> {
  const key = `${folder}/photo.${format}`;
  const shape = await device.photos.resize(original.key, key, {
    edge: limits.photoEdge,
    format,
    quality: PHOTO_QUALITY,
  });
  const size = shape && (await device.files.sizeOf(key));
  if (!size) return original;
  await device.files.remove(original.key);

  const thumbnailKey = `${folder}/thumbnail.${format}`;
  const thumbnail = await device.photos.resize(key, thumbnailKey, {
    edge: THUMBNAIL_EDGE,
    format,
    quality: THUMBNAIL_QUALITY,
  });
  const { mime } = fileTypes[format];
  return {
    ...original,
    ...shape,
    key,
    size,
    mime,
    name: nameForType(original.name, mime),
    thumbnailKey: thumbnail && thumbnailKey,
  };
}

/** Copies a picked file into `folder` and judges the copy, since pickers omit and mistake facts. */
export async function prepareFile(
  picked: PickedFile,
  destination: Destination,
  photosOnly: boolean,
): Promise<LocalFile | Refusal> {
  const { device, id, folder } = destination;
  const name = safeFileName(picked.name ?? '');
  const refuse = ({ message }: { message: string }): Refusal => ({ name, message });
  const refuseHuge = (size: number) =>
    refuse(
      tooLarge(size, typeOfName(name)?.kind === 'photo' ? SOURCE_PHOTO_BYTES : limits.uploadBytes),
    );

  if (picked.size !== null && picked.size > SOURCE_PHOTO_BYTES) return refuseHuge(picked.size);
  try {
    const key = `${folder}/original.dat`;
    const size = await device.files.keep(picked.uri, key);
    if (size > SOURCE_PHOTO_BYTES) return refuseHuge(size);
    const head = size > 0 ? await device.files.readStart(key, FILE_HEAD_BYTES) : new Uint8Array();
    const check = checkFile({ name, size, head });
    if (!check.ok) return refuse(check);
    const { kind, mime, format } = check;
    if (photosOnly && kind !== 'photo') return refuse({ message: "This file isn't a photo" });

    const original: LocalFile = {
      id,
      key,
      kind,
      mime,
      size,
      name: nameForType(name, mime),
      width: null,
      height: null,
      thumbnailKey: null,
    };
    const file =
      kind === 'photo'
        ? await compress(original, staysLossless(format, head) ? 'png' : 'jpeg', destination)
        : original;
    return file.size > limits.uploadBytes ? refuse(tooLarge(file.size, limits.uploadBytes)) : file;
  } catch {
    return refuse({ message: "This file couldn't be read, or there is no room for a copy of it" });
  }
}
