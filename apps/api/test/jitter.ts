import type { FastifyInstance } from 'fastify';

const SHARE_DELAYED = 0.2;

/** Holds back some requests, answers and frames for up to `mostMs`, so that they pass each other. */
export function addJitter(app: FastifyInstance, mostMs: number) {
  const sometimesLater = (go: () => void) =>
    void (Math.random() < SHARE_DELAYED ? setTimeout(go, Math.random() * mostMs) : go());
  function holdWrites(socket) {
    socket.cork();
    sometimesLater(() => socket.uncork());
  }

  app.addHook('onRequest', (_request, _reply, done) => sometimesLater(done));
  app.server.on('request', ({ socket }) => holdWrites(socket));
  app.websocketServer.on('connection', (_connection, { socket }) => {
    const timer = setInterval(holdWrites, mostMs, socket);
    socket.on('close', () => clearInterval(timer));
  });
}
