import { PRODUCT_NAME, type NotificationPayload, type Target } from '@pgc/shared';
import type { Device, Notice, NotificationPermission, Unsubscribe } from '../native/ports';
import { createAttention } from './attention';

/** Push without a vendor: the server decides who is notified and sends it over the socket. */
export interface PushService {
  registerDevice(token: string, platform: string): Promise<void>;
  onNotification(handler: (payload: NotificationPayload) => void): Unsubscribe;
  display(payload: Notice): Promise<void>;
  /** The socket has opened. */
  connected(): void;
  /** The socket has brought a notification. */
  receive(payload: NotificationPayload): void;
  /** Silences and withdraws a conversation's notifications while it is being looked at. */
  watchConversation(conversationId: string): Unsubscribe;
  onTap(handler: (target: Target) => void): Unsubscribe;
  dismiss(matches?: (target: Target, id: string) => boolean): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  sendTest(): Promise<void>;
  stop(): void;
}

interface PushParts {
  device: Device;
  register: (body: { push_token: string; platform: string }) => Promise<unknown>;
}

export function createPushService({ device, register }: PushParts): PushService {
  const { notifier } = device;
  // With no vendor to issue one, the token only has to tell this device from others.
  const localToken = `local:${device.newId()}`;
  let isRegistered = false;
  const handlers = new Set<(payload: NotificationPayload) => void>();

  // Changes go in order, so that a withdrawal cannot overtake the notification it is meant for.
  let lastChange = Promise.resolve();
  function inOrder(change: () => Promise<void>) {
    lastChange = lastChange.then(change).catch(console.warn);
  }

  const attention = createAttention(device, (conversationId) =>
    inOrder(() =>
      notifier.dismiss(
        (target) => target.kind === 'message' && target.conversation_id === conversationId,
      ),
    ),
  );

  const service: PushService = {
    async registerDevice(token, platform) {
      await register({ push_token: token, platform });
      isRegistered = true;
      console.debug(`Registered this ${platform} device for notifications`);
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async display(payload) {
      if ((await notifier.permission()) === 'granted') await notifier.show(payload);
    },
    connected() {
      // A registration that is cut off is repeated by the next connection.
      if (!isRegistered) service.registerDevice(localToken, notifier.platform).catch(() => {});
    },
    receive: (payload) => handlers.forEach((handler) => handler(payload)),
    watchConversation: (conversationId) => attention.watch(conversationId),
    onTap: (handler) => notifier.onTap(handler),
    dismiss: (matches = () => true) => notifier.dismiss(matches),
    permission: () => notifier.permission(),
    requestPermission: () => notifier.requestPermission(),
    sendTest: () =>
      service.display({
        id: device.newId(),
        title: PRODUCT_NAME,
        body: 'Notifications work on this device.',
        target: null,
      }),
    stop() {
      handlers.clear();
      attention.stop();
    },
  };

  service.onNotification((payload) => {
    const { target } = payload;
    if (target.kind === 'message' && attention.isOn(target.conversation_id)) return;
    inOrder(() => service.display(payload));
  });
  return service;
}
