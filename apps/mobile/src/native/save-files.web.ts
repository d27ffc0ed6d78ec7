import { safeFileName } from '@pgc/shared';
import { blobAt, saveToDownloads } from './browser/blob-uris';
import { saveStream } from './browser/save-stream';
import { zipOf } from './browser/zip-stream';
import type * as Phone from './save-files';

/** One file is downloaded as itself, and several as one ZIP. */
export const saveFiles: typeof Phone.saveFiles = async (first, rest) => {
  if (rest.count === 1) {
    saveToDownloads(first);
    return { status: 'saved' };
  }
  const name = safeFileName(`${rest.title.replace(/[/\\]/g, '-')}.zip`);
  return { status: await saveStream(zipOf(first, rest, blobAt), name, rest.signal) };
};
