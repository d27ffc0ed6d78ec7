import { MINUTE, type Message } from '@pgc/shared';
import type { MessageJob } from '../../../outbox/jobs/message';

/** After a pause this long, a sender's name is shown again. */
const RUN_GAP_MS = 10 * MINUTE;

export type ChatItem = Message | MessageJob;

export const isStored = (item: ChatItem): item is Message => 'id' in item;

export interface ChatRow {
  /** The same before and after the server stores the message, so its bubble is never redrawn. */
  key: string;
  item: ChatItem;
  senderId: string;
  sentAt: number;
  /** The local midnight before `sentAt`. */
  day: number;
  startsDay: boolean;
  startsRun: boolean;
  startsUnread: boolean;
}

/** Rows that have not changed stay the same objects, so that only the changed ones are drawn. */
const lastRowOf = new WeakMap<ChatItem, ChatRow>();

export function toRows(items: ChatItem[], userId: string, firstUnread?: Message): ChatRow[] {
  let above: ChatRow | undefined;
  let latestDay = -Infinity;
  return items.map((item) => {
    const last = lastRowOf.get(item);
    const senderId = isStored(item) ? item.sender_id : userId;
    const sentAt = last?.sentAt ?? Date.parse(item.created_at);
    const day = last?.day ?? new Date(sentAt).setHours(0, 0, 0, 0);
    // A message that has waited in the Outbox since yesterday still stands under today.
    const startsDay = day > latestDay;
    latestDay = Math.max(latestDay, day);
    const startsUnread = item === firstUnread;
    const startsRun =
      startsDay ||
      startsUnread ||
      above?.senderId !== senderId ||
      sentAt - above.sentAt > RUN_GAP_MS;

    const isSame =
      last?.startsDay === startsDay &&
      last.startsRun === startsRun &&
      last.startsUnread === startsUnread;
    const key = `${senderId}/${item.client_id}`;
    above = isSame
      ? last
      : { key, item, senderId, sentAt, day, startsDay, startsRun, startsUnread };
    lastRowOf.set(item, above);
    return above;
  });
}
