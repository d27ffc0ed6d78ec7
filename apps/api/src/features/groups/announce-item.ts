import type { Context } from '../../context';
import { excerpt } from '../activity/excerpt';
import type { GroupChange } from './change-group';
import { notifyGroup } from './notify-group';
import { recordGroupActivity } from './record-activity';

interface AnnouncedItem {
  kind: 'plan' | 'poll';
  id: string;
  actorId: string;
  heading: string;
  edited?: boolean;
}

/** Puts a new poll, or a new or edited plan, into the members' lists, Activity and notifications. */
export async function announceItem(
  ctx: Context,
  change: GroupChange,
  item: AnnouncedItem,
): Promise<void> {
  const { kind, id, actorId, heading, edited } = item;
  const reference = kind === 'plan' ? { planId: id } : { pollId: id };
  change.itemChanged({ kind, id });
  await recordGroupActivity(ctx, change, {
    kind: edited ? 'plan_changed' : kind,
    actorId,
    ...reference,
  });
  notifyGroup(ctx, change, {
    id,
    type: `${kind}s`,
    actorId,
    action: `${edited ? 'changed' : 'added'} a ${kind}: ${excerpt(heading)}`,
    target: { kind, group_id: change.groupId, id },
  });
}
