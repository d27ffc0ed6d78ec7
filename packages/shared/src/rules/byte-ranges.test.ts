import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstGap, mergeRanges, type ByteRange } from './byte-ranges';

const range = fc
  .tuple(fc.nat(30), fc.nat(8))
  .map(([start, size]): ByteRange => [start, start + size]);
const bytesOf = ([start, end]) => Array.from({ length: end - start }, (_, at) => start + at);

test('merging and finding a gap agree with counting byte by byte', () => {
  fc.assert(
    fc.property(fc.array(range), range, (ranges, within) => {
      const covered = new Set(ranges.flatMap(bytesOf));
      const merged = mergeRanges(ranges);
      expect(merged.flatMap(bytesOf)).toEqual([...covered].sort((a, b) => a - b));
      expect(merged.filter(([, end]) => covered.has(end))).toEqual([]);

      const missing = bytesOf(within).filter((byte) => !covered.has(byte));
      const run = missing.filter((byte, at) => byte === missing[0] + at);
      expect(firstGap(ranges, within)).toEqual(run.length ? [run[0], run.at(-1) + 1] : null);
    }),
    { seed: 1, numRuns: 500 },
  );
});
