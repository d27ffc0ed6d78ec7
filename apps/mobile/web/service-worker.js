/* global self, caches, SHELL */
// The build puts `SHELL` in front of this file: the app's own files and a version made from them.
// Nothing that belongs to an account is ever cached here.

const NETWORK_PATIENCE_MS = 3000;
/** The app fills this cache with pdf.js once it holds a PDF. It outlasts a release. */
const READER = 'reader';
/** What other apps have shared waits in this cache until the app has put it in a draft. */
const SHARES = 'shares';
/** Picked files wait in this one while a page that lost its storage reloads. */
const UNCOPIED = 'uncopied';

async function storeShell() {
  const cache = await caches.open(SHELL.version);
  await cache.addAll([
    new Request('/', { cache: 'reload', headers: { accept: 'text/html' } }),
    ...SHELL.assets,
  ]);
  await self.skipWaiting();
}

async function dropOlderShells() {
  const older = (await caches.keys()).filter(
    (name) => ![SHELL.version, READER, SHARES, UNCOPIED].includes(name),
  );
  await Promise.all(older.map((version) => caches.delete(version)));
  await self.clients.claim();
}

const stored = (path, cacheName = SHELL.version) =>
  caches.match(path, { cacheName, ignoreVary: true });

/** The network comes first, so that a reload always gets the newest release. */
async function page(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, NETWORK_PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  if (answer && answer.status < 500) return answer;
  return (await stored('/')) ?? fresh;
}

async function keepShare(request) {
  try {
    const form = new Response(await request.formData());
    const cache = await caches.open(SHARES);
    await cache.put(`/${SHARES}/${crypto.randomUUID()}`, form);
    return Response.redirect('/', 303);
  } catch {
    return Response.redirect('/?share=missed', 303);
  }
}

const showsApp = ({ url }) => /^\/(app\/|$)/.test(new URL(url).pathname);

async function openTarget(target) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = windows.find(showsApp);
  if (!tab) return self.clients.openWindow(`/?tapped=${encodeURIComponent(target)}`);
  tab.postMessage({ tapped: target });
  return tab.focus();
}

/** The files that pages are making, such as a ZIP, by the address that each is served at. */
const downloads = new Map();

/** Asks the page for each chunk only when the browser has taken the one before. */
function relayDownload(path) {
  if (!downloads.has(path)) return new Response(null, { status: 204 });
  const { name, port } = downloads.get(path);
  function end() {
    downloads.delete(path);
    port.onmessage = null;
  }
  const body = new ReadableStream({
    start(controller) {
      port.onmessage = ({ data }) => {
        if (typeof data !== 'string') return controller.enqueue(data);
        end();
        if (data === 'end') controller.close();
        else controller.error(new TypeError('The download was stopped'));
      };
    },
    pull: () =>
      new Promise((resolve) => {
        port.addEventListener('message', resolve, { once: true });
        port.postMessage('more');
      }),
    cancel() {
      end();
      port.postMessage('cancel');
    },
  });
  const encodedName = encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  const headers = {
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename*=UTF-8''${encodedName}`,
    'x-content-type-options': 'nosniff',
  };
  return new Response(body, { headers });
}

self.addEventListener('message', ({ data, ports: [answer, port] }) => {
  if (!data?.download) return;
  if (port) downloads.set(data.download, { name: data.name, port });
  answer.postMessage(downloads.has(data.download));
});

self.addEventListener('message', (event) => {
  if (event.data === 'claim') event.waitUntil(self.clients.claim());
});

self.addEventListener('install', (event) => event.waitUntil(storeShell()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method === 'POST' && pathname === '/app/share') event.respondWith(keepShare(request));
  if (request.method !== 'GET') return;
  if (pathname.startsWith('/saving/')) {
    event.respondWith(relayDownload(pathname));
  } else if (request.mode === 'navigate') {
    event.respondWith(page(request));
  } else if (SHELL.assets.includes(pathname)) {
    event.respondWith(stored(pathname).then((asset) => asset ?? fetch(request)));
  } else if (pathname.startsWith(`/${READER}/`)) {
    event.respondWith(stored(pathname, READER).then((asset) => asset ?? fetch(request)));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
