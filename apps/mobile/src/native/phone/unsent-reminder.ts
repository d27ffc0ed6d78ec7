import notifee, { AndroidImportance, TriggerType } from '@notifee/react-native';

const ID = 'unsent';

export async function setUnsentReminder(afterMs: number | null): Promise<void> {
  if (!afterMs) await notifee.cancelNotification(ID);
  if (afterMs === null) return;
  const channelId = await notifee.createChannel({
    id: 'unsent',
    name: 'Unsent messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const reminder = {
    id: ID,
    title: 'Not sent yet',
    body: 'Something is still in your Outbox. Open the app to send it.',
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
  if (afterMs === 0) await notifee.displayNotification(reminder);
  else {
    const timestamp = Date.now() + afterMs;
    await notifee.createTriggerNotification(reminder, { type: TriggerType.TIMESTAMP, timestamp });
  }
}
