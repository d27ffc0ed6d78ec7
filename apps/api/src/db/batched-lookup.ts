import type { Db } from './database';

interface Batch<Row> {
  keys: Set<string>;
  rows: Promise<Map<string, Row>>;
  hasStarted: boolean;
}

/** Look-ups that arrive during one query share the next, so each still sees every earlier commit. */
export function batchedLookup<Row>(load: (db: Db, keys: string[]) => Promise<Map<string, Row>>) {
  const latest = new WeakMap<Db, Batch<Row>>();

  function nextBatch(db: Db): Batch<Row> {
    const last = latest.get(db);
    if (last && !last.hasStarted) return last;
    const batch: Batch<Row> = {
      keys: new Set(),
      hasStarted: false,
      rows: Promise.allSettled([last?.rows]).then(() => {
        batch.hasStarted = true;
        return load(db, [...batch.keys]);
      }),
    };
    latest.set(db, batch);
    return batch;
  }

  return async (db: Db, key: string): Promise<Row | undefined> => {
    const { keys, rows } = nextBatch(db);
    keys.add(key);
    return (await rows).get(key);
  };
}
