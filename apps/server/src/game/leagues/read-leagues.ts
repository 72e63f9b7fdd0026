import type { Invite, League } from "@football/domain/api/leagues";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";

const memberCount = sql<number>`(
  select count(*) from "leagueMembers" as everyone where everyone."leagueId" = leagues.id
)`.as("memberCount");

export interface LeagueReader {
  allOf: (userId: string) => Promise<League[]>;
  /** Refuses anyone who is not a member, exactly as if the league did not exist. */
  own: (leagueId: string, userId: string) => Promise<League>;
}

export function createLeagueReader({ db, publicUrl }: Context): LeagueReader {
  const leaguesOf = prepared(db, ({ userId }: { userId: string }) =>
    db
      .selectFrom("leagueMembers")
      .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
      .selectAll("leagues")
      .select(memberCount)
      .where("leagueMembers.userId", "=", userId)
      .orderBy("joinedAt")
      .orderBy("id"),
  );

  async function allOf(userId: string): Promise<League[]> {
    const leagues = await leaguesOf({ userId });
    return leagues.map((league) => ({ ...league, inviteUrl: `${publicUrl}/join/${league.code}` }));
  }

  async function own(leagueId: string, userId: string): Promise<League> {
    const league = (await allOf(userId)).find(({ id }) => id === leagueId);
    if (!league) throw notFound("league");
    return league;
  }

  return { allOf, own };
}

export function createInviteFinder(
  db: Database,
): (code: string, userId: string) => Promise<Invite | undefined> {
  const invites = prepared(db, ({ code, userId }: Record<"code" | "userId", string>) =>
    db
      .selectFrom("leagues")
      .leftJoin("leagueMembers", (join) =>
        join.onRef("leagueMembers.leagueId", "=", "leagues.id").on("userId", "=", userId),
      )
      .select(["name", "competitionId", memberCount, "leagueMembers.leagueId as joinedLeagueId"])
      .where("code", "=", code),
  );
  return async (code, userId) => (await invites({ code, userId }))[0];
}
