import compress from '@fastify/compress';
import { MINUTE } from '@pgc/shared';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { notFound } from '../platform/errors';
import { failSetup } from '../platform/settings/setup-error';
import { serveApiDocs } from './api-docs';
import { guardRoutes } from './authentication';
import { serveBrowserBuild } from './browser-build';
import { drainOnClose } from './drain';
import { answerBrokenHttp, answerFailure } from './failures';
import { addSafetyHeaders } from './headers';
import { readJsonInput } from './input';
import { serveMetrics } from './metrics';
import { followRenewals, readCertificate, requireHttpsBehindProxy } from './tls';

const JSON_BODY_BYTES = 128 * 1024;
const STALL_MS = 2 * MINUTE;

/** Everything that the API's routes have in common. */
export async function createApp(ctx: Context, browserBuildDir: string): Promise<FastifyInstance> {
  const { settings } = ctx;
  const isBehindProxy = settings.tlsProxy.length > 0;
  const app: FastifyInstance = Fastify({
    https: await readCertificate(settings).catch(failSetup('TLS_CERT and TLS_KEY')),
    trustProxy: isBehindProxy && settings.tlsProxy,
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: settings.logLevel !== 'debug' }),
    bodyLimit: JSON_BODY_BYTES,
    connectionTimeout: STALL_MS,
    // This would also cut short the hooks that drain work on closing.
    pluginTimeout: 0,
    return503OnClosing: false,
    forceCloseConnections: true,
    frameworkErrors: answerFailure,
    clientErrorHandler: answerBrokenHttp,
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((request, reply) => answerFailure(notFound('address'), request, reply));
  app.setSerializerCompiler(serializerCompiler);

  drainOnClose(app);
  await addSafetyHeaders(app, settings);
  if (settings.metricsToken) await serveMetrics(app, settings.metricsToken);
  if (isBehindProxy) requireHttpsBehindProxy(app);
  guardRoutes(app, ctx);
  readJsonInput(app);
  // Only the router's JSON routes ask for it, so files keep their length, ranges and ETag.
  await app.register(compress, { global: false, encodings: ['br', 'gzip'] });
  await serveApiDocs(app);
  await serveBrowserBuild(app, browserBuildDir);
  followRenewals(app, settings);
  return app;
}
