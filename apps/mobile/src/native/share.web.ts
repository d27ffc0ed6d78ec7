import { blobAt, saveToDownloads } from './browser/blob-uris';
import { copyText } from './clipboard';
import { failed, type ShareOutcome } from './outcomes';
import type * as Phone from './share';

/** Null when the browser has no share sheet, or will not open it for this. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!navigator.canShare?.(data)) return null;
  try {
    await navigator.share(data);
    return { status: 'shared' };
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError'
      ? { status: 'cancelled' }
      : null;
  }
}

export const shareText: typeof Phone.shareText = async (text) =>
  (await openShareSheet({ text })) ??
  copyText(text).then(
    (): ShareOutcome => ({ status: 'copied' }),
    () => failed("This couldn't be copied"),
  );

export const shareFiles: typeof Phone.shareFiles = async (files) => {
  try {
    const outcome = await openShareSheet({
      files: files.map(({ uri, name, mime }) => new File([blobAt(uri)], name, { type: mime })),
    });
    if (outcome) return outcome;
    files.forEach(saveToDownloads);
    return { status: 'downloaded' };
  } catch {
    return failed("This couldn't be shared");
  }
};

export const shareFile: typeof Phone.shareFile = (file) => shareFiles([file]);
