import type { Role, Topic } from '@pgc/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { membershipOf } from '../../access/groups';
import { lockConversation } from '../../db/conversation-locks';
import { activity, invites, memberships } from '../../db/schema';
import { startReadingAtEnd } from '../conversations/read-markers';
import type { GroupChange } from './change-group';

export const MEMBERSHIP_TOPICS: Topic[] = ['members', 'conversations', 'invitations'];

const isRequestEntry = (groupId: string) =>
  and(eq(activity.groupId, groupId), eq(activity.kind, 'join_request'));

export async function addMembership(
  change: GroupChange,
  userId: string,
  state: 'active' | 'requested',
  inviteId: string | null = null,
) {
  const { tx, groupId, now } = change;
  if (state === 'active') await lockConversation(tx, change.conversationId);
  await tx
    .insert(memberships)
    .values({ groupId, userId, role: 'member', state, inviteId, joinedAt: now })
    .onConflictDoUpdate({
      target: [memberships.groupId, memberships.userId],
      set: { state, inviteId, joinedAt: now, ...(state === 'active' && { wasDenied: false }) },
    });
  await forgetRequest(change, userId);
  if (state === 'requested') return change.invalidate(['members', 'invitations'], [userId]);
  await startReadingAtEnd(tx, change.conversationId, userId);
  change.invalidate(MEMBERSHIP_TOPICS);
}

/** Takes a person's last request, and its answer, out of everyone's Activity. */
export async function forgetRequest({ tx, groupId }: GroupChange, userId: string) {
  const isAboutRequest = inArray(activity.kind, [
    'join_request',
    'request_approved',
    'request_denied',
  ]);
  await tx
    .delete(activity)
    .where(and(eq(activity.groupId, groupId), isAboutRequest, eq(activity.actorId, userId)));
}

export async function assignRole(change: GroupChange, userId: string, role: Role) {
  const { tx, groupId } = change;
  await tx.update(memberships).set({ role }).where(membershipOf(userId, groupId));
  if (role !== 'member') return;
  // Codes and the sight of join requests rest on an admin's authority, and end with it.
  await tx.delete(invites).where(and(eq(invites.groupId, groupId), eq(invites.createdBy, userId)));
  await tx.delete(activity).where(and(isRequestEntry(groupId), eq(activity.userId, userId)));
}

export async function endMembership(
  change: GroupChange,
  userId: string,
  state: 'removed' | 'left',
) {
  const { tx, groupId } = change;
  await lockConversation(tx, change.conversationId);
  await assignRole(change, userId, 'member');
  await tx
    .update(memberships)
    .set({ state, formerState: state, muted: false })
    .where(membershipOf(userId, groupId));
  await tx.delete(activity).where(and(eq(activity.userId, userId), eq(activity.groupId, groupId)));
  change.broadcast({ type: 'member.removed', group_id: groupId, user_id: userId }, [userId]);
  change.invalidate(MEMBERSHIP_TOPICS, [userId]);
}
