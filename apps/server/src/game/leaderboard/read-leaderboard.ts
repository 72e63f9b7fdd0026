import type { BoardQuery, Leaderboard } from "@football/domain/api/leaderboard";
import { type Ladder, rankOnLadder, withRanks } from "@football/domain/player-rank";
import { cachedByKey } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import { type BoardEdition, findEdition, publishedValue } from "./published-totals";

type OwnPlace = Leaderboard["me"];

interface Board {
  ladder: Ladder;
  placesOfLeaders: Map<string, OwnPlace>;
  shared: Omit<Leaderboard, "me">;
}

const unranked: OwnPlace = { rank: null, points: 0, exactScores: 0, index: null };

async function loadBoard({ db }: DataContext, boardId: string): Promise<Board> {
  const stored = await db
    .selectFrom("boards")
    .select("ladder")
    .where("id", "=", boardId)
    .executeTakeFirst();
  const leaders = withRanks(
    await db
      .selectFrom("leaders")
      .innerJoin("users", "users.id", "leaders.userId")
      .select(["userId", "displayName", "points", "exactScores"])
      .where("boardId", "=", boardId)
      .orderBy("users.foldedName")
      .execute(),
  );
  const ladder = JSON.parse(stored?.ladder ?? "[]") as Ladder;
  const shared = {
    items: leaders.map(({ rank, displayName, points, exactScores }) => ({
      rank,
      displayName,
      points,
      exactScores,
    })),
    players: ladder.at(-1)?.[2] ?? 0,
  };
  return {
    ladder,
    shared,
    placesOfLeaders: new Map(
      leaders.map(({ userId, rank, points, exactScores }, index) => [
        userId,
        { rank, points, exactScores, index },
      ]),
    ),
  };
}

const boardOf = cachedByKey({ topics: ["leaderboard"], keyOf: String, limit: 100 }, loadBoard);

/** The top 100 and the ladder come from memory, so a request reads one row: the user's total. */
export function createLeaderboardReader(
  context: DataContext,
): (query: BoardQuery, userId: string) => Promise<Leaderboard> {
  const { db } = context;
  const totalOf = prepared(
    db,
    ({ boardId, userId, published }: BoardEdition & { userId: string }) =>
      db
        .selectFrom("totals")
        .select([
          publishedValue("points", published).as("points"),
          publishedValue("exactScores", published).as("exactScores"),
        ])
        .where("boardId", "=", boardId)
        .where("userId", "=", userId)
        .where(publishedValue("picks", published), ">", 0),
  );

  async function placeOf(userId: string, edition: BoardEdition, ladder: Ladder): Promise<OwnPlace> {
    const [total] = await totalOf({ userId, ...edition });
    return total ? { rank: rankOnLadder(ladder, total), ...total, index: null } : unranked;
  }

  return async (query, userId) => {
    const edition = await findEdition(context, query);
    const { ladder, placesOfLeaders, shared } = await boardOf(context, edition.boardId);
    const me = placesOfLeaders.get(userId) ?? (await placeOf(userId, edition, ladder));
    return { ...shared, me };
  };
}
