import type { AttachmentKind } from '../contract/media';
import { limits, MB } from '../limits';
import { extensionOf, safeFileName } from './file-names';
import { FILE_HEAD_BYTES, fileTypes, sniffFormat, type FileFormat } from './file-types';

export interface FileRefusal {
  code: 'empty_file' | 'too_large' | 'unsupported_type' | 'too_many_pixels' | 'damaged_file';
  /** The cause. Whoever shows it adds the file's name. */
  message: string;
}

export type FileCheck =
  | { ok: true; format: FileFormat; kind: AttachmentKind; mime: string }
  | ({ ok: false } & FileRefusal);

export function formatSize(bytes: number): string {
  if (bytes < 1024) return `${bytes} B`;
  if (bytes < MB - 512) return `${Math.round(bytes / 1024)} KB`;
  const [unit, label] = bytes < 1024 * MB ? [MB, 'MB'] : [1024 * MB, 'GB'];
  return `${Math.round((10 * bytes) / unit) / 10} ${label}`;
}

export const unsupportedType: FileRefusal = {
  code: 'unsupported_type',
  message: "This file type isn't supported",
};

/** `size` is null when reading stopped at the limit. */
export function tooLarge(size: number | null, limit: number): FileRefusal {
  const allowed = formatSize(limit);
  const actual = formatSize(size ?? limit);
  const message =
    actual === allowed
      ? `This file is over the ${allowed} limit`
      : `This file is ${actual}; the limit is ${allowed}`;
  return { code: 'too_large', message };
}

const OFFICE_FOLDERS = { docx: 'word/', xlsx: 'xl/', pptx: 'ppt/' } as const;
export const officeFormats = ['docx', 'xlsx', 'pptx'] as const;
const MACROS_OR_TEMPLATE = /^(?:(?:doc|xls|ppt)m|xlsb|(?:dot|xlt|pot|pps)[xm])$/;

/** A container's index is at its end, so this is a guess that the server settles. */
function guessOfficeMime(format: FileFormat, head: Uint8Array, extension: string): string | null {
  const named = officeFormats.find((office) => office === extension);
  if (named) return fileTypes[named].mime;
  if (format === 'compound' || MACROS_OR_TEMPLATE.test(extension)) return null;
  const start = String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES));
  const seen = officeFormats.find((office) => start.includes(OFFICE_FOLDERS[office]));
  if (seen) return fileTypes[seen].mime;
  return /\[Content_Types\]\.xml|_rels\/|docProps\//.test(start) ? 'application/zip' : null;
}

/**
 * Judges a file by its name, size and first `FILE_HEAD_BYTES` bytes. A photo's size is left to be
 * judged after compression.
 */
export function checkFile(file: { name: string; size: number; head: Uint8Array }): FileCheck {
  if (file.size === 0) return { ok: false, code: 'empty_file', message: 'This file is empty' };
  const extension = extensionOf(safeFileName(file.name));
  const format = sniffFormat(file.head, extension);
  if (!format) return { ok: false, ...unsupportedType };
  const { kind, mime } =
    format === 'zip' || format === 'compound'
      ? { kind: 'document' as const, mime: guessOfficeMime(format, file.head, extension) }
      : fileTypes[format];
  if (!mime) return { ok: false, ...unsupportedType };
  if (kind === 'document' && file.size > limits.uploadBytes)
    return { ok: false, ...tooLarge(file.size, limits.uploadBytes) };
  return { ok: true, format, kind, mime };
}
