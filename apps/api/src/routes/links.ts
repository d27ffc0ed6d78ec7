import { endpoints } from '@pgc/shared';
import type { Routes } from '../http/router';
import { previewLink } from '../links/preview-link';
import { listSharedLinks } from '../links/shared-links';

export const linkRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.previewLink, ({ body, caller }) =>
    previewLink(ctx, caller.userId, body.url),
  );
  router.serve(endpoints.listSharedLinks, ({ params, query, caller }) =>
    listSharedLinks(ctx, caller.userId, { ...params, ...query }),
  );
};
