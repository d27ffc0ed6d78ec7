import { announceActivity } from '../features/activity/record';
import { previewPending } from '../features/messages/link-cards';
import { SendQueue } from '../features/messages/send/send-queue';
import { createMessageNotifier } from '../features/notifications/message-notices';
import type { Routes } from '../http/router';
import { serveSockets } from '../ws/serve-sockets';

export const socketRoutes: Routes = (router, ctx) => {
  const notify = createMessageNotifier(ctx);
  const sends = new SendQueue(ctx, (stored) => {
    notify(stored);
    const addressed = stored.flatMap(({ activity }) => activity.map(({ userId }) => userId));
    announceActivity(ctx, [...new Set(addressed)]);
    const awaitingPreview = stored
      .filter(({ links }) => links[0]?.pending)
      .map(({ message }) => message.id);
    if (awaitingPreview.length > 0) ctx.inBackground(previewPending(ctx, awaitingPreview));
  });
  return serveSockets(router.app, ctx, sends);
};
