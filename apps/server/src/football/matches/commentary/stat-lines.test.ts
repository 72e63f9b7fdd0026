import { MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../../test/harness";
import { detailOf } from "../../../../test/match-day";
import type { TestServer } from "../../../../test/test-server";

const names = [
  "Total Shots",
  "Shots on Goal",
  "Shots off Goal",
  "Goalkeeper Saves",
  "Corner Kicks",
];

function watch(server: TestServer) {
  const [home, away] = [
    server.standIn.team({ name: "Reds" }),
    server.standIn.team({ name: "Blues" }),
  ];
  const match = server.standIn.match({ home, away });
  return {
    match,
    /** `totals` are pairs in the order of `names`, as in "2-0 1-0 1-0 0-1 0-0". */
    report: async (totals: string, wait = MINUTE) => {
      const pairs = totals
        .split(" ")
        .map((pair) => pair.split("-").map(Number) as [number, number]);
      match.statistics(Object.fromEntries(pairs.map((pair, index) => [names[index], pair])));
      server.clock.advance(wait);
      await server.runDueJobs("live-scores", "match-details");
    },
    lines: async () => {
      const { events } = await detailOf(server, match);
      return events.slice(1).map(({ minute, text }) => `${minute ?? "-"} ${text}`);
    },
  };
}

describeOnEachDatabase("commentary from the statistics", (start) => {
  it("tells each shot once, at its minute, and sums up the half and the match", async () => {
    const { match, report, lines } = watch(await start());
    match.playTo(3);
    await report("1-0 0-0 1-0 0-0 0-0");
    match.playTo(9);
    await report("1-1 0-1 1-0 1-0 0-2");
    match.playTo(20).goal("home", { minute: 20, player: { id: 9, name: "Nine" } });
    await report("2-1 1-1 1-0 1-0 0-2");
    match.halfTime().statistics({ "Ball Possession": ["55%", "45%"] });
    await report("2-1 1-1 1-0 1-0 0-2");
    match.playTo(50);
    await report("2-2 1-2 1-0 1-0 0-2");
    match.finish().statistics({ expected_goals: ["1.20", "0.45"] });
    await report("2-2 1-2 1-0 1-0 0-2");

    expect(await lines()).toEqual([
      "3 Reds shoot, but miss the target. Shots: 1–0.",
      "9 The Reds goalkeeper makes a save.",
      "9 Blues win 2 corners. Corners: 0–2.",
      "20 Goal! Nine (Reds) breaks the deadlock. Reds 1–0 Blues.",
      "- The first half in figures: possession 55–45% · shots 2–1 · on target 1–1 · corners 0–2.",
      "45 Half-time. Reds 1–0 Blues.",
      "46 The second half is under way.",
      "50 Blues get a shot on target. Shots: 2–2.",
      "- The match in figures: possession 55–45% · shots 2–2 · on target 1–2 · corners 0–2 · expected goals 1.20–0.45.",
      "- Full time. Reds 1–0 Blues.",
    ]);
  });

  it("gives no minute to what it did not see happen, and drops what is taken back", async () => {
    const { match, report, lines } = watch(await start());
    match.playTo(25);
    await report("5-2 0-0 5-2 0-0 1-0");
    match.playTo(26);
    await report("5-2 0-0 5-2 0-0 2-0");
    expect(await lines()).toEqual([
      "25 So far: shots 5–2 · on target 0–0 · corners 1–0.",
      "26 Reds win a corner. Corners: 2–0.",
    ]);
    match.playTo(40);
    await report("7-2 0-0 7-2 0-0 1-0", 14 * MINUTE);
    expect(await lines()).toEqual([
      "25 So far: shots 5–2 · on target 0–0 · corners 1–0.",
      "40 So far: shots 7–2 · on target 0–0 · corners 1–0.",
    ]);
  });
});
