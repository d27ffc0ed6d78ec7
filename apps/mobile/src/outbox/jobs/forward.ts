import { limits, type Message } from '@pgc/shared';
import type { OutboxContext } from '../context';
import { isPending, type ContentOf } from '../job';
import { emptyMessage, type MessageJob } from './message';

export type Forwardable = Pick<Message, 'body' | 'attachments'>;

const identityOf = ({ conversation_id, body, attachments }: ContentOf<MessageJob>) =>
  [conversation_id, ...attachments.map(({ id }) => id), body].join();

/** As many messages as the files need. The first keeps the text. */
function messagesFor({ body, attachments }: Forwardable): Forwardable[] {
  const files = [...new Map(attachments.map((file) => [file.id, file])).values()];
  const capacity = limits.attachmentsPerMessage;
  return Array.from({ length: Math.ceil(files.length / capacity) || 1 }, (_, index) => ({
    body: index === 0 ? body : '',
    attachments: files.slice(index * capacity, (index + 1) * capacity),
  }));
}

/**
 * New messages that name files which the server has already, so nothing is uploaded. One that is
 * still on its way to the same chat is left out, which makes a double tap harmless.
 */
export function forwardsOf(
  context: OutboxContext,
  content: Forwardable,
  toChatIds: string[],
): ContentOf<MessageJob>[] {
  const pending = context.work.jobs().filter(isPending);
  const onTheirWay = new Set(
    pending.flatMap((job) => (job.kind === 'message' && job.forwarded ? identityOf(job) : [])),
  );
  const messages = messagesFor(content);
  return [...new Set(toChatIds)]
    .flatMap((id) =>
      messages.map((one) => ({ ...emptyMessage(context, id), ...one, forwarded: true })),
    )
    .filter((forward) => !onTheirWay.has(identityOf(forward)));
}
