import { randomUUID } from "node:crypto";
import type { Follow, FollowTarget } from "@football/domain/api/follows";
import { MAX_FOLLOWS } from "@football/domain/limits";
import { isoTime } from "@football/domain/time";
import { lockUser } from "../accounts/users";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";

export function createFollowsReader(db: Database): (userId: string) => Promise<Follow[]> {
  const followsOf = prepared(db, ({ userId }: { userId: string }) =>
    db
      .selectFrom("follows")
      .leftJoin("teams", (join) =>
        join.onRef("teams.id", "=", "targetId").on("targetType", "=", "team"),
      )
      .leftJoin("players", (join) =>
        join.onRef("players.id", "=", "targetId").on("targetType", "=", "player"),
      )
      .selectAll("follows")
      .select(({ fn }) => [
        fn.coalesce("teams.name", "players.name").as("name"),
        fn.coalesce("teams.badgeUrl", "players.photoUrl").as("imageUrl"),
        "teams.national",
      ])
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .orderBy("targetId"),
  );
  return async (userId) =>
    (await followsOf({ userId })).map((row) => ({
      ...row,
      national: row.national === 1,
      createdAt: isoTime(row.createdAt),
    }));
}

/** Adds the targets in their order until the account is full, and tells whether all fitted. */
export function addFollows(
  { db, now }: DataContext,
  userId: string,
  targets: FollowTarget[],
): Promise<boolean> {
  const keyOf = ({ targetType, targetId }: FollowTarget): string => `${targetType} ${targetId}`;
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const held = await transaction
      .selectFrom("follows")
      .select(["targetType", "targetId"])
      .where("userId", "=", userId)
      .execute();
    const missing = new Map(targets.map((target) => [keyOf(target), target]));
    for (const target of held) missing.delete(keyOf(target));
    const rows = [...missing.values()]
      .slice(0, MAX_FOLLOWS - held.length)
      .map((target) => ({ ...target, id: randomUUID(), userId, createdAt: now() }));
    if (rows.length > 0) await transaction.insertInto("follows").values(rows).execute();
    return rows.length === missing.size;
  });
}

export async function removeFollow(
  db: Database,
  userId: string,
  target: FollowTarget,
): Promise<void> {
  await db
    .deleteFrom("follows")
    .where((eb) => eb.and({ userId, ...target }))
    .execute();
}
