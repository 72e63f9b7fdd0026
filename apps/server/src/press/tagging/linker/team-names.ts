import {
  type CatalogTeam,
  coreKeys,
  countryKey,
  knownTeamFor,
  knownTeams,
  type KnownTeam,
} from "../../../football/catalog/known-teams/known-teams";
import type { Alias } from "../../../football/catalog/known-teams/notation";
import { addTo } from "@football/domain/groups";
import type { TaggingCatalog } from "../types";
import { keysOf, nameKey, wordSet } from "../../../football/catalog/words";

/** With no id it is outside the catalogue, and only keeps its names from being taken for another's. */
export interface Team extends Omit<KnownTeam, "aliases"> {
  id: string | null;
  hasSquad: boolean;
}

export interface TeamName {
  team: Team;
  form: Alias["kind"] | "shortened";
  doubtful: boolean;
  language: Alias["language"];
  needsCapital: boolean;
  hyphenated: boolean;
}

export interface TeamNames {
  byKey: Map<string, TeamName[]>;
  byId: Map<string, Team>;
  nations: Team[];
  /** The first words of the names that may be written in lower case. */
  lowerCaseOpeners: Set<string>;
}

const UNLISTED_RANK = 4;
const droppedEndings = wordSet("city town united rovers wanderers county athletic albion argyle");
const droppedOpenings = wordSet(
  "real deportivo deportes stade sporting racing atletico union uniao",
);

/** What the press would call a club that the lexicon lacks: "Stockport" for "Stockport County". */
function shortenedKeys(name: string): string[] {
  const core = coreKeys(name);
  const shortened = [core];
  if (droppedEndings.has(core.at(-1) ?? "")) shortened.push(core.slice(0, -1));
  if (droppedOpenings.has(core[0] ?? "")) shortened.push(core.slice(1));
  return shortened.map((keys) => keys.join("")).filter((key) => key.length > 2);
}

function unlistedTeam({ name, country, national }: CatalogTeam): KnownTeam {
  const home = countryKey(national ? name : country);
  return { name, country: home, national, rank: UNLISTED_RANK, aliases: [], adjectives: [] };
}

export function indexTeams(catalog: TaggingCatalog): TeamNames {
  const names: TeamNames = {
    byKey: new Map(),
    byId: new Map(),
    nations: [],
    lowerCaseOpeners: new Set(),
  };
  const squads = new Set(catalog.players.map(({ teamId }) => teamId));

  function addName(key: string, name: TeamName): void {
    const taken = names.byKey
      .get(key)
      ?.some(
        ({ team, language }) => team === name.team && (!language || language === name.language),
      );
    if (!taken) addTo(names.byKey, key, name);
  }

  function addTeam({ aliases, ...known }: KnownTeam, listed?: CatalogTeam): void {
    const team = { ...known, id: listed?.id ?? null, hasSquad: !!listed && squads.has(listed.id) };
    if (team.national) names.nations.push(team);
    for (const { text, kind, doubtful, language } of aliases) {
      const needsCapital = /^\p{Lu}/u.test(text);
      if (!needsCapital) names.lowerCaseOpeners.add(keysOf(text)[0] ?? "");
      const hyphenated = text.includes("-");
      addName(nameKey(text), { team, form: kind, doubtful, language, needsCapital, hyphenated });
    }
    if (!listed) return;
    names.byId.set(listed.id, team);
    const plain = {
      team,
      doubtful: false,
      language: undefined,
      needsCapital: true,
      hyphenated: true,
    };
    addName(nameKey(listed.name), { ...plain, form: "name" });
    if (team.rank < UNLISTED_RANK || team.national) return;
    for (const key of shortenedKeys(listed.name)) addName(key, { ...plain, form: "shortened" });
  }

  // Where two catalogue teams fit one entry, the one with players is the senior side.
  const unclaimed = new Set(knownTeams);
  const squadsFirst = catalog.teams.toSorted(
    (one, other) =>
      Number(squads.has(other.id)) - Number(squads.has(one.id)) ||
      other.name.length - one.name.length,
  );
  const claim = (listed: CatalogTeam, known: KnownTeam | undefined): boolean => {
    if (!known || !unclaimed.delete(known)) return false;
    addTeam(known, listed);
    return true;
  };
  for (const listed of squadsFirst.filter((team) => !claim(team, knownTeamFor(team)))) {
    // The catalogue's only "Juventus" is the famous one, whatever country it is filed under.
    const namesake = knownTeamFor({ ...listed, country: null });
    const famous =
      namesake && namesake.rank <= 2 && nameKey(namesake.name) === nameKey(listed.name);
    if (!famous || !claim(listed, namesake)) addTeam(unlistedTeam(listed), listed);
  }
  for (const known of unclaimed) addTeam(known);
  return names;
}
