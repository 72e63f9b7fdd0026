import type { Database } from "../../platform/database/schema";
import { readTrackedEvents } from "../matches/events/event-store";
import type { MatchRow } from "../matches/tables";
import type { AbsenceReport, LineupReport } from "../../provider/reports";
import { parseAbsences } from "./absences/store";
import { type Participant, playOut } from "./play-out";
import { isComplete } from "./sheet";
import { parseSheet } from "./store";

/** A finished match as one team lived it. */
export interface PlayedMatch {
  match: MatchRow;
  sheet: LineupReport;
  players: Participant[];
  /** Of both teams. */
  absences: AbsenceReport[];
}

/** Those of the matches that are finished and have the team's whole lineup, the latest first. */
export async function readPlayedMatches(
  db: Database,
  teamId: string,
  matchIds: string[],
): Promise<PlayedMatch[]> {
  if (matchIds.length === 0) return [];
  const rows = await db
    .selectFrom("matches")
    .innerJoin("lineups", "lineups.matchId", "matches.id")
    .leftJoin("absences", "absences.matchId", "matches.id")
    .selectAll("matches")
    .select(["lineups.sheet", "absences.players as absences"])
    .where("matches.id", "in", matchIds)
    .where("lineups.teamId", "=", teamId)
    .execute();
  const events = await readTrackedEvents(db, matchIds);
  rows.sort((a, b) => b.kickoff - a.kickoff);
  return rows.flatMap(({ sheet: json, absences, ...match }) => {
    const sheet = parseSheet(json);
    if (match.status !== "finished" || !isComplete(sheet)) return [];
    const happened = events.get(match.id)?.filter(({ hidden }) => !hidden) ?? [];
    const players = playOut(sheet, happened, match);
    return { match, sheet, players, absences: parseAbsences(absences) };
  });
}
