import { ErrorBody, type Endpoint, type EndpointRequest, type EndpointResponse } from '@pgc/shared';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Caller, Context } from '../context';

type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & (E extends { public: true } ? unknown : { caller: Caller }),
) => Promise<EndpointResponse<E>> | EndpointResponse<E>;

export interface Router {
  /** For routes that are not JSON. They too need a token, unless `config.public` is set. */
  app: FastifyInstance;
  serve<E extends Endpoint>(endpoint: E, handler: Handler<E>): void;
}

export type Routes = (router: Router, ctx: Context) => void | Promise<void>;

export function createRouter(app: FastifyInstance): Router {
  return {
    app,
    serve(endpoint, handler) {
      const status = endpoint.status ?? (endpoint.response ? 200 : 204);
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        config: { public: endpoint.public, rate: endpoint.rate, deferrable: endpoint.deferrable },
        compress: {},
        schema: {
          summary: endpoint.summary,
          ...(endpoint.params && { params: endpoint.params }),
          ...(endpoint.query && { querystring: endpoint.query }),
          ...(endpoint.body && { body: endpoint.body }),
          response: { [status]: endpoint.response ?? z.undefined(), default: ErrorBody },
        },
        async handler(request, reply) {
          const { params, query, body, caller } = request;
          const input = { params, query, body, caller } as unknown as Parameters<typeof handler>[0];
          const answer = await request.inTurn(async () => handler(input));
          return reply.code(status).send(endpoint.response ? answer : undefined);
        },
      });
    },
  };
}
