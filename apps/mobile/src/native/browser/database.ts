import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { canReload, never, pageLeft, reloadPage } from './page-life';
import { setAsideUncopied } from './uncopied-files';

export type Store<Mode extends IDBTransactionMode = 'readonly' | 'readwrite'> = IDBPObjectStore<
  unknown,
  [string],
  string,
  Mode
>;

/** What browsers throw when a connection has gone, as iOS's do after a time in the background. */
const LOST_CONNECTION = ['UnknownError', 'InvalidStateError', 'AbortError'];

const isLost = (error: unknown) =>
  error instanceof DOMException && LOST_CONNECTION.includes(error.name);

let replacingPage: Promise<never> | undefined;

/** Safari may give a page that has lost its storage no more, while a new page gets it at once. */
const replacePage = () =>
  (replacingPage ??= setAsideUncopied().catch(console.warn).then(reloadPage).then(never));

function abort(transaction: { abort(): void }) {
  try {
    transaction.abort();
  } catch {
    // It has ended, or is about to.
  }
}

/** An IndexedDB database with one store. */
export function defineDatabase(name: string, storeName: string) {
  let connection: Promise<IDBPDatabase> | null = null;
  let hasWorked = false;

  function disconnect(from = connection) {
    from?.then((database) => database.close()).catch(() => undefined);
    if (connection === from) connection = null;
  }
  pageLeft.addEventListener('abort', () => disconnect());

  async function connect(): Promise<IDBPDatabase> {
    try {
      return await openDB(name, 1, { upgrade: (created) => created.createObjectStore(storeName) });
    } catch (error) {
      // Storage that never opened would not open for the next page either.
      if (hasWorked && isLost(error) && canReload() && !pageLeft.aborted) return replacePage();
      throw error;
    }
  }

  /** Runs `work` in one transaction, which ends as soon as it awaits anything but the store. */
  return function transact<Mode extends IDBTransactionMode, Result>(
    mode: Mode,
    work: (store: Store<Mode>) => Promise<Result>,
    options?: IDBTransactionOptions,
  ): Promise<Result> {
    async function runOn(database: IDBPDatabase) {
      if (pageLeft.aborted) return never();
      const transaction = database.transaction(storeName, mode, options);
      const giveUp = () => abort(transaction);
      const run = async () => work(transaction.store);
      pageLeft.addEventListener('abort', giveUp);
      try {
        return (await Promise.all([run(), transaction.done]))[0];
      } catch (error) {
        giveUp();
        throw error;
      } finally {
        pageLeft.removeEventListener('abort', giveUp);
      }
    }

    async function attempt() {
      if (pageLeft.aborted) return never();
      const used = (connection ??= connect());
      try {
        const result = await runOn(await used);
        hasWorked = true;
        return result;
      } catch (error) {
        if (error instanceof DOMException) disconnect(used);
        throw error;
      }
    }

    return attempt().catch((error: unknown) => {
      if (!isLost(error)) throw error;
      return attempt();
    });
  };
}
