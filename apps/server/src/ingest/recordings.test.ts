import { basename } from "node:path";
import type { MatchDetail } from "@football/domain/api/matches";
import { supportedCompetitions } from "@football/domain/competitions";
import { MINUTE } from "@football/domain/time";
import type { WireFixture, WireFullFixture } from "@football/stand-in/wire/provider-format";
import { expect, it } from "vitest";
import type { z } from "zod";
import { withSharedData } from "../../test/availability";
import { startTestServer } from "../../test/harness";
import { answer, detailOf, listenForAlerts } from "../../test/match-day";
import { readRecording, recordingsIn } from "../../test/recordings";
import { readLineups } from "../football/lineups/served";
import { createMatchDetailReader } from "../football/matches/match-detail";
import { Writer } from "./polling/writer";
import { wireAbsence } from "../provider/wire/absences";
import * as catalog from "../provider/wire/catalog";
import { openEnvelope, ProviderError } from "../provider/wire/envelope";
import { wireMatch } from "../provider/wire/match";
import { wireTransfers } from "../provider/wire/transfers";

const isOurs = ({ league }: WireFixture) =>
  supportedCompetitions.some(({ id }) => id === String(league.id));

withSharedData("the provider's recorded replies", (path) => {
  const filesIn = (folder: string) => recordingsIn(path("provider", folder));
  const read = <Report>(file: string, schema: z.ZodType<Report>) =>
    openEnvelope(readRecording(file)).items.map((item) => schema.parse(item));
  const readOne = <Report>(file: string, schema: z.ZodType<Report>) =>
    read(path("provider", file), schema);

  it.for<[string, z.ZodType]>([
    ["fixtures-date", wireMatch],
    ["fixtures-season", wireMatch],
    ["fixtures-live", wireMatch],
    ["fixtures-headtohead", wireMatch],
    ["leagues", catalog.wireSeason],
    ["teams", catalog.wireTeamProfile],
    ["players", catalog.wirePlayerProfile],
    ["players-squads", catalog.wireSquad],
    ["injuries", wireAbsence],
    ["transfers", wireTransfers],
  ])("reads every item in %s", ([folder, schema]) => {
    const reports = filesIn(folder).flatMap((file) => read(file, schema));
    expect(reports.length).toBeGreaterThan(0);
    const json = JSON.stringify(reports);
    expect(json.match(/"state":null|&(amp|apos|quot|#\d+);/g)).toBeNull();
  });

  it("takes every error reply for a failure", () => {
    const kinds = filesIn("errors").map((file) => {
      try {
        return openEnvelope(readRecording(file));
      } catch (error) {
        return error instanceof ProviderError && `${basename(file, ".json")}: ${error.kind}`;
      }
    });
    expect(kinds).toEqual([
      "endpoint: request",
      "plan: request",
      "rateLimit: outage",
      "requests: outage",
      "required: request",
      "search: request",
      "token: outage",
    ]);
  });

  it("takes each competition's season from the provider, not from the date", () => {
    const seasons = readOne("leagues/current_2026-02.json.gz", catalog.wireSeason).flat();
    const seasonOf = (id: string) => seasons.find((each) => each.competitionId === id)?.season;
    expect(supportedCompetitions.filter(({ id }) => !seasonOf(id))).toEqual([]);
    expect(["39", "71", "5"].map(seasonOf)).toEqual(["2025", "2026", "2024"]);
  });

  it.for([
    ["5_2024", "1316550"],
    ["2_2019", "213741"],
    ["128_2025", "1375312"],
    ["2_2020", "590770"],
  ] as const)("finds the 90-minute score in %s, match %s", ([season, id]) => {
    const file = `fixtures-season/${season}.json.gz`;
    const wire = readRecording<WireFixture>(path("provider", file)).response.find(
      ({ fixture }) => String(fixture.id) === id,
    );
    const report = wireMatch.parse(wire);
    const wentLong = wire?.fixture.status.short !== "FT";
    expect(report.score).toEqual(wire?.goals);
    expect(report.regularScore).toEqual(wentLong ? wire?.score.fulltime : wire?.goals);
  });

  it("reads the kinds of transfer, and leaves out unreadable dates", () => {
    expect(readOne("transfers/player276.json", wireTransfers).flat()).toMatchObject([
      { kind: "transfer", to: { id: "85" } },
      { date: Date.parse("2013-07-01"), from: { name: "Santos" } },
    ]);
    const moves = readOne("transfers/team135.json.gz", wireTransfers).flat();
    expect(new Set(moves.map(({ kind }) => kind)).size).toBe(5);
    expect(moves.filter(({ date }) => !Number.isFinite(date))).toEqual([]);
  });

  it(
    "serves all full matches with their score, and goals that add up",
    { timeout: 240_000 },
    async () => {
      const { context } = await startTestServer();
      const recorded = filesIn("fixtures-full").flatMap(
        (file) => readRecording<WireFullFixture>(file).response,
      );
      expect(recorded).toHaveLength(496);
      const reports = recorded.map((match) => wireMatch.parse(match));
      await new Writer(context).storeMatches(reports, {
        askedAt: context.now(),
        source: "details",
      });

      const serve = createMatchDetailReader(context, readLineups);
      const wrongWayRound: string[] = [];
      for (const { fixture, goals, lineups } of recorded) {
        const match = JSON.parse(
          String((await serve(String(fixture.id), "en")).bytes),
        ) as MatchDetail;
        const goalsFor = (id: string) =>
          match.events.filter(({ type, teamId }) => type.endsWith("goal") && teamId === id).length;
        expect({ home: match.homeScore, away: match.awayScore }).toEqual(goals);
        expect({ home: goalsFor(match.homeTeamId), away: goalsFor(match.awayTeamId) }).toEqual(
          goals,
        );
        expect(match.events.filter(({ text }) => /\{\{|null|undefined/.test(text))).toEqual([]);

        const starters = lineups.flatMap(({ startXI }) => startXI ?? []);
        const started = (id: string | null) =>
          starters.some(({ player }) => String(player.id) === id);
        for (const { id, type, playerId, otherPlayerId } of match.events) {
          if (type === "sub" && started(otherPlayerId) && !started(playerId))
            wrongWayRound.push(id);
        }
      }
      expect(wrongWayRound).toEqual([]);
    },
  );

  it("keeps event ids and raises one alert a goal through a live evening", async () => {
    const server = await startTestServer({ time: "2026-02-04T22:50:00Z" });
    const newAlerts = await listenForAlerts(server);
    const identities = new Map<string, Set<string>>();
    for (const file of filesIn("fixtures-live/series_2026-02-04")) {
      const { response } = readRecording<WireFixture>(file);
      answer(server, "/fixtures?live", response);
      await server.runJobs("live-scores");
      for (const { fixture } of response.filter(isOurs)) {
        for (const event of (await detailOf(server, fixture)).events) {
          const identity = `${fixture.id} ${event.type} ${event.playerId}`;
          if (event.playerId)
            identities.set(identity, (identities.get(identity) ?? new Set()).add(event.id));
        }
      }
      server.clock.advance(20_000);
    }

    const edited = ["1492124 goal 6011", "1492127 goal 96343", "1492128 goal 9932"];
    expect(edited.map((identity) => identities.get(identity)?.size)).toEqual([1, 1, 1]);
    expect([...identities].filter(([, ids]) => ids.size > 1)).toEqual([]);
    const goals = (await newAlerts()).filter(({ type }) => type !== "red_card");
    expect(goals.map((alert) => `${alert.matchId} ${alert.homeScore}-${alert.awayScore}`)).toEqual([
      "1492127 1-0",
      "1492124 1-1",
      "1492127 2-0",
      "1492128 1-0",
      "1492128 1-1",
      "1492125 0-1",
      "1492127 2-1",
      "1492127 2-2",
      "1492125 1-1",
      "1492125 1-2",
      "1492126 1-0",
      "1492126 2-0",
    ]);
  });

  it("keeps the ids of edited events in the evening's other leagues too", async () => {
    const { context, db, clock } = await startTestServer();
    const writer = new Writer(context);
    for (const file of filesIn("fixtures-live/series_2026-02-04")) {
      const reports = read(file, wireMatch);
      await writer.storeMatches(reports, { askedAt: clock.now(), source: "live" });
      clock.advance(15 * MINUTE);
    }
    // An edit that was taken for a new event would leave the old one behind, withdrawn.
    const withdrawn = await db
      .selectFrom("matchEvents")
      .selectAll()
      .where("hidden", "=", 1)
      .execute();
    expect(new Set(withdrawn.map(({ matchId, kind }) => `${matchId} ${kind}`))).toEqual(
      new Set(["1501051 yellow"]),
    );
  });
});
