import { findLinks } from '@pgc/shared';

export interface Mention {
  id: string;
  name: string;
}

type Mark = { kind: 'link'; url: string } | { kind: 'mention'; userId: string };
type Span = Mark & { start: number; end: number };

export type Segment = (Mark | { kind: 'plain' }) & { text: string };

const WORD_CHARACTER = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{N}]/u;

function mentionSpans(text: string, { id, name }: Mention): Span[] {
  const written = `@${name}`;
  const spans: Span[] = [];
  for (let start = text.indexOf(written); start >= 0; start = text.indexOf(written, start + 1)) {
    const end = start + written.length;
    if (!WORD_CHARACTER.test(text.charAt(end))) {
      spans.push({ kind: 'mention', userId: id, start, end });
    }
  }
  return spans;
}

/** Cuts a message into plain text, links and mentions. Joined again, the parts are the message. */
export function toSegments(text: string, mentions: readonly Mention[]): Segment[] {
  const spans = [
    ...findLinks(text).map((link): Span => ({ kind: 'link', ...link })),
    ...mentions.flatMap((mention) => mentionSpans(text, mention)),
  ].sort((a, b) => a.start - b.start || b.end - a.end);

  const segments: Segment[] = [];
  let done = 0;
  for (const { start, end, ...mark } of spans) {
    if (start < done) continue;
    if (start > done) segments.push({ kind: 'plain', text: text.slice(done, start) });
    segments.push({ ...mark, text: text.slice(start, end) });
    done = end;
  }
  if (done < text.length) segments.push({ kind: 'plain', text: text.slice(done) });
  return segments;
}
