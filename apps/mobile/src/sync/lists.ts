import { endpoints, type Endpoint, type Page, type Post, type Topic } from '@pgc/shared';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { SyncContext } from './context';
import { identityOf } from './query-options';
import { persistQueries } from './query-persistence';
import { createSyncTask } from './sync-task';

type Matcher = (query: Query) => boolean;

const topicsByPath = new Map(
  Object.values<Endpoint>(endpoints).flatMap(({ path, topics }) =>
    topics ? [[path, topics] as const] : [],
  ),
);

const subjectOf = (query: Query) => identityOf(query).params?.id ?? '';
const textOf = (query: Query) => JSON.stringify([query.queryKey, query.state.data]);
const isFor = (query: Query, ...candidates: Endpoint[]) =>
  candidates.some(({ path }) => path === identityOf(query).path);
const hasExpired = ({ expires_at }: Post) =>
  expires_at !== null && Date.parse(expires_at) < Date.now();

export type Lists = ReturnType<typeof createLists>;

/** Everything read from the server other than chats: when it is outdated, and when it must go. */
export function createLists(context: SyncContext) {
  const client = new QueryClient({
    defaultOptions: {
      // The socket decides what "online" means, and each new connection refreshes every list.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const stopPersisting = persistQueries(client, context.cache);
  const all = () => client.getQueryCache().getAll();
  const changedChats = new Set<string>();
  const chatsWithDeletions = new Set<string>();

  async function refresh(predicate?: Matcher) {
    // A first fetch that is under way may have been answered before the change.
    await client.cancelQueries({ predicate });
    await client.invalidateQueries({ predicate });
  }

  function drop(queries: Query[]) {
    void client.resetQueries({ predicate: (query) => queries.includes(query) });
  }

  const afterMessages = createSyncTask(context, async () => {
    const changed = new Set(changedChats);
    const deletedIn = [...chatsWithDeletions];
    changedChats.clear();
    chatsWithDeletions.clear();
    // Nothing refetches a list that is not on screen, so it would keep the deleted text.
    const { listActivity, listSharedFiles, listSharedLinks } = endpoints;
    const quoting = all().filter((query) =>
      isFor(query, listActivity, listSharedFiles, listSharedLinks),
    );
    drop(
      quoting.filter((one) => !one.isActive() && deletedIn.some((id) => textOf(one).includes(id))),
    );
    await refresh((query) => changed.has(subjectOf(query)));
  });

  return {
    client,
    refreshAll: () => refresh((query) => identityOf(query).method === 'GET'),
    refreshTopics(topics: readonly Topic[], groupId?: string) {
      void refresh((query) => {
        const { path } = identityOf(query);
        if (groupId && path.startsWith('/groups/:id') && subjectOf(query) !== groupId) return false;
        return topicsByPath.get(path)?.some((topic) => topics.includes(topic)) ?? false;
      });
    },
    sharedItemsChanged(conversationId: string, byDeletion: boolean) {
      changedChats.add(conversationId);
      if (byDeletion) chatsWithDeletions.add(conversationId);
      if (byDeletion) void afterMessages.run();
      else afterMessages.runSoon();
    },
    /** Drops every answer that names one of the ids, and what hangs on those answers. */
    purge(ids: string[]) {
      drop(all().filter((query) => ids.some((id) => textOf(query).includes(id))));
      // Replies and album photos name only their post or album, never its group.
      const isChild: Matcher = (one) =>
        isFor(one, endpoints.listReplies, endpoints.listAlbumPhotos);
      const parents = JSON.stringify(all().map((one) => !isChild(one) && one.state.data));
      drop(all().filter((query) => isChild(query) && !parents.includes(subjectOf(query))));
    },
    /** Returns the stories that were dropped. */
    dropExpiredStories(): Post[] {
      return all().flatMap((query) => {
        const { data } = query.state;
        if (data && isFor(query, endpoints.getPost) && hasExpired(data as Post)) {
          drop([query]);
          return [data as Post];
        }
        if (!data || !isFor(query, endpoints.listStories)) return [];
        const { paged } = identityOf(query);
        const before = paged ? (data as InfiniteData<Page<Post>>).pages : [data as Page<Post>];
        const expired = before.flatMap((page) => page.items.filter(hasExpired));
        const pages = before.map((page) => ({
          ...page,
          items: page.items.filter((story) => !expired.includes(story)),
        }));
        if (expired.length > 0) query.setState({ data: paged ? { ...data, pages } : pages[0] });
        return expired;
      });
    },
    stop() {
      stopPersisting();
      client.clear();
    },
  };
}
