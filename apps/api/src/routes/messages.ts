import { endpoints } from '@pgc/shared';
import { cancelSend, deleteMessage } from '../features/messages/delete';
import { editMessage } from '../features/messages/edit';
import { listChanges, listMessages } from '../features/messages/history';
import { addReaction, removeReaction } from '../features/messages/reactions';
import type { Routes } from '../http/router';

export const messageRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.listMessages, ({ caller, params, query }) =>
    listMessages(ctx, caller.userId, params.id, query),
  );
  router.serve(endpoints.listChanges, ({ caller, params, query }) =>
    listChanges(ctx, caller.userId, params.id, query.after),
  );
  router.serve(endpoints.cancelSend, ({ caller, params }) =>
    cancelSend(ctx, caller.userId, params.id, params.client_id),
  );
  router.serve(endpoints.editMessage, ({ caller, params, body }) =>
    editMessage(ctx, caller, params.id, body),
  );
  router.serve(endpoints.deleteMessage, ({ caller, params }) =>
    deleteMessage(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.addReaction, ({ caller, params, query }) =>
    addReaction(ctx, { ...caller, ...query }, params),
  );
  router.serve(endpoints.removeReaction, ({ caller, params, query }) =>
    removeReaction(ctx, { ...caller, ...query }, params),
  );
};
