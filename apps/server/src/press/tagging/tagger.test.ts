import type { Language } from "@football/domain/languages";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { catalog } from "../../../test/tagging-catalog";
import { createTagger } from "./tagger";
import type { Beat, Meeting } from "./types";
import { teamAliases } from "../../football/catalog/known-teams/team-aliases";

const tagger = createTagger(catalog);
const tag = (language: Language, title: string, text = "") => tagger.tag({ language, title, text });

describe("teams", () => {
  it.each<[Language, string, string[]]>([
    ["en", "Man Utd hold the Gunners at Old Trafford", ["united", "arsenal"]],
    ["es", "El Bayern de Múnich golea al Barça", ["bayern", "barcelona"]],
    ["pt", "Galo vence o Inter pelo Brasileirão", ["mineiro", "internacional"]],
    ["fr", "L'Inter s'impose à Nice", ["inter", "nice"]],
    ["pt", "Sporting vence Benfica no dérbi", ["sporting", "benfica"]],
    ["es", "El Sporting de Gijón ficha a un delantero", ["gijon"]],
    ["fr", "L'Allemagne bat le Portugal en Ligue des nations", ["germany", "portugal"]],
    ["en", "Eastmere Rovers beat Arsenal", ["eastmere", "arsenal"]],
  ])("finds them by any name in %s: %s", (language, title, teamIds) => {
    expect(tag(language, title).teamIds).toEqual(teamIds);
  });

  it.each<[Language, string, string[]]>([
    ["en", "Nice finish from Saka earns Arsenal a nice win", ["arsenal"]],
    ["en", "Messi scores twice for Inter Miami", []],
    ["es", "El Barcelona de Guayaquil gana en Ecuador", []],
    ["en", "Arsenal will hold their training camp in Portugal", ["arsenal"]],
    ["pt", "Benfica já está no hotel no Porto para o jogo da Liga", ["benfica"]],
    ["pt", "Câmara do Porto recebe os campeões de futebol do Sporting", ["sporting"]],
    ["pt", "Benfica B perde na II Liga", []],
  ])("leaves out words, places and other sides in %s: %s", (language, title, teamIds) => {
    expect(tag(language, title).teamIds).toEqual(teamIds);
  });

  it("gives the search a club's other names, by its country", () => {
    const barcelonaOf = (country: string) =>
      teamAliases({ name: "Barcelona", country, national: false });
    expect(barcelonaOf("Spain")).toContain("Barça");
    expect(barcelonaOf("Ecuador")).not.toContain("Barça");
  });
});

describe("players", () => {
  it.each<[string, string, string[]]>([
    ["Manuel Neuer saves a penalty", "", ["neuer"]],
    ["Neuer keeps Bayern in it", "", ["neuer"]],
    ["Odegaard returns for Arsenal", "", ["odegaard"]],
    ["Martinez scores for Inter in Serie A", "", ["lautaro"]],
    ["Lisandro Martinez injured in training", "", ["lisandro"]],
    ["Kirchhorst scores twice for Bayern", "", ["emil"]],
    ["Kirchhorst linked with Bayern", "Jonas Kirchhorst could leave in the summer.", ["jonas"]],
  ])("tells who is meant: %s", (title, text, playerIds) => {
    expect(tag("en", title, text).playerIds).toEqual(playerIds);
  });

  it.each(["Roberto Martinez names his Portugal squad", "Thomas Neuer is the new chairman"])(
    "takes no namesake for a player: %s",
    (title) => {
      expect(tag("en", title).playerIds).toEqual([]);
    },
  );
});

