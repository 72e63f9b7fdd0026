import { countryKey } from "../../../football/catalog/known-teams/known-teams";
import { itemsOf, rowsOf } from "../../../football/catalog/known-teams/notation";
import { playerNicknames } from "../lexicon/people";
import { addTo } from "@football/domain/groups";
import type { CatalogPlayer } from "../types";
import { keysOf, nameKey, wordSet } from "../../../football/catalog/words";
import type { NameUsage, NameUse } from "./name-usage";
import type { Team } from "./team-names";

export interface Player {
  id: string;
  /** The words of his usual name. The first is a bare initial when the catalogue gives no more. */
  keys: string[];
  /** Those and his other legal names. */
  allKeys: string[];
  team: Team | undefined;
  country: string;
  use: NameUse;
}

export interface PlayerName {
  player: Player;
  form: "full" | "only" | "nickname" | "surname" | "middle" | "given";
}

export const particles = wordSet(
  "de da do dos das del della di du van von der den ter ten la le el al ben mac saint san",
);
const suffixes = wordSet("jr junior filho neto");
const SHORTEST_NAME = 3;

const nicknamesByName = new Map<string, string[]>();
for (const [name = "", nicknames] of rowsOf(playerNicknames)) {
  const all = [name, ...itemsOf(nicknames)];
  for (const listed of all.filter((each) => each === name || each.includes(" "))) {
    nicknamesByName.set(nameKey(listed), all.map(nameKey));
  }
}

/** "M. Neuer" with the legal name "Manuel Peter Neuer" is "Manuel Neuer". */
function usualKeys(name: string, legalKeys: string[]): string[] {
  // "N'Golo" is one word.
  const keys = name
    .split(/[\s.-]+/)
    .map(nameKey)
    .filter(Boolean);
  if (!/^\p{L}\./u.test(name)) return keys;
  const [initial = "", ...surname] = keys;
  const given = legalKeys.find((key) => key.startsWith(initial) && !surname.includes(key));
  return [given ?? initial, ...surname];
}

function formsOf(keys: string[]): [string, PlayerName["form"]][] {
  const [first = "", ...rest] = keys;
  const last = rest.at(-1);
  if (last === undefined) return [[first, "only"]];
  const forms: [string, PlayerName["form"]][] = [[keys.join(""), "full"]];
  if (rest.length > 1) forms.push([first + last, "full"]);
  rest.forEach((key, index) => {
    const ending = rest.slice(index).join("");
    if (!suffixes.has(ending)) forms.push([ending, "surname"]);
    if (key !== last && !particles.has(key)) forms.push([key, "middle"]);
  });
  if (!particles.has(first)) forms.push([first, "given"]);
  return forms.filter(([key]) => key.length >= SHORTEST_NAME);
}

export function indexPlayers(
  players: readonly CatalogPlayer[],
  teams: ReadonlyMap<string, Team>,
  usage: NameUsage,
): Map<string, PlayerName[]> {
  const byKey = new Map<string, PlayerName[]>();
  const countries = new Map(
    [...new Set(players.map(({ nationality }) => nationality))].map((name) => [
      name,
      countryKey(name),
    ]),
  );

  for (const { id, name, fullName, teamId, nationality } of players) {
    const legalKeys = keysOf(fullName ?? "");
    const keys = usualKeys(name, legalKeys);
    const [first = ""] = keys;
    const player: Player = {
      id,
      keys,
      allKeys: [...keys, ...legalKeys],
      team: teams.get(teamId ?? ""),
      country: countries.get(nationality) ?? "",
      use: keys.length > 1 ? usage.person(first, keys.at(-1) ?? "") : usage.alone(first),
    };
    const forms = new Map(formsOf(keys).toReversed());
    for (const nickname of nicknamesByName.get(keys.join("")) ?? []) {
      if (nickname !== keys.join("")) forms.set(nickname, "nickname");
    }
    for (const [key, form] of forms) addTo(byKey, key, { player, form });
  }
  return byKey;
}
