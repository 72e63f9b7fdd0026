import type { Health } from "@football/domain/api/health";
import { HOUR, isoTime, SECOND } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { Context, Feature } from "../context";
import { pruneRateLimits } from "../http/rate-limit";
import { readFeedHealth } from "../news/health";
import { readProviderHealth } from "../provider/health";

type Freshness = Pick<Health, "provider" | "feeds">;

export function healthFeature(context: Context): Feature {
  const { settings, now } = context;
  // Every open app asks, so the database is read twice a second at most.
  const freshness = new LRUCache<"current", Freshness>({
    max: 1,
    ttl: SECOND / 2,
    fetchMethod: async () => ({
      provider: await readProviderHealth(context),
      feeds: await readFeedHealth(context),
    }),
  });

  return {
    routes(router) {
      router.route("GET /health", async () => ({
        ...(await freshness.forceFetch("current")),
        mode: settings.mode,
        mailsPrinted: settings.mail.smtpUrl === "console",
        time: isoTime(now()),
      }));
    },
    jobs: () => [
      { name: "prune-rate-limits", interval: HOUR, run: () => pruneRateLimits(context) },
    ],
  };
}
