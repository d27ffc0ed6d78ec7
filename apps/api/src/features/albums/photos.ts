import type { AlbumPhoto, Page } from '@pgc/shared';
import { and, eq, inArray, max, type SQL } from 'drizzle-orm';
import { requireAlbumPhotos, requireItem } from '../../access/content';
import { requireAuthorOrAdmin } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { albumPhotos, files } from '../../db/schema';
import { single } from '../../db/single';
import { notFound } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import type { GroupChange } from '../groups/change-group';
import { changeItem } from '../groups/change-item';
import { toAttachment } from '../media/attachment';

function selectPhotos(db: Db) {
  return db
    .select({ entry: albumPhotos, file: files })
    .from(albumPhotos)
    .innerJoin(files, eq(files.id, albumPhotos.fileId));
}

type PhotoRow = Awaited<ReturnType<typeof selectPhotos>>[number];

function toAlbumPhoto({ entry, file }: PhotoRow): AlbumPhoto {
  return {
    id: entry.id,
    position: entry.position,
    photo: toAttachment(file),
    uploader_id: entry.uploaderId,
    sender_id: entry.senderId ?? entry.uploaderId,
    created_at: entry.createdAt.toISOString(),
  };
}

export async function readAlbumPhotos(db: Db, ids: string[]): Promise<AlbumPhoto[]> {
  return (await selectPhotos(db).where(inArray(albumPhotos.id, ids))).map(toAlbumPhoto);
}

export async function listAlbumPhotos(
  ctx: Context,
  callerId: string,
  albumId: string,
  { order, cursor }: { order: 'newest' | 'oldest'; cursor?: string },
): Promise<Page<AlbumPhoto>> {
  await requireItem(ctx.db, callerId, { kind: 'album', id: albumId }, ctx.clock.now());
  const keys = keyset([albumPhotos.position], order === 'oldest' ? 'asc' : 'desc', cursor);
  const rows = await selectPhotos(ctx.db)
    .where(and(eq(albumPhotos.albumId, albumId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ entry }) => [entry.position]);
  return { ...page, items: page.items.map(toAlbumPhoto) };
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
    const senders = await requireAlbumPhotos(tx, callerId, conversationId, photoIds);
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
      senderId: senders.get(fileId),
      createdAt: now,
    }));
    const added = await tx.insert(albumPhotos).values(entries).onConflictDoNothing().returning();
    change.itemsChanged({ kind: 'album_photo', parentId: albumId }, added);
    change.itemChanged({ kind: 'album', id: albumId });
  });
}

export async function eraseAlbumPhotos(change: GroupChange, which: SQL | undefined): Promise<void> {
  const erased = await change.tx.delete(albumPhotos).where(which).returning();
  change.release(erased);
  for (const [albumId, photos] of groupBy(erased, (photo) => photo.albumId)) {
    change.itemsChanged({ kind: 'album_photo', parentId: albumId, deleted: true }, photos);
    change.itemChanged({ kind: 'album', id: albumId });
  }
}

export async function deleteAlbumPhoto(ctx: Context, callerId: string, id: string) {
  const [row] = await selectPhotos(ctx.db).where(eq(albumPhotos.id, id));
  if (!row) throw notFound('photo');
  const { entry, file } = row;
  const sentIt = callerId === entry.senderId || callerId === file.uploaderId;
  const album = { kind: 'album', id: entry.albumId, part: 'photo' } as const;
  await changeItem(ctx, callerId, album, async (change, { member }) => {
    if (!sentIt) requireAuthorOrAdmin(member, entry.uploaderId);
    await eraseAlbumPhotos(change, eq(albumPhotos.id, id));
  });
}
