import { randomUUID } from "node:crypto";
import type { Follow, FollowTarget } from "@football/domain/api/follows";
import { MAX_FOLLOWS } from "@football/domain/limits";
import { isoTime } from "@football/domain/time";
import { lockUser } from "../accounts/users";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { ApiError } from "../../platform/http/api-error";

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

/** Adds all of the targets, or none if the account would pass its limit. */
export async function addFollows(
  { db, now }: DataContext,
  userId: string,
  targets: FollowTarget[],
): Promise<void> {
  if (targets.length === 0) return;
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insertInto("follows")
      .values(targets.map((target) => ({ ...target, id: randomUUID(), userId, createdAt: now() })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { count } = await transaction
      .selectFrom("follows")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where("userId", "=", userId)
      .executeTakeFirstOrThrow();
    if (count > MAX_FOLLOWS) {
      throw new ApiError(
        409,
        "too_many_follows",
        `An account may follow ${MAX_FOLLOWS} teams and players.`,
      );
    }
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
