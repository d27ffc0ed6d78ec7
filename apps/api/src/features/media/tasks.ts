import type { FileFormat, FileRefusal } from '@pgc/shared';

export type Task =
  | { type: 'upload'; format: Exclude<FileFormat, 'txt'>; path: string; expectedMime: string }
  | { type: 'link-image'; bytes: Uint8Array };

/** What a worker found out about a file, and made from it. */
export interface Rendition {
  mime: string;
  /** Stored in place of the upload. A document has none: it is kept byte for byte. */
  content?: Uint8Array;
  thumbnail?: Uint8Array;
  thumbhash?: string;
  backdrop?: string;
  width?: number;
  height?: number;
  pageCount?: number;
}

export type TaskResult = Rendition | { refusal: FileRefusal } | { failure: string };
