import type { PlayerSeason } from "@football/domain/api/players";
import type { Database } from "../../../platform/database/schema";

interface Spell {
  competitionId: string;
  season: string;
  teamIds: string[];
}

/** Tells how many results some of these teams have in a season, and how many with their lineup. */
export async function readCoverage(
  db: Database,
  teamIds: string[],
): Promise<(spell: Spell) => Pick<PlayerSeason, "played" | "counted">> {
  const byTeam = await Promise.all(
    teamIds.map((teamId) =>
      db
        .selectFrom("matches")
        .leftJoin("lineups", (join) =>
          join.onRef("lineups.matchId", "=", "matches.id").on("lineups.teamId", "=", teamId),
        )
        .select(["competitionId", "season", "status"])
        .select(({ fn }) => [fn.countAll().as("played"), fn.count("teamId").as("counted")])
        .where((eb) => eb("homeTeamId", "=", teamId).or("awayTeamId", "=", teamId))
        .groupBy(["competitionId", "season", "status"])
        .execute(),
    ),
  );
  return (spell) => {
    const rows = spell.teamIds
      .flatMap((teamId) => byTeam[teamIds.indexOf(teamId)] ?? [])
      .filter(({ status }) => status === "finished")
      .filter((row) => row.competitionId === spell.competitionId && row.season === spell.season);
    const total = (column: "played" | "counted"): number =>
      rows.reduce((sum, row) => sum + Number(row[column]), 0);
    return { played: total("played"), counted: total("counted") };
  };
}
