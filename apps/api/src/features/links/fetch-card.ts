import { randomUUID } from 'node:crypto';
import { sniffFormat } from '@pgc/shared';
import type { Rendition } from '../media/tasks';
import { runTask } from '../media/workers';
import { fetchResource, type Resource } from './fetch-resource';
import { landedOnGate } from './gate-pages';
import { parsePage } from './parse-page';
import type { GuardSettings } from './ssrf-guard';

export interface Card {
  title: string | null;
  description: string | null;
  /** `fetchId` tells one fetch of the image from the next. */
  image: { fetchId: string; rendition: Rendition } | null;
}

export const NO_CARD: Card = { title: null, description: null, image: null };

/** The decoder reads much more, SVG among it, which is not safe to render for a stranger. */
function isWebPicture(bytes: Buffer): boolean {
  const isGifOrAvif = /^(?:GIF8[79]a|.{4}ftypavif)/s.test(bytes.toString('latin1', 0, 12));
  return isGifOrAvif || ['jpeg', 'png', 'webp'].includes(sniffFormat(bytes, '') ?? '');
}

async function toImage(resource: Resource | null): Promise<Card['image']> {
  if (!resource || !isWebPicture(resource.body)) return null;
  const result = await runTask({ type: 'link-image', bytes: resource.body });
  return 'mime' in result ? { fetchId: randomUUID(), rendition: result } : null;
}

/** Whatever the site does, the worst outcome is `NO_CARD`. */
export async function fetchCard(url: URL, settings: GuardSettings): Promise<Card> {
  // The reason is not logged: it would name the link, which is part of a private message.
  const tryFetch = (address: URL) => fetchResource(address, settings).catch(() => null);

  const resource = await tryFetch(url);
  if (!resource) return NO_CARD;
  if (resource.kind === 'image' || isWebPicture(resource.body))
    return { ...NO_CARD, image: await toImage(resource) };

  const { title, description, imageUrl } = await parsePage(resource);
  if (landedOnGate(url, resource.url, title)) return NO_CARD;
  const image = imageUrl && (await toImage(await tryFetch(imageUrl)));
  return title || image ? { title, description, image } : NO_CARD;
}
