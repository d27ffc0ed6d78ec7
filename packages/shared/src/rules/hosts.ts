import tlds from 'tlds';
import { UNSPACED } from './words';

/** A letter or digit of a script that puts spaces between words. */
export const SPACED_LETTER = `(?:(?!${UNSPACED})[\\p{L}\\p{Nd}]\\p{M}*)`;
/** Where no space parts a word from a domain, the change of script does. */
const LABEL = `(?:${UNSPACED}+|(?:${SPACED_LETTER}|[_-])+)`;
/** The pattern of a host's name. Any single word matches it too. */
export const HOST = `${LABEL}(?:\\.${LABEL})*`;

const ENDINGS = new Set(tlds);

export const endingOf = (host: string) => host.slice(host.lastIndexOf('.') + 1);

export function hasKnownEnding(host: string): boolean {
  const ending = endingOf(host).toLowerCase();
  return host.includes('.') && (ENDINGS.has(ending) || ending.startsWith('xn--'));
}

/** No ending has a hyphen or an underscore, so one that follows belongs to the sentence. */
export const trimHost = (host: string) => host.replace(/(\.(?!xn--)[^._-]+)[_-][^.]*$/i, '$1');
