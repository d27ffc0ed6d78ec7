import { inChunks } from '@pgc/shared';
import type { KeyValueStorage } from '../native/ports';

/** Everything stored for one account on one server has a key that starts with this. */
export function accountPrefix(serverUrl: string, userId: string): string {
  return `account/${encodeURIComponent(serverUrl)}/${userId}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The SQLite of older Android versions takes at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

export async function readKeys(storage: KeyValueStorage, keys: string[]) {
  const batches = await Promise.all(
    inChunks(keys, KEYS_PER_CALL).map((batch) => storage.getMany(batch)),
  );
  return new Map(batches.flatMap((values) => Object.entries(values)));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of inChunks(keys, KEYS_PER_CALL)) await storage.removeMany(batch);
}
