import { PRODUCT_NAME } from '@pgc/shared';
import type * as Phone from './notifications';
import { tabs } from './tabs';
import { createTapRelay, parseTarget } from './tap-relay';

// Safari on an iPhone has notifications only once the app is on the Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;
const isInstalled = matchMedia('(display-mode: standalone)').matches;
const tabKind = !supported && 'standalone' in navigator ? 'iphone-tab' : 'tab';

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

/**
 * Chromium drops its record of a notification if they are listed while it is being shown. It can
 * then no longer be withdrawn.
 */
const inTurn = <Result>(work: () => Promise<Result>) => tabs.exclusively('notifications', work);

export const notifier: typeof Phone.notifier = {
  platform: 'web',
  appKind: isInstalled ? 'home-screen' : tabKind,
  permission() {
    const answer = supported ? Notification.permission : 'unsupported';
    return Promise.resolve(answer === 'default' ? 'undecided' : answer);
  },
  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return notifier.permission();
  },
  async show({ id, title, body, target }) {
    const worker = await navigator.serviceWorker.ready;
    // Without `renotify`, a notification that replaces another makes no sound.
    const replacing = { tag: id, renotify: true };
    const options = { ...replacing, body, icon: '/icon-192.png', data: JSON.stringify(target) };
    await inTurn(() => worker.showNotification(title, options));
  },
  async dismiss(matches) {
    const worker = supported ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker) return;
    for (const notification of await inTurn(() => worker.getNotifications())) {
      const target = parseTarget(notification.data);
      if (!matches || (target && matches(target, notification.tag))) notification.close();
    }
  },
  async setBadge(count) {
    document.title = count > 0 ? `(${count}) ${PRODUCT_NAME}` : PRODUCT_NAME;
    // Only an installed app has an icon to mark, and a tab may refuse.
    await navigator.setAppBadge?.(count).catch(() => undefined);
  },
  onTap,
};
