import { DAY, HOUR } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { importAll, poll } from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";

/** The home team has named the same eleven on the last four weekends; the visitors are new. */
function stage(server: TestServer) {
  const { standIn, clock } = server;
  const home = standIn.team({ name: "Arsenal" });
  const rival = standIn.team({ name: "Fulham" });
  const past = [1, 2, 3, 4].map((weeks) =>
    standIn
      .match({ home, away: rival, kickoff: clock.now() - weeks * 7 * DAY })
      .announceLineups()
      .finish(),
  );
  const match = standIn.match({ home, kickoff: clock.now() + HOUR });
  let imported = false;
  async function news(id = match.id) {
    await (imported ? poll(server) : importAll(server));
    imported = true;
    return server.call("GET /matches/:id/team-news", { params: { id: String(id) } });
  }
  return { home, rival, last: past[0]!, match, news };
}

const shirts = (players: { number: number | null }[] = []) =>
  players.map(({ number }) => number ?? 0).sort((a, b) => a - b);

describeOnEachDatabase("team news", (start) => {
  it("guesses for a team with a history, until it announces its lineup", async () => {
    const { home, match, news } = stage(await start());
    match.absent("home", home.shirt(2));
    match.absent("home", home.shirt(12), { type: "Questionable", reason: "Illness" });
    const { probable, absences } = await news();
    expect(absences).toMatchObject([
      { playerId: String(home.shirt(2).id), status: "missing", reason: "knee" },
      { playerId: String(home.shirt(12).id), status: "doubtful", reason: "illness" },
    ]);
    expect(probable).toMatchObject([{ teamId: String(home.id), formation: "4-3-3" }]);
    const starters = probable[0]!.starters;
    expect(shirts(starters.filter(({ isNew }) => !isNew))).toEqual([
      1, 3, 4, 5, 6, 7, 8, 9, 10, 11,
    ]);
    expect(starters.filter(({ isNew }) => isNew)).toMatchObject([
      { position: "defender", slot: { row: 2, column: 1 }, recentStarts: 0 },
    ]);

    match.announceLineup("home", {
      starters: home.players.slice(0, 11).with(1, home.shirt(13)),
      substitutes: [home.shirt(12)],
    });
    expect(await news()).toMatchObject({ probable: [], absences: [{ reason: "knee" }] });
  });

  it("serves a team's last XI, and nothing before its first", async () => {
    const server = await start();
    const { home, rival, last, match, news } = stage(server);
    match.announceLineups();
    await news();
    const lastOf = (id: number) =>
      server.call("GET /teams/:id/last-lineup", { params: { id: String(id) } });
    expect((await lastOf(home.id)).last).toMatchObject({
      opponent: { id: String(rival.id) },
      lineup: { matchId: String(last.id), teamId: String(home.id), layout: "pitch" },
    });
    expect(await lastOf(match.state.away.id)).toEqual({ last: null });
    await expect(lastOf(404_404)).rejects.toMatchObject({ status: 404 });
  });
});

describe("a probable XI", () => {
  it("marks a doubtful starter who is still likely to play", async () => {
    const { home, match, news } = stage(await startTestServer());
    match.absent("home", home.shirt(9), { type: "Questionable" });
    const { probable } = await news();
    expect(shirts(probable[0]?.starters.filter(({ doubtful }) => doubtful))).toEqual([9]);
  });

  it("leaves out a player who was sent off, in that competition's next match only", async () => {
    const server = await startTestServer();
    const { home, rival, last, news } = stage(server);
    last.card("home", "Red", { minute: 70, player: home.shirt(6) });
    const later = { home, away: rival, kickoff: server.clock.now() + 4 * DAY };
    const others = [
      server.standIn.match(later),
      server.standIn.match({ ...later, competition: 2 }),
    ];

    const next = await news();
    expect(next.absences).toMatchObject([
      { playerId: String(home.shirt(6).id), reason: "red_card" },
    ]);
    expect(shirts(next.probable[0]?.starters)).not.toContain(6);
    for (const { id } of others) {
      const { absences, probable } = await news(id);
      expect(absences).toEqual([]);
      expect(shirts(probable[0]?.starters)).toContain(6);
    }
  });

  it("leaves out a player who has joined another club", async () => {
    const { home, rival, news } = stage(await startTestServer());
    rival.players.push(...home.players.splice(9, 1));
    const starters = (await news()).probable[0]?.starters;
    expect(starters).toHaveLength(11);
    expect(shirts(starters)).not.toContain(10);
  });

  it("is a list where the team's past layouts are unknown", async () => {
    const server = await startTestServer();
    const { standIn, clock } = server;
    const home = standIn.team({ name: "Bahia" });
    standIn
      .match({ home, kickoff: clock.now() - 7 * DAY })
      .announceLineup("home", { formation: null })
      .finish();
    const params = { id: String(standIn.match({ home }).id) };
    await importAll(server);
    const { probable } = await server.call("GET /matches/:id/team-news", { params });
    expect(probable).toMatchObject([{ formation: null, layout: "list" }]);
    expect(probable[0]?.starters.filter(({ slot }) => slot === null)).toHaveLength(11);
  });
});
