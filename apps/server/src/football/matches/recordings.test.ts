import { basename } from "node:path";
import type { Standing } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { winnerOf } from "@football/domain/match-result";
import { statTypes } from "@football/domain/match-stats";
import { isKnockoutRound } from "@football/domain/ties";
import type { WireFullFixture } from "@football/stand-in/wire/provider-format";
import { decodeHTML } from "entities";
import { expect, it } from "vitest";
import type { z } from "zod";
import { withSharedData } from "../../../test/availability";
import { startTestServer } from "../../../test/harness";
import { readRecording, recordingsIn } from "../../../test/recordings";
import type { TestServer } from "../../../test/test-server";
import { Writer } from "../../ingest/polling/writer";
import type { MatchReport, Season } from "../../provider/reports";
import { wireMatch } from "../../provider/wire/match";
import { wireStandings } from "../../provider/wire/standings";
import { storeSeasons } from "../catalog/seasons";
import { storeStandings } from "../catalog/standings";
import { addUnknownTeams } from "../catalog/store-teams";

interface WireStanding {
  rank: number;
  group: string;
  points: number;
  description: string | null;
  team: { id: number };
  all: Record<"played" | "win" | "draw" | "lose", number | null>;
}

async function makeCurrent({ db, context }: TestServer, { competitionId, season }: Season) {
  await storeSeasons(db, [{ competitionId, season, badgeUrl: null }]);
  await context.changes.announce("catalog", "standings");
  return { params: { id: competitionId } };
}

const store = ({ context }: TestServer, reports: MatchReport[], source: "list" | "details") =>
  new Writer(context).storeMatches(reports, { askedAt: context.now(), source });

const teamsOf = (match: Match) => [match.homeTeamId, match.awayTeamId];

