import type { Endpoint, EndpointInput, EndpointResponse, Page } from '@pgc/shared';
import {
  infiniteQueryOptions,
  queryOptions,
  type Query,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import type { Api, RequestParts } from '../api/create-api';
import { serverAnswered } from '../api/request-error';

interface QueryIdentity extends RequestParts {
  method: Endpoint['method'];
  path: string;
  paged: boolean;
}

export type ItemOf<E extends Endpoint> =
  EndpointResponse<E> extends Page<infer Item> ? Item : never;

export const identityOf = (query: Pick<Query, 'queryKey'>) => query.queryKey[0] as QueryIdentity;

function keyOf({ method, path }: Endpoint, input: object | undefined, paged: boolean) {
  return [{ method, path, paged, ...input } satisfies QueryIdentity];
}

async function fetchOrForget<E extends Endpoint>(
  api: Api,
  endpoint: E,
  input: EndpointInput<E> | undefined,
  { client, queryKey, signal }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
) {
  try {
    return await api.call(endpoint, input, signal);
  } catch (error) {
    if (serverAnswered(error, 404) || serverAnswered(error, 403)) {
      client.getQueryCache().find({ queryKey })?.setState({ data: undefined });
    }
    throw error;
  }
}

export function endpointQuery<E extends Endpoint>(api: Api, endpoint: E, input?: EndpointInput<E>) {
  return queryOptions({
    queryKey: keyOf(endpoint, input, false),
    queryFn: (context) => fetchOrForget(api, endpoint, input, context),
  });
}

export function pagedQuery<E extends Endpoint>(
  api: Api,
  endpoint: E,
  input?: Partial<EndpointInput<E>>,
) {
  const parts = (input ?? {}) as RequestParts;
  return infiniteQueryOptions({
    queryKey: keyOf(endpoint, input, true),
    initialPageParam: null as string | null,
    async queryFn(context) {
      const query = { ...parts.query, cursor: context.pageParam ?? undefined };
      const page = await fetchOrForget(
        api,
        endpoint,
        { ...parts, query } as EndpointInput<E>,
        context,
      );
      return page as Page<ItemOf<E>>;
    },
    getNextPageParam: (page: Page<ItemOf<E>>) => page.next_cursor,
  });
}
