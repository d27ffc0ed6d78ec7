import type { NotificationPayload } from '@pgc/shared';
import type { Context } from '../../context';
import { groupBy } from '../../platform/group-by';
import { asOf } from './rule';
import { describeEntry, unreadEntriesOf } from './unread-entries';
import { asMention, describeMessages, unreadChatsOf } from './unread-messages';

/**
 * What a person should be told of and has not read, newest first, leaving out what came after
 * `until`. A chat is represented by its latest such message and by its mentions.
 */
export async function findUnread({ db, clock }: Context, userId: string, until?: Date) {
  const values = { userId, until: until?.toISOString() ?? 'infinity', ...asOf(clock.now()) };
  const chats = await unreadChatsOf(db).execute(values);
  const entries = await unreadEntriesOf(db).execute(values);

  const counts = new Map(chats.map(({ messageId, count }) => [messageId, count]));
  const mentionIds = entries.flatMap(({ entry }) => entry.messageId ?? []);
  const described = await describeMessages(db, [...counts.keys(), ...mentionIds]);

  const items: NotificationPayload[] = entries.flatMap(describeEntry);
  let total = items.length;
  for (const inChat of groupBy(
    described.toReversed(),
    ({ target }) => target.conversation_id,
  ).values()) {
    const count = Math.max(inChat.length, ...inChat.map(({ id }) => counts.get(id) ?? 0));
    for (const item of inChat)
      items.push({ ...(mentionIds.includes(item.id) ? asMention(item) : item), count });
    total += count;
  }
  return { items: items.sort((a, b) => b.created_at.localeCompare(a.created_at)), count: total };
}
