import { SECOND } from '@pgc/shared';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/errors';

const MAX_WAITING = 200;

/** Runs `concurrency` jobs at once, and tells callers to come back when too many are waiting. */
export function boundedQueue(concurrency: number) {
  const limit = pLimit(concurrency);
  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (limit.pendingCount < MAX_WAITING) return limit(job);
    throw new ApiError(429, 'rate_limited', 'The server is busy. Try again in a moment.', {
      retry_after_ms: 5 * SECOND,
    });
  };
}
