import type { Attachment } from '@pgc/shared';
import type { CacheEntry, CacheIndex } from './cache-index';
import { isSame, urlsOf, withReferrer, type Referrer } from './referrers';

/** Eviction goes this far below the bound, so that it does not run for every new file. */
const FILL_AFTER_EVICTION = 0.8;
/** A file counts as at least this share of the bound, which also bounds the number of entries. */
const SMALLEST_SHARE = 1 / 5000;

type Urls = (string | null | undefined)[];

/** Decides how long a file stays: while something refers to it, and while there is room. */
export function createRetention(
  index: CacheIndex,
  maxBytes: number,
  isBusy: (url: string) => boolean,
) {
  let lastInLine: Promise<unknown> = Promise.resolve();
  let eviction: Promise<void> | undefined;

  /** A release must see whatever was recorded or retained before it. */
  function inOrder<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const result = lastInLine.then(index.settled).then(work);
    lastInLine = result.catch(() => undefined);
    return result;
  }

  /** Takes referrers off the files at `urls`, or off all. */
  async function dropReferrers(isGone: (referrer: Referrer) => boolean, urls?: string[]) {
    const entries = urls ? urls.flatMap((url) => index.get(url) ?? []) : index.all();
    for (const { url } of entries.filter(({ referrers }) => referrers.some(isGone))) {
      await index.amend(url, ({ referrers }) => ({
        referrers: referrers.filter((one) => !isGone(one)),
      }));
    }
  }

  /** An unfinished download counts as what it will be. */
  const weightOf = ({ url, size, attachment }: CacheEntry) =>
    Math.max(size ?? (attachment?.url === url ? attachment.size : 0), maxBytes * SMALLEST_SHARE);

  async function evictNow() {
    const now = Date.now();
    await dropReferrers(({ expiresAt = Infinity }) => expiresAt <= now);
    const evictable = index.all().filter(({ kept }) => !kept);
    let weight = evictable.reduce((sum, entry) => sum + weightOf(entry), 0);
    if (weight <= maxBytes) return;
    for (const entry of evictable.sort((a, b) => a.usedAt - b.usedAt)) {
      if (weight <= maxBytes * FILL_AFTER_EVICTION) return;
      if (isBusy(entry.url)) continue;
      weight -= weightOf(entry);
      await removeUnlessKept(entry);
    }
  }

  const removeUnlessKept = ({ url }: CacheEntry) =>
    index.update(url, (entry) => (entry?.kept ? entry : undefined));

  async function retain(referrer: Referrer, urls: Urls) {
    const isIt = (other: Referrer) => isSame(other, referrer);
    await dropReferrers(
      isIt,
      index.urlsReferredBy(referrer.id).filter((url) => !urls.includes(url)),
    );
    for (const url of urls) {
      if (!url || index.get(url)?.referrers.some(isIt) !== false) continue;
      await index.amend(url, ({ referrers }) => ({ referrers: withReferrer(referrers, referrer) }));
    }
  }

  function listReferrers(): Referrer[] {
    const all = index.all().flatMap((entry) => entry.referrers);
    const sent = all.filter(({ kind }) => kind !== 'draft');
    return [...new Map(sent.map((referrer) => [referrer.id, referrer])).values()];
  }

  return {
    /** Removes expired files, and the least recently used ones when over the bound. */
    evict: () =>
      (eviction ??= inOrder(evictNow)
        .catch(console.warn)
        .finally(() => (eviction = undefined))),

    /** Removes every file, or every one in a holder, that is neither kept nor on its way. */
    async evictAll(holderId?: string): Promise<void> {
      const isMeant = ({ url, referrers }: CacheEntry) =>
        !isBusy(url) && (!holderId || referrers.some(({ holders }) => holders.includes(holderId)));
      await inOrder(() => Promise.all(index.all().filter(isMeant).map(removeUnlessKept)));
    },

    /** Says that `referrer` now shows the files at `urls`, and no others. */
    retain: (referrer: Referrer, urls: Urls) => inOrder(() => retain(referrer, urls)),

    /** Says that these referrers, or holders of referrers, are gone. */
    release(ids: readonly string[]): Promise<void> {
      const gone = new Set(ids);
      const isGone = ({ id, holders }: Referrer) =>
        gone.has(id) || holders.some((one) => gone.has(one));
      return inOrder(() => dropReferrers(isGone));
    },

    /** Says that these adopted uploads will not be sent after all. */
    releaseUploads: (uploads: readonly Attachment[]) =>
      inOrder(() => dropReferrers(({ kind }) => kind === 'draft', urlsOf(uploads))),

    /** All the content on the server that keeps a file here. */
    referrers: () => inOrder(listReferrers),
  };
}
