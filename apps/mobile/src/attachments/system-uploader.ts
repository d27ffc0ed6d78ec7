import { endpoints, firstGap, limits, SECOND, UPLOAD_PATH, type ByteRange } from '@pgc/shared';
import { createApi } from '../api/create-api';
import { authorised, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { pieceOf } from './upload-requests';

/** The app is about to be suspended, and sending some bytes twice does no harm. */
const ASK_MS = 3 * SECOND;

function missingPieces(stored: ByteRange[], size: number): ByteRange[] {
  const pieces: ByteRange[] = [];
  for (let gap = firstGap(stored, [0, size]); gap;) {
    const end = Math.min(gap[1], gap[0] + limits.uploadPieceBytes);
    pieces.push([gap[0], end]);
    gap = firstGap(stored, [end, size]);
  }
  return pieces;
}

export type SystemUploader = ReturnType<typeof createSystemUploader>;

/**
 * Gives the system all that the server lacks of a file at once, because a suspended app cannot start
 * the next piece. The ordinary upload then finds it stored. Null where the system takes no uploads.
 */
export function createSystemUploader(context: FileContext) {
  const { upload } = context.device.background;
  if (!upload) return null;
  const api = createApi(context.serverUrl, { token: context.token, timeoutMs: ASK_MS });

  return async (file: LocalFile, signal: AbortSignal): Promise<void> => {
    const status = await api
      .call(endpoints.getUploadStatus, { params: { id: file.id } }, signal)
      .catch(() => null);
    if (status?.attachment || signal.aborted) return;
    const stored: ByteRange[] = [[0, status?.received ?? 0], ...(status?.ahead ?? [])];
    const transfer = { ...authorised(context, UPLOAD_PATH), signal };
    await Promise.all(
      missingPieces(stored, file.size).map((range) =>
        upload(file.key, pieceOf(file, range), transfer),
      ),
    );
  };
}
