import { limits, type Conversation, type Me, type Message } from '@pgc/shared';
import { changed, isWhole, type Change } from './changes';
import type { MessageWindow } from './message-window';

function isUnread(message: Message, readSeq: number, me: Me): boolean {
  const fromOther = message.sender_id !== me.id && !me.blocked_user_ids.includes(message.sender_id);
  return fromOther && !message.deleted && message.seq > readSeq;
}

/** Undefined also when an earlier unread message may lie in a page that is not loaded. */
export function firstUnreadOf(
  { messages, hasOlder }: Pick<MessageWindow, 'messages' | 'hasOlder'>,
  readSeq: number,
  me: Me,
): Message | undefined {
  if (hasOlder && (messages[0]?.seq ?? 0) > readSeq + 1) return undefined;
  return messages.find((message) => isUnread(message, readSeq, me));
}

/** What a deletion does to the count only the server knows, so the caller asks it afterwards. */
export function summaryWithChange(summary: Conversation, change: Change, me: Me): Conversation {
  if (isWhole(change) && change.seq === summary.stamp) {
    const unread = summary.unread_count + Number(isUnread(change, summary.read_seq, me));
    return { ...summary, last_message: change, unread_count: Math.min(unread, limits.unreadCount) };
  }
  return {
    ...summary,
    last_message: summary.last_message && changed(summary.last_message, change),
  };
}

export function readsToEnd(summary: Conversation, readSeq: number): boolean {
  return readSeq >= (summary.last_message?.seq ?? 0);
}

/** The summary as it will be once the server knows of `readSeq`, as far as the cache can tell. */
export function summaryReadTo(
  summary: Conversation,
  readSeq: number,
  latest: MessageWindow | null,
  me: Me,
): Conversation {
  if (readSeq <= summary.read_seq) return summary;
  let unread = summary.unread_count;
  if (readsToEnd(summary, readSeq)) unread = 0;
  else if (latest?.messages[0] && latest.messages[0].seq <= readSeq) {
    unread = Math.min(unread, latest.messages.filter((one) => isUnread(one, readSeq, me)).length);
  }
  return { ...summary, read_seq: readSeq, unread_count: unread };
}

const lastActivity = (chat: Conversation) =>
  Date.parse(chat.last_message?.created_at ?? chat.created_at);

export const latestFirst = (a: Conversation, b: Conversation) => lastActivity(b) - lastActivity(a);
