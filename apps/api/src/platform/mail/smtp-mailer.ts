import { SECOND } from '@pgc/shared';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings/unsafe-settings';
import { unsubscribeHeaders, type Mailer } from './mailer';

const TIMEOUT_MS = 20 * SECOND;

interface SmtpFailure {
  command?: string;
  responseCode?: number;
}

/** Mail holds reset links, so it leaves this machine only encrypted. */
function transportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const mayBePlain = isLoopback(url.hostname) && !url.searchParams.has('requireTLS');
  const defaults = {
    [mayBePlain ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** Connects and logs in, and sends nothing. */
export const verifySmtp = (smtpUrl: string) => createTransport(transportUrl(smtpUrl)).verify();

export function createSmtpMailer(smtpUrl: string, from: string, log: FastifyBaseLogger): Mailer {
  const transport = createTransport(transportUrl(smtpUrl));
  return {
    async send(mail) {
      const { to, subject, text } = mail;
      const headers = unsubscribeHeaders(mail);
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
      } catch (error) {
        const { command, responseCode } = error as SmtpFailure;
        if (!responseCode) throw error;
        // A server's own words can quote the mail or its address, so they are left out.
        const err = new Error(`The mail server answered ${responseCode} to ${command}`);
        if (responseCode < 500 || command !== 'RCPT TO') throw err;
        log.warn({ err }, 'A mail was refused for good');
      }
    },
    close: () => Promise.resolve(transport.close()),
  };
}
