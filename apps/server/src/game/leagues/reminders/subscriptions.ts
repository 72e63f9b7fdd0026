import type { Language } from "@football/domain/languages";
import { newToken } from "../../../people/accounts/secrets";
import type { Database } from "../../../platform/database/schema";
import type { MailKind } from "../tables";

export async function setReminders(
  db: Database,
  { leagueId, userId }: { leagueId: string; userId: string },
  { reminders, timeZone }: { reminders: boolean; timeZone: string },
): Promise<void> {
  await db
    .updateTable("leagueMembers")
    .set((eb) => ({
      reminders: reminders ? 1 : 0,
      timeZone,
      unsubscribeToken: eb.fn.coalesce("unsubscribeToken", eb.val(newToken())),
    }))
    .where("leagueId", "=", leagueId)
    .where("userId", "=", userId)
    .execute();
}

/** Gives the league's name, or null for someone who has left it and so gets no mail anyway. */
export async function unsubscribe(db: Database, token: string): Promise<string | null> {
  const member = await db
    .updateTable("leagueMembers")
    .set({ reminders: 0 })
    .where("unsubscribeToken", "=", token)
    .returning("leagueId")
    .executeTakeFirst();
  const league = await db
    .selectFrom("leagues")
    .select("name")
    .where("id", "=", member?.leagueId ?? "")
    .executeTakeFirst();
  return league?.name ?? null;
}

/** A mail that each member gets once at most. */
export interface Mailing {
  leagueId: string;
  roundId: string;
  kind: MailKind;
}

export interface Subscriber {
  userId: string;
  email: string;
  language: Language;
  timeZone: string;
  unsubscribeToken: string;
  leagueName: string;
}

/** The members who take mails, and have not had this one. */
export function subscribersAwaiting(db: Database, mailing: Mailing): Promise<Subscriber[]> {
  const served = db
    .selectFrom("leagueMails")
    .select("userId")
    .where((eb) => eb.and({ ...mailing }));
  return db
    .selectFrom("leagueMembers")
    .innerJoin("users", "users.id", "leagueMembers.userId")
    .innerJoin("leagues", "leagues.id", "leagueMembers.leagueId")
    .select(["userId", "email", "language", "timeZone", "unsubscribeToken", "name as leagueName"])
    .where("leagueId", "=", mailing.leagueId)
    .where("reminders", "=", 1)
    .where("userId", "not in", served)
    .$narrowType<{ unsubscribeToken: string }>()
    .execute();
}
