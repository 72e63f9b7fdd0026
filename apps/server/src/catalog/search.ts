import type { RouteOutput } from "@football/domain/api";
import type { Team } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import type { DataContext } from "../context";
import { inBatches } from "../database/batches";
import { teamAliases } from "../tagging/team-aliases";
import { type Catalog, catalogOf } from "./catalog";
import { NameIndex } from "./name-index";
import { readPlayers } from "./players";

const MAX_RESULTS = 20;
const INDEXED_PER_BATCH = 300;

interface Indexes {
  teams: NameIndex<Team>;
  playerIds: NameIndex<string>;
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

async function buildIndexes({ teams, players }: Catalog): Promise<Indexes> {
  const indexes: Indexes = { teams: new NameIndex(), playerIds: new NameIndex() };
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
    for (const { id, name, fullName, teamId } of batch) {
      const names = fullName ? [name, fullName] : [name];
      indexes.playerIds.add({ item: id, names, obscurity: obscurities.get(teamId) ?? unattached });
    }
  });
  return indexes;
}

export function createSearch(
  context: DataContext,
): (text: string) => Promise<RouteOutput<"GET /search">> {
  const { db, changes } = context;
  const currentIndexes = changes.derive<Indexes>(["catalog"], async () =>
    buildIndexes(await catalogOf(context)),
  );
  return async (text) => {
    const { teams, playerIds } = await currentIndexes();
    return {
      teams: teams.find(text, MAX_RESULTS),
      players: await readPlayers(db, playerIds.find(text, MAX_RESULTS)),
    };
  };
}
