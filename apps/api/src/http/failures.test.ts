import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { endpoints } from '@pgc/shared';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../test/harness';

const server = await startServer();
const ann = await server.newUser('Ann');
afterAll(() => server.stop());

const group = { name: 'Family', join_mode: 'invite' };
const form = { 'content-type': 'application/x-www-form-urlencoded' };

test.each([
  [
    'broken JSON',
    ['POST', '/groups', '{"name":'],
    400,
    { message: expect.stringContaining('JSON') },
  ],
  [
    'Latin-1',
    ['POST', '/groups', Buffer.from('{"name":"é"}', 'latin1')],
    400,
    { message: expect.stringContaining('UTF-8') },
  ],
  ['a list', ['POST', '/groups', []], 400, { message: 'The request must be a JSON object' }],
  ['deep nesting', ['POST', '/groups', '['.repeat(50_000) + ']'.repeat(50_000)], 400, {}],
  ['no body', ['POST', '/groups'], 400, { field: 'name' }],
  ['a NUL', ['POST', '/groups', { ...group, name: 'a\0b' }], 400, { field: 'name' }],
  ['a huge body', ['POST', '/groups', { name: 'x'.repeat(200_000) }], 413, { code: 'too_large' }],
  ['a form', ['POST', '/groups', 'name=x', form], 415, { code: 'unsupported_type' }],
  ['a malformed id', ['GET', '/groups/7'], 400, { field: 'id' }],
  ['a very long id', ['GET', `/groups/${'7'.repeat(3000)}`], 400, {}],
  ['a broken escape', ['GET', '/groups/%E0%A4'], 400, {}],
  ['a repeated parameter', ['GET', '/groups?cursor=a&cursor=b'], 400, { field: 'cursor' }],
  [
    'an unknown route',
    ['GET', '/nothing', undefined, { accept: 'text/html' }],
    404,
    { code: 'not_found' },
  ],
  ['an unknown method', ['PUT', '/groups', {}], 404, { code: 'not_found' }],
  ['a wrong token', ['GET', '/me', undefined, { authorization: 'Bearer x' }], 401, {}],
  ['huge headers', ['GET', '/me', undefined, { padding: 'x'.repeat(20_000) }], 431, {}],
])('%s gets a clear error', async (_name, request, status, detail) => {
  expect(await ann.request(...request)).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.any(String), ...detail } },
  });
});

test.each([
  ['absent', undefined, {}],
  ['empty JSON', '', {}],
  ['an empty form', '', form],
  ['led by a byte order mark', '\uFEFF{}', {}],
])('a body that is %s counts as {}', async (_name, body, headers) => {
  expect((await ann.request('PATCH', '/me', body, headers)).status).toBe(200);
});

test('bytes that are not HTTP and a refused handshake are answered, then cut off', async () => {
  function answerTo(bytes: string) {
    const socket = connect(Number(server.env.PORT), '127.0.0.1');
    socket.write(bytes);
    return text(socket);
  }
  expect(await answerTo('Hello\r\n\r\n')).toMatch(/^HTTP\/1.1 400.*\{"error":/s);
  expect(
    await answerTo(
      'GET /ws HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    ),
  ).toMatch(/^HTTP\/1.1 401/);
});

test('no endpoint fails on odd values in its fields', async () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.uuid(),
    fc.constantFrom('\0', '', 1e30, -1),
  );
  const fields = (schema, of) =>
    fc.record(Object.fromEntries(Object.keys(schema?.shape ?? {}).map((key) => [key, of])));

  for (const [name, { params, query, body }] of Object.entries(endpoints)) {
    if (!params && !query && !body) continue;
    const inputs = fc.record({
      params: fields(params, fc.oneof(fc.uuid(), fc.constantFrom('\0', 'x'))),
      query: fields(query, fc.oneof(fc.string(), fc.integer(), fc.constantFrom('\0', 1e30))),
      body: body ? fields(body, value) : fc.constant(undefined),
    });
    for (const input of fc.sample(inputs, { seed: 7, numRuns: 12 })) {
      expect((await ann.attempt(name, input)).status, name + JSON.stringify(input)).toBeLessThan(
        500,
      );
    }
  }
});
