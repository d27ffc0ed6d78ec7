import type { Message } from '@pgc/shared';
import type { OutboxContext } from '../context';
import { isPending, type ContentOf } from '../job';
import { emptyMessage, type MessageJob } from './message';

export type Forwardable = Pick<Message, 'body' | 'attachments'>;

const identityOf = ({ body, attachments }: Forwardable) =>
  [...attachments.map(({ id }) => id), body].join();

/**
 * New messages that name files which the server has already, so nothing is uploaded. A chat that
 * the same forward is still on its way to is left out, which makes a double tap harmless.
 */
export function forwardsOf(
  context: OutboxContext,
  message: Forwardable,
  toChatIds: string[],
): ContentOf<MessageJob>[] {
  const chatIds = new Set(toChatIds);
  for (const job of context.work.jobs().filter(isPending)) {
    if (job.kind === 'message' && job.forwarded && identityOf(job) === identityOf(message)) {
      chatIds.delete(job.conversation_id);
    }
  }
  const { body, attachments } = message;
  return [...chatIds].map((id) => ({
    ...emptyMessage(context, id),
    body,
    attachments,
    forwarded: true,
  }));
}
