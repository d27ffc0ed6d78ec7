import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { Context } from '../../context';
import { thumbnailKey } from '../media/loose-blobs';

const EDGE = 192;

export async function photoDataUrl(ctx: Context, photoId: string | null): Promise<string | null> {
  const thumbnail = photoId && (await ctx.blobs.read(thumbnailKey(photoId)));
  if (!thumbnail) return null;
  const small = await sharp(await buffer(thumbnail))
    .resize(EDGE, EDGE)
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${small.toString('base64')}`;
}