withSharedData("recorded seasons", (path) => {
  const read = <Report>(file: string, schema: z.ZodType<Report>) =>
    readRecording(file).response.map((item) => schema.parse(item));

  async function serveSeason(server: TestServer, name: string) {
    const reports = read(path("provider", `fixtures-season/${name}.json.gz`), wireMatch);
    await store(server, reports, "list");
    const input = await makeCurrent(server, reports[0] as MatchReport);
    return (await server.call("GET /competitions/:id/matches", input)).items;
  }

  async function serveTables(server: TestServer, file: string) {
    const competitionId = readRecording(file).parameters.league ?? "";
    const season = { competitionId, season: basename(file).match(/_(\d+)\./)?.[1] ?? file };
    const rows = read(file, wireStandings).flat();
    const named = rows.map(({ team }) => ({ ...team, competitionId }));
    await addUnknownTeams(server.db, named);
    await storeStandings(server.db, season, rows);
    const input = await makeCurrent(server, season);
    return (await server.call("GET /competitions/:id/standings", input)).items;
  }

  it("name the club that plays on as the winner of every tie", async () => {
    const server = await startTestServer();
    const cups = "11_2025 2_2019 2_2020 2_2023 2_2024 3_2021 3_2023 3_2024 5_2024".split(" ");
    let checked = 0;
    for (const name of cups) {
      const season = await serveSeason(server, name);
      for (const match of season.filter(({ round, leg }) => isKnockoutRound(round) && leg !== 1)) {
        const later = season.filter(({ kickoff }) => kickoff > match.kickoff).flatMap(teamsOf);
        const playOn = teamsOf(match).filter((id) => later.includes(id));
        if (playOn.length !== 1) continue;
        const side = winnerOf(match);
        expect.soft([match.id, side && match[`${side}TeamId`]]).toEqual([match.id, playOn[0]]);
        checked++;
      }
    }
    expect(checked).toBe(410);
  });

  it("give Aston Villa their second leg and Paris the tie", async () => {
    const season = await serveSeason(await startTestServer(), "2_2024");
    const legs = season.filter(
      (match) => match.round === "Quarter-finals" && teamsOf(match).includes("66"),
    );
    expect(legs).toMatchObject([
      { leg: 1, homeTeamId: "85", homeScore: 3, awayScore: 1 },
      { leg: 2, homeScore: 3, awayScore: 2, aggregate: { home: 4, away: 5 }, tieWinnerId: "85" },
    ]);
  });

  it("show the provider's figures in every table, and no others", async () => {
    const files = recordingsIn(path("provider", "standings")).filter((file) => !/empty/.test(file));
    expect(files).toHaveLength(27);
    const server = await startTestServer();
    for (const file of files) {
      const served = await serveTables(server, file);
      const { response } = readRecording<{ league: { standings: WireStanding[][] } }>(file);
      const tables = file.includes("preseason") ? [] : (response[0]?.league.standings ?? []);
      expect(served, basename(file)).toHaveLength(tables.flat().length);
      for (const table of tables) {
        expect(
          served.filter(({ group }) => group === decodeHTML(table[0]?.group ?? "")),
        ).toMatchObject(
          table.map(({ rank, team, points, description, all }) => ({
            position: rank,
            teamId: String(team.id),
            points,
            played: all.played,
            won: all.win,
            drawn: all.draw,
            lost: all.lose,
            zone: description === null ? null : expect.any(String),
          })),
        );
      }
    }
  });

  it.for<[string, Record<number, Standing["zone"]>]>([
    ["2_2024.json.gz", { 1: "knockouts", 9: "play_offs", 25: null }],
    ["2_2023.json.gz", { 1: "knockouts", 3: "europa_league" }],
    ["3_2023.json.gz", { 1: "knockouts", 2: "play_offs", 3: "conference_league" }],
    ["11_2025.json", { 1: "knockouts", 2: "play_offs" }],
    ["61_2023.json.gz", { 4: "champions_league_qualifying", 16: "relegation_play_offs" }],
    ["78_2023.json.gz", { 1: "champions_league", 16: "relegation_play_offs", 17: "relegation" }],
    ["88_2024.json.gz", { 6: "play_offs", 16: "relegation_play_offs" }],
  ])("tell what the places of %s lead to", ([name, zones]) => {
    const rows = read(path("provider", `standings/${name}`), wireStandings).flat();
    const places = Object.keys(zones).map((place) => [place, rows[Number(place) - 1]?.zone]);
    expect(Object.fromEntries(places)).toEqual(zones);
  });

  it("put Argentina's groups first, and give its relegation table averages", async () => {
    const server = await startTestServer();
    await serveSeason(server, "128_2025");
    const rows = await serveTables(server, path("provider", "standings/128_2025.json.gz"));
    expect([...new Set(rows.map(({ group }) => group))]).toEqual([
      "Primera LPF 2025, Apertura, Group A",
      "Primera LPF 2025, Apertura, Group B",
      "Anual 2025",
      "Promedios 2025",
    ]);
    expect(rows.at(-30)).toMatchObject({
      played: 98,
      won: null,
      goalsFor: null,
      average: 186 / 98,
    });
    expect(rows.filter(({ home, live }) => home ?? live)).toEqual([]);
  });

  it(
    "give the scorers the goals that the provider's own player figures give them",
    { timeout: 120_000 },
    async () => {
      const server = await startTestServer();
      const matches = recordingsIn(path("provider", "fixtures-full/71_2023")).flatMap(
        (file) => readRecording<WireFullFixture>(file).response,
      );
      const goalsOf = (playerId: string) =>
        matches
          .flatMap(({ players }) => players.flatMap((side) => side.players))
          .filter(({ player }) => String(player.id) === playerId)
          .map(({ statistics }) => statistics[0] as { goals: { total: number | null } })
          .reduce((sum, { goals }) => sum + (goals.total ?? 0), 0);
      const reports = matches.map((match) => ({ ...wireMatch.parse(match), details: null }));
      await store(server, reports, "details");
      const input = await makeCurrent(server, { competitionId: "71", season: "2023" });
      const scorers = await server.call("GET /competitions/:id/scorers", input);
      expect(scorers).toMatchObject({ matchesPlayed: 271, matchesCounted: 271 });
      expect(scorers.items.map(({ goals }) => goals)).toEqual(
        scorers.items.map(({ playerId }) => goalsOf(playerId)),
      );
      expect(scorers.items[0]?.name).toBe("Paulinho");
    },
  );

  it("hold no statistic that is left unread", () => {
    const matches = recordingsIn(path("provider", "fixtures-full"))
      .filter((file) => !file.includes("71_2023"))
      .flatMap((file) => readRecording<WireFullFixture>(file).response);
    const sent = matches.flatMap(({ statistics }) => statistics.flatMap((side) => side.statistics));
    const read = matches.flatMap((match) => wireMatch.parse(match).details?.stats ?? []);
    expect(new Set(sent.map(({ type }) => type)).size).toBe(statTypes.length);
    expect(new Set(read.map(({ type }) => type))).toEqual(new Set(statTypes));
  });
});
