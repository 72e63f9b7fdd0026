import { DAY } from "@football/domain/time";
import { type Compilable, sql } from "kysely";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { isCountedRevision } from "../predictions/counted-revision";

export const LOOK_BACK = 14 * DAY;
const LOOK_AHEAD = 7 * DAY;
const MATCHES_TRIED = 2000;

const parts = {
  begun: { count: 10, order: "desc", holds: sql<boolean>`"playSeenAt" is not null` },
  coming: {
    count: 3,
    order: "asc",
    holds: sql<boolean>`"playSeenAt" is null and status = 'scheduled'`,
  },
} as const;

type Part = keyof typeof parts;

export interface LeagueScope {
  leagueId: string;
  competitionId: string | null;
}

type Bounds = LeagueScope & { from: number; to: number };

export interface PickedMatch {
  id: string;
  picks: { userId: string; homeGoals: number; awayGoals: number }[];
}

/** A match's picks come as one text, which is several times faster than a row for each. */
function selectPickedMatches(
  db: Database,
  part: Part,
  { leagueId, competitionId, from, to }: Bounds,
): Compilable<{ id: string; picks: string }> {
  const { count, order, holds } = parts[part];
  // A cross join fixes libSQL's order, which must not start from every pick of the match.
  const picks = sql<string>`(
    select string_agg(picks."userId" || ' ' || "homeGoals" || ' ' || "awayGoals", ',')
    from "leagueMembers" cross join picks
    where "leagueId" = ${leagueId} and picks."userId" = "leagueMembers"."userId"
      and picks."matchId" = matches.id and ${isCountedRevision(sql.ref("matches.startedAt"))}
  )`;
  const tried = db
    .selectFrom("matches")
    .select(["id", picks.as("picks")])
    .where("kickoff", ">", from)
    .where("kickoff", "<", to)
    .where(holds)
    .where(sql<boolean>`coalesce("competitionId" = ${competitionId}, true)`)
    .where(sql<boolean>`exists (select 1 from settlements where "matchId" = matches.id)`)
    .orderBy("kickoff", order)
    .orderBy("id", order)
    // With a limit of its own it gives its rows one at a time, and each match's picks are read once.
    .limit(sql.lit(MATCHES_TRIED));
  return db
    .selectFrom(tried.as("tried"))
    .selectAll()
    .where("picks", "is not", null)
    .limit(sql.lit(count));
}

function unpack(picks: string): PickedMatch["picks"] {
  return picks.split(",").map((pick) => {
    const [userId = "", home, away] = pick.split(" ");
    return { userId, homeGoals: Number(home), awayGoals: Number(away) };
  });
}

/** The latest begun matches that any member picked, newest first, or the next ones in order. */
export function preparePickedMatches(
  db: Database,
  part: Part,
): (league: LeagueScope, now: number) => Promise<PickedMatch[]> {
  const select = prepared(db, (bounds: Bounds) => selectPickedMatches(db, part, bounds));
  return async ({ leagueId, competitionId }, now) => {
    const bounds = { leagueId, competitionId, from: now - LOOK_BACK, to: now + LOOK_AHEAD };
    return (await select(bounds)).map(({ id, picks }) => ({ id, picks: unpack(picks) }));
  };
}
