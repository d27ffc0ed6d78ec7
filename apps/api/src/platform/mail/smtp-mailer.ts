import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, MINUTE, SECOND } from '@pgc/shared';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import type { Clock } from '../clock';
import { moveFileDurably } from '../disk/disk';
import { isLoopback } from '../settings/unsafe-settings';
import type { Mail, Mailer } from './mailer';

const GIVE_UP_MS = DAY;
const TIMEOUT_MS = 20 * SECOND;

interface UnsentMail {
  version: 1;
  queuedAt: number;
  mail: Mail;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

interface SmtpMailerOptions {
  smtpUrl: string;
  from: string;
  folder: string;
  scratchDir: string;
  clock: Clock;
  log: FastifyBaseLogger;
}

/** Mail holds reset links, so it leaves this machine only encrypted. */
function transportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** Each mail waits in a file until SMTP takes it, so that an outage or a restart loses none. */
export async function openSmtpMailer(options: SmtpMailerOptions): Promise<Mailer> {
  const { from, folder, scratchDir, clock, log } = options;
  const transport = createTransport(transportUrl(options.smtpUrl));
  const inTurn = pLimit(4);
  const attempts = new Set<Promise<unknown>>();
  let isClosed = false;

  /** False when a later attempt may do better. */
  async function settle({ mail, queuedAt }: UnsentMail): Promise<boolean> {
    if (clock.now().getTime() - queuedAt > GIVE_UP_MS) {
      log.error('Gave up on a mail after a day');
      return true;
    }
    try {
      const { to, subject, text } = mail;
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      return true;
    } catch (error) {
      const { code, command, responseCode = 0 } = error as SmtpFailure;
      const isFinal = responseCode >= 500 && command === 'RCPT TO';
      // A server's own words can quote the mail or its address.
      const err = responseCode ? undefined : error;
      log.warn({ err, code, command, responseCode, willRetry: !isFinal }, 'Could not send a mail');
      return isFinal;
    }
  }

  function deliver(name: string, pauseMs = SECOND): void {
    const attempt = inTurn(async () => {
      if (isClosed) return;
      const path = join(folder, name);
      if (await settle(JSON.parse(await readFile(path, 'utf8')) as UnsentMail)) await rm(path);
      else setTimeout(deliver, pauseMs, name, Math.min(2 * pauseMs, MINUTE)).unref();
    })
      .catch((err: unknown) => log.error({ err }, 'Could not read an unsent mail'))
      .finally(() => attempts.delete(attempt));
    attempts.add(attempt);
  }

  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) deliver(name);

  return {
    async send(mail) {
      const unsent: UnsentMail = { version: 1, queuedAt: clock.now().getTime(), mail };
      const name = `${unsent.queuedAt}-${randomUUID()}.json`;
      await writeFile(join(scratchDir, name), JSON.stringify(unsent), { mode: 0o600 });
      await moveFileDurably(join(scratchDir, name), join(folder, name));
      deliver(name);
    },
    async close() {
      isClosed = true;
      await Promise.all(attempts);
      transport.close();
    },
  };
}
