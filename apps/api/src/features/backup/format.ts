import { z } from 'zod';

/**
 * A backup is a gzipped tar of `manifest.json`, then `rows/TABLE/N.json`, then `files/KEY`. Rows
 * are JSON, so that a backup of either kind of database can be restored into the other.
 */
export const MANIFEST_NAME = 'manifest.json';
export const FORMAT = 1;

export const Manifest = z.object({
  product: z.literal('private-group-chat'),
  format: z.int(),
  release: z.string(),
  /** How many migrations had shaped the rows. */
  migrations: z.int().positive(),
});
export type Manifest = z.infer<typeof Manifest>;

/** What has been copied so far. */
export interface Progress {
  rows: number;
  files: number;
  bytes: number;
  /** The size of all the files. Known once the rows are done. */
  totalBytes?: number;
}

export interface Outcome extends Progress {
  /** A line for each file that rows refer to and that is not there whole. */
  missing: string[];
}

export interface ArchiveOptions {
  allowMissing?: boolean;
}

const NAMED_AT_MOST = 50;

export function shortened(lines: readonly string[]): string[] {
  const more = lines.length - NAMED_AT_MOST;
  return [...lines.slice(0, NAMED_AT_MOST), ...(more > 0 ? [`and ${more} more`] : [])];
}
