import type { Context } from '../../context';
import type { GroupChange } from './change-group';
import { recordGroupActivity } from './record-activity';

interface AnnouncedItem {
  kind: 'plan' | 'poll';
  id: string;
  actorId: string;
  edited?: boolean;
}

/** Puts a new poll, or a new or edited plan, into the members' lists, Activity and notifications. */
export async function announceItem(
  ctx: Context,
  change: GroupChange,
  item: AnnouncedItem,
): Promise<void> {
  const { kind, id, actorId, edited } = item;
  const reference = kind === 'plan' ? { planId: id } : { pollId: id };
  change.itemChanged({ kind, id });
  await recordGroupActivity(ctx, change, {
    kind: edited ? 'plan_changed' : kind,
    actorId,
    ...reference,
  });
}
