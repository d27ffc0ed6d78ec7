import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { firstGap, MB, mergeRanges, type ByteRange, type UploadStatus } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { uploadPieces } from '../../db/schema';
import { requireDiskSpace } from '../../platform/disk/space';
import { ApiError } from '../../platform/errors';
import { deleteWithBlobs, insertWithBlobs } from './loose-blobs';
import { requireRoom } from './quota';
import type { ScratchFile } from './scratch';
import { findUploaded } from './store-file';

export interface UploadKey {
  uploaderId: string;
  uploadId: string;
}

export type Piece = typeof uploadPieces.$inferSelect;

/** A piece that has arrived, and is not stored yet. */
export interface NewPiece extends Pick<Piece, 'start' | 'totalSize'> {
  file: ScratchFile;
}

const belongsTo = ({ uploaderId, uploadId }: UploadKey) =>
  and(eq(uploadPieces.uploaderId, uploaderId), eq(uploadPieces.uploadId, uploadId));

export const wrongOffset = (received: number) =>
  new ApiError(409, 'wrong_offset', `This upload continues at byte ${received}`);

/** They may overlap, and have gaps between them. */
export const listPieces = (db: Db, upload: UploadKey): Promise<Piece[]> =>
  db.select().from(uploadPieces).where(belongsTo(upload));

export const rangesOf = (pieces: Pick<Piece, 'start' | 'size'>[]) =>
  pieces.map(({ start, size }): ByteRange => [start, start + size]);

export function statusOfPieces(pieces: Piece[]): UploadStatus {
  const stored = mergeRanges(rangesOf(pieces));
  const ahead = stored.filter(([start]) => start > 0);
  const received = stored.find(([start]) => start === 0)?.[1] ?? 0;
  return { received, attachment: null, ...(ahead.length > 0 && { ahead }) };
}

/** Leaves out the piece's beginning as far as that is stored. Null when all of it is. */
export async function trimPiece(piece: NewPiece, stored: Piece[]): Promise<NewPiece | null> {
  const end = piece.start + piece.file.size;
  const [start] = firstGap(rangesOf(stored), [piece.start, end]) ?? [];
  if (start === undefined) return null;
  if (start === piece.start) return piece;
  const path = `${piece.file.path}.rest`;
  const rest = createReadStream(piece.file.path, { start: start - piece.start });
  await pipeline(rest, createWriteStream(path));
  return { ...piece, start, file: { path, size: end - start } };
}

/**
 * Resolves with all of the upload's pieces, or with nothing when another request has meanwhile
 * finished the file or stored a piece with the same start.
 */
export function storePiece(ctx: Context, upload: UploadKey, { start, totalSize, file }: NewPiece) {
  const blobKey = `${randomUUID()}.piece`;
  return insertWithBlobs(ctx, [{ key: blobKey, path: file.path }], async (tx) => {
    await requireRoom(tx, upload.uploaderId, file.size, ctx.settings.accountQuotaBytes);
    if (await findUploaded(tx, upload)) return undefined;
    const inserted = await tx
      .insert(uploadPieces)
      .values({ ...upload, start, totalSize, size: file.size, blobKey, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ start: uploadPieces.start });
    return inserted.length > 0 ? listPieces(tx, upload) : undefined;
  });
}

export function dropPieces(ctx: Context, upload: UploadKey): Promise<void> {
  return deleteWithBlobs(ctx, async (tx) => {
    const dropped = await tx.delete(uploadPieces).where(belongsTo(upload)).returning();
    return dropped.map((piece) => piece.blobKey);
  });
}

/** Writes the whole file to `path`, from pieces that leave no gap. */
export async function joinPieces(
  ctx: Context,
  upload: UploadKey,
  pieces: (Piece | NewPiece)[],
  path: string,
): Promise<ScratchFile> {
  await requireDiskSpace(ctx.settings, pieces[0]?.totalSize ?? 0);
  let size = 0;
  async function* readAll() {
    for (const piece of [...pieces].sort((a, b) => a.start - b.start)) {
      const length = 'file' in piece ? piece.file.size : piece.size;
      const unread = { start: size - piece.start, end: length - 1 };
      if (unread.start >= length) continue;
      const content =
        'file' in piece
          ? createReadStream(piece.file.path, unread)
          : await ctx.blobs.read(piece.blobKey, unread);
      if (!content) {
        await dropPieces(ctx, upload);
        throw wrongOffset(0);
      }
      yield* content;
      size = piece.start + length;
    }
  }
  await pipeline(readAll, createWriteStream(path, { highWaterMark: MB }));
  return { path, size };
}
