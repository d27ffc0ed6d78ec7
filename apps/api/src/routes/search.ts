import { endpoints } from '@pgc/shared';
import { searchMessages } from '../features/search/search';
import type { Routes } from '../http/router';

export const searchRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.search, ({ query, caller }) => searchMessages(ctx, caller.userId, query));
};
