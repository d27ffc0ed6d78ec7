import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { uploadPieces } from '../../db/schema';
import { ApiError } from '../../platform/errors';
import { deleteWithBlobs, insertWithBlobs } from './loose-blobs';
import { requireRoom } from './quota';
import type { ScratchFile } from './scratch';

export interface UploadKey {
  uploaderId: string;
  uploadId: string;
}

type Piece = typeof uploadPieces.$inferSelect;

const belongsTo = ({ uploaderId, uploadId }: UploadKey) =>
  and(eq(uploadPieces.uploaderId, uploaderId), eq(uploadPieces.uploadId, uploadId));

export const wrongOffset = (received: number) =>
  new ApiError(409, 'wrong_offset', `This upload continues at byte ${received}`);

export const listPieces = (db: Db, upload: UploadKey): Promise<Piece[]> =>
  db.select().from(uploadPieces).where(belongsTo(upload)).orderBy(uploadPieces.start);

export const receivedBytes = (pieces: Piece[]) =>
  pieces.reduce((bytes, piece) => bytes + piece.size, 0);

/** Of two requests that bring the same piece at once, the first to commit is kept. */
export async function storePiece(
  ctx: Context,
  place: UploadKey & Pick<Piece, 'start' | 'totalSize'>,
  { path, size }: ScratchFile,
): Promise<void> {
  const blobKey = `${randomUUID()}.piece`;
  await insertWithBlobs(ctx, [{ key: blobKey, path }], async (tx) => {
    await requireRoom(tx, place.uploaderId, size, ctx.settings.accountQuotaBytes);
    const received = receivedBytes(await listPieces(tx, place));
    if (received !== place.start) return undefined;
    const row = { ...place, size, blobKey, createdAt: ctx.clock.now() };
    await tx.insert(uploadPieces).values(row);
    return row;
  });
}

export function dropPieces(ctx: Context, upload: UploadKey): Promise<void> {
  return deleteWithBlobs(ctx, async (tx) => {
    const dropped = await tx.delete(uploadPieces).where(belongsTo(upload)).returning();
    return dropped.map((piece) => piece.blobKey);
  });
}

export async function joinPieces(
  ctx: Context,
  pieces: Piece[],
  last: ScratchFile,
): Promise<ScratchFile> {
  const path = `${last.path}.joined`;
  await pipeline(async function* () {
    for (const piece of pieces) {
      const content = await ctx.blobs.read(piece.blobKey);
      if (!content) {
        await dropPieces(ctx, piece);
        throw wrongOffset(0);
      }
      yield* content;
    }
    yield* createReadStream(last.path);
  }, createWriteStream(path));
  return { path, size: receivedBytes(pieces) + last.size };
}
