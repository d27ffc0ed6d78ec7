import { expect, onTestFinished, test } from 'vitest';
import { countTo } from '../../test/chatting';
import { quickUser } from '../../test/family';
import { newGroup, startServer } from '../../test/harness';

test('a long JSON answer is compressed, but not a short one or a file', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const ann = await quickUser(server);
  await Promise.all(countTo(8).map(() => newGroup(ann)));
  const { url } = await ann.upload(Buffer.alloc(50_000, 'a'), 'a.txt');
  const get = (path, accepted) =>
    ann.request('GET', path, undefined, { 'accept-encoding': accepted });

  for (const encoding of ['br', 'gzip', 'identity']) {
    const { headers, body } = await get('/conversations', encoding);
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(body.items).toHaveLength(8);
  }
  expect((await get('/health', 'gzip')).headers.get('content-encoding')).toBeNull();
  expect((await get(url, 'gzip')).headers.get('content-length')).toBe('50000');
});
