import {
  endpoints,
  PRODUCT_NAME,
  type Conversation,
  type NotificationPayload,
  type Target,
} from '@pgc/shared';
import type { Device, Notice, NotificationPermission, Unsubscribe } from '../native/ports';
import type { SyncContext } from '../sync/context';
import { createEmitter } from '../sync/emitter';
import { createSyncTask } from '../sync/sync-task';
import { createAttention } from './attention';
import { createTray, noticeIdOf, type NoticeTest } from './tray';

/** Push without a vendor: the server decides who is notified and sends it over the socket. */
export interface PushService {
  registerDevice(token: string, platform: string): Promise<void>;
  onNotification(handler: (payload: NotificationPayload) => void): Unsubscribe;
  display(payload: Notice): Promise<void>;
  /**
   * Shows what this device has missed, and withdraws what was read elsewhere. It needs no socket and
   * no screen, and resolves whether or not the server answered.
   */
  catchUp(): Promise<void>;
  /** The same, only if a notification is showing that a change on the server may have outdated. */
  recheck(): Promise<void>;
  /** The socket has brought a notification. */
  receive(payload: NotificationPayload): void;
  /** Silences and withdraws a conversation's notifications while it is being looked at. */
  watchConversation(conversationId: string): Unsubscribe;
  forgetConversation(conversation: Conversation): Promise<void>;
  onTap(handler: (target: Target) => void): Unsubscribe;
  dismiss(matches: NoticeTest): Promise<void>;
  showUnreadCount(count: number): void;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  sendTest(): Promise<void>;
  stop(): void;
  erase(): Promise<unknown>;
}

interface PushParts extends SyncContext {
  device: Device;
  prefix: string;
  conversation: (id: string) => Conversation | undefined;
}

export function createPushService(parts: PushParts): PushService {
  const { device, api, socket, conversation } = parts;
  const { notifier } = device;
  // With no vendor to issue one, the token only has to tell this device from others.
  const localToken = `local:${device.newId()}`;
  const tray = createTray(device, parts.prefix);
  const arrivals = createEmitter<NotificationPayload>();
  let isRegistered: boolean | undefined;
  /** What was withdrawn while an answer is on its way, which may still list it. */
  let withdrawn: NoticeTest[] | undefined;

  const isAllowed = async () => (await notifier.permission()) === 'granted';

  function dismiss(matches: NoticeTest) {
    withdrawn?.push(matches);
    return tray.dismiss(matches).catch(console.warn);
  }

  const attention = createAttention(
    device,
    (id) => void dismiss((target) => target.kind === 'message' && target.conversation_id === id),
  );

  const isNews = ({ target }: NotificationPayload) =>
    target.kind !== 'message' ||
    (!attention.isOn(target.conversation_id) &&
      target.seq > (conversation(target.conversation_id)?.read_seq ?? 0));

  async function showLive(payload: NotificationPayload) {
    const { target } = payload;
    const chat = conversation(noticeIdOf(payload));
    // A device that has missed part of the chat cannot count what is new, so it asks the server.
    if (target.kind === 'message' && (chat?.stamp ?? 0) < target.seq) return catchingUp.run();
    await tray.announce([{ ...payload, count: chat?.unread_count || undefined }], isNews);
    // A frozen tab's socket still answers the server's pings, so only this proves that it arrived.
    if (await isAllowed()) socket.send({ type: 'ping', notified_through: payload.created_at });
  }

  async function showMissed() {
    const meanwhile: NoticeTest[] = (withdrawn = []);
    try {
      const withdrawOthers = await tray.expectUnread();
      const { items } = await api.call(endpoints.listNotifications);
      await withdrawOthers(items);
      await tray.announce(
        items,
        (one) => isNews(one) && !meanwhile.some((matches) => matches(one.target, noticeIdOf(one))),
      );
      // With no socket the chats are not being counted, as in a background refresh.
      if (socket.isOnline()) return;
      const counts = new Map(items.map((one) => [noticeIdOf(one), one.count ?? 0]));
      await notifier.setBadge([...counts.values()].reduce((sum, count) => sum + count, 0));
    } finally {
      withdrawn = undefined;
    }
  }

  const catchingUp = createSyncTask(parts, async () => {
    if (await isAllowed()) {
      if (!isRegistered) await service.registerDevice(localToken, notifier.platform);
      await showMissed();
    } else if (isRegistered !== false) {
      // A device that can show nothing must not count as reached, or its owner would get no mail.
      await api.call(endpoints.unregisterDevice);
      isRegistered = false;
    }
  });

  async function followPermission() {
    if (socket.isOnline() && (await isAllowed()) !== isRegistered) await catchingUp.run();
  }

  const subscriptions = [
    attention.stop,
    tray.stop,
    arrivals.subscribe((payload) => showLive(payload).catch(console.warn)),
    device.foreground.subscribe(() => void followPermission().catch(console.warn)),
  ];

  const service: PushService = {
    async registerDevice(token, platform) {
      const body = { push_token: token, platform, sends_receipts: true };
      await api.call(endpoints.registerDevice, { body });
      isRegistered = true;
      console.debug(`Registered this ${platform} device for notifications`);
    },
    onNotification: (handler) => arrivals.subscribe(handler),
    async display(payload) {
      if (await isAllowed()) await notifier.show(payload);
    },
    catchUp: catchingUp.run,
    async recheck() {
      if (withdrawn || (await tray.isShowingAny().catch(() => false))) catchingUp.runSoon();
    },
    receive: (payload) => void arrivals.emit(payload),
    watchConversation: (conversationId) => attention.watch(conversationId),
    async forgetConversation({ id, group }) {
      await dismiss((target) =>
        target.kind === 'message' ? target.conversation_id === id : target.group_id === group?.id,
      );
      await tray.forget(id);
    },
    onTap: (handler) => notifier.onTap(handler),
    dismiss,
    showUnreadCount: (count) => void notifier.setBadge(count).catch(console.warn),
    permission: () => notifier.permission(),
    async requestPermission() {
      const answer = await notifier.requestPermission();
      followPermission().catch(console.warn);
      return answer;
    },
    sendTest: () =>
      service.display({
        id: device.newId(),
        title: PRODUCT_NAME,
        body: 'Notifications work on this device.',
        target: null,
      }),
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    erase: () => Promise.allSettled([tray.erase(), notifier.setBadge(0)]),
  };
  return service;
}
