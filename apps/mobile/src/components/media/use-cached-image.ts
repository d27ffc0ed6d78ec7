import { useEffect, useEffectEvent, useState } from 'react';
import type { LoadOutcome, RemoteFile } from '../../attachments/file-cache';
import { useAccount, useConnection } from '../../store';
import { defaultTimings, retryDelay } from '../../ws/timings';

/** Brings a picture into the file cache, and keeps trying for as long as it is shown. */
export function useCachedImage(file: RemoteFile) {
  const { url, referrer } = file;
  const { fileCache } = useAccount();
  const { offline } = useConnection();
  const [latest, setLatest] = useState<{ url: string; outcome: LoadOutcome } | null>(null);
  const outcome = latest?.url === url ? latest.outcome : null;
  const uri = fileCache.peek(url) ?? (outcome?.status === 'ready' ? outcome.uri : null);
  const loadOnce = useEffectEvent((signal: AbortSignal) => fileCache.load(file, { signal }));

  useEffect(() => {
    const unwanted = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function load(failures: number) {
      const result = await loadOnce(unwanted.signal);
      if (unwanted.signal.aborted) return;
      setLatest({ url, outcome: result });
      if (result.status === 'failed' && result.reason !== 'gone' && !offline) {
        retry = setTimeout(() => void load(failures + 1), retryDelay(failures, defaultTimings));
      }
    }
    void load(0);
    return () => {
      unwanted.abort();
      clearTimeout(retry);
    };
  }, [url, referrer.id, offline]);

  return { uri, problem: !uri && outcome?.status === 'failed' ? outcome.message : null };
}
