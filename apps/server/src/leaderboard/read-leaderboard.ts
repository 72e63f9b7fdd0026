import type { BoardQuery, Leaderboard } from "@football/domain/api/leaderboard";
import { type Ladder, rankOnLadder, withRanks } from "@football/domain/player-rank";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../context";
import type { Database } from "../database/schema";
import { JsonText } from "../http/reply";
import { createPublishedTotals } from "./published-totals";

type OwnPlace = Leaderboard["me"];

interface Board {
  ladder: Ladder;
  placesOfLeaders: Map<string, OwnPlace>;
  /** The part of the reply that everyone shares, as JSON members. */
  sharedJson: string;
}

const unranked: OwnPlace = { rank: null, points: 0, exactScores: 0, index: null };

async function loadBoard(db: Database, boardId: string): Promise<Board> {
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
  const shared: Omit<Leaderboard, "me"> = {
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
    sharedJson: JSON.stringify(shared).slice(1, -1),
    placesOfLeaders: new Map(
      leaders.map(({ userId, rank, points, exactScores }, index) => [
        userId,
        { rank, points, exactScores, index },
      ]),
    ),
  };
}

/** The top 100 and the ladder come from memory, so a request reads one row: the user's total. */
export function createLeaderboardReader(
  context: DataContext,
): (query: BoardQuery, userId: string) => Promise<JsonText> {
  const totals = createPublishedTotals(context);
  const loadedBoards = context.changes.derive(
    ["leaderboard"],
    async () =>
      new LRUCache<string, Board>({
        max: 100,
        ignoreFetchAbort: true,
        fetchMethod: (boardId) => loadBoard(context.db, boardId),
      }),
  );

  async function placeOf(userId: string, boardId: string, board: Board): Promise<OwnPlace> {
    const [total] = await totals.of(boardId, [userId]);
    if (!total) return unranked;
    const { points, exactScores } = total;
    return { rank: rankOnLadder(board.ladder, total), points, exactScores, index: null };
  }

  return async (query, userId) => {
    const boardId = await totals.boardOf(query);
    const board = await (await loadedBoards()).forceFetch(boardId);
    const me = board.placesOfLeaders.get(userId) ?? (await placeOf(userId, boardId, board));
    return new JsonText(`{${board.sharedJson},"me":${JSON.stringify(me)}}`);
  };
}
