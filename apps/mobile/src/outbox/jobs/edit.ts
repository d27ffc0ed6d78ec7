import { EMPTY_MESSAGE, endpoints, SendFrame, type Message } from '@pgc/shared';
import { z } from 'zod';
import type { OutboxContext } from '../context';
import { BaseJob, type ContentOf, type JobHandler } from '../job';
import { chatNameOf, validText } from './content';

export const EditJob = BaseJob.extend({
  kind: z.literal('edit'),
  conversation_id: z.string(),
  message_id: z.string(),
});
export type EditJob = z.infer<typeof EditJob>;

export function editOf(context: OutboxContext, message: Message, text: string): ContentOf<EditJob> {
  const body = validText(SendFrame.shape.body, text);
  if (!body && message.attachments.length === 0) throw new Error(EMPTY_MESSAGE);
  return {
    kind: 'edit',
    conversation_id: message.conversation_id,
    chat_name: chatNameOf(context, message.conversation_id),
    message_id: message.id,
    body,
    attachments: [],
  };
}

export const editHandler: JobHandler<EditJob> = {
  // Not the conversation: a correction need not wait for the uploads there.
  lane: (job) => job.message_id,
  capacity: () => Infinity,
  async send({ api, chats, work, wantsLinkPreviews }, { message_id: id, body }, signal) {
    const request = { params: { id }, body: { body, link_preview: wantsLinkPreviews() } };
    chats.receiveMessage(await api.call(endpoints.editMessage, request, signal));
    // Retrying an earlier edit that failed would now undo this one.
    const edits = work.jobs().filter((job) => job.kind === 'edit' && job.message_id === id);
    await work.commit(edits, (stored) => ({
      remove: stored.filter((job) => job.state === 'failed'),
    }));
  },
};
