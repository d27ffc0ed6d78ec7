import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../test/harness';
import { migrateDatabase } from './migrate';

const server = await startServer();
const { db } = server.ctx;
afterAll(() => server.stop());

test('failures among simultaneous queries and transactions touch no other', async () => {
  await db.execute('create table kept (n int)');
  const text = 'insert into kept select $1::int where 1 / $1 < 2';
  const ways = [
    (n) => db.$client.query(text, [n]),
    (n) => db.$client.query({ name: 'keep', text, values: [n] }),
    (n) =>
      db.transaction(async (tx) => {
        await tx.execute(sql`insert into kept values (${n})`);
        await tx.execute(sql`select 1 / ${n}::int`);
      }),
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.constantFrom(...ways), fc.nat(3))), async (steps) => {
      const outcomes = await Promise.allSettled(steps.map(([way, n]) => way(n)));
      const numbers = steps.map(([, n]) => n);
      expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual(numbers.map(Boolean));
      const { rows } = await db.execute('delete from kept returning n');
      expect(rows.map(({ n }) => n).sort()).toEqual(numbers.filter(Boolean).sort());
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('a value of several megabytes goes there and back', async () => {
  const value = 'é旅🎉'.repeat(500_000);
  expect((await db.execute(sql`select ${value}::text as value`)).rows[0].value === value).toBe(
    true,
  );
});

test('a database of a newer release is refused', async () => {
  await db.execute(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 9e12)`,
  );
  await expect(migrateDatabase(db.$client)).rejects.toThrow('newer release');
});
