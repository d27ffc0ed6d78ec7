import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';
import { toDescription, toTitle } from './card-text';
import type { Resource } from './fetch-resource';
import { scanHtml, SLICE } from './scan-html';

const CHARSET_WITHIN_BYTES = 256 * 1024;
const MAX_IMAGES = 4;
/** A page that waits longer is there to be read. Its refresh ends a session, or brings the news. */
const LONGEST_REFRESH_SECONDS = 10;

const SOURCES = {
  title: ['og:title', 'twitter:title', '<title>'],
  description: ['og:description', 'twitter:description', 'description'],
  image: ['og:image', 'og:image:secure_url', 'og:image:url', 'twitter:image', 'twitter:image:src'],
} as const;

/** A run of tags that neither describe the page nor hide what they hold, with their text. */
const PLAIN_MARKUP =
  /(?:<\/?(?!meta|title|base|svg|script|noscript|style|textarea)[a-z][^<>]*>(?:[^<>]*(?=<))?){1,200}/gi;
const REFRESH = /^([\d.]+)[\s;,]+(?:url\s*=\s*)?(?:'([^']*)|"([^"]*)|(.*))/i;

/** Some pages describe themselves in their body, and parsing all of one takes ten times as long. */
function withThinnedBody(html: string): string {
  const headEnd = html.search(/<\/head>|<body[\s>]/i);
  const start = headEnd < 0 ? SLICE : headEnd;
  return html.slice(0, start) + html.slice(start).replace(PLAIN_MARKUP, '');
}

/** The first few values of each meta tag, with the page's `<title>`, `<base>` and refresh. */
async function collectTags(html: string): Promise<Map<string, string[]>> {
  const tags = new Map<string, string[]>();
  const keep = (name: string | undefined, value: string | undefined) => {
    const key = name?.trim().toLowerCase();
    if (key && value?.trim()) tags.set(key, [...(tags.get(key) ?? []), value].slice(0, MAX_IMAGES));
  };
  let title = '';
  await scanHtml(html, {
    onTag(name, attributes, within) {
      if (name === 'base') keep('<base>', attributes.href);
      if (name !== 'meta') return;
      keep(attributes.property, attributes.content);
      keep(attributes.name, attributes.content);
      if (attributes['http-equiv']?.toLowerCase() === 'refresh')
        keep(within.includes('noscript') ? '<noscript>' : '<refresh>', attributes.content);
    },
    onText(text, within) {
      // A deeper title belongs to an SVG icon.
      if (within[0] === 'title') title += text;
    },
    onClose(name) {
      if (name !== 'title') return;
      keep('<title>', title);
      title = '';
    },
    hasEnough: () => Object.values(SOURCES).every(([best]) => tags.has(best)),
  });
  return tags;
}

/** Publishing tools often escape text that was escaped already. */
const unescaped = (text: string) => decodeHTMLStrict(text.replace(/&(?:amp;){1,5}/g, '&'));

function resolve(reference: string | undefined, base: URL): URL | null {
  return reference && URL.canParse(reference, base.href) ? new URL(reference, base) : null;
}

/** The other web page that a refresh soon leads to. */
function refreshTarget(content: string | undefined, base: URL, url: URL): URL | null {
  const [, seconds, ...references] = REFRESH.exec(content?.trim() ?? '') ?? [];
  const target = resolve(references.find(Boolean), base);
  if (!target || !/^https?:$/.test(target.protocol)) return null;
  const isReload = target.href.split('#')[0] === url.href.split('#')[0];
  return Number(seconds) <= LONGEST_REFRESH_SECONDS && !isReload ? target : null;
}

export type ParsedPage = Awaited<ReturnType<typeof parsePage>>;

export async function parsePage({ url, contentType, refresh, body }: Omit<Resource, 'kind'>) {
  const html = decodeBuffer(body, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_WITHIN_BYTES,
  });
  const tags = await collectTags(withThinnedBody(html));
  const allOf = (...names: string[]) =>
    names.flatMap((name) => tags.get(name) ?? []).map(unescaped);
  const firstOf = (...names: string[]) => allOf(...names)[0];
  const base = resolve(firstOf('<base>'), url) ?? url;
  const images = allOf(...SOURCES.image).flatMap((image) => resolve(image, base)?.href ?? []);
  return {
    url,
    html,
    title: toTitle(firstOf(...SOURCES.title)),
    description: toDescription(firstOf(...SOURCES.description)),
    imageUrls: [...new Set(images)].slice(0, MAX_IMAGES),
    hasSharingTags: tags.has('og:title') || tags.has('twitter:title'),
    /** An article, a film or a product, by its own word. */
    isWork: /^\s*(?:article|book|music|product|video)/i.test(firstOf('og:type') ?? ''),
    refreshUrl: refreshTarget(refresh ?? firstOf('<refresh>'), base, url),
    /** Where it sends only those who run no scripts. */
    noscriptUrl: refreshTarget(firstOf('<noscript>'), base, url),
  };
}
