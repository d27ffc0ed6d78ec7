import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { DAY, MINUTE } from '@pgc/shared';
import type { Transfer } from '../ports';

const PROGRESS_INTERVAL_MS = 100;

/** Resolves with the HTTP status. Rejects when the answer did not arrive whole. */
export function downloadTo(path: string, transfer: Transfer): Promise<number> {
  return new Promise((resolve, reject) => {
    const cutOff = () => reject(new Error('The download was cut off'));
    if (transfer.signal.aborted) return cutOff();

    let announcedBytes = 0;
    const { jobId, promise } = downloadFile({
      fromUrl: transfer.url,
      toFile: path,
      headers: transfer.headers,
      cacheable: false,
      // The caller decides when a transfer has stalled; the library's own limits are too short.
      connectionTimeout: MINUTE,
      readTimeout: MINUTE,
      backgroundTimeout: DAY,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ contentLength }) => (announcedBytes = contentLength),
      progress: ({ bytesWritten }) => transfer.onProgress(bytesWritten),
      // When iOS could resume a broken download it calls this, and never settles the promise.
      resumable: cutOff,
    });
    transfer.signal.addEventListener('abort', () => {
      stopDownload(jobId);
      cutOff();
    });
    promise.then(({ statusCode, bytesWritten }) => {
      if (statusCode === 200 && bytesWritten < announcedBytes) cutOff();
      else resolve(statusCode);
    }, reject);
  });
}
