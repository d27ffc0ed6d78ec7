import type { ServerFrame } from '@pgc/shared';
import type { Caller, Context } from '../context';
import { checksumOfChatList } from '../features/conversations/sync';
import type { SendQueue } from '../features/messages/send/send-queue';
import { recordReceipt } from '../features/notifications/receipts';
import { ApiError, unavailable } from '../platform/errors';
import type { Connection } from './connection';
import { createFrameAllowance } from './frame-allowance';
import { readFrame, type ReadFrame } from './read-frame';

/** A socket with this many frames unanswered is not read, so the rest wait at the sender's end. */
const MOST_UNANSWERED = 256;

/** Gives each frame from a client its one answer. */
export class Responder {
  private readonly answering = new Set<Promise<void>>();
  private readonly countFrame;
  private stopped = false;

  constructor(
    private readonly ctx: Context,
    private readonly sends: SendQueue,
  ) {
    this.countFrame = createFrameAllowance(ctx);
  }

  listenTo(connection: Connection): void {
    const { socket, caller } = connection;
    let unanswered = 0;

    socket.on('message', (bytes: Buffer) => {
      if (this.stopped || socket.readyState !== socket.OPEN) return;
      if (++unanswered === MOST_UNANSWERED) socket.pause();
      const work = this.answer(caller, readFrame(bytes.toString())).then((answer) => {
        this.answering.delete(work);
        connection.send(answer);
        if (unanswered-- === MOST_UNANSWERED) socket.resume();
      });
      this.answering.add(work);
    });
  }

  /** Takes no more frames, and resolves once those taken are answered. */
  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.all(this.answering);
  }

  private async answer(caller: Caller, { frame, clientId }: ReadFrame): Promise<ServerFrame> {
    const { userId: senderId, sessionId, acceptLanguage } = caller;
    try {
      this.countFrame(senderId);
      if (frame instanceof ApiError) throw frame;
      if (frame.type === 'ping') {
        if (frame.notified_through)
          recordReceipt(this.ctx, { sessionId, through: Date.parse(frame.notified_through) });
        return { type: 'pong' };
      }
      if (frame.type === 'checksum.get') {
        return { type: 'checksum', checksum: await checksumOfChatList(this.ctx, senderId) };
      }
      const result = await this.sends.submit({ senderId, acceptLanguage, frame });
      if (result instanceof ApiError) throw result;
      const { id, seq } = result;
      return { type: 'message.ack', client_id: clientId ?? frame.client_id, message_id: id, seq };
    } catch (err) {
      if (!(err instanceof ApiError)) this.ctx.log.error({ err }, 'Could not answer a frame');
      const error = (err instanceof ApiError ? err : unavailable()).detail;
      return clientId === undefined
        ? { type: 'error', error }
        : { type: 'message.rejected', client_id: clientId, error };
    }
  }
}
