import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileTypes } from '@pgc/shared';
import { requireReadableFile } from '../../access/files';
import type { Context } from '../../context';
import type { ByteRange } from '../../platform/blobs/blob-store';
import { notFound } from '../../platform/errors';
import { contentKey, thumbnailKey } from './loose-blobs';

export interface Download {
  /** Never given to other bytes, so it serves as the entity tag. */
  key: string;
  name: string;
  mime: string;
  size: number;
  read(range: ByteRange): Promise<Readable>;
}

async function readBlob(ctx: Context, key: string, range?: ByteRange): Promise<Readable> {
  const content = await ctx.blobs.read(key, range);
  if (!content) throw notFound('file');
  return content;
}

export async function openFile(ctx: Context, viewerId: string, fileId: string): Promise<Download> {
  const { name, mime, size } = await requireReadableFile(ctx.db, viewerId, fileId, ctx.clock.now());
  const key = contentKey(fileId);
  return { key, name, mime, size, read: (range) => readBlob(ctx, key, range) };
}

export async function openThumbnail(
  ctx: Context,
  viewerId: string,
  fileId: string,
): Promise<Download> {
  await requireReadableFile(ctx.db, viewerId, fileId, ctx.clock.now());
  const key = thumbnailKey(fileId);
  const bytes = await buffer(await readBlob(ctx, key));
  return {
    key,
    name: 'thumbnail.jpg',
    mime: fileTypes.jpeg.mime,
    size: bytes.length,
    read: ({ start, end }) => Promise.resolve(Readable.from(bytes.subarray(start, end + 1))),
  };
}
