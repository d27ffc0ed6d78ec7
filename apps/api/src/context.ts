import type { FastifyBaseLogger } from 'fastify';
import type { Storage } from './db/open-storage';
import type { Bus } from './platform/bus/bus';
import type { Clock } from './platform/clock';
import type { JobRunner } from './platform/jobs/job-runner';
import type { Mailer } from './platform/mail/mailer';
import type { RateLimiter } from './platform/ratelimit/rate-limiter';

/** The injected parts that every operation works with. */
export interface Context extends Storage {
  clock: Clock;
  log: FastifyBaseLogger;
  bus: Bus;
  jobs: JobRunner;
  mailer: Mailer;
  limiter: RateLimiter;
  /** Work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): void;
}

export interface Caller {
  userId: string;
  sessionId: string;
  /** The header of the request, or of the socket's handshake. */
  acceptLanguage?: string;
}
