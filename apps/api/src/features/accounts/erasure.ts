import { DELETED_USER_NAME, MINUTE } from '@pgc/shared';
import { and, eq, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { lockConversation } from '../../db/conversation-locks';
import type { Db } from '../../db/database';
import {
  accounts,
  cancelledSends,
  conversations,
  files,
  memberships,
  messageAttachments,
  messages,
  pendingSignUps,
  reactions,
  readMarkers,
  users,
} from '../../db/schema';
import { single } from '../../db/single';
import { announce } from '../../platform/bus/announce';
import { changeGroup } from '../groups/change-group';
import type { Job } from '../job';
import { releaseFiles } from '../media/sweep';
import { emptyMessage } from '../messages/delete';
import { changeMessage } from '../messages/restamp';
import { logPersonChanged } from '../people/person-changed';
import { findAccount, type Account } from './account';
import { awaitsErasure, graceCutoff } from './deletion';
import { lockThrottle } from './email-throttle';
import { eraseMember } from './erase-member';

/** False when a sign-in at the last moment has cancelled the request. */
async function blankProfile(ctx: Context, { userId, email }: Account): Promise<boolean> {
  const announceChange = await ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    await lockThrottle(tx, email, now);
    const account = await findAccount(tx, email);
    if (!account || !awaitsErasure(account, now)) return undefined;
    await tx
      .update(users)
      .set({ displayName: DELETED_USER_NAME, bio: '', avatarId: null })
      .where(eq(users.id, userId));
    return logPersonChanged(ctx, tx, userId);
  });
  announceChange?.();
  return announceChange !== undefined;
}

/** Each message is stamped anew, so that the copies on other people's phones follow. */
async function stripMessages(ctx: Context, userId: string) {
  const uploads = ctx.db.select({ id: files.id }).from(files).where(eq(files.uploaderId, userId));
  const isTheirFile = inArray(messageAttachments.fileId, uploads);
  // Other people's forwards hold their files too.
  const withFiles = await ctx.db
    .selectDistinct({ id: messageAttachments.messageId })
    .from(messageAttachments)
    .where(isTheirFile);
  for (const { id } of withFiles) {
    await changeMessage(ctx, id, async (tx) => {
      const isAttached = eq(messageAttachments.messageId, id);
      await tx.delete(messageAttachments).where(and(isAttached, isTheirFile));
      const { body } = single(await tx.select().from(messages).where(eq(messages.id, id)));
      if (!body.trim() && !(await tx.$count(messageAttachments, isAttached)))
        await emptyMessage(tx, id);
    });
  }

  const isTheirs = eq(reactions.userId, userId);
  const reactedTo = await ctx.db
    .selectDistinct({ id: reactions.messageId })
    .from(reactions)
    .where(isTheirs);
  for (const { id } of reactedTo) {
    await changeMessage(ctx, id, (tx) =>
      tx.delete(reactions).where(and(isTheirs, eq(reactions.messageId, id))),
    );
  }
}

/** Returns the people who keep a direct thread with the account. */
async function deleteAccount(tx: Db, { userId, email }: Account): Promise<string[]> {
  const threads = await tx
    .select()
    .from(conversations)
    .where(or(eq(conversations.userA, userId), eq(conversations.userB, userId)))
    .orderBy(conversations.id);
  const peerIds: string[] = [];
  for (const { id, userA, userB } of threads) {
    await lockConversation(tx, id);
    const peerId = userA === userId ? userB : userA;
    if (peerId && (await tx.$count(accounts, eq(accounts.userId, peerId)))) peerIds.push(peerId);
    else await tx.delete(conversations).where(eq(conversations.id, id));
  }
  await tx.delete(readMarkers).where(eq(readMarkers.userId, userId));
  await tx.delete(cancelledSends).where(eq(cancelledSends.senderId, userId));
  await tx.delete(pendingSignUps).where(eq(pendingSignUps.email, email));
  await tx.delete(accounts).where(eq(accounts.userId, userId));
  return peerIds;
}

/** The account's row goes last, so that a run that is cut short is finished by the next one. */
async function eraseAccount(ctx: Context, account: Account) {
  const { userId } = account;
  if (!(await blankProfile(ctx, account))) return;
  await stripMessages(ctx, userId);
  const places = await ctx.db.select().from(memberships).where(eq(memberships.userId, userId));
  for (const { groupId } of places)
    await changeGroup(ctx, groupId, (change) => eraseMember(change, userId));

  const uploads = await ctx.db
    .select({ id: files.id })
    .from(files)
    .where(eq(files.uploaderId, userId));
  const fileIds = uploads.map((file) => file.id);
  await releaseFiles(ctx, fileIds);
  const peerIds = await ctx.db.transaction((tx) => deleteAccount(tx, account));
  announce(ctx.bus, peerIds, {
    type: 'changed',
    topics: ['conversations'],
    user_id: userId,
  });
}

export const eraseAccounts: Job = {
  name: 'erase-accounts',
  everyMs: 10 * MINUTE,
  async run(ctx) {
    const isDue = lte(accounts.deletionRequestedAt, graceCutoff(ctx.clock.now()));
    for (const account of await ctx.db.select().from(accounts).where(isDue))
      await eraseAccount(ctx, account);
  },
};
