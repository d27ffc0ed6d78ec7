import axios from 'axios';
import { deleteBlobs, findBlob, listBlobs, readBlob, writeBlob } from './browser/blob-store';
import { blobAt, releaseUri, uriFor } from './browser/blob-uris';
import type * as Phone from './file-storage';
import { postFile } from './post-file';

const urisByKey = new Map<string, string>();

function forgetUri(key: string) {
  const uri = urisByKey.get(key);
  if (uri) releaseUri(uri);
  urisByKey.delete(key);
}

export const files: typeof Phone.files = {
  async keep(sourceUri, key) {
    const source = blobAt(sourceUri);
    // A picked `File` only points at the original, which may be edited or deleted later.
    const copy = new Blob([await source.arrayBuffer()], { type: source.type });
    await writeBlob(key, copy);
    forgetUri(key);
    return copy.size;
  },
  async move(fromKey, toKey) {
    await writeBlob(toKey, await readBlob(fromKey));
    forgetUri(toKey);
    await files.remove(fromKey);
  },
  sizeOf: async (key) => (await findBlob(key))?.size ?? null,
  async readStart(key, length) {
    const blob = await readBlob(key);
    return new Uint8Array(await blob.slice(0, length).arrayBuffer());
  },
  async uriOf(key) {
    const blob = await readBlob(key);
    const uri = urisByKey.get(key) ?? uriFor(blob);
    urisByKey.set(key, uri);
    return uri;
  },
  list: listBlobs,
  async remove(key) {
    (await deleteBlobs(key)).forEach(forgetUri);
  },
  async upload(key, { start, end, fields }, transfer) {
    return postFile((await readBlob(key)).slice(start, end), fields, transfer);
  },
  async download(key, transfer) {
    // `no-store` keeps a second copy out of the HTTP cache, which signing out could not clear.
    const { status, data } = await axios.get<Blob>(transfer.url, {
      adapter: 'fetch',
      fetchOptions: { cache: 'no-store' },
      responseType: 'blob',
      headers: transfer.headers,
      signal: transfer.signal,
      onDownloadProgress: ({ loaded }) => transfer.onProgress(loaded),
      validateStatus: null,
    });
    if (status === 200) {
      await writeBlob(key, data, 'relaxed');
      forgetUri(key);
    }
    return { status };
  },
};
