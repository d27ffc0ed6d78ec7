import { DAY, HOUR, MINUTE } from '@pgc/shared';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startServer } from '../../test/harness';
import { enqueue } from './job';

const job = { name: 'one-off', run: vi.fn() };
const hourly = { name: 'hourly', everyMs: HOUR, run: vi.fn(async () => {}) };

let server;
beforeAll(
  async () => void (server = await startServer({ LOG_LEVEL: 'silent' }, { jobs: [job, hourly] })),
);
beforeEach(() => void job.run.mockReset().mockResolvedValue());
afterAll(() => server.stop());

async function payloadsAfter(ms = 0) {
  await server.ctx.jobs.drain();
  server.clock.advance(ms);
  await server.ctx.jobs.drain();
  return job.run.mock.calls.map(([, payload]) => payload.n);
}

test('a job commits, or not, with its cause', async () => {
  const { ctx } = server;
  await ctx.db.transaction((tx) => enqueue(ctx, job, { n: 1 }, { tx }));
  const undone = ctx.db.transaction((tx) =>
    enqueue(ctx, job, { n: 2 }, { tx }).then(() => tx.rollback()),
  );
  await expect(undone).rejects.toThrow();
  expect(await payloadsAfter()).toEqual([1]);
});

test('jobs with one key run once, at the earliest time, also after a restart', async () => {
  for (const n of [1, 2]) {
    const runAt = new Date(server.clock.now().getTime() + n * HOUR);
    await enqueue(server.ctx, job, { n }, { key: 'k', runAt });
  }
  await server.restart();
  expect(await payloadsAfter(MINUTE)).toEqual([]);
  expect(await payloadsAfter(HOUR)).toEqual([2]);
  expect(await payloadsAfter(DAY)).toEqual([2]);
});

test('a job that is added again while it runs is run once more', async () => {
  job.run.mockImplementationOnce((ctx) => enqueue(ctx, job, { n: 2 }, { key: 'k' }));
  await enqueue(server.ctx, job, { n: 1 }, { key: 'k' });
  expect(await payloadsAfter()).toEqual([1, 2]);
});

test('a job that fails is repeated, and holds up no other', async () => {
  job.run.mockRejectedValueOnce(new Error('Not now'));
  await enqueue(server.ctx, job, { n: 1 });
  await enqueue(server.ctx, job, { n: 2 });
  expect((await payloadsAfter(MINUTE)).sort()).toEqual([1, 1, 2]);
});

test('a recurring job runs once in each period, also after a failure', async () => {
  await expect.poll(() => hourly.run).toHaveBeenCalled();
  await payloadsAfter(HOUR);
  hourly.run.mockClear().mockRejectedValueOnce(new Error('Not now'));
  for (let step = 0; step < 6; step++) await payloadsAfter(HOUR / 2);
  expect(hourly.run).toHaveBeenCalledTimes(3);
});
