import { fileTypes, MB, type Attachment } from '@pgc/shared';
import { OFFLINE_MESSAGE } from '../api/request-error';
import { createShelf } from './cache-shelf';
import { authorised, type FileContext } from './file-context';
import type { LocalFile } from './local-file';
import { createSharedJobs, type JobControls, type Watcher } from './shared-jobs';
import { createSlots } from './slots';
import { guardAgainstStall, STALL_MS } from './stall-guard';

const CACHE_BYTES = 500 * MB;

export interface RemoteFile {
  /** A path on the account's server. */
  url: string;
  /** Given for a document or a full photo, which then does not queue behind thumbnails. */
  name?: string;
  /** The conversation or group whose loss removes the file. */
  scope?: string;
  expiresAt?: string | null;
}

export type LoadOutcome =
  | { status: 'ready'; uri: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: keyof typeof failureMessages; message: string };

export type FileCache = ReturnType<typeof createFileCache>;

export const urlsOf = (files: Attachment[]) =>
  files.flatMap((file) => [file.url, file.thumbnail_url]);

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
  const shelf = createShelf(context, maxBytes, jobs.isRunning);
  const thumbnailSlots = createSlots(3);
  const fileSlots = createSlots(2);

  async function obtain(file: RemoteFile, source: Source, watcher: Watcher): Promise<LoadOutcome> {
    const key = shelf.keyOf(file.url);
    const label = {
      scope: file.scope ?? null,
      expiresAt: file.expiresAt ? Date.parse(file.expiresAt) : null,
    };
    const outcome = await jobs.join(key, file, watcher, async (job) => {
      try {
        const cached = await shelf.use(key, label);
        if (cached) return { status: 'ready', uri: cached };
        const { status } = await source(key, job);
        const uri = await shelf.use(key, label, { isNew: true });
        return uri ? { status: 'ready', uri } : failure(status === 404 ? 'gone' : 'interrupted');
      } catch {
        return failure(online.current() ? 'interrupted' : 'offline');
      }
    });
    void shelf.tidy();
    return outcome;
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
    peek: (url: string) => shelf.knownUri(shelf.keyOf(url)),

    load: (file: RemoteFile, watcher: Watcher = {}) => obtain(file, fromServer(file), watcher),

    /** Spares the sender a download of what they have just sent. */
    async adopt(file: LocalFile, { url, thumbnail_url }: Attachment, scope: string): Promise<void> {
      if (file.kind === 'document') {
        await obtain({ url, scope }, fromDevice(file.key), {});
      } else if (thumbnail_url && file.thumbnailKey && file.mime === fileTypes.jpeg.mime) {
        // The server may redraw a transparent picture, so only a JPEG is sure to look the same.
        await obtain({ url: thumbnail_url, scope }, fromDevice(file.thumbnailKey), {});
      }
    },

    async forget(urls: (string | null)[]): Promise<void> {
      await jobs.stop((file) => urls.includes(file.url));
      await shelf.remove(urls.flatMap((url) => (url ? shelf.keyOf(url) : [])));
    },

    async purge(scopes: string[]): Promise<void> {
      await jobs.stop((file) => scopes.some((scope) => scope === file.scope));
      await shelf.purge(scopes);
    },

    size: (): Promise<number> => shelf.tidy().then(shelf.size),

    async clear(): Promise<void> {
      await jobs.stop(() => true);
      await shelf.clear();
    },
  };
}
