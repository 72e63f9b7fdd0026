import { DAY } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { answer, importAll } from "../../../test/match-day";
import { displayName, shortTeamName } from "./names";

const paramsOf = ({ id }: { id: number }) => ({ params: { id: String(id) } });

describeOnEachDatabase("the catalogue", (start) => {
  it("serves competitions, tables, teams and players, and keeps them through empty replies", async () => {
    const server = await start();
    const { standIn, call } = server;
    const everton = standIn.team({ name: "Everton" });
    const luton = standIn.team({ name: "Luton" });
    standIn.match({ home: everton, competition: 3 });
    standIn.standings({
      rows: [
        { team: luton, win: 1 },
        { team: everton, win: 2, points: -2 },
      ],
    });
    standIn.standings({ group: "Annual", rows: [{ team: everton, win: 2 }] });
    standIn.standings({ competition: 140, rows: [{ team: luton }] });
    await importAll(server);
    answer(server, "/standings", []);
    answer(server, "/teams", []);
    answer(server, "/players", []);
    await importAll(server);

    const competitions = (await call("GET /competitions")).items;
    expect(competitions.filter(({ season }) => season === String(standIn.season))).toHaveLength(20);
    expect(competitions.filter(({ hasStandings }) => !hasStandings)).toMatchObject([{ id: "531" }]);
    const tableOf = async (id: number) =>
      (await call("GET /competitions/:id/standings", paramsOf({ id }))).items;
    expect(await tableOf(39)).toMatchObject([
      { position: 1, team: { name: "Luton" }, points: 3 },
      { position: 2, team: { name: "Everton" }, points: -2 },
      { group: "Annual", position: 1, team: { name: "Everton" } },
    ]);
    expect(await tableOf(140)).toEqual([]);
    await expect(tableOf(999)).rejects.toMatchObject({ status: 404 });

    const team = await call("GET /teams/:id", paramsOf(everton));
    expect(team.competitionIds).toEqual(["39", "3"]);
    expect(team.squad).toHaveLength(18);
    const keeper = everton.shirt(1);
    expect(await call("GET /players/:id", paramsOf(keeper))).toMatchObject({
      name: `${keeper.firstname} ${keeper.lastname}`,
      position: "goalkeeper",
      nationality: expect.any(String),
      team: { name: "Everton" },
    });
  });

  it("gives a player his club before his country, and follows him when he moves", async () => {
    const server = await start();
    const { standIn } = server;
    const player = { id: 7, firstname: "Martin", lastname: "Ødegaard" };
    const buyer = standIn.team({ name: "Arsenal" });
    const seller = standIn.team({ name: "Real Madrid", competition: 140, players: [player] });
    const norway = standIn.team({
      name: "Norway",
      competition: 5,
      national: true,
      players: [player],
    });
    const clubAfterImport = async () => {
      server.clock.advance(DAY);
      await importAll(server);
      return (await server.call("GET /players/:id", paramsOf(player))).teamId;
    };

    expect(await clubAfterImport()).toBe(String(seller.id));
    buyer.addPlayer(player);
    expect(await clubAfterImport()).toBe(String(buyer.id));
    const { squad } = await server.call("GET /teams/:id", paramsOf(norway));
    expect(squad).toMatchObject([{ name: "Martin Ødegaard" }]);
  });
});

describe("search", () => {
  it("ignores case, accents and word order, knows nicknames, and puts the likeliest first", async () => {
    const server = await startTestServer();
    const players = [
      { firstname: "Martin", lastname: "Ødegaard" },
      { firstname: "Kenan", lastname: "Yıldız" },
      { firstname: "Łukasz", lastname: "O'Reilly" },
    ];
    const team = (name: string, competition: number, country: string, squad: typeof players = []) =>
      server.standIn.team({ name, competition, country, players: squad });
    team("Barcelona SC", 11, "Ecuador");
    team("Barcelona", 140, "Spain", players);
    team("Tottenham", 39, "England");
    team("Beşiktaş", 203, "Turkey");
    await importAll(server);
    const found = async (q: string) => {
      const { teams, players } = await server.call("GET /search", { query: { q } });
      return [...teams, ...players].map(({ name }) => name);
    };

    expect(await found("barc")).toEqual(["Barcelona", "Barcelona SC"]);
    expect(await found("BESIKTAS")).toEqual(["Beşiktaş"]);
    expect(await found("spurs")).toEqual(["Tottenham"]);
    expect(await found("odegaard mar")).toEqual(["Martin Ødegaard"]);
    expect(await found("yildiz")).toEqual(["Kenan Yıldız"]);
    expect(await found("lukasz o’rei")).toEqual(["Łukasz O'Reilly"]);
    expect(await found("%_")).toEqual([]);
  });
});

describe("names", () => {
  it.for([
    ["Y. Mina", "Yerry Fernando", "Yerry Mina"],
    ["E. Martínez", "Damián Emiliano", "Emiliano Martínez"],
    ["Á. Correa", "Angel Martín", "Angel Correa"],
    ["Ederson", "Ederson Santana", "Ederson"],
    ["K. Dolberg", null, "K. Dolberg"],
  ] as const)("spells out %s", ([name, firstName, expected]) => {
    expect(
      displayName({ id: "1", name, firstName, lastName: null, nationality: null, birthDate: null }),
    ).toBe(expected);
  });

  it("shortens only a long club name", () => {
    const names = ["AC Milan", "1. FC Heidenheim", "Club Brugge KV", "Manchester United"];
    expect(names.map(shortTeamName)).toEqual([
      "AC Milan",
      "Heidenheim",
      "Club Brugge",
      "Man United",
    ]);
  });
});
