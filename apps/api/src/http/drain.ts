import { SECOND } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import { unavailable } from '../platform/errors';

const PATIENCE_MS = 8 * SECOND;

/** On closing, turns new requests away and lets those in flight finish. Add it before other hooks. */
export function drainOnClose(app: FastifyInstance): void {
  let inFlight = 0;
  let onDrained: (() => void) | undefined;

  app.addHook('onRequest', (request, reply, done) => {
    if (request.headers.upgrade) {
      // An answer means that the handshake was refused, and Node no longer minds this connection.
      reply.raw.once('finish', () => request.socket.destroySoon());
    } else {
      inFlight++;
      reply.raw.once('close', () => --inFlight === 0 && onDrained?.());
    }
    done(onDrained && unavailable());
  });

  app.addHook('preClose', async () => {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      onDrained = resolve;
      timer = setTimeout(resolve, inFlight > 0 ? PATIENCE_MS : 0);
    });
    clearTimeout(timer);
  });
}
