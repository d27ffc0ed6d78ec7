import type { NotificationType, Target } from '@pgc/shared';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema';
import { single } from '../../db/single';
import { deliver, findListeners, wants } from '../notifications/listeners';
import type { GroupChange } from './change-group';

interface GroupNotice {
  id: string;
  type: NotificationType | null;
  actorId: string;
  /** Follows the actor's name, as in "liked your moment". */
  action: string;
  target: Target;
  /** Every member when left out. */
  userIds?: string[];
}

async function send(ctx: Context, conversationId: string, notice: GroupNotice) {
  const { id, type, actorId, action, target, userIds } = notice;
  const listeners = (await findListeners(ctx.db, [conversationId])).filter(
    (listener) => wants(listener, type, actorId) && (userIds?.includes(listener.userId) ?? true),
  );
  const title = listeners[0]?.groupName;
  if (!title) return;
  const actor = single(await ctx.db.select().from(users).where(eq(users.id, actorId)));
  deliver(ctx, listeners, { id, title, body: `${actor.displayName} ${action}`, target });
}

export function notifyGroup(ctx: Context, change: GroupChange, notice: GroupNotice): void {
  change.afterCommit(() => ctx.inBackground(send(ctx, change.conversationId, notice)));
}
