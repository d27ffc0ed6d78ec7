import { isUtf8 } from 'node:buffer';
import type { Readable } from 'node:stream';
import { MB, SECOND } from '@pgc/shared';
import type { AxiosResponse } from 'axios';
import { guardedRequest, type Visit } from './guarded-request';

const MAX_REDIRECTS = 5;
const TIME_LIMIT_MS = 5 * SECOND;
const MAX_BYTES = { page: 2 * MB, file: 10 * MB };

export interface Resource {
  kind: keyof typeof MAX_BYTES;
  /** Where the redirects ended. */
  url: URL;
  contentType: string;
  disposition?: string;
  refresh?: string;
  body: Buffer;
}

/** What one page or image may use up, over all its redirects. */
export const newAllowance = (timeLeftMs = TIME_LIMIT_MS) => ({
  requests: 1 + MAX_REDIRECTS,
  signal: AbortSignal.timeout(Math.min(timeLeftMs, TIME_LIMIT_MS)),
});

export const wasCutOff = ({ kind, body }: Resource) => body.length >= MAX_BYTES[kind];

function kindOf(contentType: string): Resource['kind'] | null {
  if (/^(?:text\/html|application\/xhtml\+xml|$)/i.test(contentType)) return 'page';
  // File stores often serve files without saying what they are.
  return /^image\/|[/-](?:pdf|octet-stream|download)/i.test(contentType) ? 'file' : null;
}

/** Node reads headers as Latin-1, and most sites write them in UTF-8. */
function headerText(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  const bytes = Buffer.from(value, 'latin1');
  return isUtf8(bytes) ? bytes.toString() : value;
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

/** The resource, or the address that the answer redirects to. */
async function readAnswer(url: URL, { status, headers, data }: AxiosResponse<Readable>) {
  const location = headerText(headers.location);
  if (status >= 300 && status < 400 && location) return new URL(location, url);
  const contentType = headerText(headers['content-type']) ?? '';
  const kind = kindOf(contentType);
  if (status !== 200 || !kind)
    throw new Error(`Nothing to preview in an answer with status ${status}`);
  return {
    kind,
    url,
    contentType,
    disposition: headerText(headers['content-disposition']),
    refresh: headerText(headers.refresh),
    body: await readUpTo(data, MAX_BYTES[kind]),
  };
}

/** As much of a page or file as the caps allow. Null when there is neither to be had. */
export async function fetchResource(
  url: URL,
  visit: Visit,
  allowance: ReturnType<typeof newAllowance>,
): Promise<Resource | null> {
  if (--allowance.requests < 0) return null;
  const read = (answer: AxiosResponse<Readable>) => readAnswer(url, answer);
  // The reason is not logged: it would name the link, which is part of a private message.
  const found = await guardedRequest(url, visit, allowance.signal, read).catch(() => null);
  return found instanceof URL ? fetchResource(found, visit, allowance) : found;
}
