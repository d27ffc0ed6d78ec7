import type { Conversation, Message } from '@pgc/shared';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bubblesBelow } from '../outbox/queue';
import { latestFirst } from '../sync/chats';
import { statusOf, type Paged } from './endpoints';
import { useJobs } from './outbox';
import { useAccount } from './providers';
import { useMe } from './session';

const NO_MESSAGES: Message[] = [];

export function useConversations(kind?: Conversation['kind']): Paged<Conversation> {
  const { chats } = useAccount();
  const { byId, loaded, error } = useStore(chats.list);
  const items = useMemo(
    () =>
      Object.values(byId)
        .filter((chat) => !kind || chat.kind === kind)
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

/** One fact about a chat. The whole of it changes with every message. */
export function useConversation<Fact>(id: string, pick: (chat: Conversation) => Fact) {
  return useStore(useAccount().chats.list, ({ byId }) => byId[id] && pick(byId[id]));
}

const isWritable = ({ peer, peer_erased: erased }: Conversation, blockedIds: string[]) =>
  !erased && !(peer && blockedIds.includes(peer.id));

export function useCanWriteIn(id: string): boolean {
  const blockedIds = useMe().blocked_user_ids;
  return useConversation(id, (chat) => isWritable(chat, blockedIds)) ?? false;
}

/** The groups and threads that can be written in, the most recent first. */
export function useWritableChats(): Paged<Conversation> {
  const chats = useConversations();
  const blockedIds = useMe().blocked_user_ids;
  return { ...chats, items: chats.items.filter((chat) => isWritable(chat, blockedIds)) };
}

export function useGroupConversation(groupId: string) {
  return useStore(
    useAccount().chats.list,
    useShallow(({ byId }) => {
      const chat = Object.values(byId).find(({ group }) => group?.id === groupId);
      return chat && { id: chat.id, group: chat.group };
    }),
  );
}

/** Whether the account may delete what others put in the group. */
export function useCanModerate(groupId = ''): boolean {
  return (useGroupConversation(groupId)?.group?.role ?? 'member') !== 'member';
}

export type Timeline = ReturnType<typeof useTimeline>;

export function useTimeline(conversationId: string) {
  const { chats, userId } = useAccount();
  const chat = chats.chat(conversationId);
  const { latest, browsed, error, ...progress } = useStore(chat.history);
  const jobs = useJobs('message', conversationId);

  // Before the list's own effects, which may ask for a page.
  useLayoutEffect(() => chat.open(), [chat]);

  const window = browsed ?? latest;
  const unsent = useMemo(() => bubblesBelow(window, jobs, userId), [window, jobs, userId]);

  return {
    ...progress,
    chat,
    latest: latest?.messages,
    messages: window?.messages ?? NO_MESSAGES,
    unsent,
    status: statusOf(window !== null, error),
    error,
    hasOlder: window?.hasOlder ?? false,
    hasNewer: window?.hasNewer ?? false,
    /** Its messages are being read from storage, which is too quick for a spinner. */
    isRestoring: !window && chat.cachedStamp() > 0,
    loadOlder: () => void chat.load('older'),
    loadNewer: () => void chat.load('newer'),
    retry: () => void chat.retry(),
  };
}
