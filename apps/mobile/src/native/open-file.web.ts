import { HOUR } from '@pgc/shared';
import { blobAt, saveToDownloads } from './browser/blob-uris';
import { plainTextType } from './browser/text-type';
import type * as Phone from './open-file';
import { failed, type DeviceFile, type OpenOutcome } from './outcomes';

function openInTab({ uri, name }: DeviceFile, type: string): OpenOutcome {
  if (navigator.userActivation?.isActive === false) return { status: 'needs_tap' };
  const address = URL.createObjectURL(new File([blobAt(uri)], name, { type }));
  // The tab reads the address again to reload or save.
  setTimeout(() => URL.revokeObjectURL(address), HOUR);
  const tab = window.open(address, '_blank');
  if (!tab) return { status: 'needs_tap' };
  tab.opener = null;
  return { status: 'opened' };
}

export const openFile: typeof Phone.openFile = async (file) => {
  try {
    if (file.mime === 'application/pdf') return openInTab(file, file.mime);
    if (file.mime.startsWith('text/plain')) {
      const bytes = new Uint8Array(await blobAt(file.uri).arrayBuffer());
      return openInTab(file, plainTextType(bytes));
    }
    saveToDownloads(file);
    return { status: 'opened' };
  } catch {
    return failed("This file couldn't be opened");
  }
};
