import { readFileSync } from "node:fs";
import type { Language } from "@football/domain/languages";
import { knownTeams } from "@football/server/football/catalog/known-teams/known-teams";
import type { Move } from "@football/server/press/rumors/move";
import { readMove, readMoves } from "@football/server/press/rumors/reading/read-move";
import { createTagger } from "@football/server/press/tagging/tagger";
import { parse } from "csv-parse/sync";
import { isSettled } from "./score";

/** A headline that is easy to misread. */
export interface Trap {
  lang: Language;
  /** "open", "none", "not PLAYER>CLUB", or each move as "PLAYER>CLUB:STAGE", joined by commas. */
  right: string;
  kind: string;
  headline: string;
}

/** The invented players of the headlines, with their clubs. */
const players = Object.entries({
  "Mateo Lindqvarn": "Ajax",
  "Sam Okonjwe": "Brighton & Hove Albion",
  "Tiago Valadim": "FC Porto",
  "Bastien Ferroux": "Olympique Lyonnais",
  "Dario Quintanel": "Real Sociedad",
  "Ivo Brandrup": "Aston Villa",
  "Teo Marzolini": "Juventus",
  "Nuno Valcarce": "Benfica",
  "Remo Castelvi": "Monaco",
  "Caio Zambrote": "Palmeiras",
}).map(([name, teamId]) => ({ id: name, name, teamId, nationality: null }));

const tagger = createTagger({
  teams: knownTeams.map(({ name, country, national }) => ({ id: name, name, country, national })),
  players,
});

export function readTraps(file: string | URL): Trap[] {
  const options = { delimiter: "\t", quote: false, comment: "#", comment_no_infix: true };
  return parse<Trap>(readFileSync(file), { ...options, columns: true });
}

function isOf({ player, to }: Move, pair: string): boolean {
  const [surname = "", club = ""] = pair.split(">");
  return Boolean(player?.name.endsWith(surname) && to?.id?.includes(club));
}

export interface Verdict {
  right: boolean;
  /** It states a deal that the headline does not. */
  falseDeal: boolean;
  moves: string[];
}

export function judge({ lang, right, headline }: Trap): Verdict {
  const article = { title: headline, text: "", language: lang };
  const tags = tagger.tag(article);
  const clear = readMoves(article, tags);
  const read = [readMove(article, tags) ?? [], clear].flat();
  const moves = read.map(({ player, to, stage }) => `${player?.name}>${to?.id}:${stage}`);
  if (right === "open" || right === "none") {
    const falseDeal = read.some(isSettled);
    return { moves, falseDeal, right: !falseDeal && (right === "open" || clear.length === 0) };
  }
  if (right.startsWith("not ")) {
    const barred = read.filter((move) => isOf(move, right.slice("not ".length)));
    return { moves, falseDeal: barred.some(isSettled), right: barred.length === 0 };
  }
  const expected = right.split(",").map((each) => each.split(":") as [string, string]);
  const deals = expected.filter(([, stage]) => stage === "agreed" || stage === "official");
  return {
    moves,
    falseDeal: clear.some((move) => isSettled(move) && !deals.some(([pair]) => isOf(move, pair))),
    right: expected.every(([pair, stage]) =>
      clear.some((move) => isOf(move, pair) && move.stage === stage),
    ),
  };
}

export function scoreTraps(traps: Trap[]): Record<string, number> {
  const verdicts = traps.map(judge);
  return {
    headlines: traps.length,
    right: verdicts.filter(({ right }) => right).length,
    falseDeals: verdicts.filter(({ falseDeal }) => falseDeal).length,
  };
}
