import { DAY, isoTime } from "@football/domain/time";
import type { Locale } from "@football/domain/languages";
import type { TestServer } from "./test-server";

/** One poll of the live scores and the watched matches, without the season's lists. */
export const poll = (server: TestServer) => server.runJobs("live-scores", "match-details");

export const importAll = (server: TestServer) =>
  server.runJobs("live-scores", "match-details", "provider-refresh");

export function detailOf(server: TestServer, { id }: { id: number | string }, language?: Locale) {
  return server.call("GET /matches/:id", { params: { id: String(id) }, query: { language } });
}

export async function matchesAroundNow({ call, clock }: TestServer) {
  const query = { from: isoTime(clock.now() - DAY), to: isoTime(clock.now() + DAY) };
  return (await call("GET /matches", { query })).items;
}

/** Reads the alert log as a device does: each call gives what is new since the last. */
export async function listenForAlerts(server: TestServer) {
  let { cursor } = await server.call("GET /alerts", { query: {} });
  return async () => {
    const page = await server.call("GET /alerts", { query: { after: cursor } });
    cursor = page.cursor;
    return page.items;
  };
}
