import type { BoardQuery } from "@football/domain/api/leaderboard";
import type { Invite, League, LeagueRow } from "@football/domain/api/leagues";
import { withRanks } from "@football/domain/player-rank";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Context } from "../context";
import type { Database, Tables } from "../database/schema";
import { notFound } from "../http/api-error";
import type { PublishedTotals } from "../leaderboard/published-totals";
import { unknownInvite } from "./membership";
import type { StoredLeague } from "./tables";

type CountedLeague = StoredLeague & { memberCount: number };

const memberCount = sql<number>`(
  select count(*) from "leagueMembers" as everyone where everyone."leagueId" = leagues.id
)`.as("memberCount");

function selectLeaguesOf(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, "leagues" | "leagueMembers", CountedLeague> {
  return db
    .selectFrom("leagueMembers")
    .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
    .selectAll("leagues")
    .select(memberCount)
    .where("leagueMembers.userId", "=", userId);
}

function toLeague(league: CountedLeague, publicUrl: string): League {
  return { ...league, inviteUrl: `${publicUrl}/join/${league.code}` };
}

export async function readLeaguesOf({ db, publicUrl }: Context, userId: string): Promise<League[]> {
  const leagues = await selectLeaguesOf(db, userId).orderBy("joinedAt").orderBy("id").execute();
  return leagues.map((league) => toLeague(league, publicUrl));
}

/** Refuses anyone who is not a member, exactly as if the league did not exist. */
export async function readOwnLeague(
  { db, publicUrl }: Context,
  leagueId: string,
  userId: string,
): Promise<League> {
  const league = await selectLeaguesOf(db, userId).where("id", "=", leagueId).executeTakeFirst();
  if (!league) throw notFound("league");
  return toLeague(league, publicUrl);
}

export async function readInvite(db: Database, code: string, userId: string): Promise<Invite> {
  const invite = await db
    .selectFrom("leagues")
    .leftJoin("leagueMembers", (join) =>
      join.onRef("leagueMembers.leagueId", "=", "leagues.id").on("userId", "=", userId),
    )
    .select(["name", "competitionId", memberCount, "leagueMembers.leagueId as joinedLeagueId"])
    .where("code", "=", code)
    .executeTakeFirst();
  if (!invite) throw unknownInvite();
  return invite;
}

/** Members with no scored pick come last, unranked. */
export async function readTable(
  db: Database,
  totals: PublishedTotals,
  leagueId: string,
  board: BoardQuery,
): Promise<LeagueRow[]> {
  const members = await db
    .selectFrom("leagueMembers")
    .innerJoin("users", "users.id", "leagueMembers.userId")
    .select(["userId", "displayName"])
    .where("leagueId", "=", leagueId)
    .orderBy("users.foldedName")
    .execute();
  if (members.length === 0) return [];
  const memberIds = members.map(({ userId }) => userId);
  const scored = await totals.of(await totals.boardOf(board), memberIds);
  const tallies = new Map(scored.map((total) => [total.userId, total]));
  const ranked = members.flatMap((member) => {
    const tally = tallies.get(member.userId);
    return tally ? { ...member, ...tally } : [];
  });
  const unranked = members
    .filter(({ userId }) => !tallies.has(userId))
    .map((member) => ({ ...member, rank: null, points: 0, exactScores: 0 }));
  return [...withRanks(ranked), ...unranked];
}
