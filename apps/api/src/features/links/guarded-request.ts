import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { addAbortSignal, type Readable } from 'node:stream';
import axios, { type AxiosResponse } from 'axios';
import type { CookieJar } from 'tough-cookie';
import { guardedAgent, isFetchable, type GuardSettings } from './ssrf-guard';

const MAX_HEADER_BYTES = 256 * 1024;
const MAX_COOKIES = 50;
const MAX_COOKIE_LENGTH = 4096;
const HEADERS = {
  // Many sites put their Open Graph tags in the page only for a client that says it is a bot.
  'user-agent': 'Mozilla/5.0 (compatible; PrivateGroupChatBot/1.0; link preview)',
  accept: 'text/html, application/xhtml+xml, image/jpeg, image/png, image/webp, */*;q=0.1',
};

/** What all the requests for one card have in common. */
export interface Visit {
  settings: GuardSettings;
  languages: string;
  cookies: CookieJar;
}

/** Axios has no setting for the size of headers. */
const transport = {
  request: (options: RequestOptions, onAnswer: (answer: IncomingMessage) => void) =>
    (options.protocol === 'https:' ? https : http).request(
      { ...options, maxHeaderSize: MAX_HEADER_BYTES },
      onAnswer,
    ),
};

/** The one way out to a site. It follows no redirect, and hangs up once `read` is done. */
export async function guardedRequest<Result>(
  url: URL,
  { settings, languages, cookies }: Visit,
  signal: AbortSignal,
  read: (answer: AxiosResponse<Readable>) => Promise<Result>,
): Promise<Result> {
  if (!isFetchable(url, settings)) throw new Error('This address is never fetched');
  const agent = guardedAgent(url, settings);
  const cookie = await cookies.getCookieString(url.href);
  let answer: AxiosResponse<Readable> | undefined;
  try {
    answer = await axios.get<Readable>(url.href, {
      adapter: 'http',
      transport,
      httpAgent: agent,
      httpsAgent: agent,
      // A proxy from the environment would connect for us, past the guard.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      validateStatus: null,
      headers: { ...HEADERS, 'accept-language': languages || false, cookie: cookie || false },
      signal,
    });
    addAbortSignal(signal, answer.data);
    for (const line of answer.headers['set-cookie']?.slice(0, MAX_COOKIES) ?? [])
      if (line.length <= MAX_COOKIE_LENGTH)
        cookies.setCookieSync(line, url.href, { ignoreError: true });
    return await read(answer);
  } finally {
    answer?.data.destroy();
    agent.destroy();
  }
}
