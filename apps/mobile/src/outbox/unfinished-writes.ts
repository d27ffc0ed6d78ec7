import { z } from 'zod';
import type { Device } from '../native/ports';
import { parseJson } from '../storage/json';
import { readKeys, removeKeys } from '../storage/keys';

/** A write that a browser's page left to the next one. Null stands for no value. */
const UnfinishedWrite = z.object({
  key: z.string(),
  text: z.string().nullable(),
  /** What that page may have left in storage. Anything else is a later change, which stands. */
  replaces: z.array(z.string().nullable()),
});
export type UnfinishedWrite = z.infer<typeof UnfinishedWrite>;

/** Makes the writes that were handed over under `name`, and returns the keys that changed. */
export async function finishWrites(
  { storage, tabStorage }: Device,
  name: string,
): Promise<string[]> {
  const writes = z.array(UnfinishedWrite).safeParse(parseJson(tabStorage?.read(name))).data;
  if (!writes) return [];
  const keysOf = (some: UnfinishedWrite[]) => some.map(({ key }) => key);
  const stored = await readKeys(storage, keysOf(writes));
  const due = writes.filter(({ key, replaces }) => replaces.includes(stored.get(key) ?? null));
  const saved = due.flatMap(({ key, text }) => (text === null ? [] : [[key, text] as const]));
  await storage.setMany(Object.fromEntries(saved));
  await removeKeys(storage, keysOf(due.filter(({ text }) => text === null)));
  tabStorage?.clear(name);
  return keysOf(due);
}
