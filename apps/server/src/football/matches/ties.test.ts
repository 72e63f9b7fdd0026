import { DAY, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { detailOf, importAll, listenForAlerts, poll } from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";

function drawTie({ standIn, clock }: TestServer) {
  const paris = standIn.team({ name: "Paris", competition: 2 });
  const sevilla = standIn.team({ name: "Sevilla", competition: 2 });
  const round = { competition: 2, round: "Quarter-finals" };
  const first = standIn.match({
    ...round,
    home: paris,
    away: sevilla,
    kickoff: clock.now() - 7 * DAY,
  });
  const second = standIn.match({
    ...round,
    home: sevilla,
    away: paris,
    kickoff: clock.now() + MINUTE,
  });
  return { first: first.finish({ home: 2, away: 0 }), second, parisId: String(paris.id) };
}

describeOnEachDatabase("a tie of two legs", (start) => {
  it("has its aggregate in the match, the commentary and each alert", async () => {
    const server = await start();
    const { first, second, parisId } = drawTie(server);
    await importAll(server);
    const newAlerts = await listenForAlerts(server);
    expect(await detailOf(server, first)).toMatchObject({ leg: 1 });
    expect(await detailOf(server, second)).toMatchObject({
      leg: 2,
      aggregate: { home: 0, away: 2 },
    });

    server.clock.advance(2 * MINUTE);
    second.kickOff();
    await poll(server);
    second.goal("home", { minute: 10, player: { id: 9, name: "Nine" } });
    await poll(server);
    second.finish();
    await poll(server);

    expect(
      (await newAlerts()).map(({ type, aggregate, tieWinnerId }) => [type, aggregate, tieWinnerId]),
    ).toEqual([
      ["kickoff", { home: 0, away: 2 }, undefined],
      ["goal", { home: 1, away: 2 }, undefined],
      ["full_time", { home: 1, away: 2 }, parisId],
    ]);
    const { events, tieWinnerId } = await detailOf(server, second);
    expect(tieWinnerId).toBe(parisId);
    expect(events[0]?.text).toContain("First leg: Paris 2–0 Sevilla.");
    expect(events.at(-1)?.text).toBe(
      "Full time. Sevilla 1–0 Paris. Aggregate: 1–2. Paris win the tie.",
    );
    expect((await detailOf(server, second, "fr")).events[1]?.text).toContain("Séville 1–0 Paris.");
  });

  it("follows a corrected first leg, and names no winner of a level tie", async () => {
    const server = await start();
    const { first, second } = drawTie(server);
    second.finish({ home: 1, away: 0 });
    await importAll(server);
    await detailOf(server, second);
    first.finish({ home: 1, away: 0 });
    server.clock.advance(MINUTE);
    await importAll(server);
    const { aggregate, tieWinnerId } = await detailOf(server, second);
    expect([aggregate, tieWinnerId]).toEqual([{ home: 1, away: 1 }, undefined]);
  });
});
