import type { Attachment } from '@pgc/shared';
import { createContext, useContext } from 'react';

export type SheetKind = 'menu' | 'reactions' | 'wholeMessage';

/** What a bubble may ask of the chat around it. */
export interface ChatActions {
  conversationId: string;
  groupId: string | undefined;
  jumpTo: (seq: number) => void;
  openSheet: (kind: SheetKind, rowKey: string) => void;
  openPhoto: (photo: Attachment) => void;
}

export const ChatContext = createContext<ChatActions | null>(null);

export function useChat(): ChatActions {
  const chat = useContext(ChatContext);
  if (!chat) throw new Error('useChat needs a ChatContext above it');
  return chat;
}
