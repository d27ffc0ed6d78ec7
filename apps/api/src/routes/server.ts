import { endpoints } from '@pgc/shared';
import { sql } from 'drizzle-orm';
import type { Routes } from '../http/router';
import { version } from '../platform/version';

export const serverRoutes: Routes = (router, ctx) => {
  router.serve(endpoints.getServerInfo, () => ({
    product: 'private-group-chat' as const,
    version,
    sign_up: ctx.settings.signUp,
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
      return { status: 'ok' };
    },
  );
};
