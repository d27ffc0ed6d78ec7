import { errorCode } from '../platform/disk/disk';
import type { Settings } from '../platform/settings/settings';
import { reasonOf, SetupError } from '../platform/settings/setup-error';

export async function checkMail({ smtpUrl }: Settings): Promise<string> {
  if (!smtpUrl) return 'SMTP_URL is not set, so the server prints the links from mail.';
  const { verifySmtp } = await import('../platform/mail/smtp-mailer');
  const { host, username } = new URL(smtpUrl);
  try {
    await verifySmtp(smtpUrl);
    return `The mail server ${host} ${username ? 'accepted the SMTP login' : 'answers SMTP'}.`;
  } catch (error) {
    const reason = reasonOf(error).replace(/\s+/g, ' ').trim();
    throw new SetupError(
      errorCode(error) === 'EAUTH'
        ? `${host} refused the SMTP login (${reason}). Check the user and password in SMTP_URL.`
        : `Could not talk to ${host} (${reason}). Check SMTP_URL: port 465 takes smtps://, and 587 takes smtp://. Some rented machines block these ports until you ask.`,
    );
  }
}
