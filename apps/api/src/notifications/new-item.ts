import { excerpt } from '../activity/excerpt';
import { recordGroupActivity } from '../activity/record';
import type { Context } from '../context';
import type { GroupChange } from '../groups/change-group';
import { notifyGroup } from './group-notices';

interface NewItem {
  kind: 'plan' | 'poll';
  id: string;
  actorId: string;
  heading: string;
}

/** Puts a new plan or poll into the members' lists, Activity and notifications. */
export async function publicise(ctx: Context, change: GroupChange, item: NewItem): Promise<void> {
  const { kind, id, actorId, heading } = item;
  const reference = kind === 'plan' ? { planId: id } : { pollId: id };
  change.outdate([`${kind}s`]);
  await recordGroupActivity(ctx, change, { kind, actorId, ...reference });
  notifyGroup(ctx, change, {
    id,
    type: `${kind}s`,
    actorId,
    deed: `added a ${kind}: ${excerpt(heading)}`,
    target: { kind, group_id: change.groupId, id },
  });
}
