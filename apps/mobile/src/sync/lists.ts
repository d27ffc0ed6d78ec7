import {
  changeLimits,
  endpoints,
  inChunks,
  type Activity,
  type Endpoint,
  type ItemChange,
  type Post,
  type Topic,
} from '@pgc/shared';
import type { Query } from '@tanstack/react-query';
import { createChangeFeed } from './change-feed';
import type { Change } from './changes';
import type { SyncContext } from './context';
import { createEmitter } from './emitter';
import { mayShow, showsItems, withChanges } from './item-views';
import { itemsOf, withoutItems, type Pages } from './pages';
import { createQueryCache } from './query-cache';
import { identityOf, isFor, subjectOf } from './query-options';
import { followMessage } from './shared-lists';

/** What items leave on the device outside the cache: files and notifications. */
export interface Traces {
  /** The ids of the items that have left any. */
  itemIds(): Promise<string[]>;
  erase(itemIds: string[]): Promise<unknown>;
}

const topicsByPath = new Map(
  Object.values<Endpoint>(endpoints).flatMap(({ path, topics }) =>
    topics ? [[path, topics] as const] : [],
  ),
);

/** Events alone keep these true. A plan, though, moves to the past ones with no event. */
const staysFresh = (query: Query) =>
  (showsItems(query) && !isFor(query, endpoints.listPlans)) ||
  isFor(query, endpoints.getMe, endpoints.lookUpPeople);
const isUnwatchedActivity = (query: Query) =>
  isFor(query, endpoints.listActivity) && !query.isActive();
const textOf = (query: Query) => JSON.stringify([query.queryKey, query.state.data]);
const hasExpired = ({ expires_at }: Post) =>
  expires_at !== null && Date.parse(expires_at) < Date.now();

export type Lists = ReturnType<typeof createLists>;

/** The device's copy of everything but chats. */
export function createLists(context: SyncContext, traces: Traces) {
  const events = {
    itemsChanged: createEmitter<ItemChange[]>(),
    topicsChanged: createEmitter<{ topics: readonly Topic[]; groupId?: string }>(),
    /** Nobody can say what has changed, so everything is being checked. */
    changesMissed: createEmitter(),
  };
  const queries = createQueryCache(context, staysFresh);
  let lastApplied: Promise<unknown> = Promise.resolve();

  function refreshTopics(topics: readonly Topic[], groupId?: string) {
    queries.invalidate((query) => {
      const { path } = identityOf(query);
      if (groupId && path.startsWith('/groups/:id') && subjectOf(query) !== groupId) return false;
      return topicsByPath.get(path)?.some((topic) => topics.includes(topic)) ?? false;
    });
  }

  async function applyItems(changes: ItemChange[]) {
    await queries.edit(
      (query) => changes.some((change) => mayShow(query, change)),
      (data, query) => withChanges(query, data, changes),
    );
    // A person's event leaves out the bio, which fewer people may see.
    queries.invalidate(
      (query) =>
        isFor(query, endpoints.getProfile) && changes.some(({ id }) => id === subjectOf(query)),
    );
    const gone = changes.filter(({ value }) => !value);
    const repliedTo = gone.flatMap(({ kind, parent_id }) => (kind === 'reply' && parent_id) || []);
    if (gone.length > 0)
      await forget(
        gone.map(({ id }) => id),
        repliedTo,
      );
    await events.itemsChanged.emit(changes);
  }

  /** An Activity entry does not say which reply it quotes, only under which post. */
  async function forget(ids: string[], repliedTo: string[] = []) {
    const mayQuote = ({ kind, target }: Activity) =>
      'id' in target &&
      (ids.includes(target.id) || (kind === 'post_reply' && repliedTo.includes(target.id)));
    // Nothing refetches a list that is not on screen, so it would keep the deleted text.
    await queries.edit(isUnwatchedActivity, (list: Pages<Activity>) =>
      withoutItems(list, mayQuote),
    );
    refreshTopics(['activity']);
    await traces.erase(ids);
  }

  async function checkEverything() {
    const held = new Set(await traces.itemIds());
    for (const query of await queries.load(showsItems)) {
      const { data } = query.state;
      if (data === undefined) continue;
      if (!identityOf(query).paged) held.add(subjectOf(query));
      else for (const { id } of itemsOf(data as Pages<{ id: string }>)) held.add(id);
    }
    const gone = new Set<string>();
    for (const ids of inChunks([...held], changeLimits.idsPerCheck)) {
      const answer = await context.api.call(endpoints.findGoneItems, { body: { ids } });
      for (const id of answer.ids) gone.add(id);
    }
    // What is not on screen is fetched again only when opened, and must not keep what was deleted.
    await queries.edit(showsItems, (data, query) => {
      if (gone.has(subjectOf(query))) return undefined;
      if (!identityOf(query).paged) return data;
      return withoutItems(data as Pages<{ id: string }>, ({ id }) => gone.has(id));
    });
    if (gone.size > 0) await forget([...gone]);
    drop(await queries.load(isUnwatchedActivity));
    queries.invalidate((query) => identityOf(query).method === 'GET' || staysFresh(query));
    await events.changesMissed.emit();
  }

  const drop = (dropped: Query[]) =>
    void queries.client.resetQueries({ predicate: (query) => dropped.includes(query) });

  const feed = createChangeFeed(context, {
    position: queries.position,
    savePosition: queries.savePosition,
    holds: ({ ids, ...place }) =>
      queries.find((query) => ids.some((id) => mayShow(query, { ...place, id }))).length > 0,
    async applyItems(changes) {
      if (changes.length === 0) return;
      // Reading stored pages takes time, in which a later change must not get ahead.
      const applied = lastApplied.then(() => applyItems(changes));
      lastApplied = applied.catch(() => undefined);
      await applied;
    },
    invalidate(topics, groupId) {
      refreshTopics(topics, groupId);
      void events.topicsChanged.emit({ topics, groupId });
    },
    checkEverything,
  });

  return {
    queries,
    events,
    /** For reads. One that hangs on a lost network is made again on the next. */
    api: context.api,
    refreshTopics,
    receive: feed.receive,
    messageChanged: (change: Change) => followMessage(queries, change),
    /** Resolves when the screens show what was committed before the call, or the try has failed. */
    async catchUp() {
      await feed.catchUp();
      await queries.settled();
    },
    /** Checks everything that the device holds, trusting nothing. */
    async refreshAll() {
      await feed.startOver();
      await queries.settled();
    },
    /** Drops every answer that names one of the ids, and what hangs on those answers. */
    async purge(ids: string[]) {
      const all = await queries.load(() => true);
      const lost = all.filter((query) => ids.some((id) => textOf(query).includes(id)));
      // Replies and album photos name only their post or album, never its group.
      const children = all.filter((one) =>
        isFor(one, endpoints.listReplies, endpoints.listAlbumPhotos),
      );
      const kept = all.filter((one) => !lost.includes(one) && !children.includes(one));
      const parents = kept.map(textOf).join();
      drop([...lost, ...children.filter((child) => !parents.includes(subjectOf(child)))]);
    },
    async dropExpiredStories() {
      const expired: string[] = [];
      const goes = (post: Post) => hasExpired(post) && expired.push(post.id) > 0;
      await queries.edit(
        (query) => isFor(query, endpoints.listStories, endpoints.getPost),
        (data: Post | Pages<Post>) => {
          if ('pages' in data) return withoutItems(data, goes);
          return goes(data) ? undefined : data;
        },
      );
      if (expired.length > 0) await forget(expired);
    },
    stop() {
      feed.stop();
      queries.stop();
    },
  };
}
