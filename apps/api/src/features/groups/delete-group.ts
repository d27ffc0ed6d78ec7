import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { requireOwner } from '../../access/groups';
import type { Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import {
  albumPhotos,
  albums,
  groups,
  memberships,
  messageAttachments,
  messageLinks,
  postPhotos,
  posts,
} from '../../db/schema';
import { single } from '../../db/single';
import { invalid } from '../../platform/errors';
import { changeGroup, type GroupChange } from './change-group';
import { MEMBERSHIP_TOPICS } from './membership';

function filesInGroup({ tx, groupId, conversationId }: GroupChange) {
  return union(
    tx.select({ fileId: groups.photoId }).from(groups).where(eq(groups.id, groupId)),
    tx
      .select({ fileId: messageAttachments.fileId })
      .from(messageAttachments)
      .where(eq(messageAttachments.conversationId, conversationId)),
    tx
      .select({ fileId: messageLinks.imageId })
      .from(messageLinks)
      .where(eq(messageLinks.conversationId, conversationId)),
    tx
      .select({ fileId: postPhotos.fileId })
      .from(postPhotos)
      .innerJoin(posts, eq(posts.id, postPhotos.postId))
      .where(eq(posts.groupId, groupId)),
    tx
      .select({ fileId: albumPhotos.fileId })
      .from(albumPhotos)
      .innerJoin(albums, eq(albums.id, albumPhotos.albumId))
      .where(eq(albums.groupId, groupId)),
  );
}

export async function eraseGroup(change: GroupChange): Promise<void> {
  const { tx, groupId } = change;
  await lockConversation(tx, change.conversationId);
  const affected = await tx
    .select()
    .from(memberships)
    .where(
      and(eq(memberships.groupId, groupId), inArray(memberships.state, ['active', 'requested'])),
    );
  change.release(await filesInGroup(change));
  await tx.delete(groups).where(eq(groups.id, groupId));

  for (const { userId } of affected.filter(({ state }) => state === 'active'))
    change.broadcast(
      { type: 'member.removed', group_id: groupId, user_id: userId, group_deleted: true },
      [userId],
    );
  const affectedIds = affected.map(({ userId }) => userId);
  change.invalidate(MEMBERSHIP_TOPICS, affectedIds);
}

/** Keyboards differ in how they write accents, apostrophes and emoji. */
const asTyped = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/\uFE0F|\p{Cf}/gu, '');

export function deleteGroup(ctx: Context, callerId: string, groupId: string, typedName: string) {
  return changeGroup(ctx, groupId, async (change) => {
    await requireOwner(change.tx, callerId, groupId);
    const group = single(await change.tx.select().from(groups).where(eq(groups.id, groupId)));
    if (asTyped(typedName) !== asTyped(group.name))
      throw invalid("That isn't the group's name", 'name');
    await eraseGroup(change);
  });
}
