import type { AttachmentKind } from '../contract/media';

export interface FileType {
  kind: AttachmentKind;
  mime: string;
  /** The first is the one that a misnamed file gets. */
  extensions: readonly [string, ...string[]];
}

const OFFICE = 'application/vnd.openxmlformats-officedocument';

export const fileTypes = {
  jpeg: { kind: 'photo', mime: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jfif'] },
  png: { kind: 'photo', mime: 'image/png', extensions: ['png'] },
  webp: { kind: 'photo', mime: 'image/webp', extensions: ['webp'] },
  heic: { kind: 'photo', mime: 'image/heic', extensions: ['heic', 'heif', 'hif'] },
  pdf: { kind: 'document', mime: 'application/pdf', extensions: ['pdf'] },
  docx: { kind: 'document', mime: `${OFFICE}.wordprocessingml.document`, extensions: ['docx'] },
  xlsx: { kind: 'document', mime: `${OFFICE}.spreadsheetml.sheet`, extensions: ['xlsx'] },
  pptx: { kind: 'document', mime: `${OFFICE}.presentationml.presentation`, extensions: ['pptx'] },
  txt: { kind: 'document', mime: 'text/plain', extensions: ['txt'] },
} as const satisfies Record<string, FileType>;

export const supportedTypes: readonly FileType[] = Object.values(fileTypes);

/** How much of a file's start `sniffFormat` needs. */
export const FILE_HEAD_BYTES = 4096;

/** How many characters of a document's text are read, for search. */
export const DOCUMENT_TEXT_LENGTH = 200_000;

/** `zip` holds Office files, and `compound` password-protected ones; both hold much else too. */
export type FileFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'pdf' | 'txt' | 'zip' | 'compound';

function isHeic(start: string): boolean {
  if (!start.startsWith('\0\0\0') || !start.startsWith('ftyp', 4)) return false;
  const brands = start.slice(8, start.charCodeAt(3));
  return /^(?:hei[cx]|hev[cx]|mif1|msf1)/.test(brands) && !/avi[fs]/.test(brands);
}

/** Programs pad text with NULs, and leave the odd control code in it. Binary data is full of them. */
function readsAsText(codes: number[]): boolean {
  let length = codes.length;
  while (codes[length - 1] === 0) length--;
  // Bell to carriage return, end-of-file and escape all have a use in saved text.
  const strays = codes.slice(0, length).filter((code) => code < 7 || (code > 15 && code < 26));
  return strays.length < length && strays.length <= 1 + length / 50;
}

function isText(head: Uint8Array): boolean {
  if (readsAsText(Array.from(head))) return true;
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  return [true, false].some((littleEndian) => {
    const units = Array.from({ length: head.length >> 1 }, (_, index) =>
      view.getUint16(2 * index, littleEndian),
    );
    const isUtf16 =
      units[0] === 0xfeff || units.filter((unit) => unit < 0x700).length > 0.8 * units.length;
    return isUtf16 && readsAsText(units);
  });
}

export function sniffFormat(bytes: Uint8Array, extension: string): FileFormat | null {
  const head = bytes.subarray(0, FILE_HEAD_BYTES);
  const start = String.fromCharCode(...head.subarray(0, 1024));
  if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (start.startsWith('RIFF') && start.startsWith('WEBPVP8', 8)) return 'webp';
  if (isHeic(start)) return 'heic';
  if (start.startsWith('PK\x03\x04')) return 'zip';
  if (start.startsWith('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')) return 'compound';
  const pdfHeaderAt = start.search(/%PDF-\d\.\d/);
  // Some sites put stray bytes before the header, and PDF readers put up with that.
  if (pdfHeaderAt === 0 || (pdfHeaderAt > 0 && extension === 'pdf')) return 'pdf';
  return extension === 'txt' && isText(head) ? 'txt' : null;
}
