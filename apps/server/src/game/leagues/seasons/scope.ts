import { readSeasons } from "../../../football/catalog/seasons";
import type { Database } from "../../../platform/database/schema";
import type { SeasonRow } from "../tables";

/** Which matches a league's season counts: a `SeasonRow` with its JSON read. */
export interface Scope extends Pick<SeasonRow, "startsAt" | "endsAt"> {
  competitionIds: string[] | null;
  competitionSeasons: Record<string, string>;
}

type StoredScope = Pick<SeasonRow, keyof Scope>;

export function readCompetitionIds(stored: string | null): string[] | null {
  return stored === null ? null : (JSON.parse(stored) as string[]);
}

export function readScope(row: StoredScope): Scope {
  return {
    competitionIds: readCompetitionIds(row.competitionIds),
    competitionSeasons: JSON.parse(row.competitionSeasons) as Record<string, string>,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
  };
}

export function storedScope(scope: Scope): StoredScope {
  return {
    competitionIds: scope.competitionIds && JSON.stringify(scope.competitionIds),
    competitionSeasons: JSON.stringify(scope.competitionSeasons),
    startsAt: scope.startsAt,
    endsAt: scope.endsAt,
  };
}

export function includes(competitionIds: string[] | null, competitionId: string): boolean {
  return competitionIds?.includes(competitionId) ?? true;
}

export async function currentSeasonsOf(
  db: Database,
  competitionIds: string[] | null,
): Promise<Record<string, string>> {
  const seasons = await readSeasons(db);
  return Object.fromEntries(
    seasons
      .filter(({ competitionId }) => includes(competitionIds, competitionId))
      .map(({ competitionId, season }) => [competitionId, season]),
  );
}
