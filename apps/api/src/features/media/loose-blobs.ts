import { SECOND } from '@pgc/shared';
import { inArray, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { looseBlobs } from '../../db/schema';
import { isSnapshotOpen } from '../../db/snapshot';
import { enqueue, type Job } from '../job';

// Rows and blobs cannot change in one transaction, so a blob is listed as loose whenever a crash
// could orphan it. Only listed blobs are ever erased: a server that is pointed at the wrong
// database leaves the files alone.

const BACKUP_POLL_MS = 20 * SECOND;

export const contentKey = (fileId: string) => fileId;
export const thumbnailKey = (fileId: string) => `${fileId}.thumbnail`;
export const tileKey = (fileId: string) => `${fileId}.tile`;

export async function markLoose(db: Db, keys: string[], createdAt: Date): Promise<void> {
  const rows = keys.map((key) => ({ key, createdAt }));
  if (rows.length > 0) await db.insert(looseBlobs).values(rows).onConflictDoNothing();
}

async function eraseLooseWhere(ctx: Context, condition: SQL): Promise<void> {
  for (;;) {
    const rows = await ctx.db.select().from(looseBlobs).where(condition).limit(1000).for('update');
    if (rows.length === 0) return;
    const keys = rows.map((row) => row.key);
    await ctx.blobs.remove(keys);
    await ctx.db.delete(looseBlobs).where(inArray(looseBlobs.key, keys));
  }
}

export const eraseLooseBefore = (ctx: Context, cutoff: Date) =>
  eraseLooseWhere(ctx, lt(looseBlobs.createdAt, cutoff));

/** Runs `deleteRows`, then erases the blobs whose keys it returns. */
export async function deleteWithBlobs(ctx: Context, deleteRows: (tx: Db) => Promise<string[]>) {
  const keys = await ctx.db.transaction(async (tx) => {
    const freed = await deleteRows(tx);
    await markLoose(tx, freed, ctx.clock.now());
    return freed;
  });
  if (keys.length > 0) await eraseBlobs.run(ctx, { keys });
}

/** Waits for a running backup, whose rows may still refer to the blobs. */
export const eraseBlobs: Job<{ keys: string[] }> = {
  name: 'erase-blobs',
  async run(ctx, { keys }) {
    if (!(await isSnapshotOpen(ctx.db))) return eraseOrLeaveToSweep(ctx, keys);
    const runAt = new Date(ctx.clock.now().getTime() + BACKUP_POLL_MS);
    await enqueue(ctx, eraseBlobs, { keys }, { runAt });
  },
};

async function eraseOrLeaveToSweep(ctx: Context, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await eraseLooseWhere(ctx, inArray(looseBlobs.key, keys)).catch((error: unknown) =>
    ctx.log.warn({ err: error }, 'Files could not be erased; the sweep will try again'),
  );
}

/**
 * Stores scratch files, then the row that owns them. When `insertRow` throws or returns nothing,
 * the blobs are erased again.
 */
export async function insertWithBlobs<Row>(
  ctx: Context,
  blobs: { key: string; path: string }[],
  insertRow: (tx: Db) => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const keys = blobs.map((blob) => blob.key);
  await markLoose(ctx.db, keys, ctx.clock.now());
  let row: Row | undefined;
  try {
    for (const { key, path } of blobs) await ctx.blobs.put(key, path);
    row = await ctx.db.transaction(async (tx) => {
      const inserted = await insertRow(tx);
      if (inserted) await tx.delete(looseBlobs).where(inArray(looseBlobs.key, keys));
      return inserted;
    });
    return row;
  } finally {
    if (!row) await eraseOrLeaveToSweep(ctx, keys);
  }
}
