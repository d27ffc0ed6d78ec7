import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Context } from '../../context';
import { files } from '../../db/schema';
import { boundedQueue } from './bounded-queue';
import { insertWithBlobs, tileKey } from './loose-blobs';
import { withScratch } from './scratch';

const TILE_EDGE = 384;
const QUALITY = { best: 70, step: 15, least: 25 };

// No thumbnail is seen twice.
sharp.cache(false);

// These share the thread pool with password hashing and the disk.
const inTurn = boundedQueue(2);

/** Lowers the quality until the tile takes a third of the thumbnail's bytes. */
async function encodeTile(thumbnail: Buffer, quality = QUALITY.best): Promise<Buffer> {
  const tile = await sharp(thumbnail)
    .resize(TILE_EDGE, TILE_EDGE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
  if (3 * tile.length <= thumbnail.length || quality <= QUALITY.least) return tile;
  return encodeTile(thumbnail, quality - QUALITY.step);
}

/** A tile is made when it is first asked for, so no upload waits for one. */
export async function makeTile(ctx: Context, fileId: string, thumbnail: Buffer): Promise<Buffer> {
  const tile = await inTurn(() => encodeTile(thumbnail));
  const key = tileKey(fileId);
  await withScratch(ctx, async (folder) => {
    const path = join(folder, key);
    await writeFile(path, tile);
    const file = await insertWithBlobs(ctx, [{ key, path }], async (tx) => {
      const [row] = await tx.select().from(files).where(eq(files.id, fileId)).for('key share');
      return row;
    });
    // The file was erased meanwhile, which may have taken the tile off the list of loose blobs.
    if (!file) await ctx.blobs.remove([key]);
  }).catch((error: unknown) => ctx.log.warn({ err: error }, 'A tile could not be kept'));
  return tile;
}
