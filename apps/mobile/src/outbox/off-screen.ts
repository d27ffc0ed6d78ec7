import type { SystemUploader } from '../attachments/system-uploader';
import type { Background } from '../native/ports';
import type { Timings } from '../ws/timings';
import { isPending } from './job';
import { isUnsent } from './jobs';
import type { Outbox } from './outbox';

interface OffScreenParts {
  background: Background;
  outbox: Outbox;
  systemUploader: SystemUploader;
  timings: Timings;
  onSystemUploaded: () => void;
  onTimeUp: () => void;
}

export type OffScreenSending = ReturnType<typeof sendOffScreen>;

/**
 * Looks after what was on its way when the app left the screen, until it is back. A system stops an
 * app without warning, so the reminder is set at once, and put off for as long as the app runs.
 */
export function sendOffScreen(parts: OffScreenParts) {
  const { background, outbox, systemUploader, timings } = parts;
  const unsent = () => outbox.state.getState().jobs.filter(isUnsent);
  const failed = () => unsent().filter((job) => !isPending(job));
  const failedBefore = new Set(failed().map((job) => job.client_id));
  const deadline = Date.now() + timings.backgroundLimitMs;
  const handedOver = new Set<string>();
  const systemUploads = new AbortController();
  const timer = setInterval(check, timings.backgroundCheckMs);
  let hasTime = true;
  let remindsAt = 0;

  function remind(afterMs: number) {
    remindsAt = Date.now() + afterMs;
    void background.remindOfUnsent(afterMs);
  }

  function handOverUploads() {
    const { signal } = systemUploads;
    const files = unsent()
      .filter(isPending)
      .flatMap((job) => job.files);
    for (const { local, attachment, error } of files) {
      if (attachment || error || local.unprepared || handedOver.has(local.id)) continue;
      handedOver.add(local.id);
      void systemUploader?.(local, signal).then(() => signal.aborted || parts.onSystemUploaded());
    }
  }

  function check() {
    // After a suspension the reminder has been shown already.
    const hasReminded = Date.now() >= remindsAt;
    hasTime = !hasReminded && Date.now() < deadline;
    if (!hasReminded) remind(hasTime ? timings.unsentReminderMs : 0);
    handOverUploads();
    if (hasTime) return;
    clearInterval(timer);
    parts.onTimeUp();
  }

  function stop() {
    clearInterval(timer);
    systemUploads.abort();
  }

  remind(timings.unsentReminderMs);
  return {
    hasTime: () => hasTime,
    /** Leaves the reminder as it is. */
    stop,
    /** Nothing is on its way any more, so only a new failure is worth a notification. */
    finish() {
      stop();
      const hasFailed = failed().some((job) => !failedBefore.has(job.client_id));
      void background.remindOfUnsent(hasFailed ? 0 : null);
    },
  };
}
