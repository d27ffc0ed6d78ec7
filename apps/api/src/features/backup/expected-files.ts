import type { BlobStore } from '../../platform/blobs/blob-store';
import { SetupError } from '../../platform/settings/setup-error';
import { contentKey, thumbnailKey } from '../media/loose-blobs';
import { shortened } from './format';

/** The columns that every release's `files` table has. */
interface FileRow {
  id: string;
  name: string;
  size: number;
  has_thumbnail: boolean;
}

/** The blobs that a set of rows refers to. */
export class ExpectedFiles {
  bytes = 0;
  private readonly files: FileRow[] = [];
  private readonly pieceKeys: string[] = [];

  addFiles(rows: readonly FileRow[]): void {
    for (const { id, name, size, has_thumbnail } of rows) {
      this.files.push({ id, name, size, has_thumbnail });
      this.bytes += size;
    }
  }

  /** Takes any batch of a backup's rows. */
  addRows(table: string, json: string): void {
    if (table === 'files') this.addFiles(JSON.parse(json) as FileRow[]);
    if (table === 'upload_pieces')
      this.pieceKeys.push(
        ...(JSON.parse(json) as { blob_key: string }[]).map((row) => row.blob_key),
      );
  }

  /** A piece is never called missing, since its upload would simply start again. */
  async compareWith(blobs: BlobStore) {
    const sizes = new Map<string, number>();
    for await (const { key, size } of blobs.list()) sizes.set(key, size);

    const present: { key: string; size: number }[] = [];
    function find(key: string): number | undefined {
      const size = sizes.get(key);
      if (size !== undefined) present.push({ key, size });
      return size;
    }

    const missing: { id: string; line: string }[] = [];
    for (const { id, name, size, has_thumbnail } of this.files) {
      const note = (key: string, fault: string) =>
        missing.push({ id, line: `${key} (${JSON.stringify(name)}) ${fault}` });
      const found = find(contentKey(id));
      if (found !== size)
        note(
          contentKey(id),
          found === undefined ? 'is missing' : `has ${found} bytes, not ${size}`,
        );
      if (has_thumbnail && !find(thumbnailKey(id))) note(thumbnailKey(id), 'is missing');
    }
    this.pieceKeys.forEach(find);
    return { present, missing };
  }
}

export const filesAreMissing = (outcome: string, remedy: string, lines: readonly string[]) =>
  new SetupError(
    `${outcome}, because files are missing or damaged (${lines.length}). ${remedy}`,
    shortened(lines),
  );
