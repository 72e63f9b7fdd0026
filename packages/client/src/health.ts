import type { Health } from "@football/domain/api/health";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { call } from "./call";
import { setServerClock } from "./server-clock";

export const healthQuery = queryOptions({
  queryKey: ["GET /health"],
  queryFn: async (): Promise<Health> => {
    const sentAt = Date.now();
    const health = await call("GET /health", {});
    setServerClock(Date.parse(health.time), sentAt);
    return health;
  },
  staleTime: 0,
  retry: false,
});

/** The last known health. The app's connection watcher keeps it current. */
export function useHealth(): Health | undefined {
  return useQuery({ ...healthQuery, enabled: false }).data;
}

export function useIsDemo(): boolean {
  const select = (health: Health): boolean => health.mode === "demo";
  return useQuery({ ...healthQuery, enabled: false, select }).data ?? false;
}
