import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { Context } from '../../context';
import { previewLink } from './preview-link';

const LOOPBACK = '127.0.0.1';
/** Patterns and loops are compiled only once they have been used more than once. */
const ROUNDS = 3;

/** Previews a page that it serves to itself, so that the first card costs what later ones do. */
export async function warmUpCards(ctx: Context, userId: string, image: Uint8Array): Promise<void> {
  // The first context reads all the root certificates.
  createSecureContext();
  const html = `<title>Warm up</title><meta property="og:image" content="/image">${'<p class="a">b <a href="/c">d</a></p>'.repeat(8000)}`;
  const site = createServer(({ url }, response) => response.end(url === '/image' ? image : html));
  try {
    await once(site.listen(0, LOOPBACK), 'listening');
    const { port } = site.address() as AddressInfo;
    const allowingSite = { ...ctx, settings: { ...ctx.settings, linkPreviewAllow: [LOOPBACK] } };
    for (let round = 0; round < ROUNDS; round++)
      await previewLink(allowingSite, { userId }, `http://${LOOPBACK}:${port}/${round}`);
  } finally {
    site.close();
  }
}
