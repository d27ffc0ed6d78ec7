import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { newPlace } from '../../test/place';
import { Closers, withClosers } from '../platform/closers';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings/settings';
import { openDatabase } from './open-database';
import { isSnapshotOpen, openEmbeddedSnapshot } from './snapshot';

const place = await newPlace({ DATABASE_URL: undefined });
const database = new Closers();
const open = () => openDatabase(readSettings(place.env), createLog('error'), database);
let db = await open();
afterAll(() => database.close().then(place.remove));

test('an embedded snapshot keeps its rows through any writes between its batches', async () => {
  const pool = db.$client;
  await pool.query('create table notes (id serial primary key, n int, body text)');
  const insert = (count) =>
    `insert into notes (n, body) select 0, repeat('x', 1000) from generate_series(1, ${count})`;
  await pool.query(insert(600));
  const write = fc.tuple(fc.nat(5), fc.nat(20)).map(([kind, n]) => {
    const some = `where id % 21 = ${n}`;
    return [
      `update notes set n = n + 1 ${some}`,
      `delete from notes ${some}`,
      insert(2 * n),
      `begin; update notes set n = -1 ${some}; rollback`,
      `select from notes ${some} for update`,
      'vacuum (freeze) notes',
    ][kind];
  });

  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 24 }), (writes) =>
      withClosers(async (closers) => {
        const { rows } = await pool.query('select * from notes order by id');
        const readRows = await openEmbeddedSnapshot(pool, closers);
        const [read, waiting] = [[], [...writes]];
        for await (const batch of readRows('notes')) {
          read.push(...batch.map((json) => JSON.parse(json)));
          for (const statement of waiting.splice(0, 6)) await pool.query(statement);
        }
        expect(waiting.length).toBeLessThanOrEqual(writes.length - 18);
        expect(read.sort((a, b) => a.id - b.id)).toEqual(rows);
      }),
    ),
    { seed: 7, numRuns: 10 },
  );
});

test('a second snapshot is refused, and one that was never closed is gone at the next start', async () => {
  const another = () => withClosers((closers) => openEmbeddedSnapshot(db.$client, closers));
  await openEmbeddedSnapshot(db.$client, new Closers());
  await expect(another()).rejects.toThrow('Another backup is running');
  expect(await isSnapshotOpen(db)).toBe(true);

  await database.close();
  db = await open();
  await another();
  expect(await isSnapshotOpen(db)).toBe(false);
});
