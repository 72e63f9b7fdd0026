import type { RumorStage } from "@football/domain/rumor-stages";
import { DAY, HOUR } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import type { Report, TransferRecord } from "../move";
import { heatOf } from "./heat";
import { isStale, sagasOf } from "./saga";
import { shownTrackRecord, tallyTrackRecords } from "./track-records";

const START = Date.parse("2026-07-01T12:00:00Z");
const porto = { id: "212", name: "Porto" };
const arsenal = { id: "42", name: "Arsenal" };
const chelsea = { id: "49", name: "Chelsea" };
let count = 0;

function report(stage: RumorStage, day: number, overrides?: Partial<Report>): Report {
  return {
    articleId: `a${++count}`,
    position: 0,
    publisher: "Courier",
    sourceName: overrides?.publisher ?? "Courier",
    publishedAt: START + day * DAY,
    player: { id: "7", name: "Tiago Valadim" },
    from: porto,
    to: arsenal,
    stage,
    kind: null,
    fee: null,
    ...overrides,
  };
}

function record(day: number, to = arsenal): TransferRecord {
  return { date: START - 12 * HOUR + day * DAY, from: porto, to, kind: "permanent" };
}

function only(reports: Report[], records: TransferRecord[] = []) {
  const sagas = sagasOf(reports, records);
  expect(sagas).toHaveLength(1);
  return sagas[0]!;
}

describe("a rumor's stage", () => {
  // A letter names the publisher, and "!" marks a stage that is corroborated.
  it.each([
    ["interest:A talks:A bid:A", "bid"],
    ["interest:A talks:B bid:C", "bid"],
    ["talks:A interest:B talks:C", "talks!"],
    ["agreed:A agreed:A", "agreed"],
    ["agreed:A agreed:B", "agreed!"],
    ["official:A agreed:B", "official"],
    ["official:A official:B", "official!"],
    ["agreed:A talks:B", "agreed"],
    ["agreed:A talks:B talks:C", "talks!"],
    ["official:A talks:A", "talks"],
    ["agreed:A agreed:B official:C agreed:A agreed:B", "agreed!"],
    ["agreed:A agreed:B talks:C talks:D", "agreed!"],
    ["denied:A", "denied"],
    ["talks:A denied:B denied:C", "denied!"],
    ["official:A denied:B", "denied"],
    ["agreed:A agreed:B denied:C agreed:A", "denied"],
    ["agreed:A denied:B official:A official:A", "denied"],
    ["agreed:A denied:B agreed:A agreed:C", "agreed!"],
    ["agreed:A agreed:B denied:C talks:A talks:B", "talks!"],
    ["official:A official:B denied:C denied:D", "denied!"],
  ])("after %s on successive days is %s", (story, expected) => {
    const reports = story.split(" ").map((step, day) => {
      const [stage, publisher] = step.split(":");
      return report(stage as RumorStage, day, { publisher });
    });
    const { stage, corroborated, claimedBy } = only(reports);
    expect(stage + (corroborated ? "!" : "")).toBe(expected);
    expect(claimedBy === null).toBe(corroborated);
  });

  it("names the publisher whose word it is, and only the stages that were reported", () => {
    const saga = only([report("interest", 0), report("official", 1, { publisher: "Diario" })]);
    expect(saga).toMatchObject({ claimedBy: "Diario", reported: ["interest", "official"] });
  });

  it("ranks a lone claim of a deal below the same claim corroborated", () => {
    const heat = (...stages: RumorStage[]) =>
      heatOf(only(stages.map((stage, at) => report(stage, 0, { publisher: `P${at}` }))));
    expect(heat("agreed", "interest")).toBeLessThan(heat("agreed", "agreed"));
    expect(heat("official")).toBeLessThan(heat("talks"));
  });

  it("stays done when two publishers report the signing and one denies it", () => {
    const reports = [
      report("official", 0),
      report("official", 0, { publisher: "Diario" }),
      report("denied", 1),
    ];
    expect(only(reports)).toMatchObject({ stage: "official", confirmed: false });
  });

  it("goes stale after three quiet weeks, unless it has ended", () => {
    const open = only([report("talks", 0)]);
    expect([20.9, 21].map((day) => isStale(open, START + day * DAY))).toEqual([false, true]);
    expect(isStale(only([report("official", 0)]), START + 30 * DAY)).toBe(false);
  });
});

