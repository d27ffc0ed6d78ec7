import { endpoints, SECOND, type SearchHit } from '@pgc/shared';
import { keepPreviousData, useInfiniteQuery, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { searchDevice, type Hit } from '../client/search-device';
import type { Change } from '../sync/changes';
import { withoutItems, type Pages } from '../sync/pages';
import { isFor, isIndexing, pagedQuery } from '../sync/query-options';
import { usePaged, type Paged } from './endpoints';
import { useAccount } from './providers';
import { useConnection, useMe } from './session';

/** On a weak link, the device's own hits stand in after this long. */
const SLOW_ANSWER_MS = 2 * SECOND;

const isSearch = (query: Query) => isFor(query, endpoints.search);
const isRevision = ({ body, seq = 0, stamp }: Change) => body !== undefined && stamp > seq;

function useServerSearch(q: string | undefined, conversationId: string | undefined) {
  const { lists, chats } = useAccount();
  const input = { query: { q: q ?? '', conversation_id: conversationId } };
  const { offline } = useConnection();
  const query = useInfiniteQuery({
    ...pagedQuery(lists.api, endpoints.search, input),
    enabled: q !== undefined && !offline,
    // Only hits on screen follow edits and deletions, so no others are kept.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  useEffect(
    () =>
      chats.events.messageChanged.subscribe(async (change) => {
        if (!isRevision(change)) return;
        await lists.queries.edit(isSearch, (list: Pages<SearchHit>) =>
          withoutItems(
            list,
            ({ message }) => message.id === change.id && message.stamp < change.stamp,
          ),
        );
        if (!change.deleted) lists.queries.invalidate(isSearch);
      }),
    [chats, lists],
  );

  return {
    list: usePaged(query),
    hasAnswered: query.data !== undefined && !query.isPlaceholderData,
    indexing: isIndexing(query.data),
  };
}

function useDeviceSearch(
  q: string | undefined,
  conversationId: string | undefined,
  delayMs: number,
) {
  const account = useAccount();
  const [found, setFound] = useState<Hit[]>();
  useEffect(() => {
    if (q === undefined) return;
    const stopping = new AbortController();
    const { signal } = stopping;
    const search = () =>
      searchDevice(account, { q, conversationId, signal }).then((hits) => {
        if (!signal.aborted) setFound(hits);
      }, console.warn);
    const timer = setTimeout(() => void search(), delayMs);
    const { messageChanged } = account.chats.events;
    const unsubscribe = messageChanged.subscribe((change) => isRevision(change) && search());
    return () => {
      stopping.abort();
      clearTimeout(timer);
      unsubscribe();
      setFound(undefined);
    };
  }, [account, q, conversationId, delayMs]);
  return found;
}

export interface MessageSearch extends Paged<Hit> {
  /** Why there may be more to find than is shown. */
  limitedBy: 'offline' | 'no-answer' | 'indexing' | null;
}

/** The server's hits or, for as long as it gives none, those on the device. */
export function useMessageSearch(q: string | undefined, conversationId?: string): MessageSearch {
  const { offline } = useConnection();
  const blockedIds = useMe().blocked_user_ids;
  const chatsById = useStore(useAccount().chats.list, ({ byId }) => byId);
  const { list, hasAnswered, indexing } = useServerSearch(q, conversationId);
  const delayMs = offline || list.error ? 0 : SLOW_ANSWER_MS;
  const held = useDeviceSearch(hasAnswered ? undefined : q, conversationId, delayMs);
  const mayShow = (hit: Hit) =>
    chatsById[hit.conversation_id] && !blockedIds.includes(hit.sender_id);

  const whole = { ...list, status: 'ready', hasMore: false, loadMore() {} } as const;
  if (q === undefined) return { ...whole, items: [], limitedBy: offline ? 'offline' : null };
  if (!hasAnswered && (offline || held)) {
    return {
      ...whole,
      status: held ? 'ready' : 'loading',
      error: null,
      items: held?.filter(mayShow) ?? [],
      limitedBy: offline ? 'offline' : 'no-answer',
    };
  }
  return {
    ...list,
    // The hits of the last search stay until the next come, but not its lack of any.
    status: hasAnswered ? list.status : 'loading',
    items: list.items.map(({ message, snippets }) => ({ ...message, snippets })).filter(mayShow),
    limitedBy: indexing ? 'indexing' : null,
  };
}
