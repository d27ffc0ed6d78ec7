import { saveToDownloads } from './browser/blob-uris';
import type * as Phone from './save-photo';

export const savePhoto: typeof Phone.savePhoto = (file) => {
  saveToDownloads(file);
  return Promise.resolve({ status: 'saved' });
};
