import type { IncomingMessage } from "node:http";
import type { HttpBindings } from "@hono/node-server";
import type { RouteDefinition } from "@football/domain/api/common";
import { MAX_BODY_BYTES } from "@football/domain/limits";
import type { Context as HonoContext } from "hono";
import type { z } from "zod";
import { readAtMost } from "../bounded";
import { ApiError, invalidRequest } from "./api-error";

export type Exchange = HonoContext<{ Bindings: HttpBindings }>;

// PostgreSQL refuses the NUL character in text.
const NUL_IN_URL = "%00";
const NUL_IN_JSON = "\\u0000";

async function readJson(request: IncomingMessage): Promise<unknown> {
  const bytes = await readAtMost(request.iterator({ destroyOnReturn: false }), MAX_BODY_BYTES);
  if (!bytes) throw new ApiError(413, "body_too_large", `A body may hold ${MAX_BODY_BYTES} bytes.`);
  const text = new TextDecoder().decode(bytes);
  if (text.includes(NUL_IN_JSON)) throw invalidRequest("Text may not hold a NUL character.");
  try {
    return JSON.parse(text);
  } catch {
    throw invalidRequest("The body is not JSON.");
  }
}

function validate(schema: z.ZodType, value: unknown, part: string): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join(".") || part}: ${message}`);
  throw invalidRequest(problems.join("; "));
}

export async function readInput(
  { params, query, body }: RouteDefinition,
  { req, env }: Exchange,
): Promise<object> {
  if (req.url.includes(NUL_IN_URL)) throw invalidRequest("Text may not hold a NUL character.");
  return {
    params: params && validate(params, req.param(), "path"),
    query: query && validate(query, req.query(), "query"),
    body: body && validate(body, await readJson(env.incoming), "body"),
  };
}
