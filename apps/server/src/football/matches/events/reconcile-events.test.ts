import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { EventReport, LineupReport } from "../../../provider/reports";
import type { TrackedEvent } from "./identity";
import { reconcileEvents } from "./reconcile-events";

const match = { id: "7", homeTeamId: "H", awayTeamId: "A", homeScore: null, awayScore: null };

function event(
  kind: EventReport["kind"],
  minute: number | null,
  playerId: string | null,
  rest: Partial<EventReport> = {},
): EventReport {
  const people = { playerId, playerName: null, otherPlayerId: null, otherPlayerName: null };
  return { kind, note: null, minute, addedMinute: null, teamId: "H", ...people, ...rest };
}

const sub = (minute: number, off: string, on: string) =>
  event("sub", minute, off, { otherPlayerId: on });

function sheet(starters: string[], subs: string[]): LineupReport {
  const named = (id: string) => ({ id, name: id, number: null, position: null, slot: null });
  const look = { formation: null, coach: null, kit: null, goalkeeperKit: null };
  return { teamId: "H", ...look, starters: starters.map(named), subs: subs.map(named) };
}

const listed = (events: EventReport[]) => ({
  events,
  details: { lineups: [], playerFigures: [], stats: [] },
});

const visible = (events: TrackedEvent[]) => events.filter(({ hidden }) => !hidden);

/** The visible events after each list is reported in turn. */
function after(...lists: EventReport[][]) {
  return visible(
    lists.reduce<TrackedEvent[]>(
      (known, list) => reconcileEvents(match, known, listed(list), []),
      [],
    ),
  );
}

describe("event ids", () => {
  it.for<[string, EventReport, EventReport]>([
    ["its minute", event("goal", 45, "9", { addedMinute: 3 }), event("goal", 44, "9")],
    ["a late scorer", event("goal", 10, null), event("goal", 11, "9")],
    ["its scorer", event("goal", 10, "8"), event("goal", 10, "9")],
    ["its kind of goal", event("goal", 10, "9"), event("own_goal", 10, "4")],
    ["its direction", sub(60, "9", "14"), sub(61, "14", "9")],
    ["an unknown minute", event("yellow", null, "4"), event("yellow", 90, "4")],
  ])("survive an edit of %s", ([, before, edited]) => {
    expect(after([before], [edited])).toEqual([
      { ...edited, id: "7-1", hidden: false, omissions: 0 },
    ]);
  });

  it("return with an event that had gone, and are never given to another", () => {
    const [card, goal] = [event("yellow", 5, "4"), event("goal", 10, "9")];
    expect(after([card, goal], [card], [card, goal]).at(-1)?.id).toBe("7-2");
    expect(after([card, goal], [card], [card, event("goal", 11, "8")]).at(-1)?.id).toBe("7-3");
  });

  const anyEvents = fc.uniqueArray(
    fc.record({
      kind: fc.constantFrom("goal", "yellow", "red", "sub", "var"),
      minute: fc.integer({ min: 3, max: 12 }),
      player: fc.nat(30),
      drift: fc.integer({ min: -2, max: 2 }),
      order: fc.nat(),
    }),
    { selector: ({ player }) => player, minLength: 1 },
  );

  it("follow their events through any shuffle and small change of minute", () => {
    fc.assert(
      fc.property(anyEvents, (scripts) => {
        const first = scripts.map(({ kind, minute, player }) => event(kind, minute, `${player}`));
        const second = scripts
          .toSorted((a, b) => a.order - b.order)
          .map(({ kind, minute, player, drift }) => event(kind, minute + drift, `${player}`));
        const ids = (events: TrackedEvent[]) => new Map(events.map((e) => [e.playerId, e.id]));
        expect(ids(after(first, second))).toEqual(ids(after(first)));
        expect(after(first, first)).toEqual(after(first));
      }),
      { seed: 1 },
    );
  });
});

describe("a list of events", () => {
  it("is put in the order of play", () => {
    const inOrder = [
      event("yellow", 45, "1", { addedMinute: 3 }),
      event("yellow", 46, "2"),
      event("goal", 120, "3", { addedMinute: 2 }),
      event("shoot_out_goal", 120, "4", { addedMinute: 1 }),
      event("shoot_out_miss", 120, "5", { addedMinute: 2 }),
      event("red", null, "6"),
    ];
    expect(after(inOrder.toReversed())).toMatchObject(inOrder);
  });

  it("loses its last event to three empty lists in a row, and to no fewer", () => {
    const card = [event("yellow", 5, "4")];
    expect(after(card, [], [], card, [], [])).toHaveLength(1);
    expect(after(card, [], [], [])).toEqual([]);
    expect(after(card, [], [], [], card)).toMatchObject([{ id: "7-1" }]);
  });

  it("keeps its goals, and a long list, through any number of empty ones", () => {
    const cards = ["2", "3", "4", "5"].map((player) => event("yellow", 5, player));
    expect(after([event("goal", 5, "9")], [], [], [], [])).toHaveLength(1);
    expect(after(cards, [], [], [], [])).toHaveLength(4);
  });

  it("is not emptied by a live list that carries no events", () => {
    let known = after([event("yellow", 5, "4")]);
    for (const events of [[], [], [], [], null]) {
      known = reconcileEvents(match, known, { events, details: null }, []);
    }
    expect(visible(known)).toHaveLength(1);
  });

  it("loses a repeated card, and the yellow card of a sending-off", () => {
    const yellow = event("yellow", 61, "4");
    expect(after([yellow, yellow])).toHaveLength(1);
    expect(after([event("red", 61, "4"), yellow, event("yellow", 20, "4")])).toMatchObject([
      { kind: "yellow", minute: 20 },
      { kind: "red", note: "second_yellow" },
    ]);
  });

  it("shows no more goals than the score, and never subtracts one for a review", () => {
    const reported = [
      event("goal", 10, "9"),
      event("var", 11, "9", { note: "goal_disallowed" }),
      event("goal", 30, "8"),
    ];
    const goalsAt = (homeScore: number) =>
      visible(reconcileEvents({ ...match, homeScore }, [], listed(reported), []))
        .filter(({ kind }) => kind === "goal")
        .map(({ minute }) => minute);
    expect([goalsAt(2), goalsAt(1), goalsAt(0)]).toEqual([[10, 30], [30], []]);
  });

  it("takes off whoever is on the pitch, whichever way round each change comes", () => {
    const changes = [sub(30, "9", "14"), sub(60, "10", "15"), sub(80, "14", "16")];
    const sheets = [sheet(["9", "10"], ["14", "15", "16"])];
    const reversed = (change: EventReport) =>
      sub(change.minute ?? 0, change.otherPlayerId ?? "", change.playerId ?? "");
    fc.assert(
      fc.property(fc.subarray(changes), (wrong) => {
        const reported = changes.map((each) => (wrong.includes(each) ? reversed(each) : each));
        expect(reconcileEvents(match, [], listed(reported), sheets)).toMatchObject(changes);
      }),
      { seed: 1, numRuns: 40 },
    );

    const strangers = sub(85, "20", "21");
    const allReversed = [...changes, strangers].map(reversed);
    expect(reconcileEvents(match, [], listed(allReversed), sheets).at(-1)).toMatchObject(strangers);
  });
});
