import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { answerTo, countTo, newChat, received, sendFrame } from '../../test/chatting';
import { startServer, type TestServer } from '../../test/harness';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function open(protocols: string[], path = '/ws') {
  const ws = new WebSocket(server.url.replace('http', 'ws') + path, protocols);
  await once(ws, 'open');
  ws.close();
  return ws.protocol;
}

describe('the handshake', () => {
  test('takes the token as a subprotocol, with or without "bearer"', async () => {
    const { token } = await server.newUser();
    expect(await open(['bearer', token])).toBe('bearer');
    expect(await open([token])).toBe(token);
  });

  test('answers 401 to no token, a wrong one, or one in the address', async () => {
    const { token } = await server.newUser();
    await expect(open([])).rejects.toThrow('401');
    await expect(open(['bearer', 'wrong'])).rejects.toThrow('401');
    await expect(open([], `/ws?token=${token}`)).rejects.toThrow('401');
  });

  test('does not outrun a sign-out that happens during it', async () => {
    const user = await server.newUser();
    // The limiter is consulted after the token is checked and before the upgrade.
    const take = vi.spyOn(server.ctx.limiter, 'take');
    onTestFinished(() => take.mockRestore());
    take.mockImplementationOnce(() => user.call('signOut'));
    expect(await (await user.connect()).closed).toBe(4401);
  });

  test('refuses an account its 101st socket', async () => {
    const user = await server.newUser();
    const sockets = await Promise.all(countTo(100).map(() => user.connect()));
    await expect(user.connect()).rejects.toThrow('429');
    await Promise.all(sockets.map((socket) => socket.close()));
  });
});

describe('frames', () => {
  test('a bad send is rejected by its client id, with the reason', async () => {
    const { ann } = await newChat(server);
    const answers = await Promise.all([
      ann.say('a\0b'),
      ann.say('\ud83d'),
      ann.say('x'.repeat(4001)),
      ann.say(' \n'),
      ann.say('x', { conversation_id: 'nope' }),
      ann.say('x', { client_id: 'nope' }),
      ann.say('x', { attachment_ids: 'nope' }),
      ann.say('😀'.repeat(4000)),
    ]);
    expect(answers.map(({ error, seq }) => error?.field ?? seq)).toEqual([
      ...Array(4).fill('body'),
      'conversation_id',
      'client_id',
      'attachment_ids',
      1,
    ]);
    expect(answers[2]).toMatchObject({
      type: 'message.rejected',
      error: { code: 'invalid', message: 'A message can have at most 4,000 characters' },
    });
  });

  test('anything else unreadable gets an error, and the socket goes on', async () => {
    const { ann } = await newChat(server);
    const nested = '['.repeat(50_000) + ']'.repeat(50_000);
    for (const text of ['', '{', 'null', '7', '[]', '{"type":"x"}', '{"client_id":7}', nested]) {
      ann.socket.send(text);
      expect((await ann.socket.next('error')).error.code).toBe('invalid');
    }
    expect((await ann.say()).seq).toBe(1);
  });

  test('a client id in capitals is the same send, and is echoed as written', async () => {
    const { ann } = await newChat(server);
    const ack = await ann.say();
    const client_id = ack.client_id.toUpperCase();
    expect(await ann.say('again', { client_id })).toEqual({ ...ack, client_id });
  });

  test('of every length arrive whole', async () => {
    const { ann } = await newChat(server);
    const frames = [124, 125, 126, 127, 65_535, 65_536, 70_000].map((bytes) => ({
      type: 'pad',
      pad: 'é'.padEnd(bytes - '{"type":"pad","pad":""}'.length - 1),
    }));
    server.ctx.bus.publish({
      kind: 'to-users',
      userIds: [ann.id],
      frames: frames.map((frame) => JSON.stringify(frame)),
    });
    expect(await received(ann.socket, 'pad')).toEqual(frames);
  });

  test('are limited for each account, with the time to wait', async () => {
    const strict = await startServer({ RATE_LIMIT_FACTOR: '0.1' });
    onTestFinished(() => strict.stop());
    const { ann, ben, chatId } = await newChat(strict);
    const answers = await Promise.all(countTo(201).map(() => ann.say()));
    expect(answers.map(({ seq, error }) => seq ?? error.code)).toEqual([
      ...countTo(200),
      'rate_limited',
    ]);
    const { error } = await answerTo(await ann.connect(), sendFrame(chatId));
    expect(error.retry_after_ms).toBeGreaterThan(0);
    expect((await ben.say()).seq).toBe(201);
    strict.clock.advance(error.retry_after_ms);
    expect((await ann.say()).seq).toBe(202);
  });
});

describe('the server closes a socket', () => {
  test('that sends an oversized frame', async () => {
    const { ann, ben } = await newChat(server);
    ann.socket.send('x'.repeat(128 * 1024 + 1));
    expect(await ann.socket.closed).toBe(1009);
    expect((await ben.say()).seq).toBe(1);
  });

  test('whose session ends', async () => {
    const { ann, ben } = await newChat(server);
    await ann.call('signOut');
    expect(await ann.socket.closed).toBe(4401);
    expect((await ben.say()).seq).toBe(1);
  });

  test('that may have missed events', async () => {
    const { ann } = await newChat(server);
    server.ctx.bus.publish({ kind: 'interrupted' });
    expect(await ann.socket.closed).toBe(1012);
  });

  test('that stops reading', async () => {
    const { ann, ben } = await newChat(server);
    ann.socket.ws.pause();
    const frames = [JSON.stringify({ type: 'pad', pad: 'x'.repeat(1_000_000) })];
    for (let sent = 0; sent < 60; sent++) {
      server.ctx.bus.publish({ kind: 'to-users', userIds: [ann.id], frames });
      await received(ben.socket, 'pong');
    }
    ann.socket.ws.resume();
    expect(await ann.socket.closed).toBe(1006);
    expect(ann.socket.frames.length).toBeLessThan(60);
  });

  test('when it stops, after acknowledging all that it stored', async () => {
    const { ann, chatId } = await newChat(server);
    for (const n of countTo(200)) ann.socket.send(sendFrame(chatId, `${n}`));
    await ann.socket.next('message.ack');
    await server.restart();
    expect(await ann.socket.closed).toBe(1001);
    const acks = ann.socket.frames.filter(({ type }) => type === 'message.ack');
    expect(acks).toHaveLength((await ann.summary()).stamp);
  });
});
