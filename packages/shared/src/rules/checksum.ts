import type { Conversation } from '../contract/conversations';

/** 32-bit FNV-1a. It tells two copies apart, and guards against nobody. */
export function checksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** The rest of a conversation follows from these, and from whom its reader has blocked. */
export type ConversationState = Pick<Conversation, 'id' | 'stamp' | 'read_seq' | 'group' | 'peer'>;

export function conversationChecksum({ id, stamp, read_seq, group, peer }: ConversationState) {
  const label = group
    ? [group.name, group.photo_url, group.role]
    : [peer?.display_name, peer?.avatar_url];
  return checksum([stamp, read_seq, ...label, id].join('\n'));
}

/** The same in whatever order the conversations come. */
export function chatListChecksum(epoch: string | null, conversations: ConversationState[]) {
  const sum = conversations.reduce((total, one) => total + conversationChecksum(one), 0);
  return checksum(`${sum}\n${epoch}`);
}
