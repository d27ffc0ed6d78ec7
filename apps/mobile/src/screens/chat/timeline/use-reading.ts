import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount, useInForeground } from '../../../store';

/** Marks as read what comes into view, and silences the chat, while someone is looking at it. */
export function useReading(conversationId: string) {
  const { chats, push } = useAccount();
  const focused = useIsFocused();
  const looking = useInForeground() && focused;
  const lowestInView = useRef(0);

  function unreadStart() {
    const chat = chats.list.getState().byId[conversationId];
    return chat?.unread_count ? chat.read_seq : null;
  }
  // The marker stays where it was when the reader arrived, while the messages under it are read.
  const [visit, setVisit] = useState(() => ({ looking, unreadAfter: unreadStart() }));
  if (visit.looking !== looking) {
    setVisit({ looking, unreadAfter: (looking ? unreadStart() : null) ?? visit.unreadAfter });
  }

  useEffect(() => {
    if (!looking) return;
    chats.markRead(conversationId, lowestInView.current);
    return push.watchConversation(conversationId);
  }, [chats, push, conversationId, looking]);

  const sawUpTo = useCallback(
    (seq: number) => {
      lowestInView.current = seq;
      if (looking) chats.markRead(conversationId, seq);
    },
    [chats, conversationId, looking],
  );

  return { unreadAfter: visit.unreadAfter, sawUpTo };
}
