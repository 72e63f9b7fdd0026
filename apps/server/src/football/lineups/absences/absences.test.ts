import { DAY, HOUR, isoTime } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { shirts, stageSeason } from "../../../../test/club-season";
import { describeOnEachDatabase, startTestServer } from "../../../../test/harness";
import { importAll } from "../../../../test/match-day";
import type { TestServer } from "../../../../test/test-server";

/** The number 9 is injured and the number 6 banned for today's match. Sunday's is further off. */
function stage(server: TestServer) {
  const season = stageSeason(server);
  const { home, rival, match } = season;
  match.absent("home", home.shirt(9)).absent("home", home.shirt(6), { reason: "Yellow Cards" });
  const sunday = server.standIn.match({
    home,
    away: rival,
    round: "Regular Season - 6",
    kickoff: server.clock.now() + 5 * DAY,
  });
  async function absentOn(id: number) {
    const { absences } = await season.news(id);
    return absences.map(({ playerId }) => Number(playerId) % 1000);
  }
  async function askAgainAfter(time: number) {
    server.clock.advance(time);
    await importAll(server);
  }
  return { ...season, sunday, absentOn, askAgainAfter };
}

describeOnEachDatabase("an injury", (start) => {
  it("holds for later matches, the squad and the player's page, where a ban does not", async () => {
    const server = await start();
    const { home, sunday, news } = stage(server);
    const { absences, probable } = await news(sunday.id);
    const playerId = String(home.shirt(9).id);
    const asOf = isoTime(server.clock.now());
    expect(absences).toMatchObject([{ playerId, reason: "knee", carried: true, asOf }]);
    expect(shirts(probable[0]?.starters)).not.toContain(9);
    expect(shirts(probable[0]?.starters)).toContain(6);

    const squad = await server.call("GET /teams/:id/absences", { params: { id: String(home.id) } });
    expect(squad.items).toMatchObject([{ playerId, carried: false }, { reason: "yellow_cards" }]);
    const page = await server.call("GET /players/:id", { params: { id: playerId } });
    expect(page.absence).toMatchObject({ status: "missing", reason: "knee", asOf });
  });
});

describe("an injury", () => {
  it("ends when a team sheet names him, even on the bench", async () => {
    const { home, match, sunday, absentOn } = stage(await startTestServer());
    const starters = home.players.slice(0, 11).with(8, home.shirt(17));
    match.announceLineup("home", { starters, substitutes: [home.shirt(12)] });
    expect(await absentOn(sunday.id)).toEqual([9]);
    match.announceLineup("home", { starters, substitutes: [home.shirt(9)] });
    expect(await absentOn(sunday.id)).toEqual([]);
  });

  it("outlasts empty replies about a later match, and ends with a list that leaves him out", async () => {
    const { rival, match, sunday, absentOn, askAgainAfter } = stage(await startTestServer());
    expect(await absentOn(sunday.id)).toEqual([9]);
    match.finish();
    for (const time of [3 * DAY, 2 * HOUR, 2 * HOUR, 2 * HOUR]) await askAgainAfter(time);
    expect(await absentOn(sunday.id)).toEqual([9]);
    sunday.absent("away", rival.shirt(4));
    await askAgainAfter(2 * HOUR);
    expect(await absentOn(sunday.id)).toEqual([4]);
  });

  it("is withdrawn by three empty replies in a row, and by no fewer", async () => {
    const { match, sunday, absentOn, askAgainAfter } = stage(await startTestServer());
    expect(await absentOn(match.id)).toEqual([9, 6]);
    match.absences.length = 0;
    await askAgainAfter(2 * HOUR);
    await askAgainAfter(2 * HOUR);
    expect(await absentOn(match.id)).toEqual([9, 6]);
    await askAgainAfter(2 * HOUR);
    expect([await absentOn(match.id), await absentOn(sunday.id)]).toEqual([[], []]);
  });
});
