import type * as Phone from './notifications';
import { createTapRelay, parseTarget } from './tap-relay';

// Safari on an iPhone has notifications only once the app is on the Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

const { tapped, onTap } = createTapRelay();

// The service worker reports a tap to an open tab by message, and to a new tab in its address.
navigator.serviceWorker?.addEventListener('message', (event: MessageEvent<{ tapped: string }>) =>
  tapped(event.data.tapped),
);
const tappedAtLaunch = new URLSearchParams(location.search).get('tapped');
if (tappedAtLaunch) {
  history.replaceState(null, '', '/');
  tapped(tappedAtLaunch);
}

export const notifier: typeof Phone.notifier = {
  platform: 'web',
  permission() {
    const answer = supported ? Notification.permission : 'denied';
    return Promise.resolve(answer === 'default' ? 'undecided' : answer);
  },
  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return notifier.permission();
  },
  async show({ id, title, body, target }) {
    const worker = await navigator.serviceWorker.ready;
    // Every open tab asks for this; the shared tag makes it one notification.
    await worker.showNotification(title, {
      tag: id,
      body,
      icon: '/icon-192.png',
      data: JSON.stringify(target),
    });
  },
  async dismiss(matches) {
    const worker = supported ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const notification of (await worker?.getNotifications()) ?? []) {
      const target = parseTarget(notification.data);
      if (!target || matches(target, notification.tag)) notification.close();
    }
  },
  onTap,
};
