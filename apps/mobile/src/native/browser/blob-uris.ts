import type { DeviceFile } from '../outcomes';
import type { PickedFile } from '../ports';
import { uncopied } from './uncopied-files';

const blobs = new Map<string, Blob>();

/** A `blob:` address shares our origin, so it never gets a type that could run as a page. */
export function uriFor(blob: Blob): string {
  const type = /^image\/(jpeg|png|webp)$/.test(blob.type) ? blob.type : 'application/octet-stream';
  const uri = URL.createObjectURL(blob.slice(0, blob.size, type));
  blobs.set(uri, blob);
  return uri;
}

export const findBlob = (uri: string) => blobs.get(uri);

export function blobAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The file is no longer in this browser');
  return blob;
}

export function releaseUri(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}

export const toPickedFiles = (files: Iterable<File>): PickedFile[] =>
  Array.from(files, (file) => {
    const uri = uriFor(file);
    uncopied.set(uri, file);
    return { uri, name: file.name, size: file.size };
  });

export function saveToDownloads({ uri, name }: DeviceFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
