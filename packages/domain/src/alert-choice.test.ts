import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { alertKey, chooseAlerts } from "./alert-choice";
import type { Alert } from "./api/alerts";
import { releaseAlerts } from "./spoiler-delay";

const team = (id: string) => ({ id, name: id, shortName: id, badgeUrl: null, national: false });

function alert(eventId: string, changes: Partial<Alert> = {}): Alert {
  return {
    eventId,
    matchId: "1",
    type: "goal",
    detail: null,
    shootOut: null,
    homeTeam: team("42"),
    awayTeam: team("49"),
    homeScore: 1,
    awayScore: 0,
    minute: 34,
    addedMinute: null,
    teamId: "42",
    playerName: null,
    correctedEventId: null,
    detectedAt: "2026-03-14T15:34:00.000Z",
    ...changes,
  };
}

const prefs = { goal: true, redCard: true, kickoff: true, fullTime: true, lineups: true };
const fan = { prefs, teamIds: ["49"], bells: [], raised: [] };
const goal = alert("g1");
const correction = alert("c1", { type: "correction", correctedEventId: "g1", homeScore: 0 });

describe("chooseAlerts", () => {
  it("takes a followed team's match and a belled one, and no other", () => {
    const stranger = { ...fan, teamIds: ["50"] };
    expect(chooseAlerts([goal], fan)).toEqual([goal]);
    expect(chooseAlerts([goal], stranger)).toEqual([]);
    expect(chooseAlerts([goal], { ...stranger, bells: [{ matchId: "1", on: true }] })).toEqual([
      goal,
    ]);
  });

  it("lets a muted match beat a follow", () => {
    expect(chooseAlerts([goal], { ...fan, bells: [{ matchId: "1", on: false }] })).toEqual([]);
  });

  it.each([
    ["goal", "goal"],
    ["red_card", "redCard"],
    ["kickoff", "kickoff"],
    ["full_time", "fullTime"],
    ["lineups", "lineups"],
  ] as const)("leaves out %s, and only that, when its toggle is off", (off, toggle) => {
    const types = ["goal", "red_card", "kickoff", "full_time", "lineups"] as const;
    const log = types.map((type) => alert(type, { type }));
    const chosen = chooseAlerts(log, { ...fan, prefs: { ...prefs, [toggle]: false } });
    expect(chosen.map(({ type }) => type)).toEqual(types.filter((type) => type !== off));
  });

  it("shows a correction only where the goal was shown", () => {
    expect(chooseAlerts([correction], fan)).toEqual([]);
    expect(chooseAlerts([correction], { ...fan, raised: [alertKey(goal)] })).toEqual([correction]);
    expect(chooseAlerts([goal, correction], fan)).toEqual([goal, correction]);
  });

  it("corrects a red card by the red cards' toggle", () => {
    const overturned = { ...correction, detail: "red_card" as const };
    const heard = (changes: object) =>
      chooseAlerts([overturned], { ...fan, prefs: { ...prefs, ...changes }, raised: ["1/g1"] });
    expect([heard({ goal: false }), heard({ redCard: false })]).toEqual([[overturned], []]);
  });

  it("raises each alert once, however polls repeat and overlap", () => {
    const anyAlert = fc
      .tuple(fc.constantFrom("1", "2"), fc.constantFrom("a", "b", "c"))
      .map(([matchId, eventId]) => alert(eventId, { matchId }));
    fc.assert(
      fc.property(fc.array(fc.array(anyAlert)), (polls) => {
        const raised: string[] = [];
        for (const log of polls)
          raised.push(...chooseAlerts(log, { ...fan, raised }).map(alertKey));
        expect(raised).toEqual([...new Set(polls.flat().map(alertKey))]);
      }),
      { seed: 1 },
    );
  });
});

describe("releaseAlerts", () => {
  const after = (seconds: number) => Date.parse(goal.detectedAt) + seconds * 1000;

  it("counts the delay from when the server saw it, and holds no lineups", () => {
    const lineups = alert("l", { type: "lineups" });
    expect(releaseAlerts([goal, lineups], 60, after(8))).toEqual({ due: [lineups], wait: 52_000 });
    expect(releaseAlerts([goal], 60, after(60))).toEqual({ due: [goal], wait: null });
    expect(releaseAlerts([goal], 0, after(-3600))).toEqual({ due: [goal], wait: null });
  });

  it("drops a goal that is disallowed while it waits, and delays the correction of a shown one", () => {
    expect(releaseAlerts([goal, correction], 120, after(130))).toEqual({ due: [], wait: null });
    expect(releaseAlerts([correction], 30, after(10))).toEqual({ due: [], wait: 20_000 });
  });
});
