import { Hono } from "hono";
import { routePath } from "hono/route";
import type { Context, Feature } from "../context";
import { ApiError, errorResponse, explainFailure, notFound } from "./api-error";
import { buildOpenApiDocument } from "./openapi";
import { Reply } from "./reply";
import { type App, createRouter, type FindSession } from "./router";
import { createWebApp } from "./web-app";

/** The demo's pictures and pages, which this server shows in place of a host that does not exist. */
export interface DemoAssets {
  origin: string;
  serve: (path: string) => Response | undefined;
}

export interface AppOptions {
  webDirectory?: string;
  demoAssets?: DemoAssets;
}

export function createApp(
  context: Context,
  features: Feature[],
  options: AppOptions & { findSession: FindSession },
): App {
  const { webDirectory, demoAssets, findSession } = options;
  const app: App = new Hono();
  const webApp = webDirectory ? createWebApp(webDirectory) : undefined;
  const router = createRouter(app, context, {
    findSession,
    // Stored addresses stay the same, so the demo's pictures survive a change of port or host.
    finishJson: (json) =>
      demoAssets ? json.toString().replaceAll(demoAssets.origin, context.publicUrl) : json,
  });
  for (const feature of features) feature.routes?.(router);

  let openApi: Reply | undefined;
  app.get("/api/openapi.json", ({ env }) => {
    openApi ??= new Reply(JSON.stringify(buildOpenApiDocument()), "public, no-cache");
    return openApi.respondTo(env.incoming);
  });

  // The last resort rather than a wildcard route, so that API requests pass through no middleware.
  app.notFound(({ req, env }) => {
    const response = /^\/api(\/|$)/.test(req.path)
      ? undefined
      : (demoAssets?.serve(req.path) ?? webApp?.fetch(req.raw, env));
    return response ?? errorResponse(notFound("route"));
  });

  app.onError((err, exchange) => {
    const failure = err instanceof ApiError ? err : explainFailure(err);
    // The route's pattern only: a guest's follows travel in the query string.
    if (failure.status >= 500)
      context.log.error({ err, route: routePath(exchange) }, "request failed");
    return errorResponse(failure);
  });
  return app;
}
