import { buildLadder, compareTallies, type Ladder, type Tally } from "@football/domain/player-rank";
import { sql } from "kysely";
import type { Database } from "../../platform/database/schema";
import { inRange, playerRanges } from "../predictions/player-ranges";

const LEADER_COUNT = 100;
// A tally travels as one number: points times this, plus exact scores.
const POINT_UNIT = 1_000_000;

export interface BoardCount {
  boardId: string;
  ladder: Ladder;
  leaderIds: string[];
}

/** Reads a whole board once, for its top 100 and for the ladder that ranks everyone else. */
export async function countBoard(
  db: Database,
  boardId: string,
  rangeSize: number,
): Promise<BoardCount> {
  const playersByTally = new Map<number, number>();
  let leaders: (Tally & { userId: string })[] = [];

  for await (const range of playerRanges(db, { boardId }, rangeSize)) {
    const ranked = db
      .selectFrom("totals")
      .where("boardId", "=", boardId)
      .where(inRange(range))
      .where("picks", ">", 0);

    // One string for the range is several times faster than a row, or a group, for each tally.
    const tally = sql`cast(points as bigint) * ${sql.lit(POINT_UNIT)} + "exactScores"`;
    const { tallies } = await ranked
      .select(sql<string | null>`string_agg(cast(${tally} as text), ',')`.as("tallies"))
      .executeTakeFirstOrThrow();
    for (const packed of JSON.parse(`[${tallies ?? ""}]`) as number[]) {
      playersByTally.set(packed, (playersByTally.get(packed) ?? 0) + 1);
    }

    const contenders = await ranked
      .select(["userId", "points", "exactScores"])
      .where("points", ">=", leaders[LEADER_COUNT - 1]?.points ?? 0)
      .orderBy("points", "desc")
      .orderBy("exactScores", "desc")
      .orderBy("userId")
      .limit(LEADER_COUNT)
      .execute();
    leaders = [...leaders, ...contenders].sort(compareTallies).slice(0, LEADER_COUNT);
  }

  const counts = Array.from(playersByTally, ([packed, players]) => ({
    points: Math.floor(packed / POINT_UNIT),
    exactScores: packed % POINT_UNIT,
    players,
  }));
  return { boardId, ladder: buildLadder(counts), leaderIds: leaders.map(({ userId }) => userId) };
}
