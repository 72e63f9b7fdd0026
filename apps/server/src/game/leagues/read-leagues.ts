import type { Invite, League, Removal } from "@football/domain/api/leagues";
import { isoTime } from "@football/domain/time";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { ApiError, notFound } from "../../platform/http/api-error";
import { readCompetitionIds } from "./seasons/scope";

const memberCount = sql<number>`(
  select count(*) from "leagueMembers" as everyone where everyone."leagueId" = leagues.id
)`.as("memberCount");

export function removalsOf(db: Database, userId: string): Promise<Removal[]> {
  return db
    .selectFrom("leagueRemovals")
    .select(["leagueId as id", "name"])
    .where("userId", "=", userId)
    .orderBy("name")
    .execute();
}

/** To anyone outside it a league does not exist, unless they have yet to learn of their removal. */
export async function notAMember(
  db: Database,
  leagueId: string,
  userId: string,
): Promise<ApiError> {
  return (await removalsOf(db, userId)).some(({ id }) => id === leagueId)
    ? new ApiError(404, "removed_from_league", "The league's owner removed you.")
    : notFound("league");
}

export async function leaguesOf({ db, publicUrl }: Context, userId: string): Promise<League[]> {
  const rows = await db
    .selectFrom("leagueMembers")
    .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
    .innerJoin("leagueSeasons", "leagueSeasons.leagueId", "leagues.id")
    .selectAll("leagues")
    .select(["competitionIds", "startsAt", "number as season", "reminders", memberCount])
    .where("leagueMembers.userId", "=", userId)
    .where("endsAt", "is", null)
    .orderBy("joinedAt")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    ...row,
    competitionIds: readCompetitionIds(row.competitionIds),
    startsAt: row.startsAt === null ? null : isoTime(row.startsAt),
    reminders: row.reminders === 1,
    inviteUrl: `${publicUrl}/join/${row.code}`,
  }));
}

export async function ownLeague(context: Context, id: string, userId: string): Promise<League> {
  const league = (await leaguesOf(context, userId)).find((each) => each.id === id);
  if (!league) throw await notAMember(context.db, id, userId);
  return league;
}

/** A guest has no `userId`. */
export async function findInvite(
  db: Database,
  code: string,
  userId = "",
): Promise<Invite | undefined> {
  const invite = await db
    .selectFrom("leagues")
    .innerJoin("leagueSeasons", "leagueSeasons.leagueId", "leagues.id")
    .leftJoin("leagueMembers", (join) =>
      join.onRef("leagueMembers.leagueId", "=", "leagues.id").on("userId", "=", userId),
    )
    .select(["name", "competitionIds", memberCount, "leagueMembers.leagueId as joinedLeagueId"])
    .where("code", "=", code)
    .where("endsAt", "is", null)
    .executeTakeFirst();
  return invite && { ...invite, competitionIds: readCompetitionIds(invite.competitionIds) };
}
