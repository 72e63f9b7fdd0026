import type { BoardQuery } from "@football/domain/api/leaderboard";
import type { LeagueRow } from "@football/domain/api/leagues";
import { withRanks } from "@football/domain/player-rank";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import { notFound } from "../../platform/http/api-error";
import {
  type BoardEdition,
  createEditionFinder,
  publishedValue,
} from "../leaderboard/published-totals";

type TableReader = (leagueId: string, board: BoardQuery, viewerId: string) => Promise<LeagueRow[]>;

/** A league's table, for its members only. Those with no scored pick come last, unranked. */
export function createTableReader(context: DataContext): TableReader {
  const { db } = context;
  const editionOf = createEditionFinder(context);
  const membersOf = prepared(
    db,
    ({ leagueId, boardId, published }: BoardEdition & { leagueId: string }) =>
      db
        .selectFrom("leagueMembers")
        .innerJoin("users", "users.id", "leagueMembers.userId")
        .leftJoin("totals", (join) =>
          join
            .on("totals.boardId", "=", boardId)
            .onRef("totals.userId", "=", "leagueMembers.userId")
            .on(publishedValue("picks", published), ">", 0),
        )
        .select([
          "leagueMembers.userId",
          "displayName",
          publishedValue("points", published).$castTo<number | null>().as("points"),
          publishedValue("exactScores", published).as("exactScores"),
        ])
        .where("leagueId", "=", leagueId)
        .orderBy("users.foldedName"),
  );

  return async (leagueId, board, viewerId) => {
    const members = await membersOf({ leagueId, ...(await editionOf(board)) });
    if (!members.some(({ userId }) => userId === viewerId)) throw notFound("league");
    const ranked = members.filter(
      (member): member is typeof member & { points: number } => member.points !== null,
    );
    const unranked = members
      .filter(({ points }) => points === null)
      .map((member) => ({ ...member, rank: null, points: 0, exactScores: 0 }));
    return [...withRanks(ranked), ...unranked];
  };
}
