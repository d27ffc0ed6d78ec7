import { OFFLINE_MESSAGE } from '../api/request-error';
import { retryDelay, type Timings } from '../ws/timings';
import type { CacheIndex, RemoteFile } from './cache-index';
import { createDownloadQueue } from './download-queue';
import { download } from './downloader';
import type { FileContext } from './file-context';
import { createSharedJobs, type JobControls, type Watcher } from './shared-jobs';

const failureMessages = {
  offline: OFFLINE_MESSAGE,
  gone: "This file isn't available any more",
  interrupted: "This file couldn't be downloaded",
};

export interface LoadFailure {
  status: 'failed';
  reason: keyof typeof failureMessages;
  message: string;
}
export type FetchOutcome = { status: 'stored' } | { status: 'cancelled' } | LoadFailure;
export type LoadOutcome = { status: 'ready'; uri: string } | { status: 'cancelled' } | LoadFailure;

export interface LoadOptions extends Watcher {
  /** Makes the load keep trying until the file is here or gone, and hears of each failed try. */
  onSetback?: (failure: LoadFailure) => void;
}

const failure = (reason: LoadFailure['reason']): LoadFailure => ({
  status: 'failed',
  reason,
  message: failureMessages[reason],
});

/** Stores a file under `key`, and resolves to its size. */
type Source = (key: string, job: JobControls) => Promise<number | null | 'gone'>;

interface LoaderOptions {
  timings: Timings;
  stallMs: number;
  onStored: () => void;
}

export type FileLoader = ReturnType<typeof createFileLoader>;

/** Brings files into the cache, each once, however many ask for it. */
export function createFileLoader(
  context: FileContext,
  index: CacheIndex,
  { timings, stallMs, onStored }: LoaderOptions,
) {
  const { files, online } = context.device;
  const jobs = createSharedJobs<FetchOutcome>({ status: 'cancelled' });
  const inTurn = createDownloadQueue();
  const resting = new Set<() => void>();
  const underWay = new Set<{ url: string }>();
  let stopped = false;
  index.subscribe((url) => index.get(url) ?? jobs.stop(url));

  const obtain = (url: string, source: Source, watcher: Watcher) =>
    jobs.join(url, watcher, async (job) => {
      const key = index.keyOf(url);
      try {
        if (!index.get(url)) return failure('interrupted');
        const heldSize = await files.sizeOf(key);
        const size = heldSize ?? (await source(key, job));
        if (size === 'gone') return failure('gone');
        if (size !== index.get(url)?.size) await index.amend(url, () => ({ size }));
        if (heldSize === null) onStored();
        return { status: 'stored' };
      } catch {
        return failure(online.current() ? 'interrupted' : 'offline');
      } finally {
        // Its last referrer went meanwhile, and bytes may have been stored since.
        if (!index.get(url)) await index.eraseIfOrphan(key).catch(console.warn);
      }
    });

  const fromServer =
    (url: string): Source =>
    (key, job) =>
      inTurn(job, (signal) =>
        download(context, { url, key, signal, stallMs, onProgress: job.report }),
      );

  const rest = (failures: number, signal?: AbortSignal) =>
    new Promise<void>((resolve) => {
      const timer = setTimeout(wake, retryDelay(failures, timings));
      function wake() {
        clearTimeout(timer);
        resting.delete(wake);
        signal?.removeEventListener('abort', wake);
        resolve();
      }
      resting.add(wake);
      signal?.addEventListener('abort', wake);
    });

  const retryNow = () => resting.forEach((wake) => wake());

  /** A try that moved forward is always followed by another. */
  async function keepTrying(url: string, options: LoadOptions): Promise<FetchOutcome> {
    const wasKnown = Boolean(index.get(url));
    let furthest: number | undefined;
    let failures = 0;
    while (!stopped) {
      let advanced = false;
      const outcome = await obtain(url, fromServer(url), {
        ...options,
        onProgress(bytes) {
          advanced ||= bytes > (furthest ?? bytes);
          furthest = Math.max(furthest ?? 0, bytes);
          options.onProgress?.(bytes);
        },
      });
      if (outcome.status !== 'failed') return outcome;
      if (outcome.reason === 'gone') await index.update(url, () => undefined).catch(console.warn);
      if (wasKnown && !index.get(url)) return failure('gone');
      if (advanced) failures = 0;
      else if (options.onSetback) options.onSetback(outcome);
      else return outcome;
      await rest(failures++, options.signal);
    }
    return { status: 'cancelled' };
  }

  /** Keeps a file from being evicted, until the returned function is called. */
  function hold(url: string): () => void {
    const held = { url };
    underWay.add(held);
    return () => void underWay.delete(held);
  }

  /** Downloads a file that the index knows. */
  function fetchFile(url: string, options: LoadOptions): Promise<FetchOutcome> {
    const release = hold(url);
    return keepTrying(url, options).finally(release);
  }

  return {
    inTurn,
    hold,
    fetchFile,
    retryNow,
    isBusy: (url: string) => [...underWay].some((fetching) => fetching.url === url),

    load: async (file: RemoteFile, options: LoadOptions = {}): Promise<LoadOutcome> => {
      if (stopped) return { status: 'cancelled' };
      // A full disk must not keep a stored file from opening.
      await index.record(file).catch(console.warn);
      const outcome = await fetchFile(file.url, options);
      if (outcome.status !== 'stored') return outcome;
      return files.uriOf(index.keyOf(file.url)).then(
        (uri) => ({ status: 'ready', uri }),
        () => failure('interrupted'),
      );
    },

    /** Fills the cache from a file that is on this device already. */
    async copy(localKey: string, file: RemoteFile) {
      await index.record(file).catch(console.warn);
      await obtain(file.url, (key) => files.copy(localKey, key).then(() => files.sizeOf(key)), {});
    },

    stop(): Promise<void> {
      stopped = true;
      retryNow();
      return jobs.stopAll();
    },
  };
}
