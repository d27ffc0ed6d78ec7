import { Attachment, endpoints, limits, SECOND, UPLOAD_PATH, UploadStatus } from '@pgc/shared';
import axios from 'axios';
import { createApi } from '../api/create-api';
import { errorFromAnswer, RequestError, serverAnswered } from '../api/request-error';
import type { HttpAnswer } from '../native/ports';
import { authorised, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { createSlots } from './slots';
import { guardAgainstStall, STALL_MS } from './stall-guard';

const UPLOAD_SLOTS = 3;
const DEFAULT_WAIT_MS = 5 * SECOND;
/** Progress ends when the system takes the last byte: sending and converting are still to come. */
const ANSWER_PATIENCE = 4;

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
  /** Slots rotate between lanes, piece by piece. */
  lane?: string;
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
}

export type Uploader = ReturnType<typeof createUploader>;

function readAnswer({ status, body }: HttpAnswer): UploadStatus {
  const attachment = Attachment.safeParse(body).data;
  const stored = attachment
    ? { received: attachment.size, attachment }
    : UploadStatus.safeParse(body).data;
  if (status >= 300 || !stored) throw errorFromAnswer(status, body);
  return stored;
}

function outcomeOfError(error: unknown, advanced: boolean): UploadOutcome {
  if (!(error instanceof RequestError)) {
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

/** The server's count is the only record of an upload, so resuming needs no state here. */
export function createUploader(
  context: FileContext,
  { stallMs = STALL_MS }: { stallMs?: number } = {},
) {
  const { files } = context.device;
  const inSlot = createSlots(UPLOAD_SLOTS);
  /** Shows at the next try that a piece arrived, when its answer was lost. */
  const lastHeld = new Map<string, number>();

  function askWhatIsStored(file: LocalFile, options: UploadOptions) {
    const { url, headers } = authorised(
      context,
      endpoints.getUploadStatus.path.replace(':id', file.id),
    );
    return guardAgainstStall(stallMs, options.signal, async ({ signal }) => {
      const { status, data } = await axios.get<unknown>(url, {
        headers,
        signal,
        validateStatus: null,
      });
      return readAnswer({ status, body: data });
    });
  }

  async function sendPiece(file: LocalFile, start: number, options: UploadOptions) {
    if ((await files.sizeOf(file.key)) !== file.size) {
      throw new RequestError(400, {
        code: 'file_missing',
        message: 'This file is no longer on this device',
      });
    }
    const end = Math.min(file.size, start + limits.uploadPieceBytes);
    const position = end - start < file.size && { offset: start, total_size: file.size };
    const fields = { name: file.name, upload_id: file.id, ...position };
    const answer = await guardAgainstStall(stallMs, options.signal, ({ signal, moved }) =>
      files.upload(
        file.key,
        { start, end, fields },
        {
          ...authorised(context, UPLOAD_PATH),
          signal,
          onProgress(bytes) {
            moved(start + bytes >= end ? ANSWER_PATIENCE * stallMs : stallMs);
            if (!signal.aborted) options.onProgress?.(Math.min(end, start + bytes));
          },
        },
      ),
    );
    // A conflict means that another tab got further, or that the earlier pieces were swept.
    return answer.status === 409 ? askWhatIsStored(file, options) : readAnswer(answer);
  }

  return {
    /** Erases the server's copy unless something refers to it. Never rejects. */
    async discard({ id }: Pick<LocalFile, 'id'>): Promise<void> {
      await createApi(context.serverUrl, { token: context.token })
        .call(endpoints.discardUpload, { params: { id } })
        .catch(() => undefined);
    },
    async upload(file: LocalFile, options: UploadOptions = {}): Promise<UploadOutcome> {
      let advanced = false;
      try {
        let stored = await inSlot(options, () => askWhatIsStored(file, options));
        const heldBefore = Math.min(stored.received, lastHeld.get(file.id) ?? Infinity);
        // Enough to start over once, yet a server that keeps losing pieces cannot hold us forever.
        let piecesLeft = 2 * Math.ceil(file.size / limits.uploadPieceBytes);
        while (!stored.attachment) {
          if (piecesLeft-- === 0) return outcomeOfError(null, false);
          const start = stored.received;
          advanced = start > heldBefore;
          lastHeld.set(file.id, start);
          options.onProgress?.(start);
          stored = await inSlot(options, () => sendPiece(file, start, options));
        }
        lastHeld.delete(file.id);
        options.onProgress?.(file.size);
        return { status: 'done', attachment: stored.attachment };
      } catch (error) {
        return options.signal?.aborted ? { status: 'cancelled' } : outcomeOfError(error, advanced);
      }
    },
  };
}
