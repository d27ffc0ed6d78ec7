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

export interface Totals {
  rows: number;
  files: number;
}
