import { execFileSync, spawnSync } from 'node:child_process';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { limits, MB } from '@pgc/shared';
import axios from 'axios';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/platform/settings/settings';
import { withSettingsFile } from '../../src/platform/settings/settings-file';
import { unsafeSettings } from '../../src/platform/settings/unsafe-settings';
import { answerTo, newChat, sendFrame } from '../chatting';
import { refusal, success, takeCommands } from '../commands';
import { makePdf } from '../fixtures';
import { issueCertificate } from '../fixtures/certificate';
import { connectSocket, freePort, runCommand, spawnServer, startServer } from '../harness';
import { temporary, temporaryFolder } from '../temporary';
import { infraPath, startCaddy, startNginx } from './proxies';
import { findProgram } from './services';

describe('behind a proxy', async () => {
  const server = await takeCommands(startServer({ TLS_PROXY: '127.0.0.1', SIGN_UP: 'open' }));
  afterAll(() => server.stop());
  const { ann, chatId } = await newChat(server);
  const certificate = await issueCertificate(server.dataDir);
  const ca = certificate.cert;

  const place = async () => ({
    ...certificate,
    port: await freePort(),
    serverPort: server.env.PORT,
  });
  const checkThrough = ({ url }) =>
    runCommand(['check'], {
      ...server.env,
      PUBLIC_URL: url,
      NODE_EXTRA_CA_CERTS: certificate.certPath,
    }).ended;

  test.each([
    ['Caddy', startCaddy],
    ['nginx', startNginx],
  ])('a PDF of 25 MB is sent and fetched through %s', async (_name, start) => {
    const proxy = await temporary(start(await place()));
    const client = axios.create({
      baseURL: proxy.url,
      proxy: false,
      httpsAgent: new Agent({ ca }),
      headers: { authorization: `Bearer ${ann.token}` },
    });
    const pdf = makePdf({ size: limits.uploadBytes });
    const form = new FormData();
    form.set('file', new Blob([pdf]), 'scans.pdf');
    const { data: file } = await client.post('/media', form);

    const socket = await connectSocket(proxy.url, ann.token, { ca });
    expect(
      await answerTo(socket, sendFrame(chatId, '', { attachment_ids: [file.id] })),
    ).toMatchObject({ type: 'message.ack' });
    expect(pdf.equals((await client.get(file.url, { responseType: 'arraybuffer' })).data)).toBe(
      true,
    );
    expect(await checkThrough(proxy)).toEqual(success(/in 90 days.*25 MB went through/s));
  });

  test('check finds an nginx that was left at its defaults', async () => {
    const forget = (site) => site.replaceAll(/.*(client_max_body_size|Upgrade).*/g, '');
    const proxy = await temporary(startNginx(await place(), forget));
    expect(await checkThrough(proxy)).toEqual(
      refusal(/FAILED +Socket: .*pass WebSockets.*\nFAILED +Upload: .*client_max_body_size/),
    );
  });
});

test('systemd accepts the units, and their settings file is safe', async () => {
  const units = (await readdir(infraPath('systemd'))).map((name) => infraPath(`systemd/${name}`));
  const program = findProgram('systemd-analyze', "Debian's systemd");
  const { status, stderr } = spawnSync(program, ['verify', ...units], { encoding: 'utf8' });
  expect(stderr).not.toContain('private-group-chat');
  expect(status).toBe(0);
  expect(unsafeSettings(readSettings(withSettingsFile({}, infraPath('settings.env'))))).toEqual([]);
});

test('uploads cannot fill a real disk, and a start on a full one says so', async ({ skip }) => {
  const disk = await temporaryFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=170m', 'tmpfs', disk]);
  skip(mounted.status !== 0, 'This user may not mount a file system');
  onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
  const server = await temporary(
    spawnServer({ DATA_DIR: join(disk, 'data'), DATABASE_URL: undefined }),
  );
  const { ann } = await newChat(server);

  const upload = (size = 12 * MB) => ann.tryUpload(makePdf({ size }), 'scans.pdf');
  const sent = await ann.say('', { attachment_ids: [(await upload()).body.id] });
  await Promise.all(Array.from({ length: 12 }, () => upload()));
  await expect.poll(async () => (await upload()).body.error?.message).toContain('nearly full');
  await server.newUser();
  expect(await ann.say()).toMatchObject({ type: 'message.ack' });
  expect((await ann.erase(sent)).status).toBe(204);
  expect((await upload(6 * MB)).status).toBe(200);

  await server.kill();
  await expect(writeFile(join(disk, 'other'), Buffer.alloc(170 * MB))).rejects.toThrow('ENOSPC');
  await expect(server.start()).rejects.toThrow(/disk .*is full/);
  await rm(join(disk, 'other'));
  await server.start();
  expect((await ann.history()).at(-1).body).toBe('Hello');
});
