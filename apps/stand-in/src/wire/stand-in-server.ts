import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { Hono, type MiddlewareHandler } from "hono";
import { etag } from "hono/etag";
import type { ProviderData } from "./provider-format";
import { AMPLE_QUOTA, PROVIDER_KEY, providerReply, type Quota } from "./provider-reply";

export interface NewsSource {
  name: string;
  url: string;
  language: string;
}

/** What every mode gives: the settings that point a server at it. */
export interface StandIn {
  providerUrl: string;
  providerKey: string;
  readonly sources: NewsSource[];
  close(this: void): Promise<void>;
}

export interface Feed {
  slug: string;
  name: string;
  language: string;
  read(): { body: string | Uint8Array<ArrayBuffer>; contentType: string };
}

export const UTF8_FEED = "application/xml; charset=utf-8";

export const feedPath = (slug: string): string => `/feeds/${encodeURIComponent(slug)}`;

interface StandInContent {
  data: ProviderData;
  /** Read at each request, so feeds can be added while it runs. */
  feeds: Feed[];
  quota?: Quota;
  intercept?: MiddlewareHandler;
}

/** Serves a provider and its publishers on a free loopback port. */
export async function listen(content: StandInContent): Promise<StandIn> {
  const { data, feeds, quota = AMPLE_QUOTA, intercept } = content;
  const app = new Hono();
  if (intercept) app.use(intercept);
  app.get("/feeds/:slug", etag(), (context) => {
    const feed = feeds.find(({ slug }) => slug === context.req.param("slug"))?.read();
    if (!feed) return context.notFound();
    return context.body(feed.body, 200, { "content-type": feed.contentType });
  });
  app.get("*", (context) => providerReply(context.req.raw, data, quota));

  // The stand-in shares a process with the server, whose globals are not ours to replace.
  const respond = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void respond(request, response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    providerUrl: origin,
    providerKey: PROVIDER_KEY,
    get sources() {
      return feeds.map(({ name, slug, language }) => ({
        name,
        url: origin + feedPath(slug),
        language,
      }));
    },
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
