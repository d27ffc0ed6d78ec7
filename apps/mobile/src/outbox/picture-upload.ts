import type { Attachment } from '@pgc/shared';
import { noAnswerError } from '../api/request-error';
import type { PickedFile } from '../native/ports';
import { delay } from '../ws/timings';
import type { OutboxContext } from './context';
import { afterFailure, UNTRIED, waitUntil } from './retry-policy';

export interface PictureWatcher {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/**
 * Uploads the photo of a profile or a group. It is no job, because it means nothing until its form
 * is saved. Resolves to null if it is cancelled.
 */
export async function uploadPicture(
  { localFiles, uploader, socket, timings }: OutboxContext,
  picked: PickedFile,
  { signal, onProgress }: PictureWatcher,
): Promise<Attachment | null> {
  const original = localFiles.describe(picked, true);
  const prepared = await localFiles.prepare(original);
  const parts = Array.isArray(prepared) ? prepared : [];
  const [file] = parts;
  try {
    if ('message' in prepared) throw new Error(prepared.message);
    for (let tries = UNTRIED; file;) {
      const outcome = await uploader.upload(file, {
        signal,
        onProgress: (sent) => onProgress(sent / file.size),
      });
      if (outcome.status === 'done') return outcome.attachment;
      if (outcome.status === 'cancelled') break;
      if (socket.isOffline()) throw noAnswerError();
      tries = afterFailure(tries, outcome, timings);
      if (tries.error) throw new Error(tries.error);
      await delay(waitUntil(tries.not_before, timings));
    }
    return null;
  } finally {
    // A copy that can't be removed now is swept at a later start.
    await localFiles.remove([original, ...parts]).catch(() => undefined);
    await localFiles.discardPicked([original]);
  }
}
