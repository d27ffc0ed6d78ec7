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

function inChunks(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, batch) =>
    keys.slice(batch * KEYS_PER_CALL, (batch + 1) * KEYS_PER_CALL),
  );
}

export async function readKeys(storage: KeyValueStorage, keys: string[]) {
  const batches = await Promise.all(inChunks(keys).map((batch) => storage.getMany(batch)));
  return new Map(batches.flatMap((values) => Object.entries(values)));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of inChunks(keys)) await storage.removeMany(batch);
}
