import { once } from 'node:events';
import { chmod, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { countTo, newChat, sendFrame } from '../../test/chatting';
import { refusal } from '../../test/commands';
import { runCommand, spawnServer } from '../../test/harness';
import { temporary, temporaryFolder } from '../../test/temporary';
import { version } from '../platform/version';

test.each([
  [['--version'], {}, 0, version],
  [['--help'], { PORT: 'x' }, 0, 'backup [options] <file>'],
  [['bakcup'], {}, 1, '"bakcup" is not a command'],
  [['restore'], {}, 1, 'Usage: private-group-chat restore'],
  [['backup', 'one', 'two'], {}, 1, 'too many arguments'],
  [['accounts'], {}, 1, /no database in .*DATA_DIR/],
  [['accounts', '--settings', 'absent.env'], {}, 1, /settings file.*absent.env/],
  [[], { PORT: 'x' }, 1, 'PORT must be a number'],
  [[], { PUBLIC_URL: 'http://chat.example.org' }, 1, /not safe.*TLS_CERT.*PUBLIC_URL.*SMTP_URL/s],
])('%j with %j', async (args, env, exitCode, text) => {
  const { code, output } = await runCommand(args, { DATA_DIR: await temporaryFolder(), ...env })
    .ended;
  expect(code).toBe(exitCode);
  expect(output).toMatch(text);
  expect(output).not.toContain('main.js');
});

test('on Alpine, --version works and starting names the supported systems', async ({ skip }) => {
  skip(process.platform !== 'linux');
  const DATA_DIR = await temporaryFolder();
  const preload = join(DATA_DIR, 'alpine.cjs');
  await writeFile(
    preload,
    `const fs = require('fs'), { existsSync } = fs;
     fs.existsSync = (path) => path === '/etc/alpine-release' || existsSync(path);`,
  );
  const env = { DATA_DIR, PORT: '0', NODE_OPTIONS: `--require ${JSON.stringify(preload)}` };
  expect(await runCommand(['--version'], env).ended).toEqual({ code: 0, output: `${version}\n` });
  expect(await runCommand([], env).ended).toEqual(
    refusal(/^This system is not supported.*Debian.*Alpine/),
  );
});

test('start prints the address and makes the data private; a taken port is explained', async () => {
  const server = await temporary(spawnServer());
  await server.kill();
  await chmod(server.dataDir, 0o755);
  await server.start();
  expect(server.output()).toContain(server.url);
  expect(server.output()).not.toContain('"err"');
  expect((await stat(server.dataDir)).mode & 0o777).toBe(0o700);
  await expect(spawnServer({ PORT: server.env.PORT })).rejects.toThrow(
    /HOST and PORT.*already in use/,
  );
});

test('SIGTERM lets a request finish and acks every send that it stores', async () => {
  const server = await temporary(spawnServer());
  const { ann, chatId } = await newChat(server);
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${ann.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.kill('SIGTERM');
  await expect.poll(async () => (await server.request('GET', '/health')).status).toBe(503);
  for (const n of countTo(100)) ann.socket.send(sendFrame(chatId, String(n)));
  await ann.socket.next('message.ack');
  const [response] = await once(slow.end('{"bio":"Finished"}'), 'response');
  expect(response.statusCode).toBe(200);
  expect(await exited).toBe(0);
  expect(await ann.socket.closed).toBe(1001);

  await server.start();
  const acks = ann.socket.frames.filter(({ type }) => type === 'message.ack');
  expect((await ann.changes(0)).messages.map(({ id }) => id)).toEqual(
    acks.map((ack) => ack.message_id),
  );
});
