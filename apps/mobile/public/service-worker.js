// Keeps a whole copy of the web app, so that it reopens offline. Data is the app's own business.
const CACHE = "app";
const PAGE_TIMEOUT = 4000;

// The page names its scripts, and each script names the chunks and fonts that it may load. Their
// names hold a hash of their content, so a stored copy is never out of date.
const FILE = /\/(?:_expo\/static|assets)\/[^"'\s]+\.(?:js|css|woff2)/g;

async function storeApp() {
  const cache = await caches.open(CACHE);
  const page = await fetch("/", { cache: "no-cache" });
  if (!page.ok) return;
  const html = await page.clone().text();
  if (html === (await (await cache.match("/"))?.text())) return;

  const files = new Set(html.match(FILE));
  if (files.size === 0) return;
  for (const path of files) {
    if (!(await cache.match(path))) await cache.add(path);
    if (!path.endsWith(".js")) continue;
    const script = await (await cache.match(path)).text();
    for (const named of script.match(FILE) ?? []) files.add(named);
  }

  // The page goes in last: a download that breaks off leaves the older version whole.
  await cache.put("/", page);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== "/" && !files.has(pathname)) await cache.delete(request);
  }
}

async function openPage(request) {
  const stored = await caches.match("/");
  if (!stored) return fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT));
  const fresh = await Promise.race([fetch(request).catch(() => undefined), timeout]);
  return fresh && fresh.status < 500 ? fresh : stored;
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("install", () => void self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("message", (event) => event.waitUntil(storeApp()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith("/api/")) return;
  if (request.mode === "navigate") event.respondWith(openPage(request));
  else if (pathname.match(FILE)) event.respondWith(openFile(request));
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data.path));
});
