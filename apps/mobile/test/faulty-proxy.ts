import { once } from 'node:events';
import { createServer, request as httpRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { WebSocket, WebSocketServer } from 'ws';

/** A number is answered in the server's place, as a status with an HTML page. */
type RequestFate = number | 'lose the answer' | undefined | false;

export type FaultyProxy = Awaited<ReturnType<typeof startProxy>>;

/** A loopback proxy in front of a test's own server, standing for a bad network. */
export async function startProxy(serverUrl: string) {
  const connections = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  const sockets = new WebSocketServer({ noServer: true });

  async function relayRequest(request, response) {
    const { method, url, headers } = request;
    const body = await buffer(request);
    if (silenced.has(request.socket)) return;
    const line = `${method} ${url}`;
    proxy.requests.push(line);
    if (/^POST \/conversations\/.*\/messages$/.test(line))
      proxy.sends.push(JSON.parse(String(body)));
    const fate = await proxy.onRequest(line, body);
    if (typeof fate === 'number') {
      return response.writeHead(fate, { 'content-type': 'text/html' }).end(`<h1>${fate}</h1>`);
    }
    if (request.socket.destroyed) return;
    // Reads that were given up would pile up in a slow server. A write lands all the same.
    const givenUp = new AbortController();
    if (method === 'GET' || url === '/conversations/sync')
      response.once('close', () => response.writableEnded || givenUp.abort());
    const answer = await new Promise<IncomingMessage>((resolve, reject) =>
      httpRequest(serverUrl + url, { method, headers, signal: givenUp.signal }, resolve)
        .on('error', reject)
        .end(body),
    );
    const content = await buffer(answer);
    if (fate === 'lose the answer') response.destroy();
    else if (!silenced.has(request.socket)) {
      response.writeHead(answer.statusCode, answer.headers).end(content);
    }
  }

  /** A frame that is held back holds up those behind it, as on any TCP connection. */
  function relayFrames(from: WebSocket, to: WebSocket, connection: Socket) {
    let line = Promise.resolve();
    from.on('message', (data) => {
      const frame = JSON.parse(String(data));
      if (frame.type === 'message.send') proxy.sends.push(frame);
      line = line.then(async () => {
        if (silenced.has(connection)) return;
        const reply = (answer) => from.send(JSON.stringify(answer));
        if ((await proxy.onFrame(frame, reply)) !== 'drop') to.send(String(data));
      });
    });
    from.on('close', () => line.then(() => silenced.has(connection) || to.close()));
  }

  const listener = createServer((request, response) =>
    relayRequest(request, response).catch(() => response.destroy()),
  );
  listener.keepAliveTimeout = 0;
  listener.on('connection', (connection) => {
    connections.add(connection);
    connection.on('error', () => {}).on('close', () => connections.delete(connection));
    if (proxy.down) connection.destroy();
  });
  listener.on('upgrade', (request, connection: Socket, head) => {
    if (proxy.refusesSockets) return connection.destroy();
    const protocols = request.headers['sec-websocket-protocol'].split(/, ?/);
    const upstream = new WebSocket(serverUrl + request.url, protocols);
    upstream.on('error', () => connection.destroy());
    upstream.on('open', () => {
      if (connection.destroyed) return upstream.close();
      sockets.handleUpgrade(request, connection, head, (app) => {
        relayFrames(
          app.on('error', () => {}),
          upstream,
          connection,
        );
        relayFrames(upstream, app, connection);
      });
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** While true, new connections are refused. */
    down: false,
    refusesSockets: false,
    requests: [] as string[],
    /** Each transmission of a message. Only those on the socket have a `type`. */
    sends: [],
    onRequest: (_line: string, _body: Buffer): RequestFate | Promise<RequestFate> => undefined,
    /** Sees the frames of both directions. It may wait, reply to the sender, or return 'drop'. */
    onFrame: (_frame, _reply): unknown => undefined,
    count: (start: string) => proxy.requests.filter((line) => line.startsWith(start)).length,
    inject: (frame) => sockets.clients.forEach((app) => app.send(JSON.stringify(frame))),
    cut: () => connections.forEach((connection) => connection.destroy()),
    /** The open connections carry nothing more, and never close. */
    stall: () => connections.forEach((connection) => silenced.add(connection)),
    heal() {
      proxy.down = proxy.refusesSockets = false;
      proxy.onRequest = proxy.onFrame = () => undefined;
    },
    stop() {
      listener.close();
      proxy.cut();
    },
  };
  return proxy;
}
