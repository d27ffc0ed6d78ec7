import { fork } from 'node:child_process';
import { workerPath } from '../../platform/paths';
import {
  OUT_OF_MEMORY,
  OUT_OF_TIME,
  type DecoderMessage,
  type Task,
  type TaskRequest,
  type TaskResult,
} from './tasks';

const { LD_LIBRARY_PATH, TMPDIR } = process.env;

/** `wasCutShort`: the process ended under the task, which may have been another task's doing. */
export interface Attempt {
  result: TaskResult;
  wasCutShort: boolean;
}

/** The server's handle on the child process that decodes files. */
export class DecoderProcess {
  isUsable = true;
  private isReady = false;
  private lastId = 0;
  private readonly waiting = new Map<number, (outcome: Attempt | Error) => void>();
  private readonly ended: Promise<void>;

  private readonly child = fork(workerPath('decoder'), {
    execArgv: ['--expose-gc'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    // It reads strangers' files, so it gets none of the server's secrets. With more arenas, glibc
    // would keep a photo's worth of freed memory for every thread.
    env: { LD_LIBRARY_PATH, TMPDIR, MALLOC_ARENA_MAX: '2' },
  });

  constructor() {
    this.child.on('message', (message: DecoderMessage) => {
      if (message === 'ready') this.isReady = true;
      else this.waiting.get(message.id)?.({ result: message.result, wasCutShort: false });
    });
    this.ended = new Promise<string>((resolve) => {
      this.child.on('error', (error) => resolve(String(error)));
      this.child.on('exit', (code, signal) =>
        resolve(signal === 'SIGKILL' ? OUT_OF_MEMORY : `Ended with ${signal ?? code}`),
      );
    }).then((failure) => this.cutShort(failure));
    // While a task runs, its timer keeps the server alive.
    this.child.unref();
    this.child.channel?.unref();
  }

  run(task: Task, timeLimitMs: number): Promise<Attempt> {
    const id = ++this.lastId;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        settle({ result: { failure: OUT_OF_TIME }, wasCutShort: false });
        void this.stop();
      }, timeLimitMs);
      const settle = (outcome: Attempt | Error) => {
        clearTimeout(timer);
        this.waiting.delete(id);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      this.waiting.set(id, settle);
      this.child.send({ id, task } satisfies TaskRequest, (error) => error && void this.stop());
    });
  }

  /** Resolves once its memory is free. */
  stop(): Promise<void> {
    this.isUsable = false;
    this.child.ref();
    this.child.kill('SIGKILL');
    return this.ended;
  }

  private cutShort(failure: string): void {
    this.isUsable = false;
    const outcome =
      this.isReady || this.child.killed
        ? { result: { failure }, wasCutShort: true }
        : new Error(`The decoder did not start: ${failure}`);
    for (const settle of this.waiting.values()) settle(outcome);
  }
}
