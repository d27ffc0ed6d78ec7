import { once } from 'node:events';
import { get } from 'node:https';
import { expect, test } from 'vitest';
import { answerTo, newChat, sendFrame } from '../../test/chatting';
import { issueCertificate } from '../../test/fixtures/certificate';
import { connectSocket, startServer } from '../../test/harness';
import { temporary, temporaryFolder } from '../../test/temporary';
import { followRenewals } from './tls';

test('with a certificate there is HTTPS and WSS, no plain HTTP, and renewal is followed', async () => {
  const folder = await temporaryFolder();
  const { cert: ca, certPath, keyPath } = await issueCertificate(folder);
  const paths = { TLS_CERT: certPath, TLS_KEY: keyPath };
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

  const { cert: renewed } = await issueCertificate(folder);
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
