import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are made by the server from letters, digits, dots and dashes. */
export const isBlobKey = (key: string) => /^\w[\w.-]*$/.test(key);

export interface BlobStore {
  /** Takes over a file in the scratch folder, and resolves once it would survive a power cut. */
  put(key: string, scratchPath: string): Promise<void>;
  /** Null when there is no such blob. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  remove(keys: readonly string[]): Promise<void>;
  list(): AsyncIterable<{ key: string; size: number }>;
}
