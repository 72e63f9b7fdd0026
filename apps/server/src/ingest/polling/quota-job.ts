import type { QuotaState } from "@football/domain/api/health";
import type { Job } from "../../platform/jobs/job";
import { ProviderError } from "../../provider/wire/envelope";
import { recordQuota } from "../health";
import type { Polling } from "./polling";

const POLLS_BETWEEN_RUNS = 6;

const troubles: Partial<Record<QuotaState, string>> = {
  low: "the provider's quota is too low for live scores until midnight UTC, or until the plan is raised",
  spent: "the provider's quota is spent until midnight UTC, or until the plan is raised",
};

/** Tells the operator how the quota stands, and notices a raised plan while polls are rare. */
export function quotaJob({ context, pace, provider }: Polling): Job {
  const { db, log, settings } = context;

  async function askAccount(signal: AbortSignal): Promise<void> {
    try {
      pace.learn(await provider(signal).account());
    } catch (err) {
      if (!(err instanceof ProviderError)) throw err;
      log.warn({ err }, "the provider's account could not be read");
    }
  }

  return {
    name: "provider-quota",
    interval: POLLS_BETWEEN_RUNS * settings.provider.pollInterval,
    async run(signal) {
      if (troubles[pace.quota.state]) await askAccount(signal);
      const { quota } = pace;
      const trouble = troubles[quota.state];
      if (trouble) log.error({ limit: quota.limit }, trouble);
      await recordQuota(db, quota);
    },
  };
}
