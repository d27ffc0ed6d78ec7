import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { countTo } from '../../test/chatting';
import { startServer } from '../../test/harness';
import { temporary } from '../../test/temporary';

const UPGRADE = { connection: 'upgrade', upgrade: 'websocket' };

test('reads and handshakes whose callers gave up while waiting cost the database next to nothing', async () => {
  const server = await temporary(startServer({ DATABASE_URL: undefined }));
  const ann = await server.newUser('Ann');
  const pool = server.ctx.db.$client;
  const sockets = [];
  for (const event of ['request', 'upgrade']) {
    server.app.server.on(event, ({ socket }) => sockets.push(socket));
  }

  const onlyConnection = await pool.connect();
  const queries = vi.spyOn(pool, 'query');
  const callers = countTo(100).map((n) => {
    const headers = { authorization: `Bearer ${ann.token}`, ...(n % 2 ? UPGRADE : {}) };
    const url = server.url + (n % 2 ? '/ws' : '/conversations');
    return request(url, { headers, agent: false }).end();
  });
  await expect.poll(() => sockets.length).toBe(100);
  await Promise.all(callers.map((caller) => once(caller.destroy(), 'error')));
  await expect.poll(() => sockets.filter((socket) => socket.readable).length).toBe(0);
  onlyConnection.release();

  expect((await ann.call('listConversations')).items).toEqual([]);
  expect(queries.mock.calls.length).toBeLessThan(20);
});
