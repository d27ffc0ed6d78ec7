import { SECOND } from '@pgc/shared';
import { useEffect, useState } from 'react';
import type { LoadOutcome, RemoteFile } from '../../attachments/file-cache';
import { useAccount, useConnection } from '../../store';

const RETRY_DELAYS = [SECOND, 5 * SECOND, 30 * SECOND];

/** Brings a picture into the file cache. It tries again after a failure and on reconnecting. */
export function useCachedImage({ url, name, scope, expiresAt }: RemoteFile) {
  const { fileCache } = useAccount();
  const { offline } = useConnection();
  const [latest, setLatest] = useState<{ url: string; outcome: LoadOutcome } | null>(null);
  const outcome = latest?.url === url ? latest.outcome : null;
  const uri = fileCache.peek(url) ?? (outcome?.status === 'ready' ? outcome.uri : null);
  const loaded = uri !== null;

  useEffect(() => {
    if (loaded) return;
    const unwanted = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function load([delay, ...laterDelays]: number[]) {
      const { signal } = unwanted;
      const result = await fileCache.load({ url, name, scope, expiresAt }, { signal });
      if (signal.aborted) return;
      setLatest({ url, outcome: result });
      if (delay && result.status === 'failed' && result.reason !== 'gone' && !offline) {
        retry = setTimeout(() => void load(laterDelays), delay);
      }
    }
    void load(RETRY_DELAYS);
    return () => {
      unwanted.abort();
      clearTimeout(retry);
    };
  }, [fileCache, url, name, scope, expiresAt, offline, loaded]);

  return { uri, problem: !loaded && outcome?.status === 'failed' ? outcome.message : null };
}
