import { z } from 'zod';
import { accountFolder, toSegment, type FileContext } from './file-context';

/** Eviction goes this far below the bound, so that it does not run for every new file. */
const FILL_AFTER_EVICTION = 0.8;
/** A file counts as at least this share of the bound, which also bounds the number of labels. */
const SMALLEST_SHARE = 1 / 5000;

const Label = z.object({
  usedAt: z.number(),
  scope: z.string().nullable(),
  expiresAt: z.number().nullable(),
});
export type Label = z.infer<typeof Label>;

interface Shelved {
  key: string;
  size: number;
  label: Label | null;
}

function parseLabel(text: string | null | undefined): Label | null {
  try {
    return Label.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/**
 * The cached files on disk. Each has a label under the same key in key-value storage, so tabs
 * never overwrite each other's records.
 */
export function createShelf(
  context: FileContext,
  maxBytes: number,
  isBusy: (key: string) => boolean,
) {
  const { files, storage } = context.device;
  const root = `${accountFolder(context)}/cache`;
  const uris = new Map<string, string>();
  const weightOf = (size: number) => Math.max(size, maxBytes * SMALLEST_SHARE);
  let weight = 0;
  // Zero makes the first use take stock of what earlier runs left.
  let nextExpiry = 0;
  let tidying = Promise.resolve();

  async function inventory(): Promise<Shelved[]> {
    const found = await files.list(root);
    const labels = found.length > 0 ? await storage.getMany(found.map(({ key }) => key)) : {};
    return found.map((file) => ({ ...file, label: parseLabel(labels[file.key]) }));
  }

  async function remove(keys: string[]) {
    if (keys.length === 0) return;
    for (const key of keys) {
      uris.delete(key);
      await files.remove(key);
    }
    await storage.removeMany(keys);
  }

  async function evictIfDue() {
    const now = Date.now();
    if (weight <= maxBytes && now < nextExpiry) return;
    const all = await inventory();
    all.sort((a, b) => (a.label?.usedAt ?? 0) - (b.label?.usedAt ?? 0));
    weight = all.reduce((sum, { size }) => sum + weightOf(size), 0);
    const allowed = weight > maxBytes ? maxBytes * FILL_AFTER_EVICTION : maxBytes;
    nextExpiry = Infinity;
    for (const { key, size, label } of all) {
      const expiresAt = label?.expiresAt ?? Infinity;
      if ((expiresAt <= now || weight > allowed) && !isBusy(key)) {
        weight -= weightOf(size);
        await remove([key]);
      } else {
        nextExpiry = Math.min(nextExpiry, expiresAt);
      }
    }
  }

  return {
    keyOf: (url: string) => `${root}/${toSegment(url)}.dat`,
    knownUri: (key: string) => uris.get(key) ?? null,
    remove,

    /** Removes expired files, and the least recently used ones when over the bound. */
    tidy: () => (tidying = tidying.then(evictIfDue).catch(console.warn)),

    /** Records a use of a file and returns its address; null when it is not there. */
    async use(
      key: string,
      label: Omit<Label, 'usedAt'>,
      { isNew = false } = {},
    ): Promise<string | null> {
      const size = await files.sizeOf(key);
      if (size === null) return null;
      if (isNew) weight += weightOf(size);
      // A full disk must not keep a stored file from opening.
      await storage
        .setMany({ [key]: JSON.stringify({ ...label, usedAt: Date.now() }) })
        .catch(console.warn);
      const uri = await files.uriOf(key);
      uris.set(key, uri);
      return uri;
    },

    /** A file whose label was lost could belong to any scope, so it goes too. */
    async purge(scopes: string[]) {
      const doomed = (await inventory()).filter(({ key, label }) =>
        label ? scopes.some((scope) => scope === label.scope) : !isBusy(key),
      );
      await remove(doomed.map(({ key }) => key));
    },

    size: async () => (await files.list(root)).reduce((sum, { size }) => sum + size, 0),

    async clear() {
      await tidying;
      uris.clear();
      weight = 0;
      await files.remove(root);
      await storage.removeMany(
        (await storage.getAllKeys()).filter((key) => key.startsWith(`${root}/`)),
      );
    },
  };
}
