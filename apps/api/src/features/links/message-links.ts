import { findLinks } from '@pgc/shared';

/** A message's distinct links, for `message_links`. Only the first awaits a preview. */
export function linkRows(body: string, wantsPreview: boolean) {
  const urls = new Set(findLinks(body).map((link) => link.url));
  return Array.from(urls, (url, position) => ({
    position,
    url,
    pending: wantsPreview && position === 0,
  }));
}
