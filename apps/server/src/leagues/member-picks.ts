import type { League, LeagueMatch } from "@football/domain/api/leagues";
import type { MemberPick } from "@football/domain/api/predictions";
import { DAY } from "@football/domain/time";
import type { DataContext } from "../context";
import { loadMatches } from "../matches/served";
import { cameTooLate, outcomeOf, selectPicks, type StoredPick } from "../predictions/read-picks";

const LOOK_BACK = 14 * DAY;
const LOOK_AHEAD = 7 * DAY;
const BEGUN_MATCHES = 10;
const COMING_MATCHES = 3;

type NamedPick = StoredPick & { displayName: string };

async function readPicks(
  { db }: DataContext,
  matchIds: string[],
  userIds: string[],
): Promise<NamedPick[]> {
  if (matchIds.length === 0 || userIds.length === 0) return [];
  const picks = await selectPicks(db)
    .innerJoin("users", "users.id", "picks.userId")
    .select("users.displayName")
    .where("picks.matchId", "in", matchIds)
    .where("picks.userId", "in", userIds)
    .orderBy("users.foldedName")
    .execute();
  return picks.filter((pick) => !cameTooLate(pick));
}

/** The one place where a pick is handed to another user: only once play has been seen. */
function visibleTo(viewerId: string, picks: NamedPick[], now: number): MemberPick[] {
  return picks
    .filter((pick) => pick.playSeenAt !== null || pick.userId === viewerId)
    .map((pick) => {
      const { userId, displayName, homeGoals, awayGoals } = pick;
      return { userId, displayName, homeGoals, awayGoals, points: outcomeOf(pick, now).points };
    });
}

/** The picks of everyone who shares a league with the user. */
export async function readFriendsPicks(
  context: DataContext,
  matchId: string,
  userId: string,
): Promise<MemberPick[]> {
  const friends = await context.db
    .selectFrom("leagueMembers as own")
    .innerJoin("leagueMembers as friend", "friend.leagueId", "own.leagueId")
    .select("friend.userId")
    .distinct()
    .where("own.userId", "=", userId)
    .where("friend.userId", "!=", userId)
    .execute();
  const friendIds = friends.map((friend) => friend.userId);
  return visibleTo(userId, await readPicks(context, [matchId], friendIds), context.now());
}

/** The latest matches that members picked, newest first, then their next ones. */
async function findLeagueMatchIds(
  { db, now }: DataContext,
  { competitionId }: League,
  memberIds: string[],
): Promise<string[]> {
  const picked = db
    .selectFrom("matches")
    .select("id")
    .where("kickoff", ">", now() - LOOK_BACK)
    .where("kickoff", "<", now() + LOOK_AHEAD)
    .$if(competitionId !== null, (query) => query.where("competitionId", "=", competitionId))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("picks")
          .select("matchId")
          .whereRef("matchId", "=", "matches.id")
          .where("userId", "in", memberIds),
      ),
    );
  const begun = await picked
    .where("playSeenAt", "is not", null)
    .orderBy("kickoff", "desc")
    .limit(BEGUN_MATCHES)
    .execute();
  const coming = await picked
    .where("playSeenAt", "is", null)
    .where("status", "=", "scheduled")
    .orderBy("kickoff")
    .limit(COMING_MATCHES)
    .execute();
  return [...new Set([...begun, ...coming].map(({ id }) => id))];
}

export async function readLeaguePicks(
  context: DataContext,
  league: League,
  userId: string,
): Promise<LeagueMatch[]> {
  const { db, now } = context;
  const members = await db
    .selectFrom("leagueMembers")
    .select("userId")
    .where("leagueId", "=", league.id)
    .execute();
  const memberIds = [...new Set([userId, ...members.map((member) => member.userId)])];
  const matchIds = await findLeagueMatchIds(context, league, memberIds);
  const allPicks = await readPicks(context, matchIds, memberIds);
  return (await loadMatches(db, matchIds)).map((match) => {
    const picks = allPicks.filter(({ matchId }) => matchId === match.id);
    return { match, picks: visibleTo(userId, picks, now()), pickCount: picks.length };
  });
}
