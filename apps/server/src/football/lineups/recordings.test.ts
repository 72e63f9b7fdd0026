import type { Lineup } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import { playersOnPitch } from "@football/domain/lineup-on-pitch";
import { readRecordings } from "@football/stand-in/replay/recordings";
import type { WireFullFixture } from "@football/stand-in/wire/provider-format";
import { afterAll, beforeAll, expect, it } from "vitest";
import { withSharedData } from "../../../test/availability";
import { detailOf } from "../../../test/match-day";
import { createTestServer, type TestServer } from "../../../test/test-server";
import { inBatches } from "../../platform/database/batches";
import { reconcileMatches } from "../../ingest/reconcile";
import { wireMatch } from "../../provider/wire/match";
import { readCareer, readMatchLog } from "./appearances/career";

const everyone = ({ starters, subs }: Lineup) => [...starters, ...subs];

withSharedData("lineups of the recorded matches", (path) => {
  let server: TestServer;
  /** Each team of each match, as recorded and as served. */
  const teams: { wire: WireFullFixture; teamId: number | null; served: Lineup }[] = [];
  const details: MatchDetail[] = [];

  beforeAll(async () => {
    server = await createTestServer();
    const { db } = server;
    const replies = (await readRecordings(path("provider", "fixtures-full")))("fixtures");
    const recordings = replies.flatMap(({ response }) => response as WireFullFixture[]);
    await inBatches(recordings, 20, async (batch) => {
      const reports = batch.map((wire) => wireMatch.parse(wire));
      const now = Date.now();
      await db
        .transaction()
        .execute((trx) => reconcileMatches(trx, reports, { askedAt: now, source: "details" }, now));
      for (const wire of batch) {
        const detail = await detailOf(server, wire.fixture);
        const { lineups } = detail;
        details.push(detail);
        teams.push(...lineups.map((served) => ({ wire, teamId: Number(served.teamId), served })));
      }
    });
    await server.runJobs("appearances");
  }, 180_000);
  afterAll(() => server.close());

  it("serves every recorded starter once", () => {
    expect(teams).toHaveLength(2 * 496);
    for (const { wire, teamId, served } of teams) {
      const recorded = wire.lineups.find(({ team }) => team.id === teamId)!.startXI;
      const ids = recorded.map(({ player }) => String(player.id)).sort();
      expect(served.starters.map(({ playerId }) => playerId!).sort()).toEqual(ids);
      expect(served.subs.filter(({ playerId }) => ids.includes(playerId!))).toEqual([]);
    }
  });

  it("takes off someone who is on the pitch, for someone who is not", () => {
    const count = { substitutions: 0, reversed: 0 };
    for (const { wire, teamId, served } of teams) {
      const onPitch = new Set(served.starters);
      const substitutions = wire.events
        .filter(({ type, team }) => type === "subst" && team.id === teamId)
        .sort(
          (a, b) => a.time.elapsed! - b.time.elapsed! || (a.time.extra ?? 0) - (b.time.extra ?? 0),
        );
      for (const { player, assist, time } of substitutions) {
        const [first, second] = [player, assist].map(({ id }) =>
          everyone(served).find(({ playerId }) => playerId === String(id)),
        );
        const reversed =
          first && second
            ? onPitch.has(second)
            : first
              ? !onPitch.has(first)
              : onPitch.has(second!);
        const [off, on] = reversed ? [second, first] : [first, second];
        const where = `match ${wire.fixture.id}, minute ${time.elapsed}`;
        if (off) expect([onPitch.delete(off), off.offMinute], where).toEqual([true, time.elapsed]);
        if (on) expect([onPitch.has(on), on.onMinute], where).toEqual([false, time.elapsed]);
        if (on && off) expect(on.cameOnFor?.playerId, where).toBe(off.playerId);
        if (on) onPitch.add(on);
        count.substitutions++;
        count.reversed += Number(reversed);
      }
      const sentOff = everyone(served).filter(({ sentOffMinute }) => sentOffMinute !== null);
      expect(playersOnPitch(served), `match ${wire.fixture.id}`).toHaveLength(11 - sentOff.length);
    }
    expect(count).toEqual({ substitutions: 4494, reversed: 148 });
  });

  it("tells on the pitch and the sheet every goal, card and change of the commentary", () => {
    const types: Record<string, string> = { second_yellow: "red", off: "sub" };
    const onNobody: string[] = [];
    for (const { id, events, lineups } of details) {
      const players = lineups.flatMap(everyone);
      const marks = players.flatMap(({ playerId, moments }) =>
        moments.flatMap(({ kind, minute, addedMinute }) =>
          kind === "missed_penalty"
            ? []
            : { playerId, what: [types[kind] ?? kind, minute, addedMinute].join() },
        ),
      );
      const told = events.filter(({ type }) => type !== "commentary");
      const claims = told.flatMap((event) => {
        const claim = (type: string, playerId: string | null, name: string | null) => ({
          what: [type, event.minute, event.addedMinute].join(),
          playerId: players.find((player) => player.playerId === playerId)?.playerId ?? null,
          label: `${id} ${type} ${name}`,
        });
        const other = event.type === "sub" ? "on" : event.type === "goal" && "assist";
        const { otherPlayerId, otherPlayerName } = event;
        const second =
          other && otherPlayerName ? [claim(other, otherPlayerId, otherPlayerName)] : [];
        return [claim(event.type, event.playerId, event.playerName), ...second];
      });
      // Those whose id is on a sheet first, since the others can be compared only by their minute.
      claims.sort((a, b) => Number(a.playerId === null) - Number(b.playerId === null));
      for (const { what, playerId, label } of claims) {
        const index = marks.findIndex(
          (m) => m.what === what && (playerId ?? m.playerId) === m.playerId,
        );
        if (index === -1) onNobody.push(label);
        else marks.splice(index, 1);
      }
      expect(marks, `match ${id}`).toEqual([]);

      const untimed = told.map(({ minute }) => minute === null);
      expect(untimed, `match ${id}`).toEqual(untimed.toSorted((a, b) => Number(a) - Number(b)));
      for (const { moments, ...player } of players) {
        const count = (...kinds: string[]) =>
          moments.filter(({ kind }) => kinds.includes(kind)).length;
        expect(
          [player.goals, player.assists, player.yellowCards, player.redCard],
          `match ${id}`,
        ).toEqual([
          count("goal", "penalty_goal"),
          count("assist"),
          count("yellow", "second_yellow"),
          count("red", "second_yellow") === 1,
        ]);
        expect(player.yellowCards).toBeLessThanOrEqual(player.redCard ? 2 : 1);
      }
    }
    // Cards for coaches and unnamed staff, and names that nothing ties to a player on the sheet.
    expect(onNobody).toEqual([
      "27411 yellow Jose Angel",
      "214303 red J.",
      "214334 sub J. Gonzalez",
      "214367 red null",
      "1005721 yellow D. Junior",
      "1005910 yellow Mateus Carvalho",
      "1005913 yellow D. Junior",
    ]);
  }, 60_000);

  it("gives each player the season totals that his matches add up to", async () => {
    const played = details.flatMap(({ id, competitionId, season, lineups }) =>
      lineups.flatMap(everyone).map((player) => ({ ...player, id, competitionId, season })),
    );
    const sum = (values: (number | null | undefined)[]) =>
      values.reduce((total: number, value) => total + (value ?? 0), 0);
    const byPlayer = groupBy(played, ({ playerId }) => playerId);
    byPlayer.delete(null);
    expect(byPlayer.size).toBeGreaterThan(2000);
    for (const [playerId, matches] of byPlayer) {
      const { seasons } = await readCareer(server.db, playerId!);
      const groups = groupBy(matches, (match) => `${match.competitionId} ${match.season}`);
      expect(seasons).toHaveLength(groups.size);
      for (const totals of seasons) {
        const own = groups.get(`${totals.competitionId} ${totals.season}`)!;
        const { appearances, minutes, goals, assists, yellowCards, redCards, figures } = totals;
        expect([appearances, minutes, goals, assists, yellowCards, redCards], playerId!).toEqual([
          own.filter((match) => match.minutes !== null).length,
          ...(["minutes", "goals", "assists", "yellowCards"] as const).map((count) =>
            sum(own.map((match) => match[count])),
          ),
          own.filter(({ redCard }) => redCard).length,
        ]);
        expect(figures.passes ?? 0).toBe(sum(own.map((match) => match.figures.passes)));
      }
    }
    const felipeMelo = await readMatchLog(server.db, "9929", "2023");
    const match = felipeMelo.items.find(({ matchId }) => matchId === "1005909");
    expect(match).toMatchObject({ minutes: 45, yellowCards: 2, redCards: 1 });
  }, 120_000);

  it("agrees with the provider's own minutes", () => {
    const minutesIn = (row: { statistics: object[] }) =>
      (row.statistics[0] as { games: { minutes: number | null } }).games.minutes;
    // In some matches the provider counts added time, which we never do.
    const countsAddedTime = ({ fixture, players }: WireFullFixture) =>
      fixture.status.short === "FT" &&
      players.some((team) => team.players.some((row) => minutesIn(row)! > 90));
    const agreement = (some: typeof teams) => {
      const gaps = some.flatMap(({ wire, teamId, served }) =>
        (wire.players.find(({ team }) => team.id === teamId)?.players ?? []).flatMap((row) => {
          const minutes = minutesIn(row);
          const ours = everyone(served).find(({ playerId }) => playerId === String(row.player.id));
          return minutes && ours ? Math.abs((ours.minutes ?? 0) - minutes) : [];
        }),
      );
      const within = (minutes: number) =>
        Number(((100 * gaps.filter((gap) => gap <= minutes).length) / gaps.length).toFixed(1));
      return { players: gaps.length, exact: within(0), withinOne: within(1) };
    };
    expect(agreement(teams)).toEqual({ players: 15058, exact: 82.2, withinOne: 85.4 });
    expect(agreement(teams.filter(({ wire }) => !countsAddedTime(wire)))).toEqual({
      players: 12740,
      exact: 92,
      withinOne: 95.3,
    });
  });

  it("draws all but the missing and the scrambled grids", () => {
    const layouts = teams.map(({ served }) => (served.formation ? served.layout : "no formation"));
    const count = (layout: string) => layouts.filter((each) => each === layout).length;
    expect(["pitch", "list", "no formation"].map(count)).toEqual([682, 253, 57]);
  });
});
