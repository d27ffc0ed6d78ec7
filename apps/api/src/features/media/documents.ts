import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { files } from '../../db/schema';
import type { Job } from '../job';
import type { FileRow } from './attachment';
import { previewDocument } from './examine';
import { contentKey, insertWithBlobs, thumbnailKey } from './loose-blobs';
import { withScratch } from './scratch';
import type { DocumentFile } from './tasks';
import { runTask } from './workers';

/** Null when the file has been erased. */
function withCopy<Result>(
  ctx: Context,
  { id, mime }: Pick<FileRow, 'id' | 'mime'>,
  work: (copy: DocumentFile) => Promise<Result>,
): Promise<Result | null> {
  return withScratch(ctx, async (folder) => {
    const content = await ctx.blobs.read(contentKey(id));
    if (!content) return null;
    const path = join(folder, 'document');
    await writeFile(path, content);
    return work({ path, mime });
  });
}

/**
 * The first `DOCUMENT_TEXT_LENGTH` characters inside a stored document. Empty for a photo, and for
 * a document that is locked, scanned, unreadable or erased. Throws when it is worth trying again.
 */
export async function extractText(
  ctx: Context,
  file: Pick<FileRow, 'id' | 'kind' | 'mime'>,
): Promise<string> {
  if (file.kind !== 'document') return '';
  const result = await withCopy(ctx, file, (copy) => runTask({ type: 'text', ...copy }));
  return result && 'text' in result ? result.text : '';
}

/** For documents that were stored before their type had previews. */
export const addPreview: Job<{ fileId: string }> = {
  name: 'add-preview',
  async run(ctx, { fileId }) {
    const [file] = await ctx.db.select().from(files).where(eq(files.id, fileId));
    if (!file || file.hasThumbnail) return;
    await withCopy(ctx, file, async (copy) => {
      const { thumbnail, ...facts } = await previewDocument(ctx, copy);
      const blob = { key: thumbnailKey(fileId), path: `${copy.path}.jpg` };
      if (thumbnail) await writeFile(blob.path, thumbnail);
      await insertWithBlobs(ctx, thumbnail ? [blob] : [], async (tx) => {
        const [updated] = await tx
          .update(files)
          .set({ ...facts, hasThumbnail: thumbnail !== undefined })
          .where(eq(files.id, fileId))
          .returning({ id: files.id });
        return updated;
      });
    });
  },
};
