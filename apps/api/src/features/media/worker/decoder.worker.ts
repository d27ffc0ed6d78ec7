// The process in which users' files are decoded. libvips has threads of its own; the decoders that
// would block this thread, and with it the memory check, get worker threads.
import { writeFileSync } from 'node:fs';
import { DAY, SECOND } from '@pgc/shared';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { workerPath } from '../../../platform/paths';
import {
  DECODER_MEMORY_BYTES,
  type DecoderMessage,
  type Task,
  type TaskRequest,
  type TaskResult,
} from '../tasks';
import type { BlockingTask } from './decoder-thread.worker';
import { collectIfHalfFull } from './memory';
import { renderLinkImage, renderPhoto, warmUpPhotos } from './photo';

const MEMORY_CHECK_MS = 8;

const send = (message: DecoderMessage) => process.send?.(message);
// `process.exit` would wait for native code that is still allocating.
const die = () => process.kill(process.pid, 'SIGKILL');

const createThread = (idleTimeout: number) =>
  new Piscina<BlockingTask, TaskResult>({
    filename: workerPath('decoder-thread'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    execArgv: [],
    // A thread that sleeps between tasks would not collect the last one's garbage.
    atomics: 'disabled',
  });

const documents = createThread(DAY);
// WebAssembly gives its memory back only when its thread ends.
const heic = createThread(10 * SECOND);
const text = createThread(10 * SECOND);

async function perform(task: Task): Promise<TaskResult> {
  switch (task.type) {
    case 'photo':
      return renderPhoto(task.path, task.format === 'png');
    case 'link-image':
      return renderLinkImage(task.bytes);
    case 'heic':
      return heic.run(task);
    case 'text':
      return text.run(task);
    case 'warm-up':
      return (await Promise.all([warmUpPhotos(), documents.run(task)]))[0];
    default:
      return documents.run(task);
  }
}

async function answer({ id, task }: TaskRequest): Promise<void> {
  const memoryCheck = setInterval(() => {
    if (process.memoryUsage.rss() > DECODER_MEMORY_BYTES) die();
  }, MEMORY_CHECK_MS);
  const result = await perform(task).catch((error: unknown) => ({ failure: String(error) }));
  clearInterval(memoryCheck);
  send({ id, result });
  setImmediate(collectIfHalfFull);
}

// No picture is seen twice, and the cache would hold scratch files open.
sharp.cache(false);
// Each further thread would hold rows of its own, and take a core from messages.
sharp.concurrency(1);

try {
  // Should the machine run out of memory anyway, Linux ends this process and spares the server.
  writeFileSync('/proc/self/oom_score_adj', '1000');
} catch {
  // Other systems have no such setting.
}

// Ctrl-C and systemd signal every process. This one serves until the server has gone.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', die);
process.on('error', die);
process.on('message', (request: TaskRequest) => void answer(request));
send('ready');
