import type { FastifyInstance, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { unavailable } from '../platform/errors';

/** Few enough that a send never waits behind a crowd of reads for a database connection. */
const READS_AT_ONCE = 8;

declare module 'fastify' {
  interface FastifyContextConfig {
    deferrable?: boolean;
  }
  interface FastifyRequest {
    /** Runs the request's handler: a write's at once, and a read's when its turn comes. */
    inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  }
}

export function bucketOf({ routeOptions, method }: FastifyRequest) {
  return routeOptions.config.rate ?? (['GET', 'HEAD'].includes(method) ? 'read' : 'write');
}

/**
 * After a restart every app asks at once. Reads wait here and not in the database's own queue, so
 * that those whose callers have given up meanwhile cost nothing.
 */
export function queueReads(app: FastifyInstance): void {
  const queue = new PQueue({ concurrency: READS_AT_ONCE });
  app.decorateRequest('inTurn', function <
    Result,
  >(this: FastifyRequest, work: () => Promise<Result>) {
    const { config } = this.routeOptions;
    const isRead = ['read', 'connect'].includes(bucketOf(this));
    if (!isRead || config.public) return work();
    const { socket } = this;
    return queue.add(
      () => (socket.destroyed || socket.readableEnded ? Promise.reject(unavailable()) : work()),
      { priority: config.deferrable ? -1 : 0, throwOnTimeout: true },
    );
  });
}
