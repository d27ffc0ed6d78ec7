import type { AlbumPhoto, Page } from '@pgc/shared';
import { and, eq, max } from 'drizzle-orm';
import { requireAlbumPhotos, requireItem } from '../../access/content';
import { requireAuthorOrAdmin } from '../../access/groups';
import type { Context } from '../../context';
import { keyset } from '../../db/paging';
import { albumPhotos, files } from '../../db/schema';
import { single } from '../../db/single';
import { notFound } from '../../platform/errors';
import { changeItem } from '../groups/change-item';
import { toAttachment } from '../media/attachment';

export async function listAlbumPhotos(
  ctx: Context,
  callerId: string,
  albumId: string,
  cursor?: string,
): Promise<Page<AlbumPhoto>> {
  await requireItem(ctx.db, callerId, { kind: 'album', id: albumId }, ctx.clock.now());
  const keys = keyset([albumPhotos.position], 'desc', cursor);
  const rows = await ctx.db
    .select({ entry: albumPhotos, file: files })
    .from(albumPhotos)
    .innerJoin(files, eq(files.id, albumPhotos.fileId))
    .where(and(eq(albumPhotos.albumId, albumId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ entry }) => [entry.position]);
  const items = page.items.map(({ entry, file }) => ({
    id: entry.id,
    photo: toAttachment(file),
    uploader_id: entry.uploaderId,
    created_at: entry.createdAt.toISOString(),
  }));
  return { ...page, items };
}

/** A photo that is in the album already stays where it is. */
export function addAlbumPhotos(
  ctx: Context,
  callerId: string,
  albumId: string,
  photoIds: string[],
) {
  return changeItem(ctx, callerId, { kind: 'album', id: albumId }, async (change) => {
    const { tx, now, conversationId } = change;
    await requireAlbumPhotos(tx, callerId, conversationId, photoIds);
    const { last } = single(
      await tx
        .select({ last: max(albumPhotos.position) })
        .from(albumPhotos)
        .where(eq(albumPhotos.albumId, albumId)),
    );
    const entries = photoIds.map((fileId, index) => ({
      albumId,
      fileId,
      position: (last ?? 0) + 1 + index,
      uploaderId: callerId,
      createdAt: now,
    }));
    await tx.insert(albumPhotos).values(entries).onConflictDoNothing();
    change.invalidate(['albums']);
  });
}

export async function deleteAlbumPhoto(ctx: Context, callerId: string, id: string) {
  const [entry] = await ctx.db.select().from(albumPhotos).where(eq(albumPhotos.id, id));
  if (!entry) throw notFound('photo');
  const album = { kind: 'album', id: entry.albumId, part: 'photo' } as const;
  await changeItem(ctx, callerId, album, async (change, { member }) => {
    requireAuthorOrAdmin(member, entry.uploaderId);
    change.release(await change.tx.delete(albumPhotos).where(eq(albumPhotos.id, id)).returning());
    change.invalidate(['albums']);
  });
}
