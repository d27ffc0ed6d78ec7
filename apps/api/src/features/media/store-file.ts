import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { nameForType } from '@pgc/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { preparedOnce } from '../../db/prepared';
import { files } from '../../db/schema';
import type { FileRow } from './attachment';
import { contentKey, insertWithBlobs, thumbnailKey } from './loose-blobs';
import { withScratch } from './scratch';
import type { Rendition } from './tasks';

export type FileOwner = Pick<FileRow, 'uploaderId' | 'uploadId'>;

interface NewFile extends FileOwner, Rendition, Pick<FileRow, 'kind' | 'name'> {
  /** The scratch file to store when there is no `content`. */
  originalPath?: string;
}

const fileOfUpload = preparedOnce((db) =>
  db
    .select()
    .from(files)
    .where(
      and(
        eq(files.uploaderId, sql.placeholder('uploaderId')),
        eq(files.uploadId, sql.placeholder('uploadId')),
      ),
    )
    .prepare('file_of_upload'),
);

export async function findUploaded(db: Db, { uploaderId, uploadId }: FileOwner) {
  if (!uploaderId || !uploadId) return undefined;
  const [file] = await fileOfUpload(db).execute({ uploaderId, uploadId });
  return file;
}

/**
 * Resolves once the row and its blobs are on disk. Of two calls with one upload id, both get the
 * first one's file. `beforeCommit` may throw to undo everything.
 */
export function storeFile(
  ctx: Context,
  { content, thumbnail, originalPath, ...facts }: NewFile,
  beforeCommit?: (tx: Db) => Promise<void>,
): Promise<FileRow> {
  return withScratch(ctx, async (folder) => {
    const id = randomUUID();
    const write = async (key: string, bytes: Uint8Array) => {
      await writeFile(join(folder, key), bytes);
      return join(folder, key);
    };
    const path = content ? await write(contentKey(id), content) : originalPath;
    if (!path) throw new Error('A file needs content or an original');
    const blobs = [{ key: contentKey(id), path }];
    if (thumbnail)
      blobs.push({ key: thumbnailKey(id), path: await write(thumbnailKey(id), thumbnail) });
    const row = {
      ...facts,
      id,
      name: nameForType(facts.name, facts.mime),
      size: (await stat(path)).size,
      hasThumbnail: thumbnail !== undefined,
      createdAt: ctx.clock.now(),
    };

    const inserted = await insertWithBlobs(ctx, blobs, async (tx) => {
      const [file] = await tx.insert(files).values(row).onConflictDoNothing().returning();
      if (file) await beforeCommit?.(tx);
      return file;
    });
    const file = inserted ?? (await findUploaded(ctx.db, facts));
    if (!file) throw new Error('An upload was erased while its repeat was being stored');
    return file;
  });
}
