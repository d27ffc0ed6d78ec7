import type { NotificationPrefs } from '@pgc/shared';
import type { AppKind, NotificationPermission } from '../../native/ports';

interface Situation {
  appKind: AppKind;
  permission: NotificationPermission;
  /** Android's "Stay connected". */
  staysConnected: boolean;
  prefs: Pick<NotificationPrefs, 'enabled' | 'unread_mail' | 'unread_mail_offered'>;
}

function onThisDevice({ appKind, permission, staysConnected }: Situation): string {
  if (permission !== 'granted')
    return 'This device shows no notifications, with the app open or closed';
  if (appKind === 'tab') return 'With this tab closed or asleep, this device gets no notifications';
  if (appKind === 'ios')
    return 'With the app closed, notifications come only when iOS lets it check, which can take hours and stops if you swipe the app away';
  if (appKind === 'android')
    return staysConnected
      ? 'With the app closed, this phone stays connected and still gets notifications'
      : 'With the app closed, notifications can be hours late unless Stay connected is on';
  return 'With this app closed or asleep, this device gets no notifications';
}

function byMail({ prefs }: Situation): string {
  if (!prefs.unread_mail_offered) return 'your server sends no email about what you miss';
  return prefs.unread_mail
    ? "you'll get an email if you miss something"
    : 'email about what you miss is off';
}

/** One sentence on what reaches this device when the app is closed. */
export const describeWhenClosed = (situation: Situation) =>
  situation.prefs.enabled
    ? `${onThisDevice(situation)}; ${byMail(situation)}.`
    : 'Notifications are off, so you get none on any device, and no email about what you miss.';
