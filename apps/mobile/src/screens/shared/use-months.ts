import { isSameMonth } from 'date-fns';
import { useState } from 'react';
import { useLoadWhile } from '../../components/use-load-while';
import type { Paged } from '../../store';
import { statusOf } from '../../store/endpoints';
import type { ListedFile } from '../selection/use-selection';

function toMonths(newestFirst: ListedFile[]) {
  const months: { instant: string; items: ListedFile[] }[] = [];
  for (const item of newestFirst) {
    const [month, instant] = [months.at(-1), item.file.sentAt];
    if (month && isSameMonth(month.instant, instant)) month.items.unshift(item);
    else months.push({ instant, items: [item] });
  }
  return months;
}

/**
 * Rearranges a list that comes newest first: the latest month on top, each in the order sent. A
 * month is held back until all of it has loaded, since its next page would move every tile.
 */
export function useMonths(list: Paged<ListedFile>) {
  const [wanted, setWanted] = useState(1);
  const months = toMonths(list.items).slice(0, list.hasMore ? -1 : undefined);
  const items = months.flatMap((month) => month.items);
  const isShort = list.hasMore && items.length < wanted;
  useLoadWhile(isShort, list);
  return {
    ...list,
    months,
    items,
    status: list.hasMore ? statusOf(items.length > 0, list.error) : list.status,
    loadingMore: isShort && items.length > 0,
    loadMore: () => setWanted(items.length + 1),
  };
}
