import type { Page, Post } from '@pgc/shared';
import { and, eq, inArray } from 'drizzle-orm';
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

function selectPosts(db: Db, callerId: string) {
  const likesPost = eq(likes.postId, posts.id);
  return db
    .select({
      post: posts,
      author: personColumns,
      likeCount: db.$count(likes, likesPost),
      ownLikes: db.$count(likes, and(likesPost, eq(likes.userId, callerId))),
      replyCount: db.$count(postReplies, eq(postReplies.postId, posts.id)),
    })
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

  return rows.map(({ post, author, likeCount, ownLikes, replyCount }) => ({
    id: post.id,
    group_id: post.groupId,
    author: toPerson(author),
    kind: post.kind,
    text: post.text,
    photos: photos.get(post.id)?.map(({ file }) => toAttachment(file)) ?? [],
    like_count: likeCount,
    liked: ownLikes > 0,
    reply_count: replyCount,
    expires_at: post.expiresAt?.toISOString() ?? null,
    created_at: post.createdAt.toISOString(),
  }));
}

export async function getPost({ db, clock }: Context, callerId: string, id: string): Promise<Post> {
  await requireItem(db, callerId, { kind: 'post', id }, clock.now());
  const [post] = await withPhotos(db, await selectPosts(db, callerId).where(eq(posts.id, id)));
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
