import { PRIORITIES, type Priority } from './download-queue';

export interface Watcher {
  /** Asked again and again. Left out, someone is waiting. */
  priority?: () => Priority;
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

export interface JobControls {
  signal: AbortSignal;
  /** That of its most urgent watcher. */
  priority: () => Priority;
  report: (bytes: number) => void;
}

/** One job for each key, however many ask for it. It is aborted when the last of them leaves. */
export function createSharedJobs<Outcome>(cancelled: Outcome) {
  /** Must not reject. */
  type Work = (controls: JobControls) => Promise<Outcome>;
  interface Job {
    controller: AbortController;
    watchers: Set<Watcher>;
    outcome: Promise<Outcome>;
  }
  const running = new Map<string, Job>();

  function start(key: string, work: Work): Job {
    const abortedPredecessor = running.get(key);
    const controller = new AbortController();
    const { signal } = controller;
    const watchers = new Set<Watcher>();
    async function run() {
      await abortedPredecessor?.outcome;
      const outcome = await work({
        signal,
        priority() {
          const asked = [...watchers].map((watcher) => watcher.priority?.() ?? 'awaited');
          return PRIORITIES.find((priority) => asked.includes(priority)) ?? 'background';
        },
        report: (bytes) => watchers.forEach((watcher) => watcher.onProgress?.(bytes)),
      });
      if (running.get(key)?.controller === controller) running.delete(key);
      return signal.aborted ? cancelled : outcome;
    }
    const job = { controller, watchers, outcome: run() };
    running.set(key, job);
    return job;
  }

  return {
    join(key: string, { signal, ...watcher }: Watcher, work: Work): Promise<Outcome> {
      if (signal?.aborted) return Promise.resolve(cancelled);
      const current = running.get(key);
      const job = current && !current.controller.signal.aborted ? current : start(key, work);
      job.watchers.add(watcher);
      return new Promise((resolve) => {
        function leave() {
          job.watchers.delete(watcher);
          if (job.watchers.size === 0) job.controller.abort();
          resolve(cancelled);
        }
        signal?.addEventListener('abort', leave);
        void job.outcome.then((outcome) => {
          signal?.removeEventListener('abort', leave);
          resolve(outcome);
        });
      });
    },

    stop: (key: string) => running.get(key)?.controller.abort(),

    /** Aborts every job, and waits until they have ended. */
    async stopAll(): Promise<void> {
      const jobs = [...running.values()];
      for (const job of jobs) job.controller.abort();
      await Promise.all(jobs.map((job) => job.outcome));
    },
  };
}
