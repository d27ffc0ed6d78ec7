import type { KeyValueStorage } from '../native/ports';
import { parseJson } from './json';
import { keysUnder, readKeys, removeKeys } from './keys';

/** Raise it when a cached shape changes: other versions are dropped and fetched again. */
const CACHE_VERSION = 2;

/** Android cannot read back more than about 2 MB, and a character takes up to three bytes. */
export const LONGEST_CACHED_VALUE = 600_000;

/** What the first screen is drawn from. The other sections stay in storage until they are needed. */
const LAUNCH_SECTIONS = ['chat', 'chat-list', 'choice', 'query', 'watched'] as const;

type LaunchSection = (typeof LAUNCH_SECTIONS)[number];
type Section = LaunchSection | 'history' | 'query-page';

export type Cache = Awaited<ReturnType<typeof openCache>>;

/** Copies of what the server holds, as small values that are saved in batches. */
export async function openCache(storage: KeyValueStorage, prefix: string, saveDelayMs: number) {
  const root = `${prefix}cache/`;
  const current = `${root}${CACHE_VERSION}/`;
  const keyOf = (section: Section, id = '') => `${current}${section}/${id}`;

  const found = await keysUnder(storage, root);
  const keys = new Set(found.filter((key) => key.startsWith(current)));
  const atLaunch = await readKeys(
    storage,
    found.filter((key) => LAUNCH_SECTIONS.some((section) => key.startsWith(keyOf(section)))),
  );
  const unsaved = new Map<string, () => unknown>(
    found.filter((key) => !keys.has(key)).map((key) => [key, () => undefined]),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve(true);
  let closed = false;

  async function write(): Promise<boolean> {
    const batch = [...unsaved];
    unsaved.clear();
    const kept: Record<string, string> = {};
    const dropped: string[] = [];
    for (const [key, value] of batch) {
      const text = JSON.stringify(value()) as string | undefined;
      if (text && text.length <= LONGEST_CACHED_VALUE) kept[key] = text;
      else dropped.push(key);
    }
    for (const key of dropped) keys.delete(key);
    try {
      await removeKeys(storage, dropped);
      if (dropped.length < batch.length) await storage.setMany(kept);
      return true;
    } catch {
      for (const [key, value] of batch) if (!unsaved.has(key)) unsaved.set(key, value);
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

  /** `value` is called when the batch is written. Returning undefined removes what was stored. */
  function save(section: Section, id: string, value: () => unknown) {
    if (closed) return;
    keys.add(keyOf(section, id));
    unsaved.set(keyOf(section, id), value);
    timer ??= setTimeout(() => void flush(), saveDelayMs);
  }

  function ids(section: Section): string[] {
    const start = keyOf(section);
    return [...keys].filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
  }

  function collect<Value>(wanted: string[], valueOf: (id: string) => unknown) {
    const entries = wanted.map((id) => [id, valueOf(id) as Value] as const);
    return new Map(entries.filter(([, value]) => value));
  }

  return {
    flush,
    save,
    ids,
    /** Hands over, once, what the last run saved in a section that is read at launch. */
    restore: <Value>(section: LaunchSection) =>
      collect<Value>(ids(section), (id) => {
        const text = atLaunch.get(keyOf(section, id));
        atLaunch.delete(keyOf(section, id));
        return parseJson(text);
      }),
    /** The latest values, written yet or not. What is missing or unreadable is left out. */
    async read<Value>(section: Section, wanted: string[]): Promise<Map<string, Value>> {
      const pending = new Map(unsaved);
      await lastWrite;
      const storedKeys = wanted.map((id) => keyOf(section, id)).filter((key) => keys.has(key));
      const stored = await readKeys(storage, storedKeys).catch(() => undefined);
      return collect<Value>(wanted, (id) => {
        const key = keyOf(section, id);
        const value = unsaved.get(key) ?? pending.get(key);
        return keys.has(key) && (value ? value() : parseJson(stored?.get(key)));
      });
    },
    remove(section: Section, id: string) {
      save(section, id, () => undefined);
      keys.delete(keyOf(section, id));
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
