import { findLinks } from '@pgc/shared';

export const FOLD = { lines: 12, characters: 600 };
/** Less than this is not worth a tap. */
const LEAST_HIDDEN = { lines: 5, characters: 200 };

/** What a bubble shows of a message: all of it, or of a long one, its start. */
export function foldedText(body: string): string {
  const start = body.split('\n', FOLD.lines).join('\n').slice(0, FOLD.characters);
  if (start === body) return body;
  // Back to the end of a word or, in a script without spaces, of a character.
  const isInWord = /\S/.test(body.charAt(start.length));
  const place = (isInWord ? start.replace(/\s\S{0,40}$|[\uD800-\uDBFF]$/, '') : start).length;
  // Part of a link would open another page.
  const cut = findLinks(body).find((link) => link.start < place && place < link.end)?.end ?? place;
  const hidden = body.slice(cut);
  const isWorthIt =
    hidden.length >= LEAST_HIDDEN.characters || hidden.split('\n').length > LEAST_HIDDEN.lines;
  return isWorthIt ? body.slice(0, cut).trimEnd() : body;
}

const PICTURE = String.raw`\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}])*`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;
const KEYCAP = String.raw`[\d#*]\uFE0F?\u20E3`;
const fewEmoji = new RegExp(
  String.raw`^(?:(?:${PICTURE}(?:\u200D${PICTURE}){0,3}|${FLAG}|${KEYCAP}) ?){1,3}$`,
  'u',
);

/** Up to three emoji, and nothing else. */
export const isOnlyEmoji = (body: string) => fewEmoji.test(body);
