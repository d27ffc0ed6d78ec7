import type { Page, PostReply } from '@pgc/shared';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { requireItem } from '../../access/content';
import { requireAuthorOrAdmin } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import type { Db } from '../../db/database';
import { keyset } from '../../db/paging';
import { activity, likes, memberships, postReplies, users } from '../../db/schema';
import { notFound } from '../../platform/errors';
import { groupBy } from '../../platform/group-by';
import type { Chooser } from '../changes/latest-choice';
import { announceChange, changeWithUpdate } from '../changes/record';
import type { GroupChange } from '../groups/change-group';
import { changeItem, recordChoice } from '../groups/change-item';
import { recordGroupActivity } from '../groups/record-activity';
import type { BodyOf } from '../inputs';
import { notifySoon } from '../notifications/notify';
import { personColumns, toPerson } from '../people/person';
import { getPost } from './read-posts';

interface Response {
  kind: 'like' | 'post_reply';
  actorId: string;
  postId: string;
  replyId?: string;
}

const tellAuthor = (ctx: Context, change: GroupChange, authorId: string, entry: Response) =>
  recordGroupActivity(ctx, change, entry, eq(memberships.userId, authorId));

/** The count goes to everyone in the event itself, so a like sets off no requests. */
async function announceLikes(
  ctx: Context,
  change: GroupChange,
  id: string,
  userId: string,
  liked: boolean,
) {
  const item = { kind: 'post_counts', id, parent_id: change.groupId } as const;
  const value = { id, like_count: await change.tx.$count(likes, eq(likes.postId, id)) };
  const own = changeWithUpdate({ ...item, value: { ...value, liked } });
  // This goes first, or the liker's app would add its pending like to a count that includes it.
  change.afterCommit((stamp) =>
    announceChange(ctx, [userId], { ...own, group_id: change.groupId }, stamp),
  );
  change.itemUpdated({ ...item, value });
}

/** Resolves to whether it changed anything. */
async function setLike(tx: Db, userId: string, postId: string, liked: boolean): Promise<boolean> {
  const { rowCount } = liked
    ? await tx.insert(likes).values({ postId, userId }).onConflictDoNothing()
    : await tx.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId)));
  return rowCount === 1;
}

async function hasLikeEntry(tx: Db, userId: string, postId: string): Promise<boolean> {
  const isEntry = and(
    eq(activity.postId, postId),
    eq(activity.actorId, userId),
    eq(activity.kind, 'like'),
  );
  return (await tx.$count(activity, isEntry)) > 0;
}

export async function likePost(ctx: Context, chooser: Chooser, postId: string, liked: boolean) {
  const { userId } = chooser;
  const post = { kind: 'post', id: postId } as const;
  const outcome = await recordChoice(ctx, chooser, post, async (change, { authorId }) => {
    if (await setLike(change.tx, userId, postId, liked)) {
      // Only the first like makes an entry, which then shows for as long as a like stands.
      if (await hasLikeEntry(change.tx, userId, postId))
        change.invalidateFor([authorId], ['activity']);
      else if (liked)
        await tellAuthor(ctx, change, authorId, { kind: 'like', actorId: userId, postId });
      // The first may have been withdrawn before anyone was told.
      if (liked) change.afterCommit(() => notifySoon(ctx));
    }
    await announceLikes(ctx, change, postId, userId, liked);
  });
  return { ...(await getPost(ctx, userId, postId)), ...outcome };
}

function selectReplies(db: Db) {
  return db
    .select({ reply: postReplies, author: personColumns })
    .from(postReplies)
    .innerJoin(users, eq(users.id, postReplies.authorId));
}

function toReply({ reply, author }: Awaited<ReturnType<typeof selectReplies>>[number]): PostReply {
  const { id, text, clientId, createdAt } = reply;
  return {
    id,
    text,
    client_id: clientId,
    author: toPerson(author),
    created_at: createdAt.toISOString(),
  };
}

export async function readReplies(db: Db, ids: string[]): Promise<PostReply[]> {
  return (await selectReplies(db).where(inArray(postReplies.id, ids))).map(toReply);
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
  const { text, client_id: clientId } = form;
  return changeItem(ctx, callerId, { kind: 'post', id: postId }, async (change, { authorId }) => {
    const { tx, now } = change;
    const replyId = await createOnce(tx, 'reply', callerId, form, async (id) => {
      await tx
        .insert(postReplies)
        .values({ id, postId, authorId: callerId, text, clientId, createdAt: now });
      change.itemChanged({ kind: 'reply', id, parentId: postId });
      change.itemChanged({ kind: 'post_counts', id: postId });
      await tellAuthor(ctx, change, authorId, {
        kind: 'post_reply',
        actorId: callerId,
        postId,
        replyId: id,
      });
    });
    const [reply] = await readReplies(tx, [replyId]);
    if (!reply) throw notFound('reply');
    return reply;
  });
}

export async function eraseReplies(change: GroupChange, which: SQL | undefined): Promise<void> {
  const erased = await change.tx.delete(postReplies).where(which).returning();
  for (const [postId, replies] of groupBy(erased, (reply) => reply.postId)) {
    change.itemsChanged({ kind: 'reply', parentId: postId, deleted: true }, replies);
    change.itemChanged({ kind: 'post_counts', id: postId });
  }
}

export async function deleteReply(ctx: Context, callerId: string, replyId: string) {
  const [reply] = await ctx.db.select().from(postReplies).where(eq(postReplies.id, replyId));
  if (!reply) throw notFound('reply');
  const post = { kind: 'post', id: reply.postId, part: 'reply' } as const;
  await changeItem(ctx, callerId, post, async (change, { member }) => {
    requireAuthorOrAdmin(member, reply.authorId);
    await eraseReplies(change, eq(postReplies.id, replyId));
  });
}
