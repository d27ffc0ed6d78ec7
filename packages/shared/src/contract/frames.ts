import { z } from 'zod';
import { ChangeEvent } from './changes';
import { ErrorDetail } from './endpoint';
import { id, instant } from './fields';
import { Message, MessageAck, MessageForm, Reaction } from './messages';
import { NotificationPayload } from './notifications';

export const SOCKET_PATH = '/ws';

/** A browser cannot set headers on a socket, so it offers `[SOCKET_PROTOCOL, token]`. */
export const SOCKET_PROTOCOL = 'bearer';

export const SendFrame = MessageForm.safeExtend({
  type: z.literal('message.send'),
  conversation_id: id,
});
export type SendFrame = z.infer<typeof SendFrame>;

const PingFrame = z.object({
  type: z.literal('ping'),
  /** The `created_at` of the notification that the device has just received. */
  notified_through: instant.optional(),
});

export const ClientFrame = z.discriminatedUnion(
  'type',
  [SendFrame, PingFrame, z.object({ type: z.literal('checksum.get') })],
  'Unknown frame type',
);
export type ClientFrame = z.infer<typeof ClientFrame>;

function frame<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), ...shape });
}

const stamp = z.int();

export const ServerFrame = z.discriminatedUnion('type', [
  frame('message.ack', MessageAck.shape),
  frame('message.rejected', { client_id: z.string(), error: ErrorDetail }),
  frame('message.new', { stamp, message: Message }),
  frame('message.updated', { stamp, message: Message }),
  frame('message.deleted', { stamp, conversation_id: id, message_id: id, seq: z.int() }),
  frame('reaction.changed', {
    stamp,
    conversation_id: id,
    message_id: id,
    reactions: z.array(Reaction),
  }),
  frame('read.changed', { conversation_id: id, read_seq: z.int() }),
  frame('member.removed', { group_id: id, user_id: id, group_deleted: z.boolean().optional() }),
  frame('changed', ChangeEvent.shape),
  frame('notification', { notification: NotificationPayload }),
  frame('pong', {}),
  /** Answers `checksum.get` with the `chatListChecksum` of the user's conversations. */
  frame('checksum', { checksum: z.uint32() }),
  frame('error', { error: ErrorDetail }),
]);
export type ServerFrame = z.infer<typeof ServerFrame>;

/** Rejections that a later try can overcome. Any other code is final. */
export const retryableSendCodes = {
  /** Wait `retry_after_ms`; this is not a failed attempt. */
  rateLimited: 'rate_limited',
  /** The server could not store it just now. */
  unavailable: 'unavailable',
  /** An attachment was swept, or the sender may not read it: upload it again. */
  attachmentMissing: 'attachment_missing',
} as const;
