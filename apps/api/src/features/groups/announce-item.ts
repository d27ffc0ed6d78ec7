import type { Context } from '../../context';
import { excerpt } from '../activity/excerpt';
import type { GroupChange } from './change-group';
import { notifyGroup } from './notify-group';
import { recordGroupActivity } from './record-activity';

interface NewItem {
  kind: 'plan' | 'poll';
  id: string;
  actorId: string;
  heading: string;
}

/** Puts a new plan or poll into the members' lists, Activity and notifications. */
export async function announceItem(
  ctx: Context,
  change: GroupChange,
  item: NewItem,
): Promise<void> {
  const { kind, id, actorId, heading } = item;
  const reference = kind === 'plan' ? { planId: id } : { pollId: id };
  change.itemChanged({ kind, id });
  await recordGroupActivity(ctx, change, { kind, actorId, ...reference });
  notifyGroup(ctx, change, {
    id,
    type: `${kind}s`,
    actorId,
    action: `added a ${kind}: ${excerpt(heading)}`,
    target: { kind, group_id: change.groupId, id },
  });
}
