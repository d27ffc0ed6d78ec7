import { setImmediate } from 'node:timers/promises';
import type { ServerFrame } from '@pgc/shared';
import type { Context } from '../../../context';
import { unavailable } from '../../../platform/errors';
import { groupBy } from '../../../platform/group-by';
import { BatchStore } from './batch-store';
import type { Accepted, Send, SendResult } from './send';

const LARGEST_BATCH = 256;

interface Waiting extends Send {
  settle(result: SendResult): void;
}

/** Stores sends in the order given. Those that arrive during one commit share the next. */
export class SendQueue {
  private readonly batches;
  private readonly waiting: Waiting[] = [];
  private draining = false;

  constructor(
    private readonly ctx: Context,
    private readonly afterStoring: (stored: Accepted[]) => void,
  ) {
    this.batches = new BatchStore(ctx);
  }

  /** Resolves once the message is on disk, or refused. */
  submit({ senderId, frame }: Send): Promise<SendResult> {
    return new Promise((settle) => {
      this.waiting.push({ senderId, frame, settle });
      if (!this.draining) this.ctx.inBackground(this.drain());
    });
  }

  private async drain(): Promise<void> {
    this.draining = true;
    try {
      // Lets the other sockets that are readable in this turn of the event loop join the batch.
      await setImmediate();
      while (this.waiting.length > 0) await this.commit(this.waiting.splice(0, LARGEST_BATCH));
    } finally {
      this.draining = false;
    }
  }

  private async commit(sends: Waiting[]): Promise<void> {
    const batch = await this.batches.store(sends).catch((err: unknown) => {
      this.ctx.log.warn({ err, sends: sends.length }, 'Could not store messages');
    });
    if (batch) {
      batch.results.forEach((result, index) => sends[index]?.settle(result));
      this.publish(batch.stored);
      this.afterStoring(batch.stored);
    } else if (sends.length > 1) {
      for (const send of sends) await this.commit([send]);
    } else {
      sends[0]?.settle(unavailable());
    }
  }

  private publish(stored: Accepted[]): void {
    for (const [{ userIds }, run] of groupBy(stored, ({ roster }) => roster)) {
      const frames = run.map(({ message }) =>
        JSON.stringify({
          type: 'message.new',
          stamp: message.stamp,
          message,
        } satisfies ServerFrame),
      );
      this.ctx.bus.publish({ kind: 'to-users', userIds, frames });
    }
  }
}
