import { randomInt, randomUUID } from "node:crypto";
import { domainToUnicode } from "node:url";
import type { UserProfile } from "@football/domain/api/accounts";
import { foldText } from "@football/domain/fold-text";
import type { Language } from "@football/domain/languages";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { ApiError } from "../../platform/http/api-error";

export interface Identity {
  email: string;
  language: Language;
}

export async function readProfile(db: Database, userId: string): Promise<UserProfile> {
  const user = await db
    .selectFrom("users")
    .select(["id", "displayName", "language", "createdAt", "email"])
    .where("id", "=", userId)
    .executeTakeFirst();
  if (!user) throw new ApiError(401, "unauthorized", "This account was deleted.");
  const email = user.email.replace(/[^@]+$/, (domain) => domainToUnicode(domain) || domain);
  return { ...user, email, createdAt: isoTime(user.createdAt) };
}

/** Makes one user's transactions take turns, so that two cannot pass a limit together. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable("users")
    .set((eb) => ({ language: eb.ref("language") }))
    .where("id", "=", userId)
    .execute();
}

/** A new account gets a neutral name: one taken from the address would show on leaderboards. */
export async function findOrCreateUser(
  db: Database,
  { email, language }: Identity,
  now: number,
): Promise<{ userId: string; created: boolean }> {
  const id = randomUUID();
  for (;;) {
    const displayName = `Fan ${randomInt(1_000_000, 100_000_000)}`;
    await db
      .insertInto("users")
      .values({
        id,
        email,
        displayName,
        foldedName: foldText(displayName),
        language,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const user = await db
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .executeTakeFirst();
    if (user) return { userId: user.id, created: user.id === id };
  }
}

async function rename(
  { db, changes }: DataContext,
  userId: string,
  displayName: string,
): Promise<void> {
  const foldedName = foldText(displayName);
  try {
    await db
      .updateTable("users")
      .set({ displayName, foldedName })
      .where("id", "=", userId)
      .execute();
  } catch (error) {
    // The unique index decides, so two users asking at once cannot both get the name.
    const holder = await db
      .selectFrom("users")
      .select("id")
      .where("foldedName", "=", foldedName)
      .executeTakeFirst();
    if (!holder || holder.id === userId) throw error;
    throw new ApiError(409, "name_taken", "Another player has this name.");
  }
  await changes.announce("leaderboard");
}

export async function updateProfile(
  context: DataContext,
  userId: string,
  { displayName, language }: { displayName?: string; language?: Language },
): Promise<UserProfile> {
  const { db } = context;
  if (displayName) await rename(context, userId, displayName);
  if (language) await db.updateTable("users").set({ language }).where("id", "=", userId).execute();
  return readProfile(db, userId);
}
