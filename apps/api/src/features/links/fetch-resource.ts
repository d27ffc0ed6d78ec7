import { addAbortSignal, type Readable } from 'node:stream';
import { MB, SECOND } from '@pgc/shared';
import axios from 'axios';
import { guardedAgent, isFetchable, type GuardSettings } from './ssrf-guard';

const MAX_REDIRECTS = 5;
const TIME_LIMIT_MS = 5 * SECOND;
const MAX_BYTES = { page: 2 * MB, image: 10 * MB };
const HEADERS = {
  // Many sites put their Open Graph tags in the page only for a client that says it is a bot.
  'user-agent': 'Mozilla/5.0 (compatible; PrivateGroupChatBot/1.0; link preview)',
  accept: 'text/html, application/xhtml+xml, image/jpeg, image/png, image/webp, */*;q=0.1',
};

export interface Resource {
  kind: keyof typeof MAX_BYTES;
  /** Where the redirects ended. */
  url: URL;
  contentType: string;
  body: Buffer;
}

function kindOf(contentType: string): Resource['kind'] | null {
  if (/^(?:text\/html|application\/xhtml\+xml|$)/i.test(contentType)) return 'page';
  // File stores often serve pictures without saying what they are.
  return /^image\/|\/octet-stream/i.test(contentType) ? 'image' : null;
}

async function readUpTo(stream: Readable, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      size += chunk.length;
      if (size >= maxBytes) break;
    }
  } catch {
    // A page that stalls or breaks off has usually said what it is by then.
  }
  return Buffer.concat(chunks, Math.min(size, maxBytes));
}

/** As much of a page or picture as the caps allow. Rejects when there is neither to be had. */
export async function fetchResource(start: URL, settings: GuardSettings): Promise<Resource> {
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  let url = start;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (!isFetchable(url, settings)) throw new Error('This address is never fetched');
    const agent = guardedAgent(url, settings);
    try {
      const { status, headers, data } = await axios.get<Readable>(url.href, {
        adapter: 'http',
        httpAgent: agent,
        httpsAgent: agent,
        // A proxy from the environment would connect for us, past the guard.
        proxy: false,
        maxRedirects: 0,
        responseType: 'stream',
        validateStatus: null,
        headers: HEADERS,
        signal,
      });
      const contentType = String(headers['content-type'] ?? '');
      const kind = kindOf(contentType);
      if (status === 200 && kind) {
        const body = await readUpTo(addAbortSignal(signal, data), MAX_BYTES[kind]);
        return { kind, url, contentType, body };
      }
      data.destroy();
      const location: unknown = headers.location;
      if (status < 300 || status > 399 || typeof location !== 'string')
        throw new Error(`Nothing to preview in an answer with status ${status}`);
      // Node reads headers as Latin-1, and sites write this one in UTF-8.
      url = new URL(Buffer.from(location, 'latin1').toString(), url);
    } finally {
      agent.destroy();
    }
  }
  throw new Error('Too many redirects');
}
