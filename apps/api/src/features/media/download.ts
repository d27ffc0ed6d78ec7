import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileTypes } from '@pgc/shared';
import { requireReadableFile } from '../../access/files';
import type { Context } from '../../context';
import type { ByteRange } from '../../platform/blobs/blob-store';
import { notFound } from '../../platform/errors';
import { contentKey, thumbnailKey, tileKey } from './loose-blobs';
import { makeTile } from './tiles';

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

const fromMemory = (bytes: Buffer): Pick<Download, 'size' | 'read'> => ({
  size: bytes.length,
  read: ({ start, end }) => Promise.resolve(Readable.from(bytes.subarray(start, end + 1))),
});

const readThumbnail = async (ctx: Context, fileId: string) =>
  buffer(await readBlob(ctx, thumbnailKey(fileId)));

export async function openThumbnail(
  ctx: Context,
  viewerId: string,
  fileId: string,
): Promise<Download> {
  await requireReadableFile(ctx.db, viewerId, fileId, ctx.clock.now());
  const content = fromMemory(await readThumbnail(ctx, fileId));
  return {
    key: thumbnailKey(fileId),
    name: 'thumbnail.jpg',
    mime: fileTypes.jpeg.mime,
    ...content,
  };
}

export async function openTile(ctx: Context, viewerId: string, fileId: string): Promise<Download> {
  await requireReadableFile(ctx.db, viewerId, fileId, ctx.clock.now());
  const key = tileKey(fileId);
  const stored = await ctx.blobs.read(key);
  const bytes = stored
    ? await buffer(stored)
    : await makeTile(ctx, fileId, await readThumbnail(ctx, fileId));
  return { key, name: 'tile.webp', mime: fileTypes.webp.mime, ...fromMemory(bytes) };
}
