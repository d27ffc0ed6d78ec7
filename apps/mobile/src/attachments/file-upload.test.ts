import { MB } from '@pgc/shared';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { simulatedLink } from '../../test/simulated-link';
import { createFileUpload } from './file-upload';
import { createPieceScheduler } from './piece-scheduler';

beforeEach(() => void vi.useFakeTimers({ loopLimit: 1e6 }));
afterEach(() => void vi.useRealTimers());

/** Gives the time and the bytes as multiples of what the link needs. */
async function send(link, files) {
  const [scheduler, startedAt] = [createPieceScheduler(), performance.now()];
  const { signal } = new AbortController();
  const finished = Promise.all(
    files.map(({ lane = '', ...file }) => {
      const upload = createFileUpload(link.requests, scheduler, file, { lane, signal });
      return upload.finish().finally(upload.leave);
    }),
  ).finally(link.stop);
  await Promise.all([finished, vi.runAllTimersAsync()]);
  const size = files.reduce((sum, file) => sum + file.size, 0);
  return {
    time: ((performance.now() - startedAt) * link.kbit) / 8 / size,
    bytes: link.sentBytes / size,
  };
}

const photos = [...'abc'].map((id) => ({ id, size: 350_000 }));

test('a slow link is kept busy, with only a few seconds ever queued ahead of a text', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ kbit: fc.integer({ min: 100, max: 600 }), roundTripMs: fc.nat(500) }),
      async (shape) => {
        const link = simulatedLink(shape);
        expect((await send(link, photos)).time).toBeLessThan(1.2);
        expect(link.mostQueuedMs).toBeLessThan(6000);
      },
    ),
    { seed: 1, numRuns: 20 },
  ));

test('answers that take two seconds are not mistaken for a slower link', async () => {
  const { time } = await send(simulatedLink({ kbit: 100, roundTripMs: 2000 }), photos);
  expect(time).toBeLessThan(1.3);
});

test('drops cost little, also when a proxy loses the pieces that they cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        kbit: fc.integer({ min: 100, max: 600 }),
        dropEveryMs: fc.integer({ min: 15_000, max: 20_000 }),
        buffered: fc.boolean(),
      }),
      async (shape) => {
        const { time, bytes } = await send(simulatedLink(shape), photos);
        expect(time).toBeLessThan(1.5);
        expect(bytes).toBeLessThan(1.25);
      },
    ),
    { seed: 1, numRuns: 30 },
  ));

test('an upload finishes when a fast link turns into a slow one that drops', async () => {
  const link = simulatedLink({ kbit: 50_000, dropEveryMs: 15_000, buffered: true });
  setTimeout(() => (link.kbit = 400), 3000);
  // The pieces that were cut for the fast link cost up to a megabyte more.
  expect((await send(link, [{ id: 'a', size: 10 * MB }])).bytes).toBeLessThan(1.35);
});

test('lanes take turns, and the files of a lane go one after another', async () => {
  const link = simulatedLink({ kbit: 400 });
  await send(link, [...photos, { id: 'z', lane: 'other', size: 150_000 }]);
  expect(link.pieces.join('')).toMatch(/^aa?(za){2,3}a*b+c+$/);
});
