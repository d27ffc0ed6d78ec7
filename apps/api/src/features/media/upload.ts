import { FILE_HEAD_BYTES, limits, tooLarge, type UploadStatus } from '@pgc/shared';
import type { Context } from '../../context';
import { ApiError, invalid } from '../../platform/errors';
import { toAttachment, type FileRow } from './attachment';
import { checkStart, examine, refuse } from './examine';
import {
  dropPieces,
  joinPieces,
  listPieces,
  receivedBytes,
  storePiece,
  wrongOffset,
  type UploadKey,
} from './pieces';
import { requireRoom } from './quota';
import type { ReceivedUpload } from './receive';
import type { ScratchFile } from './scratch';
import { findUploaded, storeFile, type FileOwner } from './store-file';
import { releaseFiles } from './sweep';

const MAX_PIECES = 1000;

interface IncomingPiece {
  name: string;
  start: number;
  totalSize: number;
  file: ScratchFile;
}

const finished = (file: FileRow) => ({ received: file.size, attachment: toAttachment(file) });

export async function getUploadStatus(ctx: Context, upload: UploadKey): Promise<UploadStatus> {
  // Pieces first: they are dropped only after the file exists, so one of the two is seen.
  const pieces = await listPieces(ctx.db, upload);
  const file = await findUploaded(ctx.db, upload);
  return file ? finished(file) : { received: receivedBytes(pieces), attachment: null };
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

async function acceptPiece(ctx: Context, upload: UploadKey, piece: IncomingPiece) {
  const { name, start, totalSize, file } = piece;
  const end = start + file.size;
  if (totalSize > limits.uploadBytes) throw refuse(tooLarge(totalSize, limits.uploadBytes));
  if (end > totalSize) throw invalid('This piece ends after total_size', 'total_size');
  if (file.size === 0 && totalSize > 0) throw invalid('This piece is empty', 'file');

  const earlier = await listPieces(ctx.db, upload);
  const received = receivedBytes(earlier);
  if (earlier.some((other) => other.totalSize !== totalSize))
    throw invalid('total_size differs from that of the earlier pieces', 'total_size');
  if (start < received && end <= received) return { received, attachment: null };
  if (start !== received) throw wrongOffset(received);
  if (earlier.length >= MAX_PIECES) throw invalid(`A file can have at most ${MAX_PIECES} pieces`);

  try {
    if (end < totalSize) {
      if (start === 0 && file.size >= FILE_HEAD_BYTES) await checkStart(name, file);
      await storePiece(ctx, { ...upload, start, totalSize }, file);
      return await getUploadStatus(ctx, upload);
    }
    const status = await acceptWhole(
      ctx,
      upload,
      name,
      await joinPieces(ctx, earlier, file),
      received,
    );
    await dropPieces(ctx, upload);
    return status;
  } catch (error) {
    const isFinal = error instanceof ApiError && [413, 415].includes(error.status);
    if (isFinal) await dropPieces(ctx, upload);
    throw error;
  }
}

export async function acceptUpload(
  ctx: Context,
  uploaderId: string,
  { name, file, upload_id: uploadId, offset: start, total_size: totalSize }: ReceivedUpload,
): Promise<UploadStatus> {
  const owner = { uploaderId, uploadId: uploadId ?? null };
  const earlier = await findUploaded(ctx.db, owner);
  if (earlier) return finished(earlier);
  if (start === undefined && totalSize === undefined) return acceptWhole(ctx, owner, name, file);
  if (start === undefined || totalSize === undefined || !uploadId)
    throw invalid('A piece needs upload_id, offset and total_size');

  try {
    return await acceptPiece(ctx, { uploaderId, uploadId }, { name, start, totalSize, file });
  } catch (error) {
    // A repeat of the last piece may have finished the file, and dropped the pieces, meanwhile.
    const meanwhile = await findUploaded(ctx.db, owner);
    if (meanwhile) return finished(meanwhile);
    throw error;
  }
}
