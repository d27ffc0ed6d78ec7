import { MINUTE, SECOND } from '@pgc/shared';

export const defaultTimings = {
  requestTimeoutMs: 20 * SECOND,
  heartbeatMs: 20 * SECOND,
  /** For a handshake, a pong or an ack. */
  answerDeadlineMs: 10 * SECOND,
  uploadStallMs: 12 * SECOND,
  firstRetryMs: SECOND,
  longestRetryMs: 20 * SECOND,
  /** The least time from the first of an Outbox job's attempts to its last. */
  attemptsSpanMs: 2 * MINUTE,
  /** How long the files of a cancelled job are kept for Undo. */
  undoMs: 10 * SECOND,
  /** How long sending may go on after the app has left the screen. */
  backgroundLimitMs: 10 * MINUTE,
  /** How often the app then shows that it still runs. iOS allows about three of these. */
  backgroundCheckMs: 10 * SECOND,
  /** How long after the last of them the sender is told that something is unsent. */
  unsentReminderMs: MINUTE,
  /** How long a missing event may take to turn up before the server is asked. */
  gapGraceMs: 300,
  compareMs: MINUTE,
  cacheSaveMs: 500,
};

export type Timings = typeof defaultTimings;

/** Doubles with each failure. The jitter keeps a restarted server's clients from arriving together. */
export function retryDelay(failures: number, timings: Timings): number {
  const ceiling = Math.min(timings.firstRetryMs * 2 ** failures, timings.longestRetryMs);
  return (ceiling * (1 + Math.random())) / 2;
}

export const delay = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
