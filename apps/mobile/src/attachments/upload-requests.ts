import { Attachment, endpoints, UPLOAD_PATH, UploadStatus, type ByteRange } from '@pgc/shared';
import { createApi } from '../api/create-api';
import { errorFromAnswer, RequestError } from '../api/request-error';
import type { FilePiece, HttpAnswer } from '../native/ports';
import { delay, type Timings } from '../ws/timings';
import { authorised, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { guardAgainstStall } from './stall-guard';

/** The answer to a file's last piece waits for its conversion. */
const LAST_ANSWER_PATIENCE = 5;

export type UploadRequests = ReturnType<typeof createUploadRequests>;

export const wentUnanswered = (error: unknown) =>
  !(error instanceof RequestError) || error.status === 0;

export function pieceOf(file: LocalFile, [start, end]: ByteRange): FilePiece {
  const isPart = end - start < file.size;
  const place = isPart && { offset: start, total_size: file.size, any_order: true };
  return { start, end, fields: { name: file.name, upload_id: file.id, ...place } };
}

function readAnswer({ status, body }: HttpAnswer): UploadStatus {
  const attachment = Attachment.safeParse(body).data;
  const stored = attachment
    ? { received: attachment.size, attachment }
    : UploadStatus.safeParse(body).data;
  if (status >= 300 || !stored) throw errorFromAnswer(status, body);
  return stored;
}

export function createUploadRequests(context: FileContext, timings: Timings) {
  const { files, online } = context.device;
  const { uploadStallMs: stallMs, firstRetryMs } = timings;
  const api = createApi(context.serverUrl, { token: context.token, timeoutMs: stallMs });

  /** Tries often, for a few seconds. A longer drop is for the caller to sit out. */
  async function throughDrop<Answer>(request: () => Promise<Answer>, signal?: AbortSignal) {
    const pauseMs = firstRetryMs / 4;
    const giveUpAt = performance.now() + 5 * firstRetryMs;
    for (;;) {
      try {
        return await request();
      } catch (error) {
        const mayPass = wentUnanswered(error) && online.current() && performance.now() < giveUpAt;
        if (!mayPass || signal?.aborted) throw error;
      }
      await delay(pauseMs);
    }
  }

  return {
    askStatus: (id: string, signal: AbortSignal) =>
      throughDrop(() => api.call(endpoints.getUploadStatus, { params: { id } }, signal), signal),

    discard: (id: string) => api.call(endpoints.discardUpload, { params: { id } }),

    async sendPiece(
      file: LocalFile,
      [start, end]: ByteRange,
      cancel: AbortSignal,
      onProgress: (bytesOfPiece: number) => void,
    ) {
      if ((await files.sizeOf(file.key)) !== file.size) {
        throw new RequestError(400, {
          code: 'file_missing',
          message: 'This file is no longer on this device',
        });
      }
      const size = end - start;
      const answer = await guardAgainstStall(stallMs, cancel, ({ signal, moved }) =>
        files.upload(file.key, pieceOf(file, [start, end]), {
          ...authorised(context, UPLOAD_PATH),
          signal,
          onProgress(bytes) {
            moved(start + bytes >= file.size ? LAST_ANSWER_PATIENCE * stallMs : stallMs);
            if (!signal.aborted) onProgress(Math.min(bytes, size));
          },
        }),
      );
      return readAnswer(answer);
    },
  };
}
