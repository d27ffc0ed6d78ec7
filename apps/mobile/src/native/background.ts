import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { requireNativeModule } from 'expo-modules-core';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { updateForegroundService } from './phone/foreground-service';
import { uploadThroughSystem } from './phone/system-upload';
import { setUnsentReminder } from './phone/unsent-reminder';
import type { Background } from './ports';
import { tabs } from './tabs';

const REFRESH_TASK = 'refresh';
/** The least that either system allows. Both choose the real times themselves. */
const REFRESH_MINUTES = 15;

const isAndroid = Platform.OS === 'android';
const backgroundTime =
  requireNativeModule<Record<'begin' | 'end', () => Promise<void>>>('BackgroundTime');

const inOrder = (change: () => Promise<void>) =>
  tabs.exclusively('background', change).catch(console.warn);

export const background: Background = {
  canStayConnected: isAndroid,
  keepRunning(needs) {
    if (isAndroid) void inOrder(() => updateForegroundService(needs));
    return inOrder(() => (needs.sending ? backgroundTime.begin() : backgroundTime.end()));
  },
  remindOfUnsent: (afterMs) => inOrder(() => setUnsentReminder(afterMs)),
  onRefresh(work) {
    defineTask(REFRESH_TASK, () => work().then(() => BackgroundTaskResult.Success));
    registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES }).catch(console.warn);
  },
  upload: isAndroid ? null : uploadThroughSystem,
};
