import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type * as Phone from './secrets';

// A browser has no keystore. The content security policy keeps other scripts away from this.
const store = createAsyncStorage('private-group-chat-session');
const KEY = 'session';

export const secrets: typeof Phone.secrets = {
  read: () => store.getItem(KEY),
  async write(secret) {
    await store.setItem(KEY, secret);
    // From sign-in on there can be unsent messages, which the browser must not evict.
    navigator.storage.persist().catch(console.warn);
  },
  clear: () => store.removeItem(KEY),
};
