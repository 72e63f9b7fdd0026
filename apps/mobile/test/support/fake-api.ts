import { ApiError } from "@football/client/api-error";
import { configureClient } from "@football/client/call";
import type { Route, RouteOutput } from "@football/domain/api";

export interface ApiRequest {
  route: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** A reply for each route, or a function that gives one or throws an `ApiError`. */
export type ApiTable = {
  [R in Route]?:
    | RouteOutput<R>
    | ((request: ApiRequest) => RouteOutput<R> | Promise<RouteOutput<R>>);
};

const defaults: ApiTable = {
  "GET /health": () => ({
    status: "ok",
    mode: "live",
    time: new Date().toISOString(),
    mailsPrinted: false,
    mail: { problem: null, failingSince: null },
    provider: {
      available: true,
      quota: { state: "ample", limit: null, remaining: null },
      updatedAt: null,
      importProgress: null,
    },
    feeds: { sources: 0, failing: 0, updatedAt: null },
  }),
  "GET /alerts": { items: [], cursor: "0" },
  "PUT /devices/:deviceId": { ok: true },
};

function findRoute(routes: string[], line: string) {
  if (routes.includes(line)) return { route: line, params: {} };
  for (const route of routes) {
    const found = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(line);
    if (found) return { route, params: { ...found.groups } };
  }
  return { route: line, params: {} };
}

/** Answers the client's calls from the table, 404 for the rest. Returns the growing call list. */
export function answerApi(table: ApiTable): ApiRequest[] {
  const requests: ApiRequest[] = [];
  configureClient({
    adapter: async (config) => {
      const replies: Record<string, unknown> = { ...defaults, ...table };
      const request = {
        ...findRoute(Object.keys(replies), `${config.method?.toUpperCase()} ${config.url}`),
        query: config.params ?? {},
        body: config.data && JSON.parse(config.data),
        authorization: config.headers.Authorization,
      };
      requests.push(request);
      const response = { config, headers: {}, statusText: "" };
      try {
        const reply = replies[request.route];
        if (!reply) throw new ApiError("not_found", request.route, 404);
        const data: unknown = typeof reply === "function" ? await reply(request) : reply;
        const headers = typeof data === "string" ? { "content-type": "text/csv" } : {};
        return { ...response, headers, status: 200, data };
      } catch (error) {
        if (!(error instanceof ApiError) || error.status === 0) throw error;
        const { status, code, message } = error;
        return { ...response, status, data: { error: { code, message } } };
      }
    },
  });
  return requests;
}
