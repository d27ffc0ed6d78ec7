import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';

/** Unlike `Buffer.concat`, gives memory of its own, which can be handed to another thread. */
export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

/** Stands in for the socket of `pg`, which writes only whole protocol messages. */
export class PortStream extends Duplex {
  private answeredThisTurn = false;

  constructor(private readonly port: MessagePort) {
    super();
    port.on('message', (bytes: Uint8Array) => this.answer(bytes));
    port.on('close', () => setImmediate(() => this.destroy()));
  }

  // Node reads up to 1,000 messages from a port before it turns to any socket, and each answer
  // leads to the next query. Handled in one turn, they would keep new connections waiting.
  private answer(bytes: Uint8Array): void {
    if (this.answeredThisTurn) return void setImmediate(() => this.answer(bytes));
    this.answeredThisTurn = true;
    setImmediate(() => (this.answeredThisTurn = false));
    this.push(bytes);
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  ref(): void {}

  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const request = joinChunks(writes.map(({ chunk }) => chunk));
    this.port.postMessage(request, [request.buffer]);
    done();
  }

  override _final(done: () => void): void {
    this.port.close();
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.port.close();
    done(error);
  }
}
