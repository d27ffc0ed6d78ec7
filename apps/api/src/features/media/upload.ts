import { FILE_HEAD_BYTES, firstGap, limits, tooLarge, type UploadStatus } from '@pgc/shared';
import type { Context } from '../../context';
import { ApiError, invalid } from '../../platform/errors';
import { toAttachment, type FileRow } from './attachment';
import { checkStart, examine, refuse } from './examine';
import {
  dropPieces,
  joinPieces,
  listPieces,
  rangesOf,
  statusOfPieces,
  storePiece,
  trimPiece,
  wrongOffset,
  type NewPiece,
  type Piece,
  type UploadKey,
} from './pieces';
import { requireRoom } from './quota';
import type { ReceivedUpload } from './receive';
import type { ScratchFile } from './scratch';
import { findUploaded, storeFile, type FileOwner } from './store-file';
import { releaseFiles } from './sweep';

const MAX_PIECES = 5000;

interface IncomingPiece extends NewPiece {
  name: string;
  anyOrder: boolean;
}

const finished = (file: FileRow) => ({ received: file.size, attachment: toAttachment(file) });

export async function getUploadStatus(ctx: Context, upload: UploadKey): Promise<UploadStatus> {
  // Pieces first: they are dropped only after the file exists, so one of the two is seen.
  const pieces = await listPieces(ctx.db, upload);
  const file = await findUploaded(ctx.db, upload);
  return file ? finished(file) : statusOfPieces(pieces);
}

export async function discardUpload(ctx: Context, upload: UploadKey): Promise<void> {
  await dropPieces(ctx, upload);
  const file = await findUploaded(ctx.db, upload);
  if (file) await releaseFiles(ctx, [file.id]);
}

async function acceptWhole(
  ctx: Context,
  owner: FileOwner & { uploaderId: string },
  name: string,
  file: ScratchFile,
  bytesInPieces = 0,
) {
  const rendition = await examine(ctx, name, file);
  const stored = await storeFile(
    ctx,
    { ...owner, ...rendition, name, originalPath: file.path },
    (tx) =>
      // The new row is counted already, and its pieces are about to go.
      requireRoom(tx, owner.uploaderId, -bytesInPieces, ctx.settings.accountQuotaBytes),
  );
  return finished(stored);
}

function validatePiece({ start, totalSize, file, anyOrder }: IncomingPiece, earlier: Piece[]) {
  const end = start + file.size;
  if (totalSize > limits.uploadBytes) throw refuse(tooLarge(totalSize, limits.uploadBytes));
  if (end > totalSize) throw invalid('This piece ends after total_size', 'total_size');
  if (file.size === 0 && totalSize > 0) throw invalid('This piece is empty', 'file');
  if (earlier.some((other) => other.totalSize !== totalSize))
    throw invalid('total_size differs from that of the earlier pieces', 'total_size');
  if (earlier.length >= MAX_PIECES) throw invalid(`A file can have at most ${MAX_PIECES} pieces`);

  const { received } = statusOfPieces(earlier);
  // A piece that was cut off may be sent again whole, although its beginning was kept.
  const isRepeat = end <= received || earlier.some((other) => other.start === start);
  if (!anyOrder && start !== received && !isRepeat) throw wrongOffset(received);
}

async function acceptPiece(ctx: Context, upload: UploadKey, piece: IncomingPiece) {
  const { name, start, totalSize, file } = piece;
  const coverAll = (pieces: Parameters<typeof rangesOf>[0]) =>
    !firstGap(rangesOf(pieces), [0, totalSize]);

  async function finish(stored: Piece[], ...unstored: NewPiece[]) {
    const whole = await joinPieces(ctx, upload, [...stored, ...unstored], `${file.path}.joined`);
    const bytesInPieces = stored.reduce((bytes, { size }) => bytes + size, 0);
    const status = await acceptWhole(ctx, upload, name, whole, bytesInPieces);
    await dropPieces(ctx, upload);
    return status;
  }

  const earlier = await listPieces(ctx.db, upload);
  if (start === 0 && file.size >= FILE_HEAD_BYTES) await checkStart(name, file);
  validatePiece(piece, earlier);
  if (coverAll([...earlier, { start, size: file.size }])) return finish(earlier, piece);

  const rest = await trimPiece(piece, earlier);
  const stored = rest && (await storePiece(ctx, upload, rest));
  if (!stored) return getUploadStatus(ctx, upload);
  // When the last pieces arrive together, the one that commits last sees them all.
  return coverAll(stored) ? finish(stored) : statusOfPieces(stored);
}

export async function acceptUpload(
  ctx: Context,
  uploaderId: string,
  received: ReceivedUpload,
): Promise<UploadStatus> {
  const { name, file, upload_id: uploadId, offset: start, total_size: totalSize } = received;
  const owner = { uploaderId, uploadId: uploadId ?? null };
  const earlier = await findUploaded(ctx.db, owner);
  if (earlier) return finished(earlier);
  if (start === undefined && totalSize === undefined) return acceptWhole(ctx, owner, name, file);
  if (start === undefined || totalSize === undefined || !uploadId)
    throw invalid('A piece needs upload_id, offset and total_size');

  const upload = { uploaderId, uploadId };
  const anyOrder = received.any_order ?? false;
  try {
    return await acceptPiece(ctx, upload, { name, start, totalSize, file, anyOrder });
  } catch (error) {
    if (error instanceof ApiError && [413, 415].includes(error.status))
      await dropPieces(ctx, upload);
    // A repeat of the last piece may have finished the file, and dropped the pieces, meanwhile.
    const meanwhile = await findUploaded(ctx.db, owner);
    if (meanwhile) return finished(meanwhile);
    throw error;
  }
}
