import { SECOND } from '@pgc/shared';

export const STALL_MS = 30 * SECOND;

interface Guard {
  signal: AbortSignal;
  /** Reports progress, which grants another `stallMs`, or the time given. */
  moved: (patienceMs?: number) => void;
}

/**
 * Gives a transfer all the time it needs while it moves. On a stall or an abort this rejects at
 * once, also when the transfer itself never settles.
 */
export async function guardAgainstStall<Result>(
  stallMs: number,
  cancel: AbortSignal | undefined,
  transfer: (guard: Guard) => Promise<Result>,
): Promise<Result> {
  if (cancel?.aborted) throw new Error('Cancelled');
  const controller = new AbortController();
  const stop = () => controller.abort();
  const stopped = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('The transfer stopped')));
  });
  let timer = setTimeout(stop, stallMs);
  let settled = false;
  function moved(patienceMs = stallMs) {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(stop, patienceMs);
  }

  cancel?.addEventListener('abort', stop);
  try {
    return await Promise.race([stopped, transfer({ signal: controller.signal, moved })]);
  } finally {
    settled = true;
    clearTimeout(timer);
    cancel?.removeEventListener('abort', stop);
  }
}
