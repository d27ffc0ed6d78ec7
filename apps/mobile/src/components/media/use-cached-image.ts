import { useEffect, useEffectEvent, useState } from 'react';
import type { RemoteFile } from '../../attachments/cache-index';
import type { Priority } from '../../attachments/download-queue';
import type { LoadOptions, LoadOutcome } from '../../attachments/file-loader';
import { useAccount } from '../../store';

/** Brings a picture into the file cache, and keeps trying for as long as it is drawn. */
export function useCachedImage(file: RemoteFile, priority: () => Priority) {
  const { url, referrer } = file;
  const { fileCache } = useAccount();
  const [latest, setLatest] = useState<{ url: string; outcome: LoadOutcome } | null>(null);
  const outcome = latest?.url === url ? latest.outcome : null;
  const uri = outcome?.status === 'ready' ? outcome.uri : fileCache.peek(url);
  const load = useEffectEvent((options: LoadOptions) => fileCache.load(file, options));
  const currentPriority = useEffectEvent(priority);

  useEffect(() => {
    const unwanted = new AbortController();
    const { signal } = unwanted;
    const show = (next: LoadOutcome) => signal.aborted || setLatest({ url, outcome: next });
    void load({ signal, priority: () => currentPriority(), onSetback: show }).then(show);
    return () => unwanted.abort();
  }, [url, referrer.id]);

  return { uri, problem: !uri && outcome?.status === 'failed' ? outcome.message : null };
}
