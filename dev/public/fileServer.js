// Serves the stand-in file store at /files/, so a stored file has a stable URI, as on a phone.

function resolveRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function serveFile(uri) {
  const database = await resolveRequest(indexedDB.open('plumlet-files'));
  const blob = await resolveRequest(database.transaction('files').objectStore('files').get(uri));
  database.close();
  return new Response(blob, { status: blob ? 200 : 404 });
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  // Other requests do not wait for this worker to start.
  event.addRoutes?.({ condition: { not: { urlPattern: '/files/*' } }, source: 'network' });
});
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith('/files/')) event.respondWith(serveFile(decodeURIComponent(pathname)));
});
