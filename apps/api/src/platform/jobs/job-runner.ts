import { DAY, MINUTE, SECOND } from '@pgc/shared';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../clock';
import { ApiError } from '../errors';
import { repeat } from '../repeat';
import type { JobStore, StoredJob } from './job-store';

const POLL_MS = SECOND;
const LOCK_MS = 15 * SECOND;
const GIVE_UP_MS = DAY;

export interface JobHandler {
  name: string;
  /** Makes the job recur. One server at a time runs it. */
  everyMs?: number;
  /** A recurring job that every server runs, with no row, so that an idle server writes nothing. */
  unqueued?: boolean;
  /** How many each server runs at once; 1 by default. */
  concurrency?: number;
  run(payload: unknown): Promise<void>;
}

interface Worker {
  handler: JobHandler;
  runningIds: Set<string>;
  isClaiming: boolean;
  mayHaveWork: boolean;
}

/** Runs each stored job at least once, repeating a failed one for a day. */
export class JobRunner {
  private readonly workers = new Map<string, Worker>();
  private readonly underWay = new Set<Promise<unknown>>();
  private stopped = false;

  constructor(
    private readonly store: JobStore,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Returns the way to stop, which waits for the jobs in progress. */
  start(handlers: readonly JobHandler[]): () => Promise<void> {
    const queued = handlers.filter(({ unqueued }) => !unqueued);
    for (const handler of queued) {
      const worker = {
        handler,
        runningIds: new Set<string>(),
        isClaiming: false,
        mayHaveWork: false,
      };
      this.workers.set(handler.name, worker);
    }
    const loops = [
      repeat(MINUTE, () => this.scheduleRecurring(queued), this.report),
      repeat(POLL_MS, () => this.poll(), this.report),
      repeat(LOCK_MS / 3, () => this.extendLocks(), this.report),
      ...handlers.filter(({ unqueued }) => unqueued).map((handler) => this.loop(handler)),
    ];
    return async () => {
      this.stopped = true;
      await this.settled();
      await Promise.all(loops.map((stop) => stop()));
    };
  }

  /** Spares jobs that have just been committed the wait for the next poll. */
  wake(name: string): void {
    const worker = this.workers.get(name);
    if (!worker) return;
    worker.mayHaveWork = true;
    this.track(this.claim(worker));
  }

  /** Resolves once the jobs that are due, and those that they add, have run. */
  async drain(): Promise<void> {
    await this.poll();
    await this.settled();
  }

  private readonly report = (err: unknown) => this.log.error({ err }, 'Cannot reach the job queue');

  private loop(handler: JobHandler): () => Promise<void> {
    const report = (err: unknown) => this.log.error({ err, job: handler.name }, 'A job failed');
    return repeat(handler.everyMs ?? POLL_MS, () => handler.run(undefined), report);
  }

  private after(ms: number): Date {
    return new Date(this.clock.now().getTime() + ms);
  }

  private track(work: Promise<unknown>): void {
    const tracked = work.catch(this.report).finally(() => this.underWay.delete(tracked));
    this.underWay.add(tracked);
  }

  private async settled(): Promise<void> {
    while (this.underWay.size > 0) await Promise.all(this.underWay);
  }

  private async scheduleRecurring(handlers: readonly JobHandler[]): Promise<void> {
    // A time too far ahead was set by a wrong clock, and would otherwise stop the job until then.
    for (const { name, everyMs } of handlers)
      if (everyMs) await this.store.keepScheduled(name, this.clock.now(), this.after(2 * everyMs));
  }

  private async poll(): Promise<void> {
    for (const name of await this.store.dueNames(this.clock.now())) this.wake(name);
  }

  private async extendLocks(): Promise<void> {
    const ids = [...this.workers.values()].flatMap(({ runningIds }) => [...runningIds]);
    if (ids.length > 0) await this.store.extendLocks(ids, this.after(LOCK_MS));
  }

  private async claim(worker: Worker): Promise<void> {
    if (worker.isClaiming) return;
    const { name, concurrency = 1 } = worker.handler;
    worker.isClaiming = true;
    try {
      while (!this.stopped && worker.mayHaveWork && worker.runningIds.size < concurrency) {
        worker.mayHaveWork = false;
        const room = concurrency - worker.runningIds.size;
        const claimed = await this.store.claim(name, room, this.clock.now(), this.after(LOCK_MS));
        worker.mayHaveWork ||= claimed.length === room;
        // A clock that jumps ahead makes our own locks look lapsed.
        for (const job of claimed)
          if (!worker.runningIds.has(job.id)) this.track(this.run(worker, job));
      }
    } finally {
      worker.isClaiming = false;
    }
  }

  private async run(worker: Worker, job: StoredJob): Promise<void> {
    const { handler, runningIds } = worker;
    runningIds.add(job.id);
    try {
      const pauseMs = await handler.run(job.payload).then(
        () => handler.everyMs,
        (error: unknown) => this.pauseAfterFailure(handler, job, error),
      );
      await this.store.finish(job.id, pauseMs ? this.after(pauseMs) : undefined);
    } finally {
      runningIds.delete(job.id);
    }
    this.wake(handler.name);
  }

  /** Undefined to give up. */
  private pauseAfterFailure({ name, everyMs }: JobHandler, job: StoredJob, err: unknown) {
    if (err instanceof ApiError && err.status === 429) return err.detail.retry_after_ms ?? SECOND;
    const willRetry = everyMs !== undefined || job.createdAt > this.after(-GIVE_UP_MS);
    this.log.error({ err, job: name, willRetry }, 'A job failed');
    if (everyMs || !willRetry) return everyMs;
    return Math.min(SECOND * 2 ** (job.attempts - 1), MINUTE);
  }
}
