import type { Routes } from '../http/router';
import { previewPending } from '../links/pending';
import { SendQueue } from '../messages/send/send-queue';
import { notifyOfMessages } from '../notifications/message-notices';
import { serveSockets } from '../ws/serve-sockets';

export const socketRoutes: Routes = (router, ctx) => {
  const sends = new SendQueue(ctx, (stored) => {
    notifyOfMessages(
      ctx,
      stored.map(({ message, roster }) => ({
        message,
        groupId: roster.groupId,
        recipientIds: roster.userIds,
      })),
    );
    const awaitingPreview = stored
      .filter(({ links }) => links[0]?.pending)
      .map(({ message }) => message.id);
    if (awaitingPreview.length > 0) ctx.inBackground(previewPending(ctx, awaitingPreview));
  });
  return serveSockets(router.app, ctx, sends);
};
