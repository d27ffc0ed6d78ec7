import type { FastifyBaseLogger } from 'fastify';
import type { BlobStore } from './blobs/blob-store';
import type { Bus } from './bus/bus';
import type { Db } from './db/database';
import type { Mailer } from './mail/mailer';
import type { RateLimiter } from './ratelimit/rate-limiter';
import type { Settings } from './settings/settings';

export interface Clock {
  now(): Date;
}

/** The injected parts that every operation works with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Db;
  blobs: BlobStore;
  bus: Bus;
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
