import type { Conversation, Message } from '@pgc/shared';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { bubblesBelow } from '../outbox/queue';
import { latestFirst } from '../sync/summary';
import { statusOf, type Paged } from './endpoints';
import { useEntries } from './outbox';
import { useAccount } from './providers';

const NO_MESSAGES: Message[] = [];

export function useChatListStatus() {
  return useStore(useAccount().chats.list, ({ loaded, error }) => statusOf(loaded, error));
}

export function useConversations(kind: Conversation['kind']): Paged<Conversation> {
  const { chats } = useAccount();
  const { byId, loaded, error } = useStore(chats.list);
  const items = useMemo(
    () =>
      Object.values(byId)
        .filter((chat) => chat.kind === kind)
        .sort(latestFirst),
    [byId, kind],
  );
  return {
    items,
    status: statusOf(loaded, error),
    error,
    retry: () => void chats.refresh(),
    hasMore: false,
    loadMore: () => undefined,
    loadingMore: false,
  };
}

export function useConversation(id: string): Conversation | undefined {
  return useStore(useAccount().chats.list, ({ byId }) => byId[id]);
}

export function useGroupConversation(groupId: string): Conversation | undefined {
  return useStore(useAccount().chats.list, ({ byId }) =>
    Object.values(byId).find((chat) => chat.group?.id === groupId),
  );
}

export function useTimeline(conversationId: string, aroundSeq?: number) {
  const { chats, userId } = useAccount();
  const chat = chats.chat(conversationId);
  const { latest, browsed, loading, error } = useStore(chat.history);
  const entries = useEntries(conversationId);
  const [arriving, setArriving] = useState(aroundSeq !== undefined);

  useEffect(() => chat.open(), [chat]);
  useEffect(() => {
    // When the message cannot be fetched, the chat opens at its end instead.
    const arrived = () => setArriving(false);
    Promise.resolve(aroundSeq === undefined || chat.jumpTo(aroundSeq)).then(arrived, arrived);
  }, [chat, aroundSeq]);

  const actions = useMemo(
    () => ({
      loadOlder: () => void chat.load('older'),
      loadNewer: () => void chat.load('newer'),
      retry: () => void (chat.history.getState().latest ? chat.loadAgain() : chat.reload()),
      jumpTo: chat.jumpTo,
      jumpToLatest: chat.jumpToLatest,
    }),
    [chat],
  );
  const window = arriving ? null : (browsed ?? latest);
  const unsent = useMemo(() => bubblesBelow(window, entries, userId), [window, entries, userId]);

  return {
    ...actions,
    messages: window?.messages ?? NO_MESSAGES,
    unsent,
    status: statusOf(window !== null, error),
    error,
    hasOlder: window?.hasOlder ?? false,
    hasNewer: window?.hasNewer ?? false,
    loading,
  };
}
