import { RequestError } from '../api/request-error';
import { retryDelay } from '../ws/timings';
import type { SyncContext } from './context';

/**
 * Work that brings something up to date. It runs once at a time, and again after a failure for as
 * long as there is a connection. Each new connection starts every task anyway.
 */
export function createSyncTask({ socket, timings }: SyncContext, work: () => Promise<void>) {
  let last = Promise.resolve();
  let queued = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runAfter(delayMs: number) {
    timer ??= setTimeout(() => {
      timer = undefined;
      if (socket.isOnline()) void run();
    }, delayMs);
  }

  async function attempt() {
    queued = false;
    try {
      await work();
      failures = 0;
    } catch (error) {
      const asked = error instanceof RequestError ? error.retryAfterMs : undefined;
      runAfter(asked ?? retryDelay(failures++, timings));
    }
  }

  /** Resolves after a run that began after this call, whether or not it succeeded. */
  function run(): Promise<void> {
    if (!queued) last = last.then(attempt);
    queued = true;
    return last;
  }

  return { run, runSoon: () => runAfter(timings.gapGraceMs) };
}
