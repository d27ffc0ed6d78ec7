import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MB } from '@pgc/shared';
import { expect, onTestFinished, test } from 'vitest';
import { countTo, newChat } from '../../../test/chatting';
import { refusal } from '../../../test/commands';
import { newPlace, runCommand, spawnServer, startServer } from '../../../test/harness';
import { temporary, temporaryFolder } from '../../../test/temporary';

const embedded = { DATABASE_URL: undefined };

async function watchedServer() {
  const watch = await temporaryFolder();
  const preload = fileURLToPath(new URL('../../../test/watch-disk.cjs', import.meta.url));
  const env = {
    ...embedded,
    DISK_WATCH_DIR: watch,
    NODE_OPTIONS: `--require ${JSON.stringify(preload)}`,
  };
  return { watch, server: await temporary(spawnServer(env)) };
}

test('the log is synced before each ack, and acked messages survive kill -9', async () => {
  const { watch, server } = await watchedServer();
  const syncs = async () => (await stat(join(watch, 'syncs'))).size;
  const { ann } = await newChat(server);
  const bodies = countTo(30).map(String);
  for (const body of bodies) {
    const before = await syncs();
    await ann.say(body);
    expect(await syncs()).toBeGreaterThan(before);
  }

  await server.kill();
  await server.start();
  expect((await ann.history()).map(({ body }) => body)).toEqual(bodies);
});

test('when the disk fails, the server stops without an ack and recovers on the next start', async () => {
  const { watch, server } = await watchedServer();
  const { ann } = await newChat(server);
  await ann.say('Kept');
  await writeFile(join(watch, 'broken'), '');
  await ann.say('In doubt').catch(() => {});
  await expect.poll(server.output).toContain('disk of DATA_DIR is full or failing');
  expect(ann.socket.frames.filter(({ type }) => type === 'message.ack')).toHaveLength(1);

  await server.kill();
  await rm(join(watch, 'broken'));
  await server.start();
  expect((await ann.history())[0].body).toBe('Kept');
});

test('a second process is refused, and disturbs nothing of the first', async () => {
  const server = await temporary(startServer(embedded));
  const upload = join(server.ctx.scratchDir, 'upload');
  await writeFile(upload, '');

  const { code, output } = await runCommand([], { ...server.env, PORT: '0' }).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/^Another process is using the data in .*DATA_DIR\.\n$/);
  expect(existsSync(upload)).toBe(true);
  expect((await server.request('GET', '/health')).status).toBe(200);
});

test("another PostgreSQL version's folder, and a damaged one, are explained", async () => {
  const place = await newPlace(embedded);
  onTestFinished(() => place.remove());
  const versionFile = join(place.dataDir, 'database/PG_VERSION');
  const ours = await readFile(versionFile);
  await writeFile(versionFile, '16\n');
  expect(await runCommand([], place.env).ended).toEqual(
    refusal(/PostgreSQL 16.*"backup".*"restore"/),
  );

  await writeFile(versionFile, ours);
  await writeFile(join(place.dataDir, 'database/global/pg_control'), '');
  expect(await runCommand([], place.env).ended).toEqual(
    refusal(/^The database in .* did not start/),
  );
});

test('kill -9 while the database is first created does no harm', async () => {
  const env = { ...embedded, DATA_DIR: await temporaryFolder() };
  const first = runCommand([], { ...env, PORT: '0' });
  const written = () => readdir(join(env.DATA_DIR, 'database.new')).catch(() => []);
  await expect.poll(written, { interval: 1, timeout: 90_000 }).not.toEqual([]);
  first.child.kill('SIGKILL');
  await first.ended;

  const { ann } = await newChat(await temporary(spawnServer(env)));
  expect(await ann.say()).toMatchObject({ type: 'message.ack' });
});

test('the log and a much rewritten table stay bounded', async () => {
  const { ctx, dataDir } = await temporary(startServer(embedded));
  const ask = async (query: string) =>
    Number((await ctx.db.execute(`select (${query}) as n`)).rows[0].n);
  await ctx.db.execute(
    `create table churn as select repeat('x', 1800) as text from generate_series(1, 10000)`,
  );

  const ROUNDS = 8;
  const vacuums = () => ask(`pg_stat_get_vacuum_count('churn'::regclass)`);
  const unsettled = () =>
    ask('select pg_current_wal_insert_lsn() - redo_lsn from pg_control_checkpoint()');
  for (const round of countTo(ROUNDS)) {
    await ctx.db.execute(`update churn set text = repeat('${round}', 1800)`);
    await expect.poll(vacuums).toBeGreaterThanOrEqual(round);
    await expect.poll(unsettled).toBeLessThan(16 * MB);
  }

  const segments = (await readdir(join(dataDir, 'database/pg_wal'))).filter((name) =>
    /^\d/.test(name),
  );
  expect(await ask(`pg_current_wal_insert_lsn() - '0/0'`)).toBeGreaterThan(160 * MB);
  expect(segments.length * 16 * MB).toBeLessThanOrEqual(96 * MB);
  expect(await ask(`pg_relation_size('churn')`)).toBeLessThan(70 * MB);
});

test('sockets get a turn between the answers to a run of queries', async () => {
  const { ctx } = await temporary(startServer(embedded));
  let hadTurn = true;
  const turns = await Promise.all(
    countTo(50).map(async () => {
      await ctx.db.execute('select');
      const before = hadTurn;
      hadTurn = false;
      setImmediate(() => (hadTurn = true));
      // Keeps this thread busy while the next query is answered.
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
      return before;
    }),
  );
  expect(turns).not.toContain(false);
});

test("a slow query leaves the server's own thread free", async () => {
  const server = await temporary(startServer(embedded));
  const slow = server.ctx.db.execute('select pg_sleep(4)').then(() => 'query');
  // There is one connection, so only a request that needs no database can show that.
  const request = server.call('getServerInfo').then(() => 'request');
  expect(await Promise.race([slow, request])).toBe('request');
  await slow;
});
