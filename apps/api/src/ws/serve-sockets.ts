import websocket from '@fastify/websocket';
import { SECOND, SOCKET_PATH, SOCKET_PROTOCOL } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { SendQueue } from '../features/messages/send/send-queue';
import { recordReceipt } from '../features/notifications/receipts';
import { recordReturn } from '../features/notifications/unread-mail';
import { rateLimited } from '../platform/ratelimit/rate-limiter';
import { closings, Connection } from './connection';
import { HEARTBEAT_MS, startHeartbeat } from './heartbeat';
import { Hub } from './hub';
import { Responder } from './responder';

const SOCKETS_PER_USER = 100;
/** A busy socket is asked for a receipt this often within the wait for unread mail. */
const RECEIPTS_PER_WAIT = 60;

const options = {
  // The longest message takes 48 KB with every character escaped.
  maxPayload: 128 * 1024,
  closeTimeout: 2 * SECOND,
  // `Connection` writes frames straight to the stream, which compression would have to own.
  perMessageDeflate: false,
  handleProtocols: (offered: Set<string>) =>
    offered.has(SOCKET_PROTOCOL) ? SOCKET_PROTOCOL : ([...offered][0] ?? false),
};

export async function serveSockets(app: FastifyInstance, ctx: Context, sends: SendQueue) {
  const hub = new Hub();
  const responder = new Responder(ctx, sends);
  const stopHeartbeat = startHeartbeat(ctx, hub);
  ctx.bus.subscribe((event) => hub.handle(event));

  await app.register(websocket, {
    options,
    // `ws` is already closing the socket, with a code that tells the client what it did wrong.
    errorHandler: (err) => ctx.log.debug({ err }, 'A socket broke the protocol'),
    async preClose() {
      stopHeartbeat();
      app.websocketServer.close();
      await responder.stop();
      await hub.closeAll(closings.stopping);
    },
  });

  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      config: { rate: 'connect' },
      preHandler({ caller }, _reply, done) {
        const isFull = hub.socketCount(caller.userId) >= SOCKETS_PER_USER;
        done(isFull ? rateLimited(HEARTBEAT_MS) : undefined);
      },
    },
    (socket, request) => {
      const { userId, sessionId } = request.caller;
      const connection = new Connection(request.caller, socket, request.socket, {
        pauseMs: ctx.settings.unreadMailMs / RECEIPTS_PER_WAIT,
        onReceipt: (through) => recordReceipt(ctx, { sessionId, through }),
      });
      recordReturn(ctx, userId);
      hub.add(connection);
      responder.listenTo(connection);
    },
  );
}
