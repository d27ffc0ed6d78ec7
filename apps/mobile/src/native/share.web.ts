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

export const shareFile: typeof Phone.shareFile = async (file) => {
  try {
    const outcome = await openShareSheet({
      files: [new File([blobAt(file.uri)], file.name, { type: file.mime })],
    });
    if (outcome) return outcome;
    saveToDownloads(file);
    return { status: 'downloaded' };
  } catch {
    return failed("This couldn't be shared");
  }
};
