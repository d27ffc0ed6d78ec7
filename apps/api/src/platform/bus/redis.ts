import { SECOND } from '@pgc/shared';
import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import type { Closers } from '../closers';
import { repeat } from '../repeat';
import { failSetup } from '../settings/setup-error';

const SILENCE_MS = 5 * SECOND;

export type RedisConnections = Awaited<ReturnType<typeof connectRedis>>;

export async function connectRedis(url: string, log: FastifyBaseLogger, closers: Closers) {
  async function connect(): Promise<Redis> {
    const redis = new Redis(url, {
      lazyConnect: true,
      // While Redis is away commands fail at once, so that no request waits for it.
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      autoResubscribe: false,
      socketTimeout: SILENCE_MS,
      retryStrategy: (attempt) => Math.min(attempt * 100, 2 * SECOND),
    });
    closers.add(() => redis.disconnect());
    redis.on('error', (err) => log.warn({ err }, 'Cannot reach Redis'));
    await redis.connect().catch(failSetup('REDIS_URL'));
    // A connection that died without closing shows only when an answer is overdue.
    closers.add(
      repeat(
        SILENCE_MS,
        () => redis.ping(),
        () => {},
      ),
    );
    return redis;
  }

  return { commands: await connect(), subscriber: await connect() };
}
