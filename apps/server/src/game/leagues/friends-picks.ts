import type { MemberPick } from "@football/domain/api/predictions";
import { type Compilable, sql } from "kysely";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { isCountedRevision } from "../predictions/counted-revision";
import { lookUpMatches } from "../predictions/match-cache";
import { type NamedPick, visibleTo } from "./visible-picks";

function selectFriendsPicks(db: Database, matchId: string, userId: string): Compilable<NamedPick> {
  const friendIds = db
    .selectFrom("leagueMembers as own")
    .innerJoin("leagueMembers as friend", "friend.leagueId", "own.leagueId")
    .select("friend.userId")
    .where("own.userId", "=", userId)
    .where("friend.userId", "!=", userId);
  return db
    .selectFrom("picks")
    .innerJoin("matches", "matches.id", "picks.matchId")
    .innerJoin("users", "users.id", "picks.userId")
    .select(["userId", "displayName", "homeGoals", "awayGoals"])
    .where("matchId", "=", matchId)
    .where("userId", "in", friendIds)
    .where(isCountedRevision(sql.ref("matches.startedAt")));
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
    return visibleTo(userId, match, await friendsPicks({ matchId, userId }));
  };
}
