import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";

/** Removes what other features hold of a user, in the transaction that deletes the account. */
export type ForgetUser = (transaction: Database, userId: string) => Promise<void>;

/** Sessions, follows and devices go with the user's row. */
export async function deleteAccount(
  { db, changes }: DataContext,
  userId: string,
  forgetUser: ForgetUser,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const email = transaction.selectFrom("users").select("email").where("id", "=", userId);
    await forgetUser(transaction, userId);
    await transaction.deleteFrom("signIns").where("email", "=", email).execute();
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
  });
  await changes.announce("sessions", "leaderboard");
}
