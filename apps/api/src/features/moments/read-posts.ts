import type { Page, Post } from '@pgc/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isUnexpired, requireItem } from '../../access/content';
import { requireMember } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { files, likes, postPhotos, postReplies, posts, users } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import { toAttachment } from '../media/attachment';
import { personColumns, toPerson } from '../people/person';

function countColumns(db: Db, callerId: string) {
  const likesPost = eq(likes.postId, posts.id);
  return {
    like_count: db.$count(likes, likesPost),
    liked: sql<boolean>`${db.$count(likes, and(likesPost, eq(likes.userId, callerId)))} > 0`,
    reply_count: db.$count(postReplies, eq(postReplies.postId, posts.id)),
  };
}

export const readPostCounts = (db: Db, callerId: string, ids: string[]) =>
  db
    .select({ id: posts.id, ...countColumns(db, callerId) })
    .from(posts)
    .where(inArray(posts.id, ids));

function selectPosts(db: Db, callerId: string) {
  return db
    .select({ post: posts, author: personColumns, ...countColumns(db, callerId) })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId));
}

async function withPhotos(db: Db, rows: Awaited<ReturnType<typeof selectPosts>>): Promise<Post[]> {
  const postIds = rows.map(({ post }) => post.id);
  const photoRows = await db
    .select({ postId: postPhotos.postId, file: files })
    .from(postPhotos)
    .innerJoin(files, eq(files.id, postPhotos.fileId))
    .where(inArray(postPhotos.postId, postIds))
    .orderBy(postPhotos.position);
  const photos = groupBy(photoRows, ({ postId }) => postId);

  return rows.map(({ post, author, ...counts }) => ({
    id: post.id,
    client_id: post.clientId,
    group_id: post.groupId,
    author: toPerson(author),
    kind: post.kind,
    text: post.text,
    photos: photos.get(post.id)?.map(({ file }) => toAttachment(file)) ?? [],
    ...counts,
    expires_at: post.expiresAt?.toISOString() ?? null,
    created_at: post.createdAt.toISOString(),
  }));
}

export async function readPosts({ db, clock }: Context, callerId: string, ids: string[]) {
  const wanted = and(inArray(posts.id, ids), isUnexpired(clock.now()));
  return withPhotos(db, await selectPosts(db, callerId).where(wanted));
}

export async function getPost(ctx: Context, callerId: string, id: string): Promise<Post> {
  await requireItem(ctx.db, callerId, { kind: 'post', id }, ctx.clock.now());
  const [post] = await readPosts(ctx, callerId, [id]);
  if (!post) throw notFound('post');
  return post;
}

export async function listPosts(
  { db, clock }: Context,
  callerId: string,
  groupId: string,
  { kind, cursor }: { kind: Post['kind']; cursor?: string },
): Promise<Page<Post>> {
  await requireMember(db, callerId, groupId);
  const keys = keyset([posts.createdAt, posts.id], 'desc', cursor);
  const rows = await selectPosts(db, callerId)
    .where(
      and(eq(posts.groupId, groupId), eq(posts.kind, kind), isUnexpired(clock.now()), keys.where),
    )
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ post }) => [post.createdAt, post.id]);
  return { ...page, items: await withPhotos(db, page.items) };
}
