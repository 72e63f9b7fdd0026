import { describe, expect, it } from "vitest";
import { stageSeason } from "../../../test/club-season";
import { startTestServer } from "../../../test/harness";

/** The number 10 has scored in each of four matches. */
async function stage() {
  const server = await startTestServer();
  const season = stageSeason(server);
  const { home, past, match, update } = season;
  for (const played of past) played.goal("home", { minute: 10 });
  /** `changes` maps a usual starter's number to the one who takes his place. */
  async function announce(changes: Record<number, number>, bench: number[]) {
    const starters = home.players
      .slice(0, 11)
      .map((p) => home.shirt(changes[p.number!] ?? p.number!));
    match.announceLineup("home", { starters, substitutes: bench.map((n) => home.shirt(n)) });
    await update();
    const params = { id: String(match.id) };
    const [selection] = (await server.call("GET /matches/:id/selections", { params })).items;
    const headlines = selection!.headlines.map(({ subject, place, players }) =>
      [subject, place, ...players.map(({ playerId }) => Number(playerId) % 1000)].join(" "),
    );
    return { ...selection, headlines };
  }
  return { ...season, announce };
}

describe("an announced XI", () => {
  it("names the top scorer, the goalkeeper and the other regulars who do not start", async () => {
    const { announce } = await stage();
    expect(await announce({ 1: 12, 2: 13, 3: 14, 6: 15, 10: 17 }, [10, 2, 3])).toMatchObject({
      changes: 5,
      headlines: [
        "top_scorer bench 10",
        "goalkeeper missing 1",
        "regulars missing 6",
        "regulars bench 2 3",
      ],
    });
    expect(await announce({}, [12])).toMatchObject({
      changes: 0,
      headlines: [expect.stringMatching(/^regulars starting/)],
    });
  });

  it("tells of a return", async () => {
    const { home, last, announce } = await stage();
    const starters = home.players.slice(0, 11).with(3, home.shirt(13));
    last.announceLineup("home", { starters, substitutes: [home.shirt(12)] });
    expect((await announce({}, [12])).headlines).toEqual(["regulars back 4"]);
  });

  it("says nothing that the stored lineups and the reported bench do not bear out", async () => {
    const { past, announce } = await stage();
    past[3]!.details.lineups = {};
    expect(await announce({ 10: 17 }, [10])).toMatchObject({ changes: 1, headlines: [] });
    expect((await (await stage()).announce({ 10: 17 }, [])).headlines).toEqual([]);
  });

  it("does not miss a regular who has joined another club", async () => {
    const { home, rival, announce } = await stage();
    rival.players.push(home.shirt(10));
    home.players[9] = { ...home.shirt(10), id: home.id * 1000 + 99 };
    expect((await announce({}, [12])).headlines).toEqual([
      expect.stringMatching(/^regulars starting/),
    ]);
  });
});
