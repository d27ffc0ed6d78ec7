import { describeFiles, type Message, type NotificationPayload } from '@pgc/shared';
import { and, eq, not } from 'drizzle-orm';
import type { Roster } from '../../access/conversations';
import type { Context } from '../../context';
import { isAmong, preparedOnce } from '../../db/prepared';
import { messages, users } from '../../db/schema';
import { groupBy } from '../../platform/group-by';
import { excerpt } from '../activity/excerpt';
import { deliver, findListeners, wants, type Listener } from './listeners';

export interface StoredMessage {
  message: Message;
  roster: Roster;
}

/** Each device hears of its latest mention in the burst, or else of the latest message. */
function chooseAlerts(burst: StoredMessage[], listeners: Listener[]) {
  const newestFirst = burst.toReversed();
  const latestOfEachSender = [
    ...groupBy(newestFirst, ({ message }) => message.sender_id).values(),
  ].flatMap((sent) => sent.slice(0, 1));
  const mentions = groupBy(
    newestFirst.flatMap((stored) => stored.message.mention_ids.map((id) => ({ id, stored }))),
    (mention) => mention.id,
  );
  const choose = (listener: Listener) =>
    mentions
      .get(listener.userId)
      ?.find(({ stored }) => wants(listener, 'mentions', stored.message.sender_id))?.stored ??
    latestOfEachSender.find(({ message }) => wants(listener, 'messages', message.sender_id));

  return [...groupBy(listeners, choose)].flatMap(([stored, audience]) =>
    stored ? [{ stored, audience }] : [],
  );
}

const summarise = ({ body, attachments }: Message) =>
  body.trim() ? excerpt(body) : describeFiles(attachments);

function toPayload(
  { message, roster }: StoredMessage,
  senderName: string,
  groupName?: string | null,
): NotificationPayload {
  const { id, conversation_id, seq } = message;
  return {
    id,
    title: groupName ?? senderName,
    body: groupName ? `${senderName}: ${summarise(message)}` : summarise(message),
    target: { kind: 'message', conversation_id, group_id: roster.groupId, seq },
  };
}

const sendersOfUndeleted = preparedOnce((db) =>
  db
    .select({ id: messages.id, senderName: users.displayName })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(isAmong(messages.id, 'messageIds'), not(messages.deleted)))
    .prepare('senders_of_undeleted'),
);

/** Two queries, however many messages and devices there are. */
export async function alertDevices(ctx: Context, stored: StoredMessage[]): Promise<void> {
  const bursts = groupBy(stored, ({ message }) => message.conversation_id);
  const listeners = await findListeners(ctx.db, [...bursts.keys()]);
  const alerts = [...groupBy(listeners, (listener) => listener.conversationId)].flatMap(
    ([conversationId, audience]) => chooseAlerts(bursts.get(conversationId) ?? [], audience),
  );
  if (alerts.length === 0) return;

  const messageIds = alerts.map((alert) => alert.stored.message.id);
  const undeleted = await sendersOfUndeleted(ctx.db).execute({ messageIds });
  const senderNames = new Map(undeleted.map((row) => [row.id, row.senderName]));

  for (const { stored, audience } of alerts) {
    const senderName = senderNames.get(stored.message.id);
    if (senderName) deliver(ctx, audience, toPayload(stored, senderName, audience[0]?.groupName));
  }
}
