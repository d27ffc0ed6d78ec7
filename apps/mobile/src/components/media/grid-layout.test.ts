import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutGrid } from './grid-layout';

const edge = fc.option(fc.integer({ min: 1, max: 2048 }));
const shape = fc.record({ width: edge, height: edge });

test('every photo gets one tile, in order, and no row is empty or crowded', () => {
  fc.assert(
    fc.property(fc.array(shape, { maxLength: 10 }), (photos) => {
      const rows = layOutGrid(photos);
      expect(rows.flatMap((row) => row.tiles)).toEqual(
        photos.map((photo, index) => ({ photo, index })),
      );
      for (const row of rows) expect([1, 2, 3]).toContain(row.tiles.length);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ width: 2048, height: 1536 }, 4 / 3],
  [{ width: 1536, height: 2048 }, 3 / 4],
  [{ width: 2048, height: 100 }, 2],
  [{ width: 100, height: 2048 }, 3 / 4],
  [{ width: null, height: null }, 1],
])('a lone photo of %j has the ratio %d', (photo, ratio) => {
  expect(layOutGrid([photo])[0].aspectRatio).toBe(ratio);
});
