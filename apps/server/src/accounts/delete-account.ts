import type { DataContext } from "../context";
import { removeFromGame } from "../predictions/remove-from-game";
import { readProfile } from "./users";

/** Sessions, follows and devices go with the user's row. */
export async function deleteAccount({ db, changes }: DataContext, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { email } = await readProfile(transaction, userId);
    await removeFromGame(transaction, userId);
    await transaction.deleteFrom("signIns").where("email", "=", email).execute();
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
  });
  await changes.announce("sessions", "leaderboard");
}
