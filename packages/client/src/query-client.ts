import { backoff } from "@football/domain/backoff";
import { DAY, SECOND } from "@football/domain/time";
import { QueryClient } from "@tanstack/react-query";
import { isOutage } from "./api-error";
import { lendRepliesInOutages } from "./likeness";

const RETRIES = 2;

/** The random part keeps a crowd of phones from returning together. */
function retryDelay(earlierFailures: number): number {
  return backoff(earlierFailures + 1, SECOND, 30 * SECOND) * (0.75 + Math.random() / 2);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Always try the request: see connection.ts. Nothing is ever queued for later.
      queries: {
        networkMode: "always",
        gcTime: DAY,
        retry: (failures, error) => failures < RETRIES && isOutage(error),
        retryDelay,
      },
      mutations: { networkMode: "always" },
    },
  });
  lendRepliesInOutages(queryClient);
  return queryClient;
}
