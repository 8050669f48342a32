// Part of the service worker (scripts/writeWorker.mjs). Workbox deletes a release's files as the
// next takes over, when a page that is starting may have yet to ask for its script and styles.
async function keepLastRelease() {
  const outgoing = await self.caches.open(`workbox-precache-v2-${self.registration.scope}`);
  const kept = await self.caches.open('score-predictor-last-release');
  for (const request of await kept.keys()) await kept.delete(request);
  for (const response of await outgoing.matchAll())
    if (response.url.includes('/_expo/')) await kept.put(response.url, response);
}

self.addEventListener('install', (event) => event.waitUntil(keepLastRelease()));
