import { defineDatabase } from './browser/database';
import type * as Phone from './secrets';

// A browser has no keystore. The content security policy keeps other scripts away from this.
const transact = defineDatabase('private-group-chat-session', 'entries');
const KEY = 'session';

export const secrets: typeof Phone.secrets = {
  read: async () =>
    (await transact('readonly', (store) => store.get(KEY) as Promise<string | undefined>)) ?? null,
  async write(secret) {
    await transact('readwrite', (store) => store.put(secret, KEY));
    // From sign-in on there can be unsent messages, which the browser must not evict.
    navigator.storage.persist().catch(console.warn);
  },
  clear: () => transact('readwrite', (store) => store.delete(KEY)),
};
