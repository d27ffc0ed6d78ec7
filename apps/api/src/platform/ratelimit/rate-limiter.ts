import { SECOND, type RateClass } from '@pgc/shared';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';

export type Bucket = RateClass | 'page' | 'connect';

/** Each sits above real use: a family behind one address, 200 photos at once, a long scroll. */
const allowances: Record<Bucket, { points: number; seconds: number }> = {
  read: { points: 3000, seconds: 60 },
  write: { points: 600, seconds: 60 },
  credentials: { points: 120, seconds: 60 },
  mail: { points: 100, seconds: 900 },
  invite_code: { points: 60, seconds: 600 },
  upload: { points: 1200, seconds: 60 },
  download: { points: 6000, seconds: 60 },
  preview: { points: 120, seconds: 60 },
  page: { points: 6000, seconds: 60 },
  connect: { points: 300, seconds: 60 },
};

export interface RateLimiter {
  /** Rejects with 429 `rate_limited` once `key` has used up the bucket's allowance. */
  take(bucket: Bucket, key: string): Promise<void>;
}

export function rateLimited(waitMs: number): ApiError {
  const seconds = Math.max(2, Math.ceil(waitMs / SECOND));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new ApiError(429, 'rate_limited', `That's too many at once. Try again in ${wait}.`, {
    retry_after_ms: Math.max(1, Math.ceil(waitMs)),
  });
}

/** With Redis all servers share each allowance; while it is down, each counts for itself. */
export function createRateLimiter(factor: number, redis?: Redis): RateLimiter {
  const counters = new Map(
    Object.entries(allowances).map(([bucket, { points, seconds }]) => {
      const rule = {
        keyPrefix: `pgc:rate:${bucket}`,
        points: Math.ceil(points * factor),
        duration: seconds,
      };
      const local = new RateLimiterMemory(rule);
      const shared =
        redis && new RateLimiterRedis({ ...rule, storeClient: redis, insuranceLimiter: local });
      return [bucket, shared ?? local];
    }),
  );

  return {
    async take(bucket, key) {
      try {
        await counters.get(bucket)?.consume(key);
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? rateLimited(refusal.msBeforeNext) : refusal;
      }
    },
  };
}
