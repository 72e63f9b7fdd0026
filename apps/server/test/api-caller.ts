import { type Route, type RouteInput, type RouteOutput, routes } from "@football/domain/api";

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
  }
}

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function send(baseUrl: string, route: Route, input: AnyInput = {}, token?: string) {
  const [method, pattern = ""] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(input.params?.[name] ?? ""),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return fetch(`${baseUrl}/api${path}?${new URLSearchParams(query).toString()}`, {
    method,
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: input.body === undefined ? undefined : JSON.stringify(input.body),
  });
}

export function bodyOf(response: Response): Promise<unknown> {
  const isText = response.headers.get("content-type")?.startsWith("text/");
  return isText ? response.text() : response.json();
}

/** Calls the API over HTTP. A reply must fit its route's schema; a refusal throws a `Refusal`. */
export function createCaller(baseUrl: () => string, token?: string) {
  return async <R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteOutput<R>> => {
    const response = await send(baseUrl(), route, input as AnyInput, token);
    const body = await bodyOf(response);
    if (!response.ok) {
      const { error } = body as { error: { code: string; message: string } };
      throw new Refusal(response.status, error.code, error.message);
    }
    routes[route].response.parse(body);
    return body as RouteOutput<R>;
  };
}
