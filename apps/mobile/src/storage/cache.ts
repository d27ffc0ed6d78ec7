import type { KeyValueStorage } from '../native/ports';
import { parseJson } from './json';
import { keysUnder, readKeys, removeKeys } from './keys';

/** Raise it when a cached shape changes: other versions are dropped and fetched again. */
const CACHE_VERSION = 1;

/** Android cannot read back more than about 2 MB, and a character takes up to three bytes. */
export const LONGEST_CACHED_VALUE = 600_000;

type Section = 'chat' | 'chat-list' | 'history' | 'me' | 'people' | 'query';

export type Cache = Awaited<ReturnType<typeof openCache>>;

/** Copies of what the server holds. Read once, before anything can be written; saved in batches. */
export async function openCache(storage: KeyValueStorage, prefix: string, saveDelayMs: number) {
  const root = `${prefix}cache/`;
  const current = `${root}${CACHE_VERSION}/`;
  const keys = await keysUnder(storage, root);
  const found = await readKeys(
    storage,
    keys.filter((key) => key.startsWith(current)),
  );
  const unsaved = new Map<string, () => unknown>(
    keys.filter((key) => !found.has(key)).map((key) => [key, () => undefined]),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve(true);
  let closed = false;

  async function write(): Promise<boolean> {
    const batch = [...unsaved];
    unsaved.clear();
    const kept: Record<string, string> = {};
    const dropped: string[] = [];
    for (const [key, read] of batch) {
      const text = JSON.stringify(read()) as string | undefined;
      if (text && text.length <= LONGEST_CACHED_VALUE) kept[key] = text;
      else dropped.push(key);
    }
    try {
      await removeKeys(storage, dropped);
      if (dropped.length < batch.length) await storage.setMany(kept);
      return true;
    } catch {
      for (const [key, read] of batch) if (!unsaved.has(key)) unsaved.set(key, read);
      return false;
    }
  }

  /** False when storage refused; the next flush tries those values again. */
  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    lastWrite = lastWrite.then(write);
    return lastWrite;
  }

  return {
    flush,
    /** Hands over what the last run saved in a section. */
    restore<Value>(section: Section): Map<string, Value> {
      const start = `${current}${section}/`;
      const values = new Map<string, Value>();
      for (const [key, text] of found) {
        if (!key.startsWith(start)) continue;
        found.delete(key);
        const value = parseJson(text);
        if (value) values.set(key.slice(start.length), value as Value);
      }
      return values;
    },
    /** `read` is called when the batch is written. Returning undefined removes the value. */
    save(section: Section, id: string, read: () => unknown) {
      if (closed) return;
      unsaved.set(`${current}${section}/${id}`, read);
      timer ??= setTimeout(() => void flush(), saveDelayMs);
    },
    async close() {
      closed = true;
      await flush();
      unsaved.clear();
    },
    async erase() {
      await removeKeys(storage, await keysUnder(storage, root));
    },
  };
}
