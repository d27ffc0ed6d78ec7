import type { SystemUploader } from '../attachments/system-uploader';
import { isUnsent } from '../outbox/jobs';
import { sendOffScreen, type OffScreenSending } from '../outbox/off-screen';
import type { AccountParts } from './event-handlers';
import type { PreferenceStore } from './preferences';

const NO_NEEDS = { pending: 0, progress: null, sending: false, stayConnected: false };

/** Tells the system when the app has to run off screen, and uses the time that it is given. */
export function startBackgroundWork(
  { device, socket, outbox, push, cache, timings }: AccountParts,
  systemUploader: SystemUploader,
  preferences: PreferenceStore,
) {
  const { background, foreground } = device;
  let offScreen: OffScreenSending | undefined;
  let wakings = 0;
  let stopped = false;

  function update() {
    if (stopped) return Promise.resolve();
    const { pending, progress } = outbox.activity.getState();
    // Android wants its service started in front. Text is gone too soon to be worth one there.
    const wantsTime = foreground.current()
      ? progress !== null
      : wakings > 0 || (offScreen?.hasTime() ?? false);
    return background.keepRunning({
      pending,
      progress,
      sending: pending > 0 && wantsTime,
      stayConnected: preferences.getState().stayConnected,
    });
  }

  /** The system has woken the app, whose socket died meanwhile and may not have said so. */
  async function sendOnWaking() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeUp = new Promise<void>((resolve) => {
      timer = setTimeout(resolve, timings.backgroundLimitMs);
    });
    wakings++;
    void update();
    await Promise.race([socket.answers().then(outbox.drain), timeUp]);
    clearTimeout(timer);
    wakings--;
    await update();
  }

  function followScreen(visible: boolean) {
    if (visible) {
      offScreen?.stop();
      offScreen = undefined;
      void background.remindOfUnsent(null);
    } else if (outbox.activity.getState().pending > 0) {
      offScreen ??= sendOffScreen({
        background,
        outbox,
        systemUploader,
        timings,
        onSystemUploaded: () => void sendOnWaking(),
        onTimeUp: () => void update(),
      });
    }
    void update();
  }

  function followOutbox({ pending }: { pending: number }) {
    if (pending === 0 && offScreen) {
      offScreen.finish();
      offScreen = undefined;
    } else if (!foreground.current() && !outbox.state.getState().jobs.some(isUnsent)) {
      // The app was started off screen, and an earlier run has left its reminder.
      void background.remindOfUnsent(null);
    }
    void update();
  }

  const subscriptions = [
    foreground.subscribe(followScreen),
    outbox.activity.subscribe(followOutbox),
    preferences.subscribe(() => void update()),
  ];
  if (foreground.current()) void background.remindOfUnsent(null);
  void update();

  return {
    /** Sends what waits, and shows the notifications that were missed. */
    async refresh() {
      await Promise.all([sendOnWaking(), push.catchUp()]);
      await cache.flush();
    },
    /** A reminder stays, since a session that ends off screen leaves its work unsent. */
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      offScreen?.stop();
      void background.keepRunning(NO_NEEDS);
    },
  };
}
