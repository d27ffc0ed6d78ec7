import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { createLocalBus } from './bus/local-bus';
import type { Closers } from './closers';
import type { Clock, Context } from './context';
import { migrateDatabase } from './db/migrate';
import { createLog } from './log';
import { openFileMailer } from './mail/file-mailer';
import { createRateLimiter } from './ratelimit/rate-limiter';
import type { Settings } from './settings/settings';
import { openStorage } from './storage/open-storage';

export interface ContextOptions {
  settings: Settings;
  clock?: Clock;
  log?: FastifyBaseLogger;
  /** Writes to the terminal of whoever runs the server. */
  print?: (line: string) => void;
}

/** Chooses each part from the settings. */
export async function openContext(options: ContextOptions, closers: Closers): Promise<Context> {
  const { settings, clock = { now: () => new Date() }, print = console.log } = options;
  const log = options.log ?? createLog(settings.logLevel);

  const { db, blobs, scratchDir } = await openStorage(settings, log, closers);
  await migrateDatabase(db.$client);
  const bus = closers.use(createLocalBus());
  const limiter = createRateLimiter(settings.rateLimitFactor);
  const mailer = closers.use(
    await openFileMailer({
      folder: join(settings.dataDir, 'mail'),
      scratchDir,
      from: settings.mailFrom,
      print,
    }),
  );

  const running = new Set<Promise<unknown>>();
  closers.add(async () => {
    while (running.size > 0) await Promise.all(running);
  });
  function inBackground(work: Promise<unknown>): void {
    const watched = work
      .catch((err: unknown) => log.error({ err }, 'Background work failed'))
      .finally(() => running.delete(watched));
    running.add(watched);
  }

  return { settings, clock, log, db, blobs, bus, mailer, limiter, scratchDir, inBackground };
}
