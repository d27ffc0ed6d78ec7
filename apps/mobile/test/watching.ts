import { endpoints } from '@pgc/shared';
import { InfiniteQueryObserver, notifyManager, QueryObserver } from '@tanstack/react-query';
import { expect } from 'vitest';
import { itemsOf } from '../src/sync/pages';
import { endpointQuery, pagedQuery } from '../src/sync/query-options';

const settled = (observer) =>
  expect.poll(() => observer.getCurrentResult().isFetching, { interval: 5 }).toBe(false);

/** Watches a list as a screen does. Resolves once the first try to load it has ended. */
export async function watchList({ account }, name: string, input?) {
  const options = pagedQuery(account.lists.api, endpoints[name], input);
  const observer = new InfiniteQueryObserver(account.queryClient, options);
  const close = observer.subscribe(() => {});
  await settled(observer);
  const result = () => observer.getCurrentResult();
  return {
    close,
    result,
    items: () => itemsOf(result().data),
    loadMore: () => observer.fetchNextPage({ cancelRefetch: false }),
  };
}

export async function watchItem({ account }, name: string, { id }) {
  const options = endpointQuery(account.lists.api, endpoints[name], { params: { id } });
  const observer = new QueryObserver(account.queryClient, options);
  let drawn;
  const close = observer.subscribe(notifyManager.batchCalls(({ data }) => (drawn = data)));
  await settled(observer);
  return { close, result: () => observer.getCurrentResult(), drawn: () => drawn };
}
