import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { getSystemName } from 'react-native-device-info';
import type { Notifier } from './ports';
import { storage } from './storage';
import { createTapRelay, parseTarget } from './tap-relay';

// Android reports "denied" before it has ever asked, so the app remembers whether it did.
const ASKED = 'notification-permission-asked';

const { tapped, onTap } = createTapRelay();

// The tap that starts the app on Android is reported twice: as an event and as the launch reason.
let lastTappedId: string | undefined;

function handleEvent({ type, detail }: Event) {
  if (type !== EventType.PRESS) return;
  lastTappedId = detail.notification?.id;
  tapped(detail.notification?.data?.target);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
if (Platform.OS === 'android') {
  notifee.getInitialNotification().then((launch) => {
    if (launch && launch.notification.id !== lastTappedId) tapped(launch.notification.data?.target);
  }, console.warn);
}

/** Notifee draws titles and bodies as HTML on Android. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

export const notifier: Notifier = {
  platform: getSystemName().toLowerCase(),
  appKind: Platform.OS === 'ios' ? 'ios' : 'android',
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    const asksAtRuntime = Platform.OS === 'android' && Platform.Version >= 33;
    return asksAtRuntime && !(await storage.getMany([ASKED]))[ASKED] ? 'undecided' : 'denied';
  },
  async requestPermission() {
    await notifee.requestPermission();
    await storage.setMany({ [ASKED]: '1' });
    return notifier.permission();
  },
  async show({ id, title, body, target, count }) {
    const channelId = await notifee.createChannel({
      id: 'activity',
      name: 'Messages and activity',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { target: JSON.stringify(target) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        badgeCount: count ?? 1,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },
  async dismiss(matches) {
    for (const { id, notification } of await notifee.getDisplayedNotifications()) {
      const target = parseTarget(notification.data?.target);
      if (id && (!matches || (target && matches(target, id))))
        await notifee.cancelDisplayedNotification(id);
    }
  },
  // It does nothing on Android, whose launchers add up the notifications' own counts.
  setBadge: (count) => notifee.setBadgeCount(count),
  onTap,
};
