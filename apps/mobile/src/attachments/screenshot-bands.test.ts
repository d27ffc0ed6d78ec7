import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mayBeScrollingScreenshot, screenshotBands } from './screenshot-bands';

it.each([
  [100, 2048],
  [1000, 4000],
  [18_000, 1080],
])('leaves a picture of %i × %i whole', (width, height) => {
  expect(screenshotBands({ width, height })).toEqual([]);
});

it('covers a scrolling screenshot with overlapping bands that need no shrinking', () => {
  const sizes = [fc.integer({ min: 1, max: 2048 }), fc.integer({ min: 1, max: 80_000 })];
  const property = fc.property(...sizes, (width, extra) => {
    const height = Math.max(2048, 4 * width) + extra;
    const shrunk = { width: Math.round((2048 * width) / height), height: 2048 };
    expect(mayBeScrollingScreenshot(shrunk)).toBe(true);
    let bottom = 64;
    for (const band of screenshotBands({ width, height })) {
      expect(band.top).toBe(bottom - 64);
      expect(band.height).toBeLessThanOrEqual(2048);
      bottom = band.top + band.height;
    }
    expect(bottom).toBe(height);
  });
  fc.assert(property, { seed: 1 });
});

it('makes at most 50 photos of one picture', () => {
  expect(screenshotBands({ width: 1, height: 1_000_000 })).toHaveLength(50);
});
