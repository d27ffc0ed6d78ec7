import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { answerTo, newChat, sendFrame } from '../../test/chatting';
import { connectSocket, startServer } from '../../test/harness';
import { temporary, temporaryFolder } from '../../test/temporary';
import { followRenewals } from './tls';

async function issueCertificate({ TLS_CERT, TLS_KEY }) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  await writeFile(TLS_CERT, cert);
  await writeFile(TLS_KEY, key);
  return cert;
}

test('with a certificate there is HTTPS and WSS, no plain HTTP, and renewal is followed', async () => {
  const folder = await temporaryFolder();
  const paths = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const ca = await issueCertificate(paths);
  const server = await temporary(startServer({ LOG_LEVEL: 'silent' }));
  const { ann, chatId } = await newChat(server);
  await server.restart(() => Object.assign(server.env, paths));
  const { settings } = server.ctx;

  async function health(ca: string) {
    const [response] = await once(
      get(`${settings.publicUrl}/health`, { ca, agent: false }),
      'response',
    );
    return response.resume();
  }
  expect((await health(ca)).headers['strict-transport-security']).toContain('max-age');
  const socket = await connectSocket(settings.publicUrl, ann.token, { ca });
  expect(await answerTo(socket, sendFrame(chatId))).toMatchObject({ type: 'message.ack' });
  await expect(server.request('GET', '/health')).rejects.toThrow();

  const renewed = await issueCertificate(paths);
  followRenewals(server.app, settings);
  await expect.poll(async () => (await health(renewed)).statusCode).toBe(200);
});

test('behind a proxy, only what came through it over HTTPS is served', async () => {
  const { app } = await temporary(startServer({ TLS_PROXY: '192.0.2.0/28' }));
  async function statusFrom(remoteAddress: string, protocol: string) {
    const headers = { 'x-forwarded-proto': protocol, 'x-forwarded-for': '127.0.0.1, 203.0.113.5' };
    return (await app.inject({ url: '/server', remoteAddress, headers })).statusCode;
  }
  expect(await statusFrom('192.0.2.1', 'https')).toBe(200);
  expect(await statusFrom('192.0.2.1', 'http')).toBe(403);
  expect(await statusFrom('192.0.2.99', 'https')).toBe(403);
});
