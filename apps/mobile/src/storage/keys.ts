import type { KeyValueStorage } from '../native/ports';

/** Everything stored for one account on one server has a key that starts with this. */
export function accountPrefix(serverUrl: string, userId: string): string {
  return `account/${encodeURIComponent(serverUrl)}/${userId}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