describe("grouping", () => {
  it("goes quiet once two publishers report that he has signed elsewhere", () => {
    const signed = (publisher: string) => report("official", 2, { to: chelsea, publisher });
    const [byOne] = sagasOf([report("agreed", 0), signed("A")], []);
    const [byTwo] = sagasOf([report("agreed", 0), signed("A"), signed("B")], []);
    const [since] = sagasOf([report("agreed", 3), signed("A"), signed("B")], []).filter(
      ({ to }) => to.id === arsenal.id,
    );
    expect([byOne, byTwo, since].map((saga) => isStale(saga!, START + 4 * DAY))).toEqual([
      false,
      true,
      false,
    ]);
    expect(heatOf(byTwo!)).toBeLessThan(heatOf(byOne!));
  });

  it("takes an unnamed seller from his other rumors, unless he has moved since", () => {
    const sellerAfter = (stage: RumorStage) =>
      sagasOf([report(stage, 0, { to: chelsea }), report("interest", 1, { from: null })], [])[1]
        ?.from;
    expect([sellerAfter("talks"), sellerAfter("official")]).toEqual([porto, null]);
  });

  it("keeps suitors and transfer windows apart", () => {
    const sagas = sagasOf(
      [report("bid", 0), report("talks", 1, { to: chelsea }), report("interest", 150)],
      [],
    );
    expect(sagas.map(({ to, stage }) => `${to.name} ${stage}`)).toEqual([
      "Arsenal bid",
      "Arsenal interest",
      "Chelsea talks",
    ]);
    expect(new Set(sagas.map(({ id }) => id)).size).toBe(3);
  });

  it("keeps its id when an earlier report arrives", () => {
    expect(only([report("interest", 0), report("bid", 5)]).id).toBe(only([report("bid", 5)]).id);
  });

  it("joins names outside the catalogue, and tells namesakes apart", () => {
    const about = (name: string, club: string, day: number) =>
      report("talks", day, { player: { id: null, name }, to: { id: null, name: club } });
    expect(
      only([about("Valadim", "Malmö FC", 0), about("Tiago Valadim", "Malmo", 1)]).player.name,
    ).toBe("Tiago Valadim");
    const brothers = sagasOf(
      [about("Tiago Valadim", "Malmo", 0), about("Rui Valadim", "Malmo", 1)],
      [],
    );
    expect(new Set(brothers.map(({ id }) => id)).size).toBe(2);
  });

  it("drops a lone report that has the clubs the other way round", () => {
    const reports = [0, 1, 2].map((day) => report("talks", day));
    expect(only([...reports, report("bid", 1, { from: arsenal, to: porto })]).to).toEqual(arsenal);
  });

  it("takes the seller that most reports name, and keeps the fees to one currency", () => {
    const saga = only([
      report("bid", 0, { from: chelsea, fee: { amount: 55e6, currency: "GBP" } }),
      report("bid", 1, { fee: { amount: 60e6, currency: "EUR" } }),
      report("bid", 2, { fee: { amount: 50e6, currency: "GBP" } }),
    ]);
    expect(saga.from).toEqual(porto);
    expect(saga.fees).toEqual({
      low: { amount: 50e6, currency: "GBP" },
      high: { amount: 55e6, currency: "GBP" },
    });
  });
});

it("leaves a stray sum out of the range of fees", () => {
  const reports = [7, 50, 63, 70].map((millions) =>
    report("bid", 0, { fee: { amount: millions * 1e6, currency: "EUR" } }),
  );
  expect(only(reports).fees).toMatchObject({ low: { amount: 50e6 }, high: { amount: 70e6 } });
});

describe("the provider's records", () => {
  it("confirm a move, even a denied one, and close its rivals", () => {
    const sagas = sagasOf([report("denied", 0), report("bid", 0, { to: chelsea })], [record(0)]);
    expect(sagas.map(({ to, stage, confirmed }) => [to.name, stage, confirmed])).toEqual([
      ["Chelsea", "denied", false],
      ["Arsenal", "official", true],
    ]);
  });

  it("turn round a report that mirrors them", () => {
    const mirrored = report("agreed", 0, { from: arsenal, to: porto });
    expect(only([report("bid", 0), mirrored], [record(1)]).reports).toHaveLength(2);
  });

  it("do neither from an earlier season", () => {
    const saga = only([report("talks", 0)], [record(-365), record(-180, chelsea)]);
    expect(saga).toMatchObject({ stage: "talks", record: null });
  });

  it("leave open a loan from the club that has just bought him", () => {
    expect(only([report("talks", 3, { from: chelsea })], [record(0, chelsea)]).stage).toBe("talks");
  });
});

describe("track records", () => {
  const tally = (reports: Report[], records: TransferRecord[], day: number) =>
    Object.fromEntries(tallyTrackRecords(sagasOf(reports, records), START + day * DAY));

  it("credit those who told of a move before it was done, once each", () => {
    const reports = [
      report("talks", 0),
      report("bid", 1),
      report("official", 2, { publisher: "Diario" }),
    ];
    expect(tally(reports, [record(2)], 3)).toEqual({ Courier: { cameTrue: 1, settled: 1 } });
  });

  it("take a publisher's own word for nothing, and one other's for too little", () => {
    const own = [report("talks", 0), report("official", 1)];
    const [second, third] = ["Diario", "Folha"].map((publisher) =>
      report("official", 1, { publisher }),
    );
    expect(tally(own, [], 30)).toEqual({ Courier: { cameTrue: 0, settled: 1 } });
    expect(tally([...own, second!], [], 30)).toEqual({});
    expect(tally([...own, second!, third!], [], 30)).toEqual({
      Courier: { cameTrue: 1, settled: 1 },
    });
  });

  it("wait while a denial could be overtaken, and spare the publisher that denied it", () => {
    const reports = [report("talks", 0), report("denied", 1, { publisher: "Diario" })];
    expect(tally(reports, [], 10)).toEqual({});
    expect(tally(reports, [], 22)).toEqual({ Courier: { cameTrue: 0, settled: 1 } });
  });

  it("count a rumor that faded away as untrue", () => {
    expect(tally([report("interest", 0)], [], 60)).toEqual({});
    expect(tally([report("interest", 0)], [], 90)).toEqual({
      Courier: { cameTrue: 0, settled: 1 },
    });
  });

  it("show from ten settled rumors", () => {
    const shown = (settled: number) =>
      shownTrackRecord(new Map([["Courier", { cameTrue: 7, settled }]]), "Courier");
    expect([shown(9), shown(10)]).toEqual([null, { cameTrue: 7, settled: 10 }]);
  });
});
