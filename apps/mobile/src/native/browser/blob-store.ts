import { MB } from '@pgc/shared';
import { newId } from '../new-id';
import { defineDatabase, type Store } from './database';

const transact = defineDatabase('private-group-chat-files', 'files');

/**
 * Safari's private windows refuse Blobs, so a file is a header under its key and ArrayBuffers
 * under `[id, end offset]`. Copies share those, and `[id]` counts the copies.
 */
const CHUNK_BYTES = MB;
/** Held in memory while a file is written. Each write waits for the disk. */
const WRITE_BYTES = 16 * MB;

interface Header {
  id: string;
  size: number;
  type: string;
}

/** Release 0.1.0 stored each file as one Blob. */
type StoredFile = Header | Blob;

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
const chunksEnding = ({ id }: Header, after: number, before: number) =>
  IDBKeyRange.bound([id, after], [id, before], true, true);

const find = (store: Store, key: string) => store.get(key) as Promise<StoredFile | undefined>;

async function mustFind(store: Store, key: string): Promise<StoredFile> {
  const file = await find(store, key);
  if (!file) throw new Error(`No file is stored under ${key}`);
  return file;
}

async function findAll(store: Store, range: IDBKeyRange) {
  const [keys, found] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  return keys.map((key, index) => ({ key: key as string, file: found[index] as StoredFile }));
}

const copiesOf = async (store: Store, { id }: Header) =>
  ((await store.get([id])) as number | undefined) ?? 0;

async function deleteAll(store: Store<'readwrite'>, range: IDBKeyRange): Promise<string[]> {
  const found = await findAll(store, range);
  for (const { file } of found) {
    if (file instanceof Blob) continue;
    const copies = await copiesOf(store, file);
    if (copies > 0) await store.put(copies - 1, [file.id]);
    else await store.delete(IDBKeyRange.bound([file.id], [file.id, Infinity]));
  }
  if (found.length > 0) await store.delete(range);
  return found.map(({ key }) => key);
}

export const sizeOfBlob = (key: string): Promise<number | null> =>
  transact('readonly', async (store) => (await find(store, key))?.size ?? null);

/** Reads bytes `start` to `end` (exclusive), and only the chunks that hold them. */
export const readBlob = (key: string, start = 0, end = Infinity): Promise<Blob> =>
  transact('readonly', async (store) => {
    const file = await mustFind(store, key);
    const last = Math.min(end, file.size);
    if (file instanceof Blob) return file.slice(start, last, file.type);
    const parts: Blob[] = [];
    let cursor = await store.openCursor(chunksEnding(file, start, Infinity));
    while (cursor) {
      const chunk = cursor.value as ArrayBuffer;
      const [, chunkEnd] = cursor.key as [string, number];
      const offset = chunkEnd - chunk.byteLength;
      parts.push(
        new Blob([new Uint8Array(chunk).subarray(Math.max(0, start - offset), last - offset)]),
      );
      cursor = chunkEnd < last ? await cursor.continue() : null;
    }
    return new Blob(parts, { type: file.type });
  });

/** Two tabs may download one file at once, so bytes that are there already are skipped. */
async function append(
  store: Store<'readwrite'>,
  key: string,
  { offset, chunk, type = '' }: { offset: number; chunk: ArrayBuffer; type?: string },
) {
  const file = (await find(store, key)) ?? { id: newId(), size: 0, type };
  if (file instanceof Blob || file.size < offset)
    throw new Error(`${key} does not end at ${offset}`);
  const size = offset + chunk.byteLength;
  const writes = [store.put({ ...file, size: Math.max(size, file.size) }, key)];
  for (let start = file.size; start < size; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, size);
    writes.push(store.put(chunk.slice(start - offset, end - offset), [file.id, end]));
  }
  await Promise.all(writes);
}

async function move(store: Store<'readwrite'>, fromKey: string, toKey: string) {
  const file = await mustFind(store, fromKey);
  await deleteAll(store, IDBKeyRange.only(toKey));
  await Promise.all([store.put(file, toKey), store.delete(fromKey)]);
}

export const appendChunk = (key: string, offset: number, chunk: ArrayBuffer): Promise<void> =>
  transact('readwrite', (store) => append(store, key, { offset, chunk }), {
    durability: 'relaxed',
  });

export const moveBlob = (fromKey: string, toKey: string): Promise<void> =>
  transact('readwrite', (store) => move(store, fromKey, toKey));

export const copyBlob = (fromKey: string, toKey: string): Promise<void> =>
  transact('readwrite', async (store) => {
    await deleteAll(store, IDBKeyRange.only(toKey));
    const file = await mustFind(store, fromKey);
    if (!(file instanceof Blob)) await store.put((await copiesOf(store, file)) + 1, [file.id]);
    await store.put(file, toKey);
  });

/** Resolves once the bytes are on disk. The file appears under `key` whole, or not at all. */
export async function writeBlob(key: string, blob: Blob): Promise<void> {
  const unfinished = `${key}.${newId()}`;
  const { size, type } = blob;
  try {
    for (let offset = 0; offset === 0 || offset < size; offset += WRITE_BYTES) {
      const chunk = await blob.slice(offset, offset + WRITE_BYTES).arrayBuffer();
      const write = async (store: Store<'readwrite'>) => {
        await append(store, unfinished, { offset, chunk, type });
        if (offset + WRITE_BYTES >= size) await move(store, unfinished, key);
      };
      await transact('readwrite', write, { durability: 'strict' });
    }
  } catch (error) {
    await deleteBlobs(unfinished);
    throw error;
  }
}

export const listBlobs = (folder: string): Promise<{ key: string; size: number }[]> =>
  transact('readonly', async (store) =>
    (await findAll(store, inside(folder))).map(({ key, file }) => ({ key, size: file.size })),
  );

/** Deletes a file or a folder, and returns the keys that are now free. */
export const deleteBlobs = (key: string): Promise<string[]> =>
  transact('readwrite', async (store) => {
    const ranges = [IDBKeyRange.only(key), inside(key)];
    return (await Promise.all(ranges.map((range) => deleteAll(store, range)))).flat();
  });
