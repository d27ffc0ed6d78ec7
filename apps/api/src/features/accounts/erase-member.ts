import { and, desc, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { findMembership, isActive, membershipOf } from '../../access/groups';
import {
  accounts,
  albumPhotos,
  albums,
  files,
  groups,
  likes,
  memberships,
  plans,
  postReplies,
  posts,
  rsvps,
} from '../../db/schema';
import { eraseAlbumPhotos } from '../albums/photos';
import type { GroupChange } from '../groups/change-group';
import { eraseGroup } from '../groups/delete-group';
import { assignRole, endMembership } from '../groups/membership';
import { erasePosts } from '../moments/posts';
import { eraseReplies } from '../moments/responses';

/**
 * The longest-serving admin, else member. Those who await deletion come last: they own the group
 * only rather than lose it, since they may yet return.
 */
async function findSuccessor({ tx, groupId }: GroupChange) {
  const [successor] = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.userId, memberships.userId))
    .where(and(eq(memberships.groupId, groupId), isActive, ne(memberships.role, 'owner')))
    .orderBy(
      isNotNull(accounts.deletionRequestedAt),
      desc(eq(memberships.role, 'admin')),
      memberships.joinedAt,
    )
    .limit(1);
  return successor;
}

/** Plans, polls, albums and the tallies of polls stay, since others rely on them. */
async function eraseContributions(change: GroupChange, userId: string) {
  const { tx, groupId } = change;
  const idsOf = (table: typeof posts | typeof plans | typeof albums) =>
    tx.select({ id: table.id }).from(table).where(eq(table.groupId, groupId));
  const uploads = tx.select({ id: files.id }).from(files).where(eq(files.uploaderId, userId));

  await erasePosts(change, eq(posts.authorId, userId));
  const unliked = await tx
    .delete(likes)
    .where(and(eq(likes.userId, userId), inArray(likes.postId, idsOf(posts))))
    .returning({ id: likes.postId });
  change.itemsChanged({ kind: 'post_counts' }, unliked);
  await eraseReplies(
    change,
    and(eq(postReplies.authorId, userId), inArray(postReplies.postId, idsOf(posts))),
  );
  await tx.delete(rsvps).where(and(eq(rsvps.userId, userId), inArray(rsvps.planId, idsOf(plans))));
  await eraseAlbumPhotos(
    change,
    and(inArray(albumPhotos.fileId, uploads), inArray(albumPhotos.albumId, idsOf(albums))),
  );
  await tx
    .update(groups)
    .set({ photoId: null })
    .where(and(eq(groups.id, groupId), inArray(groups.photoId, uploads)));
  change.invalidate(['group', 'members', 'conversations', 'plans']);
}

/** Takes an erased account out of a group, whether it is in it, has left or is still waiting. */
export async function eraseMember(change: GroupChange, userId: string): Promise<void> {
  const { tx, groupId } = change;
  const membership = await findMembership(tx, userId, groupId);
  const successor = membership?.role === 'owner' ? await findSuccessor(change) : null;
  if (membership?.role === 'owner' && !successor) return eraseGroup(change);

  if (membership?.state === 'active') await endMembership(change, userId, 'left');
  if (successor) await assignRole(change, successor.userId, 'owner');
  await eraseContributions(change, userId);
  await tx.delete(memberships).where(membershipOf(userId, groupId));
}
