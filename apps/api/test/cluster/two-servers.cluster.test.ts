import { HOUR } from '@pgc/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { answerTo, countTo, received, sendFrame } from '../chatting';
import { newGroup, startServer } from '../harness';
import { at, chatAcross, startPair } from './cluster';
import { startPostgres, startRedis } from './services';

let postgres, redis;
beforeAll(async () => {
  postgres = await startPostgres();
  redis = await startRedis();
});
afterAll(() => Promise.all([postgres?.stop(), redis?.stop()]));

test('messages cross once each, in one order, and a repeat at the other server is not stored', async () => {
  const [first, second] = await startPair(postgres, redis);
  const { ann, ben, chatId } = await chatAcross(first, second);
  await Promise.all(countTo(50).flatMap(() => [ann.say(), ben.say()]));
  for (const { socket } of [ann, ben]) {
    const stamps = async () =>
      (await received(socket, 'message.new')).map(({ stamp }) => stamp).sort((a, b) => a - b);
    await expect.poll(stamps).toEqual(countTo(100));
  }

  const frame = sendFrame(chatId);
  const elsewhere = await at(second, ann).connect();
  const [ack, again] = await Promise.all([answerTo(ann.socket, frame), answerTo(elsewhere, frame)]);
  expect(again).toEqual(ack);
  expect((await ben.changes(100)).messages).toHaveLength(1);
});

test('a member removed at one server hears no more of that group at the other', async () => {
  const { ann, ben, removeBen } = await chatAcross(...(await startPair(postgres, redis)));
  const other = await newGroup(ann, ben);
  await ben.say('Before');
  await removeBen();
  await ben.socket.next('member.removed');
  await ann.say('After');
  await answerTo(ann.socket, sendFrame(other.conversation_id, 'Elsewhere'));

  expect((await ben.socket.next('message.new')).message.body).toBe('Before');
  expect((await ben.socket.next('message.new')).message.body).toBe('Elsewhere');
  expect(await ben.say()).toMatchObject({ type: 'message.rejected' });
});

test('signing out at one server ends the session and its socket at the other', async () => {
  const [first, second] = await startPair(postgres, redis);
  const { ben } = await chatAcross(first, second);
  await at(first, ben).call('signOut');
  expect((await ben.attempt('getMe')).status).toBe(401);
  expect(await ben.socket.closed).toBe(4401);
});

test('an allowance is shared', async () => {
  const servers = await startPair(postgres, redis, {
    REDIS_URL: `${redis.url}/1`,
    RATE_LIMIT_FACTOR: '0.1',
  });
  const ann = await servers[0].newUser();
  const refused = [];
  for (const n of countTo(8)) {
    const { status } = await at(servers[n % 2], ann).attempt('joinGroup', {
      body: { code: 'AAAAAAAA' },
    });
    if (status === 429) refused.push(n);
  }
  expect(refused).toEqual([7, 8]);
});

test('a job runs once each time it is due', async () => {
  const job = { name: 'count', everyMs: HOUR, run: vi.fn(async () => {}) };
  const servers = await startPair(postgres, redis, {}, (env) => startServer(env, { jobs: [job] }));
  await expect.poll(() => job.run).toHaveBeenCalled();

  for (const turn of countTo(5)) {
    await Promise.all([...servers, ...servers].map(({ ctx }) => ctx.jobs.drain()));
    expect(job.run).toHaveBeenCalledTimes(turn);
    for (const { clock } of servers) clock.advance(HOUR);
  }
});
