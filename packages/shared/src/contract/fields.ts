import { z } from 'zod';
import { limits } from '../limits';

export const id = z.guid('That id is not valid').toLowerCase();
export const byId = z.object({ id });

/** Chosen by the client. A repeat of a create answers with what it made the first time. */
export const clientId = id.optional();

export const instant = z.iso
  .datetime({
    offset: true,
    error: ({ input }) =>
      input ? 'Give the time in ISO 8601, with its time zone' : 'Choose a date and time',
  })
  .regex(/^(19|2\d)\d\d-/, 'Choose a year from 1900 to 2999');

/** A place or stamp in a conversation, as written in a query string. */
export const counterParam = z.coerce.number<number>().int().nonnegative();

// PostgreSQL text cannot hold NUL or half of a surrogate pair.
const isStorable = (value: string) => !value.includes('\0') && !/\p{Cs}/u.test(value);

// NUL is left in, to be refused by name.
const BLANKS = /(?:(?!\0)[\s\p{Cc}])+/gu;
const VISIBLE = /[^\s\p{Cf}\p{M}]/u;

const fitsIn = (max: number) => (value: string) =>
  value.length <= max || (value.length <= 2 * max && Array.from(value).length <= max);

/** Text kept exactly as typed. */
export function verbatimText(label: string, max: number) {
  return z
    .string(`${label} must be text`)
    .refine(fitsIn(max), `${label} can have at most ${max.toLocaleString('en')} characters`)
    .refine(isStorable, `${label} contains a character that can't be stored`)
    .meta({ maxLength: max });
}

export function trimmedText(label: string, max: number) {
  return z.string(`${label} must be text`).trim().pipe(verbatimText(label, max));
}

export function requiredText(label: string, max: number) {
  const missing = `${label} is required`;
  return z.string(missing).trim().min(1, missing).pipe(verbatimText(label, max));
}

/** A name or a title: one line, on which something can be seen. */
export function requiredLine(label: string, max: number) {
  const missing = `${label} is required`;
  return z
    .string(missing)
    .overwrite((typed) => typed.replace(BLANKS, ' '))
    .refine((line) => VISIBLE.test(line), missing)
    .pipe(requiredText(label, max));
}

export function distinctIds(label: string, max: number) {
  return z
    .array(id)
    .max(max, `Choose at most ${max} ${label}`)
    .refine((ids) => new Set(ids).size === ids.length, `The ${label} must all be different`);
}

/**
 * Rises with each like, vote, answer or reaction that a session sends. Of two about the same thing
 * the higher counts, whichever arrives first.
 */
export const choiceSequence = counterParam.optional();

/** Where the request's own change stands in the change log, if it made one. */
export const changeStamp = { change_stamp: z.int().optional() };

/** What a list is ordered by, with times in milliseconds. */
export type SortKey = readonly (number | string)[];

export const toCursor = (key: SortKey) => key.join('_');
export const fromCursor = (cursor: string) => cursor.split('_');

/** `cursor` is the `next_cursor` of the page before. */
export const pageQuery = z.object({ cursor: verbatimText('The cursor', 200).optional() });

export const searchQuery = pageQuery.extend({
  q: trimmedText('The search', limits.search).optional(),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** With `indexing`, some messages or documents have yet to be indexed, so more may be found later. */
export const searchedPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ indexing: z.boolean().optional() });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
