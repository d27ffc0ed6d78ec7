import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../test/harness';
import { keyset } from './paging';
import { users } from './schema';

const server = await startServer();
const { db } = server.ctx;
afterAll(() => server.stop());

await db
  .insert(users)
  .values(
    Array.from({ length: 150 }, (_, n) => ({ displayName: `${n}`, createdAt: new Date(n % 4) })),
  );

async function read(direction: 'asc' | 'desc', cursor?: string) {
  const { where, orderBy, limit, page } = keyset([users.createdAt, users.id], direction, cursor);
  const rows = await db
    .select()
    .from(users)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return page(rows, (row) => [row.createdAt, row.id]);
}

test.each(['asc', 'desc'] as const)(
  'pages hold each row once, in %s order, despite ties',
  async (direction) => {
    const pages = [await read(direction)];
    while (pages.at(-1).next_cursor) pages.push(await read(direction, pages.at(-1).next_cursor));
    const keys = pages.flatMap(({ items }) => items.map((row) => `${+row.createdAt} ${row.id}`));
    expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 50]);
    expect(direction === 'asc' ? keys : keys.toReversed()).toEqual([...new Set(keys)].sort());
  },
);

test('a made-up cursor is a page or a 400', async () => {
  const time = fc.oneof(fc.string(), fc.stringMatching(/^-?\d{10,17}$/));
  await fc.assert(
    fc.asyncProperty(time, fc.oneof(fc.uuid(), fc.string()), async (...parts) => {
      const status = await read('asc', parts.join('_')).then(
        () => 200,
        (error) => error.status,
      );
      expect([200, 400]).toContain(status);
    }),
    { seed: 7, numRuns: 300 },
  );
});
