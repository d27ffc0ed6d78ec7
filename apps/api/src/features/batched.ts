import { setImmediate as nextTurn, setTimeout as delay } from 'node:timers/promises';
import type { Context } from '../context';

/** Each such number of items in a batch adds one pause, up to the most. */
const ITEMS_PER_PAUSE = 10;
const MOST_PAUSES = 4;

/**
 * Gives a function that has `flush` run in the background: at once, and then no more often than
 * every `pauseMs`, with the items that have gathered. A busy server flushes less often.
 */
export function batched<Item = void>(
  pauseMs: number,
  flush: (ctx: Context, items: Item[]) => Promise<unknown>,
): (ctx: Context, item: Item) => void {
  const batches = new WeakMap<Context, Item[]>();

  async function drain(ctx: Context, batch: Item[]) {
    batches.set(ctx, batch);
    await nextTurn();
    while (batch.length > 0) {
      const pauses = Math.min(Math.ceil(batch.length / ITEMS_PER_PAUSE), MOST_PAUSES);
      await flush(ctx, batch.splice(0)).catch((err: unknown) =>
        ctx.log.error({ err }, 'Background work failed'),
      );
      await delay(pauses * pauseMs);
    }
    batches.delete(ctx);
  }

  return (ctx, item) => {
    const batch = batches.get(ctx);
    if (batch) batch.push(item);
    else ctx.inBackground(drain(ctx, [item]));
  };
}
