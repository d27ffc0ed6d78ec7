import { fileTypes, MB, type Attachment, type Message } from '@pgc/shared';
import { OFFLINE_MESSAGE } from '../api/request-error';
import { createCacheIndex, type CacheEntry } from './cache-index';
import { authorised, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { isSame, referrerOf, urlsOf, withReferrer, type Referrer } from './referrers';
import { createSharedJobs, type JobControls, type Watcher } from './shared-jobs';
import { createSlots } from './slots';
import { guardAgainstStall, STALL_MS } from './stall-guard';

const CACHE_BYTES = 500 * MB;
/** Eviction goes this far below the bound, so that it does not run for every new file. */
const FILL_AFTER_EVICTION = 0.8;
/** A file counts as at least this share of the bound, which also bounds the number of entries. */
const SMALLEST_SHARE = 1 / 5000;

export interface RemoteFile {
  /** A path on the account's server. */
  url: string;
  /** Given for a document or a full photo, which then does not queue behind thumbnails. */
  name?: string;
  referrer: Referrer;
}

export type LoadOutcome =
  | { status: 'ready'; uri: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: keyof typeof failureMessages; message: string };

export type FileCache = ReturnType<typeof createFileCache>;

export { urlsOf };

const failureMessages = {
  offline: OFFLINE_MESSAGE,
  gone: "This file isn't available any more",
  interrupted: "This file couldn't be downloaded",
};

const failure = (reason: keyof typeof failureMessages): LoadOutcome => ({
  status: 'failed',
  reason,
  message: failureMessages[reason],
});

/** Puts a file under `key`, and tells how that went as an HTTP status. */
type Source = (key: string, job: JobControls) => Promise<{ status: number }>;

export function createFileCache(
  context: FileContext,
  { maxBytes = CACHE_BYTES, stallMs = STALL_MS }: { maxBytes?: number; stallMs?: number } = {},
) {
  const { files, online } = context.device;
  const jobs = createSharedJobs<RemoteFile, LoadOutcome>({ status: 'cancelled' });
  const index = createCacheIndex(context);
  const uris = new Map<string, string>();
  const thumbnailSlots = createSlots(3);
  const fileSlots = createSlots(2);
  let evicting = Promise.resolve();
  index.subscribe((url) => index.get(url) ?? uris.delete(url));

  async function obtain(file: RemoteFile, source: Source, watcher: Watcher): Promise<LoadOutcome> {
    const { url, referrer } = file;
    const key = index.keyOf(url);
    // A full disk must not keep a stored file from opening.
    await index
      .update(url, (entry) => ({
        size: null,
        ...entry,
        url,
        usedAt: Date.now(),
        referrers: withReferrer(entry?.referrers ?? [], referrer),
      }))
      .catch(console.warn);
    const outcome = await jobs.join(url, file, watcher, async (job) => {
      try {
        const answer = (await files.sizeOf(key)) === null ? await source(key, job) : null;
        const size = await files.sizeOf(key);
        if (size === null) return failure(answer?.status === 404 ? 'gone' : 'interrupted');
        const sized = (entry?: CacheEntry) =>
          entry && entry.size !== size ? { ...entry, size } : entry;
        if (!(await index.update(url, sized))) return files.remove(key).then(() => failure('gone'));
        const uri = await files.uriOf(key);
        uris.set(url, uri);
        return { status: 'ready', uri };
      } catch {
        return failure(online.current() ? 'interrupted' : 'offline');
      }
    });
    void evict();
    return outcome;
  }

  /** Takes referrers off the files at `urls`, or off all. */
  async function dropReferrers(isGone: (referrer: Referrer) => boolean, urls?: string[]) {
    await index.open();
    const entries = urls ? urls.flatMap((url) => index.get(url) ?? []) : index.all();
    for (const { url, referrers } of entries.filter((entry) => entry.referrers.some(isGone))) {
      if (referrers.every(isGone)) await jobs.stop((file) => file.url === url);
      await index.update(
        url,
        (entry) => entry && { ...entry, referrers: entry.referrers.filter((one) => !isGone(one)) },
      );
    }
  }

  async function evictNow() {
    await dropReferrers(({ expiresAt = Infinity }) => expiresAt <= Date.now());
    const weightOf = ({ size }: CacheEntry) => Math.max(size ?? 0, maxBytes * SMALLEST_SHARE);
    let weight = index.all().reduce((sum, entry) => sum + weightOf(entry), 0);
    if (weight <= maxBytes) return;
    for (const entry of index.all().sort((a, b) => a.usedAt - b.usedAt)) {
      if (weight <= maxBytes * FILL_AFTER_EVICTION) return;
      if (jobs.isRunning(entry.url)) continue;
      weight -= weightOf(entry);
      await index.update(entry.url, () => undefined);
    }
  }

  /** Removes expired files, and the least recently used ones when over the bound. */
  const evict = () => (evicting = evicting.then(evictNow).catch(console.warn));
  void evict();

  /** Says that `referrer` now shows the files at `urls`, and no others. */
  async function retain(referrer: Referrer, urls: (string | null | undefined)[]): Promise<void> {
    await index.open();
    const isIt = (other: Referrer) => isSame(other, referrer);
    const former = index.urlsReferredBy(referrer.id).filter((url) => !urls.includes(url));
    await dropReferrers(isIt, former);
    for (const url of urls) {
      if (!url || index.get(url)?.referrers.some(isIt) !== false) continue;
      await index.update(
        url,
        (entry) => entry && { ...entry, referrers: withReferrer(entry.referrers, referrer) },
      );
    }
  }

  const fromServer =
    (file: RemoteFile): Source =>
    (key, job) =>
      (file.name ? fileSlots : thumbnailSlots)(job, () =>
        guardAgainstStall(stallMs, job.signal, ({ signal, moved }) =>
          files.download(key, {
            ...authorised(context, file.url),
            signal,
            onProgress(bytes) {
              moved();
              job.report(bytes);
            },
          }),
        ),
      );

  const fromDevice =
    (localKey: string): Source =>
    async (key) => {
      // Copying takes time, and half a file must never be found under `key`.
      const copy = `${localKey}.copy`;
      await files.keep(await files.uriOf(localKey), copy);
      await files.move(copy, key);
      return { status: 200 };
    };

  return {
    /** The address of a file that was already loaded in this run. */
    peek: (url: string) => uris.get(url) ?? null,

    load: (file: RemoteFile, watcher: Watcher = {}) => obtain(file, fromServer(file), watcher),

    /** Spares the sender a download of what they have just sent. */
    async adopt(
      file: LocalFile,
      { url, thumbnail_url }: Attachment,
      holderId: string,
    ): Promise<void> {
      const referrer = referrerOf.draft(holderId);
      if (file.kind === 'document') {
        await obtain({ url, referrer }, fromDevice(file.key), {});
      } else if (thumbnail_url && file.thumbnailKey && file.mime === fileTypes.jpeg.mime) {
        // The server may redraw a transparent picture, so only a JPEG is sure to look the same.
        await obtain({ url: thumbnail_url, referrer }, fromDevice(file.thumbnailKey), {});
      }
    },

    retain,
    forget: (urls: string[]) => dropReferrers(({ kind }) => kind === 'draft', urls),

    retainMessage: (message: Message) =>
      retain(referrerOf.message(message), [
        ...urlsOf(message.attachments),
        message.link_preview?.image_url,
      ]),

    /** Says that these referrers, or holders of referrers, are gone. */
    release(ids: readonly string[]): Promise<void> {
      const gone = new Set(ids);
      return dropReferrers(
        ({ id, holders }) => gone.has(id) || holders.some((one) => gone.has(one)),
      );
    },

    /** Says that these adopted uploads will not be sent after all. */
    releaseUploads: (uploads: readonly Attachment[]) =>
      dropReferrers(({ kind }) => kind === 'draft', urlsOf(uploads)),

    /** All the content on the server that keeps a file here. */
    async referrers(): Promise<Referrer[]> {
      await index.open();
      const all = index.all().flatMap((entry) => entry.referrers);
      const sent = all.filter(({ kind }) => kind !== 'draft');
      return [...new Map(sent.map((referrer) => [referrer.id, referrer])).values()];
    },

    size: (): Promise<number> =>
      evict().then(() => index.all().reduce((sum, { size }) => sum + (size ?? 0), 0)),

    async clear(): Promise<void> {
      await jobs.stop(() => true);
      await evicting;
      await index.clear();
    },

    stop: index.close,
  };
}
