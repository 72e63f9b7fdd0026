import { HOUR, isoTime } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import { pruneRateLimits } from "../../platform/http/rate-limit";
import { createFreshnessReader } from "./freshness";
import { watchMail } from "./mail-health";

export function healthFeature(context: Context): Feature {
  const { settings, now } = context;
  const readFreshness = createFreshnessReader(context);
  const mailHealth = watchMail(context);
  return {
    routes(router) {
      router.route("GET /health", async () => ({
        ...(await readFreshness()),
        mode: settings.mode,
        mail: mailHealth(),
        mailsPrinted: settings.mail.smtpUrl === "console",
        time: isoTime(now()),
      }));
    },
    jobs: () => [
      { name: "prune-rate-limits", interval: HOUR, run: () => pruneRateLimits(context) },
    ],
  };
}
