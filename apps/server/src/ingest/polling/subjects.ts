// What there is to refresh, the most wanted first.
import { supportedCompetitions } from "@football/domain/competitions";
import { groupBy } from "@football/domain/groups";
import { DAY } from "@football/domain/time";
import { readSeasons } from "../../football/catalog/seasons";
import type { DataContext } from "../../platform/context";
import { inPlayStatuses } from "../../football/matches/match-state";
import type { MatchRow } from "../../football/matches/tables";
import type { Season } from "../../provider/reports";
import { seasonSubject } from "../schedule";
import { WATCHED_FOR } from "./match-details";

/** The forecast learns from these. */
const EARLIER_SEASONS = 2;
/** Reaches across the summer break, for the lineups that a probable XI is drawn from. */
const RECENT_PAST = 150 * DAY;

export async function currentSeasons({ db }: DataContext): Promise<string[]> {
  return (await readSeasons(db)).map(seasonSubject);
}

/** Only of competitions that have teams this season. */
export async function earlierSeasons({ db }: DataContext): Promise<Season[]> {
  const entered = await db.selectFrom("entrants").select("competitionId").distinct().execute();
  const current = (await readSeasons(db)).filter((season) =>
    entered.some(({ competitionId }) => competitionId === season.competitionId),
  );
  return Array.from({ length: EARLIER_SEASONS }, (_, index) =>
    current.map(({ competitionId, season }) => ({
      competitionId,
      season: String(Number(season) - index - 1),
    })),
  ).flat();
}

/** Each team once, with the season of its league if it has one. */
export async function currentTeams({ db }: DataContext): Promise<Map<string, Season>> {
  const entrants = groupBy(
    await db.selectFrom("entrants").selectAll().execute(),
    ({ competitionId }) => competitionId,
  );
  const seasons = await readSeasons(db);
  const leaguesFirst = seasons.toSorted((a, b) => Number(isCup(a)) - Number(isCup(b)));
  const teams = new Map<string, Season>();
  for (const season of leaguesFirst) {
    for (const { teamId } of entrants.get(season.competitionId) ?? []) {
      if (!teams.has(teamId)) teams.set(teamId, season);
    }
  }
  return teams;
}

function isCup({ competitionId }: Season): boolean {
  return supportedCompetitions.some(({ id, type }) => id === competitionId && type === "cup");
}

/** From the last day to some way ahead, soonest first. */
export function comingMatches(
  { db, now }: DataContext,
  ahead: number,
): Promise<Pick<MatchRow, "id" | "homeTeamId" | "awayTeamId">[]> {
  return db
    .selectFrom("matches")
    .select(["id", "homeTeamId", "awayTeamId"])
    .where("status", "in", ["scheduled", ...inPlayStatuses])
    .where((eb) => eb.between("kickoff", now() - DAY, now() + ahead))
    .orderBy("kickoff")
    .execute();
}

/** The watched matches that have had no first look, nearest first. */
export async function nearMatchesWithoutDetails({ db, now }: DataContext): Promise<string[]> {
  const time = now();
  const matches = await db
    .selectFrom("matches")
    .select(["id", "kickoff"])
    .where((eb) => eb.between("kickoff", time - WATCHED_FOR, time + WATCHED_FOR))
    .where("detailsAt", "is", null)
    .execute();
  return matches
    .sort((a, b) => Math.abs(a.kickoff - time) - Math.abs(b.kickoff - time))
    .map(({ id }) => id);
}

/** Results that were never asked for, or not since corrections had time to come in. Newest first. */
export async function resultsWithoutDetails({ db, now }: DataContext): Promise<string[]> {
  const wanted = db
    .selectFrom("matches")
    .select(["id", "kickoff"])
    .where("status", "=", "finished")
    .where((eb) =>
      eb.or([
        eb("detailsAt", "is", null),
        eb.and([
          eb("kickoff", "<", now() - WATCHED_FOR),
          eb("detailsAt", "<", eb("kickoff", "+", WATCHED_FOR)),
        ]),
      ]),
    );
  // Each bounded by an index, so that the seasons gone by cost nothing.
  const matches = await wanted.where("kickoff", ">", now() - RECENT_PAST).execute();
  for (const { competitionId, season } of await readSeasons(db)) {
    const early = wanted.where("competitionId", "=", competitionId).where("season", "=", season);
    matches.push(...(await early.where("kickoff", "<=", now() - RECENT_PAST).execute()));
  }
  return matches.sort((a, b) => b.kickoff - a.kickoff).map(({ id }) => id);
}
