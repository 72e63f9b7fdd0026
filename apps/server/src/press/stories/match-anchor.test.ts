import type { Language } from "@football/domain/languages";
import { HOUR } from "@football/domain/time";
import { expect, it } from "vitest";
import { catalog } from "../../../test/tagging-catalog";
import { createTagger } from "../tagging/tagger";
import { anchorToMatch } from "./match-anchor";
import { Schedule } from "./schedule";

const tagger = createTagger(catalog);
const KICKOFF = Date.UTC(2026, 8, 15, 19);
const schedule = new Schedule([
  { id: "tie", homeTeamId: "arsenal", awayTeamId: "benfica", kickoff: KICKOFF },
  { id: "next", homeTeamId: "united", awayTeamId: "arsenal", kickoff: KICKOFF + 70 * HOUR },
]);

function anchor(hours: number, language: Language, title: string) {
  const article = { language, title, text: "", publishedAt: KICKOFF + hours * HOUR };
  return anchorToMatch(article, tagger.tag(article), schedule);
}

it.each<[number, Language, string, string]>([
  [-30, "pt", "Benfica quer surpreender o Arsenal em Londres", "tie preview"],
  [-20, "en", "Odegaard injury doubt for Arsenal against Benfica", "tie team_news"],
  [-1, "fr", "Arsenal : la compo officielle", "tie team_news"],
  [1, "en", "Odegaard scores a stunning goal", "tie report"],
  [3, "es", "El Arsenal gana con autoridad", "tie report"],
  [3, "pt", "Treinador do Benfica: «Merecíamos mais»", "tie report"],
  [5, "en", "Arsenal v Benfica preview and prediction", "tie preview"],
  [20, "en", "Arsenal turn their minds to Manchester United", "next preview"],
])("%i hours from kickoff, in %s, ties %s to its match", (hours, language, title, expected) => {
  const [matchId, role] = expected.split(" ");
  expect(anchor(hours, language, title)).toEqual({ matchId, role });
});

it.each<[number, string]>([
  [-100, "Arsenal v Benfica: how the two sides compare"],
  [60, "Arsenal beat Benfica"],
  [-5, "Arsenal make £60m bid to sign Benfica midfielder"],
  [2, "Arsenal unveil plans to expand their stadium"],
  [2, "Arsenal beat Bayern in friendly"],
  [2, "Arsenal Women beat Benfica"],
  [-4, "Arsenal U-19 beat Benfica in the Youth League"],
])("%i hours from kickoff leaves alone: %s", (hours, title) => {
  expect(anchor(hours, "en", title)).toBeUndefined();
});
