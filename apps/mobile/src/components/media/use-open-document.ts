import { useEffect, useRef, useState } from 'react';
import { describeError } from '../../api/request-error';
import type { LoadOutcome } from '../../attachments/file-cache';
import type { Referrer } from '../../attachments/referrers';
import { openFile } from '../../native/open-file';
import type { DeviceFile } from '../../native/outcomes';
import { useAccount } from '../../store';
import { confirmThen } from '../confirm';
import { isUploaded, type ShownFile } from './Thumbnail';
import { offerFile } from './offer-file';

export type Opening =
  | { stage: 'downloading'; fraction: number }
  | { stage: 'downloaded' }
  | { stage: 'failed'; message: string }
  | null;

async function showInViewer(file: DeviceFile): Promise<Opening> {
  const outcome = await openFile(file);
  if (outcome.status === 'needs_tap') return { stage: 'downloaded' };
  if (outcome.status === 'failed') return { stage: 'failed', message: outcome.message };
  if (outcome.status === 'no_app') {
    const title = 'No app on this phone opens this file';
    const message = 'You can share it to another app or device.';
    confirmThen({ title, message, action: 'Share' }, () => offerFile(file));
  }
  return null;
}

/** Downloads a document, unless it is on this device already, and hands it to the system. */
export function useOpenDocument(file: ShownFile, referrer: Referrer) {
  const { fileCache, localFiles } = useAccount();
  const [opening, setOpening] = useState<Opening>(null);
  const download = useRef<AbortController>(null);
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  async function load(signal: AbortSignal): Promise<LoadOutcome> {
    if (!isUploaded(file)) return { status: 'ready', uri: await localFiles.uri(file) };
    const onProgress = (bytes: number) =>
      setOpening({ stage: 'downloading', fraction: bytes / file.size });
    if (!fileCache.peek(file.url)) onProgress(0);
    return fileCache.load({ url: file.url, name: file.name, referrer }, { signal, onProgress });
  }

  async function loadAndShow(signal: AbortSignal): Promise<Opening> {
    const loaded = await load(signal);
    if (loaded.status === 'failed') return { stage: 'failed', message: loaded.message };
    // A download that was left behind still fills the cache, but opens over no other screen.
    if (loaded.status === 'cancelled' || !onScreen.current) return null;
    return showInViewer({ uri: loaded.uri, name: file.name, mime: file.mime });
  }

  function open() {
    if (download.current) return;
    download.current = new AbortController();
    void loadAndShow(download.current.signal)
      .then(setOpening, (error) => setOpening({ stage: 'failed', message: describeError(error) }))
      .finally(() => (download.current = null));
  }

  return { opening, open, cancel: () => download.current?.abort() };
}
