import {
  QueryClient,
  replaceEqualDeep,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { deletedError, isGone, isWorthRetrying } from '../api/request-error';
import { retryDelay } from '../ws/timings';
import type { SyncContext } from './context';
import { asList, type Pages } from './pages';
import { identityOf } from './query-options';
import { persistQueries, STORED_PAGES } from './query-persistence';

const IDLE_QUERIES = 150;

export type Matcher = (query: Query) => boolean;

/** Returns the new answer, or undefined when the query's subject is gone. It may be run twice. */
type Edit<Data> = (data: Data, query: Query) => unknown;

/** What happened while a request was under way, which its answer may not reflect. */
interface Overtaken {
  edits: Edit<never>[];
  invalidated: boolean;
}

export type QueryCache = ReturnType<typeof createQueryCache>;

/**
 * The answers to every read but a chat's. A query for which `staysFresh` holds is fetched once, and
 * from then on only edited or invalidated; the others are also fetched whenever a screen opens them.
 */
export function createQueryCache({ cache, socket, timings }: SyncContext, staysFresh: Matcher) {
  // The library's own flag is also set by a failed page, and cleared by a loaded one.
  const outdated = new WeakSet<Query>();
  const overtaken = new WeakMap<Query, Overtaken>();
  const retries = new Map<Query, { failures: number; timer: ReturnType<typeof setTimeout> }>();
  const isFresh = (query: Query) => staysFresh(query) && !outdated.has(query);

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // The socket decides what "online" means.
        networkMode: 'always',
        // The library's retries would hide the error for as long as they last.
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        staleTime: (query) => (isFresh(query) ? Infinity : 0),
        async persister(fetch, context, query) {
          const wasUnread = storage.isUnread(query);
          await storage.load(query);
          return (wasUnread && isFresh(query) ? query.state.data : undefined) ?? fetch(context);
        },
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const storage = persistQueries(client, cache, outdated);
  const find = (matches: Matcher) => client.getQueryCache().getAll().filter(matches);

  function applyEdit(query: Query, edit: Edit<never>) {
    const before = query.state.data;
    if (before === undefined) return;
    const data = replaceEqualDeep(before, edit(before as never, query));
    if (data === undefined) {
      query.setState({ data, error: deletedError(), status: 'error' });
    } else if (data !== before) {
      query.setState({ data });
    }
  }

  function fetchIfShown(query: Query, meta?: Query['state']['fetchMeta']) {
    if (query.isActive())
      query.fetch(undefined, { meta: meta ?? undefined }).catch(() => undefined);
  }

  /** Makes the very request that failed: a refresh, or the next page. */
  function retry(query: Query) {
    if (socket.isOnline() && isWorthRetrying(query.state.error))
      fetchIfShown(query, query.state.fetchMeta);
  }

  function endRetries(query: Query) {
    clearTimeout(retries.get(query)?.timer);
    retries.delete(query);
  }

  function failed(query: Query, error: unknown) {
    const failures = retries.get(query)?.failures ?? 0;
    endRetries(query);
    overtaken.delete(query);
    if (isGone(error)) query.setState({ data: undefined });
    if (!isWorthRetrying(error)) return;
    const timer = setTimeout(
      () => retry(query),
      error.retryAfterMs ?? retryDelay(failures, timings),
    );
    retries.set(query, { failures: failures + 1, timer });
  }

  function answered(query: Query) {
    const { edits = [], invalidated = false } = overtaken.get(query) ?? {};
    overtaken.delete(query);
    endRetries(query);
    for (const edit of edits) applyEdit(query, edit);
    if (!invalidated && !query.state.fetchMeta?.fetchMore) outdated.delete(query);
    if (outdated.has(query)) queueMicrotask(() => fetchIfShown(query));
  }

  function evictOldest() {
    const idle = find((one) => one.getObserversCount() === 0 && one.state.fetchStatus === 'idle');
    idle.sort((a, b) => storage.updatedAt(b) - storage.updatedAt(a));
    for (const query of idle.slice(IDLE_QUERIES)) client.getQueryCache().remove(query);
  }

  function handle(event: QueryCacheNotifyEvent) {
    const query = event.query as Query;
    if (event.type === 'removed') storage.remove(query);
    if (event.type === 'observerRemoved' && !query.getObserversCount() && identityOf(query).paged)
      applyEdit(query, ({ pages }: Pages<unknown>) => asList(pages.slice(0, STORED_PAGES)));
    if (event.type !== 'updated') return;

    const { action } = event;
    if (action.type === 'fetch') overtaken.set(query, { edits: [], invalidated: false });
    if (action.type === 'error') failed(query, action.error);
    if (action.type === 'success' && !action.manual) answered(query);
    if (action.type === 'success' || action.type === 'setState') storage.save(query);
    if (action.type === 'success') evictOldest();
  }

  const subscriptions = [
    client.getQueryCache().subscribe(handle),
    socket.state.subscribe(() => [...retries.keys()].forEach(retry)),
  ];

  async function load(matches: Matcher): Promise<Query[]> {
    await Promise.all(find(matches).map((query) => storage.load(query)));
    return find(matches);
  }

  return {
    client,
    find,
    /** The queries that match, with whatever storage holds of them read in. */
    load,
    position: storage.position,
    savePosition: storage.savePosition,
    isOutdated: (query: Query) => outdated.has(query),
    async edit<Data>(matches: Matcher, edit: Edit<Data>) {
      for (const query of await load(matches)) {
        overtaken.get(query)?.edits.push(edit);
        applyEdit(query, edit);
      }
    },
    /** Those on screen are fetched again now, and the others when they are next opened. */
    invalidate(matches: Matcher) {
      const queries = find(matches);
      for (const query of queries) {
        const fetching = overtaken.get(query);
        if (fetching) fetching.invalidated = true;
        outdated.add(query);
        fetchIfShown(query);
      }
      if (queries.length > 0) storage.saveIndex();
    },
    /** Resolves when the invalidated queries on screen have been answered, or have failed. */
    async settled() {
      const isRefreshing: Matcher = (one) => outdated.has(one) && one.state.fetchStatus !== 'idle';
      // A request that was under way is followed by one that began after the invalidation.
      for (let round = 0; round < 2; round++)
        await Promise.allSettled(find(isRefreshing).map((one) => one.fetch()));
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const query of [...retries.keys()]) endRetries(query);
      client.clear();
    },
  };
}
