import { endpoints, type Endpoint, type ItemChange, type ItemValue } from '@pgc/shared';
import type { Query } from '@tanstack/react-query';
import { withReplaced, type Order, type Pages } from './pages';
import { identityOf, isFor, subjectOf } from './query-options';

interface ListView<Item> extends Order<Item> {
  includes?: (item: Item) => boolean;
}

/** Where one kind of item is shown. */
interface Views<Item> {
  detail?: Endpoint;
  /** The lists of its parent. */
  lists: Endpoint[];
  listView: (query: Query) => ListView<Item>;
  /** The list that goes when the item does. */
  children?: Endpoint;
}

type WholeKind = Exclude<ItemChange['kind'], 'post_counts' | 'person'>;
type Identified = { id: string };

const byCreation = ({ created_at, id }: Identified & { created_at: string }) => [
  Date.parse(created_at),
  id,
];

const views: { [Kind in WholeKind]: Views<ItemValue<Kind>> } = {
  post: {
    detail: endpoints.getPost,
    lists: [endpoints.listPosts, endpoints.listStories],
    listView: (query) => ({
      keyOf: byCreation,
      descending: true,
      includes: ({ kind }) => (kind === 'story') === isFor(query, endpoints.listStories),
    }),
    children: endpoints.listReplies,
  },
  reply: {
    lists: [endpoints.listReplies],
    listView: () => ({ keyOf: byCreation, descending: false }),
  },
  plan: {
    detail: endpoints.getPlan,
    lists: [endpoints.listPlans],
    listView(query) {
      const past = identityOf(query).query?.when === 'past';
      return {
        keyOf: ({ starts_at, id }) => [Date.parse(starts_at), id],
        descending: past,
        includes: ({ ended }) => ended === past,
      };
    },
  },
  poll: {
    detail: endpoints.getPoll,
    lists: [endpoints.listPolls],
    listView: () => ({ keyOf: byCreation, descending: true }),
  },
  album: {
    detail: endpoints.getAlbum,
    lists: [endpoints.listAlbums],
    listView: () => ({ keyOf: byCreation, descending: true }),
    children: endpoints.listAlbumPhotos,
  },
  album_photo: {
    lists: [endpoints.listAlbumPhotos],
    listView: (query) => ({
      keyOf: ({ position }) => [position],
      descending: identityOf(query).query?.order !== 'oldest',
    }),
  },
};

const viewsOf = (kind: string) =>
  views[(kind === 'post_counts' ? 'post' : kind) as WholeKind] as Views<Identified> | undefined;

export const showsItems = (query: Query) =>
  Object.values(views).some(({ detail, lists }) => isFor(query, detail, ...lists));

/** Whether a change to an item can alter a query's answer. A person may be named in any. */
export function mayShow(
  query: Query,
  { kind, id, parent_id }: { kind: string; id: string; parent_id: string | null },
): boolean {
  const shown = viewsOf(kind);
  if (!shown) return kind === 'person';
  if (subjectOf(query) === id) return isFor(query, shown.detail, shown.children);
  return subjectOf(query) === parent_id && isFor(query, ...shown.lists);
}

/** Overwrites the fields of every object with a patch's id, however deep it lies. */
function patched(data: unknown, patches: ReadonlyMap<unknown, Record<string, unknown>>): unknown {
  if (Array.isArray(data)) return data.map((one) => patched(one, patches));
  if (typeof data !== 'object' || data === null) return data;
  const patch = patches.get((data as Partial<Identified>).id) ?? {};
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      field in patch ? patch[field] : patched(value, patches),
    ]),
  );
}

const isPatch = ({ kind }: ItemChange) => kind === 'post_counts' || kind === 'person';

function withWholeItems(query: Query, data: unknown, changes: ItemChange[]): unknown {
  const [first] = changes;
  const shown = first && viewsOf(first.kind);
  if (!shown) return data;
  const own = changes.find(({ id }) => id === subjectOf(query));
  if (own && !identityOf(query).paged) return own.value ?? undefined;
  if (own) {
    const others = changes.filter((change) => change !== own);
    return own.value ? withWholeItems(query, data, others) : undefined;
  }
  const view = shown.listView(query);
  const added = changes.flatMap(({ value }) =>
    value && (view.includes?.(value) ?? true) ? value : [],
  );
  return withReplaced(data as Pages<Identified>, view, new Set(changes.map(({ id }) => id)), added);
}

/** A query's answer after these changes, of which the later win. Undefined once its subject is gone. */
export function withChanges(query: Query, data: unknown, changes: ItemChange[]): unknown {
  const whole = new Map<string, ItemChange>();
  const patches = new Map<unknown, Record<string, unknown>>();
  for (const change of changes.filter((one) => mayShow(query, one))) {
    if (isPatch(change)) {
      patches.set(change.id, { ...patches.get(change.id), ...change.value });
    } else {
      whole.set(change.id, change);
      patches.delete(change.id);
    }
  }
  const replaced = withWholeItems(query, data, [...whole.values()]);
  return patches.size > 0 ? patched(replaced, patches) : replaced;
}
