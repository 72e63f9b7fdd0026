import type { Health } from "@football/domain/api/health";
// oxlint-disable-next-line no-restricted-imports -- These hooks only read what the watcher fetched.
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
  meta: { background: true },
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
