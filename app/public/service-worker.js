// Lets the web app open without a connection. It keeps the app's own files and never touches the API.
// The build puts BUILD = { version, needed, optional } before this line.
/* global BUILD */

const CACHE = `app-${BUILD.version}`;
/** The empty page, which can become any screen. */
const PAGE = '/index.html';
const PAGE_PATIENCE_MS = 4000;
const FILES = new Set([...BUILD.needed, ...BUILD.optional]);
const NAMED_BY_CONTENT = /^\/static\//;
const NOT_A_SCREEN = /^\/api\/|\.\w+$/;

const stored = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function install() {
  const requests = [PAGE, ...BUILD.needed].map((path) => new Request(path, { priority: 'low' }));
  await (await caches.open(CACHE)).addAll(requests);
  await self.skipWaiting();
}

async function activate() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server comes first, so that a new release shows on the very next visit. */
async function page(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS));
  const response = await Promise.race([fresh, tooSlow]).catch(() => undefined);
  return response?.status < 500 ? response : ((await stored(PAGE)) ?? fresh);
}

async function file(event, path) {
  const kept = await stored(path);
  if (kept && NAMED_BY_CONTENT.test(path)) return kept;
  const response = await fetch(event.request).catch(() => Response.error());
  if (!response.ok) return kept ?? response;
  const copy = response.clone();
  event.waitUntil(caches.open(CACHE).then((cache) => cache.put(path, copy)));
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== 'GET' || origin !== self.location.origin) return;
  if (FILES.has(pathname)) event.respondWith(file(event, pathname));
  else if (mode === 'navigate' && !NOT_A_SCREEN.test(pathname))
    event.respondWith(page(event.request));
});
