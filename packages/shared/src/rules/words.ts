// How text is cut into words and folded. It runs on Hermes too, which has no `Intl.Segmenter`.

/** Thai, Lao, Burmese, Khmer, Chinese and Japanese; and Korean, which joins particles to its words. */
export const UNSPACED =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u2e80-\\u2fdf\\u3005-\\u3007' +
  '\\u3041-\\u309f\\u30a1-\\u30fa\\u30fc-\\u30ff\\u3131-\\u318e\\u31f0-\\u31ff\\u3400-\\u4dbf' +
  '\\u4e00-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{3ffff}]';
const SPACED = `(?:(?!${UNSPACED})[\\p{L}\\p{N}]\\p{M}*)+`;
/** Apostrophes, the soft hyphen and the invisible joiners. */
const INSIDE_WORD = "'‘’`´\\u00ad\\u200c-\\u200d";

const wordPattern = (joiners: string) =>
  new RegExp(`(${UNSPACED}+)|${SPACED}(?:[${joiners}]${SPACED})*|\\p{So}`, 'gu');

const WORD = wordPattern(INSIDE_WORD);
const COMPOUND = wordPattern(`${INSIDE_WORD}\\u2010\\u2011\\-`);
/** Ends at an apostrophe, between letters and digits, and before a capital. */
const PIECE = /\p{N}+|(?:\p{Lu}\p{M}*)+(?![\p{Ll}\p{M}])|\p{Lu}?[\p{Ll}\p{Lt}\p{Lo}\p{M}\u0640]+/gu;
const PLAIN = /^(?:[A-Z]?[a-z]*|\d+)$/;
const STARTS_SPACED = new RegExp(`^-?${SPACED}`, 'u');
const WRAPPED_LINE = new RegExp(`(${UNSPACED})\\n(?=${UNSPACED})`, 'gu');

/** Accents, and the Hebrew and Arabic vowel marks. Indic, Thai and kana marks make another word. */
const OPTIONAL_MARKS = /(?=\p{M})[^\u0900-\u1aaf\u3040-\u30ff]/gu;
/** With the apostrophes and the Arabic stretching stroke that Unicode counts as letters. */
const PUNCTUATION = /[^\p{L}\p{N}\p{M}\p{So}]|[\u02b9-\u02bf\u0640]/gu;

/** Letters that Unicode does not take apart, and those that are written for one another. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ŧ: 't',
  ς: 'σ',
  '\u0671': '\u0627',
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** One spelling for all the ways to type a word. It holds no space and no punctuation. */
export function foldWord(word: string): string {
  if (PLAIN.test(word)) return word.toLowerCase();
  // By way of capitals, ß becomes ss and the dotless ı becomes i.
  const lowered = word.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  return lowered
    .replace(OPTIONAL_MARKS, '')
    .replace(PUNCTUATION, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC');
}

export interface Word {
  folded: string;
  written: string;
  start: number;
  /** A run of a script without spaces, in which a word may begin anywhere. */
  unspaced: boolean;
}

function cut(text: string, pattern: RegExp, offset = 0): Word[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    folded: foldWord(match[0]),
    written: match[0],
    start: offset + match.index,
    unspaced: match[1] !== undefined,
  })).filter(({ folded }) => folded !== '');
}

export const wordsOf = (text: string) => cut(text, WORD);

/** Every word that finds the text: `Wi-Fi`, `l'hôtel` and `TrainTicket2` whole and in pieces. */
export function findableWords(text: string): Word[] {
  return cut(text, COMPOUND).flatMap((whole) => {
    const { written, start, unspaced } = whole;
    if (unspaced || PLAIN.test(written)) return whole;
    return [whole, ...cut(written, WORD, start), ...cut(written, PIECE, start)];
  });
}

/** Whether `rest` would carry on a word that stood right before it. */
export const continuesWord = (rest: string) => STARTS_SPACED.test(rest);

/** A page of Chinese or Japanese breaks its lines in the middle of words. */
export const joinWrappedLines = (text: string) => text.replace(WRAPPED_LINE, '$1');

/** The place in `written` that `offset` has in its folded form, which may be longer or shorter. */
export function offsetBeforeFolding(written: string, offset: number, fold = foldWord): number {
  const characters = [...written];
  const first = (count: number) => characters.slice(0, count).join('');
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(first(middle)).length <= offset) low = middle;
    else high = middle - 1;
  }
  return first(low).length;
}
