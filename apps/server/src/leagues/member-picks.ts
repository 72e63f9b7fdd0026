import type { LeagueMatch } from "@football/domain/api/leagues";
import type { Match } from "@football/domain/api/matches";
import type { MemberPick } from "@football/domain/api/predictions";
import { groupBy } from "@football/domain/groups";
import { pointsFor, scoreOfPick } from "@football/domain/points";
import { DAY } from "@football/domain/time";
import { type Compilable, sql } from "kysely";
import type { DataContext } from "../context";
import { prepared } from "../database/prepared";
import { byKey } from "../database/rows";
import type { Database } from "../database/schema";
import { notFound } from "../http/api-error";
import { isCountedRevision } from "../predictions/counted-revision";
import { createMatchLookup } from "../predictions/match-cache";

const LOOK_BACK = 14 * DAY;
const LOOK_AHEAD = 7 * DAY;
const BEGUN_MATCHES = 10;
const COMING_MATCHES = 3;

type NamedPick = Omit<MemberPick, "points">;

/** The one place where a pick is handed to another user: only once play has been seen. */
function visibleTo(viewerId: string, match: Match, picks: NamedPick[]): MemberPick[] {
  const result = match.status === "finished" ? match.regularScore : null;
  return picks
    .filter(({ userId }) => match.playSeen || userId === viewerId)
    .map(({ userId, displayName, homeGoals, awayGoals }) => ({
      userId,
      displayName,
      homeGoals,
      awayGoals,
      points: result && pointsFor(scoreOfPick({ homeGoals, awayGoals }), result),
    }));
}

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
  const lookUpMatches = createMatchLookup(context);
  const friendsPicks = prepared(
    context.db,
    ({ matchId, userId }: Record<"matchId" | "userId", string>) =>
      selectFriendsPicks(context.db, matchId, userId),
  );
  return async (matchId, userId) => {
    const match = (await lookUpMatches([matchId]))(matchId);
    if (!match) throw notFound("match");
    return visibleTo(userId, match, await friendsPicks({ matchId, userId }));
  };
}

interface LeagueScope {
  leagueId: string;
  competitionId: string | null;
  from: number;
  to: number;
}

/** Members' picks for the latest matches that any of them picked, and for their next ones. */
function selectLeaguePicks(
  db: Database,
  { leagueId, competitionId, from, to }: LeagueScope,
): Compilable<Omit<NamedPick, "displayName"> & { matchId: string }> {
  const memberIds = db
    .selectFrom("leagueMembers")
    .select("userId")
    .where("leagueId", "=", leagueId);
  const picked = db
    .selectFrom("matches")
    .select(["id", "startedAt"])
    .where("kickoff", ">", from)
    .where("kickoff", "<", to)
    .where("competitionId", "=", sql<string>`coalesce(${competitionId}, "competitionId")`)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("picks")
          .select("matchId")
          .whereRef("matchId", "=", "matches.id")
          .where("userId", "in", memberIds),
      ),
    );
  const begun = picked
    .where("playSeenAt", "is not", null)
    .orderBy("kickoff", "desc")
    .limit(sql.lit(BEGUN_MATCHES));
  const coming = picked
    .where("playSeenAt", "is", null)
    .where("status", "=", "scheduled")
    .orderBy("kickoff")
    .limit(sql.lit(COMING_MATCHES));
  const shown = db
    .selectFrom(begun.as("begun"))
    .selectAll()
    .unionAll(db.selectFrom(coming.as("coming")).selectAll());
  // A cross join fixes libSQL's order, which must not start from every pick that a member ever made.
  return db
    .selectFrom(shown.as("shown"))
    .crossJoin("leagueMembers")
    .crossJoin("picks")
    .select(["matchId", "picks.userId", "homeGoals", "awayGoals"])
    .where("leagueId", "=", leagueId)
    .whereRef("picks.matchId", "=", "shown.id")
    .whereRef("picks.userId", "=", "leagueMembers.userId")
    .where(isCountedRevision(sql.ref("shown.startedAt")));
}

/** Begun matches first, newest on top, then the coming ones in order. */
function byRelevance({ match: one }: LeagueMatch, { match: other }: LeagueMatch): number {
  const byKickoff = Date.parse(one.kickoff) - Date.parse(other.kickoff);
  return Number(other.playSeen) - Number(one.playSeen) || (one.playSeen ? -byKickoff : byKickoff);
}

export function createLeaguePicksReader(
  context: DataContext,
): (leagueId: string, viewerId: string) => Promise<LeagueMatch[]> {
  const { db, now } = context;
  const lookUpMatches = createMatchLookup(context);
  const leaguePicks = prepared(db, (scope: LeagueScope) => selectLeaguePicks(db, scope));
  const membersOf = prepared(db, ({ leagueId }: { leagueId: string }) =>
    db
      .selectFrom("leagueMembers")
      .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
      .innerJoin("users", "users.id", "leagueMembers.userId")
      .select(["userId", "displayName", "competitionId"])
      .where("leagueId", "=", leagueId),
  );

  return async (leagueId, viewerId) => {
    const members = byKey(await membersOf({ leagueId }), "userId");
    const viewer = members.get(viewerId);
    if (!viewer) throw notFound("league");
    const { competitionId } = viewer;
    const scope = { leagueId, competitionId, from: now() - LOOK_BACK, to: now() + LOOK_AHEAD };
    const named = (await leaguePicks(scope)).map((pick) =>
      Object.assign(pick, { displayName: members.get(pick.userId)?.displayName ?? "" }),
    );
    const byMatch = groupBy(named, ({ matchId }) => matchId);
    const matchOf = await lookUpMatches([...byMatch.keys()]);
    return [...byMatch]
      .flatMap(([matchId, picks]) => {
        const match = matchOf(matchId);
        return match
          ? { match, picks: visibleTo(viewerId, match, picks), pickCount: picks.length }
          : [];
      })
      .sort(byRelevance);
  };
}
