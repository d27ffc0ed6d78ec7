import { SECOND } from '@pgc/shared';
import { useEffect, useEffectEvent } from 'react';
import type { Paged } from '../store';

const RETRY_MS = 2 * SECOND;

/** Loads page after page of a list while more is `wanted`, also across failures. */
export function useLoadWhile(wanted: boolean, list: Paged<unknown>) {
  const isDue = wanted && list.hasMore && !list.loadingMore;
  const hasFailed = list.error !== null;
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => {
    if (!isDue) return;
    if (!hasFailed) loadMore();
    const timer = setInterval(() => loadMore(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isDue, hasFailed, list.items.length]);
}
