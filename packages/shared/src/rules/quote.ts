import type { Message, Quote } from '../contract/messages';

const EXCERPT_LENGTH = 140;

export type Quotable = Pick<
  Message,
  'id' | 'seq' | 'sender_id' | 'body' | 'deleted' | 'attachments'
>;

export function toQuote({ id, seq, sender_id, body, attachments, deleted }: Quotable): Quote {
  return {
    id,
    seq,
    sender_id,
    excerpt: Array.from(body.slice(0, 2 * EXCERPT_LENGTH))
      .slice(0, EXCERPT_LENGTH)
      .join(''),
    attachment_kind: attachments[0]?.kind ?? null,
    photo: attachments.find(({ kind }) => kind === 'photo') ?? null,
    deleted,
  };
}
