/** Picked files that have no copy in storage yet, by their addresses. */
export const uncopied = new Map<string, Blob>();

const CACHE = 'uncopied';
const TIME_HEADER = 'set-aside-at';

const pathOf = (uri: string) => `/${CACHE}/${encodeURIComponent(uri)}`;

/**
 * Lets the next page finish copying. It is often the picker or the camera that costs a page its
 * IndexedDB, and Cache Storage does not depend on that.
 */
export async function setAsideUncopied() {
  for (const [uri, file] of uncopied) {
    const headers = { [TIME_HEADER]: String(Date.now()) };
    await (await caches.open(CACHE)).put(pathOf(uri), new Response(file, { headers }));
  }
}

export async function findSetAside(uri: string): Promise<Blob> {
  const found = await caches.match(pathOf(uri), { cacheName: CACHE });
  if (!found) throw new Error('The file is no longer in this browser');
  return found.blob();
}

export async function clearSetAside(before: number) {
  if (!isSecureContext || !(await caches.has(CACHE))) return;
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) {
    const time = Number((await cache.match(request))?.headers.get(TIME_HEADER));
    if (time < before) await cache.delete(request);
  }
}
