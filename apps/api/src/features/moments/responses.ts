import type { Page, PostReply } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { requireItem } from '../../access/content';
import { requireAuthorOrAdmin } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { activity, likes, memberships, postReplies, users } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { excerpt } from '../activity/excerpt';
import type { GroupChange } from '../groups/change-group';
import { changeItem } from '../groups/change-item';
import { notifyGroup } from '../groups/notify-group';
import { recordGroupActivity } from '../groups/record-activity';
import type { BodyOf } from '../inputs';
import { personColumns, toPerson } from '../people/person';
import { getPost } from './read-posts';

interface Response {
  kind: 'like' | 'post_reply';
  actorId: string;
  postId: string;
  replyId?: string;
  action: string;
}

async function tellAuthor(
  ctx: Context,
  change: GroupChange,
  authorId: string,
  { action, ...entry }: Response,
) {
  notifyGroup(ctx, change, {
    id: entry.replyId ?? `${entry.postId}:${entry.actorId}`,
    type: 'moments',
    actorId: entry.actorId,
    action,
    target: { kind: 'post', group_id: change.groupId, id: entry.postId },
    userIds: await recordGroupActivity(ctx, change, entry, eq(memberships.userId, authorId)),
  });
}

export async function likePost(ctx: Context, callerId: string, postId: string, liked: boolean) {
  await changeItem(ctx, callerId, { kind: 'post', id: postId }, async (change, { authorId }) => {
    const { tx } = change;
    change.invalidate(['posts']);
    if (!liked) return withdrawLike(tx, callerId, postId);
    const [added] = await tx
      .insert(likes)
      .values({ postId, userId: callerId })
      .onConflictDoNothing()
      .returning();
    if (!added) return;
    const action = 'liked your moment';
    await tellAuthor(ctx, change, authorId, { kind: 'like', actorId: callerId, postId, action });
  });
  return getPost(ctx, callerId, postId);
}

async function withdrawLike(tx: Db, userId: string, postId: string) {
  await tx.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId)));
  await tx
    .delete(activity)
    .where(
      and(eq(activity.postId, postId), eq(activity.actorId, userId), eq(activity.kind, 'like')),
    );
}

function selectReplies(db: Db) {
  return db
    .select({ reply: postReplies, author: personColumns })
    .from(postReplies)
    .innerJoin(users, eq(users.id, postReplies.authorId));
}

function toReply({ reply, author }: Awaited<ReturnType<typeof selectReplies>>[number]): PostReply {
  const { id, text, createdAt } = reply;
  return { id, text, author: toPerson(author), created_at: createdAt.toISOString() };
}

export async function listReplies(
  ctx: Context,
  callerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<PostReply>> {
  await requireItem(ctx.db, callerId, { kind: 'post', id: postId }, ctx.clock.now());
  const keys = keyset([postReplies.createdAt, postReplies.id], 'asc', cursor);
  const rows = await selectReplies(ctx.db)
    .where(and(eq(postReplies.postId, postId), keys.where))
    .orderBy(...keys.orderBy)
    .limit(keys.limit);
  const page = keys.page(rows, ({ reply }) => [reply.createdAt, reply.id]);
  return { ...page, items: page.items.map(toReply) };
}

export function createReply(
  ctx: Context,
  callerId: string,
  postId: string,
  form: BodyOf<'createReply'>,
) {
  const { text } = form;
  return changeItem(ctx, callerId, { kind: 'post', id: postId }, async (change, { authorId }) => {
    const { tx, now } = change;
    const replyId = await createOnce(tx, 'reply', callerId, form, async (id) => {
      await tx.insert(postReplies).values({ id, postId, authorId: callerId, text, createdAt: now });
      change.invalidate(['posts']);
      await tellAuthor(ctx, change, authorId, {
        kind: 'post_reply',
        actorId: callerId,
        postId,
        replyId: id,
        action: `replied to your moment: ${excerpt(text)}`,
      });
    });
    const [row] = await selectReplies(tx).where(eq(postReplies.id, replyId));
    if (!row) throw notFound('reply');
    return toReply(row);
  });
}

export async function deleteReply(ctx: Context, callerId: string, replyId: string) {
  const [reply] = await ctx.db.select().from(postReplies).where(eq(postReplies.id, replyId));
  if (!reply) throw notFound('reply');
  const post = { kind: 'post', id: reply.postId, part: 'reply' } as const;
  await changeItem(ctx, callerId, post, async (change, { member }) => {
    requireAuthorOrAdmin(member, reply.authorId);
    await change.tx.delete(postReplies).where(eq(postReplies.id, replyId));
    change.invalidate(['posts']);
  });
}
