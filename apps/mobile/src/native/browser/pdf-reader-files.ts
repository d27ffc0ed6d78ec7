/** Set by the build, which copies pdf.js there as it is, outside the app's own scripts. */
declare const PDF_READER_PATH: string;

export const readerPath = (name = '') => PDF_READER_PATH + name;

/** Fills the cache from which the service worker serves pdf.js, the most needed files first. */
export async function storePdfReader(signal: AbortSignal): Promise<void> {
  const cache = await caches.open('reader');
  const held = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  async function store(name: string) {
    const path = readerPath(name);
    if (!held.includes(path)) await cache.add(new Request(path, { signal, priority: 'low' }));
  }

  await store('files.json');
  const list = await cache.match(readerPath('files.json'), { ignoreVary: true });
  for (const name of (await list?.json()) as string[]) await store(name);
  for (const path of held)
    if (!path.startsWith(readerPath())) await cache.delete(path, { ignoreVary: true });
}
