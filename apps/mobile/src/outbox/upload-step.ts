import { urlsOf } from '../attachments/file-cache';
import type { LocalFile } from '../attachments/local-file';
import { retryDelay } from '../ws/timings';
import type { OutboxContext } from './context';
import {
  afterFailedAttempt,
  failed,
  isPending,
  isUnsent,
  withFile,
  type OutboxEntry,
} from './entry';
import type { UploadProgress } from './upload-progress';

/** One try at uploading a file. Returns how long the file rests before the next. */
export async function uploadStep(
  { uploader, fileCache, socket, work, timings }: OutboxContext,
  { entry, file }: { entry: OutboxEntry; file: LocalFile },
  progress: UploadProgress,
  signal: AbortSignal,
): Promise<number> {
  const { client_id: clientId, conversation_id: lane } = entry;
  const onProgress = (sentBytes: number) => progress.report(file.id, sentBytes / file.size);

  function blame(now: OutboxEntry, error: string, consequence: typeof failed) {
    const next = consequence(now, `${file.name}: ${error}`);
    return isPending(next) ? next : withFile(next, file.id, { error });
  }

  try {
    const outcome = await uploader.upload(file, { lane, signal, onProgress });
    switch (outcome.status) {
      case 'done': {
        const { attachment } = outcome;
        await fileCache.adopt(file, attachment, lane);
        await work.update(
          clientId,
          (now) => isUnsent(now) && withFile({ ...now, attempts: 0 }, file.id, { attachment }),
        );
        const isWithdrawn = !work.queue
          .getState()
          .entries.some(({ files }) => files.some(({ local }) => local.id === file.id));
        if (isWithdrawn) await fileCache.forget(urlsOf([attachment]));
        return 0;
      }
      case 'refused':
        await work.update(clientId, (now) => isPending(now) && blame(now, outcome.message, failed));
        return 0;
      case 'interrupted':
        if (outcome.advanced) {
          await work.update(clientId, (now) => isPending(now) && { ...now, attempts: 0 });
          return retryDelay(0, timings);
        }
        if (await socket.answers()) {
          // Files that fail side by side are one attempt of their message.
          const isFirst = (now: OutboxEntry) => isPending(now) && now.attempts === entry.attempts;
          await work.update(
            clientId,
            (now) => isFirst(now) && blame(now, outcome.message, afterFailedAttempt),
          );
        }
        return retryDelay(entry.attempts, timings);
      case 'wait':
        return outcome.retryAfterMs;
      case 'unauthorized':
        // The socket is about to find out too, which ends the session and keeps the message.
        return timings.longestRetryMs;
      case 'cancelled':
        return 0;
    }
  } finally {
    progress.report(file.id, null);
  }
}
