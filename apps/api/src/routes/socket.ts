import { announceActivity } from '../activity/record';
import type { Routes } from '../http/router';
import { previewPending } from '../links/pending';
import { SendQueue } from '../messages/send/send-queue';
import { createMessageNotifier } from '../notifications/message-notices';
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
