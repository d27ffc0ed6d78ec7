import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

const STORE = 'files';

interface Schema extends DBSchema {
  [STORE]: { key: string; value: Blob };
}

let connection: Promise<IDBPDatabase<Schema>> | null = null;

function database() {
  connection ??= openDB<Schema>('private-group-chat-files', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    // Safari drops the connections of a tab that was long in the background.
    terminated: () => (connection = null),
  });
  return connection;
}

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const findBlob = async (key: string): Promise<Blob | undefined> =>
  (await database()).get(STORE, key);

export async function readBlob(key: string): Promise<Blob> {
  const blob = await findBlob(key);
  if (!blob) throw new Error(`No file is stored under ${key}`);
  return blob;
}

/** `strict` resolves only once the bytes are on disk. */
export async function writeBlob(
  key: string,
  blob: Blob,
  durability: IDBTransactionDurability = 'strict',
): Promise<void> {
  const transaction = (await database()).transaction(STORE, 'readwrite', { durability });
  await Promise.all([transaction.store.put(blob, key), transaction.done]);
}

export async function listBlobs(folder: string): Promise<{ key: string; size: number }[]> {
  const { store } = (await database()).transaction(STORE);
  const [keys, blobs] = await Promise.all([
    store.getAllKeys(inside(folder)),
    store.getAll(inside(folder)),
  ]);
  return keys.map((key, index) => ({ key, size: blobs[index]?.size ?? 0 }));
}

/** Deletes a file or a folder, and returns the keys that are now free. */
export async function deleteBlobs(key: string): Promise<string[]> {
  const { store, done } = (await database()).transaction(STORE, 'readwrite');
  const [contents] = await Promise.all([
    store.getAllKeys(inside(key)),
    store.delete(inside(key)),
    store.delete(key),
    done,
  ]);
  return [key, ...contents];
}
