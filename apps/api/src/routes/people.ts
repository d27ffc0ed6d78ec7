import { endpoints } from '@pgc/shared';
import { block, listBlocks, unblock } from '../features/people/blocks';
import { getMe, updateMe } from '../features/people/me';
import { getProfile, lookUpPeople } from '../features/people/profiles';
import type { Routes } from '../http/router';

export const peopleRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.getMe, ({ caller }) => getMe(ctx, caller.userId));
  router.serve(endpoints.updateMe, ({ caller, body }) => updateMe(ctx, caller.userId, body));
  router.serve(endpoints.getProfile, ({ caller, params }) =>
    getProfile(ctx, caller.userId, params.id),
  );
  router.serve(endpoints.lookUpPeople, ({ caller, body }) =>
    lookUpPeople(ctx, caller.userId, body.ids),
  );
  router.serve(endpoints.listBlocks, ({ caller, query }) =>
    listBlocks(ctx, caller.userId, query.cursor),
  );
  router.serve(endpoints.block, ({ caller, params }) => block(ctx, caller.userId, params.id));
  router.serve(endpoints.unblock, ({ caller, params }) => unblock(ctx, caller.userId, params.id));
};
