export interface StoredJob {
  id: string;
  payload: unknown;
  /** This run included. */
  attempts: number;
  createdAt: Date;
}

/** Where jobs wait. Several servers may share one store. */
export interface JobStore {
  /** Makes sure that a recurring job waits, and is due no later than `latest`. */
  keepScheduled(name: string, now: Date, latest: Date): Promise<void>;
  dueNames(now: Date): Promise<string[]>;
  /** Locks up to `count` jobs that are due, the longest due first. */
  claim(name: string, count: number, now: Date, until: Date): Promise<StoredJob[]>;
  extendLocks(ids: string[], until: Date): Promise<void>;
  /** Removes the job, or keeps it for `runAgainAt`. One that was added again meanwhile stays due. */
  finish(id: string, runAgainAt?: Date): Promise<void>;
}
