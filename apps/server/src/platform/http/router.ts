import {
  type ParsedInput,
  type Route,
  type RouteOutput,
  type Routes,
  routes,
} from "@football/domain/api";
import type { RouteDefinition } from "@football/domain/api/common";
import type { HttpBindings } from "@hono/node-server";
import type { Hono } from "hono";
import type { DataContext } from "../context";
import { ApiError } from "./api-error";
import { createClientGate } from "./clients";
import { withinDeadline } from "./deadline";
import { JsonText } from "./json-text";
import { type Exchange, readInput } from "./read-input";
import { type CachePolicy, type Json, Reply } from "./reply";
import { createReplyCache, type ReplyRule } from "./reply-cache";

export type App = Hono<{ Bindings: HttpBindings }>;

export interface Session {
  userId: string;
  tokenHash: string;
}

export type FindSession = (token: string) => Promise<Session | undefined>;

interface SessionByAccess {
  public: undefined;
  optional: Session | undefined;
  user: Session;
}

export type RouteRequest<R extends Route> = ParsedInput<R> & {
  session: SessionByAccess[Routes[R]["access"]];
  /** Who is calling, for rate limits. */
  client: string;
};

type Result<R extends Route> = RouteOutput<R> | JsonText<RouteOutput<R>>;
type Handler<R extends Route, Input> = (request: Input) => Result<R> | Promise<Result<R>>;
type PublicRead = { [R in Route]: Routes[R]["access"] extends "public" ? R : never }[Route] &
  `GET ${string}`;

export interface Router {
  /** Serves a route of the table: checks the session, validates the input and encodes the result. */
  route: <R extends Route>(route: R, handler: Handler<R, RouteRequest<R>>) => void;
  /** The same for a reply that everyone shares, kept as bytes until one of its topics changes or, by default, for a minute. */
  cached: <R extends PublicRead>(
    route: R,
    rule: ReplyRule,
    handler: Handler<R, ParsedInput<R>>,
  ) => void;
  /** A public address outside the API and its table, such as a picture's. */
  file: (
    path: string,
    handler: (params: Partial<Record<string, string>>) => Promise<Response>,
  ) => void;
}

interface RouterOptions {
  findSession: FindSession;
  /** Applied to the JSON of every reply. */
  finishJson: (json: Json) => Json;
}

export function createRouter(app: App, context: DataContext, options: RouterOptions): Router {
  const cache = createReplyCache(context);
  const admit = createClientGate(context.settings, context.now);

  function register(
    route: Route,
    serve: (exchange: Exchange) => Response | Promise<Response>,
  ): void {
    const [method = "", path] = route.split(" ");
    app.on(method, `/api${path}`, serve);
  }

  function encode({ mediaType }: RouteDefinition, result: unknown, policy: CachePolicy): Reply {
    if (mediaType) return new Reply(result as string, policy, `${mediaType}; charset=utf-8`);
    const json = result instanceof JsonText ? result.bytes : JSON.stringify(result);
    return new Reply(options.finishJson(json), policy);
  }

  async function sessionFor(
    { access }: RouteDefinition,
    { env }: Exchange,
  ): Promise<Session | undefined> {
    const { authorization } = env.incoming.headers;
    if (access === "public" || (access === "optional" && !authorization)) return undefined;
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token ? await options.findSession(token) : undefined;
    if (!session) throw new ApiError(401, "unauthorized", "Sign in first.");
    return session;
  }

  return {
    route<R extends Route>(route: R, handler: Handler<R, RouteRequest<R>>) {
      const definition: RouteDefinition = routes[route];
      const policy = route.startsWith("GET") ? "private, no-cache" : "no-store";
      async function serve(exchange: Exchange): Promise<Response> {
        const client = admit(exchange.env.incoming);
        const session = await sessionFor(definition, exchange);
        const request = { ...(await readInput(definition, exchange)), session, client };
        const result = await handler(request as RouteRequest<R>);
        return encode(definition, result, policy).respondTo(exchange.env.incoming);
      }
      register(route, (exchange) => withinDeadline(serve(exchange)));
    },

    cached<R extends PublicRead>(route: R, rule: ReplyRule, handler: Handler<R, ParsedInput<R>>) {
      register(route, (exchange) => {
        const { incoming } = exchange.env;
        const { url = "" } = incoming;
        admit(incoming);
        // A hit is answered without a promise, which is most of what keeps it near a bare route.
        const hit = cache.fresh(url, rule);
        if (hit) return hit.respondTo(incoming);
        const build = async (): Promise<Reply> => {
          const input = await readInput(routes[route], exchange);
          return encode(routes[route], await handler(input as ParsedInput<R>), "public, no-cache");
        };
        return cache.rebuild(url, rule, build).then((reply) => reply.respondTo(incoming));
      });
    },

    file(path, handler) {
      app.get(path, async ({ env, req }) => {
        admit(env.incoming);
        const response = await withinDeadline(handler(req.param()));
        response.headers.set("x-content-type-options", "nosniff");
        return response;
      });
    },
  };
}
