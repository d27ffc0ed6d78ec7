import { PRODUCT_NAME } from '@pgc/shared';
import { warmUpDecoders } from '../features/media/workers';
import { warmUpRoutes } from '../http/warm-up';
import { jobs } from '../jobs';
import type { Settings } from '../platform/settings/settings';
import { reasonOf } from '../platform/settings/setup-error';
import { buildServer } from '../server';
import { checkMail } from './check-mail';
import { serveCommands } from './command-socket';
import { answerCommand } from './operations';

export async function serve(settings: Settings): Promise<void> {
  // What a busy socket gets in one turn outgrows Node's 8 KB, and would be allocated each time.
  Buffer.poolSize = 64 * 1024;
  const stopRequested = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const report = (error: unknown) => console.error(reasonOf(error));
  const samples = warmUpDecoders().catch(report);
  const server = await buildServer({ settings, jobs });
  const { app, ctx } = server;
  await server.listen(() =>
    samples.then((files) => files && warmUpRoutes(app, ctx, files)).catch(report),
  );
  // Some file systems cannot hold a socket.
  const commands = await serveCommands(ctx.workDir, (request) => answerCommand(ctx, request)).catch(
    (error: unknown) =>
      console.error(`Commands cannot reach this server while it runs: ${reasonOf(error)}`),
  );

  console.log(`${PRODUCT_NAME} is ready at ${settings.publicUrl}`);
  console.log(`Its data folder is ${settings.dataDir}`);
  if (settings.insecureDevNetwork)
    console.log('INSECURE_DEV_NETWORK is on: do not use real accounts.');
  checkMail(settings).then(console.log, (error: unknown) =>
    console.error(`No mail can be sent. ${reasonOf(error)}`),
  );

  await stopRequested;
  await commands?.close();
  await server.close();
  // A silent mail server would otherwise hold the process until its check timed out.
  process.exit();
}
