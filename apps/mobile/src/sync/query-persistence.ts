import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Unsubscribe } from '../native/ports';
import type { Cache } from '../storage/cache';
import { identityOf } from './query-options';

const CACHED_QUERIES = 150;
const CACHED_PAGES = 2;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, CACHED_PAGES), pageParams: pageParams.slice(0, CACHED_PAGES) };
}

function forStorage(query: Query | undefined): StoredQuery | undefined {
  if (query?.state.data === undefined) return undefined;
  const identity = identityOf(query);
  // Searches and previews would crowd out the lists that are worth reading offline.
  if (identity.method !== 'GET' || identity.query?.q) return undefined;
  const { data, dataUpdatedAt: updatedAt } = query.state;
  const kept = identity.paged ? firstPages(data as InfiniteData<unknown>) : data;
  return { queryKey: query.queryKey, data: kept, updatedAt };
}

/**
 * Mirrors the query cache in storage, one key a query. Everything is restored up front, so that a
 * purge in memory also reaches lists that were not opened in this run.
 */
export function persistQueries(client: QueryClient, cache: Cache): Unsubscribe {
  const queries = client.getQueryCache();
  for (const { queryKey, data, updatedAt } of cache.restore<StoredQuery>('query').values()) {
    client.setQueryData(queryKey, data, { updatedAt });
  }

  function evictOldest() {
    const worth = (query: Query) => forStorage(query)?.updatedAt ?? 0;
    const idle = queries.findAll({
      fetchStatus: 'idle',
      predicate: (query) => query.getObserversCount() === 0,
    });
    idle.sort((a, b) => worth(b) - worth(a));
    for (const query of idle.slice(CACHED_QUERIES)) queries.remove(query);
  }

  return queries.subscribe((event) => {
    const happened = event.type === 'updated' ? event.action.type : event.type;
    if (happened !== 'success' && happened !== 'setState' && happened !== 'removed') return;
    const { queryHash } = event.query;
    cache.save('query', queryHash, () => forStorage(queries.get(queryHash)));
    if (happened === 'success') evictOldest();
  });
}
