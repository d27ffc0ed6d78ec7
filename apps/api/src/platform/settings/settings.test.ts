import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/temporary';
import { readSettings } from './settings';
import { withSettingsFile } from './settings-file';
import { unsafeSettings } from './unsafe-settings';

test('blank values count as unset, and spaces and a final slash are dropped', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    publicUrl: 'http://127.0.0.1:8080',
    smtpUrl: undefined,
  });
  expect(
    readSettings({
      PUBLIC_URL: ' https://Chat.Example.org/\r',
      LINK_PREVIEW_ALLOW: '10.0.0.1, ::1,',
    }),
  ).toMatchObject({
    publicUrl: 'https://chat.example.org',
    linkPreviewAllow: ['10.0.0.1', '::1'],
  });
});

test('every invalid setting is named at once, and no value is repeated', () => {
  const read = () =>
    readSettings({
      PORT: '70000',
      PUBLIC_URL: 'https://example.org/chat',
      REDIS_URL: 'hunter2',
      RATE_LIMIT_FACTOR: '0',
    });
  expect(read).toThrow(/PORT must.*PUBLIC_URL must.*REDIS_URL must.*RATE_LIMIT_FACTOR must/s);
  expect(read).not.toThrow('hunter2');
});

test.each([
  ['SMTP_URL', 'smtps://me:hun#ter2@mail.example.org'],
  ['SMTP_URL', 'smtp://me@example.org:25/hunter2@mail.example.org:587'],
  ['DATABASE_URL', 'postgres://me:hun/ter2@db.example.org/chat?sslmode=verify-full'],
  ['REDIS_URL', 'redis://:hun?ter2@cache.example.org'],
  ['S3_URL', 'https://key:hun/ter2@s3.example.org/chat'],
  ['S3_URL', 'https://key:hun%ter2@s3.example.org/chat'],
])('%s=%s gets a hint about percent-encoding, from a file too', async (name, value) => {
  const path = join(await temporaryFolder(), 'settings.env');
  await writeFile(path, `${name}=${value}\n`);
  for (const environment of [{ [name]: value }, withSettingsFile({}, path)]) {
    expect(() => readSettings(environment)).toThrow(new RegExp(`${name} .*percent-encoded.*%23`));
    expect(() => readSettings(environment)).not.toThrow('ter2');
  }
});

test.each([
  ['SMTP_URL', 'smtps://me@example.org:p@ss%23@mail.example.org:465'],
  ['DATABASE_URL', 'postgres://db.example.org:5432/chat?user=me@example.org'],
  ['DATABASE_URL', 'postgres://me:secret@/chat?host=/run/postgresql'],
])('%s=%s is taken as it is', (name, value) => {
  expect(Object.values(readSettings({ [name]: value }))).toContain(value);
});

const site = { PUBLIC_URL: 'https://chat.example.org', SMTP_URL: 'smtps://mail.example.org' };
const certificate = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };

test.each([
  [{}, []],
  [{ HOST: '::1' }, []],
  [{ HOST: 'localhost' }, []],
  [{ HOST: '0.0.0.0', INSECURE_DEV_NETWORK: '1' }, []],
  [{ HOST: '0.0.0.0', ...site, ...certificate }, []],
  [{ ...site, TLS_PROXY: '127.0.0.1' }, []],
  [{ HOST: '0.0.0.0' }, ['TLS_PROXY', 'PUBLIC_URL', 'SMTP_URL']],
  [
    { HOST: '::', PUBLIC_URL: 'http://localhost', INSECURE_DEV_NETWORK: '0' },
    ['TLS_PROXY', 'PUBLIC_URL', 'SMTP_URL'],
  ],
  [{ PUBLIC_URL: 'https://127.0.0.1.example.org' }, ['TLS_PROXY', 'SMTP_URL']],
  [{ ...site, ...certificate, PUBLIC_URL: 'http://chat.example.org' }, ['PUBLIC_URL']],
  [{ ...site, ...certificate, HOST: '0.0.0.0', PUBLIC_URL: '' }, ['PUBLIC_URL']],
  [{ TLS_KEY: 'key.pem' }, ['together']],
])('the start-up check of %j names %j', (env, named) => {
  expect(unsafeSettings(readSettings(env))).toEqual(
    named.map((name) => expect.stringContaining(name)),
  );
});
