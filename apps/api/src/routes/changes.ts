import { endpoints } from '@pgc/shared';
import { catchUp } from '../features/catch-up/catch-up';
import { findGoneItems } from '../features/catch-up/gone-items';
import type { Routes } from '../http/router';

export const changeRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.catchUp, ({ caller, query }) => catchUp(ctx, caller.userId, query));
  router.serve(endpoints.findGoneItems, ({ caller, body }) =>
    findGoneItems(ctx, caller.userId, body.ids),
  );
};
