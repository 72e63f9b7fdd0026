import { routes } from "@football/domain/api";
import { MAX_BODY_BYTES } from "@football/domain/limits";
import { SECOND } from "@football/domain/time";
import { expect, it } from "vitest";
import { startTestServer } from "../../../test/harness";

it("answers an unchanged poll with 304, compresses, and lets only shared replies be cached publicly", async () => {
  const server = await startTestServer();
  const url = `${server.url}/api/competitions`;
  const { headers } = await fetch(url);
  expect(headers.get("content-encoding")).toBe("gzip");
  expect(headers.get("cache-control")).toBe("public, no-cache");
  const again = await fetch(url, { headers: { "if-none-match": headers.get("etag") ?? "" } });
  expect(again.status).toBe(304);

  const { token } = await server.signIn();
  const own = await fetch(`${server.url}/api/account`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(own.headers.get("cache-control")).toBe("private, no-cache");
});

it.each([
  ["no JSON", "{email", 400, "not JSON"],
  ["a wrong field", '{"email": 7}', 400, "email:"],
  ["a NUL character", '{"email": "a\\u0000@example.com"}', 400, "NUL"],
  ["deep nesting", "[".repeat(10_000) + "]".repeat(10_000), 400, "body:"],
  ["too many bytes", JSON.stringify({ email: "a".repeat(MAX_BODY_BYTES) }), 413, "bytes"],
])("refuses a body with %s, and says why", async (_, body, status, reason) => {
  const server = await startTestServer();
  const response = await fetch(`${server.url}/api/auth/email-link`, { method: "POST", body });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    error: { message: expect.stringContaining(reason) },
  });
});

it("serves and documents every route of the table, and no other", async () => {
  const server = await startTestServer();
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json();
  for (const route of Object.keys(routes)) {
    const [method = "", path = ""] = route.split(" ");
    expect(document).toHaveProperty([
      "paths",
      path.replace(/:(\w+)/g, "{$1}"),
      method.toLowerCase(),
    ]);
    const response = await fetch(`${server.url}/api${path.replace(/:\w+/g, "1")}`, { method });
    expect(await response.text(), route).not.toContain("No such route");
  }
  expect(await (await fetch(`${server.url}/api/nothing`)).text()).toContain("No such route");
});

async function statusesOfFlood(environment: object, forwardedFor: (index: number) => string) {
  const server = await startTestServer({
    environment: { REQUESTS_PER_SECOND: "1", ...environment },
  });
  const ask = async (index: number) =>
    (
      await fetch(`${server.url}/api/health`, {
        headers: { "x-forwarded-for": forwardedFor(index) },
      })
    ).status;
  const statuses = [];
  for (let index = 0; index < 11; index++) statuses.push(await ask(index));
  server.clock.advance(10 * SECOND);
  return [statuses.at(-2), statuses.at(-1), await ask(0)];
}

it("limits each client behind a proxy, and believes only what a trusted one forwards", async () => {
  const [limited, free] = [
    [200, 429, 200],
    [200, 200, 200],
  ];
  expect(await statusesOfFlood({}, (index) => `192.0.2.${index}, 203.0.113.7`)).toEqual(limited);
  expect(await statusesOfFlood({}, (index) => `2001:db8::${index + 1}`)).toEqual(limited);
  expect(await statusesOfFlood({}, (index) => `203.0.113.${index}`)).toEqual(free);
  const farProxy = { TRUSTED_PROXIES: "203.0.113.7" };
  expect(await statusesOfFlood(farProxy, (index) => `192.0.2.${index}, 203.0.113.7`)).toEqual(free);
});
