import { endpoints, type Page } from '@pgc/shared';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Cache } from '../storage/cache';
import { asList, type Pages } from './pages';
import { identityOf, isFor } from './query-options';

export const STORED_PAGES = 4;

/** How far the device has followed the server's change log. */
export interface LogPosition {
  /** The cache reflects every change up to this stamp. */
  stamp: number;
  /** The newest stamp that it may reflect. */
  seen: number;
  activityId: string | null;
}

interface IndexEntry {
  queryKey: QueryKey;
  pageCount: number;
  updatedAt: number;
  writer: number;
}

interface StoredIndex {
  position?: LogPosition;
  entries: (IndexEntry & { outdated: boolean })[];
}

interface StoredPage {
  writer: number;
  data: unknown;
}

function pagesToStore(query: Query): unknown[] {
  const { method, paged, query: parameters } = identityOf(query);
  const { data } = query.state;
  // Searches and previews would crowd out the lists that are worth reading offline.
  const isWorthIt = (method === 'GET' && !parameters?.q) || isFor(query, endpoints.lookUpPeople);
  if (data === undefined || !isWorthIt) return [];
  return paged ? (data as Pages<unknown>).pages.slice(0, STORED_PAGES) : [data];
}

const pageIds = ({ queryHash }: Query, count: number) =>
  Array.from({ length: count }, (_, page) => `${queryHash}/${page}`);

/**
 * Mirrors the query cache in storage: an index that is read at launch, and a key for each page. Every
 * stored query is in the cache from the start, but has no data until `load` reads it.
 */
export function persistQueries(client: QueryClient, cache: Cache, outdated: WeakSet<Query>) {
  // Browser tabs share the storage, and a page that another tab wrote may be behind this one's index.
  const writer = Math.random();
  const stored = cache.restore<StoredIndex>('query').get('index');
  const entries = new Map<Query, IndexEntry>();
  const unread = new Map<Query, Promise<void> | undefined>();
  let position = stored?.position;

  for (const entry of stored?.entries ?? []) {
    const query = client.getQueryCache().build<unknown>(client, { queryKey: entry.queryKey });
    entries.set(query, entry);
    unread.set(query, undefined);
    if (entry.outdated) outdated.add(query);
  }
  const listed = new Set([...entries].flatMap(([query, one]) => pageIds(query, one.pageCount)));
  for (const id of cache.ids('query-page')) if (!listed.has(id)) cache.remove('query-page', id);

  function saveIndex() {
    cache.save('query', 'index', (): StoredIndex => ({
      position,
      entries: [...entries].map(([query, entry]) => ({ ...entry, outdated: outdated.has(query) })),
    }));
  }

  function store(query: Query, pages: unknown[]) {
    const before = entries.get(query);
    if (!before && pages.length === 0) return;
    unread.delete(query);
    entries.delete(query);
    for (const id of pageIds(query, before?.pageCount ?? 0)) cache.remove('query-page', id);
    pageIds(query, pages.length).forEach((id, index) =>
      cache.save('query-page', id, (): StoredPage => ({ writer, data: pages[index] })),
    );
    const { queryKey, state } = query;
    const entry = { queryKey, pageCount: pages.length, updatedAt: state.dataUpdatedAt, writer };
    if (pages.length > 0) entries.set(query, entry);
    saveIndex();
  }

  async function read(query: Query, entry: IndexEntry) {
    const found = await cache.read<StoredPage>('query-page', pageIds(query, entry.pageCount));
    if (!unread.has(query)) return;
    if (found.size < entry.pageCount) return store(query, []);
    if ([...found.values()].some((page) => page.writer !== entry.writer)) outdated.add(query);
    const pages = [...found.values()].map(({ data }) => data);
    const data = identityOf(query).paged ? asList(pages as Page<unknown>[]) : pages[0];
    query.setState({ data, dataUpdatedAt: entry.updatedAt, status: 'success' });
    unread.delete(query);
  }

  return {
    saveIndex,
    position: () => position,
    savePosition: (reached: LogPosition) => {
      position = reached;
      saveIndex();
    },
    isUnread: (query: Query) => unread.has(query),
    /** When a query was last brought up to date; 0 for one that is not stored. */
    updatedAt: (query: Query) => entries.get(query)?.updatedAt ?? 0,
    async load(query: Query): Promise<void> {
      const entry = entries.get(query);
      if (!entry || !unread.has(query)) return;
      const reading = unread.get(query) ?? read(query, entry);
      unread.set(query, reading);
      await reading;
    },
    save(query: Query) {
      if (!unread.has(query)) store(query, pagesToStore(query));
    },
    remove: (query: Query) => store(query, []),
  };
}
