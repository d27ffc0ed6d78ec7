import { releaseUri, toPickedFiles } from './browser/blob-uris';
import type * as Phone from './incoming-shares';
import type { IncomingShare } from './shared-content';

/** The service worker puts the form of each share in this cache. */
const SHARES = 'shares';

// Read at once, because the navigator rewrites the address.
let missedOne = new URLSearchParams(location.search).get('share') === 'missed';

/** Apps spread a link and its title over these fields as they please, and often repeat them. */
function textOf(form: FormData): string {
  const parts = new Set(
    ['title', 'text', 'url']
      .map((name) => form.get(name))
      .filter((part) => typeof part === 'string'),
  );
  const isRepeated = (part: string) => [...parts].some((one) => one !== part && one.includes(part));
  return [...parts]
    .filter((part) => !isRepeated(part))
    .join('\n')
    .replace(/\r\n/g, '\n');
}

async function readShare(cache: Cache, key: Request): Promise<IncomingShare> {
  // React Native's types give `formData` a narrower result than a browser's.
  const form = ((await (await cache.match(key))?.formData()) ?? new FormData()) as FormData;
  const files = toPickedFiles(
    form.getAll('files').filter((part): part is File => part instanceof File && part.name !== ''),
  );
  // With files, the title is only a file's name.
  if (files.length > 0) form.delete('title');
  return {
    text: textOf(form),
    files,
    async remove() {
      await cache.delete(key);
      for (const { uri } of files) releaseUri(uri);
    },
  };
}

export const readShares: typeof Phone.readShares = async () => {
  if (missedOne) {
    missedOne = false;
    throw new Error("What you shared didn't reach the app, and nothing was sent. Share it again.");
  }
  // Only a service worker can have stored one.
  if (!navigator.serviceWorker?.controller || !(await caches.has(SHARES))) return [];
  const cache = await caches.open(SHARES);
  return Promise.all((await cache.keys()).map((key) => readShare(cache, key)));
};

/** In a browser, each share loads the page afresh. */
export const onPossibleShare: typeof Phone.onPossibleShare = () => () => {};
