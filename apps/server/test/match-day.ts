import { DAY, isoTime } from "@football/domain/time";
import type { Locale } from "@football/domain/languages";
import { fixtures } from "../src/ingest/polling/match-refreshes";
import { startPolling } from "../src/ingest/polling/polling";
import type { TestServer } from "./test-server";

/** One poll of the live scores and the watched matches, without the season's lists. */
export const poll = (server: TestServer) =>
  server.runJobs("live-scores", "match-details", "appearances");

export const importAll = (server: TestServer) =>
  server.runJobs("live-scores", "match-details", "provider-refresh", "appearances");

/** One reading of the Premier League's fixtures, without the other refreshes. */
export async function readSeasonList({ context, standIn }: TestServer) {
  const polling = startPolling(context);
  const provider = polling.provider(new AbortController().signal);
  await context.changes.announce(
    ...((await fixtures(polling, provider).run([`39/${standIn.season}`])) ?? []),
  );
}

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

/** Makes the provider give these items to every request whose path and query start with `path`. */
export function answer(server: TestServer, path: string, items: unknown[]) {
  server.standIn.fail(() => Response.json({ errors: [], response: items }), { path });
}

/** The items that the provider would give for a request now. */
export async function askProvider({ standIn }: TestServer, path: string) {
  const headers = { "x-apisports-key": standIn.providerKey };
  const reply = await fetch(standIn.providerUrl + path, { headers });
  return ((await reply.json()) as { response: object[] }).response;
}
