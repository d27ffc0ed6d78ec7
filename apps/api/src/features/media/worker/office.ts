import { fileTypes, MB, officeFormats, unsupportedType } from '@pgc/shared';
import { decodeBuffer } from 'encoding-sniffer';
import { unzipSync } from 'fflate';
import type { TaskResult } from '../tasks';

const CONTENT_TYPES = '[content_types].xml';

/** The type of the main part tells Word from Excel, and both from their macro-enabled kin. */
export function identifyOfficeZip(bytes: Buffer): TaskResult {
  let matches = 0;
  const [contentTypes] = Object.values(
    unzipSync(bytes, {
      filter: ({ name, size, originalSize }) =>
        name.toLowerCase() === CONTENT_TYPES &&
        ++matches === 1 &&
        size <= MB &&
        originalSize <= 4 * MB,
    }),
  );
  const declared = decodeBuffer(Buffer.from(contentTypes ?? []));
  const mime = officeFormats
    .map((format) => fileTypes[format].mime)
    .find((candidate) => declared.includes(`${candidate}.main+xml`));
  return mime ? { mime } : { refusal: unsupportedType };
}

/** Encryption hides which Office format it is, so the name's word is taken for that. */
export function identifyEncryptedOffice(bytes: Buffer, mime: string): TaskResult {
  const isEncrypted = bytes.includes(Buffer.from('EncryptedPackage', 'utf16le'));
  return isEncrypted ? { mime } : { refusal: unsupportedType };
}
