import { randomInt } from "node:crypto";
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  MAX_LEAGUE_MEMBERS,
  MAX_LEAGUES_PER_USER,
} from "@football/domain/league-rules";
import { lockUser } from "../../people/accounts/users";
import type { Database } from "../../platform/database/schema";
import { ApiError, notFound } from "../../platform/http/api-error";
import { notAMember } from "./read-leagues";
import type { StoredLeague } from "./tables";

// Every function here takes a transaction.

export function newCode(): string {
  const letter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, letter).join("");
}

interface LockedLeague extends StoredLeague {
  /** Longest-standing first. */
  memberIds: string[];
}

/** An update that changes nothing locks the row on both databases. */
export async function lockLeague(
  db: Database,
  column: "id" | "code",
  value: string,
): Promise<LockedLeague | undefined> {
  const league = await db
    .updateTable("leagues")
    .set((eb) => ({ name: eb.ref("name") }))
    .where(column, "=", value)
    .returningAll()
    .executeTakeFirst();
  if (!league) return undefined;
  const members = await db
    .selectFrom("leagueMembers")
    .select("userId")
    .where("leagueId", "=", league.id)
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
  return { ...league, memberIds: members.map(({ userId }) => userId) };
}

/** To anyone outside it, a league does not exist. */
export async function lockOwnLeague(
  db: Database,
  leagueId: string,
  userId: string,
): Promise<LockedLeague> {
  const league = await lockLeague(db, "id", leagueId);
  if (!league?.memberIds.includes(userId)) throw await notAMember(db, leagueId, userId);
  return league;
}

export function requireOwner({ ownerId }: { ownerId: string }, userId: string): void {
  if (ownerId !== userId) {
    throw new ApiError(403, "owner_only", "Only the league's owner can do this.");
  }
}

async function leagueIdsOf(db: Database, userId: string): Promise<string[]> {
  const places = await db
    .selectFrom("leagueMembers")
    .select("leagueId")
    .where("userId", "=", userId)
    .orderBy("leagueId")
    .execute();
  return places.map(({ leagueId }) => leagueId);
}

export async function addMember(
  db: Database,
  leagueId: string,
  userId: string,
  now: number,
): Promise<void> {
  await lockUser(db, userId);
  if ((await leagueIdsOf(db, userId)).length >= MAX_LEAGUES_PER_USER) {
    const message = `A user can be in ${MAX_LEAGUES_PER_USER} leagues.`;
    throw new ApiError(409, "too_many_leagues", message);
  }
  await db.insertInto("leagueMembers").values({ leagueId, userId, joinedAt: now }).execute();
  await dismissRemoval(db, leagueId, userId);
}

export async function dismissRemoval(
  db: Database,
  leagueId: string,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom("leagueRemovals")
    .where("userId", "=", userId)
    .where("leagueId", "=", leagueId)
    .execute();
}

/** Ownership passes to the longest-standing member, and an empty league ends. */
async function dropMember(db: Database, league: LockedLeague, userId: string): Promise<void> {
  const heir = league.memberIds.find((memberId) => memberId !== userId);
  if (!heir) {
    await db.deleteFrom("leagues").where("id", "=", league.id).execute();
    return;
  }
  await db
    .deleteFrom("leagueMembers")
    .where("leagueId", "=", league.id)
    .where("userId", "=", userId)
    .execute();
  if (league.ownerId === userId) {
    await db.updateTable("leagues").set({ ownerId: heir }).where("id", "=", league.id).execute();
  }
}

async function replaceCode(db: Database, league: StoredLeague, userId: string): Promise<void> {
  requireOwner(league, userId);
  await db.updateTable("leagues").set({ code: newCode() }).where("id", "=", league.id).execute();
}

export function unknownInvite(): ApiError {
  return new ApiError(404, "unknown_invite", "No league has this invite code.");
}

export async function joinLeague(
  db: Database,
  code: string,
  userId: string,
  now: number,
): Promise<string> {
  const league = await lockLeague(db, "code", code);
  if (!league) throw unknownInvite();
  if (league.memberIds.includes(userId)) return league.id;
  if (league.memberIds.length >= MAX_LEAGUE_MEMBERS) {
    throw new ApiError(409, "league_full", `A league holds ${MAX_LEAGUE_MEMBERS} members.`);
  }
  await addMember(db, league.id, userId, now);
  return league.id;
}

export async function renewCode(db: Database, leagueId: string, userId: string): Promise<void> {
  await replaceCode(db, await lockOwnLeague(db, leagueId, userId), userId);
}

export async function removeMember(
  db: Database,
  leagueId: string,
  memberId: string,
  userId: string,
): Promise<void> {
  const league = await lockOwnLeague(db, leagueId, userId);
  // With the old code, a removed member could walk straight back in.
  if (memberId !== userId) await replaceCode(db, league, userId);
  if (!league.memberIds.includes(memberId)) throw notFound("member");
  await dropMember(db, league, memberId);
  if (memberId === userId) return;
  const removal = { userId: memberId, leagueId, name: league.name };
  await db.insertInto("leagueRemovals").values(removal).execute();
}

export async function leaveAllLeagues(db: Database, userId: string): Promise<void> {
  for (const leagueId of await leagueIdsOf(db, userId)) {
    const league = await lockLeague(db, "id", leagueId);
    if (league) await dropMember(db, league, userId);
  }
}
