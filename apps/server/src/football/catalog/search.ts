import type { RouteOutput } from "@football/domain/api";
import type { Team } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import { teamAliases } from "./known-teams/team-aliases";
import { type Catalog, catalogOf } from "./catalog";
import { NameIndex } from "./name-index";
import { type PlayerRow, toPlayer } from "./players";

const MAX_RESULTS = 20;
const INDEXED_PER_BATCH = 300;

interface Indexes {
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

async function buildIndexes(catalog: Catalog): Promise<Indexes> {
  const { teams, players } = catalog;
  const indexes: Indexes = { teams: new NameIndex(), players: new NameIndex(), catalog };
  const obscurities = new Map<string | null, number>();
  await inBatches([...teams.values()], INDEXED_PER_BATCH, async (batch) => {
    for (const team of batch) {
      const obscurity = obscurityOf(team.competitionIds);
      obscurities.set(team.id, obscurity);
      const names = [team.name, team.shortName, ...teamAliases(team)];
      indexes.teams.add({ item: team, names, obscurity });
    }
  });

  const unattached = obscurityOf([]);
  await inBatches([...players.values()], INDEXED_PER_BATCH, async (batch) => {
    for (const item of batch) {
      const { name, fullName, teamId } = item;
      const names = fullName ? [name, fullName] : [name];
      indexes.players.add({ item, names, obscurity: obscurities.get(teamId) ?? unattached });
    }
  });
  return indexes;
}

export function createSearch(
  context: DataContext,
): (text: string) => Promise<RouteOutput<"GET /search">> {
  const currentIndexes = context.changes.derive<Indexes>(["catalog"], async () =>
    buildIndexes(await catalogOf(context)),
  );
  return async (text) => {
    const { teams, players, catalog } = await currentIndexes();
    return {
      teams: teams.find(text, MAX_RESULTS),
      players: players.find(text, MAX_RESULTS).map((row) => toPlayer(row, catalog.teams)),
    };
  };
}
