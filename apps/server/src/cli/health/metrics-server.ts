import { createServer } from "node:http";
import type { Health } from "@football/domain/api/health";
import { SECOND } from "@football/domain/time";
import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { collectDefaultMetrics, Gauge } from "prom-client";
import type { Context } from "../../platform/context";
import { listen, stopListening } from "../../platform/http/listen";
import { createFreshnessReader, type Freshness } from "./freshness";

export interface MetricsServer {
  url: string;
  close: () => Promise<void>;
}

type Reading = (health: Freshness, now: number) => number | null;

function ageOf(time: Health["time"] | null, now: number): number | null {
  return time === null ? null : (now - Date.parse(time)) / SECOND;
}

/** These come from the database, so every server gives the same. */
const gauges: [name: string, help: string, read: Reading][] = [
  ["database_up", "1 while the database answers", ({ status }) => Number(status === "ok")],
  ["provider_up", "1 while scores are being updated", ({ provider }) => Number(provider.available)],
  [
    "provider_delay_seconds",
    "Age of the live scores",
    ({ provider }, now) => ageOf(provider.updatedAt, now),
  ],
  [
    "provider_quota_limit",
    "Calls that the plan allows a day",
    ({ provider }) => provider.quota.limit,
  ],
  [
    "provider_quota_remaining",
    "Calls left until midnight UTC",
    ({ provider }) => provider.quota.remaining,
  ],
  ["feeds", "News sources", ({ feeds }) => feeds.sources],
  ["feeds_failing", "News sources whose last poll failed", ({ feeds }) => feeds.failing],
  [
    "feeds_delay_seconds",
    "Time since any source was read",
    ({ feeds }, now) => ageOf(feeds.updatedAt, now),
  ],
];

/** Serves `/metrics` on a port of its own, which the public proxy never reaches. */
export async function serveMetrics(
  context: Context,
  address: { host: string; port: number },
): Promise<MetricsServer> {
  const { registry } = context.metrics;
  const readFreshness = createFreshnessReader(context);
  collectDefaultMetrics({ register: registry });
  for (const [name, help, read] of gauges) {
    new Gauge({
      name: `football_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(read(await readFreshness(), context.now()) ?? Number.NaN);
      },
    });
  }

  const app = new Hono().get("/metrics", async ({ body }) =>
    body(await registry.metrics(), 200, { "content-type": registry.contentType }),
  );
  const respond = getRequestListener(app.fetch);
  const http = createServer((request, response) => void respond(request, response));
  const url = await listen(http, address, "METRICS_HOST or METRICS_PORT");
  return { url: `${url}/metrics`, close: () => stopListening(http) };
}
