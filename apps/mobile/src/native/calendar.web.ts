import { HOUR } from '@pgc/shared';
import { saveToDownloads } from './browser/blob-uris';
import type * as Phone from './calendar';

export const openCalendarFile: typeof Phone.openCalendarFile = (name, text) => {
  const mime = 'text/calendar';
  const uri = URL.createObjectURL(new Blob([text], { type: mime }));
  // A browser may ask before it reads the address.
  setTimeout(() => URL.revokeObjectURL(uri), HOUR);
  saveToDownloads({ uri, name, mime });
  return Promise.resolve();
};
