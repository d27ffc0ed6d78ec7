import { endpoints } from '@pgc/shared';
import { listContacts, openDirect } from '../features/conversations/direct';
import { getConversation, listConversations } from '../features/conversations/list';
import { markRead } from '../features/conversations/read-markers';
import { syncConversations } from '../features/conversations/sync';
import { listRevisions } from '../features/messages/history';
import type { Routes } from '../http/router';

export const conversationRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.listConversations, ({ caller, query }) =>
    listConversations(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.syncConversations, ({ caller, body }) =>
    syncConversations(ctx, caller.userId, body),
  );
  router.serve(endpoints.listRevisions, ({ caller, params, query }) =>
    listRevisions(ctx, caller.userId, params.id, query.after),
  );
  router.serve(endpoints.getConversation, ({ caller, params }) =>
    getConversation(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.listContacts, ({ caller, query }) =>
    listContacts(ctx, caller.userId, query),
  );
  router.serve(endpoints.openDirect, ({ caller, body }) =>
    openDirect(ctx, caller.userId, body.user_id),
  );
  router.serve(endpoints.markRead, ({ caller, params, body }) =>
    markRead(ctx, caller.userId, params.id, body),
  );
};
