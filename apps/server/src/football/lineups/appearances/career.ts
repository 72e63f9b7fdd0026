import type { PlayerMatch, PlayerPage, PlayerSeason, Totals } from "@football/domain/api/players";
import { groupBy } from "@football/domain/groups";
import { isoTime } from "@football/domain/time";
import type { Database } from "../../../platform/database/schema";
import { readTeamSummaries } from "../../catalog/teams";
import type { MatchRow } from "../../matches/tables";
import type { Appearance } from "./count-appearances";
import { readCoverage } from "./coverage";
import { totalsOf } from "./totals";

const MATCHES_OF_FORM = 10;

const matchColumns = [
  "competitionId",
  "season",
  "kickoff",
  "homeTeamId",
  "awayTeamId",
  "homeScore",
  "awayScore",
] as const;
type Outing = Appearance & Pick<MatchRow, (typeof matchColumns)[number]>;

/** Newest first. */
async function readOutings(db: Database, playerId: string): Promise<Outing[]> {
  const rows = await db
    .selectFrom("appearances")
    .innerJoin("matches", "matches.id", "matchId")
    .selectAll("appearances")
    .select([...matchColumns, "status"])
    .where("playerId", "=", playerId)
    .execute();
  // With a filter on the status, the planner starts from the matches.
  return rows.filter(({ status }) => status === "finished").sort((a, b) => b.kickoff - a.kickoff);
}

async function serveMatches(db: Database, outings: Outing[]): Promise<PlayerMatch[]> {
  const teams = await readTeamSummaries(
    db,
    outings.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  return outings.flatMap((outing) => {
    const home = outing.teamId === outing.homeTeamId;
    const opponent = teams.get(home ? outing.awayTeamId : outing.homeTeamId);
    if (!opponent) return [];
    const { matchId, competitionId, role, minutes, goals, assists, rating } = outing;
    return {
      matchId,
      competitionId,
      kickoff: isoTime(outing.kickoff),
      opponent,
      home,
      goalsFor: home ? outing.homeScore : outing.awayScore,
      goalsAgainst: home ? outing.awayScore : outing.homeScore,
      role,
      minutes,
      goals,
      assists,
      yellowCards: outing.yellowCards,
      redCards: outing.redCards,
      rating,
    };
  });
}

async function seasonsOf(db: Database, outings: Outing[]): Promise<PlayerSeason[]> {
  const teams = await readTeamSummaries(
    db,
    outings.map(({ teamId }) => teamId),
  );
  const coverage = await readCoverage(db, [...teams.keys()]);
  const groups = groupBy(outings, ({ competitionId, season }) => `${competitionId} ${season}`);
  const seasons = [...groups.values()].map((group) => {
    const { competitionId, season } = group[0]!;
    const teamIds = [...new Set(group.map(({ teamId }) => teamId))];
    return {
      competitionId,
      season,
      teams: teamIds.flatMap((id) => teams.get(id) ?? []),
      ...coverage({ competitionId, season, teamIds }),
      ...totalsOf(group),
    };
  });
  return seasons.sort((a, b) => Number(b.season) - Number(a.season) || b.minutes - a.minutes);
}

export async function readCareer(
  db: Database,
  playerId: string,
): Promise<Pick<PlayerPage, "seasons" | "form">> {
  const outings = await readOutings(db, playerId);
  const rated = outings.filter(({ rating }) => rating !== null);
  return {
    seasons: await seasonsOf(db, outings),
    form: await serveMatches(db, rated.slice(0, MATCHES_OF_FORM)),
  };
}

export async function readMatchLog(
  db: Database,
  playerId: string,
  season: string,
): Promise<{ items: PlayerMatch[]; totals: Totals }> {
  const outings = (await readOutings(db, playerId)).filter((outing) => outing.season === season);
  return { items: await serveMatches(db, outings), totals: totalsOf(outings) };
}
