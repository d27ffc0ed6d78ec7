import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSegments } from './text-segments';

const ana = { id: 'ana', name: 'Ana' };
const anaMaria = { id: 'ana-maria', name: 'Ana María' };

test('links and mentions are marked, and the longer name wins', () => {
  expect(toSegments('@Ana María see www.example.org/a, @Ana!', [ana, anaMaria])).toMatchObject([
    { kind: 'mention', userId: 'ana-maria', text: '@Ana María' },
    { kind: 'plain', text: ' see ' },
    { kind: 'link', text: 'www.example.org/a' },
    { kind: 'plain', text: ', ' },
    { kind: 'mention', userId: 'ana', text: '@Ana' },
    { kind: 'plain', text: '!' },
  ]);
});

test('a name inside a link or a longer word is no mention', () => {
  const kinds = toSegments('https://example.org/@Ana @Anabel', [ana]).map(({ kind }) => kind);
  expect(kinds).toEqual(['link', 'plain']);
});

test('the segments always add up to the message', () => {
  const piece = fc.oneof(
    fc.constantFrom('@Ana', '@Ana María', 'https://example.org/a', ' ', '@', '(', ')'),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      const parts = toSegments(text, [ana, anaMaria]).map((segment) => segment.text);
      expect(parts.join('')).toBe(text);
      expect(parts).not.toContain('');
    }),
    { seed: 1 },
  );
});
