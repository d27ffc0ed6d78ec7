import { readFile } from 'node:fs/promises';
import { createSecureContext, Server as TlsServer } from 'node:tls';
import { HOUR } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../platform/errors';
import { repeat } from '../platform/repeat';
import type { Settings } from '../platform/settings/settings';
import { isLoopback } from '../platform/settings/unsafe-settings';

export async function readCertificate({ tlsCert, tlsKey }: Settings) {
  if (!tlsCert || !tlsKey) return null;
  const certificate = { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
  // Throws unless the two are a matching pair.
  createSecureContext(certificate);
  return certificate;
}

/** Certificates are short-lived, so a renewed one is picked up without a restart. */
export function followRenewals(app: FastifyInstance, settings: Settings): void {
  const { server } = app;
  if (!(server instanceof TlsServer)) return;
  const stop = repeat(
    HOUR,
    () => readCertificate(settings).then((renewed) => renewed && server.setSecureContext(renewed)),
    (err) => app.log.error({ err }, 'Could not read the certificate again'),
  );
  server.once('close', () => void stop());
}

/** Refuses what went around the proxy, or reached it unencrypted. */
export function requireHttpsBehindProxy(app: FastifyInstance): void {
  const message = 'Use the https:// address. A proxy must send X-Forwarded-Proto.';
  app.addHook('onRequest', ({ protocol, ip, url }, _reply, done) => {
    const isSafe = protocol === 'https' || url === '/health' || isLoopback(ip);
    done(isSafe ? undefined : new ApiError(403, 'https_required', message));
  });
}
