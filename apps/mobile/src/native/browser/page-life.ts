import type { Unsubscribe } from '../ports';

const leaving = new AbortController();
const reasonsToStay = new Set<symbol>();
let reloading = false;

/**
 * Aborts when the page is left. Safari keeps a page in its back/forward cache even in
 * mid-transaction, which blocks the next page, so everything shared must be given up then.
 */
export const pageLeft = leaving.signal;

/** What a page that is going waits for, so that it neither goes on nor reports a failure. */
export const never = () => new Promise<never>(() => {});

export const isReloading = () => reloading;

export function reloadPage() {
  reloading = true;
  location.reload();
}

/** Says that the page holds something that a reload would lose. */
export function postponeReload(): Unsubscribe {
  const reason = Symbol();
  reasonsToStay.add(reason);
  return () => void reasonsToStay.delete(reason);
}

export const canReload = () => reasonsToStay.size === 0;

addEventListener('pagehide', () => leaving.abort());
// Its work was cut short, and it has missed what other pages did since, such as signing out.
addEventListener('pageshow', () => pageLeft.aborted && reloadPage());
