import { SECOND } from '@pgc/shared';
import PQueue from 'p-queue';
import { ApiError } from '../../platform/errors';

const MAX_WAITING = 200;

/** Runs `concurrency` jobs at once, and tells callers to come back when too many are waiting. */
export function boundedQueue(concurrency: number) {
  const queue = new PQueue({ concurrency });
  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (queue.size < MAX_WAITING) return queue.add(job, { throwOnTimeout: true });
    throw new ApiError(429, 'rate_limited', 'The server is busy. Try again in a moment.', {
      retry_after_ms: 5 * SECOND,
    });
  };
}
