import type { Lineup } from "@football/domain/api/lineups";
import { playersOnPitch } from "@football/domain/lineup-on-pitch";
import { readRecordings } from "@football/stand-in/replay/recordings";
import type { WireFullFixture } from "@football/stand-in/wire/provider-format";
import { afterAll, beforeAll, expect, it } from "vitest";
import { withSharedData } from "../../../test/availability";
import { createTestServer, type TestServer } from "../../../test/test-server";
import { inBatches } from "../../platform/database/batches";
import { readEvents } from "../matches/events/event-store";
import { findMatch } from "../matches/queries";
import { reconcileMatches } from "../../ingest/reconcile";
import { wireMatch } from "../../provider/wire/match";
import { readLineups } from "./served";

const everyone = ({ starters, subs }: Lineup) => [...starters, ...subs];

withSharedData("lineups of the recorded matches", (path) => {
  let server: TestServer;
  /** Each team of each match, as recorded and as served. */
  const teams: { wire: WireFullFixture; teamId: number | null; served: Lineup }[] = [];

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
        const id = String(wire.fixture.id);
        const lineups = await readLineups(db, (await findMatch(db, id))!, await readEvents(db, id));
        teams.push(...lineups.map((served) => ({ wire, teamId: Number(served.teamId), served })));
      }
    });
  }, 120_000);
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
