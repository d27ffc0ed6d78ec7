import { fileTypes, MB, type Attachment } from '@pgc/shared';
import { createStore } from 'zustand/vanilla';
import type { CacheEntry, CacheIndex } from './cache-index';
import { isGone } from './downloader';
import type { FileContext } from './file-context';
import type { FetchOutcome, FileLoader, LoadFailure } from './file-loader';
import type { Referrer } from './referrers';

const AUTO_DOWNLOAD_BYTES = 2 * MB;

export interface DownloadProgress {
  /** From 0 to 1, in whole percent. */
  fraction: number;
  /** Why it stands still, until the next try moves it. */
  setback: LoadFailure['reason'] | null;
}

/** Downloads that belong to no screen: the index remembers them, so they go on after a restart. */
export function createOfflineDocuments(
  context: FileContext,
  index: CacheIndex,
  loader: FileLoader,
) {
  const progress = createStore<Record<string, DownloadProgress>>(() => ({}));
  const running = new Map<string, { cancel: () => void; outcome: Promise<FetchOutcome> }>();
  const lifetime = new AbortController();
  let readerIsWanted = false;
  let keptAreInDoubt = false;

  function report(url: string, change: Partial<DownloadProgress>) {
    const before = progress.getState()[url] ?? { fraction: 0, setback: null };
    const after = { ...before, ...change };
    if (after.fraction !== before.fraction || after.setback !== before.setback) {
      progress.setState({ [url]: after });
    }
  }

  async function finish({ url, attachment }: CacheEntry, signal: AbortSignal) {
    const outcome = await loader.fetchFile(url, {
      signal,
      priority: () => index.get(url)?.wanted ?? 'background',
      onSetback: ({ reason }) => report(url, { setback: reason }),
      onProgress(bytes) {
        const fraction = Math.floor((100 * bytes) / (attachment?.size ?? Infinity)) / 100;
        const hasMoved = fraction !== (progress.getState()[url]?.fraction ?? 0);
        if (hasMoved) report(url, { fraction, setback: null });
      },
    });
    if (outcome.status === 'stored') {
      await index.amend(url, () => ({ wanted: undefined })).catch(console.warn);
    }
    return outcome;
  }

  /** A PDF on the device is no use offline without what shows it. */
  function fetchReader() {
    if (readerIsWanted) return;
    readerIsWanted = true;
    loader
      .inTurn({ priority: () => 'idle', signal: lifetime.signal }, (signal) =>
        context.device.files.storePdfReader(signal),
      )
      .catch(() => (readerIsWanted = false));
  }

  /** Starts or ends a download, as its entry says. Another tab may have changed that. */
  function follow(url: string) {
    const entry = index.get(url);
    const current = running.get(url);
    if (entry?.wanted && !current) {
      const controller = new AbortController();
      running.set(url, {
        cancel: () => controller.abort(),
        outcome: finish(entry, controller.signal),
      });
    } else if (current && !entry?.wanted) {
      current.cancel();
      running.delete(url);
      progress.setState(({ [url]: _ended, ...others }) => others, true);
    }
    const { attachment } = entry ?? {};
    if (index.has(url) && attachment?.url === url && attachment.mime === fileTypes.pdf.mime)
      fetchReader();
  }
  index.subscribe(follow);

  /** Asks the server whether each kept document still exists, now or when it is next reached. */
  async function verifyKept() {
    keptAreInDoubt = true;
    for (const { url, kept } of index.all()) {
      if (kept && (await isGone(context, url))) await index.update(url, () => undefined);
    }
    keptAreInDoubt = false;
  }

  const want = (attachment: Attachment, referrer: Referrer, marks: Partial<CacheEntry>) =>
    index.record({ url: attachment.url, attachment, referrer }, marks);

  return {
    progress,

    /** Fetches a small document ahead of need, unless its download was cancelled before. */
    async prefetch(file: Attachment, referrer: Referrer): Promise<void> {
      if (file.kind !== 'document' || file.size > AUTO_DOWNLOAD_BYTES) return;
      await index.open();
      if (!index.get(file.url)) await want(file, referrer, { wanted: 'background' });
    },

    /** Resolves when the document is here or gone, or its download is cancelled. */
    async download(file: Attachment, referrer: Referrer): Promise<FetchOutcome> {
      await want(file, referrer, { wanted: 'awaited' });
      return running.get(file.url)?.outcome ?? { status: 'stored' };
    },

    cancel: (url: string) => index.amend(url, () => ({ wanted: undefined, kept: false })),

    /** A kept document is downloaded, and never evicted. It still goes when it is deleted. */
    keep: (file: Attachment, referrer: Referrer, kept: boolean) =>
      want(file, referrer, kept ? { kept, wanted: 'awaited' } : { kept }),

    verifyKept,

    retryNow() {
      for (const { url } of index.all()) follow(url);
      if (keptAreInDoubt) verifyKept().catch(() => undefined);
    },

    stop: () => lifetime.abort(),
  };
}
