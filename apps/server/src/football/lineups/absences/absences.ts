import type { Absence } from "@football/domain/api/lineups";
import { isoTime } from "@football/domain/time";
import type { Database } from "../../../platform/database/schema";
import type { LineupReport } from "../../../provider/reports";
import { isSamePerson } from "../../matches/events/people";
import { type CalendarEntry, teamCalendar, upcomingOf } from "../../matches/queries";
import { SEASON_BREAK } from "../model/bans";
import type { Participant } from "../play-out";
import { readPlayedMatches } from "../played-matches";
import { readDeparted, readPhotos, readSheet } from "../queries";
import { isComplete } from "../sheet";
import { type AbsenceList, type Occasion, readLatestList } from "./latest-list";

/** Who a team must do without in a match. */
export interface Unavailable {
  teamId: string;
  list: AbsenceList | null;
  /**
   * Sent off in the competition's previous match, which the provider's list often leaves out. Null
   * where that match is unplayed or its cards are unknown.
   */
  banned: Participant[] | null;
}

/** The match whose cards bring bans for this one. */
function previousInCompetition({ matchId, calendar }: Occasion): CalendarEntry | undefined {
  const match = calendar.find(({ id }) => id === matchId);
  return calendar.findLast(
    ({ competitionId, status, kickoff }) =>
      competitionId === match?.competitionId &&
      status !== "postponed" &&
      status !== "cancelled" &&
      kickoff < match.kickoff &&
      kickoff >= match.kickoff - SEASON_BREAK,
  );
}

async function withoutDeparted(
  db: Database,
  teamId: string,
  list: AbsenceList | null,
): Promise<AbsenceList | null> {
  if (list === null || list.carriedFrom === null) return list;
  const ids = list.players.map(({ playerId }) => playerId);
  const departed = await readDeparted(db, teamId, ids);
  return { ...list, players: list.players.filter(({ playerId }) => !departed.has(playerId)) };
}

export async function readUnavailable(db: Database, occasion: Occasion): Promise<Unavailable> {
  const { teamId } = occasion;
  const previous = previousInCompetition(occasion);
  const [played] = await readPlayedMatches(db, teamId, previous ? [previous.id] : []);
  return {
    teamId,
    list: await withoutDeparted(db, teamId, await readLatestList(db, occasion)),
    banned: played?.players.filter(({ marks }) => marks.redCard) ?? null,
  };
}

/** Who is out, then who is doubtful. An announced lineup settles the doubts either way. */
export async function serveAbsences(
  db: Database,
  { teamId, list, banned }: Unavailable,
  sheet: LineupReport | undefined,
): Promise<Absence[]> {
  const ban = { photoUrl: null, doubtful: false, reason: "red_card", asOf: null } as const;
  const asOf = list && isoTime(list.asOf);
  const all = [
    ...(banned ?? []).map(({ id, name }) => ({ id, name, ...ban })),
    ...(list?.players ?? []).map((absence) => ({ ...absence, id: absence.playerId, asOf })),
  ];
  const named = sheet ? [...sheet.starters, ...sheet.subs] : [];
  const settled = sheet !== undefined && isComplete(sheet) && sheet.subs.length > 0;
  const photos = await readPhotos(
    db,
    all.map(({ id }) => id),
  );
  return all
    .filter(
      (player, index) =>
        ![...named, ...all.slice(0, index)].some((other) => isSamePerson(other, player)),
    )
    .sort((a, b) => Number(a.doubtful) - Number(b.doubtful))
    .map(({ id, name, photoUrl, doubtful, reason, asOf }) => ({
      teamId,
      playerId: id,
      name,
      photoUrl: photos.get(id) ?? photoUrl,
      status: doubtful && !settled ? "doubtful" : "missing",
      reason,
      asOf,
      carried: asOf !== null && list?.carriedFrom !== null,
    }));
}

/** For the match that the team is playing or plays next. */
export async function readTeamAbsences(
  db: Database,
  teamId: string,
  now: number,
): Promise<Absence[]> {
  const calendar = await teamCalendar(db, teamId);
  const [next] = upcomingOf(calendar, now);
  const occasion = { teamId, calendar, matchId: next?.id ?? null, kickoff: next?.kickoff ?? now };
  const sheet = next && (await readSheet(db, next.id, teamId));
  return serveAbsences(db, await readUnavailable(db, occasion), sheet);
}
