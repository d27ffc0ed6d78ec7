import { Attachment, Quote, type SendFrame } from '@pgc/shared';
import { z } from 'zod';
import { LocalFile } from '../attachments/local-file';

const OutboxFile = z.object({
  local: LocalFile,
  /** Set once the file is uploaded. */
  attachment: Attachment.nullable().catch(null),
  error: z.string().nullable(),
});
export type OutboxFile = z.infer<typeof OutboxFile>;

/** The stored format. Every later release must go on reading version 1. */
export const OutboxEntry = z.object({
  version: z.literal(1),
  client_id: z.string(),
  conversation_id: z.string(),
  /** Kept here so that the entry can still be listed after its chat is gone. */
  chat_name: z.string(),
  /** The sending order. Unlike `created_at`, it rises even when the clock is set back. */
  position: z.number(),
  /** Shared by the messages that one press of Send made. */
  batch: z.object({ id: z.string(), file_count: z.int() }),
  created_at: z.string(),
  body: z.string(),
  mentions: z.array(z.object({ id: z.string(), name: z.string() })),
  quote: Quote.nullable(),
  link_preview: z.boolean(),
  files: z.array(OutboxFile),
  /**
   * A `sent` entry stays until the stored cache holds its message, so that the bubble never
   * disappears. A `cancelled` one stays until the server has agreed never to show it.
   */
  state: z.enum(['pending', 'failed', 'sent', 'cancelled']),
  attempts: z.int(),
  error: z.string().nullable(),
  /** The sender chose "Send now". */
  skips_queue: z.boolean(),
  /** Its place in the conversation, once sent. */
  seq: z.int().nullable(),
});
export type OutboxEntry = z.infer<typeof OutboxEntry>;

const MAX_ATTEMPTS = 5;

export const isPending = (entry: OutboxEntry) => entry.state === 'pending';
export const isUnsent = (entry: OutboxEntry) => isPending(entry) || entry.state === 'failed';
export const isUploaded = (entry: OutboxEntry) => entry.files.every((file) => file.attachment);
export const localFilesOf = (entry: OutboxEntry) => entry.files.map((file) => file.local);

/** The file that made the message fail, if others could still go without it. */
export const culpritOf = ({ files }: OutboxEntry) =>
  files.length > 1 ? files.find(({ error }) => error)?.local : undefined;

export function inSendingOrder(a: OutboxEntry, b: OutboxEntry): number {
  return a.position - b.position || (a.client_id < b.client_id ? -1 : 1);
}

export function frameOf(entry: OutboxEntry): SendFrame {
  return {
    type: 'message.send',
    client_id: entry.client_id,
    conversation_id: entry.conversation_id,
    body: entry.body,
    attachment_ids: entry.files.flatMap((file) => file.attachment?.id ?? []),
    mention_ids: entry.mentions.map((mention) => mention.id),
    reply_to: entry.quote?.id,
    link_preview: entry.link_preview,
  };
}

export function failed(entry: OutboxEntry, reason: string): OutboxEntry {
  return { ...entry, state: 'failed', error: reason };
}

export function afterFailedAttempt(entry: OutboxEntry, reason: string): OutboxEntry {
  const tried = { ...entry, attempts: entry.attempts + 1 };
  return tried.attempts < MAX_ATTEMPTS ? tried : failed(tried, reason);
}

export function retried(entry: OutboxEntry): OutboxEntry {
  const files = entry.files.map((file) => ({ ...file, error: null }));
  return { ...entry, files, state: 'pending', attempts: 0, error: null };
}

export function cancelled(entry: OutboxEntry): OutboxEntry {
  return {
    ...entry,
    state: 'cancelled',
    body: '',
    mentions: [],
    quote: null,
    files: [],
    attempts: 0,
  };
}

export function withFile(
  entry: OutboxEntry,
  id: string,
  changes: Partial<OutboxFile>,
): OutboxEntry {
  const files = entry.files.map((file) => (file.local.id === id ? { ...file, ...changes } : file));
  return { ...entry, files };
}
