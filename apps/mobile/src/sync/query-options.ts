import {
  SECOND,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Page,
} from '@pgc/shared';
import { infiniteQueryOptions, queryOptions, type Query } from '@tanstack/react-query';
import type { Api, RequestParts } from '../api/create-api';

interface QueryIdentity extends RequestParts {
  method: Endpoint['method'];
  path: string;
  paged: boolean;
}

export type ItemOf<E extends Endpoint> =
  EndpointResponse<E> extends Page<infer Item> ? Item : never;

export const identityOf = (query: Query) => query.queryKey[0] as QueryIdentity;

/** The id in a query's path. */
export const subjectOf = (query: Query) => identityOf(query).params?.id ?? '';

export const isFor = (query: Query, ...candidates: (Endpoint | undefined)[]) =>
  candidates.some((endpoint) => endpoint?.path === identityOf(query).path);

export function keyOf({ method, path }: Endpoint, input: object | undefined, paged: boolean) {
  return [{ method, path, paged, ...input } satisfies QueryIdentity];
}

export function endpointQuery<E extends Endpoint>(api: Api, endpoint: E, input?: EndpointInput<E>) {
  return queryOptions({
    queryKey: keyOf(endpoint, input, false),
    queryFn: () => api.call(endpoint, input),
  });
}

const WHILE_INDEXING_MS = 2 * SECOND;

/** Of a search's answer: it may be incomplete, and is asked for again. */
export function isIndexing(list: { pages: object[] } | undefined): boolean {
  const first = list?.pages[0];
  return first !== undefined && 'indexing' in first && first.indexing === true;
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
    async queryFn({ pageParam }) {
      const query = { ...parts.query, cursor: pageParam ?? undefined };
      return (await api.call(endpoint, { ...parts, query } as EndpointInput<E>)) as Page<ItemOf<E>>;
    },
    getNextPageParam: (page: Page<ItemOf<E>>) => page.next_cursor,
    refetchInterval: ({ state }) => isIndexing(state.data) && WHILE_INDEXING_MS,
  });
}
