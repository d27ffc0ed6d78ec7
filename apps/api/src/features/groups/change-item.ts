import { requireItem, type Item, type ItemAccess } from '../../access/content';
import type { Context } from '../../context';
import { claimLatestChoice, type Chooser } from '../changes/latest-choice';
import { changeGroup, type GroupChange } from './change-group';

/** `changeGroup` for the group of an item that the caller may see. */
export async function changeItem<Result>(
  ctx: Context,
  callerId: string,
  item: Item,
  apply: (change: GroupChange, access: ItemAccess) => Promise<Result>,
): Promise<Result> {
  const { member } = await requireItem(ctx.db, callerId, item, ctx.clock.now());
  // The item or the membership may have gone while this waited for the lock.
  return changeGroup(ctx, member.groupId, async (change) =>
    apply(change, await requireItem(change.tx, callerId, item, change.now)),
  );
}

/** `changeItem` for a like, vote or answer, unless a later one has overtaken it. */
export async function recordChoice(
  ctx: Context,
  chooser: Chooser,
  item: Item,
  apply: (change: GroupChange, access: ItemAccess) => Promise<void>,
) {
  const outcome: { change_stamp?: number } = {};
  await changeItem(ctx, chooser.userId, item, async (change, access) => {
    if (await claimLatestChoice(change.tx, chooser, item.id, change.now))
      await apply(change, access);
    change.afterCommit((stamp) => (outcome.change_stamp = stamp));
  });
  return outcome;
}
