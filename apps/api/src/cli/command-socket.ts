// How a command reaches a running server: through a socket file in the private data folder. The
// command sends a request, and then asks for each part of the answer in turn.
import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { errorCode } from '../platform/disk/disk';
import { listWorkFolders } from '../platform/disk/work-folder';
import { failSetup, reasonOf, SetupError } from '../platform/settings/setup-error';

const SOCKET_NAME = 'commands.sock';
const LONGEST_SOCKET_PATH = 100;
const LENGTH_BYTES = 4;

export interface CommandRequest {
  name: string;
  args: unknown[];
  databaseUrl?: string;
}
export type Answer = (request: CommandRequest) => AsyncGenerator<unknown>;
type Reply = { part: unknown } | { error: string } | { done: true };

function send(socket: Socket, message: CommandRequest | 'next' | Reply): void {
  const body = serialize(message);
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(body.length);
  socket.write(Buffer.concat([length, body]));
}

/** Ends when the connection does, however that happens. */
async function* receive<Message>(socket: Socket): AsyncGenerator<Message, undefined> {
  let unread = Buffer.alloc(0);
  try {
    for await (const chunk of socket as AsyncIterable<Buffer>) {
      unread = Buffer.concat([unread, chunk]);
      // The two ends take turns, so a chunk never runs into a second message.
      if (unread.length < LENGTH_BYTES || unread.length < LENGTH_BYTES + unread.readUInt32BE())
        continue;
      yield deserialize(unread.subarray(LENGTH_BYTES)) as Message;
      unread = Buffer.alloc(0);
    }
  } catch {
    return;
  }
}

async function atSocketPath<Result>(workDir: string, use: (path: string) => Promise<Result>) {
  const path = join(workDir, SOCKET_NAME);
  if (process.platform === 'win32') return use(join('\\\\?\\pipe', path));
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);

  const shortcuts = await mkdtemp('/tmp/pgc-');
  await symlink(workDir, join(shortcuts, 'work'));
  return use(join(shortcuts, 'work', SOCKET_NAME)).finally(() =>
    rm(shortcuts, { recursive: true }),
  );
}

async function respond(socket: Socket, answer: Answer): Promise<void> {
  const messages = receive<CommandRequest>(socket);
  const { value: request } = await messages.next();
  if (!request) return;
  try {
    for await (const part of answer(request)) {
      send(socket, { part });
      if ((await messages.next()).done) return;
    }
    send(socket, { done: true });
  } catch (error) {
    send(socket, { error: reasonOf(error) });
  }
  await messages.next();
}

export async function serveCommands(workDir: string, answer: Answer) {
  const open = new Map<Socket, Promise<unknown>>();
  const server = createServer((socket) =>
    open.set(
      socket,
      respond(socket, answer).finally(() => open.delete(socket)),
    ),
  );
  await rm(join(workDir, SOCKET_NAME), { force: true });
  await atSocketPath(workDir, (path) => once(server.listen(path), 'listening'));

  return {
    async close(): Promise<void> {
      server.close();
      for (const socket of open.keys()) socket.destroy();
      await Promise.all(open.values());
      await rm(join(workDir, SOCKET_NAME), { force: true });
    },
  };
}

/** Null where no server is running. A killed one leaves its socket file behind. */
function connectTo(workDir: string): Promise<Socket | null> {
  return atSocketPath(workDir, async (path) => {
    const socket = connect(path);
    await once(socket, 'connect');
    return socket.on('error', () => {});
  }).catch((error: unknown) => {
    if (['ENOENT', 'ECONNREFUSED'].includes(errorCode(error) ?? '')) return null;
    throw error;
  });
}

async function* ask(workDir: string, request: CommandRequest): AsyncGenerator<unknown> {
  const socket = await connectTo(workDir);
  if (socket) {
    send(socket, request);
    for await (const reply of receive<Reply>(socket)) {
      if ('error' in reply) throw new SetupError(reply.error);
      if ('done' in reply) return;
      yield reply.part;
      send(socket, 'next');
    }
  }
  throw new SetupError('The server stopped before this command had finished. Run it again.');
}

/** The way to ask a server that is running in `dataDir`, if there is one. */
export async function findRunningServer(dataDir: string): Promise<Answer | null> {
  for (const workDir of await listWorkFolders(dataDir).catch(failSetup('DATA_DIR'))) {
    const socket = await connectTo(workDir).catch(failSetup('DATA_DIR'));
    if (socket?.destroy()) return (request) => ask(workDir, request);
  }
  return null;
}
