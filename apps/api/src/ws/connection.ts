import type { Writable } from 'node:stream';
import { MB, type ServerFrame } from '@pgc/shared';
import type { WebSocket } from 'ws';
import type { Caller } from '../context';
import { encodeFrames } from './encode-frames';
import { ReceiptProbe, type ReceiptOptions } from './receipt-probe';

/** A reader further behind than this is dropped, and catches up from the database instead. */
const LARGEST_BACKLOG = 8 * MB;

export const closings = {
  signedOut: { code: 4401, reason: 'Signed out' },
  stopping: { code: 1001, reason: 'The server is stopping' },
  interrupted: { code: 1012, reason: 'Connect again and catch up' },
} as const;
export type Closing = (typeof closings)[keyof typeof closings];

/** Between turns new sends are read, so the database stores one batch while the last goes out. */
const WRITES_PER_TURN = 64;

const awaitingTurn: Connection[] = [];

function flushSome(): void {
  for (const connection of awaitingTurn.splice(0, WRITES_PER_TURN)) connection.flush();
  if (awaitingTurn.length > 0) setImmediate(flushSome);
}

/** The writing side of one signed-in socket. */
export class Connection {
  readonly receipts: ReceiptProbe;
  private answeredPing = true;
  private unwritten: Buffer[] = [];

  constructor(
    readonly caller: Caller,
    readonly socket: WebSocket,
    private readonly stream: Writable,
    receiptOptions: ReceiptOptions,
  ) {
    this.receipts = new ReceiptProbe(socket, (data) => this.flushWithPing(data), receiptOptions);
    socket.on('pong', () => (this.answeredPing = true));
    socket.on('ping', () => this.dropIfBehind());
  }

  send(frame: ServerFrame): void {
    this.write(encodeFrames([JSON.stringify(frame)]));
  }

  /** Everything written until the socket's turn comes then leaves in one system call. */
  write(encodedFrames: Buffer): void {
    const isFirst = this.unwritten.push(encodedFrames) === 1;
    if (isFirst && awaitingTurn.push(this) === 1) setImmediate(flushSome);
  }

  flush(): void {
    const { unwritten } = this;
    const bytes = unwritten.length > 1 ? Buffer.concat(unwritten) : unwritten[0];
    this.unwritten = [];
    this.dropIfBehind();
    if (bytes && this.socket.readyState === this.socket.OPEN) this.stream.write(bytes);
  }

  /** Drops the socket if the ping before this one went unanswered. */
  heartbeat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  close({ code, reason }: Closing): void {
    this.flush();
    this.socket.close(code, reason);
  }

  private flushWithPing(data: string): void {
    this.stream.cork();
    this.flush();
    this.socket.ping(data);
    this.stream.uncork();
  }

  private dropIfBehind(): void {
    if (this.stream.writableLength > LARGEST_BACKLOG) this.socket.terminate();
  }
}
