import { endpoints, limits, Quote, SendFrame } from '@pgc/shared';
import { z } from 'zod';
import { RequestError } from '../../api/request-error';
import type { OutboxContext } from '../context';
import { firstLink, Mentions, type Draft } from '../draft';
import { attachmentIdsOf, BaseJob, type ContentOf, type JobHandler } from '../job';
import { chatNameOf, validText } from './content';

export const MessageJob = BaseJob.extend({
  // Version 1 had no other kind.
  kind: z.literal('message').default('message'),
  conversation_id: z.string(),
  mentions: Mentions,
  quote: Quote.nullable(),
  link_preview: z.boolean(),
  forwarded: z.boolean().default(false),
  /** The sender chose "Send now". */
  skips_queue: z.boolean(),
  /** Its place in the conversation, once sent. */
  seq: z.int().nullable(),
});
export type MessageJob = z.infer<typeof MessageJob>;

export function emptyMessage(context: OutboxContext, chatId: string): ContentOf<MessageJob> {
  return {
    kind: 'message',
    conversation_id: chatId,
    chat_name: chatNameOf(context, chatId),
    body: '',
    attachments: [],
    mentions: [],
    quote: null,
    link_preview: context.wantsLinkPreviews(),
    forwarded: false,
    skips_queue: false,
    seq: null,
  };
}

export function messageOf(context: OutboxContext, chatId: string, draft: Draft) {
  const body = validText(SendFrame.shape.body, draft.text);
  const stillNamed = draft.mentions.filter(({ name }) => body.includes(`@${name}`));
  const mentions = [...new Map(stillNamed.map((mention) => [mention.id, mention])).values()];
  const empty = emptyMessage(context, chatId);
  return {
    ...empty,
    body,
    quote: draft.reply,
    mentions: mentions.slice(0, limits.mentionsPerMessage),
    link_preview: empty.link_preview && draft.dismissedPreviewUrl !== firstLink(body),
  };
}

/** Puts a message's text back, ahead of whatever was typed since. */
export function withTextOf(draft: Draft, job: MessageJob): Draft {
  const dismissed = job.link_preview ? undefined : firstLink(job.body);
  return {
    ...draft,
    text: [job.body, draft.text].filter(Boolean).join('\n'),
    reply: draft.reply ?? job.quote,
    mentions: [...job.mentions, ...draft.mentions],
    dismissedPreviewUrl: dismissed ?? draft.dismissedPreviewUrl,
  };
}

const unconfirmed = () =>
  new RequestError(0, { code: 'unconfirmed', message: "The server didn't confirm this message" });

function sendOnSocket({ socket, timings }: OutboxContext, sent: SendFrame, signal: AbortSignal) {
  return new Promise<{ seq: number }>((resolve, reject) => {
    const deadline = setTimeout(() => {
      // Replaces the connection if it is dead, so that the next try does not go the same way.
      void socket.answers().then(() => finish(unconfirmed()));
    }, timings.answerDeadlineMs);
    const subscriptions = [
      socket.state.subscribe(() => socket.isOnline() || finish(unconfirmed())),
      socket.onFrame((frame) => {
        if (!('client_id' in frame) || frame.client_id !== sent.client_id) return;
        finish(frame.type === 'message.ack' ? frame : new RequestError(400, frame.error));
      }),
    ];
    signal.addEventListener('abort', () => finish(unconfirmed()));

    function finish(answer: { seq: number } | RequestError) {
      clearTimeout(deadline);
      for (const unsubscribe of subscriptions) unsubscribe();
      if (answer instanceof RequestError) reject(answer);
      else resolve(answer);
    }
    socket.send(sent);
  });
}

export const messageHandler: JobHandler<MessageJob> = {
  lane: (job) => job.conversation_id,
  capacity: () => limits.attachmentsPerMessage,
  blank: { mentions: [], quote: null },
  send(context, job, signal) {
    const { conversation_id } = job;
    const body = {
      client_id: job.client_id,
      body: job.body,
      attachment_ids: attachmentIdsOf(job),
      mention_ids: job.mentions.map((mention) => mention.id),
      reply_to: job.quote?.id,
      link_preview: job.link_preview,
      forwarded: job.forwarded || undefined,
    };
    return context.socket.isOnline()
      ? sendOnSocket(context, { type: 'message.send', conversation_id, ...body }, signal)
      : context.api.call(endpoints.sendMessage, { params: { id: conversation_id }, body }, signal);
  },
  withdraw: ({ api }, { conversation_id: id, client_id }) =>
    api.call(endpoints.cancelSend, { params: { id, client_id } }),
};
