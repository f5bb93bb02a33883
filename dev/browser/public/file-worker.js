// Serves the preview's stored files at their URLs, so that <img>, <audio> and <video> load them.

async function serveStoredFile(request) {
  const response = await caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });
  const range = /^bytes=(\d+)-/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;
  // A media element can seek only where range requests are answered.
  const blob = await response.blob();
  return new Response(blob.slice(Number(range[1])), {
    status: 206,
    headers: { 'Content-Range': `bytes ${range[1]}-${blob.size - 1}/${blob.size}` },
  });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/files/')) {
    event.respondWith(serveStoredFile(event.request));
  }
});
