import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

const STORE = 'files';

export type Store<Mode extends IDBTransactionMode = 'readonly' | 'readwrite'> = IDBPObjectStore<
  unknown,
  [typeof STORE],
  typeof STORE,
  Mode
>;

let connection: Promise<IDBPDatabase> | null = null;
let pageIsShown: Promise<unknown> = Promise.resolve();
const unfinished = new Set<{ abort(): void }>();

function disconnect() {
  connection?.then((database) => database.close()).catch(() => undefined);
  connection = null;
}

function abort(transaction: { abort(): void }) {
  try {
    transaction.abort();
  } catch {
    // It has ended, or is about to.
  }
}

// A page that enters Safari's back/forward cache in mid-transaction blocks the next page's storage.
addEventListener('pagehide', () => {
  pageIsShown = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
  unfinished.forEach(abort);
  disconnect();
});

async function begin<Mode extends IDBTransactionMode>(mode: Mode, options?: IDBTransactionOptions) {
  await pageIsShown;
  connection ??= openDB('private-group-chat-files', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    // Safari drops the connections of a tab that was long in the background.
    terminated: disconnect,
  });
  try {
    return (await connection).transaction(STORE, mode, options);
  } catch (error) {
    disconnect();
    throw error;
  }
}

/** Runs `work` in one transaction, which ends as soon as it awaits anything but the store. */
export async function transact<Mode extends IDBTransactionMode, Result>(
  mode: Mode,
  work: (store: Store<Mode>) => Promise<Result>,
  options?: IDBTransactionOptions,
): Promise<Result> {
  const transaction = await begin(mode, options);
  unfinished.add(transaction);
  try {
    return (await Promise.all([work(transaction.store), transaction.done]))[0];
  } catch (error) {
    abort(transaction);
    throw error;
  } finally {
    unfinished.delete(transaction);
  }
}
