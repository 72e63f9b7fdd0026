import type { LastLineup } from "@football/domain/api/lineups";
import { isoTime } from "@football/domain/time";
import { readTeamSummaries } from "../catalog/teams";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { readEvents } from "../matches/events/event-store";
import { findMatch, resultsOf, teamCalendar } from "../matches/queries";
import type { MatchRow } from "../matches/tables";
import { readLineups } from "./served";

async function lastMatchWithLineup(db: Database, teamId: string): Promise<MatchRow | undefined> {
  const ids = resultsOf(await teamCalendar(db, teamId)).map(({ id }) => id);
  if (ids.length === 0) return undefined;
  const rows = await db
    .selectFrom("lineups")
    .select("matchId")
    .where("matchId", "in", ids)
    .where("teamId", "=", teamId)
    .execute();
  const latest = ids.find((id) => rows.some(({ matchId }) => matchId === id));
  return latest === undefined ? undefined : findMatch(db, latest);
}

export async function readLastLineup(db: Database, teamId: string): Promise<LastLineup | null> {
  const match = await lastMatchWithLineup(db, teamId);
  const opponentId = match && (match.homeTeamId === teamId ? match.awayTeamId : match.homeTeamId);
  const teams = await readTeamSummaries(db, [teamId, opponentId ?? teamId]);
  if (!teams.has(teamId)) throw notFound("team");
  const opponent = opponentId && teams.get(opponentId);
  if (!match || !opponent) return null;
  const lineups = await readLineups(db, match, await readEvents(db, match.id));
  const lineup = lineups.find((served) => served.teamId === teamId);
  return lineup ? { kickoff: isoTime(match.kickoff), opponent, lineup } : null;
}
