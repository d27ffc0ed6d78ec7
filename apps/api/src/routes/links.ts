import { endpoints } from '@pgc/shared';
import { previewLink } from '../features/links/preview-link';
import { listSharedLinks } from '../features/links/shared-links';
import { searchSharedLinks } from '../features/search/search';
import type { Routes } from '../http/router';

export const linkRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.previewLink, ({ body, caller }) => previewLink(ctx, caller, body.url));
  router.serve(endpoints.listSharedLinks, ({ params, query, caller }) =>
    query.q
      ? searchSharedLinks(ctx, caller.userId, { ...params, ...query, q: query.q })
      : listSharedLinks(ctx, caller.userId, { ...params, ...query }),
  );
};
