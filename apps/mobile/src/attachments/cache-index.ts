import { Attachment, inChunks } from '@pgc/shared';
import { z } from 'zod';
import { parseJson } from '../storage/json';
import { tabChannel } from '../storage/tab-channel';
import { partialKeyOf } from './downloader';
import { accountFolder, toSegment, type FileContext } from './file-context';
import { Referrer, withReferrer } from './referrers';

/** The SQLite of older Android phones takes 999 parameters. */
const KEYS_PER_READ = 500;

const CacheEntry = z.object({
  url: z.string(),
  referrers: z.array(Referrer),
  usedAt: z.number(),
  /** Null until the whole file is here. */
  size: z.number().nullable(),
  attachment: Attachment.optional(),
  /** The priority of a download that is to finish by itself. */
  wanted: z.enum(['awaited', 'background']).optional(),
  /** "Keep offline": exempt from eviction. */
  kept: z.boolean().optional(),
});
export type CacheEntry = z.infer<typeof CacheEntry>;

export interface RemoteFile {
  /** A path on the account's server. */
  url: string;
  referrer: Referrer;
  /** What the file is, or is a small copy of. It lets the device list the file offline. */
  attachment?: Attachment;
}

export type CacheIndex = ReturnType<typeof createCacheIndex>;

type Change = (stored?: CacheEntry) => CacheEntry | undefined;

/**
 * What is known of each cached file. An entry is written before its file and removed after it.
 * Each has its own key and lock, so that tabs never overwrite each other's.
 */
export function createCacheIndex(context: FileContext) {
  const { files, storage, tabs } = context.device;
  const root = `${accountFolder(context)}/cache`;
  const keyOf = (url: string) => `${root}/${toSegment(url)}.dat`;
  const entries = new Map<string, CacheEntry>();
  const urlsByReferrer = new Map<string, Set<string>>();
  const listeners = new Set<(url: string) => void>();
  const channel = tabChannel<string>(tabs, root);
  const stopListening = channel.listen(
    (url) => void update(url, (same) => same).catch(console.warn),
  );
  const updates = new Set<Promise<unknown>>();
  let opening: Promise<void> | undefined;
  let mayHoldOldFiles = true;

  const parse = (text: string | null | undefined) => CacheEntry.safeParse(parseJson(text)).data;
  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(`${root}/`));

  function remember(url: string, entry: CacheEntry | undefined) {
    for (const { id } of entries.get(url)?.referrers ?? []) {
      const urls = urlsByReferrer.get(id);
      if (urls?.delete(url) && urls.size === 0) urlsByReferrer.delete(id);
    }
    for (const { id } of entry?.referrers ?? []) {
      urlsByReferrer.set(id, (urlsByReferrer.get(id) ?? new Set<string>()).add(url));
    }
    if (entry) entries.set(url, entry);
    else entries.delete(url);
    for (const listener of listeners) listener(url);
  }

  const eraseBytes = (key: string) =>
    Promise.all([files.remove(key), files.remove(partialKeyOf(key))]);

  async function erase(key: string) {
    await eraseBytes(key);
    await storage.removeMany([key]);
  }

  const locked = <Result>(key: string, work: (stored?: CacheEntry) => Promise<Result>) =>
    tabs.exclusively(key, async () => work(parse((await storage.getMany([key]))[key])));

  const eraseIfOrphan = (key: string) => locked(key, async (stored) => stored ?? erase(key));

  /** No deletion could ever find a file without referrers, such as those that 0.1.0 cached. */
  async function eraseOrphans(keys: string[]) {
    const known = new Set([...entries.keys()].map(keyOf));
    const found = (await files.list(root)).map(({ key }) => key.replace(partialKeyOf(''), ''));
    for (const key of new Set([...keys, ...found])) {
      if (!known.has(key)) await eraseIfOrphan(key);
    }
    mayHoldOldFiles = false;
  }

  async function readAll() {
    const keys = await storedKeys();
    for (const batch of inChunks(keys, KEYS_PER_READ)) {
      const texts = await storage.getMany(batch);
      for (const entry of Object.values(texts).map(parse)) if (entry) remember(entry.url, entry);
    }
    eraseOrphans(keys).catch(console.warn);
  }

  const open = () =>
    (opening ??= readAll().catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));

  /** An entry that is left without referrers is erased, with its file. */
  async function apply(url: string, change: Change) {
    await open();
    const key = keyOf(url);
    return locked(key, async (stored) => {
      const changed = change(stored);
      const next = changed?.referrers.length ? changed : undefined;
      if (stored && !next) await erase(key);
      // A new entry must not take over the bytes that an earlier run left.
      if (next && !stored && mayHoldOldFiles) await eraseBytes(key);
      if (next && next !== stored) await storage.setMany({ [key]: JSON.stringify(next) });
      if (next !== stored) channel.tell(url);
      remember(url, next);
      return next;
    });
  }

  function update(url: string, change: Change) {
    const applied = apply(url, change);
    updates.add(applied);
    return applied.finally(() => updates.delete(applied));
  }

  /** Resolves when what is stored has been read, and the changes made so far are applied. */
  const settled = () => Promise.all([open(), Promise.allSettled([...updates])]);

  return {
    keyOf,
    open,
    settled,
    update,
    eraseIfOrphan,
    /** Notes a use of a file, and what refers to it. */
    record: ({ url, referrer, attachment }: RemoteFile, marks?: Partial<CacheEntry>) =>
      update(url, (entry) => ({
        size: null,
        ...entry,
        ...marks,
        url,
        usedAt: Date.now(),
        attachment: Attachment.safeParse(attachment).data ?? entry?.attachment,
        referrers: withReferrer(entry?.referrers ?? [], referrer),
      })),
    /** Changes an entry, if there is one. */
    amend: (url: string, change: (entry: CacheEntry) => Partial<CacheEntry>) =>
      update(url, (entry) => entry && { ...entry, ...change(entry) }),
    /** Whether the whole file is on the device. */
    has: (url: string) => typeof entries.get(url)?.size === 'number',
    bytesOnDisk: async () => (await files.list(root)).reduce((sum, { size }) => sum + size, 0),
    close: stopListening,
    get: (url: string) => entries.get(url),
    all: () => [...entries.values()],
    urlsReferredBy: (id: string) => [...(urlsByReferrer.get(id) ?? [])],
    subscribe: (listener: (url: string) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async clear() {
      await settled().catch(() => undefined);
      await files.remove(root);
      await storage.removeMany(await storedKeys());
      for (const url of [...entries.keys()]) {
        remember(url, undefined);
        channel.tell(url);
      }
    },
  };
}
