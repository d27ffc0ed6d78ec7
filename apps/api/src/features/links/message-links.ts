import { findLinks } from '@pgc/shared';

/** A message's distinct links in order, as `message_links` holds them. */
export const linksOf = (body: string) => [...new Set(findLinks(body).map((link) => link.url))];
