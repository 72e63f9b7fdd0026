import type { Absence, ProbableXi, TeamNews } from "@football/domain/api/lineups";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../context";
import type { Database } from "../database/schema";
import { notFound } from "../http/api-error";
import { type CalendarEntry, resultsOf, teamCalendar } from "../matches/queries";
import type { MatchRow } from "../matches/tables";
import type { AbsenceReport } from "../provider/reports";
import { absencesOf } from "./absences";
import { SEASON_BREAK } from "./model/bans";
import { HISTORY_LENGTH } from "./model/history";
import { type PlayedMatch, readPlayedMatches } from "./played-matches";
import { probableXi } from "./probable-xi";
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

async function readSquad(
  db: Database,
  teamId: string,
  lastPlayed: PlayedMatch | undefined,
): Promise<{ squad: string[]; departed: string[] }> {
  const places = await db
    .selectFrom("squadPlaces")
    .select("playerId")
    .where("teamId", "=", teamId)
    .execute();
  const squad = places.map(({ playerId }) => playerId);
  const unlisted = (lastPlayed?.players ?? []).flatMap(({ id }) =>
    id === null || squad.includes(id) ? [] : id,
  );
  if (unlisted.length === 0) return { squad, departed: [] };
  // An international's other squad is no sign that he has left this one.
  const elsewhere = await db
    .selectFrom("squadPlaces")
    .innerJoin("teams", "teams.id", "squadPlaces.teamId")
    .select("playerId")
    .where("playerId", "in", unlisted)
    .where("national", "=", db.selectFrom("teams").select("national").where("id", "=", teamId))
    .execute();
  return { squad, departed: elsewhere.map(({ playerId }) => playerId) };
}

export function createTeamNews({
  db,
  changes,
}: DataContext): (matchId: string) => Promise<TeamNews> {
  // Any live rating outdates the reply, but a guess is made again only when its own inputs change.
  const guesses = new LRUCache<string, { inputs: string; xi: ProbableXi | null }>({ max: 2000 });

  async function guess(
    match: MatchRow,
    teamId: string,
    known: { results: string[]; absences: AbsenceReport[]; bansApply: boolean },
  ): Promise<ProbableXi | null> {
    const key = `${match.id} ${teamId}`;
    const inputs = JSON.stringify([match.kickoff, known, changes.version(["results", "catalog"])]);
    const earlier = guesses.get(key);
    if (earlier?.inputs === inputs) return earlier.xi;

    const played = await readPlayedMatches(db, teamId, known.results);
    const xi = probableXi({
      teamId,
      kickoff: match.kickoff,
      competitionId: known.bansApply ? match.competitionId : null,
      home: teamId === match.homeTeamId,
      played,
      absences: known.absences,
      ...(await readSquad(db, teamId, played[0])),
    });
    guesses.set(key, { inputs, xi });
    return xi;
  }

  return async (matchId) => {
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
      const xi = await guess(match, teamId, {
        results: resultsOf(calendar, match.kickoff)
          .slice(0, HISTORY_LENGTH)
          .map(({ id }) => id),
        absences: reported,
        bansApply: previous !== undefined,
      });
      if (xi) probable.push(xi);
    }
    return withPhotos(db, { probable, absences });
  };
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
