import { findLinks, limits, Quote, SendFrame } from '@pgc/shared';
import { z } from 'zod';
import { LocalFile } from '../attachments/local-file';
import { OutboxEntry } from './entry';

/** The stored format. Every later release must go on reading version 1. */
export const Draft = z.object({
  version: z.literal(1),
  /** New with each edit. It becomes the `client_id`, so two tabs that send one draft send it once. */
  revision: z.string().optional(),
  text: z.string(),
  files: z.array(LocalFile),
  reply: Quote.nullable(),
  mentions: OutboxEntry.shape.mentions,
  dismissedPreviewUrl: z.string().nullable(),
});
export type Draft = z.infer<typeof Draft>;

export const EMPTY_DRAFT: Draft = {
  version: 1,
  text: '',
  files: [],
  reply: null,
  mentions: [],
  dismissedPreviewUrl: null,
};

export const firstLink = (text: string) => findLinks(text)[0]?.url;

interface Envelope {
  conversationId: string;
  chatName: string;
  position: number;
  linkPreviews: boolean;
  newId: () => string;
}

/** The messages that a draft becomes; the first carries the text. Throws if none could be sent. */
export function entriesOf(draft: Draft, envelope: Envelope): OutboxEntry[] {
  const body = draft.text.trim();
  const problem = SendFrame.shape.body.safeParse(body).error?.issues[0];
  if (problem) throw new Error(problem.message);

  const stillNamed = draft.mentions.filter(({ name }) => body.includes(`@${name}`));
  const mentions = [...new Map(stillNamed.map((mention) => [mention.id, mention])).values()];
  const caption = {
    body,
    quote: draft.reply,
    mentions: mentions.slice(0, limits.mentionsPerMessage),
  };
  const dismissed = draft.dismissedPreviewUrl && draft.dismissedPreviewUrl === firstLink(body);
  const batch = { id: envelope.newId(), file_count: draft.files.length };
  const perMessage = limits.attachmentsPerMessage;
  const length = Math.max(Math.ceil(draft.files.length / perMessage), body ? 1 : 0);

  return Array.from({ length }, (_, index) => ({
    version: 1,
    client_id: (index === 0 && draft.revision) || envelope.newId(),
    conversation_id: envelope.conversationId,
    chat_name: envelope.chatName,
    position: envelope.position + index,
    batch,
    created_at: new Date().toISOString(),
    ...(index === 0 ? caption : { body: '', quote: null, mentions: [] }),
    link_preview: envelope.linkPreviews && !dismissed,
    files: draft.files
      .slice(index * perMessage, (index + 1) * perMessage)
      .map((local) => ({ local, attachment: null, error: null })),
    state: 'pending',
    attempts: 0,
    error: null,
    skips_queue: false,
    seq: null,
  }));
}

/** What was typed or attached while `sent` was being stored stays in the composer. */
export function withoutSent(draft: Draft, sent: Draft): Draft {
  const text = draft.text.startsWith(sent.text) ? draft.text.slice(sent.text.length) : draft.text;
  const sentFiles = new Set(sent.files.map((file) => file.id));
  return {
    ...(text ? draft : EMPTY_DRAFT),
    text,
    files: draft.files.filter((file) => !sentFiles.has(file.id)),
    reply: draft.reply?.id === sent.reply?.id ? null : draft.reply,
  };
}

/** Puts a cancelled message's caption back, ahead of whatever was typed since. */
export function withCaptionOf(draft: Draft, entry: OutboxEntry): Draft {
  const dismissed = entry.link_preview ? undefined : firstLink(entry.body);
  return {
    ...draft,
    text: [entry.body, draft.text].filter(Boolean).join('\n'),
    reply: draft.reply ?? entry.quote,
    mentions: [...entry.mentions, ...draft.mentions],
    dismissedPreviewUrl: dismissed ?? draft.dismissedPreviewUrl,
  };
}
