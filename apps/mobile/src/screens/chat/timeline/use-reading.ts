import { useEffect, useRef } from 'react';
import { useAccount } from '../../../store';

/**
 * Marks as read what comes into view, and silences the chat, while someone is looking at it.
 * `listKey` changes when the list is drawn afresh, after which what it showed before does not count.
 */
export function useReading(conversationId: string, looking: boolean, listKey: string) {
  const { chats, push } = useAccount();
  const lowestInView = useRef({ listKey, seq: 0 });

  useEffect(() => {
    if (looking) return push.watchConversation(conversationId);
  }, [push, conversationId, looking]);

  useEffect(() => {
    const lowest = lowestInView.current;
    if (looking && lowest.listKey === listKey) chats.markRead(conversationId, lowest.seq);
  }, [chats, conversationId, looking, listKey]);

  return function sawUpTo(seq: number) {
    lowestInView.current = { listKey, seq };
    if (looking) chats.markRead(conversationId, seq);
  };
}
