import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { SECOND } from '@pgc/shared';
import type { BackgroundNeeds } from '../ports';

/** Android drops the updates of a notification that changes several times a second. */
const LEAST_UPDATE_MS = SECOND;

let shown: { state: string; at: number } | null = null;
const openTasks: (() => void)[] = [];

// JavaScript's timers run off screen only while this task does.
notifee.registerForegroundService(
  () => new Promise((finish) => (shown ? openTasks.push(finish) : finish())),
);

async function show({ sending, progress, stayConnected }: BackgroundNeeds) {
  const channelId = await notifee.createChannel({
    id: 'background',
    name: 'Sending and staying connected',
    importance: AndroidImportance.LOW,
    badge: false,
  });
  const bar =
    progress === null ? { indeterminate: true } : { max: 100, current: Math.round(100 * progress) };
  await notifee.displayNotification({
    id: 'background-service',
    title: sending ? 'Sending…' : 'Staying connected for new messages',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ongoing: true,
      onlyAlertOnce: true,
      asForegroundService: true,
      // Android allows `dataSync` only six hours a day.
      foregroundServiceTypes: [
        stayConnected
          ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING
          : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      ...(sending && { progress: bar }),
    },
  });
}

async function stop() {
  shown = null;
  for (const finish of openTasks.splice(0)) finish();
  await notifee.stopForegroundService();
}

/** Notifee has one service, so sending and staying connected share it. Calls must not overlap. */
export async function updateForegroundService(needs: BackgroundNeeds): Promise<void> {
  const { sending, stayConnected } = needs;
  if (!sending && !stayConnected) return shown ? stop() : undefined;
  const before = shown;
  const now = { state: `${sending} ${stayConnected}`, at: performance.now() };
  if (before?.state === now.state && now.at - before.at < LEAST_UPDATE_MS) return;
  shown = now;
  try {
    await show(needs);
  } catch (error) {
    // Android refuses a start from the background, unless the app has the battery exemption.
    shown = before;
    throw error;
  }
}
