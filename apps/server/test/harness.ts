import { describe, onTestFinished } from "vitest";
import type { Engine } from "../src/platform/database/schema";
import { describeIfAvailable } from "./availability";
import { postgresUrl } from "./scratch-database";
import { createTestServer, type TestServer, type TestServerOptions } from "./test-server";

/** A server that lasts until the end of the current test. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await createTestServer({ time: "2026-03-14T12:00:00Z", ...options });
  onTestFinished(() => server.close());
  return server;
}

type Suite = (start: (options?: TestServerOptions) => Promise<TestServer>, engine: Engine) => void;

export function describeOnPostgres(name: string, suite: Suite) {
  const missing = postgresUrl ? undefined : "PostgreSQL at TEST_DATABASE_URL";
  describeIfAvailable(`${name} on PostgreSQL`, missing, () =>
    suite((options) => startTestServer({ ...options, engine: "postgres" }), "postgres"),
  );
}

/** Runs a suite on libSQL and on PostgreSQL. Its `start` gives a server on that database. */
export function describeOnEachDatabase(name: string, suite: Suite) {
  describe(`${name} on libSQL`, () => suite(startTestServer, "libsql"));
  describeOnPostgres(name, suite);
}
