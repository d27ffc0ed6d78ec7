import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { countTo, received } from '../chatting';
import { newGroup, runSql, startServer } from '../harness';
import { at, chatAcross, startPair } from './cluster';
import { startRoamer } from './roamer';
import { startPostgres, startRedis } from './services';

let postgres, redis;
beforeAll(async () => {
  postgres = await startPostgres();
  redis = await startRedis();
});
afterAll(() => Promise.all([postgres?.stop(), redis?.stop()]));

test('under load, losing a server, Redis and PostgreSQL loses, doubles and leaks nothing', async () => {
  const [first, second] = await startPair(postgres, redis, { LOG_LEVEL: 'warn' });
  const [removed, owner, ...others] = await Promise.all(countTo(7).map(() => first.newUser()));
  const group = await newGroup(owner, removed, ...others);
  const roamers = [owner, ...others].map((user, n) =>
    startRoamer(user, group.conversation_id, n % 2 ? [first, second] : [second, first]),
  );
  onTestFinished(async () => void (await Promise.all(roamers.map(({ stop }) => stop()))));

  const listeners = [];
  async function keepTalking(...servers) {
    for (const server of servers)
      listeners.push(await vi.waitFor(at(server, removed).connect, 30_000));
    const targets = roamers.map(({ acks }) => acks.length + 30);
    await expect.poll(() => roamers.every(({ acks }, n) => acks.length >= targets[n])).toBe(true);
  }

  await keepTalking(first, second);
  await redis.kill();
  await keepTalking(first, second);
  await owner.call('removeMember', { params: { id: group.id, user_id: removed.id } });
  const { stamp: removedAt } = await owner.call('getConversation', {
    params: { id: group.conversation_id },
  });
  await keepTalking(first, second);
  await redis.start();
  await keepTalking(first, second);
  await first.kill();
  await keepTalking(second);
  await first.start();
  await postgres.kill();
  expect(await second.request('GET', '/health')).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect((await owner.attempt('getMe')).status).toBe(503);
  await postgres.start();
  await keepTalking(first, second);

  for (const roamer of roamers) roamer.stopSending();
  await expect.poll(() => roamers.every(({ isSettled }) => isSettled())).toBe(true);
  const { rows } = await runSql(
    first.env.DATABASE_URL,
    'select id, sender_id from messages order by seq',
  );
  for (const { user, acks, known } of roamers) {
    const stored = rows.filter((row) => row.sender_id === user.id);
    expect(stored.map(({ id }) => id)).toEqual(acks.map((ack) => ack.message_id));
    await expect.poll(() => known.size).toBe(rows.length);
  }

  const overheard = listeners.flatMap(({ frames }) =>
    frames.filter(({ type }) => type === 'message.new'),
  );
  expect(overheard.length).toBeGreaterThan(0);
  expect(Math.max(...overheard.map(({ stamp }) => stamp))).toBeLessThanOrEqual(removedAt);
  expect(second.output()).toContain('"err"');
  expect(second.output()).not.toContain('Hello');
});

test('sockets are closed when Redis falls silent, and again when it is back', async () => {
  const [first, second] = await startPair(postgres, redis);
  const { ben } = await chatAcross(first, second);
  redis.signal('SIGSTOP');
  onTestFinished(() => void redis.signal('SIGCONT'));
  expect(await ben.socket.closed).toBe(1012);

  const meanwhile = await ben.connect();
  await received(meanwhile, 'pong');
  await at(first, ben).call('signOut');
  redis.signal('SIGCONT');
  expect([1012, 4401]).toContain(await meanwhile.closed);
  await expect(ben.connect()).rejects.toThrow('401');
});

test('connections that die as a transaction begins go back to the pool', async () => {
  const [{ ctx }] = await startPair(postgres, redis, { LOG_LEVEL: 'silent' }, startServer);
  const pool = ctx.db.$client;
  for (let count = 0; count <= pool.options.max; count++) {
    // A new connection would die while it is being set up instead.
    (await pool.connect()).release();
    pool.once('acquire', (client) => client.connection.stream.destroy());
    await expect(ctx.db.transaction(async () => {})).rejects.toThrow('begin');
  }
  expect(await ctx.db.transaction(async () => 'done')).toBe('done');
});
