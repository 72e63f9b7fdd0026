import { inAnyLanguage } from "../lexicon/cue-words";
import type { Language } from "@football/domain/languages";
import { itemsOf } from "../../../football/catalog/known-teams/notation";
import { lookalikes, nonPlayers } from "../lexicon/people";
import { continuesName, keysOf, nameKey, type Word } from "../../../football/catalog/words";
import type { PlayerName } from "./player-names";
import type { TeamName, TeamNames } from "./team-names";

/** Words `from` up to but not including `to`. */
export interface Range {
  from: number;
  to: number;
}

/** A run of words that spells a known name, with everyone whom it could mean. */
export interface Span extends Range {
  key: string;
  teams: readonly TeamName[];
  players: readonly PlayerName[];
  nonPlayer: boolean;
}

export interface Names {
  teams: TeamNames;
  players: ReadonlyMap<string, PlayerName[]>;
}

const LONGEST_NAME = 6;
const LONGEST_LINKING_WORD = 3;
const lookalikeKeys = new Set(itemsOf(lookalikes).map(nameKey));
const lookalikeOpeners = new Set(itemsOf(lookalikes).map((name) => keysOf(name)[0]));
const nonPlayerKeys = new Set(itemsOf(nonPlayers).map(nameKey));
const surnamesOf = (name: string): string[] => [
  keysOf(name).slice(1).join(""),
  ...keysOf(name).slice(-1),
];
export const nonPlayerSurnames = new Set(itemsOf(nonPlayers).flatMap(surnamesOf));
const selectionWords = inAnyLanguage({
  en: "",
  es: "seleccion combinado",
  pt: "selecao escrete",
  fr: "selection",
});

/** "Sporting-Braga" is a fixture, though "Sporting Braga" is one club. */
function isFixture(words: readonly Word[], teams: TeamNames): boolean {
  const [home, away] = words;
  if (words.length !== 2 || !home || away?.gap !== "hyphen") return false;
  return teams.byKey.has(home.key) && teams.byKey.has(away.key);
}

function spanOf(
  words: readonly Word[],
  from: number,
  names: Names,
  language: Language,
): Span | undefined {
  const { capital: opensWithCapital, key: opener = "" } = words[from] ?? {};
  const mayBeLowerCase = names.teams.lowerCaseOpeners.has(opener) || lookalikeOpeners.has(opener);
  if (!opensWithCapital && !mayBeLowerCase) return undefined;
  let span: Span | undefined;
  let key = "";
  let capital = false;
  for (let to = from + 1; to <= from + LONGEST_NAME; to++) {
    const word = words[to - 1];
    if (!word || (to > from + 1 && !continuesName(word))) break;
    key += word.key;
    capital ||= word.capital;
    const teams = names.teams.byKey
      .get(key)
      ?.filter(
        (name) =>
          (opensWithCapital || !name.needsCapital) &&
          (name.language ?? language) === language &&
          (name.hyphenated || !isFixture(words.slice(from, to), names.teams)),
      );
    const players =
      opensWithCapital && (word.capital || word.gap !== "space" || /^\d/.test(word.key))
        ? names.players.get(key)
        : undefined;
    const nonPlayer = capital && nonPlayerKeys.has(key);
    if (teams?.length || players || nonPlayer || (capital && lookalikeKeys.has(key))) {
      span = { from, to, key, teams: teams ?? [], players: players ?? [], nonPlayer };
    }
    // An ordinary word may end a name ("Stade rennais"), but none goes on past one.
    if (
      to > from + 1 &&
      !word.capital &&
      word.gap === "space" &&
      word.key.length > LONGEST_LINKING_WORD
    )
      break;
  }
  return span;
}

/** "Sélection algérienne" and "seleção brasileira" name a nation by its adjective. */
function selectionAt(words: readonly Word[], from: number, teams: TeamNames): Span | undefined {
  const [first, second, third] = [
    words[from]?.key ?? "",
    words[from + 1]?.key ?? "",
    words[from + 2]?.key,
  ];
  const english = second === "national" && (third === "team" || third === "side");
  if (!english && !selectionWords.has(first)) return undefined;
  const adjective = english ? first : second;
  const team = teams.nations.find(({ adjectives }) =>
    adjectives.some((start) => adjective.startsWith(start)),
  );
  if (!team) return undefined;
  const name: TeamName = {
    team,
    form: "nickname",
    doubtful: false,
    language: undefined,
    needsCapital: false,
    hyphenated: false,
  };
  const key = english ? "nationalteam" : first;
  return { from, to: from + (english ? 3 : 2), key, teams: [name], players: [], nonPlayer: false };
}

/** The longest known names, from left to right. */
export function findSpans(words: readonly Word[], names: Names, language: Language): Span[] {
  const spans: Span[] = [];
  for (let from = 0; from < words.length;) {
    const span = selectionAt(words, from, names.teams) ?? spanOf(words, from, names, language);
    if (span) spans.push(span);
    from = span?.to ?? from + 1;
  }
  return spans;
}
