import { MAX_PICK_GOALS, pointsFor } from "@football/domain/points";
import { type Expression, sql } from "kysely";
import type { Database } from "../../platform/database/schema";
import { countsIn, goalsFor } from "../predictions/counted-picks";
import { inRange, type PlayerRange } from "../predictions/player-ranges";
import type { Verdict } from "./scoring-state";

const GOAL_CHOICES = MAX_PICK_GOALS + 1;

/** The points of every possible pick, one digit each, so that SQL looks up the one scoring rule. */
function pointsAgainst({ result, homeTeamId, awayTeamId }: Verdict): Expression<number> {
  const digits = Array.from({ length: GOAL_CHOICES ** 2 }, (_, index) =>
    pointsFor({ home: Math.floor(index / GOAL_CHOICES), away: index % GOAL_CHOICES }, result),
  );
  const position = sql`${goalsFor(homeTeamId)} * ${sql.lit(GOAL_CHOICES)} + ${goalsFor(awayTeamId)} + 1`;
  return sql`cast(substr(${digits.join("")}, ${position}, 1) as integer)`;
}

function added(column: string): Expression<number> {
  return sql`${sql.ref(`totals.${column}`)} + ${sql.ref(`excluded.${column}`)}`;
}

/** The published value: set aside when an edition first touches the row, and then left alone. */
function setAside(column: string): Expression<number> {
  return sql`case when totals.edition = excluded.edition
    then ${sql.ref(`totals.${column}Before`)} else ${sql.ref(`totals.${column}`)} end`;
}

interface Addition {
  matchId: string;
  verdict: Verdict;
  /** -1 takes the verdict's points out again. */
  sign: 1 | -1;
  edition: number;
}

/** Adds one match's points to the totals of a range of players, on each of the match's boards. */
export async function addPoints(
  transaction: Database,
  { matchId, verdict, sign, edition }: Addition,
  range: PlayerRange,
): Promise<void> {
  const { result, homeTeamId, awayTeamId, boardIds } = verdict;
  const signed = sql.lit(sign);
  const isExact = sql`${goalsFor(homeTeamId)} = ${result.home} and ${goalsFor(awayTeamId)} = ${result.away}`;
  const gains = transaction
    .selectFrom("picks")
    .select([
      "userId",
      sql`${signed} * ${pointsAgainst(verdict)}`.as("points"),
      sql`case when ${isExact} then ${signed} else 0 end`.as("exactScores"),
      signed.as("picks"),
      sql`cast(${edition} as integer)`.as("edition"),
    ])
    .where("matchId", "=", matchId)
    .where(inRange(range))
    .where(countsIn(verdict));

  for (const boardId of boardIds) {
    await transaction
      .insertInto("totals")
      .columns(["userId", "points", "exactScores", "picks", "edition", "boardId"])
      .expression(gains.select(sql.val(boardId).as("boardId")))
      .onConflict((conflict) =>
        conflict.columns(["boardId", "userId"]).doUpdateSet({
          points: added("points"),
          exactScores: added("exactScores"),
          picks: added("picks"),
          pointsBefore: setAside("points"),
          exactScoresBefore: setAside("exactScores"),
          picksBefore: setAside("picks"),
          edition: sql`excluded.edition`,
        }),
      )
      .execute();
  }
}
