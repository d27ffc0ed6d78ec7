import { stripVTControlCharacters } from 'node:util';
import { DOCUMENT_TEXT_LENGTH } from '@pgc/shared';

const EXCERPT = { lines: 8, length: 400 };
/** How much text to read for an excerpt, allowing for blank lines and indentation. */
export const EXCERPT_SOURCE_LENGTH = 4096;

// PostgreSQL refuses NUL and half a surrogate pair, and direction overrides disguise text.
const UNPRINTABLE = /[^\P{Cc}\t]|[\p{Cs}\u202a-\u202e\u2066-\u2069\ufeff\ufffe]/gu;

const linesOf = (text: string) =>
  stripVTControlCharacters(text)
    .split(/[\n\v\f\r\u0085\u2028\u2029]+/)
    .map((line) => line.replace(UNPRINTABLE, '').replace(/ +/g, ' ').trim())
    .filter((line) => line !== '');

export const toSearchableText = (text: string) =>
  linesOf(text.slice(0, DOCUMENT_TEXT_LENGTH)).join('\n');

export function toExcerpt(text: string): string | undefined {
  const start = linesOf(text.slice(0, EXCERPT_SOURCE_LENGTH)).slice(0, EXCERPT.lines).join('\n');
  return [...start].slice(0, EXCERPT.length).join('').trimEnd() || undefined;
}
