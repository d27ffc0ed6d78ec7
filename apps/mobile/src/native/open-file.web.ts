import { fileTypes } from '@pgc/shared';
import { saveToDownloads } from './browser/blob-uris';
import type * as Phone from './open-file';

export const openFile: typeof Phone.openFile = (file) => {
  const isReadable = [fileTypes.pdf, fileTypes.txt].some(({ mime }) => file.mime.startsWith(mime));
  if (!isReadable) saveToDownloads(file);
  return Promise.resolve({ status: isReadable ? 'for_reader' : 'opened' });
};
