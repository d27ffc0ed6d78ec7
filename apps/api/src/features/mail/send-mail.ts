import type { Context } from '../../context';
import type { Mail } from '../../platform/mail/mailer';
import { enqueue, type Job } from '../job';

/**
 * A job that writes its mail at the moment of sending. So a link's token is never stored as it is,
 * and its lifetime does not run out in the queue.
 */
export function mailJob<Payload>(
  name: string,
  compose: (ctx: Context, payload: Payload) => Promise<Mail | null> | Mail,
): Job<Payload> {
  return {
    name,
    concurrency: 4,
    async run(ctx, payload) {
      const mail = await compose(ctx, payload);
      if (mail) await ctx.mailer.send(mail);
    },
  };
}

export const sendMail = mailJob<Mail>('mail', (_ctx, mail) => mail);

/** With no SMTP server to wait for, the mail's file exists by the time that the request is answered. */
export const queueMail = <Payload>(ctx: Context, job: Job<Payload>, payload: Payload) =>
  ctx.settings.smtpUrl ? enqueue(ctx, job, payload) : job.run(ctx, payload);
