import type { IncomingHttpHeaders } from 'node:http';
import { SOCKET_PROTOCOL } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import type { Caller, Context } from '../context';
import { authenticate } from '../features/accounts/sessions';
import { ApiError } from '../platform/errors';
import { networkOf } from '../platform/ratelimit/network-of';
import type { Bucket } from '../platform/ratelimit/rate-limiter';
import { bucketOf, queueReads } from './read-queue';

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
    rate?: Bucket;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    caller: Caller;
  }
}

export function bearerToken(headers: IncomingHttpHeaders): string | undefined {
  const offered = headers['sec-websocket-protocol']?.split(',').map((name) => name.trim());
  return (
    headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ??
    offered?.find((name) => name !== SOCKET_PROTOCOL)
  );
}

/** Every route needs a session and has a rate limit, both checked before its body is read. */
export function guardRoutes(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest('caller');
  queueReads(app);
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    const bucket = bucketOf(request);
    if (config.public || request.is404) return ctx.limiter.take(bucket, networkOf(request.ip));

    const token = bearerToken(request.headers);
    const caller = token && (await authenticate(ctx, token));
    if (!caller) throw new ApiError(401, 'unauthorized', 'Sign in to continue');
    request.caller = { ...caller, acceptLanguage: request.headers['accept-language'] };
    await ctx.limiter.take(bucket, caller.userId);
  });
}
