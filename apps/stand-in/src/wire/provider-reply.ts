import { ENDPOINTS } from "./provider-endpoints";
import type { ProviderData } from "./provider-format";
import { optionalInteger, type Query, Refusal } from "./query";

export const PROVIDER_KEY = "stand-in-key";

export const ACCOUNT_ERRORS = {
  token: "Error/Missing application key.",
  requests: "You have reached the request limit for the day.",
  rateLimit: "Too many requests. Your rate limit has been reached for this minute.",
  plan: "Free plans do not have access to this season.",
};

export interface Quota {
  plan: string;
  dayLimit: number;
  dayRemaining: number;
  minuteLimit: number;
  minuteRemaining: number;
}

/** So large that a server which paces itself by the headers never waits. */
export const AMPLE_QUOTA: Quota = {
  plan: "Custom",
  dayLimit: 100_000_000,
  dayRemaining: 100_000_000,
  minuteLimit: 6_000_000,
  minuteRemaining: 6_000_000,
};

export function envelope(url: URL, fields: object = {}): object {
  return {
    get: url.pathname.slice(1),
    parameters: url.search ? Object.fromEntries(url.searchParams) : [],
    errors: [],
    results: 0,
    paging: { current: 1, total: 1 },
    response: [],
    ...fields,
  };
}

function answer(data: ProviderData, url: URL): object {
  const name = url.pathname.slice(1);
  const query: Query = Object.fromEntries(url.searchParams);
  const endpoint = Object.hasOwn(ENDPOINTS, name) ? ENDPOINTS[name] : undefined;
  if (!endpoint) throw new Refusal("endpoint", `The ${name} endpoint does not exist.`);
  if (!url.search && name !== "leagues") {
    throw new Refusal("required", "At least one parameter is required.");
  }
  const unknown = Object.keys(query).find((key) => !endpoint.parameters.split(" ").includes(key));
  if (unknown) throw new Refusal(unknown, `The ${unknown} field does not exist.`);

  const items = endpoint.answer(data, query);
  const size = endpoint.pageSize ?? Math.max(items.length, 1);
  const current = optionalInteger(query, "page") ?? 1;
  const response = items.slice((current - 1) * size, current * size);
  const total = Math.max(Math.ceil(items.length / size), 1);
  return { results: response.length, paging: { current, total }, response };
}

function status({ plan, dayLimit, dayRemaining }: Quota): object {
  const response = {
    account: { firstname: "Olga", lastname: "Operator", email: "operator@example.com" },
    subscription: { plan, end: "2099-01-01T00:00:00+00:00", active: true },
    requests: { current: dayLimit - dayRemaining, limit_day: dayLimit },
  };
  return { results: 1, response };
}

export function providerReply(request: Request, data: ProviderData, quota: Quota): Response {
  const url = new URL(request.url);
  const headers = {
    "x-ratelimit-requests-limit": String(quota.dayLimit),
    "x-ratelimit-requests-remaining": String(quota.dayRemaining),
    "X-RateLimit-Limit": String(quota.minuteLimit),
    "X-RateLimit-Remaining": String(quota.minuteRemaining),
  };
  try {
    if (request.headers.get("x-apisports-key") !== PROVIDER_KEY) {
      throw new Refusal("token", ACCOUNT_ERRORS.token);
    }
    const fields = url.pathname === "/status" ? status(quota) : answer(data, url);
    return Response.json(envelope(url, fields), { headers });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return Response.json(envelope(url, { errors: { [error.key]: error.message } }), { headers });
  }
}
