import type { MemberPick } from "@football/domain/api/predictions";
import { pointsFor, scoreOfPick } from "@football/domain/points";
import type { Compilable } from "kysely";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { countedPicks } from "../predictions/counted-picks";
import { lookUpMatches } from "../predictions/match-cache";
import { isVisibleTo } from "./visible-picks";

type NamedPick = Omit<MemberPick, "points">;

function selectFriendsPicks(db: Database, matchId: string, userId: string): Compilable<NamedPick> {
  const friendIds = db
    .selectFrom("leagueMembers as own")
    .innerJoin("leagueMembers as friend", "friend.leagueId", "own.leagueId")
    .select("friend.userId")
    .where("own.userId", "=", userId)
    .where("friend.userId", "!=", userId);
  return countedPicks(db)
    .innerJoin("users", "users.id", "picks.userId")
    .select("displayName")
    .where("picks.matchId", "=", matchId)
    .where("picks.userId", "in", friendIds);
}

/** The picks of everyone who shares a league with the user. */
export function createFriendsReader(
  context: DataContext,
): (matchId: string, userId: string) => Promise<MemberPick[]> {
  const friendsPicks = prepared(
    context.db,
    ({ matchId, userId }: Record<"matchId" | "userId", string>) =>
      selectFriendsPicks(context.db, matchId, userId),
  );
  return async (matchId, userId) => {
    const match = (await lookUpMatches(context, [matchId])).get(matchId);
    if (!match) throw notFound("match");
    const result = match.status === "finished" ? match.regularScore : null;
    return (await friendsPicks({ matchId, userId }))
      .filter((pick) => isVisibleTo(userId, match, pick))
      .map(({ userId: friendId, displayName, homeGoals, awayGoals }) => ({
        userId: friendId,
        displayName,
        homeGoals,
        awayGoals,
        points: result && pointsFor(scoreOfPick({ homeGoals, awayGoals }), result),
      }));
  };
}
