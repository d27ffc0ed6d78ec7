const OPENING = '([{«“';
const CLOSING = ')]}»”';
/** Marks that may end an address, and that people also put around one. */
const QUOTES = ["''", '‘’', '**', '__', '~~', '``'];
const SENTENCE_END = '.,:;!?…–—«“‘،؛؟।';

/**
 * A bracket, or what no address holds: spaces, invisible marks, arrows, East Asian punctuation and
 * emoji.
 */
const BRACKET_OR_END =
  /[()[\]{}«»“”\s<>"\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2190-\u21ff\u3001-\u3003\u3008-\u301f\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f\u{1f1e6}-\u{1f1ff}]|\ufe0f|(?![©®™])\p{Extended_Pictographic}/gu;

const isLeftOpen = (before: string, kind: number) =>
  before.lastIndexOf(OPENING.charAt(kind)) > before.lastIndexOf(CLOSING.charAt(kind));

const closingQuotes = (before: string) =>
  QUOTES.filter(([mark = '']) => before.endsWith(mark) || ` ${before}`.includes(` ${mark}`))
    .map((pair) => pair.charAt(1))
    .join('');

/** How far a path could reach, and where it closes brackets that nothing opened. */
function scanPath(text: string, start: number, before: string) {
  const awaited = Array.from(OPENING, (_, kind) => isLeftOpen(before, kind));
  const depths = awaited.map(() => 0);
  const strays = new Set<number>();
  BRACKET_OR_END.lastIndex = start;
  for (let match; (match = BRACKET_OR_END.exec(text));) {
    const opens = OPENING.includes(match[0]);
    const kind = (opens ? OPENING : CLOSING).indexOf(match[0]);
    const depth = depths[kind] ?? 0;
    if (opens || depth > 0) depths[kind] = depth + (opens ? 1 : -1);
    else if (kind < 0 || awaited[kind]) return { limit: match.index, strays };
    else strays.add(match.index);
  }
  return { limit: text.length, strays };
}

/**
 * Where a link ends, given where its host does. All that follows is its own, but for the
 * punctuation of the sentence, which began with the text `before` it.
 */
export function findLinkEnd(text: string, hostEnd: number, before: string): number {
  if (!/[/?#]/.test(text.charAt(hostEnd))) return hostEnd;
  const { limit, strays } = scanPath(text, hostEnd, before);
  const punctuation = SENTENCE_END + closingQuotes(before);
  let end = limit;
  while (end > hostEnd && (strays.has(end - 1) || punctuation.includes(text.charAt(end - 1))))
    end--;
  return end;
}
