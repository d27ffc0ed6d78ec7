import { endpoints } from '@pgc/shared';
import { SendQueue } from '../features/messages/send/send-queue';
import type { Routes } from '../http/router';
import { ApiError } from '../platform/errors';
import { serveSockets } from '../ws/serve-sockets';

/** Both ways to send share one queue. */
export const sendingRoutes: Routes = (router, ctx) => {
  const sends = new SendQueue(ctx);
  router.serve(endpoints.sendMessage, async ({ caller, params, body }) => {
    const frame = { ...body, conversation_id: params.id };
    const { userId: senderId, acceptLanguage } = caller;
    const result = await sends.submit({ senderId, acceptLanguage, frame });
    if (result instanceof ApiError) throw result;
    return { client_id: body.client_id, message_id: result.id, seq: result.seq };
  });
  return serveSockets(router.app, ctx, sends);
};
