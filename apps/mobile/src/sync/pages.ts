import { fromCursor, inChunks, limits, toCursor, type Page, type SortKey } from '@pgc/shared';
import type { InfiniteData } from '@tanstack/react-query';

/** The part of a list that has been loaded, always from its start. */
export type Pages<Item> = InfiniteData<Page<Item>>;

/** The server's order for a list. */
export interface Order<Item> {
  keyOf: (item: Item) => SortKey;
  descending: boolean;
}

export const itemsOf = <Item>(list: Pages<Item> | undefined) =>
  list?.pages.flatMap(({ items }) => items) ?? [];

export const asList = <Item>(pages: Page<Item>[]): Pages<Item> => ({
  pages,
  pageParams: pages.map((_, index) => pages[index - 1]?.next_cursor ?? null),
});

export const withoutItems = <Item>({ pages }: Pages<Item>, isGone: (item: Item) => boolean) =>
  asList(pages.map((page) => ({ ...page, items: page.items.filter((item) => !isGone(item)) })));

/** Also takes the parts of a cursor, in which numbers are text. */
function compareKeys(key: SortKey, other: SortKey): number {
  for (const [index, part] of key.entries()) {
    const otherPart = typeof part === 'number' ? Number(other[index]) : String(other[index]);
    if (part !== otherPart) return part < otherPart ? -1 : 1;
  }
  return 0;
}

/**
 * Takes out the items with these ids, and puts `added` in their places. One that sorts beyond the
 * loaded part is left for the page that will bring it.
 */
export function withReplaced<Item extends { id: string }>(
  list: Pages<Item>,
  { keyOf, descending }: Order<Item>,
  ids: ReadonlySet<string>,
  added: Item[],
): Pages<Item> {
  const compare = (item: Item, key: SortKey) =>
    compareKeys(keyOf(item), key) * (descending ? -1 : 1);
  const end = list.pages.at(-1)?.next_cursor ?? null;
  const items = itemsOf(list).filter(({ id }) => !ids.has(id));
  for (const item of added) {
    if (end !== null && compare(item, fromCursor(end)) > 0) continue;
    const key = keyOf(item);
    const next = items.findIndex((other) => compare(other, key) > 0);
    items.splice(next === -1 ? items.length : next, 0, item);
  }
  const chunks = items.length > 0 ? inChunks(items, limits.pageSize) : [[]];
  return asList(
    chunks.map((chunk) => {
      const last = chunk !== chunks.at(-1) && chunk.at(-1);
      return { items: chunk, next_cursor: last ? toCursor(keyOf(last)) : end };
    }),
  );
}
