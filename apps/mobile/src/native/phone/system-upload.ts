import { File, UploadType } from 'expo-file-system';
import type { FilePiece, Transfer } from '../ports';
import { withPieceAsFile } from './piece-file';

/** Uploads through iOS's background URLSession. The server is asked afterwards what arrived. */
export async function uploadThroughSystem(
  key: string,
  piece: FilePiece,
  { url, headers, signal }: Omit<Transfer, 'onProgress'>,
): Promise<void> {
  const fields = Object.entries(piece.fields).map(
    ([name, value]) => [name, String(value)] as const,
  );
  await withPieceAsFile(key, piece, (uri) => {
    const task = new File(uri).createUploadTask(url, {
      sessionType: 'background',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: Object.fromEntries(fields),
      headers,
      signal,
    });
    return task.uploadAsync().finally(() => task.release());
  }).catch((error: unknown) => signal.aborted || console.warn(error));
}
