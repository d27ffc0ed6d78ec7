import { displayDomain, findContacts, findLinks, findMentions, isLookAlike } from '@pgc/shared';

export interface Mention {
  id: string;
  name: string;
}

type Mark = { kind: 'link'; url: string } | { kind: 'mention'; userId: string };
type Span = Mark & { start: number; end: number };

export type Segment = (Mark | { kind: 'plain' }) & { text: string };

const LONGEST_WHOLE_PATH = 40;
const SHORTENED_PATH = 28;

/** What is drawn for a link: its whole domain, unmasked if a look-alike, and the start of its path. */
export function linkLabel({ text, url }: { text: string; url: string }): string {
  if (!url.startsWith('http')) return text;
  const [, scheme = '', host = '', port = '', path = ''] =
    /^(https?:\/\/)?(\[.*?\]|[^/?#:]+)(:\d+)?(.*)/i.exec(text) ?? [];
  const domain = displayDomain(url);
  const letters = Array.from(path);
  return [
    scheme,
    isLookAlike(domain) ? domain : host,
    port,
    letters.length > LONGEST_WHOLE_PATH ? `${letters.slice(0, SHORTENED_PATH).join('')}…` : path,
  ].join('');
}

/** Cuts a message into plain text, links and mentions. Joined again, the parts are the message. */
export function toSegments(text: string, mentions: readonly Mention[]): Segment[] {
  const spans = [
    ...[...findLinks(text), ...findContacts(text)].map((link): Span => ({ kind: 'link', ...link })),
    ...findMentions(text, mentions).map(({ ids: [userId = ''], ...place }): Span => ({
      kind: 'mention',
      userId,
      ...place,
    })),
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
