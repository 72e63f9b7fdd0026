import { DAY, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../../test/harness";
import { importAll } from "../../../../test/match-day";
import type { TestServer } from "../../../../test/test-server";
import { transferMarket } from "../../../../test/transfer-market";

async function transferAlerts(server: TestServer) {
  await server.runJobs("transfer-alerts");
  const { transfers = [] } = await server.call("GET /alerts", { query: { after: "0" } });
  return transfers.map(
    ({ player, to, stage, confirmed }) =>
      `${player.name} ${to.name} ${confirmed ? "confirmed" : stage}`,
  );
}

describeOnEachDatabase("done deals", (start) => {
  it("come from the provider's records, with no article read", async () => {
    const server = await start();
    const { porto, arsenal, juventus, valadim, quaresmo } = await transferMarket(server);
    const { standIn, call } = server;
    const daysAgo = (days: number) => server.clock.now() - days * DAY;
    const loan = { player: quaresmo, from: porto, to: juventus, type: "Loan" };
    standIn.transfer({ ...loan, date: daysAgo(300) });
    standIn.transfer({ ...loan, from: juventus, to: porto, type: null, date: daysAgo(30) });
    standIn.transfer({ ...loan, date: daysAgo(9) });
    standIn.transfer({ ...loan, date: daysAgo(8) });
    standIn.transfer({
      player: valadim,
      from: porto,
      to: arsenal,
      type: "€ 7.2M",
      date: daysAgo(1),
    });
    server.clock.advance(8 * DAY);
    await importAll(server);

    const deals = async (query = {}) => (await call("GET /transfers", { query })).items;
    expect(await deals()).toMatchObject([
      {
        player: { name: "Tiago Valadim" },
        from: { id: "212" },
        to: { id: "42" },
        date: new Date(daysAgo(9)).toISOString().slice(0, 10),
        kind: "permanent",
        fee: { amount: 7.2e6, currency: "EUR" },
        rumorId: null,
      },
      { to: { id: "496" }, kind: "loan", fee: null },
      { to: { id: "496" }, kind: "loan" },
    ]);
    expect(await deals({ competition: "39" })).toHaveLength(1);
    expect(await deals({ competition: "61" })).toHaveLength(0);
    expect(await deals({ teams: "42", players: String(quaresmo.id) })).toHaveLength(3);
    const window = await call("GET /teams/:id/rumors", { params: { id: "212" } });
    expect([window.arrivals.length, window.departures.length]).toEqual([0, 2]);
  });

  it("and rumors alert once when corroborated, denied or confirmed", async () => {
    const server = await start();
    const { report, porto, arsenal, valadim } = await transferMarket(server);
    expect(await transferAlerts(server)).toEqual([]);
    const later = async (action: () => Promise<unknown>) => {
      server.clock.advance(6 * MINUTE);
      await action();
      return transferAlerts(server);
    };

    expect(await later(() => report("en", "Arsenal agree fee for Tiago Valadim"))).toEqual([]);
    expect(await later(() => report("pt", "Arsenal chega a acordo por Tiago Valadim"))).toEqual([
      "Tiago Valadim Arsenal agreed",
    ]);
    expect(
      await later(() => report("es", "El Arsenal cierra el fichaje de Tiago Valadim")),
    ).toEqual([]);
    expect(await later(() => report("en", "Arsenal's move for Tiago Valadim collapses"))).toEqual([
      "Tiago Valadim Arsenal denied",
    ]);
    server.standIn.transfer({ player: valadim, from: porto, to: arsenal });
    server.clock.advance(8 * DAY);
    expect(await later(() => importAll(server))).toEqual(["Tiago Valadim Arsenal confirmed"]);
    expect(await later(() => server.restart())).toEqual([]);
  });

  it("set off no alert for what had happened before the first import", async () => {
    const server = await start();
    const { porto, arsenal, valadim } = await transferMarket(server);
    await transferAlerts(server);
    const date = server.clock.now() - 3 * DAY;
    server.standIn.transfer({ player: valadim, from: porto, to: arsenal, date });
    server.clock.advance(8 * DAY);
    await importAll(server);
    expect((await server.call("GET /transfers", { query: {} })).items).toHaveLength(1);
    expect(await transferAlerts(server)).toEqual([]);
  });
});
