// Keeps the web app's own files, so that a rental code or a run opens with no network. It never holds API answers.
declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-web.ts. */
declare const BUILD: { id: string; files: string[] };

const { scope } = self.registration;
const files = new Set(BUILD.files.map(file => new URL(file, scope).href));

/** A weak signal is as good as none to someone at a counter. */
const PAGE_WAIT_MS = 3000;

self.addEventListener('install', event => {
  event.waitUntil(
    caches
      .open(BUILD.id)
      .then(cache => cache.addAll([...files]))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(dropOlderBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (files.has(request.url))
    event.respondWith(
      caches
        .match(request.url, { ignoreVary: true })
        .then(kept => kept ?? fetch(request)),
    );
});

async function dropOlderBuilds() {
  for (const name of await caches.keys())
    if (name !== BUILD.id) await caches.delete(name);
}

/** The network comes first, so that a new release shows on the next visit. */
async function openPage(request: Request): Promise<Response> {
  const kept = await caches.match(new URL('index.html', scope), {
    ignoreVary: true,
  });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then(
    response => (response.status < 500 ? response : kept),
    () => kept,
  );
  return Promise.race([
    fresh,
    new Promise<Response>(resolve => setTimeout(resolve, PAGE_WAIT_MS, kept)),
  ]);
}

export {};
