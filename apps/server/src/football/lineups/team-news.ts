import type { Absence, ProbableXi, TeamNews } from "@football/domain/api/lineups";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { type CalendarEntry, teamCalendar } from "../matches/queries";
import type { MatchRow } from "../matches/tables";
import { absencesOf } from "./absences";
import type { Guesser } from "./guesser";
import { SEASON_BREAK } from "./model/bans";
import { readPlayedMatches } from "./played-matches";
import { readPhotos } from "./queries";
import { parseAbsences, parseSheet } from "./store";

/** The match whose cards bring bans for this one. */
function previousInCompetition(match: MatchRow, calendar: CalendarEntry[]): string | undefined {
  return calendar.findLast(
    ({ competitionId, status, kickoff }) =>
      competitionId === match.competitionId &&
      status !== "postponed" &&
      status !== "cancelled" &&
      kickoff < match.kickoff &&
      kickoff >= match.kickoff - SEASON_BREAK,
  )?.id;
}

async function withPhotos(db: Database, { probable, absences }: TeamNews): Promise<TeamNews> {
  const players = [...probable.flatMap(({ starters }) => starters), ...absences];
  const photos = await readPhotos(
    db,
    players.map(({ playerId }) => playerId),
  );
  return {
    probable: probable.map((xi) => ({
      ...xi,
      starters: xi.starters.map((player) => ({
        ...player,
        photoUrl: photos.get(player.playerId) ?? null,
        hasPage: photos.has(player.playerId),
      })),
    })),
    absences: absences.map((absence) => ({
      ...absence,
      photoUrl: photos.get(absence.playerId) ?? absence.photoUrl,
    })),
  };
}

export async function readTeamNews(
  db: Database,
  guess: Guesser,
  matchId: string,
): Promise<TeamNews> {
  const match = await db
    .selectFrom("matches")
    .leftJoin("absences", "absences.matchId", "matches.id")
    .selectAll("matches")
    .select("absences.players as absences")
    .where("id", "=", matchId)
    .executeTakeFirst();
  if (!match) throw notFound("match");
  const sheets = await db
    .selectFrom("lineups")
    .select(["teamId", "sheet"])
    .where("matchId", "=", matchId)
    .execute();

  const probable: ProbableXi[] = [];
  const absences: Absence[] = [];
  for (const teamId of [match.homeTeamId, match.awayTeamId]) {
    const announced = sheets.find((row) => row.teamId === teamId);
    const reported = parseAbsences(match.absences).filter((row) => row.teamId === teamId);
    const calendar = await teamCalendar(db, teamId);
    const previousId = previousInCompetition(match, calendar);
    const [previous] = await readPlayedMatches(db, teamId, previousId ? [previousId] : []);
    const banned = previous?.players.filter(({ marks }) => marks.redCard) ?? [];
    const sheet = announced && parseSheet(announced.sheet);
    absences.push(...absencesOf({ teamId, reported, banned, sheet }));
    if (announced || match.status !== "scheduled") continue;
    const bansApply = previous !== undefined;
    const xi = await guess({ match, teamId, calendar, absences: reported, bansApply });
    if (xi) probable.push(xi);
  }
  return withPhotos(db, { probable, absences });
}
