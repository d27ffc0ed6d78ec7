import { findLinks, Message, Quote } from '@pgc/shared';
import { z } from 'zod';
import { LocalFile } from '../attachments/local-file';
import { storedVersion } from './job';

export const Mentions = z.array(z.object({ id: z.string(), name: z.string() }));

const Editing = z.object({ message: Message, text: z.string() });
export type Editing = z.infer<typeof Editing>;

/** The stored format. Every later release must go on reading it. */
export const Draft = z.object({
  version: storedVersion,
  /** New with each edit. It becomes the `client_id`, so two tabs that send one draft send it once. */
  revision: z.string().optional(),
  text: z.string(),
  files: z.array(LocalFile),
  /** Picked files that cannot be sent, until the person has seen why. */
  refusals: z.array(z.object({ name: z.string(), message: z.string() })).default([]),
  reply: Quote.nullable(),
  mentions: Mentions,
  dismissedPreviewUrl: z.string().nullable(),
  /** A sent message whose text is being changed. The rest of the draft waits meanwhile. */
  editing: Editing.nullish(),
});
export type Draft = z.infer<typeof Draft>;

export const EMPTY_DRAFT: Draft = {
  version: 2,
  text: '',
  files: [],
  refusals: [],
  reply: null,
  mentions: [],
  dismissedPreviewUrl: null,
};

/** A chat's draft has the id of its conversation. The others begin with that of their group. */
export const draftIds = {
  post: (groupId: string, kind: 'update' | 'story') => `${groupId}:${kind}`,
  reply: (groupId: string, postId: string) => `${groupId}:reply:${postId}`,
};

export function parseDraftId(draftId: string) {
  const [scope = '', kind = 'message', postId = ''] = draftId.split(':');
  return { scope, kind, postId };
}

export const firstLink = (text: string) => findLinks(text)[0]?.url;

/** What was typed or attached while `sent` was being stored stays in the composer. */
export function withoutSent(draft: Draft, sent: Draft): Draft {
  const text = draft.text.startsWith(sent.text) ? draft.text.slice(sent.text.length) : draft.text;
  const sentFiles = new Set(sent.files.map((file) => file.id));
  return {
    ...(text ? draft : EMPTY_DRAFT),
    revision: undefined,
    text,
    files: draft.files.filter((file) => !sentFiles.has(file.id)),
    refusals: draft.refusals.slice(sent.refusals.length),
    editing: draft.editing,
    reply: draft.reply?.id === sent.reply?.id ? null : draft.reply,
  };
}
