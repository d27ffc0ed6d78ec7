import { expect, test } from 'vitest';
import { cutInTheMiddle, describeExtent } from './document-wording';

test('a long name keeps both of its ends, and whole letters', () => {
  expect(cutInTheMiddle('Boarding pass LH1234 Frankfurt to Lisbon 14 March Annabel.pdf')).toBe(
    'Boarding pass LH…n 14 March Annabel.pdf',
  );
  expect(cutInTheMiddle('ticket.pdf')).toBe('ticket.pdf');
  for (const letter of ['e\u0301', '👨‍👩‍👧']) {
    expect(cutInTheMiddle(`${letter.repeat(60)}.txt`)).toBe(
      `${letter.repeat(16)}…${letter.repeat(18)}.txt`,
    );
  }
});

test.each([
  ['a.PDF', 4, '4 pages · 2 KB'],
  ['a.xlsx', 1, '1 sheet · 2 KB'],
  ['a.pptx', 12, '12 slides · 2 KB'],
  ['a.txt', null, '2 KB'],
])('%s with a count of %s reads "%s"', (name, count, words) => {
  expect(describeExtent({ name, size: 2048, page_count: count })).toBe(words);
});
