import { endpoints } from '@pgc/shared';
import {
  createInvite,
  listGroupInvites,
  listMyInvites,
  revokeInvite,
} from '../features/invitations/invites';
import { inspectInvite, joinGroup, previewInvite } from '../features/invitations/join';
import {
  answerJoinRequest,
  getStanding,
  listJoinRequests,
  listMyRequests,
  withdrawRequest,
} from '../features/invitations/join-requests';
import type { Routes } from '../http/router';

export const invitationRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createInvite, ({ caller, params, body }) =>
    createInvite(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.listGroupInvites, ({ caller, params, query }) =>
    listGroupInvites(ctx, caller.userId, params.id, query.cursor),
  );
  router.serve(endpoints.listMyInvites, ({ caller, query }) =>
    listMyInvites(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.revokeInvite, ({ caller, params }) =>
    revokeInvite(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.inspectInvite, ({ body }) => inspectInvite(ctx, body.code));
  router.serve(endpoints.previewInvite, ({ caller, body }) =>
    previewInvite(ctx, caller.userId, body.code),
  );
  router.serve(endpoints.joinGroup, ({ caller, body }) => joinGroup(ctx, caller.userId, body.code));
  router.serve(endpoints.listJoinRequests, ({ caller, params, query }) =>
    listJoinRequests(ctx, caller.userId, params.id, query.cursor),
  );
  router.serve(endpoints.answerJoinRequest, ({ caller, params, body }) =>
    answerJoinRequest(ctx, caller.userId, params, body.approve),
  );
  router.serve(endpoints.listMyRequests, ({ caller, query }) =>
    listMyRequests(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.getStanding, ({ caller, params }) =>
    getStanding(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.withdrawRequest, ({ caller, params }) =>
    withdrawRequest(ctx, caller.userId, params.id),
  );
};
