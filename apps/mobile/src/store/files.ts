import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { HeldFile } from '../attachments/file-cache';
import { useAccount } from './providers';

/** Where the file at `url` stands on this device. */
export function useFileStatus(url: string) {
  const { fileCache } = useAccount();
  const entry = useSyncExternalStore(fileCache.subscribe, () => fileCache.entry(url));
  const progress = useStore(fileCache.documents.progress, (all) => all[url]);
  const held = typeof entry?.size === 'number';
  const isAwaited = entry?.wanted === 'awaited' && !held;
  return {
    held,
    kept: entry?.kept === true,
    /** Null unless the person has asked for the file, and it is still on its way. */
    download: isAwaited ? (progress ?? { fraction: 0, setback: null }) : null,
  };
}
export type FileStatus = ReturnType<typeof useFileStatus>;

/** The first of these files that is on the device. */
export function useFirstHeld(urls: string[]): string | undefined {
  const { fileCache } = useAccount();
  return useSyncExternalStore(fileCache.subscribe, () => urls.find(fileCache.has));
}

/** The files of messages that the device holds; null while they are read, or not `wanted`. */
export function useHeldFiles(wanted: boolean): HeldFile[] | null {
  const { fileCache } = useAccount();
  const [held, setHeld] = useState<HeldFile[] | null>(null);
  useEffect(() => {
    if (!wanted) return;
    fileCache.held().then(setHeld, () => setHeld([]));
    return () => setHeld(null);
  }, [fileCache, wanted]);
  return wanted ? held : null;
}
