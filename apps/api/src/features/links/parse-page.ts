import { setImmediate as nextTurn } from 'node:timers/promises';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import type { Resource } from './fetch-resource';

const TITLE_LENGTH = 200;
const DESCRIPTION_LENGTH = 300;
/** A page is parsed in slices, so that messages flow between them. */
const SLICE = 65_536;
const MAX_DEPTH = 100;

const SOURCES = {
  title: ['og:title', 'twitter:title', '<title>'],
  description: ['og:description', 'twitter:description', 'description'],
  image: ['og:image', 'og:image:secure_url', 'og:image:url', 'twitter:image', 'twitter:image:src'],
} as const;

/** Any tag that neither describes the page nor hides what it holds, with the text after it. */
const PLAIN_MARKUP =
  /<\/?(?!meta|title|base|svg|script|style|textarea)[a-z][^<>]*>(?:[^<>]*(?=<))?/gi;

/** Some pages describe themselves in their body, and parsing all of one takes ten times as long. */
function withThinnedBody(html: string): string {
  const headEnd = html.search(/<\/head>|<body[\s>]/i);
  const start = headEnd < 0 ? SLICE : headEnd;
  return html.slice(0, start) + html.slice(start).replace(PLAIN_MARKUP, '');
}

/** Nests only what matters here, since the cost of each tag grows with the depth. */
class FlatParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return name !== 'title' && name !== 'svg';
  }
}

/** The first value of each meta tag, with the page's `<title>` and `<base>`. */
async function collectTags(html: string): Promise<Map<string, string>> {
  const tags = new Map<string, string>();
  const keep = (name: string | undefined, value: string | undefined) => {
    const key = name?.trim().toLowerCase();
    if (key && value?.trim() && !tags.has(key)) tags.set(key, value);
  };
  const open: string[] = [];
  let title = '';
  const parser = new FlatParser({
    onopentag(name, attributes) {
      if (open.push(name) > MAX_DEPTH) parser.pause();
      if (name === 'base') keep('<base>', attributes.href);
      if (name !== 'meta') return;
      keep(attributes.property, attributes.content);
      keep(attributes.name, attributes.content);
    },
    ontext(text) {
      // A deeper title belongs to an SVG icon.
      if (open[0] === 'title') title += text;
    },
    onclosetag() {
      if (open.pop() === 'title') {
        keep('<title>', title);
        title = '';
      }
    },
  });
  const hasBestSources = () => Object.values(SOURCES).every(([best]) => tags.has(best));
  for (let at = 0; at < html.length && !hasBestSources(); at += SLICE) {
    parser.write(html.slice(at, at + SLICE));
    await nextTurn();
  }
  return tags;
}

/** One line of storable text, without the marks that could reverse what stands beside it. */
function tidy(text: string | undefined, maxLength: number): string | null {
  const line = (text ?? '')
    .replace(/[\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const characters = Array.from(line.slice(0, 2 * maxLength + 2));
  if (characters.length <= maxLength) return line || null;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function resolve(reference: string | undefined, base: URL): URL | null {
  return reference && URL.canParse(reference, base.href) ? new URL(reference, base) : null;
}

export async function parsePage({ url, contentType, body }: Omit<Resource, 'kind'>) {
  const html = decodeBuffer(body, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: 4096,
  });
  const tags = await collectTags(withThinnedBody(html));
  const firstOf = (names: readonly string[]) => names.map((name) => tags.get(name)).find(Boolean);
  return {
    title: tidy(firstOf(SOURCES.title), TITLE_LENGTH),
    description: tidy(firstOf(SOURCES.description), DESCRIPTION_LENGTH),
    imageUrl: resolve(firstOf(SOURCES.image), resolve(tags.get('<base>'), url) ?? url),
  };
}
