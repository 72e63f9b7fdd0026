import type { Language } from "@football/domain/languages";
import { describe, expect, it } from "vitest";
import { catalog } from "../../../test/tagging-catalog";
import { createTagger } from "../tagging/tagger";
import { profileOf } from "./profile";
import { createStoryIndex, STORY_WINDOW, type StoryArticle } from "./story-index";
import { StoryShelf } from "./story-shelf";

const tagger = createTagger(catalog);
const NOON = Date.UTC(2026, 7, 8, 12);

function articleOf(id: string, language: Language, title: string): StoryArticle {
  const tags = tagger.tag({ language, title, text: "" });
  return { ...tags, id, language, title, publishedAt: NOON };
}

const bid = articleOf("bid", "en", "Barcelona make £60m bid for Arsenal captain Odegaard");
const offer = articleOf("offer", "en", "Odegaard transfer: Arsenal reject Barcelona offer");
const oferta = articleOf("oferta", "es", "El Barça negocia con el Arsenal el fichaje de Odegaard");
const offre = articleOf("offre", "fr", "Mercato : offre du Barça à Arsenal pour Odegaard");
const stadium = articleOf("stadium", "en", "Arsenal unveil plans to expand their stadium");
const win = articleOf("win", "en", "Arsenal beat Benfica 3-0 in a friendly");

describe("the story index", () => {
  it("joins one story across publishers and languages", () => {
    const index = createStoryIndex();
    expect([bid, offer, oferta, offre].map((article) => index.assign(article))).toEqual([
      "bid",
      "bid",
      "bid",
      "bid",
    ]);
  });

  it("keeps stories about one club apart", () => {
    const index = createStoryIndex();
    expect([bid, stadium, win, offer].map((article) => index.assign(article))).toEqual([
      "bid",
      "stadium",
      "win",
      "bid",
    ]);
    expect(index.takeMerges()).toEqual([]);
  });

  it.each([
    "Transfer gossip: Barcelona bid for Arsenal captain Odegaard, Inter want Neuer",
    "Barcelona bid for Arsenal captain Odegaard, Neuer and Lautaro",
    "Arsenal seek Odegaard replacement as Barcelona make £60m bid",
  ])("keeps a round-up or the search for a successor out of a move: %s", (title) => {
    const index = createStoryIndex();
    for (const article of [bid, offer]) index.assign(article);
    expect(index.assign(articleOf("other", "en", title))).toBe("other");
  });

  it("files a gossip column under the one move of its headline", () => {
    const index = createStoryIndex();
    const mover = bid.playerIds[0];
    const column = articleOf("column", "en", "Barcelona bid for Odegaard - Sunday's gossip");
    index.assign({ ...bid, mover });
    const summary = "Inter want Neuer, and Bayern Munich consider Lautaro.";
    expect(index.assign({ ...column, summary, mover })).toBe("bid");
  });

  it("joins a friendly by an opponent outside the catalogue, and the club of the address", () => {
    const index = createStoryIndex();
    const url = "https://paper.example/futbol/fc-barcelona/20260808/cronica.html";
    index.assign(articleOf("result", "es", "El Barça golea al Feyenoord en un amistoso"));
    const bare = articleOf("bare", "es", "Goleada al Feyenoord en el último amistoso");
    expect(index.assign({ ...bare, url })).toBe("result");
  });

  it("keeps a club's next match apart from its last", () => {
    const stock = "Odegaard starts, confirmed lineups, kick-off time and TV channel";
    const index = createStoryIndex();
    for (const id of ["last", "copy", "another copy"]) {
      index.assign(articleOf(id, "en", `Arsenal v Benfica: ${stock}`));
    }
    const next = articleOf("next", "en", `Arsenal v Inter: ${stock}`);
    expect(index.assign({ ...next, publishedAt: NOON + STORY_WINDOW / 2 })).toBe("next");
  });

  it("gives a fixture one story however it is worded, and another fixture its own", () => {
    const index = createStoryIndex();
    const articles = [
      { ...win, matchId: "1" },
      { ...articleOf("quote", "pt", "«Merecíamos mais», diz o capitão"), matchId: "1" },
      { ...win, id: "rematch", matchId: "2" },
    ];
    expect(articles.map((article) => index.assign(article))).toEqual(["win", "win", "rematch"]);
  });

  it("joins the reports of one player's move, however little else they share", () => {
    const index = createStoryIndex();
    const reports = [
      articleOf("first", "pt", "Águias pensam em Brandqvist para o meio-campo"),
      articleOf("second", "fr", "Une offre imminente pour le Suédois"),
    ];
    const stories = reports.map((report) =>
      index.assign({ ...report, category: "transfer", mover: "name:brandqvist" }),
    );
    expect(stories).toEqual(["first", "first"]);
  });

  it("opens a new story once the old one has gone quiet", () => {
    const index = createStoryIndex();
    index.assign(bid);
    expect(index.assign({ ...offer, publishedAt: NOON + STORY_WINDOW + 1 })).toBe("offer");
  });

  it("forgets an article's earlier wording when it is tagged again", () => {
    const index = createStoryIndex();
    index.assign(bid);
    index.assign({ ...stadium, id: bid.id });
    expect(index.assign(offer)).toBe("offer");
  });

  it("carries on from stored stories after a restart", () => {
    const index = createStoryIndex();
    index.restore(bid, "stored");
    expect(index.assign(offer)).toBe("stored");
  });

  it("reports, once, two stories that prove to be one", () => {
    const index = createStoryIndex();
    index.restore(bid, "larger");
    index.restore(offer, "larger");
    index.restore(oferta, "smaller");
    expect(index.assign(offre)).toBe("larger");
    expect(index.takeMerges()).toEqual([{ from: "smaller", into: "larger" }]);
    expect(index.takeMerges()).toEqual([]);
  });

  it("forgets old articles", () => {
    const index = createStoryIndex();
    index.assign(bid);
    index.forgetBefore(NOON + 1);
    expect(index.assign(offer)).toBe("offer");
  });
});

describe("the story shelf", () => {
  it("finds a club no rarer for one story holding all its articles", () => {
    const [together, apart] = [new StoryShelf(), new StoryShelf()];
    for (const article of [bid, offer, stadium, win]) {
      together.put(profileOf(article), "one");
      apart.put(profileOf(article), article.id);
    }
    expect(together.rarity("club", "Arsenal")).toBe(apart.rarity("club", "Arsenal"));
    expect(together.rarity("club", "Arsenal")).toBeLessThan(together.rarity("club", "Benfica"));
  });
});
