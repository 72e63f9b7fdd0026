import { DAY } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { shirts, stageSeason } from "../../../test/club-season";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { importAll } from "../../../test/match-day";

describeOnEachDatabase("team news", (start) => {
  it("guesses for a team with a history, until it announces its lineup", async () => {
    const { home, match, news } = stageSeason(await start());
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

  it("gives each player's age, country and season, and the usual starters", async () => {
    const { home, past, news } = stageSeason(await start());
    Object.assign(home.shirt(9), { birthDate: "2001-12-31", nationality: "Ghana" });
    for (const match of past.slice(1)) {
      match.goal("home", { minute: 10, player: home.shirt(9), assist: home.shirt(7) });
    }
    const { backgrounds } = await news();
    const of = (shirt: number) =>
      backgrounds[0]?.players.find(({ playerId }) => playerId === String(home.shirt(shirt).id));
    expect(backgrounds).toMatchObject([
      { played: 4, counted: 4, regulars: 11 },
      { played: 0, counted: 0, regulars: null },
    ]);
    expect(of(9)).toMatchObject({ nationality: "Ghana", goals: 3, assists: 0, regular: true });
    expect(of(9)?.age).toBeLessThan(of(7)!.age!);
    expect([of(7)?.assists, of(14)?.regular]).toEqual([3, false]);
    // A past match knows only of the goals before it.
    const earlier = (await news(past[2]!.id)).backgrounds[0];
    expect(Math.max(...earlier!.players.map(({ goals }) => goals))).toBe(1);
  });

  it("serves a team's last XI, and nothing before its first", async () => {
    const server = await start();
    const { home, rival, last, match, news } = stageSeason(server);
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
  it("gives chances, the nearest rival for a place, and the rest of the squad", async () => {
    const { home, past, news } = stageSeason(await startTestServer());
    const signing = home.addPlayer({ firstname: "Nuno", lastname: "Novo" });
    const listed = home.players.slice(0, 18);
    for (const match of [past[1]!, past[3]!]) {
      const starters = listed.slice(0, 11).with(1, home.shirt(13));
      const substitutes = listed.filter((player) => !starters.includes(player));
      match.announceLineup("home", { starters, substitutes });
    }
    const { starters, reserves } = (await news()).probable[0]!;
    const leftBack = starters.find(({ slot }) => slot?.row === 2 && slot.column === 1)!;
    const rival = reserves.find(({ playerId }) => playerId === leftBack.rival?.playerId)!;
    expect(shirts([leftBack, rival])).toEqual([2, 13]);
    expect(leftBack.rival?.chance).toBe(rival.chance);
    expect(leftBack.chance).toBeGreaterThan(rival.chance!);
    expect(leftBack.chance).toBeLessThan(starters[0]!.chance!);
    expect(shirts([...starters, ...reserves])).toEqual(shirts(home.players));
    expect(reserves.at(-1)).toMatchObject({ playerId: String(signing.id), chance: null });
  });

  it("marks a doubtful starter who is still likely to play", async () => {
    const { home, match, news } = stageSeason(await startTestServer());
    match.absent("home", home.shirt(9), { type: "Questionable" });
    const { probable } = await news();
    expect(shirts(probable[0]?.starters.filter(({ doubtful }) => doubtful))).toEqual([9]);
  });

  it("leaves out a player who was sent off, in that competition's next match only", async () => {
    const server = await startTestServer();
    const { home, rival, last, news } = stageSeason(server);
    last.card("home", "Red", { minute: 70, player: home.shirt(6) });
    const later = {
      home,
      away: rival,
      round: "Regular Season - 6",
      kickoff: server.clock.now() + 4 * DAY,
    };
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
    const { home, rival, news } = stageSeason(await startTestServer());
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
