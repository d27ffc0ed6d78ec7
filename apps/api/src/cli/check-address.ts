// The checks that go through PUBLIC_URL, and so through DNS, the certificate and any proxy.
import { X509Certificate, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import type { TLSSocket } from 'node:tls';
import { DAY, formatSize, limits, SECOND, SOCKET_PATH, UPLOAD_PATH } from '@pgc/shared';
import { errorCode } from '../platform/disk/disk';
import type { Settings } from '../platform/settings/settings';
import { failSetup, reasonOf, SetupError } from '../platform/settings/setup-error';
import { counted } from './plain-words';

const SILENCE_MS = 30 * SECOND;
const RENEW_WITHIN_MS = 14 * DAY;
const CERTIFICATE_FAULT = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/;

async function request(url: string, headers: OutgoingHttpHeaders = {}, body?: Buffer) {
  const options = { method: body ? 'POST' : 'GET', headers, agent: false, timeout: SILENCE_MS };
  const sent = (url.startsWith('https:') ? https : http).request(url, options);
  // A proxy that has refused a body may then cut it off, after the answer that matters.
  sent.on('error', () => {}).on('timeout', () => sent.destroy(new Error('no answer in time')));
  sent.end(body);
  const [response] = (await Promise.race([once(sent, 'response'), once(sent, 'upgrade')])) as [
    IncomingMessage,
  ];
  const { socket, statusCode: status } = response;
  const certificate = (socket as Partial<TLSSocket>).getPeerX509Certificate?.();
  const answer = status === 101 ? '' : await text(response).catch(() => '');
  socket.destroy();
  return { status, answer, certificate };
}

async function requestHealth(publicUrl: string) {
  return request(`${publicUrl}/health`).catch((error: unknown) => {
    throw new SetupError(
      CERTIFICATE_FAULT.test(errorCode(error) ?? '')
        ? `The certificate of ${publicUrl} is not valid (${reasonOf(error)}). Renew it, or see your proxy's log.`
        : `Nothing answers at ${publicUrl} (${reasonOf(error)}). Check that the server and its proxy are running, that the name leads to this machine, and that its firewall lets the port through.`,
    );
  });
}

export async function checkAddress({ publicUrl }: Settings): Promise<string> {
  const { status, answer } = await requestHealth(publicUrl);
  if (status === 200 && answer.startsWith('{"status"')) return `${publicUrl} answers.`;
  throw new SetupError(
    `${publicUrl} answers ${status}, and not as this server does when it is ready. Check that the server is running, and that the proxy passes requests to its HOST and PORT.`,
  );
}

export async function checkCertificate({ publicUrl, tlsCert }: Settings): Promise<string> {
  if (!publicUrl.startsWith('https:')) return 'None is in use, since PUBLIC_URL is plain HTTP.';
  const certificate = tlsCert
    ? await readFile(tlsCert)
        .then((pem) => new X509Certificate(pem))
        .catch(failSetup('TLS_CERT'))
    : (await requestHealth(publicUrl)).certificate;
  if (!certificate) throw new SetupError(`${publicUrl} showed none. See your proxy's log.`);

  const [from, to] = [Date.parse(certificate.validFrom), Date.parse(certificate.validTo)];
  const leftMs = to - Date.now();
  const day = new Date(to).toISOString().slice(0, 10);
  const fact =
    leftMs < 0
      ? `It expired on ${day}.`
      : `It expires on ${day}, in ${counted(Math.round(leftMs / DAY), 'day')}.`;
  // Certificates are renewed with a third of their time left, and some last only days.
  if (leftMs > Math.min(RENEW_WITHIN_MS, (to - from) / 4)) return fact;
  throw new SetupError(`${fact} Renew it, and find out why that did not happen by itself.`);
}

export async function checkSocket({ publicUrl }: Settings, token: string): Promise<string> {
  const outcome = await request(publicUrl + SOCKET_PATH, {
    authorization: `Bearer ${token}`,
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': randomBytes(16).toString('base64'),
  }).catch(reasonOf);
  requireStatus(
    101,
    outcome,
    'Have the proxy pass WebSockets, with their Upgrade and Connection headers.',
  );
  return 'A WebSocket opened.';
}

export async function checkUpload({ publicUrl }: Settings, token: string): Promise<string> {
  const form = new FormData();
  form.set(
    'file',
    new Blob([Buffer.alloc(limits.uploadBytes, 'Testing an upload.\n')]),
    'check.txt',
  );
  const encoded = new Response(form);
  const headers = { authorization: `Bearer ${token}`, ...Object.fromEntries(encoded.headers) };
  const body = Buffer.from(await encoded.arrayBuffer());
  const outcome = await request(publicUrl + UPLOAD_PATH, headers, body).catch(reasonOf);
  requireStatus(
    200,
    outcome,
    'Have the proxy accept bodies of 26 MB (in nginx, client_max_body_size).',
  );
  return `A document of ${formatSize(limits.uploadBytes)} went through.`;
}

/** `outcome` is an answer, or why there was none. */
function requireStatus(
  wanted: number,
  outcome: Awaited<ReturnType<typeof request>> | string,
  remedy: string,
): void {
  if (typeof outcome === 'string') throw new SetupError(`It was cut off (${outcome}). ${remedy}`);
  const { status, answer } = outcome;
  if (status === wanted) return;
  if (status === 401)
    throw new SetupError(
      'It was answered 401. PUBLIC_URL leads to another server, or the proxy drops the Authorization header.',
    );
  const ownWords = /^\{"error":.*"message":"(.+?)"/.exec(answer)?.[1];
  throw new SetupError(`It was answered ${status}. ${(status !== 404 && ownWords) || remedy}`);
}
