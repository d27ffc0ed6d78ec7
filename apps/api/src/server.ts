import type { AddressInfo } from 'node:net';
import { createSignUpLink, needsFirstInvite } from './features/accounts/sign-up-invites';
import { beginEpoch } from './features/conversations/epochs';
import type { Job } from './features/job';
import { importUnsentMail } from './features/mail/import-unsent-mail';
import { queueNotify } from './features/notifications/notify';
import { createApp } from './http/create-app';
import { createRouter } from './http/router';
import { openContext, type ContextOptions } from './open-context';
import { Closers } from './platform/closers';
import { browserBuildDir } from './platform/paths';
import { failSetup, SetupError } from './platform/settings/setup-error';
import { unsafeSettings } from './platform/settings/unsafe-settings';
import { routes } from './routes';

/** After a restart every app connects at once. The system may allow fewer. */
const WAITING_CONNECTIONS = 16_384;

interface ServerOptions extends ContextOptions {
  jobs: readonly Job<unknown>[];
  browserBuildDir?: string;
}

async function assemble(options: ServerOptions, closers: Closers) {
  const { ctx, finishBackgroundWork } = await openContext(options, closers);
  await importUnsentMail(ctx);
  await beginEpoch(ctx.db);
  // The last run may have ended between storing a message and notifying of it.
  await queueNotify(ctx);
  const app = closers.use(await createApp(ctx, options.browserBuildDir ?? browserBuildDir));
  const router = createRouter(app);
  for (const addRoutes of routes) await addRoutes(router, ctx);
  // After the routes' own hooks, which stop new work, and before they close their worker pools.
  app.addHook('preClose', finishBackgroundWork);
  return { app, ctx };
}

export async function buildServer(options: ServerOptions) {
  const { settings, print = console.log } = options;
  const faults = unsafeSettings(settings);
  if (faults.length > 0) throw new SetupError('These settings are not safe:', faults);

  const closers = new Closers();
  async function closeAndRethrow(error: unknown): Promise<never> {
    await closers.close();
    throw error;
  }
  const { app, ctx } = await assemble(options, closers).catch(closeAndRethrow);
  const handlers = options.jobs.map((job) => ({ ...job, run: job.run.bind(job, ctx) }));
  const startJobs = () => closers.add(ctx.jobs.start(handlers));

  return {
    app,
    ctx,
    /** The jobs' first runs pass during `warmUp`, so that the first requests need not wait for them. */
    async listen(warmUp?: () => Promise<unknown>): Promise<void> {
      await app.ready();
      if (settings.port !== 0) startJobs();
      await warmUp?.();
      await app
        .listen({ host: settings.host, port: settings.port, backlog: WAITING_CONNECTIONS })
        .catch(failSetup('HOST and PORT'))
        .catch(closeAndRethrow);
      if (settings.port === 0) {
        // The system has only now chosen the port, which the links in mail need.
        const { port } = app.server.address() as AddressInfo;
        settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
        startJobs();
      }
      if (await needsFirstInvite(ctx))
        print(`There is no account yet. Create the first at\n  ${await createSignUpLink(ctx)}`);
    },
    close: () => closers.close(),
  };
}
