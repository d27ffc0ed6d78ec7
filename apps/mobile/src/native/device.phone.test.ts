import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import { device } from './device';
import { openLink } from './open-link';

const { notifier, secrets, tabs, storage } = device;
const target = { kind: 'poll', group_id: device.newId(), id: device.newId() } as const;

test('the session is only in the keystore, and a reinstall does not pick it up', async () => {
  await secrets.write('the-token');
  expect(await secrets.read()).toBe('the-token');
  const keys = await storage.getAllKeys();
  expect(JSON.stringify(await storage.getMany(keys))).not.toContain('the-token');

  await storage.removeMany(keys);
  expect(await secrets.read()).toBeNull();
});

test('markup in a notification stays text', async () => {
  await notifier.show({ id: '1', title: 'A & B', body: '<b>hi</b>', target });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'A & B', body: '<b>hi</b>' },
      android: { title: 'A &amp; B', body: '&lt;b&gt;hi&lt;/b&gt;' },
    }),
  );
});

test('a tap that comes before the navigator is ready is delivered once', async () => {
  await notifier.show({ id: '2', title: 'Family', body: 'New poll', target });
  const [notification] = notifee.displayNotification.mock.lastCall;
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });

  const opened = [];
  notifier.onTap((tapped) => opened.push(tapped))();
  notifier.onTap((tapped) => opened.push(tapped))();
  expect(opened).toEqual([target]);
});

test('notifications count as denied only once the person has been asked', async () => {
  const systemSays = (authorizationStatus) =>
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  systemSays(
    Platform.select({
      ios: AuthorizationStatus.NOT_DETERMINED,
      android: AuthorizationStatus.DENIED,
    }),
  );
  expect(await notifier.permission()).toBe('undecided');
  systemSays(AuthorizationStatus.DENIED);
  expect(await notifier.requestPermission()).toBe('denied');
});

test('being online follows NetInfo, which probes no outside address', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const seen = [];
  device.online.subscribe((value) => seen.push(value));
  for (const isConnected of [true, false, false, null])
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(seen).toEqual([false, true]);
});

test('a lock runs its holders one at a time, also after one fails', async () => {
  const steps = [];
  await Promise.allSettled([
    tabs.exclusively('lock', async () => {
      await new Promise((resolve) => setTimeout(resolve));
      steps.push('first');
      throw new Error('failed');
    }),
    tabs.exclusively('lock', async () => steps.push('second')),
  ]);
  expect(steps).toEqual(['first', 'second']);
});

test("the person's languages are known, for link cards", () => {
  expect(device.acceptLanguage).toMatch(Platform.OS === 'ios' ? /^de-CH,en-GB$/ : /^[a-z]{2}/);
});

test('only web, mail and phone links open', async () => {
  expect(await openLink('intent://scan')).toBe(false);
  expect(await openLink('Https://example.org/A')).toBe(true);
  const contacts = ['mailto:ann@example.org', 'tel:+33639981234'];
  for (const url of contacts) await openLink(url);
  expect(Linking.openURL.mock.calls.flat()).toEqual(['https://example.org/A', ...contacts]);
});
