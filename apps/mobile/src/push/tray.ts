import { DAY, limits, NOTIFICATION_DAYS, type NotificationPayload, type Target } from '@pgc/shared';
import { z } from 'zod';
import type { Device, Notice } from '../native/ports';
import { parseJson } from '../storage/json';

export type NoticeTest = (target: Target, id: string) => boolean;

/** For each notice id, the `created_at` of the latest notification that it has announced. */
const Announced = z.record(z.string(), z.string()).catch({});
type Announced = z.infer<typeof Announced>;

/** A chat has one notice, which each new message replaces. */
export const noticeIdOf = ({ id, target }: NotificationPayload) =>
  target.kind === 'message' ? target.conversation_id : id;

function toNotice(payload: NotificationPayload): Notice {
  const { title, body, target, count = 1 } = payload;
  const amount = count < limits.unreadCount ? count : `${limits.unreadCount - 1}+`;
  return {
    id: noticeIdOf(payload),
    title: count > 1 ? `${title} (${amount} new)` : title,
    body,
    target,
    count,
  };
}

const isMention = (payload?: NotificationPayload) =>
  payload?.target.kind === 'message' && payload.target.mention === true;

/** The system's notifications for one account. Each is announced once, across restarts and tabs. */
export function createTray({ storage, notifier, tabs }: Device, prefix: string) {
  const key = `${prefix}notified`;
  let stopped = false;

  /** Changes go in order, so that a withdrawal cannot overtake the notification it is meant for. */
  const inTurn = <Result>(work: () => Promise<Result>) => tabs.exclusively(key, work);

  /** Storage that fails must not silence the device, so it then risks a repeat. */
  const read = (): Promise<Announced> =>
    storage.getMany([key]).then(
      (values) => ({ ...Announced.parse(parseJson(values[key])) }),
      () => ({}),
    );

  async function keep(announced: Announced, stays: (id: string, time: string) => boolean) {
    const entries = Object.entries(announced).filter(([id, time]) => stays(id, time));
    if (stopped) return;
    await storage
      .setMany({ [key]: JSON.stringify(Object.fromEntries(entries)) })
      .catch(() => undefined);
  }

  return {
    /** Shows those that are new to this device and, by their turn, still `wanted`. */
    announce: (payloads: NotificationPayload[], wanted: (one: NotificationPayload) => boolean) =>
      inTurn(async () => {
        const announced = await read();
        const fresh = payloads
          .filter((one) => one.created_at > (announced[noticeIdOf(one)] ?? ''))
          .sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
        const newest = fresh.at(-1);
        if (!newest || stopped || (await notifier.permission()) !== 'granted') return;

        const chosen = new Map<string, NotificationPayload>();
        for (const one of fresh) {
          const id = noticeIdOf(one);
          announced[id] = one.created_at;
          if (wanted(one) && (isMention(one) || !isMention(chosen.get(id)))) chosen.set(id, one);
        }
        for (const one of chosen.values()) await notifier.show(toNotice(one));
        const oldest = Date.parse(newest.created_at) - NOTIFICATION_DAYS * DAY;
        await keep(announced, (_id, time) => Date.parse(time) > oldest);
      }),
    /**
     * Call it before asking the server what is unread. The function that it gives withdraws all
     * that the answer leaves out, except what was announced meanwhile.
     */
    async expectUnread() {
      const before = await inTurn(read);
      return (unread: NotificationPayload[]) =>
        inTurn(async () => {
          const now = await read();
          const unreadIds = new Set(unread.map(noticeIdOf));
          await notifier.dismiss(
            (_target, id) => !unreadIds.has(id) && id in before && before[id] === now[id],
          );
        });
    },
    dismiss: (matches: NoticeTest) => inTurn(() => notifier.dismiss(matches)),
    async isShowingAny() {
      let found = false;
      await notifier.dismiss(() => {
        found = true;
        return false;
      });
      return found;
    },
    forget: (noticeId: string) => inTurn(async () => keep(await read(), (id) => id !== noticeId)),
    erase: () => inTurn(() => Promise.all([notifier.dismiss(), storage.removeMany([key])])),
    stop: () => void (stopped = true),
  };
}
