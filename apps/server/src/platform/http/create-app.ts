import { Hono, type MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Context, Feature } from "../context";
import { ApiError, errorResponse, explainFailure, notFound } from "./api-error";
import { buildOpenApiDocument } from "./openapi";
import { OWN_ORIGIN, replacingOrigin } from "./own-origin";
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

function timeRequests({ metrics }: Context): MiddlewareHandler {
  return async (exchange, next) => {
    const stop = metrics.requestSeconds.startTimer();
    await next();
    // The pattern only: an address may hold a guest's follows, and there is no end to addresses.
    stop({
      method: exchange.req.method,
      route: routePath(exchange, -1),
      status: exchange.res.status,
    });
  };
}

export function createApp(
  context: Context,
  features: Feature[],
  options: AppOptions & { findSession: FindSession },
): App {
  const { webDirectory, demoAssets, findSession } = options;
  const app: App = new Hono();
  if (context.settings.metrics) app.use("/api/*", timeRequests(context));
  const webApp = webDirectory ? createWebApp(webDirectory) : undefined;
  const router = createRouter(app, context, {
    findSession,
    finishJson: replacingOrigin(demoAssets?.origin ?? OWN_ORIGIN, context.publicUrl),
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
