import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Context } from '../../../context';
import { unavailable } from '../../../platform/errors';
import { createAfterSend } from './after-send';
import { BatchStore, type StoredBatch } from './batch-store';
import type { Send, SendResult } from './send';

const LARGEST_BATCH = 256;
/** Each holds a database connection while it waits, and the other chats need theirs. */
const LOCK_WAITS_AT_ONCE = 3;

interface Waiting extends Send {
  settle(result: SendResult): void;
}

/**
 * Stores each conversation's sends in the order given. Those that arrive during one commit share
 * the next. A conversation that is locked gets a queue of its own, so that it holds up no other.
 */
export class SendQueue {
  private readonly batches;
  private readonly afterSend;
  private readonly waiting: Waiting[] = [];
  private readonly waitingForLock = new Map<string, Waiting[]>();
  private readonly lockWaits = new PQueue({ concurrency: LOCK_WAITS_AT_ONCE });
  private draining = false;

  constructor(private readonly ctx: Context) {
    this.batches = new BatchStore(ctx);
    this.afterSend = createAfterSend(ctx);
  }

  /** Resolves once the message is on disk, or refused. */
  submit({ senderId, acceptLanguage, frame }: Send): Promise<SendResult> {
    return new Promise((settle) => {
      this.waiting.push({ senderId, acceptLanguage, frame, settle });
      if (!this.draining) this.ctx.inBackground(this.drain());
    });
  }

  private async drain(): Promise<void> {
    this.draining = true;
    try {
      // Lets the other sockets that are readable in this turn of the event loop join the batch.
      await setImmediate();
      while (this.waiting.length > 0) {
        const batch: Waiting[] = [];
        for (const send of this.waiting.splice(0, LARGEST_BATCH))
          (this.waitingForLock.get(send.frame.conversation_id) ?? batch).push(send);
        if (batch.length > 0) await this.commit(batch, (sends) => this.batches.store(sends));
      }
    } finally {
      this.draining = false;
    }
  }

  private waitForLock(send: Waiting): void {
    const chatId = send.frame.conversation_id;
    const queue = this.waitingForLock.get(chatId);
    if (queue) queue.push(send);
    else this.ctx.inBackground(this.drainLocked(chatId, [send]));
  }

  private async drainLocked(chatId: string, queue: Waiting[]): Promise<void> {
    const store = (sends: Send[]) =>
      this.lockWaits.add(() => this.batches.storeWhenUnlocked(sends), { throwOnTimeout: true });
    this.waitingForLock.set(chatId, queue);
    try {
      while (queue.length > 0) await this.commit(queue.splice(0, LARGEST_BATCH), store);
    } finally {
      this.waitingForLock.delete(chatId);
    }
  }

  /** Resolves to false if any of the sends has to wait for a lock. */
  private async commit(
    sends: Waiting[],
    store: (sends: Send[]) => Promise<StoredBatch>,
  ): Promise<boolean> {
    const batch = await store(sends).catch((err: unknown) => {
      this.ctx.log.warn({ err, sends: sends.length }, 'Could not store messages');
    });
    if (!batch && sends.length > 1) {
      // One at a time, so that a send which the database cannot take fails alone.
      const lockedIds = new Set<string>();
      for (const send of sends) {
        const chatId = send.frame.conversation_id;
        if (lockedIds.has(chatId)) this.waitForLock(send);
        else if (!(await this.commit([send], store))) lockedIds.add(chatId);
      }
      return lockedIds.size === 0;
    }
    const locked = sends.filter((_, index) => batch?.results[index] === 'busy');
    for (const send of locked) this.waitForLock(send);
    this.ctx.inBackground(this.report(sends, batch));
    return locked.length === 0;
  }

  private async report(sends: Waiting[], batch: StoredBatch | void): Promise<void> {
    // The next batch goes first, so that the database works while this one is encoded.
    await setImmediate();
    for (const [index, send] of sends.entries()) {
      const result = batch?.results[index] ?? unavailable();
      if (result !== 'busy') send.settle(result);
    }
    if (batch) this.afterSend(batch.stored);
  }
}
