import { endpoints } from '@pgc/shared';
import { previewLink } from '../features/links/preview-link';
import { listSharedLinks } from '../features/links/shared-links';
import type { Routes } from '../http/router';

export const linkRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.previewLink, ({ body, caller }) =>
    previewLink(ctx, caller.userId, body.url),
  );
  router.serve(endpoints.listSharedLinks, ({ params, query, caller }) =>
    listSharedLinks(ctx, caller.userId, { ...params, ...query }),
  );
};
