// Runs in the service worker, beside Workbox. An update installs only once it has the texts that it
// needs, so it can be opened for the first time with the network off.
import { contentKey, openContentCache, RECEIPT_STATUS } from './content-cache';

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

// TypeScript's own worker types cannot share a project with the DOM's.
declare const self: {
  registration: ServiceWorkerRegistration;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

/** Written in by the build. */
declare const CONTENT: { url: string; version: string; integrity: string };

const key = contentKey(CONTENT.version);
const pathOf = (request: Request) => new URL(request.url).pathname;

async function fetchAhead() {
  const cache = await openContentCache();
  // On a first visit the page is downloading the file itself.
  if (!self.registration.active || (await cache.match(key))) return;
  await cache.put(
    key,
    await fetch(CONTENT.url, { integrity: CONTENT.integrity, cache: 'no-store' }),
  );
}

async function dropOtherVersions() {
  const cache = await openContentCache();
  for (const entry of await cache.keys()) {
    if (pathOf(entry) !== key) await cache.delete(entry);
  }
}

async function deliver(request: Request) {
  const held = await (await openContentCache()).match(key);
  return held && held.status !== RECEIPT_STATUS ? held : fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(fetchAhead()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherVersions()));
self.addEventListener('fetch', (event) => {
  if (pathOf(event.request) === CONTENT.url) event.respondWith(deliver(event.request));
});
