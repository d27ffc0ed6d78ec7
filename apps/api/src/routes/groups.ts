import { endpoints } from '@pgc/shared';
import { deleteGroup } from '../features/groups/delete-group';
import { createGroup, getGroup, listGroups, updateGroup } from '../features/groups/groups';
import {
  leaveGroup,
  listMembers,
  removeMember,
  setMemberRole,
  transferGroup,
} from '../features/groups/members';
import type { Routes } from '../http/router';

export const groupRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.createGroup, ({ caller, body }) => createGroup(ctx, caller.userId, body));
  router.serve(endpoints.listGroups, ({ caller, query }) =>
    listGroups(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.getGroup, ({ caller, params }) => getGroup(ctx, caller.userId, params.id));
  router.serve(endpoints.updateGroup, ({ caller, params, body }) =>
    updateGroup(ctx, caller.userId, params.id, body),
  );
  router.serve(endpoints.deleteGroup, ({ caller, params, body }) =>
    deleteGroup(ctx, caller.userId, params.id, body.name),
  );
  router.serve(endpoints.leaveGroup, ({ caller, params }) =>
    leaveGroup(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.transferGroup, ({ caller, params, body }) =>
    transferGroup(ctx, caller.userId, params.id, body.user_id),
  );
  router.serve(endpoints.listMembers, ({ caller, params, query }) =>
    listMembers(ctx, caller.userId, params.id, query),
  );
  router.serve(endpoints.setMemberRole, ({ caller, params, body }) =>
    setMemberRole(ctx, caller.userId, params, body.role),
  );
  router.serve(endpoints.removeMember, ({ caller, params }) =>
    removeMember(ctx, caller.userId, params),
  );
};
