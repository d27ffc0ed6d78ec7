import { linkPaths, PRODUCT_NAME } from '@pgc/shared';
import type { Mail } from '../../platform/mail/mailer';

// No mail repeats the display name: anyone can have one sent to any address.
function compose(to: string, subject: string, paragraphs: string[], link?: string): Mail {
  const text = [...paragraphs, "If this wasn't you, you can ignore this mail."].join('\n\n');
  return { to, subject: `${subject} - ${PRODUCT_NAME}`, text: `${text}\n`, link };
}

export function verificationMail(publicUrl: string, to: string, token: string): Mail {
  const link = `${publicUrl}/${linkPaths.verify}?token=${token}`;
  const request = 'Open this link within 24 hours to finish signing up:';
  return compose(to, 'Verify your email', [request, link], link);
}

export function resetMail(publicUrl: string, to: string, token: string): Mail {
  const link = `${publicUrl}/${linkPaths.reset}?token=${token}`;
  const request = 'Open this link within an hour to choose a new password. It works once:';
  return compose(to, 'Reset your password', [request, link], link);
}

export function alreadyRegisteredMail(publicUrl: string, to: string): Mail {
  return compose(to, 'You already have an account', [
    'Someone tried to sign up with this address, which has an account. Nothing was changed.',
    `Sign in, or choose "Forgot password", at ${publicUrl}`,
  ]);
}

export function neverVerifiedMail(publicUrl: string, to: string): Mail {
  return compose(to, 'Finish signing up', [
    'Someone asked to reset the password of this address, but it has not been verified yet.',
    `Sign up again, with a new password, at ${publicUrl}`,
  ]);
}
