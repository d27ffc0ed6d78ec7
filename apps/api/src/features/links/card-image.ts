import { randomUUID } from 'node:crypto';
import { SECOND, sniffFormat } from '@pgc/shared';
import type { Rendition } from '../media/tasks';
import { runTask } from '../media/workers';
import { fetchResource, newAllowance } from './fetch-resource';
import type { Visit } from './guarded-request';

/** Enough for a second image after one that hangs. */
const ALL_IMAGES_MS = 8 * SECOND;

export interface CardImage {
  /** Tells one fetch of the image from the next. */
  fetchId: string;
  rendition: Rendition;
}

/** The decoder reads much more, SVG among it, which is not safe to render for a stranger. */
export function isWebPicture(bytes: Buffer): boolean {
  const isGifOrAvif = /^(?:GIF8[79]a|.{4}ftypavif)/s.test(bytes.toString('latin1', 0, 12));
  return isGifOrAvif || ['jpeg', 'png', 'webp'].includes(sniffFormat(bytes, '') ?? '');
}

export async function toCardImage(bytes: Buffer): Promise<CardImage | null> {
  if (!isWebPicture(bytes)) return null;
  const result = await runTask({ type: 'link-image', bytes });
  return 'mime' in result ? { fetchId: randomUUID(), rendition: result } : null;
}

/** The first of a page's images that is there and can be shown. */
export async function fetchFirstImage(urls: string[], visit: Visit): Promise<CardImage | null> {
  const deadline = performance.now() + ALL_IMAGES_MS;
  for (const url of urls) {
    const timeLeftMs = Math.floor(deadline - performance.now());
    if (timeLeftMs <= 0) break;
    const resource = await fetchResource(new URL(url), visit, newAllowance(timeLeftMs));
    const image = resource && (await toCardImage(resource.body));
    if (image) return image;
  }
  return null;
}
