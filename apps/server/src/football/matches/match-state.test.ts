import { HOUR, MINUTE } from "@football/domain/time";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { wireMatch } from "../../provider/wire/match";
import { isInPlayOrOver, nextMatchState } from "./match-state";
import type { ReportedColumns } from "./tables";

const KICKOFF = Date.parse("2026-03-14T15:00:00Z");

interface Script {
  short: string;
  kickoff?: number;
  started?: number;
  elapsed?: number | null;
  goals?: { home: number; away: number } | null;
  fulltime?: { home: number; away: number };
}

function report({ short, kickoff = KICKOFF, started, elapsed, goals, fulltime }: Script) {
  return wireMatch.parse({
    fixture: {
      id: 1,
      timestamp: kickoff / 1000,
      periods: { first: started && started / 1000 },
      status: { short, elapsed },
    },
    league: { id: 39, season: 2025 },
    teams: { home: { id: 1, name: "A" }, away: { id: 2, name: "B" } },
    goals,
    score: { fulltime },
  });
}

/** The state after each script is reported at its time. */
function play(...steps: [now: number, Script][]) {
  return steps.reduce<ReportedColumns | undefined>(
    (stored, [now, script]) => nextMatchState(stored, report(script), now),
    undefined,
  );
}

const oneNil = { home: 1, away: 0 };

describe("the state of a match", () => {
  it("reads a status in any case", () => {
    expect(play([KICKOFF, { short: "Canc" }])?.status).toBe("cancelled");
  });

  it("keeps its status under an unknown code, which never gives a result", () => {
    const unknown = { short: "XYZ", goals: { home: 2, away: 0 }, fulltime: { home: 2, away: 0 } };
    expect(play([KICKOFF, { short: "2H", goals: oneNil }], [KICKOFF, unknown])).toMatchObject({
      status: "live",
      regularHomeScore: null,
    });
    expect(play([KICKOFF, { short: "FT", goals: oneNil }], [KICKOFF, unknown])).toMatchObject({
      status: "finished",
      homeScore: 1,
      regularHomeScore: 1,
    });
  });

  it("waits for the 90-minute score of a match that went on", () => {
    const state = play(
      [KICKOFF, { short: "FT", goals: oneNil }],
      [KICKOFF, { short: "AET", goals: { home: 2, away: 1 } }],
    );
    expect(state).toMatchObject({ homeScore: 2, regularHomeScore: null });
  });

  it("learns late that a match began early", () => {
    const early = KICKOFF - 48 * HOUR;
    const state = play(
      [early - HOUR, { short: "TBD" }],
      [early + 5 * HOUR, { short: "FT", kickoff: early, started: early, goals: oneNil }],
    );
    expect(state).toMatchObject({ playSeenAt: early + 5 * HOUR, startedAt: early });
  });

  it("takes a firm time that had passed when it was first listed for the start", () => {
    const early = KICKOFF - 48 * HOUR;
    const state = play(
      [early - HOUR, { short: "TBD" }],
      [early + 4 * HOUR, { short: "NS", kickoff: early }],
      [early + 5 * HOUR, { short: "FT", kickoff: early, started: early, goals: oneNil }],
    );
    expect(state?.startedAt).toBe(early);
  });

  it.for(["TBD", "PST", "NS"])("does not date the start from a kickoff planned as %s", (short) => {
    const seen = KICKOFF + 20 * HOUR;
    const state = play(
      [KICKOFF - HOUR, { short }],
      [KICKOFF + HOUR, { short: "NS", kickoff: seen }],
      [seen, { short: "1H", started: KICKOFF, elapsed: 1 }],
      [seen + MINUTE, { short: "1H", kickoff: seen, started: KICKOFF, elapsed: 2 }],
    );
    expect(state).toMatchObject({ playSeenAt: seen, startedAt: null });
  });

  const codes = "TBD NS 1H HT 2H ET BT P LIVE INT SUSP FT AET PEN PST CANC ABD AWD WO ???";
  const time = fc.integer({ min: -50, max: 50 }).map((hours) => KICKOFF + hours * HOUR);
  const anyScript = fc.record({
    short: fc.constantFrom(...codes.split(" ")),
    kickoff: time,
    started: fc.option(time, { nil: undefined }),
    elapsed: fc.option(fc.nat(120)),
    goals: fc.option(fc.record({ home: fc.nat(3), away: fc.nat(3) })),
  });

  it("never forgets play, never starts later, and settles, whatever is reported", () => {
    fc.assert(
      fc.property(fc.array(anyScript, { maxLength: 12 }), (scripts) => {
        let before: ReportedColumns | undefined;
        for (const [index, script] of scripts.entries()) {
          const now = KICKOFF + index * HOUR;
          const state = nextMatchState(before, report(script), now);
          expect(state.playSeenAt).toBe(before?.playSeenAt ?? state.playSeenAt);
          if (state.playSeenAt === null) expect(state.startedAt).toBeNull();
          expect(state.startedAt ?? Infinity).toBeLessThanOrEqual(before?.startedAt ?? Infinity);
          if (isInPlayOrOver(state)) expect(state.playSeenAt).not.toBeNull();
          if (state.status === "scheduled") expect(state.homeScore).toBeNull();
          expect(nextMatchState(state, report(script), now)).toEqual(state);
          before = state;
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
