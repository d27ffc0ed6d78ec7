import { limits, MB, MINUTE, SECOND } from '@pgc/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { boundedQueue } from '../media/bounded-queue';
import { findUploaded, storeFile } from '../media/store-file';
import { fetchCard, NO_CARD, type Card, type CardRequest } from './fetch-card';

const FETCHES_AT_ONCE = 16;
const CARD_KEPT_MS = 30 * MINUTE;
const FAILURE_KEPT_MS = 30 * SECOND;
const TEXT_BYTES = 8192;

export const isBlank = (card: Card) => !card.title && !card.image;

function createCache(ctx: Context) {
  const inTurn = boundedQueue(FETCHES_AT_ONCE);
  return new LRUCache<string, Card, CardRequest>({
    maxSize: 16 * MB,
    sizeCalculation: (card) => TEXT_BYTES + (card.image?.rendition.content?.length ?? 0),
    ttl: CARD_KEPT_MS,
    ttlResolution: 0,
    perf: { now: () => ctx.clock.now().getTime() },
    // Being evicted while under way must not fail those who wait for the fetch.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { options, context }) {
      const card = await inTurn(() => fetchCard(ctx, context));
      if (isBlank(card)) options.ttl = FAILURE_KEPT_MS;
      return card;
    },
  });
}

const caches = new WeakMap<Context, ReturnType<typeof createCache>>();

/** The card of a link, from the cache or from a fetch that simultaneous callers share. */
export async function cardFor(
  ctx: Context,
  link: string,
  wanted: Omit<CardRequest, 'url'>,
): Promise<Card> {
  if (link.length > limits.url || !URL.canParse(link)) return NO_CARD;
  const url = new URL(link);
  url.hash = '';
  const cache = caches.get(ctx) ?? createCache(ctx);
  caches.set(ctx, cache);
  const key = [url.href, wanted.languages, wanted.withImage].join(' ');
  return cache.forceFetch(key, { context: { ...wanted, url } });
}

/**
 * Each asker and each message (`askerId` null) gets a file of its own, so that the image is
 * authorised and erased like any other.
 */
export async function storeCardImage(ctx: Context, { image }: Card, askerId: string | null) {
  if (!image) return null;
  const owner = { uploaderId: askerId, uploadId: askerId && image.fetchId };
  return (
    (await findUploaded(ctx.db, owner)) ??
    storeFile(ctx, { ...owner, ...image.rendition, kind: 'photo', name: 'preview' })
  );
}
