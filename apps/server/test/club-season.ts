import { DAY, HOUR } from "@football/domain/time";
import { importAll, poll } from "./match-day";
import type { TestServer } from "./test-server";

/** The home team has named the same eleven on the last four weekends; the visitors are new. */
export function stageSeason(server: TestServer) {
  const { standIn, clock } = server;
  const home = standIn.team({ name: "Arsenal" });
  const rival = standIn.team({ name: "Fulham" });
  const past = [1, 2, 3, 4].map((weeks) =>
    standIn
      .match({
        home,
        away: rival,
        round: `Regular Season - ${5 - weeks}`,
        kickoff: clock.now() - weeks * 7 * DAY,
      })
      .announceLineups()
      .finish(),
  );
  const match = standIn.match({ home, round: "Regular Season - 5", kickoff: clock.now() + HOUR });
  let imported = false;
  async function update() {
    await (imported ? poll(server) : importAll(server));
    imported = true;
  }
  async function news(id = match.id) {
    await update();
    return server.call("GET /matches/:id/team-news", { params: { id: String(id) } });
  }
  return { home, rival, past, last: past[0]!, match, update, news };
}

export const shirts = (players: { number: number | null }[] = []) =>
  players.map(({ number }) => number ?? 0).sort((a, b) => a - b);
