interface Turn {
  lane?: string;
  signal?: AbortSignal;
}

/**
 * Runs at most `count` jobs at once. Jobs of one lane start in order and lanes take turns, so a
 * long queue in one does not hold up another. A job that is aborted before its turn rejects.
 */
export function createSlots(count: number) {
  const lanes = new Map<string, Set<() => void>>();
  let free = count;

  function startWaiting() {
    // A lane that is served is put back at the end, where this loop meets it again.
    for (const [lane, queue] of lanes) {
      if (free === 0) return;
      lanes.delete(lane);
      const [start] = queue;
      if (!start) continue;
      queue.delete(start);
      if (queue.size > 0) lanes.set(lane, queue);
      free--;
      start();
    }
  }

  function waitForSlot({ lane = '', signal }: Turn) {
    return new Promise<void>((resolve, reject) => {
      const queue = lanes.get(lane) ?? new Set();
      function start() {
        signal?.removeEventListener('abort', leave);
        resolve();
      }
      function leave() {
        queue.delete(start);
        reject(new Error('Cancelled'));
      }
      if (signal?.aborted) return leave();
      signal?.addEventListener('abort', leave);
      lanes.set(lane, queue.add(start));
      startWaiting();
    });
  }

  return async function inSlot<Result>(turn: Turn, job: () => Promise<Result>): Promise<Result> {
    await waitForSlot(turn);
    try {
      return await job();
    } finally {
      free++;
      startWaiting();
    }
  };
}