describe("topic", () => {
  it.each<[Language, string, string]>([
    ["en", "Bayern make £60m bid to sign Odegaard from Arsenal", "transfer"],
    ["es", "El Barça negocia el fichaje de Lautaro", "transfer"],
    ["pt", "Benfica contrata avançado ao Sporting por 20 milhões", "transfer"],
    ["fr", "Mercato : Nice boucle le transfert d'un milieu", "transfer"],
    ["en", "Neuer signs new contract extension at Bayern", "news"],
    ["fr", "Nice s'impose face à l'Inter", "news"],
  ])("tells transfers from other news in %s: %s", (language, title, category) => {
    expect(tag(language, title).category).toBe(category);
  });

  it.each([
    ["Sporting vence Benfica por 31-28", "Leões isolam-se na liderança"],
    ["Benfica contrata poste norte-americano", "Tem 2,08 metros e assina por um ano"],
    ["Benfica reforça-se com poste que passou pelo Sporting", ""],
    ["Sporting goleia na Liga Placard", ""],
    ["Kiko Costa renova com o Sporting", ""],
    ["Portugal conquista título no futebol de praia", ""],
  ])("knows a club's other sides by their words, people and scores: %s", (title, text) => {
    expect(tag("pt", title, text).football).toBe(false);
  });

  it.each<[Language, string]>([
    ["pt", "Sporting vence Benfica por 3-1"],
    ["pt", "Benfica elimina Sporting nos penáltis (7-6)"],
    ["pt", "Benfica mostra a camisola para 25-26"],
    ["en", "Vinicius Jr and Real Madrid agree new contract"],
  ])("keeps football that could pass for another sport in %s: %s", (language, title) => {
    expect(tag(language, title).football).toBe(true);
  });

  it("lets the feed and our fixtures decide what the words leave open", () => {
    const isFootball = (title: string, beat?: Beat, meeting?: Meeting) =>
      tagger.tag({ language: "pt", title, text: "", beat }, () => meeting).football;
    const [vague, derby] = ["Uma noite para esquecer", "Sporting bate Benfica por 5-4"];
    expect([isFootball(vague, "football"), isFootball(vague, "general")]).toEqual([true, false]);
    expect(isFootball(derby, "sport", "scheduled")).toBe(true);
    expect(isFootball(derby, "sport", "unscheduled")).toBe(false);
  });

  it.each<[string[], boolean]>([
    [["Deportes", "Balonmano"], false],
    [["Deportes > Fútbol Sala", "Fútbol"], false],
    [["Racing", "Fútbol"], true],
    [["Fútbol", "Baloncesto"], true],
  ])("takes the sport from the categories %j", (categories, football) => {
    const article = { language: "es", title: "El Barça ficha a un delantero", text: "" } as const;
    expect(tagger.tag({ ...article, categories }).football).toBe(football);
  });

  it("tags no club in another sport", () => {
    const tags = tag("es", "El Barça gana en la Euroliga de baloncesto con un triple final");
    expect(tags).toMatchObject({ football: false, teamIds: [] });
  });

  it.each<[Language, string]>([
    ["en", "Singer announces a new album and a world tour"],
    ["es", "El Gobierno sube los impuestos a la vivienda"],
    ["pt", "Bolsa fecha em queda com receio da inflação"],
    ["pt", "Hotel de luxo no Porto vendido por 30 milhões"],
    ["pt", "Filha de cantora nasceu no Porto"],
    ["pt", "Deputados do PS exigem explicações ao líder do partido"],
    ["fr", "Un musée rouvre ses portes après deux ans de travaux"],
  ])("takes general news for no football in %s: %s", (language, title) => {
    expect(tag(language, title).football).toBe(false);
  });

  it.each<[Language, string]>([
    ["en", "Striker scores twice in the derby as the manager eases the pressure"],
    ["pt", "Avançado marca dois golos no regresso ao onze"],
  ])("keeps football that names nobody in %s: %s", (language, title) => {
    expect(tag(language, title).football).toBe(true);
  });

  it.each([
    ["/baloncesto/acb/20260701/fichaje.html", { football: false, teamIds: [] }],
    ["/futbol/futbol-sala/fichaje.html", { football: false, teamIds: [] }],
    ["/futbol/futbol-femenino/fichaje.html", { football: true, women: true, teamIds: [] }],
    ["/futbol/racing/fichaje.html", { women: false, teamIds: ["barcelona"] }],
    ["/noticias/tenis", { women: false, teamIds: ["barcelona"] }],
  ])("takes the sport from the folders of %s", (path, expected) => {
    const title = "El Barça ficha a Olle Brandqvist";
    const url = `https://diario.example${path}`;
    expect(tagger.tag({ language: "es", title, text: "", url })).toMatchObject(expected);
  });

  it("keeps women's football off the men's teams", () => {
    const tags = tag("en", "Arsenal Women go top of the WSL");
    expect(tags).toMatchObject({ football: true, women: true, teamIds: [] });
  });
});

describe("mentions", () => {
  it("point at the words as written", () => {
    const article = { title: "⚽ Ødegaard's Arsenal", text: "Le Bayern München insiste." };
    const { mentions } = tag("fr", article.title, article.text);
    expect(mentions.map(({ field, start, end }) => article[field].slice(start, end))).toEqual([
      "Ødegaard",
      "Arsenal",
      "Bayern München",
    ]);
  });

  it("lie within any text, apart from each other, and account for every tag", () => {
    const names = [...catalog.teams, ...catalog.players].map(({ name }) => name);
    const text = fc
      .array(fc.oneof(fc.constantFrom(...names), fc.string({ unit: "binary", maxLength: 4 })))
      .map((pieces) => pieces.join(" "));
    fc.assert(
      fc.property(text, (title) => {
        const { mentions, teamIds, playerIds } = tag("en", title);
        mentions.forEach(({ start, end }, index) => {
          expect(start).toBeGreaterThanOrEqual(mentions[index - 1]?.end ?? 0);
          expect(title.slice(start, end)).toHaveLength(end - start);
        });
        expect(new Set(mentions.map(({ id }) => id))).toEqual(new Set([...teamIds, ...playerIds]));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
