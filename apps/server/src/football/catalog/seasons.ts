import type { Competition } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import { byKey, differs } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import type { SeasonReport } from "../../provider/reports";

// The provider's own flag is false for any season that has not started, so it cannot tell us.
const SUPER_CUP = "531";

/** The current seasons, in the order that competitions are listed. */
export async function readSeasons(db: Database): Promise<SeasonReport[]> {
  const seasons = byKey(await db.selectFrom("seasons").selectAll().execute(), "competitionId");
  return supportedCompetitions.flatMap(({ id }) => seasons.get(id) ?? []);
}

export async function storeSeasons(db: Database, seasons: SeasonReport[]): Promise<boolean> {
  const stored = byKey(await readSeasons(db), "competitionId");
  const changed = seasons.filter((season) => differs(season, stored.get(season.competitionId)));
  for (const season of changed) {
    await db
      .insertInto("seasons")
      .values(season)
      .onConflict((conflict) => conflict.column("competitionId").doUpdateSet(season))
      .execute();
  }
  return changed.length > 0;
}

export function hasStandings(competitionId: string): boolean {
  return competitionId !== SUPER_CUP;
}

export async function readCompetitions(db: Database): Promise<Competition[]> {
  const seasons = byKey(await readSeasons(db), "competitionId");
  return supportedCompetitions.map((competition) => ({
    ...competition,
    season: seasons.get(competition.id)?.season ?? "",
    badgeUrl: seasons.get(competition.id)?.badgeUrl ?? null,
    hasStandings: hasStandings(competition.id),
  }));
}

/** Refuses an id that is not one of the supported competitions. */
export function supportedId(competitionId: string): string {
  if (!supportedCompetitions.some(({ id }) => id === competitionId)) throw notFound("competition");
  return competitionId;
}
