// The provider sends running totals with no times, so a shot is known only as a rise between polls.
import type { MatchStat, Score } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import type { StatType } from "@football/domain/match-stats";
import { DAY, MINUTE } from "@football/domain/time";
import type { DataContext } from "../../platform/context";
import type { Database, Tables } from "../../platform/database/schema";
import type { MatchRow, ReportedColumns } from "./tables";

/** After a longer wait, a rise cannot be given a minute. */
const LONGEST_STEP = 3 * MINUTE;
/** The first figures of a match are taken as they come until this minute. */
const OPENING_MINUTES = 5;
const KEPT_FOR = 60 * DAY;

const playTypes = [
  "shots",
  "shotsOnTarget",
  "shotsOffTarget",
  "blockedShots",
  "saves",
  "corners",
] as const satisfies StatType[];
const summaryTypes = [...playTypes, "possession", "expectedGoals"] as const satisfies StatType[];

export type Figures = Partial<Record<(typeof summaryTypes)[number], Score>>;

export type Reading = Pick<
  Tables["statReadings"],
  "position" | "minute" | "addedMinute" | "kind"
> & {
  figures: Figures;
};

export function statsOf({ stats }: Pick<MatchRow, "stats">): MatchStat[] {
  return JSON.parse(stats ?? "[]") as MatchStat[];
}

export function figuresOf(stats: MatchStat[], types: readonly StatType[] = summaryTypes): Figures {
  const wanted = stats.filter(({ type }) => types.includes(type));
  return Object.fromEntries(wanted.map(({ type, home, away }) => [type, { home, away }]));
}

function kindOf(
  stored: MatchRow | undefined,
  match: ReportedColumns,
  now: number,
): Reading["kind"] {
  if (match.status === "halftime" && match.detail === null) return "break";
  if (!stored?.stats) return (match.minute ?? 0) <= OPENING_MINUTES ? "step" : "late";
  return now - (stored.detailsAt ?? 0) <= LONGEST_STEP ? "step" : "late";
}

/** Keeps the statistics of a match in play, if they say something new. */
export async function noteReading(
  trx: Database,
  { stored, match }: { stored: MatchRow | undefined; match: ReportedColumns },
  stats: MatchStat[],
  now: number,
): Promise<void> {
  if (stats.length === 0 || !isInPlay(match) || match.minute === null) return;
  const kind = kindOf(stored, match, now);
  const figures = JSON.stringify(figuresOf(stats, kind === "break" ? summaryTypes : playTypes));
  const last = await trx
    .selectFrom("statReadings")
    .select(["position", "figures"])
    .where("matchId", "=", match.id)
    .orderBy("position", "desc")
    .limit(1)
    .executeTakeFirst();
  if (figures === last?.figures) return;
  const { id: matchId, minute, addedMinute } = match;
  const position = (last?.position ?? 0) + 1;
  await trx
    .insertInto("statReadings")
    .values({ matchId, position, minute, addedMinute, kind, figures, readAt: now })
    .execute();
}

/** Oldest first. */
export async function readReadings(db: Database, matchId: string): Promise<Reading[]> {
  const rows = await db
    .selectFrom("statReadings")
    .select(["position", "minute", "addedMinute", "kind", "figures"])
    .where("matchId", "=", matchId)
    .orderBy("position")
    .execute();
  return rows.map((row) => ({ ...row, figures: JSON.parse(row.figures) as Figures }));
}

export async function pruneReadings({ db, now }: DataContext): Promise<void> {
  await db
    .deleteFrom("statReadings")
    .where("readAt", "<", now() - KEPT_FOR)
    .execute();
}
