export interface Watcher {
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

export interface JobControls {
  signal: AbortSignal;
  report: (bytes: number) => void;
}

/** One job for each key, however many ask for it. It is aborted when the last of them leaves. */
export function createSharedJobs<Subject, Outcome>(cancelled: Outcome) {
  /** Must not reject. */
  type Work = (controls: JobControls) => Promise<Outcome>;
  interface Job {
    subject: Subject;
    controller: AbortController;
    watchers: Set<Watcher>;
    outcome: Promise<Outcome>;
  }
  const running = new Map<string, Job>();

  function start(key: string, subject: Subject, work: Work): Job {
    const abortedPredecessor = running.get(key);
    const controller = new AbortController();
    const { signal } = controller;
    const watchers = new Set<Watcher>();
    async function run() {
      await abortedPredecessor?.outcome;
      const outcome = await work({
        signal,
        report: (bytes) => watchers.forEach((watcher) => watcher.onProgress?.(bytes)),
      });
      if (running.get(key)?.controller === controller) running.delete(key);
      return signal.aborted ? cancelled : outcome;
    }
    const job = { subject, controller, watchers, outcome: run() };
    running.set(key, job);
    return job;
  }

  return {
    isRunning: (key: string) => running.has(key),

    join(
      key: string,
      subject: Subject,
      { signal, onProgress }: Watcher,
      work: Work,
    ): Promise<Outcome> {
      if (signal?.aborted) return Promise.resolve(cancelled);
      const current = running.get(key);
      const job =
        current && !current.controller.signal.aborted ? current : start(key, subject, work);
      const watcher = { onProgress };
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

    /** Aborts the matching jobs and waits until they have ended. */
    async stop(matches: (subject: Subject) => boolean): Promise<void> {
      const doomed = [...running.values()].filter((job) => matches(job.subject));
      for (const job of doomed) job.controller.abort();
      await Promise.all(doomed.map((job) => job.outcome));
    },
  };
}
