import { MB } from '@pgc/shared';
import {
  appendChunk,
  copyBlob,
  deleteBlobs,
  listBlobs,
  moveBlob,
  readBlob,
  sizeOfBlob,
  writeBlob,
} from './browser/blob-store';
import { blobAt, findBlob, releaseUri, uriFor } from './browser/blob-uris';
import { storePdfReader } from './browser/pdf-reader-files';
import { clearSetAside, findSetAside, uncopied } from './browser/uncopied-files';
import type * as Phone from './file-storage';
import { postFile } from './post-file';

/** An address holds its file in memory. A picture that is drawn outlasts its address. */
const ADDRESSED_BYTES = 96 * MB;

/** The least recently used come first. */
const urisByKey = new Map<string, string>();
let addressedBytes = 0;

function forgetUri(key: string) {
  const uri = urisByKey.get(key);
  if (!uri) return;
  addressedBytes -= blobAt(uri).size;
  releaseUri(uri);
  urisByKey.delete(key);
}

function readyUriOf(key: string): string | null {
  const uri = urisByKey.get(key);
  if (uri && urisByKey.delete(key)) urisByKey.set(key, uri);
  return uri ?? null;
}

function addUri(key: string, blob: Blob): string {
  addressedBytes += blob.size;
  for (const oldest of urisByKey.keys()) {
    if (addressedBytes <= ADDRESSED_BYTES) break;
    forgetUri(oldest);
  }
  const uri = uriFor(blob);
  urisByKey.set(key, uri);
  return uri;
}

export const files: typeof Phone.files = {
  async keep(sourceUri, key) {
    const source = findBlob(sourceUri) ?? (await findSetAside(sourceUri));
    await writeBlob(key, source);
    uncopied.delete(sourceUri);
    forgetUri(key);
    return source.size;
  },
  // A browser's picker hands over the original, and makes no copy.
  discardPicked: (uri) => Promise.resolve(void uncopied.delete(uri)),
  clearTemporary: clearSetAside,
  async move(fromKey, toKey) {
    await moveBlob(fromKey, toKey);
    [fromKey, toKey].forEach(forgetUri);
  },
  async copy(fromKey, toKey) {
    await copyBlob(fromKey, toKey);
    forgetUri(toKey);
  },
  sizeOf: sizeOfBlob,
  async readStart(key, length) {
    return new Uint8Array(await (await readBlob(key, 0, length)).arrayBuffer());
  },
  uriOf: async (key) =>
    readyUriOf(key) ?? readBlob(key).then((blob) => readyUriOf(key) ?? addUri(key, blob)),
  readyUriOf,
  list: listBlobs,
  async remove(key) {
    (await deleteBlobs(key)).forEach(forgetUri);
  },
  async upload(key, { start, end, fields }, transfer) {
    return postFile(await readBlob(key, start, end), fields, transfer);
  },
  append: (key, offset, bytes) => appendChunk(key, offset, bytes.slice().buffer),
  storePdfReader,
};
