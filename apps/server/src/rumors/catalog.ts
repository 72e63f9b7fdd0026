import type { DataContext } from "../context";
import type { Database, Tables } from "../database/schema";
import { groupBy } from "./group-by";

export interface Catalog {
  teams: Map<string, Tables["teams"] & { competitionIds: string[] }>;
  players: Map<string, Tables["players"]>;
}

async function loadCatalog(db: Database): Promise<Catalog> {
  const teams = await db.selectFrom("teams").selectAll().execute();
  const players = await db.selectFrom("players").selectAll().execute();
  const hosts = await db
    .selectFrom("matches")
    .select(["homeTeamId", "competitionId"])
    .distinct()
    .execute();
  const hosted = groupBy(hosts, ({ homeTeamId }) => homeTeamId);
  const competitionsOf = (id: string): string[] =>
    (hosted.get(id) ?? []).map(({ competitionId }) => competitionId);
  return {
    teams: new Map(
      teams.map((team) => [team.id, { ...team, competitionIds: competitionsOf(team.id) }]),
    ),
    players: new Map(players.map((player) => [player.id, player])),
  };
}

const catalogs = new WeakMap<DataContext["changes"], () => Promise<Catalog>>();

export function catalogOf({ db, changes }: DataContext): Promise<Catalog> {
  const current = catalogs.get(changes) ?? changes.derive(["catalog"], () => loadCatalog(db));
  catalogs.set(changes, current);
  return current();
}
