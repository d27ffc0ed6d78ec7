import type { AddressInfo } from 'node:net';
import { Closers } from './closers';
import { createApp } from './http/create-app';
import type { Job } from './jobs/job';
import { scheduleJobs } from './jobs/scheduler';
import { openContext, type ContextOptions } from './open-context';
import { routes } from './routes';

interface ServerOptions extends ContextOptions {
  jobs: readonly Job[];
  browserBuildDir?: string;
}

export async function buildServer(options: ServerOptions) {
  const { settings } = options;
  const closers = new Closers();
  async function closeAndRethrow(error: unknown): Promise<never> {
    await closers.close();
    throw error;
  }

  const ctx = await openContext(options, closers).catch(closeAndRethrow);
  const app = closers.use(await createApp(ctx, routes).catch(closeAndRethrow));

  return {
    app,
    ctx,
    async listen(): Promise<void> {
      await app.listen({ host: settings.host, port: settings.port }).catch(closeAndRethrow);
      // With PORT=0 the system has only now chosen the port.
      const { port } = app.server.address() as AddressInfo;
      settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
      closers.add(scheduleJobs(ctx, options.jobs));
    },
    close: () => closers.close(),
  };
}
