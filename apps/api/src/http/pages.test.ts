import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { endpoints } from '@pgc/shared';
import { afterAll, expect, test } from 'vitest';
import { newFolder, removeFolder, startServer } from '../../test/harness';
import { temporary } from '../../test/temporary';

const folder = await newFolder();
await mkdir(join(folder, 'dist/assets'), { recursive: true });
const files = {
  'outside.txt': 'Private',
  'dist/index.html': '<title>App</title>',
  'dist/sw.js': 'worker()',
  'dist/assets/index-a1_B.js': 'app()',
  'dist/assets/index-a1_B.js.gz': gzipSync('app()'),
};
for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);

const server = await startServer({}, { browserBuildDir: join(folder, 'dist') });
const get = (path: string) => server.request('GET', path);
afterAll(() => server.stop().then(() => removeFolder(folder)));

test.each(['/', '/app/groups/1', '/verify?token=a', '/reset?token=a', '/join?code=A'])(
  '%s is the app, which runs only our scripts',
  async (path) => {
    const { body, headers } = await get(path);
    expect(String(body)).toBe('<title>App</title>');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  },
);

test('hashed files come compressed and are cached for good, unlike anything else', async () => {
  const { body, headers } = await get('/assets/index-a1_B.js');
  expect(String(body)).toBe('app()');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect((await get('/server')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  '/assets/gone.js',
  '/gone.js',
  '/..%2Foutside.txt',
  '/assets/a.b%2F..%2F..%2F..%2Foutside.txt',
  '/mail/',
  '/metrics',
])('%s is not found', async (path) => {
  const { body, headers } = await get(path);
  expect(body.error.code).toBe('not_found');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the API page describes every endpoint and loads nothing from elsewhere', async () => {
  const { paths } = (await get('/docs/json')).body;
  for (const endpoint of Object.values(endpoints)) {
    const described =
      paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method.toLowerCase()];
    expect(described.summary).toBe(endpoint.summary);
    expect(described.security).toHaveLength(endpoint.public ? 0 : 1);
    expect('requestBody' in described).toBe('body' in endpoint);
  }
  const parts = String((await get('/docs')).body).match(/(?<=(src|href)=")[^"]+/g);
  for (const part of parts) {
    const url = new URL(part, `${server.url}/docs`);
    expect(url.origin).toBe(server.url);
    expect((await get(url.pathname)).status).toBe(200);
  }
});

test('metrics open only to their own token', async () => {
  const token = 'a-token-for-metrics';
  const measured = await temporary(startServer({ METRICS_TOKEN: token }));
  const ann = await measured.newUser();
  expect((await measured.request('GET', '/metrics')).status).toBe(401);
  expect((await ann.request('GET', '/metrics')).status).toBe(401);
  const { body } = await measured.request('GET', '/metrics', undefined, {
    authorization: `Bearer ${token}`,
  });
  expect(String(body)).toMatch(/http_request_duration_seconds_count.*\/auth\/signin.* 1\n/);
});
