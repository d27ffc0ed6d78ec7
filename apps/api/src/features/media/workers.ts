import { MINUTE, SECOND } from '@pgc/shared';
import { boundedQueue } from './bounded-queue';
import { DecoderProcess, type Attempt } from './decoder-process';
import type { SampleFiles, Task, TaskResult, TaskType } from './tasks';

const createLane = (concurrency: number, timeLimitMs: number) => ({
  inTurn: boundedQueue(concurrency),
  timeLimitMs,
});

const documents = createLane(1, 20 * SECOND);

// Separate lanes, so that an album of HEIC photos holds up no ticket and no link card.
const lanes: Record<TaskType, ReturnType<typeof createLane>> = {
  photo: createLane(2, MINUTE),
  heic: createLane(1, 3 * MINUTE),
  'link-image': createLane(1, 20 * SECOND),
  'office-type': documents,
  preview: documents,
  text: createLane(1, MINUTE),
  'warm-up': createLane(1, MINUTE),
};

let decoder: DecoderProcess | undefined;
const running = new Set<Promise<Attempt>>();
/** Settles when the last task that asked to run alone has done so. */
let soloRunsDone: Promise<unknown> = Promise.resolve();

function attempt(task: Task): Promise<Attempt> {
  if (!decoder?.isUsable) decoder = new DecoderProcess();
  const run = decoder.run(task, lanes[task.type].timeLimitMs);
  running.add(run);
  return run.finally(() => running.delete(run));
}

/** In a new process with nothing else in it, so that whatever happens is this file's doing. */
function attemptAlone(task: Task): Promise<Attempt> {
  const run = soloRunsDone.then(async () => {
    await Promise.allSettled(running);
    await decoder?.stop();
    return attempt(task);
  });
  soloRunsDone = Promise.allSettled([run]);
  return run;
}

/** What a file does to the decoder comes back as `failure`; a fault of the server's is thrown. */
export function runTask<Chosen extends Task>(task: Chosen): Promise<TaskResult<Chosen['type']>> {
  return lanes[task.type].inTurn(async () => {
    // Nobody is waiting for a document's text.
    if (task.type === 'text') await Promise.allSettled(running);
    await soloRunsDone;
    const first = await attempt(task);
    const { result } = first.wasCutShort ? await attemptAlone(task) : first;
    return result as TaskResult<Chosen['type']>;
  });
}

/** Loads the decoders, and resolves to files with which to exercise the rest of the server. */
export async function warmUpDecoders(): Promise<SampleFiles> {
  const result = await runTask({ type: 'warm-up' });
  if ('failure' in result) throw new Error(`The decoders do not work: ${result.failure}`);
  return result;
}
