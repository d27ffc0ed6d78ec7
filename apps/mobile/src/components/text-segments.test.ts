import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkLabel, toSegments } from './text-segments';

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

test('email addresses and phone numbers are links, unless they are part of a web link', () => {
  const web = 'https://example.org/?to=me@example.org&n/+33639981234';
  const segments = toSegments(`me@example.org, +33 6 39 98 12 34 or ${web}`, []);
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual([
    'mailto:me@example.org',
    'tel:+33639981234',
    web,
  ]);
});

const LONG_HOST = `https://bank.example.com.${'x'.repeat(50)}.example.org:8443`;

test.each([
  ['Example.org/wiki/Lyon_(city)', 'Example.org/wiki/Lyon_(city)'],
  [`${LONG_HOST}/${'𠮷'.repeat(300)}`, `${LONG_HOST}/${'𠮷'.repeat(27)}…`],
  ['https://żółw-przykład.pl', 'https://żółw-przykład.pl'],
  ['https://\u0430pple.com/id', 'https://xn--pple-43d.com/id'],
  [`${'a'.repeat(60)}@example.org`, `${'a'.repeat(60)}@example.org`],
])('link %# shows its whole domain and a short path', (text, label) => {
  expect(toSegments(text, []).map(linkLabel)).toEqual([label]);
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
