import { LinkifyIt } from 'linkify-it';

export interface FoundLink {
  start: number;
  /** Exclusive. Both ends count UTF-16 units, as `slice` does. */
  end: number;
  /** Always starts with `http://` or `https://`. */
  url: string;
}

const NEWER_ENDINGS = 'app blog cloud dev gle link news online page site store travel wiki xyz';

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true })
  .tlds(NEWER_ENDINGS.split(' '), true)
  .add('www.', {
    // `www.` makes a link of any domain ending, known or not.
    validate(text, position, self) {
      const rest = text.slice(position);
      if (!/^[^\s./]{1,63}\.[^\s./]/.test(rest)) return 0;
      return Math.max(0, self.testSchemaAt(`//${rest}`, 'http:', 0) - 2);
    },
  });

/** Invisible marks, curly quotes, the long dash, symbols, emoji and East Asian punctuation. */
const NEVER_IN_A_LINK =
  /[«»\u200b\u200d-\u200f\u2014\u2018\u201c-\u201e\u2026\u202a-\u202e\u2060-\u2069\u2190-\u2bff\u3001-\u3003\u3008-\u301f\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f]|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff]/g;
const WORD_BEFORE_A_SCHEME = /((?:^|\s)[^\s/?#]*?)([^\s/?#])(?=https?:\/\/)/giu;
const UP_TO_THE_PATH = /(?:^|\s)(?:https?:\/\/)?[^\s/?#]+/gi;
/** Thai, Japanese, Chinese and Korean put no space between a word and a domain. */
const UNSPACED = '[\\u0e01-\\u0e5b\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3]';
const TOUCHING_A_DOMAIN = new RegExp(`${UNSPACED}(?=[a-z0-9])|(?<=[a-z0-9])${UNSPACED}`, 'gi');

/** Country endings that, standing alone, are more often a file name or a time of day. */
const FILE_OR_TIME = /^[^/]+\.(?:md|py|sh|rs|ps|so|am|pm)$/i;
const MISSING_SPACE = /^[^/]+\.[A-Z][a-z]+$/;
/** `https://bank.example@other.example` reads as one site and opens another. */
const WITH_USER_NAME = /^https?:\/\/[^/?#]*@/;

const blank = (text: string) => ' '.repeat(text.length);

/** Turns whatever ends a link into spaces, keeping every position. */
function markBoundaries(text: string): string {
  return text
    .replace(NEVER_IN_A_LINK, blank)
    .replace(WORD_BEFORE_A_SCHEME, (_, start: string, last: string) => start + blank(last))
    .replace(UP_TO_THE_PATH, (head) => head.replace(TOUCHING_A_DOMAIN, blank));
}

function withoutSentenceEnd(link: string): string {
  let end = link.length;
  while (end > 0 && '.,:;!?'.includes(link.charAt(end - 1))) end--;
  return link.slice(0, end);
}

function toWebUrl(scheme: string, written: string): string | null {
  if (scheme === 'http:' || scheme === 'https:') return scheme + written.slice(scheme.length);
  const isBareDomain = scheme === '' && !FILE_OR_TIME.test(written) && !MISSING_SPACE.test(written);
  return scheme === 'www.' || isBareDomain ? `https://${written}` : null;
}

/** The web links of a text, in order. */
export function findLinks(text: string): FoundLink[] {
  // Every send passes through here, and most hold nothing like a link.
  if (!/:\/\/|\.[^\s.]/.test(text)) return [];
  const matches = linkify.match(markBoundaries(text)) ?? [];
  return matches.flatMap(({ schema, raw, index }) => {
    const written = withoutSentenceEnd(raw);
    const url = toWebUrl(schema, written);
    return url && !WITH_USER_NAME.test(url)
      ? [{ start: index, end: index + written.length, url }]
      : [];
  });
}
