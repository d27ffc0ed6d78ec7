import { retryableSendCodes } from '@pgc/shared';
import { serverAnswered, toRequestError } from '../api/request-error';
import type { UploadOutcome } from '../attachments/uploader';
import type { Timings } from '../ws/timings';
import { isPending, refusedFilesOf, type BaseJob } from './job';

/** The waits between the five attempts, as shares of `attemptsSpanMs`. Most faults are brief. */
const WAITS = [1, 14, 35, 70].map((seconds) => seconds / 120);
const JITTER = 0.2;

const FINAL_STATUSES = [400, 403, 404, 409, 410, 415, 422];
const passingCodes: string[] = Object.values(retryableSendCodes);

/** How a try at an upload or a request can end, other than well. */
export type Failure = Exclude<UploadOutcome, { status: 'done' | 'cancelled' }>;

export type Tries = Pick<BaseJob, 'state' | 'attempts' | 'not_before' | 'error'>;

export const UNTRIED: Tries = { state: 'pending', attempts: 0, not_before: 0, error: null };

export function failureOf(thrown: unknown, timings: Timings): Failure {
  const error = toRequestError(thrown);
  const { status, code, message, retryAfterMs = timings.longestRetryMs } = error;
  if (status === 429 || code === retryableSendCodes.rateLimited) {
    return { status: 'wait', retryAfterMs };
  }
  if (serverAnswered(error, 401)) return { status: 'unauthorized' };
  if (
    FINAL_STATUSES.some((final) => serverAnswered(error, final)) &&
    !passingCodes.includes(code)
  ) {
    return { status: 'refused', code, message };
  }
  const reason = code === 'offline' ? 'The connection broke off' : message;
  return { status: 'interrupted', message: reason, advanced: false };
}

/** The one retry policy. Tries begin only on a working connection, so time offline costs none. */
export function afterFailure<Tried extends Tries>(
  tried: Tried,
  failure: Failure,
  { attemptsSpanMs, longestRetryMs }: Timings,
): Tried {
  const waiting = (ms: number) => ({ ...tried, not_before: Date.now() + ms });
  switch (failure.status) {
    case 'refused':
      return { ...tried, state: 'failed', error: failure.message };
    case 'wait':
      return waiting(Math.min(failure.retryAfterMs, attemptsSpanMs));
    case 'unauthorized':
      // The session is about to end, which keeps the job for the next sign-in.
      return waiting(longestRetryMs);
    case 'interrupted': {
      if (failure.advanced) return { ...tried, attempts: 0, not_before: 0 };
      const share = WAITS[tried.attempts];
      const attempts = tried.attempts + 1;
      return share === undefined
        ? { ...tried, attempts, state: 'failed', error: failure.message }
        : { ...waiting(share * attemptsSpanMs * (1 + JITTER * Math.random())), attempts };
    }
  }
}

/** How long until `time`. A longer wait than any that is set means that the clock was put back. */
export function waitUntil(time: number, { attemptsSpanMs, undoMs }: Timings): number {
  const left = time - Date.now();
  return left > 0 && left <= Math.max(attemptsSpanMs, undoMs) ? left : 0;
}

/** A job with refused files fails once every file has its answer, so all reasons come together. */
export function failedIfRefused<Kind extends BaseJob>(job: Kind): Kind {
  const refused = refusedFilesOf(job);
  const awaitsAnswers = isPending(job) && job.files.some((file) => !file.attachment && !file.error);
  if (refused.length === 0 || awaitsAnswers) return job;
  const reasons = refused.map(({ local, error }) => `${local.name}: ${error}`);
  return { ...job, state: 'failed', error: reasons.join('\n') };
}

export function retried<Kind extends BaseJob>(job: Kind): Kind {
  return { ...job, ...UNTRIED, files: job.files.map((file) => ({ ...file, error: null })) };
}
