import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { PRODUCT_NAME } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../platform/version';

/** Describes the routes that are added after it, at `/docs` and `/docs/json`. */
export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  const title = `${PRODUCT_NAME} API`;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title, version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(described) {
      const { schema, url } = jsonSchemaTransform(described);
      const security = described.route.config?.public ? [] : [{ session: [] }];
      return { url, schema: { ...schema, security, tags: url.split('/').slice(1, 2) } };
    },
  });

  await app.register(async (pages) => {
    pages.addHook('onRoute', (route) => {
      route.config = { public: true, rate: 'page' };
    });
    await pages.register(swaggerUi, {
      routePrefix: '/docs',
      theme: { title },
      uiConfig: { layout: 'BaseLayout' },
    });
  });
}
