import { Counter, Histogram, Registry } from "prom-client";

/** What this process counts as it works. `cli/health/metrics-server.ts` serves it. */
export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<"method" | "route" | "status">;
  providerSeconds: Histogram<"outcome">;
  jobSeconds: Histogram<"job" | "outcome">;
  mails: Counter<"lane" | "outcome">;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: "football_request_seconds",
      help: "Time to answer an API request, by the route's pattern",
      labelNames: ["method", "route", "status"],
      buckets: [0.001, 0.005, 0.02, 0.05, 0.1, 0.5, 2, 8],
      registers,
    }),
    providerSeconds: new Histogram({
      name: "football_provider_request_seconds",
      help: "Time that the provider takes to answer",
      labelNames: ["outcome"],
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 15],
      registers,
    }),
    jobSeconds: new Histogram({
      name: "football_job_seconds",
      help: "Time of one run of a background job, such as settling picks",
      labelNames: ["job", "outcome"],
      buckets: [0.01, 0.1, 1, 10, 60],
      registers,
    }),
    mails: new Counter({
      name: "football_mails_total",
      help: "Mails handed to the mail server; the outcome is ok or the kind of failure",
      labelNames: ["lane", "outcome"],
      registers,
    }),
  };
}

/** Times the work, as `ok` or `failed`. */
export async function timed<Result>(
  stop: (labels: { outcome: string }) => void,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    const result = await work();
    stop({ outcome: "ok" });
    return result;
  } catch (error) {
    stop({ outcome: "failed" });
    throw error;
  }
}
