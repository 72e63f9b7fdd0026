import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { call, configureClient } from "./call";
import { isOnline, onConnectionDoubted } from "./connection";
import { healthQuery } from "./health";
import { createQueryClient } from "./query-client";
import { routeQuery } from "./route-query";
import { serverNow } from "./server-clock";

let answer: (request: IncomingMessage, response: ServerResponse) => void;
const server = createServer((request, response) => answer(request, response));
const onSessionRefused = vi.fn();

function reply(status: number, body: unknown) {
  const requests: IncomingMessage[] = [];
  answer = (request, response) => {
    requests.push(request);
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  };
  return requests;
}

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  configureClient({ serverUrl: `http://127.0.0.1:${port}`, onSessionRefused });
});
afterEach(() => {
  configureClient({ sessionToken: undefined });
  onSessionRefused.mockClear();
});
afterAll(() => void server.close());

it("fills in the path and the query, and sends the token", async () => {
  const requests = reply(200, {});
  configureClient({ sessionToken: "secret" });
  await call("GET /matches/:id", { params: { id: "a/b" }, query: { language: "fr" } });
  expect(requests[0]?.url).toBe("/api/matches/a%2Fb?language=fr");
  expect(requests[0]?.headers.authorization).toBe("Bearer secret");
});

it("fails with the server's code, and stays online", async () => {
  reply(409, { error: { code: "name_taken", message: "Taken" } });
  await expect(call("PATCH /account", { body: {} })).rejects.toMatchObject({
    code: "name_taken",
    status: 409,
  });
  expect(isOnline()).toBe(true);
});

it.each([
  ["a 5xx", () => reply(502, "Bad Gateway")],
  ["a Wi-Fi login page", () => reply(200, "<html>Log in</html>")],
  ["a dropped connection", () => (answer = (request) => request.destroy())],
])("doubts the connection after %s, and lets health decide", async (_, breakServer) => {
  const doubted = vi.fn();
  onTestFinished(onConnectionDoubted(doubted));
  breakServer();
  await expect(call("GET /competitions", {})).rejects.toMatchObject({ name: "ApiError" });
  expect([isOnline(), doubted.mock.calls.length]).toEqual([true, 1]);
  await call("GET /health", {}).catch(() => {});
  reply(200, { items: [] });
  await call("GET /competitions", {});
  expect([isOnline(), doubted.mock.calls.length]).toEqual([false, 2]);
  await call("GET /health", {});
  expect(isOnline()).toBe(true);
});

it("ends the session on a 401, unless a newer one has begun since", async () => {
  reply(401, {});
  configureClient({ sessionToken: "old" });
  const late = call("GET /account", {}).catch(() => {});
  configureClient({ sessionToken: "new" });
  await late;
  expect(onSessionRefused).not.toHaveBeenCalled();

  await call("GET /account", {}).catch(() => {});
  expect(onSessionRefused).toHaveBeenCalledOnce();
});

it.each([
  [503, 3],
  [404, 1],
])("asks a query that gets %i %i times", async (status, tries) => {
  const requests = reply(status, {});
  const query = { ...routeQuery("GET /competitions", {}, 0), retryDelay: 0 };
  await createQueryClient().prefetchQuery({
    ...query,
    retry: createQueryClient().getDefaultOptions().queries?.retry,
  });
  expect(requests).toHaveLength(tries);
});

it("reads the server's clock on a device whose own is years off", async () => {
  reply(200, { time: "2001-06-01T12:00:00.000Z" });
  await createQueryClient().fetchQuery(healthQuery);
  expect(new Date(serverNow()).toISOString()).toMatch(/^2001-06-01T12:0/);
});
