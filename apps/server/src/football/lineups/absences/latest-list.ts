import type { AbsenceReason } from "@football/domain/api/lineups";
import { DAY } from "@football/domain/time";
import type { Database } from "../../../platform/database/schema";
import type { AbsenceReport } from "../../../provider/reports";
import type { CalendarEntry } from "../../matches/queries";
import { findPlayer } from "../find-player";
import { parseSheet } from "../store";
import { parseAbsences } from "./store";

/** Reasons that end with the match they were given for. Every other is an injury or illness. */
const passingReasons: AbsenceReason[] = [
  "red_card",
  "yellow_cards",
  "suspended",
  "international_duty",
  "personal",
  "rest",
  "not_in_squad",
  "other",
];
/** Lists that are this close in age are equally current, so the nearer match's counts. */
const EQUALLY_CURRENT = DAY;
const LOOKED_BACK = 365 * DAY;

/** One team's coming or past match, or the time after all its matches. */
export interface Occasion {
  teamId: string;
  matchId: string | null;
  kickoff: number;
  calendar: CalendarEntry[];
}

export interface AbsenceList {
  players: AbsenceReport[];
  asOf: number;
  /** The kickoff of the earlier match that it was given for, or null if it is this match's own. */
  carriedFrom: number | null;
}

async function notPlayedSince(
  db: Database,
  injured: AbsenceReport[],
  { teamId, kickoff, calendar }: Occasion,
  since: number,
): Promise<AbsenceReport[]> {
  if (injured.length === 0) return [];
  const matchIds = calendar.flatMap((match) =>
    match.kickoff >= since && match.kickoff < kickoff ? match.id : [],
  );
  const sheets = await db
    .selectFrom("lineups")
    .select("sheet")
    .where("matchId", "in", matchIds)
    .where("teamId", "=", teamId)
    .execute();
  // He may have played for his country instead.
  const elsewhere = await db
    .selectFrom("appearances")
    .innerJoin("matches", "matches.id", "matchId")
    .select("playerId")
    .where(
      "playerId",
      "in",
      injured.map(({ playerId }) => playerId ?? ""),
    )
    .where((eb) => eb("kickoff", ">=", since).and("kickoff", "<", kickoff))
    .execute();
  const named = sheets
    .map(({ sheet }) => parseSheet(sheet))
    .map(({ starters, subs }) => [...starters, ...subs]);
  return injured.filter(
    ({ playerId, name }) =>
      !elsewhere.some((row) => row.playerId === playerId) &&
      !named.some((players) => findPlayer(players, { id: playerId, name })),
  );
}

/**
 * The provider lists absences only a few days ahead. Until it does, the injured of its newest list
 * stay out, unless a team sheet has named them since.
 */
export async function readLatestList(
  db: Database,
  occasion: Occasion,
): Promise<AbsenceList | null> {
  const { teamId, matchId, calendar } = occasion;
  const earlier = calendar.filter(({ kickoff }) => kickoff <= occasion.kickoff);
  const oldest = (earlier.at(-1)?.kickoff ?? 0) - LOOKED_BACK;
  const matchIds = earlier.flatMap(({ id, kickoff }) => (kickoff > oldest ? id : []));
  if (matchIds.length === 0) return null;
  const lists = await db
    .selectFrom("absences")
    .innerJoin("matches", "matches.id", "matchId")
    .select(["matchId", "players", "asOf", "kickoff"])
    .where("matchId", "in", matchIds)
    .orderBy("kickoff", "desc")
    .execute();
  // A postponed match keeps the list of its old date, so the latest match's need not be the newest.
  const newest = Math.max(...lists.map(({ asOf }) => asOf));
  const list = lists.find(({ asOf }) => newest - asOf < EQUALLY_CURRENT);
  if (!list) return null;

  const { asOf, kickoff } = list;
  const players = parseAbsences(list.players).filter((player) => player.teamId === teamId);
  if (list.matchId === matchId) return { players, asOf, carriedFrom: null };
  const injured = players.filter(({ reason }) => !passingReasons.includes(reason));
  const stillOut = await notPlayedSince(db, injured, occasion, Math.min(asOf, kickoff));
  return { players: stillOut, asOf, carriedFrom: kickoff };
}
