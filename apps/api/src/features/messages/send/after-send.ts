import type { ServerFrame } from '@pgc/shared';
import type { Context } from '../../../context';
import { groupBy } from '../../../platform/group-by';
import { announceActivity } from '../../activity/record';
import { notifySoon } from '../../notifications/notify';
import { fetchLinkCards } from '../link-cards';
import type { Accepted } from './send';

function publish({ bus }: Context, stored: Accepted[]): void {
  for (const [{ userIds }, run] of groupBy(stored, ({ roster }) => roster)) {
    const frames = run.map(({ message }) =>
      JSON.stringify({ type: 'message.new', stamp: message.stamp, message } satisfies ServerFrame),
    );
    bus.publish({ kind: 'to-users', userIds, frames });
  }
}

/** Gives the function that sets off all that follows the commit of a batch. It waits for nothing. */
export function createAfterSend(ctx: Context): (stored: Accepted[]) => void {
  return (stored) => {
    publish(ctx, stored);
    if (stored.length > 0) notifySoon(ctx);
    const addressed = stored.flatMap(({ activity }) => activity.map(({ userId }) => userId));
    announceActivity(ctx, [...new Set(addressed)]);
    if (stored.some(({ cardLanguages }) => cardLanguages !== undefined))
      ctx.jobs.wake(fetchLinkCards.name);
  };
}
