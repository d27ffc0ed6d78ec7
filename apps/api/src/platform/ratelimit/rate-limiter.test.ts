import { expect, test } from 'vitest';
import { startServer } from '../../../test/harness';
import { temporary } from '../../../test/temporary';

test('an account that uses up an allowance is told how long to wait, and holds up nothing else', async () => {
  const server = await temporary(startServer({ RATE_LIMIT_FACTOR: '0.1' }));
  const [ann, ben] = [await server.newUser(), await server.newUser()];
  const guess = (user) => user.attempt('joinGroup', { body: { code: 'AAAAAAAA' } });

  for (let count = 0; count < 6; count++) expect((await guess(ann)).status).not.toBe(429);
  const { status, headers, body } = await guess(ann);
  expect([status, body.error.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers.get('retry-after'))).toBe(Math.ceil(body.error.retry_after_ms / 1000));
  expect((await guess(ben)).status).not.toBe(429);
  expect((await ann.attempt('getMe')).status).toBe(200);
});

test('visitors are counted by their network, whatever they claim', async () => {
  const { app } = await temporary(startServer({ RATE_LIMIT_FACTOR: '0.0001' }));
  const status = async (remoteAddress: string, headers = {}) =>
    (await app.inject({ url: '/server', remoteAddress, headers })).statusCode;

  expect(await status('::ffff:192.0.2.1')).toBe(200);
  expect(await status('192.0.2.1', { 'x-forwarded-for': '192.0.2.9' })).toBe(429);
  expect(await status('::ffff:192.0.2.2')).toBe(200);
  expect(await status('2001:db8::1')).toBe(200);
  expect(await status('2001:db8::2')).toBe(429);
  expect(await status('2001:db8:0:1::1')).toBe(200);
});
