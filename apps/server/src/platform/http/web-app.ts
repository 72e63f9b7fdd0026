import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

// Files in these folders have a hash of their content in their name.
const hashedFile = /^\/(_expo\/static|assets)\//;

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // Tamagui and React Native for Web write their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // Badges and article pictures stay on their owners' hosts.
    imgSrc: ["'self'", "https:", "http:", "data:", "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: "DENY",
  strictTransportSecurity: "max-age=15552000",
});

/** Serves the exported web app, with its one page for every path that is not a file. */
export function createWebApp(directory: string): Hono {
  const page = serveStatic({ root: directory, path: "index.html", precompressed: true });
  return new Hono()
    .use(securityHeaders, async (exchange, next) => {
      await next();
      const lasting = exchange.res.ok && hashedFile.test(exchange.req.path);
      exchange.header(
        "cache-control",
        lasting ? "public, max-age=31536000, immutable" : "no-cache",
      );
    })
    .use(serveStatic({ root: directory, precompressed: true }))
    .use((exchange, next) => (hashedFile.test(exchange.req.path) ? next() : page(exchange, next)));
}
