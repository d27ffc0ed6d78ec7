import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import { CookieJar } from 'tough-cookie';
import { fetchResource, newAllowance } from './fetch-resource';
import { isGate } from './gate-pages';
import { linksOf } from './message-links';
import { parsePage } from './parse-page';
import type { GuardSettings } from './ssrf-guard';

const LOOPBACK = '127.0.0.1';
/** Patterns and loops are compiled only once they have been used more than once. */
const ROUNDS = 3;

/** Previews a page that it serves to itself, so that the first card costs what later ones do. */
export async function warmUpCards(settings: GuardSettings): Promise<void> {
  // The first context reads all the root certificates.
  createSecureContext();
  const html = `<title>Warm up</title><meta name="a" content="b">${'<p class="a">b <a href="/c">d</a></p>'.repeat(8000)}`;
  const site = createServer((_request, response) => response.end(html));
  try {
    await once(site.listen(0, LOOPBACK), 'listening');
    const { port } = site.address() as AddressInfo;
    const visit = {
      settings: { ...settings, linkPreviewAllow: [LOOPBACK] },
      languages: '',
      cookies: new CookieJar(),
    };
    const links = Array.from({ length: ROUNDS }, (_, n) => `http://${LOOPBACK}:${port}/${n}`);
    for (const link of linksOf(links.join(' '))) {
      const page = await fetchResource(new URL(link), visit, newAllowance());
      if (page) await isGate(page.url, await parsePage(page));
    }
  } finally {
    site.close();
  }
}
