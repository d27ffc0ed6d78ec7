import type { BatchFile } from '../native/file-batch';
import type { CacheIndex } from './cache-index';
import { createNamer } from './distinct-names';
import type { FileLoader, LoadFailure, LoadOptions } from './file-loader';
import type { SentFile } from './sent-file';

export interface FeedProgress {
  /** The file whose turn it is, from 1. */
  position: number;
  /** Of all the bytes. */
  percent: number;
  setback: LoadFailure['reason'] | null;
}

interface FeedOptions {
  signal: AbortSignal;
  /** Whether to outlast a dead link, or fail with it. */
  waits: boolean;
  onProgress: (progress: FeedProgress) => void;
}

/** Passes files through the cache in order, one ahead of their reader, however many there are. */
export function createFileFeed(
  index: CacheIndex,
  loader: FileLoader,
  files: SentFile[],
  { signal, waits, onProgress }: FeedOptions,
) {
  const nameFor = createNamer();
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  const holds = new Map<SentFile, { release: () => void; wasCached: boolean }>();
  const missed = { gone: [] as string[], refused: [] as string[] };
  let position = 0;
  let bytesBefore = 0;

  function load(file: SentFile, options?: LoadOptions) {
    const { url, referrer } = file;
    if (!holds.has(file))
      holds.set(file, { release: loader.hold(url), wasCached: Boolean(index.get(url)) });
    return loader.load({ url, referrer, attachment: file }, { ...options, signal });
  }

  async function loadWithProgress(file: SentFile) {
    let received = 0;
    function report(setback: FeedProgress['setback']) {
      const percent = Math.floor((100 * (bytesBefore + received)) / totalBytes);
      onProgress({ position, percent, setback });
    }
    report(null);
    const outcome = await load(file, {
      onProgress(bytes) {
        if (bytes <= received) return;
        received = bytes;
        report(null);
      },
      onSetback: waits ? ({ reason }) => report(reason) : undefined,
    });
    bytesBefore += file.size;
    return outcome;
  }

  /** What was fetched only to be saved goes at once, or an album would evict someone's tickets. */
  async function letGo(file: SentFile) {
    const hold = holds.get(file);
    hold?.release();
    if (hold?.wasCached || loader.isBusy(file.url)) return;
    await index
      .update(file.url, (entry) => (entry?.kept || entry?.wanted ? entry : undefined))
      .catch(console.warn);
  }

  async function next(): Promise<BatchFile | null> {
    while (!signal.aborted) {
      const file = files[position++];
      if (!file) return null;
      const loading = loadWithProgress(file);
      const following = files[position];
      if (following) void load(following);
      const outcome = await loading;
      if (signal.aborted) break;
      if (outcome.status === 'ready') {
        return {
          uri: outcome.uri,
          name: nameFor(file.name),
          mime: file.mime,
          sentAt: file.sentAt,
          finish(result) {
            if (result === 'refused') missed.refused.push(file.name);
            return letGo(file);
          },
        };
      }
      if (outcome.status === 'failed' && outcome.reason !== 'gone')
        throw new Error(outcome.message);
      // A deletion that arrives in mid-download cancels it.
      missed.gone.push(file.name);
    }
    throw new Error('Cancelled');
  }

  return { next, missed, close: () => holds.forEach(({ release }) => release()) };
}
