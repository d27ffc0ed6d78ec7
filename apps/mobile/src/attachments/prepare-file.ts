import {
  checkFile,
  extensionOf,
  FILE_HEAD_BYTES,
  limits,
  MB,
  nameForType,
  tooLarge,
  typeOfName,
  unsupportedType,
  type FileRefusal,
} from '@pgc/shared';
import { compressPhoto, staysLossless, type Destination } from './compress-photo';
import type { LocalFile } from './local-file';

/** The size of a photo before compression. The largest phone cameras reach half of this. */
export const SOURCE_PHOTO_BYTES = 100 * MB;

export const UNREADABLE = "This file couldn't be read, or there is no room for a copy of it";

export interface Refusal {
  name: string;
  /** The cause, without the name. */
  message: string;
}

/** A file this large is not copied just to be refused, so its name stands in for its bytes. */
function refusalOfHuge(name: string, size: number): FileRefusal {
  const type = typeOfName(name);
  if (!type && extensionOf(name)) return unsupportedType;
  return tooLarge(size, type?.kind === 'photo' ? SOURCE_PHOTO_BYTES : limits.uploadBytes);
}

/**
 * Checks the app's copy of a picked file by its bytes, since pickers omit and mistake facts.
 * Gives the files to send in its place, of which the first has the destination's id.
 */
export async function prepareFile(
  { name, size, key }: Pick<LocalFile, 'name' | 'size' | 'key'>,
  destination: Destination,
  photosOnly: boolean,
): Promise<LocalFile[] | Refusal> {
  const { device, id } = destination;
  const refuse = ({ message }: { message: string }): Refusal => ({ name, message });

  if (size > SOURCE_PHOTO_BYTES) return refuse(refusalOfHuge(name, size));
  try {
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
    if (kind === 'document') return [original];
    const photos = await compressPhoto(original, {
      ...destination,
      format: staysLossless(format, head) ? 'png' : 'jpeg',
    });
    const outsize = photos.find((photo) => photo.size > limits.uploadBytes);
    return outsize ? refuse(tooLarge(outsize.size, limits.uploadBytes)) : photos;
  } catch {
    return refuse({ message: UNREADABLE });
  }
}
