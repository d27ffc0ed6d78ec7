import { endpoints, limits } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import type { Routes } from '../http/router';
import { diskSpace } from '../platform/disk/space';
import { ApiError } from '../platform/errors';
import { version } from '../platform/version';

export const serverRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.getServerInfo, () => ({
    product: 'private-group-chat' as const,
    version,
    sign_up: ctx.settings.signUp,
    phone_app: ctx.settings.hasPhoneApp,
    mail: ctx.settings.smtpUrl ? ('smtp' as const) : ('terminal' as const),
  }));

  router.app.get(
    '/health',
    {
      config: { public: true, rate: 'page' },
      schema: { summary: '200 when ready, 503 otherwise' },
    },
    async () => {
      await ctx.db.execute(sql`select 1`);
      const { isFull, forFiles } = await diskSpace(ctx.settings);
      if (isFull) throw new ApiError(503, 'storage_full', "The server's disk is full");
      return { status: forFiles < limits.uploadBytes ? 'low_disk' : 'ok' };
    },
  );
};
