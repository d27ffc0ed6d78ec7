import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';
import type { Mail } from '../../platform/mail/mailer';
import { enqueue } from '../job';
import { sendMail } from './send-mail';

async function importMail(ctx: Context, path: string): Promise<void> {
  const { mail } = JSON.parse(await readFile(path, 'utf8')) as { mail: Mail };
  await enqueue(ctx, sendMail, mail, { key: path });
  await rm(path, { force: true });
}

/** Moves the mail that release 0.1.0 left waiting in files into the job queue. */
export async function importUnsentMail(ctx: Context): Promise<void> {
  const workDir = join(ctx.settings.dataDir, 'work');
  const folders = (await readdir(workDir)).map((slot) => join(workDir, slot, 'unsent-mail'));
  for (const folder of folders.filter(existsSync)) {
    for (const name of await readdir(folder)) {
      await importMail(ctx, join(folder, name)).catch((err: unknown) =>
        ctx.log.error({ err }, 'Could not read an unsent mail'),
      );
    }
  }
}
