import { findLinks } from '@pgc/shared';
import { expect, test } from 'vitest';
import { foldedText, isOnlyEmoji } from './body-shape';

test.each(['', 'Hello', 'word '.repeat(150), 'milk\n'.repeat(14) + 'eggs'])(
  'a message that is at most a little too long stays whole (%#)',
  (body) => expect(foldedText(body)).toBe(body),
);

test.each([
  [`a${'\n'.repeat(3998)}b`, 'a'],
  ['two eggs\n'.repeat(40), 'two eggs\n'.repeat(12).trim()],
  ['carrot '.repeat(500), 'carrot '.repeat(85).trim()],
  ['湖'.repeat(4000), '湖'.repeat(600)],
  [`a${'😀'.repeat(1000)}`, `a${'😀'.repeat(299)}`],
])('a long one is cut after a line, a word or a character (%#)', (body, start) => {
  expect(foldedText(body)).toBe(start);
});

test('a link is shown whole or not at all, wherever the fold falls', () => {
  const link = `https://example.org/booking?id=${'7'.repeat(120)}`;
  const shown = new Set();
  for (let words = 200; words < 320; words++) {
    const start = foldedText(`${'a '.repeat(words)}${link} ${'b '.repeat(400)}`);
    shown.add(findLinks(start)[0]?.url);
  }
  expect(shown).toEqual(new Set([link, undefined]));
});

test('up to three emoji count as standing alone', () => {
  const alone = ['👍', '❤️', '👍🏽', '👨‍👩‍👧‍👦', '🇵🇱', '1️⃣', '🎉 🎉🎉'];
  const others = ['', '1', '#', 'ok 👍', '👍!', '🎉🎉🎉🎉', '👍\n👍'];
  expect([...alone, ...others].filter(isOnlyEmoji)).toEqual(alone);
});
