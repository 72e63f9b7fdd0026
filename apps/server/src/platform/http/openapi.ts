import { routes } from "@football/domain/api";
import { errorSchema, type RouteDefinition } from "@football/domain/api/common";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import type { z } from "zod";

const securityByAccess: Record<RouteDefinition["access"], RouteConfig["security"]> = {
  public: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
};

function json(schema: z.ZodType): { content: { "application/json": { schema: z.ZodType } } } {
  return { content: { "application/json": { schema } } };
}

export function buildOpenApiDocument(): object {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });
  for (const [route, definition] of Object.entries<RouteDefinition>(routes)) {
    const [method = "", path = ""] = route.split(" ");
    const { summary, access, params, query, body, response, mediaType } = definition;
    api.openAPIRegistry.registerPath({
      method: method.toLowerCase() as RouteConfig["method"],
      path: path.replace(/:(\w+)/g, "{$1}"),
      summary,
      security: securityByAccess[access],
      request: { params, query, body: body && { required: true, ...json(body) } },
      responses: {
        200: {
          description: "Success",
          content: { [mediaType ?? "application/json"]: { schema: response } },
        },
        default: { description: "A refusal or failure", ...json(errorSchema) },
      },
    });
  }
  return api.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Football News Scores", version: "1" },
    servers: [{ url: "/api" }],
  });
}
