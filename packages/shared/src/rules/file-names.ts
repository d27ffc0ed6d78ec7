import { supportedTypes, type FileType } from './file-types';

/** File systems stop at 255 bytes; the rest is room for a browser's " (2)". */
const NAME_BYTES = 240;
const EXTENSION = /\.[a-z][a-z0-9]{0,7}$/i;
/** Controls, half characters, and the direction overrides that can disguise an extension. */
const INVISIBLE = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069\ufeff]/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;
/** Endings that are replaced when wrong. Any other, as in "Letter to J.Smith", is part of the name. */
const OTHER_EXTENSIONS = /^(?:doc|xls|ppt|zip|gif|bmp|tiff?|bin|dat|tmp|html?|php|aspx?|exe)$/;

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
}

function cutToBytes(text: string, max: number): string {
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    bytes += utf8Length(character);
    if (bytes > max) break;
    kept += character;
  }
  return kept;
}

function trimDotsAndSpaces(text: string): string {
  let end = text.length;
  while (end > 0 && /[.\s]/.test(text.charAt(end - 1))) end--;
  return text.slice(0, end).replace(/^[.\s]+/, '');
}

/** A name that is safe to save under on any system. It keeps its extension. */
export function safeFileName(name: string): string {
  const lastPart = name.slice(Math.max(name.lastIndexOf('/'), name.lastIndexOf('\\')) + 1);
  const clean = lastPart
    .replace(INVISIBLE, '')
    .replace(/[<>:"|?*]/g, '_')
    .normalize('NFC');
  // The underscore keeps the dot of a name that is all extension.
  const whole = trimDotsAndSpaces(`_${clean}`).slice(1);
  const extension = EXTENSION.exec(whole)?.[0] ?? '';
  const stem = trimDotsAndSpaces(whole.slice(0, whole.length - extension.length)) || 'file';
  const allowed = WINDOWS_DEVICE.test(stem) ? `_${stem}` : stem;
  return trimDotsAndSpaces(cutToBytes(allowed, NAME_BYTES - extension.length)) + extension;
}

/** In lower case, without the dot; empty when there is none. */
export function extensionOf(name: string): string {
  return EXTENSION.exec(name)?.[0].slice(1).toLowerCase() ?? '';
}

/** The supported type that a name claims. */
export function typeOfName(name: string): FileType | undefined {
  const extension = extensionOf(name);
  return supportedTypes.find((type) => type.extensions.includes(extension));
}

/** A safe name whose extension agrees with `mime`. */
export function nameForType(name: string, mime: string): string {
  const safe = safeFileName(name);
  const actual = supportedTypes.find((type) => type.mime === mime);
  const claimed = typeOfName(safe);
  if (!actual || claimed === actual) return safe;
  const isWrong = claimed !== undefined || OTHER_EXTENSIONS.test(extensionOf(safe));
  return safeFileName(`${isWrong ? safe.replace(EXTENSION, '') : safe}.${actual.extensions[0]}`);
}
