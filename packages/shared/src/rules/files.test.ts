import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { limits, MB } from '../limits';
import { nameForType, safeFileName, typeOfName } from './file-names';
import { supportedTypes } from './file-types';
import { checkFile, formatSize } from './files';

describe('file names', () => {
  it.each([
    ['../notes.txt', 'notes.txt'],
    ['C:\\Users\\me\\notes.txt', 'notes.txt'],
    ['notes.txt. ', 'notes.txt'],
    ['.txt', 'file.txt'],
    ['..', 'file'],
    ['what: "now"?.pdf', 'what_ _now__.pdf'],
    ['bill\u202efdp.txt', 'billfdp.txt'],
    ['a\r\nb\0.txt', 'ab.txt'],
    ['NUL.txt', '_NUL.txt'],
    ['cafe\u0301.pdf', 'café.pdf'],
    [`${'旅'.repeat(300)}.docx`, `${'旅'.repeat(78)}.docx`],
  ])('makes %j safe', (name, safe) => {
    expect(safeFileName(name)).toBe(safe);
  });

  it.each([
    ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
    ['IMG_1.JPEG', 'image/jpeg', 'IMG_1.JPEG'],
    ['scan', 'application/pdf', 'scan.pdf'],
    ['download.php', 'application/pdf', 'download.pdf'],
    ['Letter to J.Smith', 'application/pdf', 'Letter to J.Smith.pdf'],
    ['Bill 12.03.2026', 'application/pdf', 'Bill 12.03.2026.pdf'],
  ])('names %s as %s', (name, mime, expected) => {
    expect(nameForType(name, mime)).toBe(expected);
  });

  it('turns anything into a short, harmless name of the right type that then stays the same', () => {
    const part = fc.oneof(
      fc.constantFrom('.', '..', '/', '\\', ' ', '.pdf', 'con', '\0', '\ud83d', '旅'.repeat(40)),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(part), fc.constantFrom(...supportedTypes), (parts, type) => {
        const name = nameForType(parts.join(''), type.mime);
        expect(name).toMatch(/^[^.\s]/);
        expect(name).not.toMatch(/[/\\<>:"|?*\p{Cc}\p{Cs}]/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(240);
        expect(typeOfName(name)).toBe(type);
        expect(nameForType(name, type.mime)).toBe(name);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe('checkFile', () => {
  const check = (name: string, head: Buffer, size = head.length) => checkFile({ name, size, head });
  const latin1 = (text: string) => Buffer.from(text, 'latin1');

  it.each([
    ['starts like a bitmap', latin1('BMW service dates')],
    ['starts like a GIF', latin1('GIFTS for Nan')],
    ['mentions a PDF header', latin1('It starts with %PDF-1.4')],
    ['is Windows-1252', latin1('caf\xe9 \x80 5\r\n\x1a')],
    ['has a stray NUL', latin1('Lunch\0 on Sunday')],
    ['is padded with NULs', latin1('Lunch'.padEnd(512, '\0'))],
    ['is UTF-16 that ends in a NUL', Buffer.from('Lunch on Sunday\0', 'utf16le')],
    ['is UTF-16 with a mark', Buffer.from('\ufeff旅程一', 'utf16le')],
    ['is UTF-16 without one', Buffer.from('Список дел', 'utf16le')],
    ['is big-endian UTF-16', Buffer.from('Shopping', 'utf16le').swap16()],
  ])('takes text that %s', (_, head) => {
    expect(check('a.TXT', head)).toMatchObject({ ok: true, mime: 'text/plain' });
  });

  it.each([
    ['a.txt', latin1('MZ\x90\0\x03\0\0\0')],
    ['a.txt', new Uint8Array(512)],
    ['a.txt', Uint8Array.from({ length: 4096 }, (_, at) => 151 * at)],
    ['a.csv', latin1('a,b')],
    ['a.pdf', latin1('<html>Session expired</html>')],
    ['a.jpg', latin1('GIF89a\x01\0\x01\0')],
    ['a.heic', latin1('\0\0\0\x18ftypmif1\0\0\0\0mif1avif')],
    ['a.zip', latin1('PK\x03\x04 holiday.jpg')],
    ['a.docm', latin1('PK\x03\x04 word/document.xml')],
  ])('refuses the false or unsupported %s', (name, head) => {
    expect(check(name, head)).toEqual({
      ok: false,
      code: 'unsupported_type',
      message: "This file type isn't supported",
    });
  });

  it('holds a document to the limit, and says by how much it is over', () => {
    const pdf = (size: number) => check('a.pdf', latin1('%PDF-1.7'), size);
    expect(pdf(limits.uploadBytes).ok).toBe(true);
    expect(pdf(limits.uploadBytes + 1).message).toBe('This file is over the 25 MB limit');
    expect(pdf(31.5 * MB).message).toBe('This file is 31.5 MB; the limit is 25 MB');
    expect(pdf(0).message).toBe('This file is empty');
  });
});

it('formats sizes', () => {
  const sizes = [0, 1023, 1024, MB - 1, 2.55 * MB, 5120 * MB].map(formatSize);
  expect(sizes).toEqual(['0 B', '1023 B', '1 KB', '1 MB', '2.6 MB', '5 GB']);
});
