import { setTimeout as delay, setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../../context';
import { alertDevices, type StoredMessage } from './message-alerts';

/** Bounds the queries to a few a second, at any rate of messages. */
const PAUSE_BETWEEN_ROUNDS_MS = 250;

/** Gives a function that takes messages as they are stored, and notifies in the background. */
export function createMessageNotifier(ctx: Context): (stored: readonly StoredMessage[]) => void {
  const backlog: StoredMessage[] = [];
  let running = false;

  async function runRounds() {
    running = true;
    // The messages themselves go out first.
    await nextTurn();
    while (backlog.length > 0) {
      await alertDevices(ctx, backlog.splice(0)).catch((err: unknown) =>
        ctx.log.error({ err }, 'Could not notify of new messages'),
      );
      await delay(PAUSE_BETWEEN_ROUNDS_MS);
    }
    running = false;
  }

  return (stored) => {
    backlog.push(...stored);
    if (!running) ctx.inBackground(runRounds());
  };
}
