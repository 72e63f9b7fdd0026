import type { RouteOutput } from "@football/domain/api";
import type { Team } from "@football/domain/api/catalog";
import { type CompetitionId, supportedCompetitions } from "@football/domain/competitions";
import { locales } from "@football/domain/languages";
import { cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import { teamAliases } from "./known-teams/team-aliases";
import { type Catalog, catalogOf } from "./catalog";
import { competitionNameIn, teamNameIn } from "./local-names";
import { NameIndex } from "./name-index";
import { type PlayerRow, toPlayer } from "./players";

const MAX_RESULTS = 20;
const TEAMS_PER_BATCH = 50;
const PLAYERS_PER_BATCH = 300;

/** What fans call a competition, besides its name in each language. */
const competitionAliases: Partial<Record<CompetitionId, string[]>> = {
  "2": ["UCL", "Champions", "LDC"],
  "3": ["UEL", "Liga Europa", "Ligue Europa"],
  "39": ["EPL", "English Premier League"],
  "71": ["Brasileirão", "Campeonato Brasileiro"],
  "94": ["Liga Portugal"],
  "128": ["Liga Profesional Argentina"],
  "140": ["La Liga", "Primera División"],
  "144": ["Jupiler Pro League"],
};

interface Indexes {
  competitions: NameIndex<string>;
  teams: NameIndex<Team>;
  players: NameIndex<PlayerRow>;
  catalog: Catalog;
}

/** Competitions are listed by how widely they are followed. A club's league counts most. */
function obscurityOf(competitionIds: string[]): number {
  const bestRank = (wanted: string): number => {
    const rank = supportedCompetitions.findIndex(
      ({ id, type }) => type === wanted && competitionIds.includes(id),
    );
    return rank === -1 ? supportedCompetitions.length : rank;
  };
  return 2 * bestRank("league") + bestRank("cup");
}

function indexCompetitions(): NameIndex<string> {
  const index = new NameIndex<string>();
  for (const [obscurity, { id, name }] of supportedCompetitions.entries()) {
    const localNames = locales.map((locale) => competitionNameIn(locale, id));
    index.add({
      item: id,
      names: [name, ...localNames, ...(competitionAliases[id] ?? [])],
      obscurity,
    });
  }
  return index;
}

async function buildIndexes(catalog: Catalog): Promise<Indexes> {
  const { teams, players } = catalog;
  const indexes: Indexes = {
    competitions: indexCompetitions(),
    teams: new NameIndex(),
    players: new NameIndex(),
    catalog,
  };
  const obscurities = new Map<string | null, number>();
  await inBatches([...teams.values()], TEAMS_PER_BATCH, async (batch) => {
    for (const team of batch) {
      const obscurity = obscurityOf(team.competitionIds);
      obscurities.set(team.id, obscurity);
      const localNames = locales.map((locale) => teamNameIn(locale, team));
      const names = [...new Set([team.name, team.shortName, ...localNames, ...teamAliases(team)])];
      indexes.teams.add({ item: team, names, obscurity });
    }
  });

  const unattached = obscurityOf([]);
  await inBatches([...players.values()], PLAYERS_PER_BATCH, async (batch) => {
    for (const item of batch) {
      const { name, fullName, teamId } = item;
      const names = fullName ? [name, fullName] : [name];
      const initial = fullName ? undefined : /^(\p{L})\. /u.exec(name)?.[1];
      const obscurity = obscurities.get(teamId) ?? unattached;
      indexes.players.add({ item, names, initial, obscurity });
    }
  });
  return indexes;
}

const indexesOf = cachedValue(["catalog"], async (context) =>
  buildIndexes(await catalogOf(context)),
);

export async function search(
  context: DataContext,
  text: string,
): Promise<RouteOutput<"GET /search">> {
  const { competitions, teams, players, catalog } = await indexesOf(context);
  return {
    competitionIds: competitions.find(text, MAX_RESULTS),
    teams: teams.find(text, MAX_RESULTS),
    players: players.find(text, MAX_RESULTS).map((row) => toPlayer(row, catalog.teams)),
  };
}
