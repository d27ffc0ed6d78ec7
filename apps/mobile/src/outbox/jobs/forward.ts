import type { Message } from '@pgc/shared';
import type { OutboxContext } from '../context';
import type { ContentOf } from '../job';
import { emptyMessage, type MessageJob } from './message';

export type Forwardable = Pick<Message, 'body' | 'attachments'>;

/** A new message that names files which the server has already, so nothing is uploaded. */
export function forwardOf(
  context: OutboxContext,
  { body, attachments }: Forwardable,
  toChatId: string,
): ContentOf<MessageJob> {
  return { ...emptyMessage(context, toChatId), body, attachments, forwarded: true };
}
