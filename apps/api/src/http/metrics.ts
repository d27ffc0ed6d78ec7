import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import metrics from 'fastify-metrics';
import { ApiError } from '../platform/errors';
import { bearerToken } from './authentication';

const digestOf = (token = '') => hash('sha256', token, 'buffer');

export async function serveMetrics(app: FastifyInstance, token: string): Promise<void> {
  await app.register(metrics, { endpoint: null, clearRegisterOnInit: true });
  const { register } = app.metrics.client;

  app.get('/metrics', { config: { public: true }, schema: { hide: true } }, (request, reply) => {
    if (!timingSafeEqual(digestOf(bearerToken(request.headers)), digestOf(token))) {
      throw new ApiError(401, 'unauthorized', 'Send METRICS_TOKEN as the bearer token');
    }
    reply.type(register.contentType);
    return register.metrics();
  });
}
