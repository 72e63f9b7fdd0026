import { expect, it } from "vitest";
import { startTestServer } from "../../../test/harness";
import { importAll } from "../../../test/match-day";
import { storeSquad } from "./store-players";

it("finds what fans type, and puts it first", async () => {
  const server = await startTestServer();
  const clubs = {
    England: ["Arsenal", "Liverpool"],
    France: ["Marseille"],
    Belgium: ["Lommel United"],
    Germany: ["Bayern München", "Bayer Leverkusen"],
    Italy: ["Napoli"],
    Spain: ["Sevilla", "Las Palmas"],
  };
  for (const [country, names] of Object.entries(clubs)) {
    for (const name of names) server.standIn.team({ name, country });
  }
  const france = server.standIn.team({ name: "France", national: true, competition: 5 });
  await importAll(server);
  const squad = ["E. Haaland", "M. Haaland", "E. Hazard"].map((name, index) => ({
    id: String(index + 1),
    name,
    age: null,
    number: null,
    position: null,
    photoUrl: null,
  }));
  await storeSquad(server.db, String(france.id), squad, server.clock.now());
  await server.context.changes.announce("catalog");
  const search = (q: string) => server.call("GET /search", { query: { q } });

  const teams = {
    "the Gunners": "Arsenal",
    "Les Bleus": "France",
    "l'OM": "Marseille",
    "l’OM": "Marseille",
    "Liverpool FC": "Liverpool",
    "FC Bayern": "Bayern München",
    "Bayern de Munique": "Bayern München",
    Séville: "Sevilla",
    Nápoles: "Napoli",
    las: "Las Palmas",
  };
  for (const [typed, name] of Object.entries(teams)) {
    expect((await search(typed)).teams[0]?.name, typed).toBe(name);
  }
  for (const typed of ["Erling Haaland", "Erling Haa", "Haaland Erling"]) {
    expect((await search(typed)).players.map(({ name }) => name)).toEqual(["E. Haaland"]);
  }
  expect((await search("Erling Zidane")).players).toEqual([]);
  expect((await search("Ha Mbappé")).players).toEqual([]);
  for (const typed of ["Champions League", "ligue des champions", "la Champions"]) {
    expect((await search(typed)).competitionIds, typed).toEqual(["2"]);
  }
});
