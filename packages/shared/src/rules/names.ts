import { limits } from '../limits';
import { continuesWord, findableWords, foldWord, offsetBeforeFolding, wordsOf } from './words';

/** Whether each typed word is somewhere in the name. */
export function matchesName(name: string, typed: string): boolean {
  const wanted = wordsOf(typed);
  if (wanted.length === 0) return name.includes(typed);
  const words = findableWords(name);
  return wanted.every((part) => words.some(({ folded }) => folded.includes(part.folded)));
}

/** Where each `@` stands, but for those of email addresses and links. */
export const mentionStarts = (text: string): number[] =>
  Array.from(text.matchAll(/@/g), ({ index }) => index).filter(
    (start) => !/[\w./=]/.test(text.charAt(start - 1)),
  );

const foldName = (name: string) =>
  name
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\p{L}\p{N}\p{M}]+/gu, foldWord)
    .replace(/[^\S\n]/g, ' ');

/** A name may be typed with each accent apart. */
const LONGEST_TYPED_NAME = 4 * limits.displayName;

/** Each `@` that a whole name follows, with all who bear it. Of Ann and Ann Lee, the longer counts. */
export function findMentions(text: string, people: readonly { id: string; name: string }[]) {
  const starts = people.length > 0 ? mentionStarts(text).slice(0, limits.mentionsPerMessage) : [];
  if (starts.length === 0) return [];
  const names = people
    .map(({ id, name }) => ({ id, name: foldName(name) }))
    .sort((a, b) => b.name.length - a.name.length);

  return starts.flatMap((start) => {
    const written = text.slice(start + 1, start + 1 + LONGEST_TYPED_NAME);
    const folded = foldName(written);
    const longest = names.find(
      ({ name }) => name && folded.startsWith(name) && !continuesWord(folded.slice(name.length)),
    )?.name;
    if (!longest) return [];
    const end = start + 1 + offsetBeforeFolding(written, longest.length, foldName);
    return { start, end, ids: names.filter(({ name }) => name === longest).map(({ id }) => id) };
  });
}
