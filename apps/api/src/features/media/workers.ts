import { DAY, MINUTE, SECOND } from '@pgc/shared';
import { Piscina } from 'piscina';
import { workerPath } from '../../platform/paths';
import { boundedQueue } from './bounded-queue';
import type { Task, TaskResult } from './tasks';

function createLane(threads: number, timeLimitMs: number, idleTimeout: number) {
  const inTurn = boundedQueue(threads);
  let pool: Piscina<Task, TaskResult> | undefined;
  return (task: Task) =>
    inTurn(async () => {
      // libvips would be unloaded under the other threads when the one that loaded it ends.
      await import('sharp');
      pool ??= new Piscina({
        filename: workerPath('media'),
        minThreads: 0,
        maxThreads: threads,
        idleTimeout,
      });
      return pool.run(task, { signal: AbortSignal.timeout(timeLimitMs) });
    });
}

// Separate lanes, so that an album of HEIC photos holds up no ticket and no link card.
// A family's photos come hours apart, and each would otherwise wait for a thread to start.
const photos = createLane(2, MINUTE, DAY);
const documents = createLane(1, 10 * SECOND, DAY);
const linkImages = createLane(1, MINUTE, DAY);
// The HEIC decoder gives its memory back only when its thread ends.
const heic = createLane(1, 2 * MINUTE, 10 * SECOND);

const lanes = {
  jpeg: photos,
  png: photos,
  webp: photos,
  heic,
  pdf: documents,
  zip: documents,
  compound: documents,
};

/** What a file does to its worker comes back as `failure`; a fault of the server's is thrown. */
export async function runTask(task: Task): Promise<TaskResult> {
  try {
    return await (task.type === 'upload' ? lanes[task.format] : linkImages)(task);
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return { failure: 'Out of time' };
    throw error;
  }
}
