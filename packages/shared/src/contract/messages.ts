import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import {
  byId,
  counterParam,
  distinctIds,
  id,
  instant,
  requiredText,
  verbatimText,
  choiceSequence,
} from './fields';
import { LinkPreview } from './links';
import { Attachment, AttachmentKind } from './media';

export const Reaction = z.object({ emoji: z.string(), user_ids: z.array(id) });
export type Reaction = z.infer<typeof Reaction>;

/** The message that a reply answers, as it stands when the reply is read. */
export const Quote = z.object({
  id,
  seq: z.int(),
  sender_id: id,
  excerpt: z.string(),
  attachment_kind: AttachmentKind.nullable(),
  /** Its first photo. The quotes in the drafts of release 0.1.0 lack this. */
  photo: Attachment.nullish(),
  deleted: z.boolean(),
});
export type Quote = z.infer<typeof Quote>;

export const Message = z.object({
  id,
  conversation_id: id,
  /** Its place in the conversation. */
  seq: z.int(),
  /** The conversation's counter at its latest change; of two copies the higher wins. */
  stamp: z.int(),
  sender_id: id,
  client_id: id,
  body: z.string(),
  mention_ids: z.array(id),
  reply_to: id.nullable(),
  quote: Quote.nullable(),
  created_at: instant,
  edited_at: instant.nullable().default(null),
  forwarded: z.boolean().default(false),
  deleted: z.boolean(),
  attachments: z.array(Attachment),
  link_preview: LinkPreview.nullable(),
  reactions: z.array(Reaction),
});
export type Message = z.infer<typeof Message>;

const body = verbatimText('A message', limits.messageBody);
/** False when the sender wants no preview fetched. */
const wantsPreview = z.boolean().optional();

export const EMPTY_MESSAGE = 'A message needs text or an attachment';

export const MessageForm = z
  .object({
    client_id: id,
    body,
    attachment_ids: distinctIds('attachments', limits.attachmentsPerMessage).optional(),
    mention_ids: distinctIds('mentions', limits.mentionsPerMessage).optional(),
    reply_to: id.nullish(),
    link_preview: wantsPreview,
    forwarded: z.boolean().optional(),
  })
  .refine((send) => send.body.trim() !== '' || Boolean(send.attachment_ids?.length), {
    path: ['body'],
    error: EMPTY_MESSAGE,
  });

export const MessageAck = z.object({ client_id: id, message_id: id, seq: z.int() });

const byReaction = byId.extend({ emoji: requiredText('The emoji', 16) });
const reactionQuery = z.object({ sequence: choiceSequence });

export const messageEndpoints = {
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'The newest 50 messages (below `before`), or the first 50 above `after`; oldest first',
    params: byId,
    query: z.object({ before: counterParam.optional(), after: counterParam.optional() }),
    response: z.object({
      messages: z.array(Message),
      /** More messages lie in the direction asked for. */
      has_more: z.boolean(),
      /** The page reflects every change up to this stamp. */
      stamp: z.int(),
    }),
  },
  listChanges: {
    method: 'GET',
    path: '/conversations/:id/changes',
    summary: 'Messages stamped after `after`, in stamp order',
    params: byId,
    query: z.object({ after: counterParam }),
    response: z.object({
      messages: z.array(Message),
      has_more: z.boolean(),
      /** The next `after`. */
      cursor: z.int(),
    }),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message. One `client_id` is one message, by this route or by the socket',
    params: byId,
    body: MessageForm,
    response: MessageAck,
  },
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: "Change a message's text (its sender)",
    params: byId,
    body: z.object({ body, link_preview: wantsPreview }),
    response: Message,
  },
  cancelSend: {
    method: 'DELETE',
    path: '/conversations/:id/sends/:client_id',
    summary:
      'Take back a send: delete its message if it was stored, and refuse it if it arrives later',
    params: byId.extend({ client_id: id }),
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Delete a message (its sender, or admins)',
    params: byId,
  },
  addReaction: {
    method: 'PUT',
    path: '/messages/:id/reactions/:emoji',
    summary: 'React to a message',
    params: byReaction,
    query: reactionQuery,
    response: Message,
  },
  removeReaction: {
    method: 'DELETE',
    path: '/messages/:id/reactions/:emoji',
    summary: 'Take a reaction back',
    params: byReaction,
    query: reactionQuery,
    response: Message,
  },
} as const satisfies Endpoints;
