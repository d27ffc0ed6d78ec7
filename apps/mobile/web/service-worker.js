/* global self, caches, SHELL */
// The build puts `SHELL` in front of this file: the app's own files and a version made from them.
// Nothing that belongs to an account is ever cached here.

const NETWORK_PATIENCE_MS = 3000;

async function storeShell() {
  const cache = await caches.open(SHELL.version);
  await cache.addAll([
    new Request('/', { cache: 'reload', headers: { accept: 'text/html' } }),
    ...SHELL.assets,
  ]);
  await self.skipWaiting();
}

async function dropOlderShells() {
  const older = (await caches.keys()).filter((version) => version !== SHELL.version);
  await Promise.all(older.map((version) => caches.delete(version)));
  await self.clients.claim();
}

const stored = (path) => caches.match(path, { cacheName: SHELL.version, ignoreVary: true });

/** The network comes first, so that a reload always gets the newest release. */
async function page(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, NETWORK_PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  if (answer && answer.status < 500) return answer;
  return (await stored('/')) ?? fresh;
}

async function openTarget(target) {
  const [tab] = await self.clients
    .matchAll({ type: 'window' })
    .then((tabs) => tabs.filter(({ url }) => !url.startsWith('blob:')));
  if (!tab) return self.clients.openWindow(`/?tapped=${encodeURIComponent(target)}`);
  tab.postMessage({ tapped: target });
  return tab.focus();
}

self.addEventListener('install', (event) => event.waitUntil(storeShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') {
    event.respondWith(page(request));
  } else if (SHELL.assets.includes(pathname)) {
    event.respondWith(stored(pathname).then((asset) => asset ?? fetch(request)));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
