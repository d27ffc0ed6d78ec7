import { jobs } from '../src/jobs';
import { readSettings } from '../src/platform/settings/settings';
import { buildServer } from '../src/server';
import { visitorOf } from './client';
import { addJitter } from './jitter';
import { newPlace, type Env } from './place';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export const oneOffJobs = jobs.filter((job) => !job.everyMs);

/** The real server in this process. Recurring jobs run only through `runJob`. */
export async function startServer(
  env: Env = {},
  options: Partial<Parameters<typeof buildServer>[0]> = {},
) {
  const place = await newPlace(env);
  let aheadMs = 0;
  const clock = {
    now: () => new Date(Date.now() + aheadMs),
    advance: (ms: number) => void (aheadMs += ms),
  };

  async function listen() {
    // Tests that move the clock on would otherwise find unread mail among the mail they expect.
    const settings = readSettings({ UNREAD_MAIL_SECONDS: '0', ...place.env });
    const built = await buildServer({ settings, clock, jobs: oneOffJobs, print() {}, ...options });
    if (process.env.JITTER_MS) addJitter(built.app, Number(process.env.JITTER_MS));
    await built.listen();
    return built;
  }
  let server = await listen();

  return {
    ...visitorOf(place.url, place.dataDir),
    env: place.env,
    clock,
    get ctx() {
      return server.ctx;
    },
    get app() {
      return server.app;
    },
    runJob: (name: string) => jobs.find((job) => job.name === name).run(server.ctx),
    async restart(whileStopped?: () => unknown) {
      await server.close();
      await whileStopped?.();
      server = await listen();
    },
    async stop() {
      await server.close();
      await place.remove();
    },
  };
}
