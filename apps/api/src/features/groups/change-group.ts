import type { ServerFrame, Topic } from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { isActive } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { conversations, groups, memberships } from '../../db/schema';
import { announce } from '../../platform/bus/announce';
import { notFound } from '../../platform/errors';
import { releaseFiles } from '../media/sweep';

/** A transaction on one group. What it tells and releases waits for the commit. */
export interface GroupChange {
  tx: Db;
  now: Date;
  groupId: string;
  conversationId: string;
  /** Tells the members as of the commit, and `outsiderIds`, which of their reads are outdated. */
  invalidate(topics: Topic[], outsiderIds?: string[]): void;
  broadcast(frame: ServerFrame, outsiderIds?: string[]): void;
  afterCommit(effect: () => void): void;
  /** Erases those of the files that nothing refers to any more. */
  release(references: readonly { fileId: string | null }[]): void;
}

/**
 * Every write to a group goes through here and locks the group's row. So its access checks still
 * hold at the commit, and two writes never interleave. Sends to the group's chat go on meanwhile.
 */
export async function changeGroup<Result>(
  ctx: Context,
  groupId: string,
  apply: (change: GroupChange) => Promise<Result>,
): Promise<Result> {
  const effects: ((memberIds: string[]) => void)[] = [];
  const released = new Set<string>();
  const broadcast: GroupChange['broadcast'] = (frame, outsiderIds = []) => {
    effects.push((memberIds) => announce(ctx.bus, [...memberIds, ...outsiderIds], frame));
  };

  const { result, members } = await ctx.db.transaction(async (tx) => {
    const [chat] = await tx
      .select({ id: conversations.id })
      .from(groups)
      .innerJoin(conversations, eq(conversations.groupId, groups.id))
      .where(eq(groups.id, groupId))
      .for('no key update', { of: groups });
    if (!chat) throw notFound('group');
    return {
      result: await apply({
        tx,
        now: ctx.clock.now(),
        groupId,
        conversationId: chat.id,
        broadcast,
        invalidate: (topics, outsiderIds) =>
          broadcast({ type: 'changed', topics, group_id: groupId }, outsiderIds),
        afterCommit: (effect) => effects.push(effect),
        release: (references) => references.forEach(({ fileId }) => fileId && released.add(fileId)),
      }),
      members: await tx
        .select({ userId: memberships.userId })
        .from(memberships)
        .where(and(eq(memberships.groupId, groupId), isActive)),
    };
  });

  const memberIds = members.map((member) => member.userId);
  for (const effect of effects) effect(memberIds);
  if (released.size > 0) await releaseFiles(ctx, [...released]);
  return result;
}
