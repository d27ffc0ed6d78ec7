import { DAY, HOUR, inChunks } from '@pgc/shared';
import { and, inArray, lt, max } from 'drizzle-orm';
import { isUnreferenced } from '../../access/files';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { files, uploadPieces } from '../../db/schema';
import type { Job } from '../job';
import {
  contentKey,
  deleteWithBlobs,
  eraseLooseBefore,
  thumbnailKey,
  tileKey,
} from './loose-blobs';
import { dropPieces } from './pieces';

const KEPT_UNUSED_MS = DAY;
const BATCH = 500;

async function deleteUnreferenced(tx: Db, fileIds: string[]): Promise<string[]> {
  // Attaching holds a key lock on the file. A file that is being attached is skipped here, and one
  // that has just been attached is seen by the fresh snapshot of the second statement.
  const locked = await tx
    .select({ id: files.id })
    .from(files)
    .where(inArray(files.id, fileIds))
    .for('update', { skipLocked: true });
  const lockedIds = locked.map((file) => file.id);
  const deleted = await tx
    .delete(files)
    .where(and(inArray(files.id, lockedIds), isUnreferenced))
    .returning({ id: files.id, hasThumbnail: files.hasThumbnail });
  return deleted.flatMap(({ id, hasThumbnail }) =>
    hasThumbnail ? [contentKey(id), thumbnailKey(id), tileKey(id)] : [contentKey(id)],
  );
}

/** Erases those of the files that nothing refers to. Call it after the references' commit. */
export async function releaseFiles(ctx: Context, fileIds: readonly (string | null)[]) {
  const ids = fileIds.filter((id) => id !== null);
  for (const batch of inChunks(ids, BATCH))
    await deleteWithBlobs(ctx, (tx) => deleteUnreferenced(tx, batch));
}

export const sweepFiles: Job = {
  name: 'sweep-files',
  everyMs: HOUR,
  async run(ctx) {
    const cutoff = new Date(ctx.clock.now().getTime() - KEPT_UNUSED_MS);
    const unused = await ctx.db
      .select({ id: files.id })
      .from(files)
      .where(and(lt(files.createdAt, cutoff), isUnreferenced));
    const unusedIds = unused.map((file) => file.id);
    await releaseFiles(ctx, unusedIds);

    const { uploaderId, uploadId, createdAt } = uploadPieces;
    const abandoned = await ctx.db
      .select({ uploaderId, uploadId })
      .from(uploadPieces)
      .groupBy(uploaderId, uploadId)
      .having(lt(max(createdAt), cutoff.toISOString()));
    for (const upload of abandoned) await dropPieces(ctx, upload);

    await eraseLooseBefore(ctx, cutoff);
  },
};
