import { limits } from '@pgc/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import { requireOwnPhotos } from '../../access/files';
import { requireAuthorOrAdmin, requireMember } from '../../access/groups';
import type { Context } from '../../context';
import { createOnce } from '../../db/create-once';
import { postPhotos, posts } from '../../db/schema';
import { changeGroup, type GroupChange } from '../groups/change-group';
import { changeItem } from '../groups/change-item';
import { recordGroupActivity } from '../groups/record-activity';
import type { BodyOf } from '../inputs';
import { getPost } from './read-posts';

export async function createPost(
  ctx: Context,
  callerId: string,
  groupId: string,
  form: BodyOf<'createPost'>,
) {
  const { kind, text, photo_ids: photoIds, client_id: clientId } = form;
  const postId = await changeGroup(ctx, groupId, async (change) => {
    const { tx, now } = change;
    await requireMember(tx, callerId, groupId);
    return createOnce(tx, 'post', callerId, form, async (id) => {
      await requireOwnPhotos(tx, callerId, photoIds);
      const expiresAt = kind === 'story' ? new Date(now.getTime() + limits.storyLifetimeMs) : null;
      await tx.insert(posts).values({
        id,
        groupId,
        authorId: callerId,
        kind,
        text,
        clientId,
        expiresAt,
        createdAt: now,
      });
      const photos = photoIds.map((fileId, position) => ({ postId: id, fileId, position }));
      if (photos.length > 0) await tx.insert(postPhotos).values(photos);

      change.itemChanged({ kind: 'post', id });
      await recordGroupActivity(ctx, change, { kind: 'post', actorId: callerId, postId: id });
    });
  });
  return getPost(ctx, callerId, postId);
}

/** Deletes the group's posts that match, with their photos, likes, replies and Activity. */
export async function erasePosts(change: GroupChange, which: SQL): Promise<void> {
  const matches = and(eq(posts.groupId, change.groupId), which);
  change.release(
    await change.tx
      .select({ fileId: postPhotos.fileId })
      .from(postPhotos)
      .innerJoin(posts, eq(posts.id, postPhotos.postId))
      .where(matches),
  );
  const erased = await change.tx.delete(posts).where(matches).returning({ id: posts.id });
  change.itemsChanged({ kind: 'post', deleted: true }, erased);
}

export function deletePost(ctx: Context, callerId: string, id: string) {
  return changeItem(ctx, callerId, { kind: 'post', id }, (change, { member, authorId }) => {
    requireAuthorOrAdmin(member, authorId);
    return erasePosts(change, eq(posts.id, id));
  });
}
