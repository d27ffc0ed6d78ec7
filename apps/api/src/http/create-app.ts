import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { notFound } from '../errors';
import { answerBrokenHttp, answerFailure } from './failures';
import { guardRoutes } from './gate';
import { readJsonInput } from './input';
import { createRouter, type Routes } from './router';

const JSON_BODY_BYTES = 128 * 1024;

export async function createApp(ctx: Context, routes: readonly Routes[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    bodyLimit: JSON_BODY_BYTES,
    forceCloseConnections: true,
    frameworkErrors: answerFailure,
    clientErrorHandler: answerBrokenHttp,
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((request, reply) => answerFailure(notFound('address'), request, reply));
  app.setSerializerCompiler(serializerCompiler);
  readJsonInput(app);
  guardRoutes(app, ctx);

  const router = createRouter(app);
  for (const addRoutes of routes) await addRoutes(router, ctx);
  return app;
}
