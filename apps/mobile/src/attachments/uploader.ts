import { MB, SECOND, type Attachment } from '@pgc/shared';
import { RequestError, serverAnswered } from '../api/request-error';
import { defaultTimings, type Timings } from '../ws/timings';
import type { FileContext } from './file-context';
import { createFileUpload } from './file-upload';
import type { LocalFile } from './local-file';
import { createPieceScheduler } from './piece-scheduler';
import { createUploadRequests, wentUnanswered } from './upload-requests';

const DEFAULT_WAIT_MS = 5 * SECOND;
/** For a smaller file the round trip costs too much, and its first piece's answer says the same. */
const ASK_FIRST_BYTES = MB;

export type UploadOutcome =
  | { status: 'done'; attachment: Attachment }
  | { status: 'cancelled' }
  | { status: 'unauthorized' }
  /** Trying again cannot help. */
  | { status: 'refused'; code: string; message: string }
  | { status: 'wait'; retryAfterMs: number }
  /** `advanced`: the server holds more of the file than before. */
  | { status: 'interrupted'; message: string; advanced: boolean };

export interface UploadOptions {
  /** Lanes take turns piece by piece. The files of one lane go in the order of their calls. */
  lane?: string;
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export type Uploader = ReturnType<typeof createUploader>;

function outcomeOfError(error: unknown, advanced: boolean): UploadOutcome {
  if (!(error instanceof RequestError) || wentUnanswered(error)) {
    return { status: 'interrupted', message: 'The upload was interrupted', advanced };
  }
  const { status, code, message, retryAfterMs = DEFAULT_WAIT_MS } = error;
  if (status === 429) return { status: 'wait', retryAfterMs };
  if (serverAnswered(error, 401)) return { status: 'unauthorized' };
  const isFinal =
    status === 413 || [400, 403, 415, 422].some((final) => serverAnswered(error, final));
  return isFinal
    ? { status: 'refused', code, message }
    : { status: 'interrupted', message, advanced };
}

/** The server holds the only record of an upload, so resuming needs no stored state here. */
export function createUploader(context: FileContext, timings: Timings = defaultTimings) {
  const requests = createUploadRequests(context, timings);
  const scheduler = createPieceScheduler();
  const running = new Map<AbortController, string>();
  /** Shows at the next try that a piece arrived, when its answer was lost. */
  const lastStored = new Map<string, number>();

  return {
    /** Rides out brief drops by itself, for as long as it gets further between them. */
    async upload(file: LocalFile, options: UploadOptions = {}): Promise<UploadOutcome> {
      if (options.signal?.aborted) return { status: 'cancelled' };
      const controller = new AbortController();
      const cancel = () => controller.abort();
      options.signal?.addEventListener('abort', cancel);
      running.set(controller, file.id);
      const { lane = '', onProgress } = options;
      const { signal } = controller;
      const upload = createFileUpload(requests, scheduler, file, { lane, signal, onProgress });
      let storedBefore = lastStored.get(file.id);
      try {
        if (storedBefore !== undefined || file.size > ASK_FIRST_BYTES) await upload.ask();
        storedBefore = Math.min(upload.storedBytes(), storedBefore ?? Infinity);
        const attachment = await upload.finish();
        lastStored.delete(file.id);
        return { status: 'done', attachment };
      } catch (error) {
        const [stored, before] = [upload.storedBytes(), storedBefore ?? 0];
        lastStored.set(file.id, Math.max(stored, before));
        return signal.aborted ? { status: 'cancelled' } : outcomeOfError(error, stored > before);
      } finally {
        options.signal?.removeEventListener('abort', cancel);
        running.delete(controller);
        upload.leave();
      }
    },

    /** Stops the upload and erases the server's copy, unless that is in use. */
    discard({ id }: Pick<LocalFile, 'id'>): Promise<void> {
      for (const [controller, fileId] of running) if (fileId === id) controller.abort();
      return requests.discard(id);
    },
  };
}
