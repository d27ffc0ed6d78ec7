import { makeZip } from 'client-zip';
import type { BatchFile, FileBatch } from '../file-batch';

/** Asks for each file only as the ZIP is read. A cancelled one fails before its directory. */
export function zipOf(first: BatchFile, rest: FileBatch, read: (uri: string) => Blob) {
  async function* entries() {
    for (let file: BatchFile | null = first; file; file = await rest.next()) {
      yield { name: file.name, lastModified: new Date(file.sentAt), input: read(file.uri) };
      await file.finish('taken');
    }
  }
  return makeZip(entries());
}
