import { setTimeout } from "node:timers/promises";
import type { Health } from "@football/domain/api/health";
import { SECOND } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import { readFeedHealth } from "../../press/news/health";
import { readProviderHealth, unknownQuota } from "../../ingest/health";

/** A silent database takes seconds to be found out, and a load balancer's check waits less. */
const PATIENCE = 0.8 * SECOND;

export type Freshness = Pick<Health, "status" | "provider" | "feeds">;

const unknown: Freshness = {
  status: "degraded",
  provider: { available: false, quota: unknownQuota, updatedAt: null, importProgress: null },
  feeds: { sources: 0, failing: 0, updatedAt: null },
};

/** Never fails, since a server without its database still has stored scores and news to serve. */
export function createFreshnessReader(context: DataContext): () => Promise<Freshness> {
  let known = unknown;
  let reading: Promise<void> | undefined;

  async function read(): Promise<void> {
    try {
      const provider = await readProviderHealth(context);
      known = { status: "ok", provider, feeds: await readFeedHealth(context) };
    } catch (err) {
      context.log.warn({ err }, "could not read the server's health");
      known = { ...known, status: "degraded", provider: { ...known.provider, available: false } };
    }
    reading = undefined;
  }

  // Every open app asks, so the database is read twice a second at most.
  const recent = new LRUCache<"current", Freshness>({
    max: 1,
    ttl: SECOND / 2,
    async fetchMethod() {
      await Promise.race([(reading ??= read()), setTimeout(PATIENCE, undefined, { ref: false })]);
      return known;
    },
  });
  return () => recent.forceFetch("current");
}
