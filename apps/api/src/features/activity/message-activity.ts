import type { ActivityKind, Message } from '@pgc/shared';
import type { Roster } from '../../access/conversations';
import type { ActivityEntry } from './record';

/** An entry for each participant whom the message mentions or answers. */
export function activityOfMessage(message: Message, { groupId, userIds }: Roster): ActivityEntry[] {
  if (!message.quote && message.mention_ids.length === 0) return [];
  const kinds = new Map<string, ActivityKind>();
  if (message.quote) kinds.set(message.quote.sender_id, 'message_reply');
  for (const userId of message.mention_ids) kinds.set(userId, 'mention');
  kinds.delete(message.sender_id);

  const about = { actorId: message.sender_id, messageId: message.id, groupId };
  return [...kinds]
    .filter(([userId]) => userIds.includes(userId))
    .map(([userId, kind]) => ({ ...about, userId, kind, createdAt: new Date(message.created_at) }));
}
