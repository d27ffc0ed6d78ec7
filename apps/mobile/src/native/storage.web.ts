import { defineDatabase } from './browser/database';
import type * as Phone from './storage';

const transact = defineDatabase('private-group-chat', 'entries');

export const storage: typeof Phone.storage = {
  getAllKeys: () => transact('readonly', (store) => store.getAllKeys() as Promise<string[]>),
  getMany: (keys) =>
    transact('readonly', async (store) => {
      const found = await Promise.all<string | undefined>(keys.map((key) => store.get(key)));
      return Object.fromEntries(keys.map((key, index) => [key, found[index] ?? null]));
    }),
  setMany: (entries) =>
    transact('readwrite', async (store) => {
      await Promise.all(Object.entries(entries).map(([key, value]) => store.put(value, key)));
    }),
  removeMany: (keys) =>
    transact('readwrite', async (store) => {
      await Promise.all(keys.map((key) => store.delete(key)));
    }),
};
