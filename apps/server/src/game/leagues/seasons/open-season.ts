import type { Member } from "@football/domain/api/league-tables";
import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { notFound } from "../../../platform/http/api-error";
import { notAMember } from "../read-leagues";
import type { SeasonRow } from "../tables";
import { type Round, roundsOf } from "./calendar";
import { readScope, type Scope } from "./scope";

/** Everything that a season's tables are counted from, besides the picks. */
export interface LeagueSeason {
  leagueId: string;
  number: number;
  scope: Scope;
  /** By name. */
  members: (Member & { mailed: boolean })[];
  rounds: Round[];
}

async function membersOf(db: Database, row: SeasonRow): Promise<LeagueSeason["members"]> {
  const users = db.selectFrom("users").select("displayName").orderBy("foldedName");
  if (row.endsAt !== null) {
    const past = await users
      .innerJoin("pastMembers", "pastMembers.userId", "users.id")
      .select("userId")
      .where("leagueId", "=", row.leagueId)
      .where("season", "=", row.number)
      .execute();
    return past.map((member) => ({ ...member, mailed: false }));
  }
  const members = await users
    .innerJoin("leagueMembers", "leagueMembers.userId", "users.id")
    .select(["userId", "reminders"])
    .where("leagueId", "=", row.leagueId)
    .execute();
  return members.map(({ reminders, ...member }) => ({ ...member, mailed: reminders === 1 }));
}

export async function loadSeason(context: DataContext, row: SeasonRow): Promise<LeagueSeason> {
  const scope = readScope(row);
  const members = await membersOf(context.db, row);
  const rounds = await roundsOf(context, scope);
  return { leagueId: row.leagueId, number: row.number, scope, members, rounds };
}

/** A league's seasons, newest first, for its members only. */
export async function ownSeasonRows(
  db: Database,
  leagueId: string,
  userId: string,
): Promise<[SeasonRow, ...SeasonRow[]]> {
  const [current, ...past] = await db
    .selectFrom("leagueMembers")
    .innerJoin("leagueSeasons", "leagueSeasons.leagueId", "leagueMembers.leagueId")
    .selectAll("leagueSeasons")
    .where("leagueMembers.leagueId", "=", leagueId)
    .where("userId", "=", userId)
    .orderBy("number", "desc")
    .execute();
  if (!current) throw await notAMember(db, leagueId, userId);
  return [current, ...past];
}

/** The season being played in each of a user's leagues, in the order that they joined. */
export function currentSeasonRows(
  db: Database,
  userId: string,
): Promise<(SeasonRow & { name: string })[]> {
  return db
    .selectFrom("leagueMembers")
    .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
    .innerJoin("leagueSeasons", "leagueSeasons.leagueId", "leagues.id")
    .selectAll("leagueSeasons")
    .select("name")
    .where("userId", "=", userId)
    .where("endsAt", "is", null)
    .orderBy("joinedAt")
    .orderBy("leagues.id")
    .execute();
}

interface SeasonRequest {
  params: { id: string };
  query?: { season?: number };
  session: { userId: string };
}

export async function openSeason(
  context: DataContext,
  { params, query, session }: SeasonRequest,
): Promise<LeagueSeason> {
  const rows = await ownSeasonRows(context.db, params.id, session.userId);
  const row = rows.find(({ number }) => number === (query?.season ?? number));
  if (!row) throw notFound("season");
  return loadSeason(context, row);
}

export function roundIn({ rounds }: LeagueSeason, roundId: string): Round {
  const round = rounds.find(({ id }) => id === roundId);
  if (!round) throw notFound("round");
  return round;
}

/** Those of the ids that are members, in the order given. */
export function named({ members }: LeagueSeason, userIds: string[]): Member[] {
  return userIds.flatMap((userId) => {
    const member = members.find((each) => each.userId === userId);
    return member ? { userId, displayName: member.displayName } : [];
  });
}
