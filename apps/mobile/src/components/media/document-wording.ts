import { extensionOf, formatSize } from '@pgc/shared';
import { countOf } from '../wording';

/** How many letters stay at each end of a name. */
const ends = {
  long: { start: 16, end: 22 },
  title: { start: 10, end: 17 },
  short: { start: 8, end: 11 },
};

/** What `page_count` counts in each type. */
const units = { pdf: 'page', docx: 'page', xlsx: 'sheet', pptx: 'slide', txt: 'page' };
export type DocumentType = keyof typeof units;

export function documentTypeOf({ name }: { name: string }): DocumentType {
  const extension = extensionOf(name).toLowerCase();
  return Object.keys(units).includes(extension) ? (extension as DocumentType) : 'txt';
}

export function describeExtent(file: { name: string; size: number; page_count?: number | null }) {
  const pages = file.page_count
    ? `${countOf(file.page_count, units[documentTypeOf(file)])} · `
    : '';
  return pages + formatSize(file.size);
}

/** Files of one series differ at the end of their names. A browser can only cut text there. */
export function cutInTheMiddle(name: string, room: keyof typeof ends = 'long'): string {
  const { start, end } = ends[room];
  const letters = name.match(/\P{M}(?:\p{M}|\u200d.)*/gu) ?? [];
  if (letters.length <= start + end + 1) return name;
  return `${letters.slice(0, start).join('')}…${letters.slice(-end).join('')}`;
}
