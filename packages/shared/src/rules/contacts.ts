import { hasKnownEnding, HOST, SPACED_LETTER, trimHost } from './hosts';
import type { FoundLink } from './links';

/** It takes every word, with an `@` or not, so that none is read twice. */
const WORD_OR_EMAIL = new RegExp(
  `(${SPACED_LETTER}(?:${SPACED_LETTER}|[_%+'-]|\\.(?!\\.))*)(?:@(${HOST}))?`,
  'gu',
);

const GAP = '[ \\u00a0\\u202f\\u2010-\\u2013-]';
const DIGIT = `(?:(?:${GAP}?\\(|\\)${GAP}?|${GAP}|[./])?\\d)`;
/** Under the codes 1 and 7 every number has ten digits. Elsewhere the length varies. */
const PHONE_NUMBER = new RegExp(
  `(?<![\\w+=])\\+(?:[17]${DIGIT}{10}|[2-689]${DIGIT}{7,14})(?!\\d)`,
  'g',
);
const AMOUNT = /^\+\d+\.\d{1,7}$|^\+\d{1,3}(?:\D\d{3})+\D000$/;

function findEmailAddresses(text: string): FoundLink[] {
  if (!text.includes('@')) return [];
  return [...text.matchAll(WORD_OR_EMAIL)].flatMap(({ 1: mailbox = '', 2: name = '', index }) => {
    const host = trimHost(name);
    if (!hasKnownEnding(host) || text.charAt(index - 1) === '/') return [];
    const url = `mailto:${encodeURI(mailbox)}@${host}`;
    return { start: index, end: index + mailbox.length + 1 + host.length, url };
  });
}

function findPhoneNumbers(text: string): FoundLink[] {
  if (!text.includes('+')) return [];
  return [...text.matchAll(PHONE_NUMBER)].flatMap(({ 0: written, index }) => {
    if (AMOUNT.test(written)) return [];
    // The zero of "+44 (0)20" is dialled only from inside the country.
    const url = `tel:+${written.replace(/\(0\)|\D/g, '')}`;
    return { start: index, end: index + written.length, url };
  });
}

/** A text's email addresses as `mailto:` links, then its international phone numbers as `tel:`. */
export const findContacts = (text: string) => [
  ...findEmailAddresses(text),
  ...findPhoneNumbers(text),
];
