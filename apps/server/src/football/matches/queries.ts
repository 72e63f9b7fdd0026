import type { ParsedInput } from "@football/domain/api";
import { isInPlay } from "@football/domain/match-polling";
import { HOUR } from "@football/domain/time";
import { byKey } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import { inPlayStatuses } from "./match-state";
import type { MatchRow } from "./tables";

/** A match without live coverage stays scheduled for a while after it is played. */
const STILL_NEXT_AFTER_KICKOFF = 3 * HOUR;

export function findMatch(db: Database, id: string): Promise<MatchRow | undefined> {
  return db.selectFrom("matches").selectAll().where("id", "=", id).executeTakeFirst();
}

export function matchesBetween(
  db: Database,
  { from, to, includeLive }: ParsedInput<"GET /matches">["query"],
): Promise<MatchRow[]> {
  return db
    .selectFrom("matches")
    .selectAll()
    .where((eb) => {
      const inRange = eb("kickoff", ">=", from).and("kickoff", "<", to);
      return includeLive ? eb.or([inRange, eb("status", "in", inPlayStatuses)]) : inRange;
    })
    .orderBy("kickoff")
    .orderBy("id")
    .execute();
}

export function matchesInPlay(db: Database): Promise<MatchRow[]> {
  return db.selectFrom("matches").selectAll().where("status", "in", inPlayStatuses).execute();
}

export function seasonMatches(db: Database, competitionId: string): Promise<MatchRow[]> {
  const current = db
    .selectFrom("seasons")
    .select("seasons.season")
    .where("seasons.competitionId", "=", competitionId);
  return db
    .selectFrom("matches")
    .selectAll()
    .where("competitionId", "=", competitionId)
    .where("season", "=", current)
    .orderBy("kickoff")
    .orderBy("id")
    .execute();
}

const calendarColumns = [
  "id",
  "kickoff",
  "status",
  "competitionId",
  "season",
  "homeTeamId",
  "awayTeamId",
  "revision",
] as const;
export type CalendarEntry = Pick<MatchRow, (typeof calendarColumns)[number]>;

/** Every stored match of a team, oldest first. */
export async function teamCalendar(db: Database, teamId: string): Promise<CalendarEntry[]> {
  // With a filter or an order on the kickoff, the planner passes over the teams' indexes.
  const entries = await db
    .selectFrom("matches")
    .select(calendarColumns)
    .where((eb) => eb("homeTeamId", "=", teamId).or("awayTeamId", "=", teamId))
    .execute();
  return entries.sort((a, b) => a.kickoff - b.kickoff);
}

/** In the order given. */
export async function readMatches(db: Database, ids: string[]): Promise<MatchRow[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom("matches").selectAll().where("id", "in", ids).execute();
  const found = byKey(rows, "id");
  return ids.flatMap((id) => found.get(id) ?? []);
}

/** A match in play comes first. A postponed one has no real date, so it is never next. */
export function upcomingOf(calendar: CalendarEntry[], now: number): CalendarEntry[] {
  const ahead = calendar.filter(
    ({ status, kickoff }) => status === "scheduled" && kickoff > now - STILL_NEXT_AFTER_KICKOFF,
  );
  return [...calendar.filter(isInPlay), ...ahead];
}

/** Newest first. */
export function resultsOf(calendar: CalendarEntry[], before = Infinity): CalendarEntry[] {
  return calendar
    .filter(({ status, kickoff }) => status === "finished" && kickoff < before)
    .reverse();
}
