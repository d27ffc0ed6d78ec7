import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { BlobStore } from './platform/blobs/blob-store';
import type { Bus } from './platform/bus/bus';
import type { Clock } from './platform/clock';
import type { JobRunner } from './platform/jobs/job-runner';
import type { Mailer } from './platform/mail/mailer';
import type { RateLimiter } from './platform/ratelimit/rate-limiter';
import type { Settings } from './platform/settings/settings';

/** The injected parts that every operation works with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Db;
  blobs: BlobStore;
  bus: Bus;
  jobs: JobRunner;
  mailer: Mailer;
  limiter: RateLimiter;
  /** For files on their way into `blobs`; emptied at start. */
  scratchDir: string;
  /** Work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): void;
}

export interface Caller {
  userId: string;
  sessionId: string;
}
