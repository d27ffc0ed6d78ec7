import { endpoints, type Endpoint, type EndpointInput, type EndpointResponse } from '@pgc/shared';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo } from 'react';
import { noAnswerError, toRequestError, type RequestError } from '../api/request-error';
import { itemsOf, type Pages } from '../sync/pages';
import { endpointQuery, pagedQuery, type ItemOf } from '../sync/query-options';
import { useAccount } from './providers';

interface Loadable {
  /** `ready` whenever there is something to show, even a cached copy beside an error. */
  status: 'loading' | 'ready' | 'error';
  error: RequestError | null;
  retry: () => void;
}

export interface Paged<Item> extends Loadable {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
}

export function statusOf(hasData: boolean, error: unknown): Loadable['status'] {
  if (hasData) return 'ready';
  return error ? 'error' : 'loading';
}

function loadable(query: { data: unknown; error: unknown }, retry: () => unknown): Loadable {
  const error = query.error ? toRequestError(query.error) : null;
  return { status: statusOf(query.data !== undefined, error), error, retry: () => void retry() };
}

/** A null input holds the request back. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input?: EndpointInput<E> | null,
): Loadable & { data: EndpointResponse<E> | undefined } {
  const options = endpointQuery(useAccount().lists.api, endpoint, input ?? undefined);
  const query = useQuery({ ...options, enabled: input !== null });
  return { ...loadable(query, query.refetch), data: query.data };
}

export function usePagedEndpoint<E extends Endpoint>(
  endpoint: E,
  input?: Partial<EndpointInput<E>> | null,
): Paged<ItemOf<E>> {
  const options = pagedQuery(useAccount().lists.api, endpoint, input ?? undefined);
  return usePaged(useInfiniteQuery({ ...options, enabled: input !== null }));
}

export function usePaged<Item>(query: UseInfiniteQueryResult<Pages<Item>>): Paged<Item> {
  const { data, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => itemsOf(data), [data]);

  // Deletions can empty the loaded part, and an empty list has no end to reach.
  const isEmptied = items.length === 0 && hasNextPage;
  useEffect(() => void (isEmptied && fetchNextPage()), [isEmptied, fetchNextPage]);

  async function loadMore() {
    // Asking during a refresh only joins it, and a list asks once for each end that it reaches.
    if (query.isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...loadable(query, query.isFetchNextPageError ? loadMore : query.refetch),
    items,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && loadMore()),
    loadingMore: query.isFetchingNextPage,
  };
}

/** These change nothing, or end the session that a refresh would need. */
const NEEDS_NO_REFRESH: Endpoint[] = [
  endpoints.previewInvite,
  endpoints.previewLink,
  endpoints.signOutEverywhere,
  endpoints.requestDeletion,
];

/** `run` resolves once the lists on screen show the change. */
export function useEndpointMutation<E extends Endpoint>(endpoint: E) {
  const { api, socket, refresh } = useAccount();
  const { mutateAsync, isPending, variables } = useMutation({
    // Quick taps on one control reach the server in the order that they were made.
    scope: { id: useId() },
    async mutationFn(input: EndpointInput<E> | undefined) {
      if (socket.isOffline()) throw noAnswerError();
      const answer = await api.call(endpoint, input);
      if (!NEEDS_NO_REFRESH.includes(endpoint)) await refresh();
      return answer;
    },
  });
  const run = useCallback(
    (input?: EndpointInput<E>): Promise<EndpointResponse<E>> => mutateAsync(input),
    [mutateAsync],
  );
  return { run, pending: isPending, pendingInput: isPending ? variables : undefined };
}
