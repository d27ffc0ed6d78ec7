import { MB } from '@pgc/shared';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPieceScheduler } from './piece-scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends files over a link with one queue, on a clock of the test's own. */
async function simulate(kbit, roundTripMs, files) {
  const scheduler = createPieceScheduler();
  const startedAt = performance.now();
  const pieces = [];
  let freeAt = 0;
  for (const { name, lane, size } of files) {
    let left = size;
    scheduler.add(lane, (wanted) => {
      const bytes = Math.min(wanted, left);
      if (bytes === 0) return 'none';
      left -= bytes;
      const now = performance.now();
      freeAt = Math.max(freeAt, now) + ((bytes + 1300) * 8) / kbit;
      pieces.push({ name, queuedMs: freeAt - now });
      const answerMs = freeAt - now + roundTripMs;
      return { bytes, fate: new Promise((resolve) => setTimeout(resolve, answerMs, 'stored')) };
    });
  }
  scheduler.startDue();
  await vi.runAllTimersAsync();
  return { pieces, ms: freeAt - startedAt };
}

test('any slow link is kept busy, with never more than a few seconds queued ahead of a text', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 100, max: 2000 }),
      fc.integer({ min: 20, max: 600 }),
      async (kbit, roundTripMs) => {
        const { pieces, ms } = await simulate(kbit, roundTripMs, [{ size: 3 * MB }]);
        expect(ms).toBeLessThan((1.2 * 3 * MB * 8) / kbit);
        expect(Math.max(...pieces.map(({ queuedMs }) => queuedMs))).toBeLessThan(4000);
      },
    ),
    { seed: 1, numRuns: 30 },
  ));

test('lanes take turns, and the files of a lane go one after another', async () => {
  const { pieces } = await simulate(400, 300, [
    { name: 'a', lane: 'family', size: 500_000 },
    { name: 'b', lane: 'family', size: 500_000 },
    { name: 'c', lane: 'friends', size: 150_000 },
  ]);
  expect(pieces.map(({ name }) => name).join('')).toMatch(/^acaca+b+$/);
});
