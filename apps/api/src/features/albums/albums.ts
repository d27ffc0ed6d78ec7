import type { Album, Page } from '@pgc/shared';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { requireItem } from '../../access/content';
import { requireAuthorOrAdmin, requireMember } from '../../access/groups';
import { hasNotBlocked } from '../../access/people';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { albumPhotos, albums, files } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { changeGroup } from '../groups/change-group';
import { changeItem } from '../groups/change-item';
import type { BodyOf } from '../inputs';
import { toAttachment } from '../media/attachment';

function selectAlbums(db: Db, callerId: string) {
  const isInAlbum = eq(albumPhotos.albumId, albums.id);
  const sender = sql`coalesce(${albumPhotos.senderId}, ${albumPhotos.uploaderId})`;
  const newestPhoto = db
    .select({ fileId: albumPhotos.fileId })
    .from(albumPhotos)
    .where(and(isInAlbum, hasNotBlocked(callerId, sender)))
    .orderBy(desc(albumPhotos.position))
    .limit(1);
  return db
    .select({ album: albums, cover: files, photoCount: db.$count(albumPhotos, isInAlbum) })
    .from(albums)
    .leftJoin(files, eq(files.id, newestPhoto));
}

type AlbumRow = Awaited<ReturnType<typeof selectAlbums>>[number];

function toAlbum({ album, cover, photoCount }: AlbumRow): Album {
  return {
    id: album.id,
    group_id: album.groupId,
    author_id: album.authorId,
    title: album.title,
    cover: cover && toAttachment(cover),
    photo_count: photoCount,
    created_at: album.createdAt.toISOString(),
  };
}

export async function readAlbums(ctx: Context, callerId: string, ids: string[]) {
  return (await selectAlbums(ctx.db, callerId).where(inArray(albums.id, ids))).map(toAlbum);
}

export async function getAlbum(ctx: Context, callerId: string, id: string): Promise<Album> {
  await requireItem(ctx.db, callerId, { kind: 'album', id }, ctx.clock.now());
  const [album] = await readAlbums(ctx, callerId, [id]);
  if (!album) throw notFound('album');
  return album;
}

export async function listAlbums(
  ctx: Context,
  callerId: string,
  groupId: string,
  cursor?: string,
): Promise<Page<Album>> {
  await requireMember(ctx.db, callerId, groupId);
  const keys = keyset([albums.createdAt, albums.id], 'desc', cursor);
  const rows = await selectAlbums(ctx.db, callerId)
    .where(and(eq(albums.groupId, groupId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ album }) => [album.createdAt, album.id]);
  return { ...page, items: page.items.map(toAlbum) };
}

export async function createAlbum(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'createAlbum'>,
) {
  const { title } = form;
  const albumId = await changeGroup(ctx, groupId, async (change) => {
    const { tx, now } = change;
    await requireMember(tx, callerId, groupId);
    return createOnce(tx, 'album', callerId, form, async (id) => {
      await tx.insert(albums).values({ id, groupId, authorId: callerId, title, createdAt: now });
      change.itemChanged({ kind: 'album', id });
    });
  });
  return getAlbum(ctx, callerId, albumId);
}

export function deleteAlbum(ctx: Context, callerId: string, id: string) {
  return changeItem(ctx, callerId, { kind: 'album', id }, async (change, { member, authorId }) => {
    requireAuthorOrAdmin(member, authorId);
    const photos = await change.tx.select().from(albumPhotos).where(eq(albumPhotos.albumId, id));
    for (const photo of photos) requireAuthorOrAdmin(member, photo.uploaderId);
    await change.tx.delete(albums).where(eq(albums.id, id));
    change.release(photos);
    change.itemChanged({ kind: 'album', id, deleted: true });
  });
}
