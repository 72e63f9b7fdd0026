import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DAY, isoTime } from "@football/domain/time";
import { startDemoServer } from "@football/server/cli/stand-in-server";
import { readSettings } from "@football/server/platform/settings";
import { createCaller } from "@football/server/test/api-caller";
import { readSignInMail } from "@football/server/test/smtp-inbox";
import { expect } from "@playwright/test";

export const ARSENAL = { id: 42, name: "Arsenal" };
const patience = { timeout: 300_000 };

/** The demo, once it has filled, with a user who has a pick and a league. */
export async function startDemo(webDirectory: string) {
  const folder = await mkdtemp(join(tmpdir(), "every-screen-"));
  let mail = "";
  const server = await startDemoServer(
    readSettings({ PORT: "0", DATABASE_URL: join(folder, "demo.db") }),
    { webDirectory, sendMail: async ({ text }) => void (mail = text) },
  );
  const guest = createCaller(() => server.url);
  const rumors = async () => (await guest("GET /rumors", { query: { language: "en" } })).items;
  await expect
    .poll(async () => (await guest("GET /health")).provider.importProgress, patience)
    .toBeNull();
  await expect.poll(rumors, patience).not.toHaveLength(0);

  await guest("POST /auth/email-link", { body: { email: "fan@example.com" } });
  const { sessionToken, profile } = await guest("POST /auth/verify", {
    body: { token: readSignInMail(mail).token },
  });
  const call = createCaller(() => server.url, sessionToken);

  const range = { from: isoTime(Date.now() - 7 * DAY), to: isoTime(Date.now() + 7 * DAY) };
  const { items: matches } = await call("GET /matches", { query: range });
  const live = matches.find(({ status }) => status === "live")!;
  const upcoming = matches.findLast(({ status, detail }) => status === "scheduled" && !detail)!;
  const secondLeg = matches.findLast(
    ({ competitionId, leg }) => competitionId === "2" && leg === 2,
  )!;
  await call("PUT /predictions/:matchId", {
    params: { matchId: upcoming.id },
    body: { homeGoals: 2, awayGoals: 1 },
  });
  const league = await call("POST /leagues", { body: { name: "Sunday friends" } });
  const [article] = (await call("GET /feed", { query: {} })).items;
  const { squad } = await call("GET /teams/:id", { params: { id: String(ARSENAL.id) } });

  return {
    url: server.url,
    user: { ...profile, token: sessionToken },
    ids: {
      article: article!.id,
      rumor: (await rumors())[0]!.id,
      team: String(ARSENAL.id),
      player: squad[0]!.id,
      league: league.id,
      invite: league.code,
      liveMatch: live.id,
      upcomingMatch: upcoming.id,
      secondLeg: secondLeg.id,
    },
    close: () => server.close().finally(() => rm(folder, { recursive: true })),
  };
}
