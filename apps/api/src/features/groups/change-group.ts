import {
  inChunks,
  limits,
  type ItemChange,
  type ItemKind,
  type ServerFrame,
  type Topic,
} from '@pgc/shared';
import { and, eq } from 'drizzle-orm';
import { isActive } from '../../access/groups';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { conversations, groups, memberships } from '../../db/schema';
import { announce } from '../../platform/bus/announce';
import { notFound } from '../../platform/errors';
import {
  changeOfItems,
  changeWithUpdate,
  logChanges,
  type Change,
  type LogEntry,
  announceChange,
} from '../changes/record';
import { releaseFiles } from '../media/sweep';

interface ItemPlace {
  kind: ItemKind;
  /** The post of a reply, or the album of a photo. */
  parentId?: string;
  deleted?: boolean;
}

/** A transaction on one group. What it tells and releases waits for the commit. */
export interface GroupChange {
  tx: Db;
  now: Date;
  groupId: string;
  conversationId: string;
  /** Tells the members that an item was made, edited or deleted, so that they fetch it alone. */
  itemChanged(item: ItemPlace & { id: string }): void;
  itemsChanged(place: ItemPlace, items: readonly { id: string }[]): void;
  /** The same with the item's new state, for one that reads the same to every member. */
  itemUpdated(update: ItemChange): void;
  /** Tells the members as of the commit, and `outsiderIds`, which whole reads are outdated. */
  invalidate(topics: Topic[], outsiderIds?: string[]): void;
  /** The same for these people only. */
  invalidateFor(userIds: string[], topics: Topic[]): void;
  broadcast(frame: ServerFrame, outsiderIds?: string[]): void;
  /** `stamp` is the commit's place in the change log, if it announced anything. */
  afterCommit(effect: (stamp?: number) => void): void;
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
  const effects: ((memberIds: string[], stamp?: number) => void)[] = [];
  const entries: LogEntry[] = [];
  const released = new Set<string>();
  const broadcast: GroupChange['broadcast'] = (frame, outsiderIds = []) => {
    effects.push((memberIds) => announce(ctx.bus, [...memberIds, ...outsiderIds], frame));
  };

  function publish(change: Change, userIds: string[] = [], toMembers = true) {
    const audienceIds = toMembers ? [groupId, ...userIds] : userIds;
    const event = { ...change, group_id: groupId };
    entries.push({ audienceIds, change: event });
    effects.push((memberIds, stamp) => {
      const recipients = toMembers ? [...memberIds, ...userIds] : userIds;
      announceChange(ctx, recipients, event, stamp);
    });
  }

  const itemsChanged: GroupChange['itemsChanged'] = (place, items) => {
    const { kind, parentId = groupId, deleted = false } = place;
    for (const batch of inChunks(items, limits.pageSize)) {
      const ids = batch.map(({ id }) => id);
      publish(changeOfItems({ kind, ids, parent_id: parentId, deleted }));
    }
  };

  const { result, members, stamp } = await ctx.db.transaction(async (tx) => {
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
        itemsChanged,
        itemChanged: (item) => itemsChanged(item, [item]),
        itemUpdated: (update) => publish(changeWithUpdate(update)),
        invalidate: (topics, outsiderIds) => publish({ topics }, outsiderIds),
        invalidateFor: (userIds, topics) => publish({ topics }, userIds, false),
        afterCommit: (effect) => effects.push((_memberIds, stamp) => effect(stamp)),
        release: (references) => references.forEach(({ fileId }) => fileId && released.add(fileId)),
      }),
      members: await tx
        .select({ userId: memberships.userId })
        .from(memberships)
        .where(and(eq(memberships.groupId, groupId), isActive)),
      stamp: await logChanges(tx, ctx.clock.now(), entries),
    };
  });

  const memberIds = members.map((member) => member.userId);
  for (const effect of effects) effect(memberIds, stamp);
  if (released.size > 0) await releaseFiles(ctx, [...released]);
  return result;
}
