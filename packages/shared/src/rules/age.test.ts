import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../limits';
import { isAdult } from './age';

test.each([
  ['2008-06-15', '2026-06-14T23:59:59Z', false],
  ['2008-06-15', '2026-06-15T00:00:00Z', true],
  ['2008-02-29', '2026-02-28T23:59:59Z', false],
  ['2008-02-29', '2026-03-01T00:00:00Z', true],
  ['9999-01-01', '2026-03-01T00:00:00Z', false],
])('born %s, at %s: adult is %s', (birthDate, now, adult) => {
  expect(isAdult(birthDate, new Date(now))).toBe(adult);
});

test('everyone is an adult from their 18th birthday on, and not before', () => {
  const births = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(births, fc.integer({ min: -800, max: 800 }), (birth, days) => {
    const birthday = Date.UTC(birth.getUTCFullYear() + 18, birth.getUTCMonth(), birth.getUTCDate());
    expect(isAdult(birth.toISOString().slice(0, 10), new Date(birthday + days * DAY))).toBe(
      days >= 0,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
