import { afterAll, beforeAll, expect, it } from 'vitest';
import { startServer } from '../../../test/harness';

let server, ann, url;
beforeAll(async () => {
  server = await startServer();
  ann = await server.newUser();
  ({ url } = await ann.upload(Buffer.from('0123456789'), 'digits.txt'));
});
afterAll(() => server.stop());

const get = (headers = {}, user = ann) => user.request('GET', url, undefined, headers);

it.each([
  ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
  ['bytes=7-', 206, '789', 'bytes 7-9/10'],
  ['bytes=-2', 206, '89', 'bytes 8-9/10'],
  ['bytes=8-99', 206, '89', 'bytes 8-9/10'],
  ['bytes=-99', 206, '0123456789', 'bytes 0-9/10'],
  ['bytes=0-1,5-6', 200, '0123456789', null],
  ['lines=1-2', 200, '0123456789', null],
])('answers Range: %s', async (range, ...wanted) => {
  const { status, body, headers } = await get({ range });
  expect([status, String(body), headers.get('content-range')]).toEqual(wanted);
});

it('refuses a range past the end', async () => {
  const { status, headers } = await get({ range: 'bytes=10-' });
  expect([status, headers.get('content-range')]).toEqual([416, 'bytes */10']);
});

it('confirms a cached copy, but only to someone who may read it', async () => {
  const etag = (await get()).headers.get('etag');
  expect((await get({ 'if-none-match': etag })).status).toBe(304);
  expect((await get({ 'if-none-match': etag }, await server.newUser())).status).toBe(404);
  expect((await get({ 'if-none-match': etag }, server)).status).toBe(401);
  expect((await get({ range: 'bytes=1-', 'if-range': etag })).status).toBe(206);
  expect((await get({ range: 'bytes=1-', 'if-range': '"other"' })).status).toBe(200);
});

it('gives the size in answer to HEAD', async () => {
  const { body, headers } = await ann.request('HEAD', url);
  expect([body, headers.get('content-length')]).toEqual([undefined, '10']);
});

it('serves HTML in a .txt as text that cannot run', async () => {
  const page = await ann.upload(Buffer.from('<!doctype html><script>alert(1)</script>'), 'a.txt');
  expect(Object.fromEntries((await ann.request('GET', page.url)).headers)).toMatchObject({
    'content-type': 'text/plain',
    'content-disposition': expect.stringMatching(/^attachment;/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-cache',
  });
});

it('answers 404 for a missing thumbnail and 400 for a malformed id', async () => {
  expect((await ann.request('GET', `${url}/thumbnail`)).status).toBe(404);
  expect((await ann.request('GET', '/media/nonsense')).status).toBe(400);
});
